import { isSameShape, stepsOf, type Step } from '../../music';
import type { Progression } from '../schema';

/** Two positions. Any steps between them have no shape. */
export type Change = { from: number; to: number };

type Index = { byId: Map<string, Step>; byChord: Map<string, Step[]> };

// Playback asks for these many times a second.
const indexes = new WeakMap<Step[], Index>();
const changeLists = new WeakMap<Step[], Change[]>();

function indexOf(steps: Step[]): Index {
  if (!indexes.has(steps)) {
    const byChord = new Map<string, Step[]>(steps.map(({ chordId }) => [chordId, []]));
    for (const step of steps) byChord.get(step.chordId)!.push(step);
    indexes.set(steps, { byId: new Map(steps.map((step) => [step.id, step])), byChord });
  }
  return indexes.get(steps)!;
}

export const stepOf = (song: Progression, id: string | null | undefined): Step | undefined =>
  indexOf(stepsOf(song)).byId.get(id ?? '');

/** A step of `earlier`, as the song has it now. It has a new id if its chord has moved to another section. */
export function traceStep(song: Progression, earlier: Step[], step: Step): Step | undefined {
  const distance = ({ position }: Step): number => Math.abs(position - step.position);
  const { byId, byChord } = indexOf(stepsOf(song));
  return (
    byId.get(step.id) ??
    byChord
      .get(step.chordId)
      ?.filter(({ id }) => !indexOf(earlier).byId.has(id))
      .sort((one, other) => distance(one) - distance(other))
      .at(0)
  );
}

/** The step at a position of `earlier`, or if that has gone the next that is left. */
export function survivorOf(song: Progression, earlier: Step[], position: number): Step | undefined {
  for (let at = position; at < earlier.length; at++) {
    const step = traceStep(song, earlier, earlier[at]);
    if (step) return step;
  }
  return undefined;
}

/** Each time that the shape changes, in order, and then from the last back to the first. */
export function changesOf(song: Progression): Change[] {
  const steps = stepsOf(song);
  if (!changeLists.has(steps)) {
    const voiced = steps.filter(({ voicing }) => voicing);
    const changes = voiced.flatMap((from, at) => {
      const to = voiced[(at + 1) % voiced.length];
      const isSame =
        from.voicing === to.voicing || isSameShape(from.voicing!.frets, to.voicing!.frets);
      return isSame ? [] : { from: from.position, to: to.position };
    });
    changeLists.set(steps, changes);
  }
  return changeLists.get(steps)!;
}

/** Which of the song's changes comes next from a step. */
export const changeAt = (song: Progression, position: number): number =>
  Math.max(
    0,
    changesOf(song).findIndex(({ from }) => from >= position),
  );
