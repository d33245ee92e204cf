import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 3000;

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(timer);
  timer = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS);
}
