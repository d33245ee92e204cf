import { BUILT_IN_TUNINGS, isSameTuning, spellTogether } from '../music';
import { nameKey, nameLengthFault } from './names';
import type { Listing, Tuning } from './schema';

export const MAX_TUNING_NAME = 30;

/** The built-in tunings, then the user's. */
export function allTunings(custom: Tuning[]): Tuning[] {
  return [...BUILT_IN_TUNINGS, ...custom];
}

/** The first is the Standard. */
export function tuningsFor(stringCount: number, custom: Tuning[]): Tuning[] {
  return allTunings(custom).filter((tuning) => tuning.pitches.length === stringCount);
}

/** Standard, if the tuning has gone. */
export function tuningById(id: unknown, custom: Tuning[]): Tuning {
  return allTunings(custom).find((tuning) => tuning.id === id) ?? BUILT_IN_TUNINGS[0];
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

/** A tuning that is being edited may keep its name, even if a built-in one has since taken it. */
export function tuningNameFault(name: string, custom: Tuning[], edited?: Tuning): string | null {
  const wanted = nameKey(name);
  if (!wanted) return 'Give the tuning a name.';
  const isKept = !!edited && nameKey(edited.name) === wanted;
  const isTaken = !isKept && allTunings(custom).some((tuning) => nameKey(tuning.name) === wanted);
  return isTaken ? 'Another tuning has this name.' : nameLengthFault(name, MAX_TUNING_NAME);
}
