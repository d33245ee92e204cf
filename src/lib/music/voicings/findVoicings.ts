import type { ChordSpec, Filters, Voicing } from '../types';
import { createExplorer } from './explore';
import { listRegions } from './regions';
import { createScorer, finishShape, NEVER, type Candidate, type Shape } from './score';
import { byRank, createShortlist, type Shortlist } from './shortlist';

export const DEFAULT_FILTERS: Filters = {
  minFret: 0,
  maxFret: 15,
  maxStretch: 4,
  rootInBass: false,
};

const FIRST_LIMIT = 130;
const LIMIT_GROWTH = 1.1;

/**
 * Each round raises a cost limit and settles all that is under it, so the shortlist gets shapes
 * in the order of an exhaustive search, while dearer ones are never built or fingered.
 */
function search(
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Partial<Filters>,
  shortlist: Shortlist,
): Voicing[] {
  const scorer = createScorer(chord, pitches);
  const explore = createExplorer(chord, pitches, scorer);
  const { wants, offer, result } = shortlist;
  let regions = listRegions(chord, pitches, { ...DEFAULT_FILTERS, ...filters }, scorer);
  let shapes: Shape[] = [];
  let candidates: Candidate[] = [];

  for (
    let limit = FIRST_LIMIT;
    regions.length + shapes.length + candidates.length > 0;
    limit = Math.ceil(limit * LIMIT_GROWTH)
  ) {
    regions.forEach((region) => region.floor < limit && explore(region, limit, shapes));
    shapes.forEach((shape) => {
      const candidate = shape.cost < limit && finishShape(shape);
      if (candidate) candidates.push(candidate);
    });
    candidates
      .filter(({ cost }) => cost < limit)
      .sort(byRank)
      .forEach(offer);

    regions = regions.filter(
      ({ floor, position, bass }) => floor < NEVER && wants(position.baseFret, bass),
    );
    shapes = shapes.filter(({ cost, baseFret, bass }) => cost >= limit && wants(baseFret, bass));
    candidates = candidates.filter(({ cost }) => cost >= limit);
  }
  return result();
}

/** Up to 60 voicings of a chord, best first: C in Standard tuning starts with `x32010`. */
export function findVoicings(
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Partial<Filters> = {},
): Voicing[] {
  return search(chord, pitches, filters, createShortlist(chord));
}

/** The first few of `findVoicings`, without the search for the rest. */
export function bestVoicings(
  count: number,
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Partial<Filters> = {},
): Voicing[] {
  return search(
    chord,
    pitches,
    filters,
    createShortlist(chord, { cap: count, zone: 0, inversion: 0 }),
  );
}
