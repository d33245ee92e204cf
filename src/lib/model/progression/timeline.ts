import { intoBars } from '../../music';
import type { Progression, Step } from '../schema';

/** Where a step starts. Bars count from 0, and `section` is its run of positions, end excluded. */
type Place = {
  position: number;
  bar: number;
  beat: number;
  section: { start: number; end: number };
};

export type Timeline = {
  places: Map<string, Place>;
  /** The positions of the steps that have a shape. */
  voiced: number[];
};

// Playback asks many times a second.
const timelines = new WeakMap<Progression, Timeline>();

export function timelineOf(song: Progression): Timeline {
  const known = timelines.get(song);
  if (known) return known;
  const timeline: Timeline = { places: new Map(), voiced: [] };
  let [position, section] = [0, { start: 0, end: 0 }];
  intoBars(song.steps, song.beatsPerBar).forEach(({ cells }, bar) => {
    let beat = 0;
    for (const { step, beats, isStart } of cells) {
      if (isStart) {
        if (step.section) section = { start: position, end: position };
        if (step.voicing) timeline.voiced.push(position);
        timeline.places.set(step.id, { position, bar, beat, section });
        section.end = ++position;
      }
      beat += beats;
    }
  });
  timelines.set(song, timeline);
  return timeline;
}

/** Which of the song's changes a step starts or lies in. The last chord has the change into it. */
export function changeAt({ voiced }: Timeline, position: number): number {
  const after = voiced.findIndex((own) => own > position);
  return Math.max(0, (after < 0 ? voiced.length - 1 : after) - 1);
}

/** The position of what followed a step that has gone, or the song's length if nothing is left. */
export function survivorOf(song: Progression, earlier: Step[], goneId: string): number {
  const { places } = timelineOf(song);
  const following = earlier.slice(earlier.findIndex(({ id }) => id === goneId));
  const survivor = following.find(({ id }) => places.has(id));
  return survivor ? places.get(survivor.id)!.position : song.steps.length;
}
