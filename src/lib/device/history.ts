import type { NavigationState } from '@react-navigation/native';

// A browser's Back and Reload, which history.web.ts has. On a phone the navigator handles Back.

export type Place = { state: NavigationState; goBack: () => void };

export function takePlaceBeforeReload(): NavigationState | undefined {
  return undefined;
}

export function keepPlace(_place: Place | null): void {}

export function askBeforeUnload(): () => void {
  return () => {};
}
