import type { Progression, Step } from '../schema';
import { labelOf } from './progression';
import { changeAt, timelineOf } from './timeline';

// A loop and a start name steps, and are looked up afresh in each value of the song. So no edit
// moves them, and Undo brings back one whose steps had gone.

export const LOOP_KINDS = ['off', 'song', 'section', 'change'] as const;
export type LoopKind = (typeof LOOP_KINDS)[number];

export type Loop =
  | { kind: 'off' | 'song' }
  | { kind: 'section'; name?: string; ids: string[] }
  | { kind: 'change'; fromId: string; toId: string };

export const NO_LOOP: Loop = { kind: 'off' };

/** A way through a song's steps, by their positions. */
export type Route = {
  /** 'off' too if what was looped has gone. */
  kind: LoopKind;
  /** What is looped: "song", "Verse" or "G to Am". */
  label: string;
  first: number;
  has: (position: number) => boolean;
  /** Past the last step if the song ends there. */
  after: (position: number) => number;
};

/** The loop of this kind that a step is in. */
export function loopAt(song: Progression, kind: LoopKind, position: number): Loop {
  const { steps } = song;
  const timeline = timelineOf(song);
  const section = timeline.places.get(steps[position]?.id)?.section;
  const change = timeline.changes.at(changeAt(timeline, position));
  if (kind === 'section' && section) {
    const ids = steps.slice(section.start, section.end).map(({ id }) => id);
    return { kind, name: steps[section.start].section, ids };
  }
  if (kind === 'change' && change)
    return { kind, fromId: steps[change.from].id, toId: steps[change.to].id };
  return kind === 'song' ? { kind } : NO_LOOP;
}

/** The section that has most of the loop's steps. One of the same name comes before any other. */
function sectionOf(
  song: Progression,
  { name, ids }: Loop & { kind: 'section' },
): { start: number; end: number } | undefined {
  const { places } = timelineOf(song);
  const counts = new Map<{ start: number; end: number }, number>();
  for (const id of ids) {
    const section = places.get(id)?.section;
    if (section) counts.set(section, (counts.get(section) ?? 0) + 1);
  }
  const held = [...counts].sort(([, one], [, other]) => other - one).map(([section]) => section);
  const namesake = name && song.steps.find(({ section }) => section === name);
  return (
    held.find(({ start }) => song.steps[start].section === name) ??
    held.at(0) ??
    (namesake ? places.get(namesake.id)!.section : undefined)
  );
}

export function routeOf(song: Progression, loop: Loop): Route {
  const { steps } = song;
  if (loop.kind === 'change') {
    const [from, to] = [loop.fromId, loop.toId].map(
      (id) => timelineOf(song).places.get(id)?.position,
    );
    if (from === undefined || to === undefined) return routeOf(song, NO_LOOP);
    return {
      kind: 'change',
      label: `${labelOf(steps[from])} to ${labelOf(steps[to])}`,
      first: from,
      has: (position) => position === from || position === to,
      after: (position) => (position === from ? to : from),
    };
  }
  const whole = { start: 0, end: loop.kind === 'off' ? Infinity : steps.length };
  const span = loop.kind === 'section' ? sectionOf(song, loop) : whole;
  if (!span) return routeOf(song, NO_LOOP);
  const has = (position: number): boolean => position >= span.start && position < span.end;
  return {
    kind: loop.kind,
    label: loop.kind === 'section' ? (steps[span.start].section ?? 'section') : loop.kind,
    first: span.start,
    has,
    after: (position) => (has(position + 1) ? position + 1 : span.start),
  };
}

/** A moment of a song. `beat` counts from the start of the step. */
export type Moment = { position: number; beat: number };

/** A beat of a step. `among` is the song as it was then, where a neighbour is found if the step goes. */
export type Bookmark = Moment & { among: Step[] };

export function momentOf(song: Progression, { among, position, beat }: Bookmark): Moment {
  const find = ({ id }: Step): number | undefined => timelineOf(song).places.get(id)?.position;
  const isLeft = (step: Step): boolean => find(step) !== undefined;
  const step = among.slice(position).find(isLeft) ?? among.findLast(isLeft);
  const found = step ? find(step)! : Math.min(position, song.steps.length - 1);
  return {
    position: found,
    beat: step === among[position] && beat < song.steps[found].beats ? beat : 0,
  };
}

/** Where Play begins: at the start that was chosen, unless that lies outside the loop. */
export function startOf(song: Progression, route: Route, start: Bookmark | null): Moment {
  const chosen = start && route.kind !== 'change' && momentOf(song, start);
  return chosen && route.has(chosen.position) ? chosen : { position: route.first, beat: 0 };
}

/** Counted from 1. */
export function barOf(song: Progression, { position, beat }: Moment): number {
  const place = timelineOf(song).places.get(song.steps[position]?.id);
  return place ? 1 + place.bar + Math.floor((place.beat + beat) / song.beatsPerBar) : 1;
}
