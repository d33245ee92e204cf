import { hasWideBarre, stepsOf, suggestCapos, transposeNames } from '../../music';
import { myShapes, type Hand } from '../hand';
import type { Progression } from '../schema';
import { applyEdit } from './applyEdit';
import { chordOf, namesOf } from './chordNames';
import { keyOf } from './keys';
import { applySetup, withCapoAt, type Setup } from './setup';
import { differentShapes } from './shapes';

const OFFERS = 3;

/** A capo, with the different shapes that give the song's sound under it. */
export type CapoOffer = { capo: number; names: string[] };

/** The best few capos for a song, which may include its own. */
export function capoOffers(song: Progression, hand: Hand): CapoOffer[] {
  const names = namesOf(song).filter(chordOf);
  const sounding = transposeNames(names, song.capo).flatMap((name) => chordOf(name) ?? []);
  if (sounding.length === 0) return [];
  return suggestCapos(sounding, song.pitches, myShapes(hand.stars, song.pitches))
    .slice(0, OFFERS)
    .map((capo) => ({
      capo,
      names: [...new Set(transposeNames(names, song.capo - capo, keyOf(song)))],
    }));
}

/** `result` is what `setup` makes of `base`. */
export type SetUpSong = { base: Progression; setup: Setup; result: Progression };

const barresIn = (song: Progression): number =>
  differentShapes(stepsOf(song)).filter(({ voicing }) => voicing && hasWideBarre(voicing)).length;

/**
 * The barres of the very song that taking an offer gives, as one pin can change all its shapes.
 * Null where each offer would need a long search: in the other styles, and under top notes.
 */
export function barresUnder(
  capo: number,
  { base, setup, result }: SetUpSong,
  hand: Hand,
): number | null {
  if (capo === setup.capo) return barresIn(result);
  if (base.style !== 'familiar' || stepsOf(base).some(({ top }) => top !== undefined)) return null;
  return barresIn(applyEdit(applySetup(withCapoAt(setup, capo, 'sound')), base, hand));
}
