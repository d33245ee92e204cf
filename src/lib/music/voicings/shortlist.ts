import { byFrets, hasOpenString, isPartOfAny, skipsAfterBass, soundingOf } from '../form';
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

/** Takes shapes in any order, and keeps some. */
export type Shortlist = { take: OnFound; result: () => Voicing[] };

/** The strings of a repeat that is a grip of its own: jazz's `x3535x`, and `35xxxx` wherever it lies low. */
const MIDDLE_FOUR = 0x011110;
const LOW_PAIRS = [0x1100000, 0x110000, 0x11000, 0x1100];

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
  const skipping: Candidate[] = [];
  const everyString = soundingOf((1 << (4 * strings)) - 1);
  const { root, bass: slashBass, tones } = chord;
  const [isPower, isLarge] = [tones.length === 2, tones.length > 3];
  let bassSkipsLeft = isLarge || slashBass !== null ? MAX_BASS_SKIPS : 0;

  function repeatOf(shape: Found | Candidate): 'none' | 'staple' | 'bassSkip' | 'hidden' {
    const { form, bass } = shape;
    const sounding = soundingOf(form);
    if (sounding === everyString || !byBass[bass] || !isPartOfAny(shape, byBass[bass]))
      return 'none';
    const isStaple = isPower
      ? LOW_PAIRS.includes(sounding)
      : isLarge && sounding === MIDDLE_FOUR && !hasOpenString(form);
    if (isStaple && bass % 12 === root) return 'staple';
    const isBassSkip =
      bassSkipsLeft > 0 &&
      skipsAfterBass(form) &&
      (slashBass !== null || !hasOpenString(form)) &&
      !isPartOfAny(
        shape,
        skipping.filter((whole) => whole.bass === bass),
      );
    return isBassSkip ? 'bassSkip' : 'hidden';
  }

  function result(): Voicing[] {
    const candidates: Candidate[][] = [];
    function queue(shape: Found): void {
      const candidate = repeatOf(shape) !== 'hidden' && finish(shape, ceiling);
      if (candidate) (candidates[candidate.cost] ??= []).push(candidate);
    }
    function consider(candidate: Candidate): void {
      const repeat = kept.length < cap ? repeatOf(candidate) : 'hidden';
      if (repeat === 'hidden') return;
      if (repeat === 'bassSkip') bassSkipsLeft--;
      const isFragment =
        repeat === 'none' &&
        !candidate.isDemoted &&
        soundingOf(candidate.form) !== everyString &&
        isPartOfAny(candidate, kept);
      if (isFragment) {
        candidate.isDemoted = true;
        (candidates[(candidate.cost += FRAGMENT_COST)] ??= []).push(candidate);
        return;
      }
      (byBass[candidate.bass] ??= []).push(candidate);
      if (bassSkipsLeft > 0 && skipsAfterBass(candidate.form)) skipping.push(candidate);
      kept.push(candidate);
    }
    for (let cost = 0; best < NEVER && cost < ceiling && kept.length < cap; cost++) {
      shapes[cost]?.forEach(queue);
      const ready = candidates[cost];
      if (ready) (ready.length > 1 ? ready.sort(byFrets) : ready).forEach(consider);
    }
    return kept.map(listed);
  }

  return {
    take(shape) {
      const { least } = shape;
      (shapes[least] ??= []).push(shape);
      held++;
      if (least >= best && held <= room) return ceiling;
      if (least < best) best = finish(shape, best)?.cost ?? best;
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
