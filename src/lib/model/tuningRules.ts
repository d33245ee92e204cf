import { BUILT_IN_TUNINGS, octaveOf, pitchName, spellTogether } from '../music';
import { isWithin } from './ranges';

const PITCH_RANGE = { min: 28, max: 72 };
const MAX_STRING_GAP = 12;

/** A guitar has as many strings as one of the built-in tunings. */
export const STRING_COUNTS = [...new Set(BUILT_IN_TUNINGS.map(({ pitches }) => pitches.length))];

/** Guitarists count strings from the highest, so index 0 of six is "String 6". */
export function stringName(string: number, stringCount: number): string {
  return `String ${stringCount - string}`;
}

/** For each string, what is wrong with its pitch, or null. */
export function pitchFaults(pitches: readonly number[]): (string | null)[] {
  const describe = (string: number): string =>
    `${stringName(string, pitches.length)} (${spellTogether(pitches)[string]}${octaveOf(pitches[string])})`;
  return pitches.map((pitch, string) => {
    if (!isWithin(pitch, PITCH_RANGE)) {
      return `${describe(string)} must be from ${pitchName(PITCH_RANGE.min)} to ${pitchName(PITCH_RANGE.max)}.`;
    }
    const isFar = string > 0 && Math.abs(pitch - pitches[string - 1]) > MAX_STRING_GAP;
    return isFar
      ? `${describe(string)} is more than an octave from ${describe(string - 1).replace('S', 's')}.`
      : null;
  });
}

export function isTuning(pitches: readonly number[]): boolean {
  return (
    STRING_COUNTS.includes(pitches.length) &&
    pitches.every(Number.isInteger) &&
    !pitchFaults(pitches).some(Boolean)
  );
}
