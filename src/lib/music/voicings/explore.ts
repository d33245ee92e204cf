import { MASK_SIZE, pitchMask } from '../notes';
import type { ChordSpec } from '../types';
import { requiredMask, type Region } from './regions';
import { handCost, NEVER, type Scorer, type Shape } from './score';

/**
 * Adds to `found` the region's shapes whose cost, before their notes and fingers, is from the
 * region's floor up to `limit`. Then raises the floor to the cheapest branch that was cut.
 */
export type Explore = (region: Region, limit: number, found: Shape[]) => void;

export function createExplorer(
  chord: ChordSpec,
  pitches: readonly number[],
  scorer: Scorer,
): Explore {
  const { muteTree, noteCost } = scorer;
  const strings = pitches.length;
  const required = requiredMask(chord);
  const anyOf = pitchMask(chord.anyOf, chord.root) || ~0;
  const frets: (number | null)[] = pitches.map(() => null);

  return (region, limit, found) => {
    const { position, bass, bassString, floor } = region;
    const { baseFret, choices, reach, lastAtBase } = position;
    const baseBit = 1 << baseFret;
    const bassFret = bass - pitches[bassString];
    const bassCost = scorer.bassCost(bass);
    let nextFloor = NEVER;

    // `mask` holds the pitch classes chosen so far, and `used` one bit for each fret, so bit 0
    // means an open string and the highest bit is the top of the hand.
    function visit(
      string: number,
      muteNode: number,
      mask: number,
      used: number,
      hand: number,
    ): void {
      const missing = required & ~mask;
      if (missing & ~reach[string] || MASK_SIZE[missing] > strings - string) return;
      if (string > lastAtBase && !(used & baseBit)) return;
      const bound = bassCost + hand + muteTree[muteNode];
      if (bound >= limit) {
        if (bound < nextFloor) nextFloor = bound;
      } else if (string === strings) {
        if (bound < floor || !(mask & anyOf)) return;
        found.push({
          frets: frets.slice(),
          baseFret,
          bass,
          cost: bound + noteCost(frets, baseFret, bass),
        });
      } else if (string === bassString) {
        frets[string] = bassFret;
        visit(string + 1, 2 * muteNode, mask, used, hand);
      } else {
        const options = choices[string];
        // Of two strings that share the lowest pitch, the lower one is the bass.
        const lowest = string < bassString ? bass + 1 : bass;
        for (let at = 0; at < options.length; at++) {
          const fret = options[at];
          const pitch = pitches[string] + fret;
          if (pitch < lowest) continue;
          const nowUsed = used | (1 << fret);
          frets[string] = fret;
          visit(
            string + 1,
            2 * muteNode,
            mask | (1 << (pitch % 12)),
            nowUsed,
            (fret === 0 ? nowUsed !== used : 1 << fret > used) ? costOf(nowUsed) : hand,
          );
        }
        frets[string] = null;
        visit(string + 1, 2 * muteNode + 1, mask, used, hand);
      }
    }

    function costOf(used: number): number {
      return handCost(baseFret, 31 - Math.clz32(used | baseBit), (used & 1) === 1);
    }

    visit(0, 1, 1 << (bass % 12), 1 << bassFret, costOf(1 << bassFret));
    region.floor = nextFloor;
  };
}
