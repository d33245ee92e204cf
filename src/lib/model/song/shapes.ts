import {
  allChords,
  bestVoicings,
  isSameShape,
  type Body,
  type Filters,
  type Shape,
  type Step,
  type Voicing,
} from '../../music';
import { filtersFor, type Hand } from '../hand';
import type { Progression } from '../schema';
import { chordOf, identityOf } from './chordNames';

export function firstVoicing(
  chordName: string | null,
  pitches: readonly number[],
  filters?: Partial<Filters>,
): Voicing | null {
  const chord = chordOf(chordName);
  return (chord && bestVoicings(1, chord, pitches, filters).at(0)) ?? null;
}

export const isSameVoicing = (one?: Voicing | null, other?: Voicing | null): boolean =>
  one === other ||
  (isSameShape(one?.frets, other?.frets) && isSameShape(one?.fingers, other?.fingers));

export const shapeKey = ({ chordName, voicing }: Pick<Step, 'chordName' | 'voicing'>): string =>
  `${chordName} ${voicing?.frets.join()} ${voicing?.fingers.join()}`;

/** The first step with each different shape. */
export function differentShapes(steps: Step[]): Step[] {
  const firsts = new Map<string, Step>();
  for (const step of steps) {
    const key = shapeKey(step);
    if (step.chordName !== null && !firsts.has(key)) firsts.set(key, step);
  }
  return [...firsts.values()];
}

/** The song's other spellings of a chord, and this one. */
export const spellingsOf = ({ shapes }: Body, name: string): string[] =>
  Object.keys(shapes).filter((other) => identityOf(other) === identityOf(name));

/** Makes this the song's shape for a chord, however it is spelled. */
export const withSongShape = (song: Progression, name: string, shape: Shape): Progression => ({
  ...song,
  shapes: {
    ...song.shapes,
    ...Object.fromEntries([name, ...spellingsOf(song, name)].map((spelled) => [spelled, shape])),
  },
});

/**
 * Gives the song one shape for each name that it uses, and no other. A new spelling of a chord takes
 * the shape that the song has for it. A new chord takes voicing 1, and its name is in `added`.
 */
export function withEveryShape(
  song: Progression,
  hand: Hand,
): { song: Progression; added: Set<string> } {
  const names = new Set(allChords(song).flatMap(({ name }) => name ?? []));
  const added = new Set<string>();
  const had = Object.keys(song.shapes);
  if (had.length === names.size && had.every((name) => names.has(name))) return { song, added };
  function shapeFor(name: string): Shape {
    const known = song.shapes[name] ?? song.shapes[spellingsOf(song, name)[0]];
    if (!known) added.add(name);
    return known ?? { voicing: firstVoicing(name, song.pitches, filtersFor(song, hand)) };
  }
  const shapes = Object.fromEntries([...names].map((name) => [name, shapeFor(name)]));
  return { song: { ...song, shapes }, added };
}
