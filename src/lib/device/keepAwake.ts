import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

let locks = 0;

/** Keeps the screen on until the returned function is called. */
export function keepAwake(): () => void {
  const tag = `awake-${locks++}`;
  // A refused lock only lets the screen dim, which is no reason to interrupt the music.
  const ignore = (): void => {};
  const lock = (): Promise<void> => activateKeepAwakeAsync(tag).catch(ignore);
  let locked = lock();
  // A browser releases the lock whenever the page is hidden.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') locked = lock();
  });
  return () => {
    returns.remove();
    locked.then(() => deactivateKeepAwake(tag)).catch(ignore);
  };
}
