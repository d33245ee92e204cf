import { changeChords, chordsInstead, stepsOf, type Reason, type Step } from '../../music';
import type { Hand } from '../hand';
import type { Progression } from '../schema';
import { applyEdit } from './applyEdit';
import { chordOf, identityOf } from './chordNames';
import { isChordOf } from './edit';
import { keyOf } from './keys';
import { topAs } from './tops';

/** The steps before, at and after a position. The last leads back to the first, as it does in a loop. */
export function stepsAround(song: Progression, position: number): (Step | undefined)[] {
  const steps = stepsOf(song);
  const next = steps[position + 1] ?? (position > 0 ? steps[0] : undefined);
  return [steps[position - 1], steps[position], next];
}

export function offersInstead(song: Progression, step: Step): { name: string; reason: Reason }[] {
  const [chord, key] = [chordOf(step.chordName), keyOf(song)];
  const next = chordOf(stepsAround(song, step.position)[2]?.chordName ?? null);
  return chord && key ? chordsInstead(chord, next, key) : [];
}

/** Whether a trial at `step` changes `other` too: it is the same chord played again, or one of all that are alike. */
export const isTriedWith = (step: Step, other: Step, isThroughout: boolean): boolean =>
  isThroughout
    ? identityOf(other.chordName) === identityOf(step.chordName)
    : other.sectionId === step.sectionId && other.chordId === step.chordId;

/** The song with another chord in a step's place. It is what a trial plays, and what accepting stores. */
export function songWith(
  song: Progression,
  hand: Hand,
  step: Step,
  name: string,
  isThroughout: boolean,
): Progression {
  const places = stepsOf(song).filter((other) => isTriedWith(step, other, isThroughout));
  const changed = changeChords(
    song,
    (chord, section) =>
      places.some((place) => isChordOf(place, chord, section)) && {
        name,
        shape: undefined,
        top: topAs(chord, name),
      },
  );
  return applyEdit(() => changed, song, hand);
}
