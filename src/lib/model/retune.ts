import { isSameTuning, soundsSameIn } from '../music';
import type { AppData } from './appData';
import { starId } from './hand';
import type { Star, Tuning } from './schema';
import { allTunings } from './tunings';

/**
 * The stars once a tuning gets other `pitches`, or with none is deleted. A star moves along if its
 * strings keep their notes. It is `lost` if it cannot, and no other tuning has the old notes.
 */
export function starsAfterRetuning(
  { stars, tunings }: Pick<AppData, 'stars' | 'tunings'>,
  old: Tuning,
  pitches: readonly number[] = [],
): { stars: Star[]; lost: number } {
  if (isSameTuning(old.pitches, pitches)) return { stars, lost: 0 };
  const isStillUsed = allTunings(tunings).some(
    (other) => other.id !== old.id && isSameTuning(other.pitches, old.pitches),
  );
  const own = stars.filter((star) => isSameTuning(star.pitches, old.pitches));
  const moved = own
    .filter(({ voicing }) => soundsSameIn(voicing.frets, old.pitches, pitches))
    .map((star) => ({
      ...star,
      pitches,
      id: star.id.replace(/^[^|]*/, starId(star.chordName, star.voicing.frets, pitches)),
    }));
  const kept = isStillUsed ? stars : stars.filter((star) => !own.includes(star));
  return {
    stars: [...kept, ...moved.filter(({ id }) => !kept.some((star) => star.id === id))],
    lost: isStillUsed ? 0 : own.length - moved.length,
  };
}
