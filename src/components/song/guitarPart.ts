import type { GuitarPart } from '../../lib/model/ranges';
import { useData } from '../../lib/state/data';

export const PART_NAMES: Record<GuitarPart, string> = {
  all: 'Guitar',
  bass: 'Bass and click',
  none: 'Click only',
};

/**
 * "Click only" or "Bass and click" while that is on, or else null. Hear applies to every song, so a
 * screen with a Play button shows this to explain the missing chords.
 */
export const usePartSign = (): string | null =>
  useData(({ settings: { guitarPart } }) => (guitarPart === 'all' ? null : PART_NAMES[guitarPart]));
