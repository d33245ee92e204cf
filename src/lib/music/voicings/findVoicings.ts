import type { ChordSpec, Filters, Voicing } from '../types';
import { createExplorer } from './explore';
import { FAMILY_RULES, hasNotesOf } from './families';
import { NEVER } from './mutes';
import { listRegions } from './regions';
import { createScorer, finishShape, type Candidate, type Shape } from './score';
import { byRank, listAll, listIdeas, MAX_VOICINGS, type Shortlist } from './shortlist';

export const DEFAULT_FILTERS: Filters = {
  minFret: 0,
  maxFret: 15,
  maxStretch: 4,
  rootInBass: false,
  family: null,
  strings: null,
  bass: null,
};

const FIRST_LIMIT = 30;
const LIMIT_GROWTH = 1.4;

/**
 * Each round raises a cost limit and finds all that is under it, so the shortlist gets shapes
 * in the order of an exhaustive search, while dearer ones are never built or fingered.
 */
export function search(
  chord: ChordSpec,
  pitches: readonly number[],
  query: Partial<Filters>,
  shortlist: Shortlist,
  voices?: number,
): Voicing[] {
  const asked = { ...DEFAULT_FILTERS, ...query };
  const rule = asked.family ? FAMILY_RULES[asked.family] : undefined;
  const filters = { ...asked, ...rule?.narrow?.(asked) };
  const scorer = createScorer(chord, pitches, {
    strings: filters.strings,
    voices: voices ?? rule?.voices,
  });
  const explore = createExplorer(chord, pitches, scorer);
  const { isLong, ceiling, wants, offer, result } = shortlist;
  let regions = listRegions(chord, pitches, filters, scorer);
  // Costs are small whole numbers, so an array indexed by cost is a queue with no sorting.
  const shapes: Shape[][] = [];
  const candidates: Candidate[][] = [];
  const queue = (candidate?: Candidate | null | false): unknown =>
    candidate && (candidates[candidate.cost] ??= []).push(candidate);

  for (let cost = 0, limit = 0; cost < ceiling(); cost++) {
    if (cost === limit) {
      regions = regions.filter(({ floor }) => floor < NEVER);
      if (regions.length === 0 && cost >= shapes.length && cost >= candidates.length) break;
      // A long list will need nearly all that is under its ceiling, so one more round settles it.
      limit =
        isLong && ceiling() < Infinity
          ? ceiling()
          : Math.min(Math.max(FIRST_LIMIT, Math.ceil(limit * LIMIT_GROWTH)), ceiling());
      const found: Shape[] = [];
      regions.forEach((region) => region.floor < limit && explore(region, limit, found));
      found.forEach((shape) => (shapes[shape.cost] ??= []).push(shape));
    }
    shapes[cost]?.forEach((shape) => queue(wants(shape) && finishShape(shape, scorer)));
    candidates[cost]?.sort(byRank).forEach((candidate) => queue(offer(candidate)));
  }
  return result();
}

/** The best few voicings, best first, without the search for the rest. */
export function bestVoicings(
  count: number,
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Partial<Filters> = {},
): Voicing[] {
  const { family } = filters;
  if (!family) return search(chord, pitches, filters, listIdeas(count, chord));
  const isMember = ({ frets }: Shape): boolean => hasNotesOf(family, frets, chord, pitches);
  return search(chord, pitches, filters, listAll(count, isMember, FAMILY_RULES[family].hasGrip));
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
  return filters.family ? voicings.sort((one, other) => one.baseFret - other.baseFret) : voicings;
}
