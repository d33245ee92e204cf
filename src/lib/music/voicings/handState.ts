import { EFFORT, LEAST_BARRE } from '../fingers';
import { AT_BASE, MUTED, OPEN } from '../form';
import { MAX_SPAN } from '../shapes';
import { NEVER } from './mutes';
import { reachOf } from './score';
import { WEIGHT } from './weights';

/** All that the search needs to know of a form's strings so far. Many forms share one. */
export type HandState = {
  /** The span and any open string, as `reachOf` gives them. */
  reach: number;
  /** The lowest fingering cost, whatever the other strings play. NEVER if it needs too many fingers. */
  leastCost: number;
  /** The state after one more string, by that string's code. Each is worked out when first needed. */
  next: (HandState | undefined)[];
  tally: Tally;
};

/** Whether the index has yet to play, could still lie flat, or has been stopped by an open string. */
const [FREE, BARRING, DONE] = [0, 1, 2] as const;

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
  index: typeof FREE | typeof BARRING | typeof DONE;
};

const costOf = (effort: number): number => Math.floor((effort * WEIGHT.effort) / 10);
const BARRE = Math.min(
  WEIGHT.flatBarre,
  WEIGHT.fullBarre,
  WEIGHT.barreBehindBass,
  WEIGHT.buriedBarre,
);
const OTHER_BARRE = BARRE + costOf(LEAST_BARRE);

/** The cheapest of fingertips alone, an index barre, a barre by another finger, and both. */
function leastCostOf(tally: Tally): number {
  const { hasThumb, span, hasOpen, notes, tips, fingers, index } = tally;
  // A note on the lowest fret is still to come.
  if (index === FREE && notes > 0) return leastCostOf(tallyAfter(tally, AT_BASE));
  if (hasThumb) return fingers > 5 ? NEVER : 0;
  // Three fingers span two frets without a stretch, and four span three.
  const withThree = costOf(Math.max(0, span - 2) * EFFORT.stretch);
  const toLittle = Math.max(0, span - 3) * EFFORT.stretch + EFFORT.littleFinger;
  // Four fingers that span three frets either part the middle and ring fingers, or stretch.
  const parted = span === 3 ? Math.min(EFFORT.middleRingSpread, EFFORT.stretch) : 0;
  function using(count: number, withLittle = 0): number {
    if (count > 4) return NEVER;
    if (count === 4) return costOf(toLittle + parted) + withLittle;
    return Math.min(withThree, costOf(toLittle) + withLittle);
  }
  return Math.min(
    using(notes, hasOpen ? WEIGHT.littleFingerWithOpen : 0),
    BARRE + using(tips),
    OTHER_BARRE + using(notes - (tips - fingers)),
    BARRE + OTHER_BARRE + using(fingers),
  );
}

const NO_STATES: HandState['next'] = Array(AT_BASE + MAX_SPAN + 1).fill(undefined);
const states = new Map<number, HandState>();

function stateOf(tally: Tally): HandState {
  const { hasThumb, span, hasOpen, notes, tips, fingers, barrable, index } = tally;
  const reach = reachOf(span, hasOpen);
  // The whole tally as one number, as joining it into a string took most of a new state's time.
  const counts = (notes << 6) | (tips << 3) | fingers;
  const key = (barrable << 16) | (counts << 7) | (reach << 3) | (index << 1) | Number(hasThumb);
  let state = states.get(key);
  if (!state)
    states.set(
      key,
      (state = { reach, leastCost: leastCostOf(tally), next: NO_STATES.slice(), tally }),
    );
  return state;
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
    index: FREE,
  });

function tallyAfter(before: Tally, code: number): Tally {
  const tally = { ...before };
  if (code === OPEN) {
    tally.hasOpen = true;
    tally.barrable = 0;
    if (tally.index === BARRING) tally.index = DONE;
  } else if (code === MUTED) {
    // Only the index bars over a muted string, and it is at the lowest fret unless the thumb is.
    if (!tally.hasThumb) tally.barrable &= 1 << AT_BASE;
  } else {
    const bit = 1 << code;
    tally.span = Math.max(tally.span, code - AT_BASE);
    tally.notes++;
    if (code !== AT_BASE || tally.index !== BARRING) tally.tips++;
    if (!(tally.barrable & bit)) tally.fingers++;
    tally.barrable = (tally.barrable & (bit - 1)) | bit;
    if (code === AT_BASE && tally.index === FREE) tally.index = BARRING;
  }
  return tally;
}

export const advance = (state: HandState, code: number): HandState =>
  (state.next[code] = stateOf(tallyAfter(state.tally, code)));
