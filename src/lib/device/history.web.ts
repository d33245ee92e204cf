import type { NavigationState } from '@react-navigation/native';
import { BackHandler } from 'react-native';
import type { Place } from './history';

// The app has two entries in the browser's history, both at the same address. It is on the second
// whenever Back has something to do inside the app, and that entry holds the open screens.

type Entry = { isInside: true; screens?: NavigationState } | null;

const entry = (): Entry => (history.state?.isInside ? history.state : null);

let screensBeforeReload = entry()?.screens;
let place: Place | null = null;
let backHandlers: (() => unknown)[] = [];
/** Moving through the history takes a moment, and ends in the same event as the player's Back. */
let isMoving = false;

function syncHistory(isAfterBack = false): void {
  if (isMoving) return;
  const isInside = !!place || backHandlers.length > 0;
  const wanted: Entry = { isInside: true, screens: place?.state };
  if (isInside && entry()) history.replaceState(wanted, '');
  else if (isInside && !isAfterBack) history.pushState(wanted, '');
  else if (isInside || entry()) {
    isMoving = true;
    // Not a new entry: once a page adds one without a tap, Chrome's Back skips all of its entries.
    history.go(isInside ? 1 : -1);
  }
}

addEventListener('popstate', () => {
  const isBack = !isMoving && !entry();
  isMoving = true;
  if (isBack && !backHandlers.some((handle) => handle())) place?.goBack();
  // By then React has drawn what Back did.
  setTimeout(() => {
    isMoving = false;
    syncHistory(isBack);
  });
});

// A dialog listens for Android's Back, which react-native-web lacks. The latest listener is first.
BackHandler.addEventListener = (_, handler) => {
  backHandlers.unshift(handler as () => unknown);
  syncHistory();
  return {
    remove() {
      backHandlers = backHandlers.filter((other) => other !== handler);
      syncHistory();
    },
  };
};

/** Only once, so that "Back to the start" does not return to a screen that failed. */
export function takePlaceBeforeReload(): NavigationState | undefined {
  const screens = screensBeforeReload;
  screensBeforeReload = undefined;
  return screens;
}

/** Null on the first screen, where Back leaves the app. */
export function keepPlace(current: Place | null): void {
  place = current;
  syncHistory();
}

/** Has the browser ask before it reloads or leaves, until the returned function is called. */
export function askBeforeUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
