import {
  changeChords,
  findKey,
  simplerChords,
  stepsOf,
  type Simpler,
  type Step,
} from '../../music';
import { filtersFor, type Hand } from '../hand';
import type { Progression } from '../schema';
import { chordOf, identityOf, namesOf } from './chordNames';
import type { Edit } from './edit';
import { spellingsOf, withSongShape } from './shapes';

export type Simplification = { from: Step; to: Simpler };

/** For each different chord of a song, or only for one step's, what it could be instead, easiest first. */
export function simplifications(song: Progression, hand: Hand, only?: Step): Simplification[] {
  const chords = namesOf(song).flatMap((name) => chordOf(name) ?? []);
  if (chords.length === 0) return [];
  const key = findKey(chords);
  const all = stepsOf(song);
  const firsts = new Map([...all].reverse().map((step) => [identityOf(step.chordName), step]));
  const steps = only
    ? [only]
    : all.filter((step) => firsts.get(identityOf(step.chordName)) === step);
  return steps.flatMap((from) => {
    const chord = chordOf(from.chordName);
    const offers = chord
      ? simplerChords(chord, from.voicing ?? undefined, key, song.pitches, filtersFor(song, hand))
      : [];
    return offers.slice(0, only ? undefined : 1).map((to) => ({ from, to }));
  });
}

/** Changes each chord throughout the song, and plants no pin. A pin that the song has for the new chord holds. */
export const simplify =
  (chosen: Simplification[]): Edit =>
  (song) => {
    const changes = new Map(chosen.map(({ from, to }) => [identityOf(from.chordName), to]));
    const renamed = changeChords(song, ({ name }) => {
      const to = changes.get(identityOf(name));
      return !!to && { name: to.name, shape: undefined };
    });
    const isPinned = (name: string): boolean =>
      !changes.has(identityOf(name)) &&
      spellingsOf(song, name).some((spelled) => song.shapes[spelled].pinned);
    return chosen.reduce(
      (edited, { to }) =>
        isPinned(to.name) ? edited : withSongShape(edited, to.name, { voicing: to.voicing }),
      renamed,
    );
  };
