import { EMPTY_DATA } from '../model/appData';
import { newId, tidyName } from '../model/names';
import type { Settings } from '../model/settings';
import { chosenTuning, makeTuning, type Tuning } from '../model/tunings';
import { edit, startAfresh, useData } from './data';
import { useIdentify } from './identify';
import { useLookup } from './lookup';

/** The tuning last used with each number of strings. */
const lastTuningIds = new Map<number, string>();

/** Every change of settings passes through here, so string count and tuning cannot disagree. */
function settle(settings: Settings, tunings: Tuning[]): { settings: Settings; tunings: Tuning[] } {
  return { settings: { ...settings, tuningId: chosenTuning(settings, tunings).id }, tunings };
}

export function changeSettings(change: Partial<Settings>): Promise<boolean> {
  if (change.labelMode) useLookup.setState({ labelMode: null });
  return edit(({ settings, tunings }) => {
    lastTuningIds.set(settings.stringCount, settings.tuningId);
    const tuningId = lastTuningIds.get(change.stringCount ?? settings.stringCount) ?? '';
    return settle({ ...settings, tuningId, ...change }, tunings);
  });
}

/** Adds a tuning and switches to it. */
export function addTuning(name: string, pitches: readonly number[]): Promise<boolean> {
  const tuning = makeTuning(newId(), tidyName(name), pitches);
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
  useIdentify.setState(useIdentify.getInitialState());
  lastTuningIds.clear();
  if (useData.getState().status !== 'stored') return startAfresh();
  return edit(({ clearings }) => ({ ...EMPTY_DATA, clearings: clearings + 1 }));
}
