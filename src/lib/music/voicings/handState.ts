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
  /** The least that fingering it can cost, however it goes on. NEVER if it has run out of fingers. */
  leastCost: number;
  /** The state after each code of a form, as far as they have been asked for. */
  next: (HandState | undefined)[];
  tally: Tally;
};

type Tally = {
  hasThumb: boolean;
  span: number;
  hasOpen: boolean;
  notes: number;
  /** The fingers needed if only the index bars, and if any may. */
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

function tallyAfter(tally: Tally, code: number): Tally {
  const { span, notes, tips, fingers, barrable, hasThumb, index } = tally;
  if (code === OPEN)
    return { ...tally, hasOpen: true, barrable: 0, index: index === 'free' ? index : 'done' };
  // Only the index bars over a muted string, and it is at the lowest fret unless the thumb is.
  if (code === MUTED) return hasThumb ? tally : { ...tally, barrable: barrable & (1 << AT_BASE) };
  const bit = 1 << code;
  return {
    ...tally,
    span: Math.max(span, code - AT_BASE),
    notes: notes + 1,
    tips: code === AT_BASE && index === 'barring' ? tips : tips + 1,
    fingers: barrable & bit ? fingers : fingers + 1,
    barrable: (barrable & (bit - 1)) | bit,
    index: code === AT_BASE && index === 'free' ? 'barring' : index,
  };
}

export const advance = (state: HandState, code: number): HandState =>
  (state.next[code] = stateOf(tallyAfter(state.tally, code)));
