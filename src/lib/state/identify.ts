import { create } from 'zustand';
import type { Frets } from '../music';

/** Counted from the highest string, so that a shape stays put when a seventh string is added. */
const UNTOUCHED: Frets = Array(7).fill(null);

/** The shape on the Identify tab, which lasts until the app closes. */
export const useIdentify = create<{ tapped: Frets }>(() => ({ tapped: UNTOUCHED }));

export function tapIn(frets: Frets): void {
  useIdentify.setState(({ tapped }) => ({ tapped: [...tapped.slice(0, -frets.length), ...frets] }));
}

export const clearTapped = (): void => tapIn(UNTOUCHED);
