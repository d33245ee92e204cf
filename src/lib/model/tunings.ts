import { BUILT_IN_TUNINGS, isSameTuning, octaveOf, pitchName, spellTogether } from '../music';
import { nameKey, nameLengthFault } from './names';
import { isWithin, STRING_COUNTS } from './ranges';
import type { Listing, Settings, Tuning } from './schema';

export const MAX_TUNING_NAME = 30;
const PITCH_RANGE = { min: 28, max: 72 };
const MAX_STRING_GAP = 12;

/** The built-in tunings, then the user's. */
export function allTunings(custom: Tuning[]): Tuning[] {
  return [...BUILT_IN_TUNINGS, ...custom];
}

/** The first is the Standard. */
export function tuningsFor(stringCount: number, custom: Tuning[]): Tuning[] {
  return allTunings(custom).filter((tuning) => tuning.pitches.length === stringCount);
}

/** Falls back to the Standard, so that the tuning always has the right number of strings. */
export function chosenTuning(
  choice: Pick<Settings, 'stringCount' | 'tuningId'>,
  custom: Tuning[],
): Tuning {
  const fitting = tuningsFor(choice.stringCount, custom);
  return fitting.find((tuning) => tuning.id === choice.tuningId) ?? fitting[0];
}

/** "E A D G B E" */
export function spellTuning(pitches: readonly number[]): string {
  return spellTogether(pitches).join(' ');
}

/** The tuning that has these pitches: the one with `id`, if several have them. */
export function tuningWith(
  pitches: readonly number[],
  among: Tuning[],
  id: string,
): Tuning | undefined {
  const alike = among.filter((tuning) => isSameTuning(tuning.pitches, pitches));
  return alike.find((tuning) => tuning.id === id) ?? alike.at(0);
}

/** The name of the tuning that a progression is in, or its notes if no tuning here has them. */
export function tuningLabel(
  { tuningId, pitches }: Pick<Listing, 'tuningId' | 'pitches'>,
  custom: Tuning[],
): string {
  return tuningWith(pitches, allTunings(custom), tuningId)?.name ?? spellTuning(pitches);
}

/** Guitarists count strings from the highest, so index 0 of six is "String 6". */
export function stringName(string: number, stringCount: number): string {
  return `String ${stringCount - string}`;
}

/** A tuning that is being edited may keep its name, even if a built-in one has since taken it. */
export function tuningNameFault(name: string, custom: Tuning[], edited?: Tuning): string | null {
  const wanted = nameKey(name);
  if (!wanted) return 'Give the tuning a name.';
  const isKept = !!edited && nameKey(edited.name) === wanted;
  const isTaken = !isKept && allTunings(custom).some((tuning) => nameKey(tuning.name) === wanted);
  return isTaken ? 'Another tuning has this name.' : nameLengthFault(name, MAX_TUNING_NAME);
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
    STRING_COUNTS.some((count) => count === pitches.length) &&
    pitches.every(Number.isInteger) &&
    !pitchFaults(pitches).some(Boolean)
  );
}
