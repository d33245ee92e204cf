import { intoBars, isSameShape } from '../../music';
import type { Progression, Step } from '../schema';

/** Where a step starts. Bars count from 0, and `section` is its run of positions, end excluded. */
type Place = {
  position: number;
  bar: number;
  beat: number;
  section: { start: number; end: number };
};

/** Two positions. Any steps between them have no shape. */
export type Change = { from: number; to: number };

export type Timeline = {
  places: Map<string, Place>;
  /** Each time that the shape changes, in order, and then from the last back to the first. */
  changes: Change[];
};

function changesIn(steps: Step[]): Change[] {
  const voiced = [...steps.keys()].filter((position) => steps[position].voicing);
  return voiced
    .map((from, at) => ({ from, to: voiced[(at + 1) % voiced.length] }))
    .filter(
      ({ from, to }) =>
        steps[from].voicing !== steps[to].voicing &&
        !isSameShape(steps[from].voicing!.frets, steps[to].voicing!.frets),
    );
}

// Playback asks many times a second.
const timelines = new WeakMap<Progression, Timeline>();

export function timelineOf(song: Progression): Timeline {
  const known = timelines.get(song);
  if (known) return known;
  const timeline: Timeline = { places: new Map(), changes: changesIn(song.steps) };
  let [position, section] = [0, { start: 0, end: 0 }];
  intoBars(song.steps, song.beatsPerBar).forEach(({ cells }, bar) => {
    let beat = 0;
    for (const { step, beats, isStart } of cells) {
      if (isStart) {
        if (step.section) section = { start: position, end: position };
        timeline.places.set(step.id, { position, bar, beat, section });
        section.end = ++position;
      }
      beat += beats;
    }
  });
  timelines.set(song, timeline);
  return timeline;
}

/** Which of the song's changes comes next from a step. */
export function changeAt({ changes }: Timeline, position: number): number {
  return Math.max(
    0,
    changes.findIndex(({ from }) => from >= position),
  );
}

/** The position of what followed a step that has gone, or the song's length if nothing is left. */
export function survivorOf(song: Progression, earlier: Step[], goneId: string): number {
  const { places } = timelineOf(song);
  const following = earlier.slice(earlier.findIndex(({ id }) => id === goneId));
  const survivor = following.find(({ id }) => places.has(id));
  return survivor ? places.get(survivor.id)!.position : song.steps.length;
}
