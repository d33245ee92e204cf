import { EMPTY_DATA } from '../model/appData';
import { newId } from '../model/names';
import type { Settings } from '../model/settings';
import { chosenTuning, makeTuning, type Tuning } from '../model/tunings';
import { edit } from './data';
import { useLookup } from './lookup';

/** Every change of settings passes through here, so string count and tuning cannot disagree. */
function settle(settings: Settings, tunings: Tuning[]): { settings: Settings; tunings: Tuning[] } {
  return { settings: { ...settings, tuningId: chosenTuning(settings, tunings).id }, tunings };
}

export function changeSettings(change: Partial<Settings>): Promise<boolean> {
  if (change.labelMode) useLookup.setState({ labelMode: null });
  return edit(({ settings, tunings }) => settle({ ...settings, ...change }, tunings));
}

/** Adds a tuning and switches to it. */
export function addTuning(name: string, pitches: readonly number[]): Promise<boolean> {
  const tuning = makeTuning(newId(), name.trim(), pitches);
  const choice = { tuningId: tuning.id, stringCount: tuning.stringCount };
  return edit(({ settings, tunings }) => settle({ ...settings, ...choice }, [...tunings, tuning]));
}

export function deleteTuning(id: string): Promise<boolean> {
  return edit(({ settings, tunings }) =>
    settle(
      settings,
      tunings.filter((tuning) => tuning.id !== id),
    ),
  );
}

export function clearAllData(): Promise<boolean> {
  useLookup.setState(useLookup.getInitialState());
  return edit(({ clearings }) => ({ ...EMPTY_DATA, clearings: clearings + 1 }));
}
