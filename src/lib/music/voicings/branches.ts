import { MUTED } from '../form';
import { MASK_SIZE } from '../notes';
import { advance, type HandState } from './handState';
import type { MuteTree } from './mutes';
import type { Choice, Step } from './position';
import { WIDEST_GAP, type Found, type Scorer } from './score';

/** The first of a chain that waits at one cost. A link is cheaper than an array's `push`. */
type Waiting<T> = (T & { behind: Waiting<T> }) | undefined;

/** A shape as far as the string below `step`. */
type Branch = {
  step: Step;
  mutes: MuteTree;
  form: number;
  /** Its pitch classes, and `ON_BASE`. */
  mask: number;
  hand: HandState;
  bass: Choice | null;
  /** The last pitch less `WIDEST_GAP`, so that the next pitch minus this indexes a table of gaps. */
  previous: number;
  /** The cost of the voices alone. */
  spent: number;
};

export type Search = Scorer & {
  /** A shape needs every bit of `wanted` in its mask, and one of `anyOf`. */
  wanted: number;
  anyOf: number;
  /** By the least that each can cost. Costs are small whole numbers, so these are queues with no sorting. */
  branches: Waiting<Branch>[];
  shapes: Waiting<Found>[];
};

/**
 * Adds a string, in every way, to each branch that waits at `cost`. The results wait at their own
 * bounds, which are never lower. It is one function because calls are slow without a JIT.
 */
export function grow(search: Search, cost: number, ceiling: number): void {
  const { branches, wanted, bassCosts, crossingCost, laterGaps } = search;
  for (let branch = branches[cost]; branch; branch = branches[cost]) {
    branches[cost] = branch.behind;
    const { step, mutes, form, mask, hand, bass, previous, spent } = branch;
    const { next, handCosts } = step;
    const lacking = wanted & ~mask;
    // This string must supply a missing tone if no higher string can, or if too few strings are left.
    const neededNow = lacking & step.absentAbove;
    const isTight = MASK_SIZE[lacking & 0xfff] > step.stringsAbove;
    // A later string could still sound below this bass, so count no more than that crossing would cost.
    let bassCost = bass ? bassCosts[bass.note] : 0;
    if (bassCost > crossingCost && bass!.pitch > step.lowestAbove) bassCost = crossingCost;
    const sounded = mutes.sounded!;

    for (let choice = step.choices; choice; choice = choice.other) {
      if ((neededNow && neededNow & ~choice.gained) || (isTight && !(lacking & choice.tone)))
        continue;
      const { code, pitch } = choice;
      const nowHand = hand.next[code] ?? advance(hand, code);
      let voices = spent;
      let nowBass = bass;
      let nowBassCost = bassCost;
      if (bass) {
        voices +=
          mutes.voices === 1
            ? search.secondGaps[pitch - previous] + search.secondVoiceCosts[choice.note]
            : laterGaps[pitch - previous];
        if (mask & choice.tone) voices += search.doublingCosts[choice.note];
      }
      if (!bass || pitch < bass.pitch) {
        nowBass = choice;
        nowBassCost = bassCosts[choice.note];
        if (nowBassCost > crossingCost && pitch > step.lowestAbove) nowBassCost = crossingCost;
      }
      const bound =
        sounded.least + voices + handCosts[nowHand.reach] + nowHand.leastCost + nowBassCost;
      if (bound >= ceiling) continue;
      if (next)
        branches[bound] = {
          step: next,
          mutes: sounded,
          form: (form << 4) | code,
          mask: mask | choice.gained,
          hand: nowHand,
          bass: nowBass,
          previous: pitch - WIDEST_GAP,
          spent: voices,
          behind: branches[bound],
        };
      else
        arrive(
          search,
          step.baseFret,
          (form << 4) | code,
          mask | choice.gained,
          nowHand,
          nowBass!,
          bound,
          ceiling,
        );
    }

    if (neededNow || isTight || !step.canMute) continue;
    const bound = mutes.muted!.least + spent + handCosts[hand.reach] + hand.leastCost + bassCost;
    if (bound >= ceiling) continue;
    if (next) {
      // Little changes with a mute, so the branch itself goes on.
      branch.step = next;
      branch.mutes = mutes.muted!;
      branch.form = form << 4;
      branch.hand = hand.next[MUTED] ?? advance(hand, MUTED);
      branch.behind = branches[bound];
      branches[bound] = branch;
    } else arrive(search, step.baseFret, form << 4, mask, hand, bass!, bound, ceiling);
  }
}

/** Adds the costs that need the whole shape. */
function arrive(
  { wholeCost, anyOf, shapes }: Search,
  baseFret: number,
  form: number,
  mask: number,
  hand: HandState,
  bass: Choice,
  bound: number,
  ceiling: number,
): void {
  const least = bound + wholeCost(form, mask, baseFret, hand.reach, bass.fret);
  if (least < ceiling && mask & anyOf)
    shapes[least] = {
      form,
      baseFret,
      bass: bass.pitch,
      cost: least - hand.leastCost,
      least,
      behind: shapes[least],
    };
}
