import { byFrets, hasOpenString, noteOn, partOf, skipsAfterBass, soundingOf } from '../form';
import type { ChordSpec, Voicing } from '../types';
import type { OnFound } from './explore';
import { listed, type Candidate, type Finish } from './finish';
import { NEVER } from './mutes';
import type { Found } from './score';

export const MAX_VOICINGS = 60;
/** A shape is listed only if it costs less than the best shape plus this. */
const GOOD_MARGIN = 83;
/** The extra cost of a shape that is an earlier one with its bass muted, as `xx5353` is to `x35353`. */
const FRAGMENT_COST = 20;
/** How many shapes a list may repeat with the string after the bass muted. */
const MAX_BASS_SKIPS = 2;

/** Takes shapes in order of their least cost, and keeps some. */
export type Shortlist = { take: OnFound; result: () => Voicing[] };

/** Counted from the top, as guitarists do. Nearly every shape sounds one of these two. */
const [THIRD_STRING, FOURTH_STRING] = [3, 4];

type Repeat = 'none' | 'fragment' | 'staple' | 'bassSkip' | 'hidden';

/** The strings of a repeat that is a grip of its own: jazz's `x3535x`, and `35xxxx` wherever it lies low. */
const MIDDLE_FOUR = 0x011110;
const LOW_PAIRS = [0x1100000, 0x110000, 0x11000, 0x1100];

/**
 * The best different ideas. Beside C7 `x35353`, `x3535x` would be no new idea, as it only mutes a
 * string and keeps the bass, and `xx5353` is only moved down the list. Three kinds of such repeat
 * are grips of their own, and stay: `3x343x`, jazz's `x3535x` and the two-note power chord.
 */
export function listIdeas(
  cap: number,
  chord: ChordSpec,
  strings: number,
  finish: Finish,
): Shortlist {
  // Costs are small whole numbers, so an array indexed by cost is a queue with no sorting.
  const candidates: Candidate[][] = [];
  const margin = cap === 1 ? 1 : GOOD_MARGIN;
  let ceiling = NEVER;
  let settled = 0;

  const kept: Candidate[] = [];
  // A part shares its notes with its whole, so it is compared only with the shapes that share one.
  const byNote: Candidate[][] = [];
  const skipping: Candidate[] = [];
  const everyString = soundingOf((1 << (4 * strings)) - 1);
  const { root, bass: slashBass, tones } = chord;
  const [isPower, isLarge] = [tones.length === 2, tones.length > 3];
  let bassSkipsLeft = isLarge || slashBass !== null ? MAX_BASS_SKIPS : 0;

  function repeatOf(shape: Found | Candidate): Repeat {
    const { form, bass } = shape;
    const sounding = soundingOf(form);
    if (sounding === everyString) return 'none';
    const note = noteOn(shape, THIRD_STRING) || noteOn(shape, FOURTH_STRING);
    const wholes = note ? byNote[note] : kept;
    const part = wholes ? partOf(shape, wholes) : 'none';
    if (part !== 'sameBass') return part === 'none' ? 'none' : 'fragment';
    const isStaple = isPower
      ? LOW_PAIRS.includes(sounding)
      : isLarge && sounding === MIDDLE_FOUR && !hasOpenString(form);
    if (isStaple && bass % 12 === root) return 'staple';
    const isBassSkip =
      bassSkipsLeft > 0 &&
      skipsAfterBass(form) &&
      (slashBass !== null || !hasOpenString(form)) &&
      partOf(shape, skipping) !== 'sameBass';
    return isBassSkip ? 'bassSkip' : 'hidden';
  }

  const isHidden = (shape: Found): boolean => repeatOf(shape) === 'hidden';

  function consider(candidate: Candidate): void {
    const repeat = kept.length < cap ? repeatOf(candidate) : 'hidden';
    if (repeat === 'hidden') return;
    if (repeat === 'bassSkip') bassSkipsLeft--;
    if (repeat === 'fragment' && !candidate.isDemoted) {
      candidate.isDemoted = true;
      (candidates[(candidate.cost += FRAGMENT_COST)] ??= []).push(candidate);
      return;
    }
    (byNote[noteOn(candidate, THIRD_STRING)] ??= []).push(candidate);
    (byNote[noteOn(candidate, FOURTH_STRING)] ??= []).push(candidate);
    if (bassSkipsLeft > 0 && skipsAfterBass(candidate.form)) skipping.push(candidate);
    if (kept.push(candidate) === cap) ceiling = 0;
  }

  /** Decides on the candidates that cost less than `limit`, as no shape to come can beat them. */
  function settleBelow(limit: number): void {
    for (; settled < limit && settled < ceiling; settled++) {
      const ready = candidates[settled];
      if (ready) (ready.length > 1 ? ready.sort(byFrets) : ready).forEach(consider);
    }
  }

  return {
    take(shape) {
      if (shape.least > settled) settleBelow(shape.least);
      const candidate = finish(shape, ceiling, isHidden);
      if (!candidate) return ceiling;
      (candidates[candidate.cost] ??= []).push(candidate);
      return (ceiling = Math.min(ceiling, candidate.cost + margin));
    },
    result() {
      if (ceiling < NEVER) settleBelow(ceiling);
      return kept.map(listed);
    },
  };
}

/** The best shapes that pass: first a test of their notes, which saves fingering them, then any other. */
export function listAll(
  cap: number,
  finish: Finish,
  hasNotes: (shape: Found) => boolean,
  passes: (voicing: Voicing) => boolean,
): Shortlist {
  const byRank = (one: Candidate, other: Candidate): number =>
    one.cost - other.cost || byFrets(one, other);
  const kept: Candidate[] = [];
  let ceiling = NEVER;
  return {
    take(shape) {
      const candidate = hasNotes(shape) && finish(shape, ceiling);
      if (!candidate || !passes(listed(candidate))) return ceiling;
      let at = kept.length;
      for (; at > 0 && byRank(candidate, kept[at - 1]) < 0; at--) kept[at] = kept[at - 1];
      kept[at] = candidate;
      if (kept.length > cap) kept.pop();
      return kept.length === cap ? (ceiling = kept[cap - 1].cost + 1) : ceiling;
    },
    result: () => kept.map(listed),
  };
}
