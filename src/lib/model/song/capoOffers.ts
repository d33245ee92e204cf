import { hasWideBarre, stepsOf, suggestCapos, transposeNames } from '../../music';
import { filtersFor, myShapes, type Hand } from '../hand';
import type { Progression } from '../schema';
import { chordOf, namesOf } from './chordNames';
import { keyOf } from './keys';
import { differentShapes, firstVoicing } from './shapes';

const OFFERS = 3;

/** A capo, with the different shapes that give the song's sound under it, and how many are barres. */
export type CapoOffer = {
  capo: number;
  names: string[];
  /** Null where the song's style would choose other shapes than the usual ones. */
  barres: number | null;
};

const barresIn = (song: Progression): number =>
  differentShapes(stepsOf(song)).filter(({ voicing }) => voicing && hasWideBarre(voicing)).length;

/** The best few capos for a song, which may include its own. */
export function capoOffers(song: Progression, hand: Hand): CapoOffer[] {
  const names = namesOf(song).filter(chordOf);
  const sounding = transposeNames(names, song.capo).flatMap((name) => chordOf(name) ?? []);
  if (sounding.length === 0) return [];
  return suggestCapos(sounding, song.pitches, myShapes(hand.stars, song.pitches))
    .slice(0, OFFERS)
    .map((capo) => {
      const shapes = [...new Set(transposeNames(names, song.capo - capo, keyOf(song)))];
      if (capo === song.capo) return { capo, names: shapes, barres: barresIn(song) };
      if (song.style !== 'familiar') return { capo, names: shapes, barres: null };
      const voicings = shapes.flatMap(
        (name) => firstVoicing(name, song.pitches, filtersFor({ ...song, capo }, hand)) ?? [],
      );
      return { capo, names: shapes, barres: voicings.filter(hasWideBarre).length };
    });
}
