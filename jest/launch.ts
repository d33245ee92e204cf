import { openData, useData } from '../src/lib/state/data';
import { useLookup } from '../src/lib/state/lookup';
import { useToast } from '../src/lib/state/toast';

/** Forgets all that is in memory, as closing the app does. */
export function quit() {
  for (const store of [useData, useLookup, useToast]) store.setState(store.getInitialState(), true);
}

export async function relaunch() {
  quit();
  await openData();
  return useData.getState();
}
