import { suggestCapos, transposeNames } from '../../music';
import type { Progression } from '../schema';
import { chordOf } from './steps';

const OFFERS = 3;
const NAMES_SHOWN = 5;

/** The best capos for a song, other than its own, each with the first shapes that it would give. */
export function capoOffers({
  steps,
  capo,
  pitches,
}: Progression): { capo: number; names: string[] }[] {
  const written = steps.flatMap(({ chordName }) => (chordOf(chordName) ? chordName! : []));
  if (written.length === 0) return [];
  const sounding = transposeNames(written, capo).flatMap((name) => chordOf(name) ?? []);
  return suggestCapos(sounding, pitches)
    .slice(0, OFFERS)
    .filter((fret) => fret !== capo)
    .map((fret) => ({
      capo: fret,
      names: [...new Set(transposeNames(written, capo - fret))].slice(0, NAMES_SHOWN),
    }));
}
