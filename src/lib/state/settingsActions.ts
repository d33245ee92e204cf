import { EMPTY_DATA, type AppData } from '../model/appData';
import { newId } from '../model/ids';
import { tidyName } from '../model/names';
import type { Settings } from '../model/schema';
import { chosenTuning } from '../model/tunings';
import { edit, startAfresh, useData } from './data';
import { clearTapped } from './identify';
import { setLabelMode, useLookup } from './lookup';
import { withProgress } from './progress';
import { searchFor } from './search';
import { enterSong } from './session';
import { useHistory } from './songEdits';

/**
 * Every change of settings passes through here, so string count and tuning cannot disagree. Each
 * count returns to the tuning that it last had.
 */
function settle(
  { settings: before, tunings }: AppData,
  change: Partial<Settings>,
): Partial<AppData> {
  const isSwitch = (change.stringCount ?? before.stringCount) !== before.stringCount;
  const swapped = isSwitch && { tuningId: before.otherTuningId, otherTuningId: before.tuningId };
  const settings = { ...before, ...swapped, ...change };
  return { settings: { ...settings, tuningId: chosenTuning(settings, tunings).id }, tunings };
}

export function changeSettings(change: Partial<Settings>): Promise<boolean> {
  if (change.labelMode) setLabelMode(null);
  return edit((data) => settle(data, change));
}

const RECENT_CHORDS = 10;

export function rememberChord(name: string): Promise<boolean> {
  const others = useData.getState().settings.recentChords.filter((recent) => recent !== name);
  return changeSettings({ recentChords: [name, ...others].slice(0, RECENT_CHORDS) });
}

/** Adds a tuning and switches to it. */
export function addTuning(name: string, pitches: readonly number[]): Promise<boolean> {
  const tuning = { id: newId(), name: tidyName(name), pitches };
  const choice = { tuningId: tuning.id, stringCount: pitches.length === 7 ? 7 : 6 } as const;
  return edit((data) => settle({ ...data, tunings: [...data.tunings, tuning] }, choice));
}

export function changeTuning(
  id: string,
  name: string,
  pitches: readonly number[],
): Promise<boolean> {
  return edit(({ tunings }) => ({
    tunings: tunings.map((tuning) =>
      tuning.id === id ? { id, name: tidyName(name), pitches } : tuning,
    ),
  }));
}

export function deleteTuning(id: string): Promise<boolean> {
  return edit((data) =>
    settle({ ...data, tunings: data.tunings.filter((tuning) => tuning.id !== id) }, {}),
  );
}

/** Puts every screen as it is at launch, and leaves the data alone. */
export function resetScreens(): void {
  useLookup.setState(useLookup.getInitialState());
  clearTapped();
  searchFor('');
  enterSong('');
}

export function clearAllData(): Promise<boolean> {
  resetScreens();
  useHistory.setState({}, true);
  const { status } = useData.getState();
  if (status === 'inUse') return Promise.resolve(false);
  if (status !== 'stored') return startAfresh();
  return withProgress('Clearing', () =>
    edit(({ clearings }) => ({ ...EMPTY_DATA, hidden: 0, clearings: clearings + 1 })),
  );
}
