import { DEFAULT_FILTERS } from '../music';
import type { Listing, Progression, Settings, Tuning } from './schema';

/** Everything that is stored. It is never changed in place: saving finds edits by identity. */
export type AppData = {
  settings: Settings;
  /** The user's own. */
  tunings: Tuning[];
  listings: Listing[];
  /**
   * The progressions that have been opened, so that launch need not read every step. A new one has
   * no listing, and so is neither listed nor stored, until its first edit.
   */
  opened: Record<string, Progression | undefined>;
  /** Counts "Clear all data", which must also remove rows that could not be read. */
  clearings: number;
};

const LETTER_COUNTRIES = /-(US|CA|MX|PH|CL|CO|VE)\b/;

export const DEFAULT_SETTINGS: Settings = {
  stringCount: 6,
  tuningId: 'standard',
  otherTuningId: '',
  leftHanded: false,
  labelMode: 'notes',
  strumMs: 30,
  arpMs: 180,
  haptics: true,
  countIn: false,
  click: false,
  theme: 'system',
  paper: LETTER_COUNTRIES.test(new Intl.DateTimeFormat().resolvedOptions().locale)
    ? 'letter'
    : 'a4',
  maxFret: DEFAULT_FILTERS.maxFret,
  maxStretch: DEFAULT_FILTERS.maxStretch,
  recentChords: [],
};

export const EMPTY_DATA: AppData = {
  settings: DEFAULT_SETTINGS,
  tunings: [],
  listings: [],
  opened: {},
  clearings: 0,
};
