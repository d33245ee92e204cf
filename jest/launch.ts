import { openData, useData } from '../src/lib/state/data';
import { useIdentify } from '../src/lib/state/identify';
import { useLookup } from '../src/lib/state/lookup';
import { useSearch } from '../src/lib/state/search';
import { useSession } from '../src/lib/state/session';
import { useShield } from '../src/lib/state/shield';
import { useHistory } from '../src/lib/state/songEdits';
import { useToast } from '../src/lib/state/toast';
import { disk } from './sqlite';

/** Forgets all that is in memory, as closing the app does. */
export function quit() {
  disk.connections = [];
  for (const store of [
    useData,
    useHistory,
    useIdentify,
    useLookup,
    useSearch,
    useSession,
    useShield,
    useToast,
  ])
    store.setState(store.getInitialState(), true);
}

export async function relaunch() {
  quit();
  await openData();
  return useData.getState();
}
