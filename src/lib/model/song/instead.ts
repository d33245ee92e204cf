import { chordsInstead, stepsOf, type Reason, type Step } from '../../music';
import type { Hand } from '../hand';
import type { Progression } from '../schema';
import { applyEdit } from './applyEdit';
import { chordOf } from './chordNames';
import { changeChord } from './edit';
import { keyOf } from './keys';
import { renameChords } from './simplify';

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

/** The song with another chord in a step's place. It is what a trial plays, and what accepting stores. */
export const songWith = (
  song: Progression,
  hand: Hand,
  step: Step,
  name: string,
  isThroughout: boolean,
): Progression =>
  applyEdit(
    () =>
      isThroughout
        ? renameChords(song, [{ from: step, to: { name } }])
        : changeChord(song, step, { name, shape: undefined, top: undefined }),
    song,
    hand,
  );
