import { suggestCapos, transposeNames } from '../../music';
import type { Progression } from '../schema';
import { chordOf } from './steps';

const OFFERS = 3;
const NAMES_SHOWN = 5;

const namesOf = ({ steps }: Progression): string[] =>
  steps.flatMap(({ chordName }) => (chordOf(chordName) ? chordName! : []));

/** The best few capos for a song, which may include its own. */
export function bestCapos(song: Progression): number[] {
  const sounding = transposeNames(namesOf(song), song.capo).flatMap((name) => chordOf(name) ?? []);
  return sounding.length > 0 ? suggestCapos(sounding, song.pitches).slice(0, OFFERS) : [];
}

/** The first shapes that would give the song's sound under another capo. */
export function shapesUnder(song: Progression, capo: number): string[] {
  return [...new Set(transposeNames(namesOf(song), song.capo - capo))].slice(0, NAMES_SHOWN);
}
