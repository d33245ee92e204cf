// Outside https and localhost a browser has none of these, and cannot save at all.

const LOCK = 'guitar-chord-finder';

/** Only a build has a service worker. */
export function workOffline(): void {
  if (!__DEV__) void navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`);
}

/** Tells other tabs that this one has the database, until it closes. */
export function claimData(): void {
  void navigator.locks?.request(LOCK, () => new Promise(() => {}));
}

export async function isDataClaimed(): Promise<boolean> {
  return !!(await navigator.locks?.query())?.held?.some(({ name }) => name === LOCK);
}

/** Resolves to whether the browser promises not to clear the data by itself. */
export const askToKeepData = async (): Promise<boolean> => !!(await navigator.storage?.persist());
