import type { Hand } from '../../../lib/model/hand';
import type { Progression } from '../../../lib/model/schema';
import { soundingName, topObstacle } from '../../../lib/model/song/tops';
import type { Step } from '../../../lib/music';

/** Why a step's top note does not hold, in a sentence. Null if it does. */
export function topTrouble(song: Progression, step: Step, hand: Hand): string | null {
  const obstacle = topObstacle(song, step, hand);
  if (!obstacle) return null;
  const name = step.chordName!;
  const note = soundingName(name, step.top!, song.capo);
  return {
    chord: `No shape of ${name} has ${note} on top.`,
    pin: `${name} is pinned, so ${note} is not on top.`,
    style: `This style has no ${name} with ${note} on top.`,
  }[obstacle];
}
