import { acceptedFingerings } from './acceptedFingerings';
import type { Voicing } from '../types';
import { settleLoop } from './settle';

/** What keeping one fingertip down through one change is worth, in a fingering's effort. */
const HELD_REWARD = 16;

/** Whether a fingertip, and not a barre, plays this string. */
export function isFingertip({ fingers }: Voicing, string: number): boolean {
  const finger = fingers[string];
  return !!finger && fingers.indexOf(finger) === fingers.lastIndexOf(finger);
}

function fingertipsHeld(from: Voicing, to: Voicing): number {
  let held = 0;
  for (let string = 0; string < from.frets.length; string++) {
    const stays =
      from.frets[string] === to.frets[string] && from.fingers[string] === to.fingers[string];
    if (stays && isFingertip(from, string) && isFingertip(to, string)) held++;
  }
  return held;
}

/** Gives each shape of a song the one fingering that best keeps common notes down. */
export function refinger(voicings: Voicing[]): Voicing[] {
  const places = new Map<string, number>();
  const options: { voicing: Voicing; effort: number }[][] = [];
  const seen = new Map<Voicing, number>();
  const order = voicings.map((voicing) => {
    if (seen.has(voicing)) return seen.get(voicing)!;
    const key = voicing.frets.join();
    if (!places.has(key)) {
      const accepted = acceptedFingerings(voicing.frets).map(({ fingers, barres, effort }) => ({
        voicing: { ...voicing, fingers, barres },
        effort,
      }));
      places.set(key, options.push(accepted.length > 0 ? accepted : [{ voicing, effort: 0 }]) - 1);
    }
    seen.set(voicing, places.get(key)!);
    return places.get(key)!;
  });
  const chosen = settleLoop({
    unknowns: options.map((own) => own.map(({ effort }) => effort)),
    order,
    pairCost: (one, option, other, otherOption) =>
      -HELD_REWARD *
      fingertipsHeld(options[one][option].voicing, options[other][otherOption].voicing),
  });
  return order.map((place) => options[place][chosen[place]].voicing);
}
