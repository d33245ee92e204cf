import { MASK_SIZE, pitchMask } from '../notes';
import type { ChordSpec } from '../types';
import { NEVER } from './mutes';
import { requiredMask, type Region } from './regions';
import type { Scorer, Shape } from './score';

/**
 * Adds to `found` the region's shapes whose cost so far is from the region's floor up to `limit`.
 * Then raises the floor to the cheapest branch that was cut.
 */
export type Explore = (region: Region, limit: number, found: Shape[]) => void;

export function createExplorer(
  chord: ChordSpec,
  pitches: readonly number[],
  scorer: Scorer,
): Explore {
  const { muteTree, crossingCost, voiceCost, wholeCost, handCost } = scorer;
  const strings = pitches.length;
  const required = requiredMask(chord);
  const anyOf = pitchMask(chord.anyOf, chord.root) || ~0;
  const frets: (number | null)[] = pitches.map(() => null);

  return (region, limit, found) => {
    const { position, bass, bassString, floor } = region;
    const { baseFret, choices, reach, lastAtBase } = position;
    const baseBit = 1 << baseFret;
    const bassFret = bass - pitches[bassString];
    const bassBit = 1 << (bass % 12);
    const handFor = (used: number): number =>
      handCost(baseFret, 31 - Math.clz32(used | baseBit), (used & 1) === 1);
    let nextFloor = NEVER;

    // `mask` holds the pitch classes chosen so far, and `used` one bit for each fret, so bit 0
    // means an open string and the highest bit is the top of the hand. Calls are dear without a JIT,
    // so each branch is tested before it is entered.
    function visit(
      string: number,
      muteNode: number,
      mask: number,
      used: number,
      hand: number,
      spent: number,
      previous: number,
      voices: number,
    ): void {
      if (string === strings) {
        const cost = spent + hand + muteTree[muteNode];
        if (cost < floor || !(mask & anyOf)) return;
        const whole = wholeCost(frets, mask, baseFret, 31 - Math.clz32(used), bassFret);
        found.push({ frets: frets.slice(), baseFret, bass, cost: cost + whole });
        return;
      }
      const next = string + 1;
      const isBass = string === bassString;
      const options = choices[string];
      const open = pitches[string];
      const unreachable = required & ~reach[next] & ~bassBit;
      const needsBase = string >= lastAtBase && !(used & baseBit);
      const sounded = spent + muteTree[2 * muteNode];
      // A string that sounds below the bass string makes the voices cross further on.
      const owed = string < bassString ? crossingCost : 0;
      // Of two strings that share the lowest pitch, the lower one is the bass.
      const lowest = string < bassString ? bass + 1 : bass;

      for (let at = 0; at < options.length && sounded < NEVER; at++) {
        const fret = options[at];
        const pitch = open + fret;
        if (isBass ? pitch !== bass : pitch < lowest) continue;
        const nowMask = mask | (1 << (pitch % 12));
        if (unreachable & ~nowMask || (needsBase && fret !== baseFret)) continue;
        if (MASK_SIZE[required & ~nowMask] > strings - next) continue;
        const nowUsed = used | (1 << fret);
        const nowHand = (fret === 0 ? nowUsed !== used : 1 << fret > used)
          ? handFor(nowUsed)
          : hand;
        const voice = voices > 0 ? voiceCost(pitch, mask, previous, voices) : 0;
        const bound = sounded + nowHand + voice + owed;
        if (bound < limit) {
          frets[string] = fret;
          visit(next, 2 * muteNode, nowMask, nowUsed, nowHand, spent + voice, pitch, voices + 1);
        } else if (bound < nextFloor) nextFloor = bound;
      }

      if (
        isBass ||
        needsBase ||
        unreachable & ~mask ||
        MASK_SIZE[required & ~mask] > strings - next
      )
        return;
      const bound = spent + hand + muteTree[2 * muteNode + 1];
      if (bound < limit) {
        frets[string] = null;
        visit(next, 2 * muteNode + 1, mask, used, hand, spent, previous, voices);
      } else if (bound < nextFloor) nextFloor = bound;
    }

    visit(0, 1, 0, 1 << bassFret, handFor(1 << bassFret), scorer.bassCost(bass), 0, 0);
    region.floor = nextFloor;
  };
}
