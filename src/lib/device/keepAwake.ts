import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let locks = 0;

/** Keeps the screen on until the returned function is called. */
export function keepAwake(): () => void {
  const tag = `awake-${locks++}`;
  // A refused lock only lets the screen dim, which is no reason to interrupt the music.
  const ignore = (): void => {};
  const locked = activateKeepAwakeAsync(tag);
  locked.catch(ignore);
  return () => void locked.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
