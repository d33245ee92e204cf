import { degreeNumber } from '../notes';
import { isSameShape, lowestPitch } from '../shapes';
import type { ChordSpec, Family, Filters, Voicing } from '../types';
import { FAMILIES } from './families';
import { myVoicings } from './mine';
import { queryOf, type Query } from './query';
import { searchAll, searchIdeas, searchOnce } from './search';
import { MAX_VOICINGS } from './shortlist';

const FIRST_FRETS = 3;

/** The best few voicings, best first, without the search for the rest. Starred shapes come first. */
export function bestVoicings(
  count: number,
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Partial<Filters> = {},
): Voicing[] {
  const query = queryOf(filters);
  const mine = myVoicings(chord, pitches, query);
  if (mine.length >= count) return mine.slice(0, count);
  const found = searchOnce(query, ['best', count, chord, pitches], () =>
    (query.family ? searchAll : searchIdeas)(count, chord, pitches, query),
  );
  if (mine.length === 0) return found;
  const isNew = ({ frets }: Voicing): boolean =>
    !mine.some((starred) => isSameShape(starred.frets, frets));
  return [...mine, ...found.filter(isNew)].slice(0, count);
}

/** A triad or a seventh chord gets its best shape over each of its tones, however badly that scores. */
function withEveryInversion(
  voicings: Voicing[],
  chord: ChordSpec,
  pitches: readonly number[],
  query: Query,
): Voicing[] {
  const isStacked = chord.tones.every(({ degree }) => [1, 3, 5, 7].includes(degreeNumber(degree)));
  if (
    !isStacked ||
    chord.tones.length < 3 ||
    chord.bass !== null ||
    query.bass !== null ||
    query.rootInBass
  )
    return voicings;
  const missing = chord.tones
    .filter(
      ({ pitchClass: tone }) =>
        !voicings.some(({ frets }) => lowestPitch(frets, pitches) % 12 === tone),
    )
    .flatMap(({ pitchClass: bass }) => searchIdeas(1, chord, pitches, { ...query, bass }))
    .sort((one, other) => one.score - other.score);
  const last = voicings.at(-1)!.score;
  // These go at the end, so their scores are raised to keep the list in order of score.
  const placed = missing.map((voicing) => ({ ...voicing, score: Math.max(last, voicing.score) }));
  return [...voicings.slice(0, MAX_VOICINGS - missing.length), ...placed];
}

/**
 * Up to 60 voicings of a chord. Without a family they are different ideas, best first: C in
 * Standard tuning starts with `x32010`. With one they are all its members, running up the neck.
 */
export function findVoicings(
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Partial<Filters> = {},
): Voicing[] {
  const voicings = bestVoicings(MAX_VOICINGS, chord, pitches, filters);
  // In Open and Easy the first frets are one place, or G would start with `xx000x`.
  const lowest = filters.family === 'open' || filters.family === 'easy' ? FIRST_FRETS : 0;
  const placeOf = ({ baseFret }: Voicing): number => Math.max(baseFret, lowest);
  if (filters.family) return voicings.sort((one, other) => placeOf(one) - placeOf(other));
  return voicings.length > 0 ? withEveryInversion(voicings, chord, pitches, queryOf(filters)) : [];
}

/** The families that have a member within the limits. */
export function familiesOf(
  chord: ChordSpec,
  pitches: readonly number[],
  limits?: Partial<Filters>,
): Family[] {
  return FAMILIES.filter(
    (family) => searchAll(1, chord, pitches, queryOf({ ...limits, family })).length > 0,
  );
}
