import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = { least: 3000, aCharacter: 70 };

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  if (useToast.getState().message) useToast.setState({ message: null });
}

export function showToast(message: string): void {
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(timer);
  timer = setTimeout(hideToast, Math.max(SHOWN_MS.least, SHOWN_MS.aCharacter * message.length));
}
