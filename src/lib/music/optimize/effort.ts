import { hasWideBarre } from '../shapes';
import { describeTransition, transitionCost } from '../transition';
import type { Voicing } from '../types';

/** The hand does not leave the first position to play open strings. */
const travelOf = (from: Voicing, to: Voicing): number =>
  Math.abs(Math.max(1, from.baseFret) - Math.max(1, to.baseFret));

/** What makes a change hard to learn. */
const HARDNESS = { fingerDown: 2, fingerHeld: -2, newBarre: 4, fretTravelled: 1, transition: 0.1 };

/** The different changes of a song, hardest first, each as the index of the voicing that it leaves. */
export function hardestChanges(voicings: Voicing[]): number[] {
  const changes = new Map<string, { index: number; hardness: number }>();
  voicings.slice(1).forEach((to, index) => {
    const from = voicings[index];
    const [before, after] = [from.frets.join(), to.frets.join()];
    if (before === after || changes.has(`${before} ${after}`)) return;
    const { held, moved, placed } = describeTransition(from, to);
    const hardness =
      HARDNESS.fingerDown * (moved.length + placed.length) +
      HARDNESS.fingerHeld * held.length +
      HARDNESS.newBarre * Number(hasWideBarre(to) && !hasWideBarre(from)) +
      HARDNESS.fretTravelled * travelOf(from, to) +
      HARDNESS.transition * transitionCost(from, to);
    changes.set(`${before} ${after}`, { index, hardness });
  });
  return [...changes.values()]
    .sort((one, other) => other.hardness - one.hardness)
    .map(({ index }) => index);
}
