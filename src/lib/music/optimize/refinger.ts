import { remembering } from '../remembering';
import { isSameShape } from '../shapes';
import type { ChordSpec, Filters, Voicing } from '../types';
import { myVoicings } from '../voicings/mine';
import { acceptedFingerings } from './acceptedFingerings';
import { solveLoop } from './solve';

/** A fingering may take this much more effort for each fingertip that it keeps down through a change. */
const HELD_REWARD = 30;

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

/** Songs share most of their shapes, and each edit asks again. */
const fingeringsOf = remembering((asked) =>
  acceptedFingerings(...(JSON.parse(asked) as Parameters<typeof acceptedFingerings>)),
);

type Played = { chord: ChordSpec; voicing: Voicing; ownFingers?: boolean; onlyHere?: boolean };

/**
 * Gives each shape of a song the one fingering that best keeps common notes down. Fingers that the
 * player set, in this song or on a starred shape, stay.
 */
export function refinger(
  steps: Played[],
  pitches: readonly number[],
  filters: Filters,
  keepsUsual = false,
): Voicing[] {
  const keys = new Map(steps.map(({ voicing }) => [voicing, '']));
  keys.forEach((_, voicing) => keys.set(voicing, voicing.frets.join()));
  const given = new Map(
    steps.flatMap(({ voicing, ownFingers, onlyHere }) =>
      ownFingers && !onlyHere ? [[keys.get(voicing)!, voicing]] : [],
    ),
  );

  function choicesFor({
    chord,
    voicing,
    ownFingers,
  }: Played): { voicing: Voicing; effort: number }[] {
    const isSame = ({ frets }: Voicing): boolean => isSameShape(frets, voicing.frets);
    const fixed = ownFingers
      ? voicing
      : (given.get(keys.get(voicing)!) ?? myVoicings(chord, pitches, filters).find(isSame));
    const accepted = fixed
      ? []
      : fingeringsOf(JSON.stringify([voicing.frets, filters.thumb])).slice(
          0,
          keepsUsual ? 1 : undefined,
        );
    if (accepted.length === 0) return [{ voicing: fixed ?? voicing, effort: 0 }];
    return accepted.map(({ fingers, barres, effort }) => ({
      voicing: { ...voicing, fingers, barres },
      effort,
    }));
  }

  const places = new Map<string, number>();
  const options: ReturnType<typeof choicesFor>[] = [];
  const order = steps.map((step) => {
    const key = keys.get(step.voicing)! + (step.ownFingers ? ` ${step.voicing.fingers}` : '');
    if (!places.has(key)) places.set(key, options.push(choicesFor(step)) - 1);
    return places.get(key)!;
  });
  const chosen = solveLoop({
    unknowns: options.map((choices) => choices.map(({ effort }) => effort)),
    order,
    pairCost: (one, option, other, otherOption) =>
      -HELD_REWARD *
      fingertipsHeld(options[one][option].voicing, options[other][otherOption].voicing),
  });
  return order.map((place) => options[place][chosen[place]].voicing);
}
