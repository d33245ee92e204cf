import { octaveOf, pitchName, spellTogether } from '../music';
import { nameKey, nameLengthFault } from './names';
import { isWithin, type Settings, type StringCount } from './settings';

export type Tuning = {
  id: string;
  name: string;
  stringCount: StringCount;
  /** MIDI notes, lowest string first. */
  pitches: readonly number[];
  builtIn: boolean;
};

const MAX_NAME_LENGTH = 30;
const PITCH_RANGE = { min: 28, max: 72 };
const MAX_STRING_GAP = 12;

export function makeTuning(
  id: string,
  name: string,
  pitches: readonly number[],
  builtIn = false,
): Tuning {
  return { id, name, stringCount: pitches.length === 7 ? 7 : 6, pitches, builtIn };
}

export const BUILT_IN_TUNINGS: Tuning[] = [
  makeTuning('standard', 'Standard', [40, 45, 50, 55, 59, 64], true),
  makeTuning('drop-d', 'Drop D', [38, 45, 50, 55, 59, 64], true),
  makeTuning('dadgad', 'DADGAD', [38, 45, 50, 55, 57, 62], true),
  makeTuning('open-g', 'Open G', [38, 43, 50, 55, 59, 62], true),
  makeTuning('open-d', 'Open D', [38, 45, 50, 54, 57, 62], true),
  makeTuning('standard-7', '7-string Standard', [35, 40, 45, 50, 55, 59, 64], true),
];

/** The built-in tunings, then the user's. */
export function allTunings(own: Tuning[]): Tuning[] {
  return [...BUILT_IN_TUNINGS, ...own];
}

/** The first is the Standard. */
export function tuningsFor(stringCount: number, own: Tuning[]): Tuning[] {
  return allTunings(own).filter((tuning) => tuning.stringCount === stringCount);
}

/** Falls back to the Standard, so that the tuning always has the right number of strings. */
export function chosenTuning(
  choice: Pick<Settings, 'stringCount' | 'tuningId'>,
  own: Tuning[],
): Tuning {
  const fitting = tuningsFor(choice.stringCount, own);
  return fitting.find((tuning) => tuning.id === choice.tuningId) ?? fitting[0];
}

/** "E A D G B E" */
export function spellTuning(pitches: readonly number[]): string {
  return spellTogether(pitches).join(' ');
}

/** Guitarists count strings from the highest, so index 0 of six is "String 6". */
export function stringName(string: number, stringCount: number): string {
  return `String ${stringCount - string}`;
}

export function tuningNameFault(name: string, own: Tuning[]): string | null {
  const wanted = nameKey(name);
  if (!wanted) return 'Give the tuning a name.';
  const isTaken = allTunings(own).some((tuning) => nameKey(tuning.name) === wanted);
  return isTaken ? 'Another tuning has this name.' : nameLengthFault(name, MAX_NAME_LENGTH);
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
