import { EMPTY_DATA } from '../model/appData';
import { edit, startAfresh, useData } from './data';
import { clearTapped } from './identify';
import { useLookup } from './lookup';
import { withProgress } from './progress';
import { searchFor } from './search';
import { enterSong } from './session';
import { useHistory } from './songEdits';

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
