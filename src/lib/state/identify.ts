import { create } from 'zustand';
import type { Frets } from '../music';

/** Counted from the highest string, so that a shape stays put when a seventh string is added. */
export const UNTOUCHED: Frets = Array(7).fill(null);

/** The shape on the Identify tab, which lasts until the app closes. */
export const useIdentify = create<{ tapped: Frets }>(() => ({ tapped: UNTOUCHED }));
