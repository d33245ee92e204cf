import { EFFORT } from '../fingers';
import { AT_BASE, MUTED, OPEN } from '../form';
import { MAX_SPAN } from '../shapes';
import { NEVER } from './mutes';
import { handIndex } from './score';
import { WEIGHT } from './weights';

/** All that the search needs to know of a form's strings so far. Many forms share one. */
export type HandState = {
  /** The span and any open string, to be added to a position's `handIndex`. */
  reach: number;
  /** The lowest fingering cost, whatever the other strings play. NEVER if it needs too many fingers. */
  leastCost: number;
  /** The state after one more string, by that string's code. Each is worked out when first needed. */
  next: (HandState | undefined)[];
  tally: Tally;
};

type Tally = {
  hasThumb: boolean;
  span: number;
  hasOpen: boolean;
  notes: number;
  /** Fingers needed: `tips` if only the index may make a barre, `fingers` if any finger may. */
  tips: number;
  fingers: number;
  /** A bit for each code whose finger could still lie flat across to the next string. */
  barrable: number;
  index: 'free' | 'barring' | 'done';
};

const costOf = (effort: number): number => Math.floor((effort * WEIGHT.effort) / 10);
const BARRE = Math.min(
  WEIGHT.flatBarre,
  WEIGHT.fullBarre,
  WEIGHT.barreBehindBass,
  WEIGHT.buriedBarre,
);
const OTHER_BARRE =
  BARRE + costOf(Math.min(EFFORT.middleBarre, EFFORT.ringBarre, EFFORT.littleBarre));
const LITTLE_FINGER = costOf(EFFORT.littleFinger);

/** The cheapest of fingertips alone, an index barre, and a barre by another finger. */
function leastCostOf({ hasThumb, hasOpen, notes, tips, fingers }: Tally): number {
  if (hasThumb) return fingers > 5 ? NEVER : 0;
  const using = (count: number, extra = 0): number =>
    count > 4 ? NEVER : count === 4 ? LITTLE_FINGER + extra : 0;
  return Math.min(
    using(notes, hasOpen ? WEIGHT.littleFingerWithOpen : 0),
    BARRE + using(tips),
    OTHER_BARRE + using(fingers),
  );
}

const states = new Map<string, HandState>();

function stateOf(tally: Tally): HandState {
  const key = Object.values(tally).join();
  if (!states.has(key)) {
    const next = Array(AT_BASE + MAX_SPAN + 1).fill(undefined);
    states.set(key, {
      reach: handIndex(0, tally.span, tally.hasOpen),
      leastCost: leastCostOf(tally),
      next,
      tally,
    });
  }
  return states.get(key)!;
}

export const emptyHand = (hasThumb: boolean): HandState =>
  stateOf({
    hasThumb,
    span: 0,
    hasOpen: false,
    notes: 0,
    tips: 0,
    fingers: 0,
    barrable: 0,
    index: 'free',
  });

function tallyAfter(before: Tally, code: number): Tally {
  const tally = { ...before };
  if (code === OPEN) {
    tally.hasOpen = true;
    tally.barrable = 0;
    if (tally.index === 'barring') tally.index = 'done';
  } else if (code === MUTED) {
    // Only the index bars over a muted string, and it is at the lowest fret unless the thumb is.
    if (!tally.hasThumb) tally.barrable &= 1 << AT_BASE;
  } else {
    const bit = 1 << code;
    tally.span = Math.max(tally.span, code - AT_BASE);
    tally.notes++;
    if (code !== AT_BASE || tally.index !== 'barring') tally.tips++;
    if (!(tally.barrable & bit)) tally.fingers++;
    tally.barrable = (tally.barrable & (bit - 1)) | bit;
    if (code === AT_BASE && tally.index === 'free') tally.index = 'barring';
  }
  return tally;
}

export const advance = (state: HandState, code: number): HandState =>
  (state.next[code] = stateOf(tallyAfter(state.tally, code)));
