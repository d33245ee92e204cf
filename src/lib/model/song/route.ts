import { stepsOf, type Step } from '../../music';
import type { Progression } from '../schema';
import { labelOf } from './chordNames';
import { changeAt, changesOf, stepOf, survivorOf, traceStep } from './timeline';

// A loop and a start name steps, and are looked up afresh in each value of the song. So no edit
// moves them, and Undo brings back one whose steps had gone.

export const LOOP_KINDS = ['off', 'song', 'section', 'change'] as const;
export type LoopKind = (typeof LOOP_KINDS)[number];

/** `among` is the song's steps as they were when the loop was set. */
export type Loop =
  | { kind: 'off' | 'song' }
  | { kind: 'section'; among: Step[]; passId: string }
  | { kind: 'change'; among: Step[]; from: Step; to: Step };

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
  const among = stepsOf(song);
  const change = changesOf(song).at(changeAt(song, position));
  if (kind === 'section' && among[position]) return { kind, among, passId: among[position].passId };
  if (kind === 'change' && change)
    return { kind, among, from: among[change.from], to: among[change.to] };
  return kind === 'song' ? { kind } : NO_LOOP;
}

/** The steps of the looped pass. If that has gone, they are those of the pass that took its chords. */
function loopedSteps(song: Progression, { among, passId }: Loop & { kind: 'section' }): Step[] {
  const isLeft = song.order.some(({ id }) => id === passId);
  const heir = isLeft
    ? passId
    : among.flatMap((step) => (step.passId === passId && traceStep(song, among, step)) || []).at(0)
        ?.passId;
  return stepsOf(song).filter((step) => step.passId === heir);
}

export const sectionNameOf = ({ sections }: Progression, { sectionId }: Step): string =>
  sections.find(({ id }) => id === sectionId)!.name;

export function routeOf(song: Progression, loop: Loop): Route {
  if (loop.kind === 'change') {
    const [from, second] = [loop.from, loop.to].map((step) => traceStep(song, loop.among, step));
    if (!from || !second) return routeOf(song, NO_LOOP);
    // An edit may have parted the two, and the change to practise is the one that the song has now.
    const change = from.voicing && changesOf(song).at(changeAt(song, from.position));
    const to = change ? stepsOf(song)[change.to] : second;
    return {
      kind: 'change',
      label: `${labelOf(from)} to ${labelOf(to)}`,
      first: from.position,
      has: (position) => position === from.position || position === to.position,
      after: (position) => (position === from.position ? to : from).position,
    };
  }
  const steps = loop.kind === 'section' ? loopedSteps(song, loop) : stepsOf(song);
  if (loop.kind === 'section' && steps.length === 0) return routeOf(song, NO_LOOP);
  const start = steps.at(0)?.position ?? 0;
  const span = { start, end: loop.kind === 'off' ? Infinity : start + steps.length };
  const has = (position: number): boolean => position >= span.start && position < span.end;
  return {
    kind: loop.kind,
    label: loop.kind === 'section' ? sectionNameOf(song, steps[0]) || 'section' : loop.kind,
    first: span.start,
    has,
    after: (position) => (has(position + 1) ? position + 1 : span.start),
  };
}

/** Whether music that is at one position is at another too, or will come to it. */
export const reaches = (route: Route, from: number, to: number): boolean =>
  route.kind === 'off' ? to >= from : route.has(to);

/** A moment of a song. `beat` counts from the start of the step. */
export type Moment = { position: number; beat: number };

/** A beat of a step. `among` is the song as it was then, where a neighbour is found if the step goes. */
export type Bookmark = Moment & { among: Step[] };

export function momentOf(song: Progression, { among, position, beat }: Bookmark): Moment {
  const step =
    survivorOf(song, among, position) ??
    among
      .slice(0, position)
      .map((earlier) => stepOf(song, earlier.id))
      .findLast(Boolean);
  if (!step) return { position: Math.min(position, stepsOf(song).length - 1), beat: 0 };
  const isSame = step.chordId === among[position].chordId;
  return { position: step.position, beat: isSame && beat < step.beats ? beat : 0 };
}

/** Where Play begins: at the start that was chosen, unless that lies outside the loop. */
export function startOf(song: Progression, route: Route, start: Bookmark | null): Moment {
  const chosen = start && route.kind !== 'change' && momentOf(song, start);
  return chosen && route.has(chosen.position) ? chosen : { position: route.first, beat: 0 };
}

/** Counted from 1. */
export function barOf(song: Progression, { position, beat }: Moment): number {
  const step = stepsOf(song).at(position);
  return step ? 1 + step.bar + Math.floor((step.beat + beat) / song.beatsPerBar) : 1;
}
