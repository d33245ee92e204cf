import { MAX_SPAN, SCROLL_RANGE, TEMPO_RANGE } from '../music';

export const LABEL_MODES = ['notes', 'degrees', 'fingers'] as const;
export type LabelMode = (typeof LABEL_MODES)[number];

export const GUITAR_PARTS = ['all', 'bass', 'none'] as const;
export type GuitarPart = (typeof GUITAR_PARTS)[number];

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export type Range = { min: number; max: number; step?: number };

export const RANGES = {
  strumMs: { min: 10, max: 80, step: 5 },
  arpMs: { min: 80, max: 500, step: 20 },
  maxFret: { min: 12, max: 24 },
  maxStretch: { min: 3, max: MAX_SPAN },
  tempoBpm: { min: TEMPO_RANGE.min, max: 3 * TEMPO_RANGE.max },
  scrollSpeed: SCROLL_RANGE,
  standTextSize: { min: 16, max: 56, step: 4 },
} satisfies Record<string, Range>;

export function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.max(min, Math.min(max, value));
}
