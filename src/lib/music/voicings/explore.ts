import { MASK_SIZE, pitchMask } from '../notes';
import type { ChordSpec } from '../types';
import { grow, type Search } from './branches';
import { emptyHand } from './handState';
import { NEVER } from './mutes';
import { firstStepAt, fretsAllowed, ON_BASE, requiredMask } from './position';
import { createScorer, type Found } from './score';
import type { Query } from './query';

/** Takes a shape that was found. Returns the ceiling: shapes that cost this much are no longer wanted. */
export type OnFound = (shape: Found) => number;

/**
 * Builds shapes string by string, always from the branch that can still be cheapest, so `take` gets
 * them in order of their least cost. It stops at the ceiling.
 */
export function explore(
  chord: ChordSpec,
  pitches: readonly number[],
  query: Query,
  take: OnFound,
): void {
  const scorer = createScorer(chord, pitches, query);
  const { muteTree, handCosts } = scorer;
  const onlyBass = chord.bass ?? (query.rootInBass ? chord.root : query.bass);
  if (query.bass !== null && query.bass !== onlyBass) return;
  const bassCosts = scorer.bassCosts.map((cost, note) =>
    note === (onlyBass ?? note) ? cost : NEVER,
  );
  if (query.isUndoubled) scorer.doublingCosts.fill(NEVER);
  const required = requiredMask(chord);
  if (MASK_SIZE[required] > pitches.length) return;
  const wanted = required | ON_BASE;
  const anyOf = pitchMask(chord.anyOf, chord.root) || ~0;
  const search: Search = { ...scorer, bassCosts, wanted, anyOf, branches: [], shapes: [] };
  const { branches, shapes } = search;
  const allowed = fretsAllowed(chord, pitches, query);
  const hand = emptyHand(query.thumb);

  function start(baseFret: number, cost: number): void {
    for (const frets of allowed) {
      const step = firstStepAt(
        baseFret,
        query.maxStretch,
        frets,
        pitches,
        wanted,
        handCosts[baseFret],
      );
      if (step)
        branches[cost] = {
          step,
          mutes: muteTree,
          form: 0,
          mask: 0,
          hand,
          bass: null,
          previous: 0,
          spent: 0,
          behind: branches[cost],
        };
    }
  }

  // Each position costs more than the one before, so it starts only when the search reaches that cost.
  const startOf = (baseFret: number): number =>
    baseFret > query.maxFret ? NEVER : handCosts[baseFret][0] + muteTree.least;
  let baseFret = query.minFret;
  let nextStart = startOf(baseFret);
  let ceiling = NEVER;
  for (let cost = nextStart; cost < ceiling; cost++) {
    for (; nextStart <= cost; nextStart = startOf(++baseFret)) start(baseFret, cost);
    if (branches[cost]) grow(search, cost, ceiling);
    for (let shape = shapes[cost]; shape && cost < ceiling; shape = shape.behind)
      ceiling = take(shape);
    if (nextStart >= NEVER && cost >= branches.length && cost >= shapes.length) return;
  }
}
