import type { ChordSpec, Filters } from '../types';
import { bestVoicings } from './findVoicings';

export type HandLimits = Pick<Filters, 'maxFret' | 'maxStretch'>;

/**
 * The least that `from` must be loosened, over the whole neck and with any bass, for the chord to
 * have a voicing: a longer neck first, then a wider stretch. Null if even `widest` gives none.
 */
export function relaxLimits(
  chord: ChordSpec,
  pitches: readonly number[],
  from: HandLimits,
  widest: HandLimits,
): HandLimits | null {
  const isEnough = (limits: HandLimits): boolean =>
    bestVoicings(1, chord, pitches, limits).length > 0;
  if (!isEnough(widest)) return null;
  const tries: HandLimits[] = [];
  for (let { maxStretch } = from; maxStretch <= widest.maxStretch; maxStretch++) {
    tries.push({ maxFret: from.maxFret, maxStretch }, { maxFret: widest.maxFret, maxStretch });
  }
  return tries.find(isEnough) ?? widest;
}
