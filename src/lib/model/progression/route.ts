import type { Progression } from '../schema';
import { changeAt, timelineOf } from './timeline';

export const LOOPS = ['off', 'song', 'section', 'change'] as const;
export type Loop = (typeof LOOPS)[number];

/** A way through a song's steps, by their positions. */
export type Route = {
  first: number;
  /** Past the last step if the song ends there. */
  after: (position: number) => number;
  /** Each chord of a change gets a whole bar, whatever it has in the song. */
  isBarEach: boolean;
};

/** `chosen` is the position whose section or change is looped. */
export function routeOf(song: Progression, loop: Loop, chosen: number): Route {
  const timeline = timelineOf(song);
  const { steps } = song;
  if (loop === 'change' && timeline.voiced.length > 1) {
    const change = changeAt(timeline, chosen);
    const [from, to] = timeline.voiced.slice(change, change + 2);
    return { first: from, after: (position) => (position === from ? to : from), isBarEach: true };
  }
  const section = loop === 'section' ? timeline.places.get(steps[chosen]?.id)?.section : undefined;
  const { start, end } = section ?? { start: 0, end: loop === 'off' ? Infinity : steps.length };
  return {
    first: start,
    after: (position) => (position + 1 >= start && position + 1 < end ? position + 1 : start),
    isBarEach: false,
  };
}
