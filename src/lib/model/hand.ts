import {
  formatShape,
  isSameTuning,
  transposeNames,
  type Filters,
  type Frets,
  type MyShape,
} from '../music';
import { aboveCapo } from './capo';
import { chordOf, identityOf } from './progression/steps';
import type { Listing, Settings, Star } from './schema';

/** What the player's hand can do, and the shapes that it prefers. */
export type Hand = Pick<Settings, 'maxFret' | 'maxStretch' | 'thumb'> & { stars: Star[] };

export type HandFilters = Pick<Filters, 'maxFret' | 'maxStretch' | 'thumb' | 'mine'>;

export const handOf = ({
  settings: { maxFret, maxStretch, thumb },
  stars,
}: {
  settings: Settings;
  stars: Star[];
}): Hand => ({
  maxFret,
  maxStretch,
  thumb,
  stars,
});

// Every lookup asks for these, and a player may have hundreds.
const remembered = new WeakMap<Star[], Map<string, MyShape[]>>();

/** The starred shapes of a tuning, latest first, each under the chord that it sounds `raised` semitones up. */
export function myShapes(stars: Star[], pitches: readonly number[], raised = 0): MyShape[] {
  if (!remembered.has(stars)) remembered.set(stars, new Map());
  const known = remembered.get(stars)!;
  const key = `${pitches} ${raised}`;
  if (!known.has(key)) {
    const shapes = stars.flatMap(({ chordName, voicing, ...star }) => {
      const chord =
        isSameTuning(star.pitches, pitches) &&
        chordOf(raised ? transposeNames([chordName], raised)[0] : chordName);
      return chord ? { chord, voicing } : [];
    });
    known.set(key, shapes.reverse());
  }
  return known.get(key)!;
}

/** What binds a song's shapes, whose names are as if there were no capo. */
export function filtersFor(
  { pitches, capo }: Pick<Listing, 'pitches' | 'capo'>,
  hand: Hand,
): HandFilters {
  return { ...aboveCapo(hand, capo), thumb: hand.thumb, mine: myShapes(hand.stars, pitches) };
}

/** The same on every phone, so that a restore knows a star that is here. */
export const starId = (chordName: string, frets: Frets, pitches: readonly number[]): string =>
  `${pitches.join(' ')}/${identityOf(chordName)}/${formatShape(frets)}`;
