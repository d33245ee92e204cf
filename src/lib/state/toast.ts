import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = { least: 3000, aCharacter: 70, withUndo: 8000 };

type Undo = { label: string; act: () => void };

export const useToast = create<{ message: string | null; undo?: Undo }>(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  if (useToast.getState().message) useToast.setState({ message: null });
}

export function showToast(message: string, undo?: Undo): void {
  useToast.setState({ message, undo });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(timer);
  const least = undo ? SHOWN_MS.withUndo : SHOWN_MS.least;
  timer = setTimeout(hideToast, Math.max(least, SHOWN_MS.aCharacter * message.length));
}

let waiting: string | undefined;

/** For a message about the screen that is about to open. */
export function showToastOnArrival(message: string): void {
  waiting = message;
}

/** When the screen changes, its message goes, and any that waited for the new screen shows. */
export function renewToast(): void {
  if (waiting) showToast(waiting);
  else hideToast();
  waiting = undefined;
}
