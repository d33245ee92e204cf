import {
  formatShape,
  isSameTuning,
  transposeNames,
  type Filters,
  type Frets,
  type MyShape,
} from '../music';
import { aboveCapo } from './capo';
import { newId } from './ids';
import type { Listing, Settings, Star } from './schema';
import { chordOf, identityOf } from './song/chordNames';

/** What the player's hand can do, and the shapes that it prefers. */
export type Hand = Pick<Settings, 'maxFret' | 'maxStretch' | 'thumb'> &
  Pick<Filters, 'searches'> & { stars: Star[] };

export type HandFilters = Pick<Filters, 'maxFret' | 'maxStretch' | 'thumb' | 'mine' | 'searches'>;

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
    // Of a shape's two stars, only the later counts.
    const leading = new Map(stars.map((star) => [shapeIdOf(star), star]));
    const shapes = [...leading.values()].flatMap(({ chordName, voicing, ...star }) => {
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
  const { thumb, stars, searches } = hand;
  return { ...aboveCapo(hand, capo), thumb, mine: myShapes(stars, pitches), searches };
}

/** The same on every phone, so that a restore knows a star that is here. */
export const starId = (chordName: string, frets: Frets, pitches: readonly number[]): string =>
  `${pitches.join(' ')}/${identityOf(chordName)}/${formatShape(frets)}`;

/** A restore can bring a shape's second star, with other fingers. Its id has an ending of its own. */
export const secondStarId = (star: Star): string => `${shapeIdOf(star)}|${newId()}`;

const shapeIds = new WeakMap<Star, string>();

/** Worked out afresh, since a stored id may come from an older reading of the name: A2 was once Aadd9. */
export function shapeIdOf(star: Star): string {
  if (!shapeIds.has(star))
    shapeIds.set(star, starId(star.chordName, star.voicing.frets, star.pitches));
  return shapeIds.get(star)!;
}

/** Equal for stars of one shape with the same fingers. */
export const fingeredId = (star: Star): string =>
  `${shapeIdOf(star)} ${star.voicing.fingers.join()}`;
