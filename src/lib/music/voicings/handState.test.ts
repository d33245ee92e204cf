import fc from 'fast-check';
import { formOf } from '../form';
import { baseFretOf } from '../shapes';
import { createFinisher } from './finish';
import { advance, emptyHand } from './handState';
import { NEVER } from './mutes';

// The search would lose shapes without a sign if either half of this broke.
test("a hand's least cost never falls with a further string, nor passes its fingering's cost", () => {
  let playable = 0;
  const check = (frets, thumb) => {
    const baseFret = baseFretOf(frets);
    const form = formOf(frets, baseFret);
    let hand = emptyHand(thumb);
    for (let shift = 4 * frets.length - 4; shift >= 0; shift -= 4) {
      const next = advance(hand, (form >> shift) & 15);
      expect(next.leastCost).toBeGreaterThanOrEqual(hand.leastCost);
      hand = next;
    }
    const finished = createFinisher(frets.length, thumb)({ form, baseFret, cost: 0 }, NEVER);
    if (!finished) return;
    playable++;
    expect(hand.leastCost).toBeLessThanOrEqual(finished.cost);
  };
  const anyFrets = fc.array(fc.constantFrom(null, null, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 7), {
    minLength: 6,
    maxLength: 7,
  });
  fc.assert(fc.property(anyFrets, fc.boolean(), check), { numRuns: 3000, seed: 1 });
  expect(playable).toBeGreaterThan(1000);
});
