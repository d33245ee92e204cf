import {
  changeChords,
  isSameShape,
  leadsVoices,
  stepsOf,
  type Shape,
  type Step,
  type Voicing,
} from '../../music';
import { filtersFor } from '../hand';
import type { Progression } from '../schema';
import { identityOf, isMisnamed } from './chordNames';
import { atStep, changeChord, isChordOf, type Edit } from './edit';
import { firstVoicing, withSongShape } from './shapes';
import { styled } from './solver';

// "Everywhere in this song" pins the song's shape for a chord. "Only here" gives one chord a pinned shape of its own.

export type Scope = 'everywhere' | 'here';

/** The other chords of a step's name that a choice for the whole song would reach. */
export const othersLike = (song: Progression, step: Step): Step[] =>
  stepsOf(song).filter(
    (other) =>
      identityOf(other.chordName) === identityOf(step.chordName) &&
      !other.onlyHere &&
      (other.chordId !== step.chordId || other.sectionId !== step.sectionId),
  );

const pinned = (voicing: Voicing | null, ownFingers: boolean): Shape => ({
  voicing,
  pinned: true,
  ...(ownFingers && { ownFingers }),
});

function withPin(song: Progression, step: Step, scope: Scope, shape: Shape): Progression {
  const { chordName } = step;
  if (chordName === null) return song;
  if (scope === 'here') return changeChord(song, step, { shape });
  const following = changeChords(song, (chord, section) => {
    const follows =
      isChordOf(step, chord, section) ||
      (!chord.shape?.pinned && identityOf(chord.name) === identityOf(chordName));
    return follows && { shape: undefined };
  });
  return withSongShape(following, chordName, shape);
}

/** The whole song, unless that would change another chord's frets. */
function harmlessScope(song: Progression, step: Step): Scope {
  const isAlike = ({ voicing }: Step): boolean => isSameShape(voicing?.frets, step.voicing?.frets);
  return !step.onlyHere && othersLike(song, step).every(isAlike) ? 'everywhere' : 'here';
}

/** Whatever shape the player chooses is pinned. Where the chord comes again, it is only here until they say. */
export const chooseShape = (id: string, chordName: string, voicing: Voicing): Edit =>
  atStep(id, (song, step) => {
    const named = { ...step, chordName };
    const isAlone = !step.onlyHere && othersLike(song, named).length === 0;
    const renamed = changeChord(song, step, { name: chordName });
    return withPin(renamed, named, isAlone ? 'everywhere' : 'here', pinned(voicing, false));
  });

export const setScope = (id: string, scope: Scope): Edit =>
  atStep(id, (song, step) =>
    !step.voicing || (step.pinned && step.onlyHere === (scope === 'here'))
      ? song
      : withPin(song, step, scope, pinned(step.voicing, step.ownFingers)),
  );

/** Pins the shape that a step has. */
export const pin = (id: string): Edit =>
  atStep(id, (song, step) =>
    step.pinned || !step.voicing
      ? song
      : withPin(song, step, harmlessScope(song, step), pinned(step.voicing, false)),
  );

export const setFingers = (id: string, voicing: Voicing): Edit =>
  atStep(id, (song, step) => {
    const hasFingers = voicing.frets.some(Boolean);
    return withPin(song, step, harmlessScope(song, step), pinned(voicing, hasFingers));
  });

/** Takes a choice back. A chord's own gives way to the song's shape, and the song's to the style's. */
export const unpin = (id: string): Edit =>
  atStep(id, (song, step, hand) => {
    const { chordName, voicing, onlyHere } = step;
    if (!step.pinned || chordName === null) return song;
    const isKept = isMisnamed(step, song.pitches);
    if (onlyHere) {
      const freed = changeChord(song, step, { shape: isKept ? { voicing } : undefined });
      const isThis = (other: Step): boolean =>
        other.chordId === step.chordId && other.sectionId === step.sectionId && !other.pinned;
      return leadsVoices(song.style) ? styled(freed, hand, isThis) : freed;
    }
    const first = isKept ? null : firstVoicing(chordName, song.pitches, filtersFor(song, hand));
    const freed = withSongShape(song, chordName, { voicing: first ?? voicing });
    const steps = stepsOf(song);
    const followed = ({ position }: Step): boolean =>
      steps[position].pinned &&
      !steps[position].onlyHere &&
      identityOf(steps[position].chordName) === identityOf(chordName);
    return styled(freed, hand, followed);
  });
