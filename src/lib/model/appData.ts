import type { Progression, Step } from './progressions';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import type { Tuning } from './tunings';

/** Everything that is stored. It is never changed in place: saving finds edits by identity. */
export type AppData = {
  settings: Settings;
  /** The user's own. */
  tunings: Tuning[];
  progressions: Progression[];
  /** By progression, for those that have been opened, so that launch need not read every step. */
  steps: Record<string, Step[] | undefined>;
  /** Counts "Clear all data", which must also remove rows that could not be read. */
  clearings: number;
};

export const EMPTY_DATA: AppData = {
  settings: DEFAULT_SETTINGS,
  tunings: [],
  progressions: [],
  steps: {},
  clearings: 0,
};

export function findProgression({ progressions }: AppData, id: string): Progression | undefined {
  return progressions.find((progression) => progression.id === id);
}
