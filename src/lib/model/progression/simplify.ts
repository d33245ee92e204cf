import { findKey, isSameShape, simplerChords, type Simpler } from '../../music';
import { filtersFor, type Hand } from '../hand';
import type { Progression, Step } from '../schema';
import { changeSteps, type Edit } from './edit';
import { UNPINNED } from './pins';
import { namesOf } from './progression';
import { chordOf, firstVoicing, identityOf } from './steps';

export type Simplification = { from: Step; to: Simpler };

/** For each different chord of a song, or only for one step's, what it could be instead, easiest first. */
export function simplifications(song: Progression, hand: Hand, only?: Step): Simplification[] {
  const chords = namesOf(song).flatMap((name) => chordOf(name) ?? []);
  if (chords.length === 0) return [];
  const key = findKey(chords);
  const firsts = new Map(
    [...song.steps].reverse().map((step) => [identityOf(step.chordName), step]),
  );
  const steps = only
    ? [only]
    : song.steps.filter((step) => firsts.get(identityOf(step.chordName)) === step);
  return steps.flatMap((from) => {
    const chord = chordOf(from.chordName);
    const offers = chord
      ? simplerChords(chord, from.voicing ?? undefined, key, song.pitches, filtersFor(song, hand))
      : [];
    return offers.slice(0, only ? undefined : 1).map((to) => ({ from, to }));
  });
}

/** Changes each chord throughout the song. A shape that is not the usual one is pinned, as it is why the chord was chosen. */
export const simplify =
  (chosen: Simplification[]): Edit =>
  (song, hand) => {
    const changes = new Map(chosen.map(({ from, to }) => [identityOf(from.chordName), to]));
    const pinned = new Set<Simpler>();
    return changeSteps(song, ({ chordName }) => {
      const to = changes.get(identityOf(chordName));
      if (!to) return false;
      const isPin =
        !pinned.has(to) &&
        !isSameShape(
          to.voicing.frets,
          firstVoicing(to.name, song.pitches, filtersFor(song, hand))?.frets,
        );
      pinned.add(to);
      return { ...UNPINNED, chordName: to.name, voicing: to.voicing, pinned: isPin };
    });
  };
