import { DEFAULT_FILTERS } from '../music';

export const LABEL_MODES = ['notes', 'degrees', 'fingers'] as const;
export type LabelMode = (typeof LABEL_MODES)[number];

export const STRING_COUNTS = [6, 7] as const;
export type StringCount = (typeof STRING_COUNTS)[number];

export type Settings = {
  stringCount: StringCount;
  tuningId: string;
  leftHanded: boolean;
  labelMode: LabelMode;
  strumMs: number;
  arpMs: number;
  haptics: boolean;
  maxFret: number;
  maxStretch: number;
  tempoBpm: number;
};

export const DEFAULT_SETTINGS: Settings = {
  stringCount: 6,
  tuningId: 'standard',
  leftHanded: false,
  labelMode: 'notes',
  strumMs: 30,
  arpMs: 180,
  haptics: true,
  maxFret: DEFAULT_FILTERS.maxFret,
  maxStretch: DEFAULT_FILTERS.maxStretch,
  tempoBpm: 80,
};

export type Range = { min: number; max: number; step?: number };

export const RANGES = {
  strumMs: { min: 10, max: 80, step: 5 },
  arpMs: { min: 80, max: 500, step: 20 },
  maxFret: { min: 12, max: 24 },
  maxStretch: { min: 3, max: 6 },
  tempoBpm: { min: 40, max: 200 },
} satisfies Partial<Record<keyof Settings, Range>>;

export function isWithin(value: unknown, { min, max }: Range): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.max(min, Math.min(max, value));
}
