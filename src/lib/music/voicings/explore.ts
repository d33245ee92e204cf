import { AT_BASE, MUTED, OPEN } from '../form';
import { MASK_SIZE, pitchMask } from '../notes';
import type { ChordSpec } from '../types';
import { advance, emptyHand, type HandState } from './handState';
import { NEVER } from './mutes';
import { fretsAllowed, ON_BASE, positionAt, requiredMask, type Position } from './position';
import { createScorer, handIndex, WIDEST_GAP, type Found } from './score';
import type { Query } from './query';

/** Takes a shape that was found. Returns the ceiling: shapes that cost this much are no longer wanted. */
export type OnFound = (shape: Found) => number;

/** Builds shapes string by string at each position, and drops one as soon as its cost reaches the ceiling. */
export function explore(
  chord: ChordSpec,
  pitches: readonly number[],
  query: Query,
  take: OnFound,
): void {
  const scorer = createScorer(chord, pitches, query);
  const { muteTree, handCosts, doublingCosts, secondVoiceCosts, crossingCost, wholeCost } = scorer;
  const [secondGaps, laterGaps] = scorer.gapCosts;
  const onlyBass = chord.bass ?? (query.rootInBass ? chord.root : query.bass);
  if (query.bass !== null && query.bass !== onlyBass) return;
  const bassCosts = scorer.bassCosts.map((cost, note) =>
    note === (onlyBass ?? note) ? cost : NEVER,
  );
  const required = requiredMask(chord);
  const wanted = required | ON_BASE;
  const anyOf = pitchMask(chord.anyOf, chord.root) || ~0;
  const last = pitches.length - 1;
  let unmuted = 0;
  let ceiling = NEVER;
  let [baseFret, belowBase, handAt, baseCode] = [0, 0, 0, OPEN];
  let position: Position;

  function arrive(
    form: number,
    mask: number,
    hand: HandState,
    bassPlace: number,
    bound: number,
  ): void {
    const bass = bassPlace >> 3;
    const least = bound + wholeCost(form, mask, handAt + hand.reach, bass - pitches[bassPlace & 7]);
    if (least < ceiling && mask & anyOf)
      ceiling = take({ form, baseFret, bass, cost: least - hand.leastCost, least });
  }

  // `mask` holds the pitch classes so far, and `bassPlace` is eight times the lowest pitch plus its
  // string. `spent` is the cost of the voices alone, and `handCost` the least that the hand will add.
  // Calls are slow without a JIT, so each branch is tested before it is entered.
  function visit(
    string: number,
    muteNode: number,
    form: number,
    mask: number,
    hand: HandState,
    bassPlace: number,
    previous: number,
    spent: number,
    handCost: number,
  ): void {
    const next = string + 1;
    const isLast = string === last;
    const lacking = wanted & ~mask;
    // This string must supply a missing tone if no higher string can, or if too few strings are left.
    const neededNow = lacking & ~position.reach[next];
    const isTight = MASK_SIZE[lacking & 0xfff] > last - string;
    const bass = bassPlace >> 3;
    // A later string could still sound below this bass, so count no more than that crossing would cost.
    let bassCost = mask === 0 ? 0 : bassCosts[bass % 12];
    if (bassCost > crossingCost && bass > position.lowest[next]) bassCost = crossingCost;
    const soundNode = 2 * muteNode;
    const leastMutes = muteTree[soundNode];

    if (spent + handCost + leastMutes < ceiling) {
      const codes = position.choices[string];
      const open = pitches[string];
      const isSecond = next - MASK_SIZE[muteNode] === 1;
      for (let at = 0, count = codes.length; at < count; at++) {
        const code = codes[at];
        const pitch = code === OPEN ? open : open + belowBase + code;
        const note = pitch % 12;
        const tone = 1 << note;
        const gained = code === baseCode ? tone | ON_BASE : tone;
        if (neededNow & ~gained || (isTight && !(lacking & tone))) continue;

        let voices = spent;
        if (mask !== 0) {
          voices += isSecond
            ? secondGaps[pitch - previous] + secondVoiceCosts[note]
            : laterGaps[pitch - previous];
          if (mask & tone) voices += doublingCosts[note];
        }
        let nowBass = bassPlace;
        let nowBassCost = bassCost;
        if (pitch < bass) {
          nowBass = (pitch << 3) | string;
          nowBassCost = bassCosts[note];
          if (nowBassCost > crossingCost && pitch > position.lowest[next])
            nowBassCost = crossingCost;
        }
        const nowHand = hand.next[code] ?? advance(hand, code);
        const nowHandCost = handCosts[handAt + nowHand.reach] + nowHand.leastCost;
        const bound = leastMutes + voices + nowHandCost + nowBassCost;
        if (bound >= ceiling) continue;
        if (isLast) arrive((form << 4) | code, mask | gained, nowHand, nowBass, bound);
        else
          visit(
            next,
            soundNode,
            (form << 4) | code,
            mask | gained,
            nowHand,
            nowBass,
            pitch - WIDEST_GAP,
            voices,
            nowHandCost,
          );
      }
    }

    if (neededNow || isTight || (unmuted >> string) & 1) return;
    const bound = spent + handCost + muteTree[soundNode + 1] + bassCost;
    if (bound >= ceiling) return;
    if (isLast) arrive(form << 4, mask, hand, bassPlace, bound);
    else
      visit(
        next,
        soundNode + 1,
        form << 4,
        mask,
        hand.next[MUTED] ?? advance(hand, MUTED),
        bassPlace,
        previous,
        spent,
        handCost,
      );
  }

  if (MASK_SIZE[required] > pitches.length) return;
  const hand = emptyHand(query.thumb);
  for (const allowed of fretsAllowed(chord, pitches, query)) {
    unmuted = allowed.unmuted;
    for (baseFret = query.minFret; baseFret <= query.maxFret; baseFret++) {
      handAt = handIndex(baseFret, 0, false);
      belowBase = baseFret - AT_BASE;
      baseCode = baseFret === 0 ? OPEN : AT_BASE;
      if (handCosts[handAt] + muteTree[1] >= ceiling) break;
      position = positionAt(baseFret, query.maxStretch, allowed.frets, pitches);
      if (!(wanted & ~position.reach[0])) visit(0, 1, 0, 0, hand, NEVER, 0, 0, handCosts[handAt]);
    }
  }
}
