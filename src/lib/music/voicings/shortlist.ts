import { fretsOfForm, hasMutedString, wholesOf } from '../form';
import type { ChordSpec, Frets, Voicing } from '../types';
import type { OnFound } from './explore';
import type { Candidate, Finish } from './finish';
import { NEVER } from './mutes';
import type { Found } from './score';

export const MAX_VOICINGS = 60;
/** A list ends with the last shape that costs less than this over its first. */
const GOOD_MARGIN = 83;
/** For a shape that is an earlier one without its bass. It is a new inversion, but less of a new idea. */
const FRAGMENT_COST = 20;
/** How many shapes a list may repeat with the string after the bass muted. */
const MAX_RELIEFS = 2;

/** Takes shapes in any order, and keeps some. */
export type Shortlist = { take: OnFound; result: () => Voicing[] };

/** Cheapest first. A tie goes to the lower fret on the lowest string that differs. */
function byRank(one: Candidate, other: Candidate): number {
  if (one.cost !== other.cost) return one.cost - other.cost;
  const [ours, theirs] = [one.voicing.frets, other.voicing.frets];
  let string = 0;
  while (string < ours.length && ours[string] === theirs[string]) string++;
  return (ours[string] ?? 99) - (theirs[string] ?? 99);
}

/** The strings that sound, as text from the lowest: `3x343x` is `oxooox`. */
const stringsOf = (frets: Frets): string =>
  frets.map((fret) => (fret === null ? 'x' : 'o')).join('');

/** Whether the finger on the bass note mutes the next string, as in `3x343x`. */
function skipsAfterBass(frets: Frets): boolean {
  const first = frets.findIndex((fret) => fret !== null);
  return frets[first] !== 0 && frets[first + 1] === null;
}

/**
 * The best different ideas. Beside C7 `x35353`, `x3535x` would be no new idea, as it only mutes a
 * string and keeps the bass, and `xx5353` is only moved down the list. Three kinds of such repeat
 * are grips of their own, and stay: `3x343x`, jazz's `x3535x` and the two-note power chord.
 * It holds only the cheapest `room` shapes, and is cut short if those did not fill it.
 */
export function listIdeas(
  cap: number,
  chord: ChordSpec,
  strings: number,
  finish: Finish,
  room = Infinity,
): Shortlist & { isCutShort: () => boolean } {
  // Costs are small whole numbers, so an array indexed by cost is a queue with no sorting.
  const shapes: Found[][] = [];
  const margin = cap === 1 ? 1 : GOOD_MARGIN;
  let [best, ceiling, held] = [NEVER, NEVER, 0];

  const kept: Candidate[] = [];
  const byBass: Candidate[][] = [];
  const isLarge = chord.tones.length > 3;
  let reliefs = isLarge || chord.bass !== null ? MAX_RELIEFS : 0;

  function repeatOf(shape: Found): 'none' | 'staple' | 'relief' | 'hidden' {
    const wholes =
      byBass[shape.bass] && hasMutedString(shape.form, strings)
        ? wholesOf(shape, byBass[shape.bass])
        : undefined;
    if (!wholes?.length) return 'none';
    const frets = fretsOfForm(shape.form, shape.baseFret, strings);
    const isMovable = !frets.includes(0);
    if (shape.bass % 12 === chord.root) {
      const staple = chord.tones.length === 2 ? /^x*ooxx+$/ : isLarge && isMovable && /^x+oooox$/;
      if (staple && staple.test(stringsOf(frets))) return 'staple';
    }
    const isRelief = reliefs > 0 && (isMovable || chord.bass !== null) && skipsAfterBass(frets);
    return isRelief && !wholes.some(({ voicing }) => skipsAfterBass(voicing.frets))
      ? 'relief'
      : 'hidden';
  }

  function result(): Voicing[] {
    const candidates: Candidate[][] = [];
    const demoted = new Set<Voicing>();
    function queue(shape: Found): void {
      const candidate = repeatOf(shape) !== 'hidden' && finish(shape, ceiling);
      if (candidate) (candidates[candidate.cost] ??= []).push(candidate);
    }
    for (let cost = 0; best < NEVER && cost < ceiling && kept.length < cap; cost++) {
      shapes[cost]?.forEach(queue);
      const ready = candidates[cost]?.sort(byRank);
      for (let at = 0; ready && at < ready.length; at++) {
        const candidate = ready[at];
        const repeat = kept.length < cap ? repeatOf(candidate) : 'hidden';
        if (repeat === 'hidden') continue;
        if (repeat === 'relief') reliefs--;
        if (
          repeat === 'none' &&
          hasMutedString(candidate.form, strings) &&
          !demoted.has(candidate.voicing) &&
          wholesOf(candidate, kept).length > 0
        ) {
          const later = cost + FRAGMENT_COST;
          const voicing = { ...candidate.voicing, score: later / 10 };
          demoted.add(voicing);
          (candidates[later] ??= []).push({ ...candidate, cost: later, voicing });
          continue;
        }
        (byBass[candidate.bass] ??= []).push(candidate);
        kept.push(candidate);
      }
    }
    return kept.map(({ voicing }) => voicing);
  }

  return {
    take(shape) {
      (shapes[shape.cost] ??= []).push(shape);
      held++;
      if (shape.cost < best) best = finish(shape, best)?.cost ?? best;
      if (ceiling === NEVER && best < NEVER) ceiling = Math.max(shapes.length, best + margin);
      while (ceiling < NEVER && (ceiling > best + margin || held > room))
        held -= shapes[--ceiling]?.length ?? 0;
      return ceiling;
    },
    result,
    isCutShort: () => kept.length < cap && best < NEVER && ceiling < best + margin,
  };
}

/** The best shapes that pass: first a test of their notes, which saves fingering them, then any other. */
export function listAll(
  cap: number,
  finish: Finish,
  hasNotes: (shape: Found) => boolean,
  passes: (voicing: Voicing) => boolean,
): Shortlist {
  const kept: Candidate[] = [];
  let ceiling = NEVER;
  return {
    take(shape) {
      const candidate = hasNotes(shape) && finish(shape, ceiling);
      if (!candidate || !passes(candidate.voicing)) return ceiling;
      let at = kept.length;
      for (; at > 0 && byRank(candidate, kept[at - 1]) < 0; at--) kept[at] = kept[at - 1];
      kept[at] = candidate;
      if (kept.length > cap) kept.pop();
      return kept.length === cap ? (ceiling = kept[cap - 1].cost + 1) : ceiling;
    },
    result: () => kept.map(({ voicing }) => voicing),
  };
}
