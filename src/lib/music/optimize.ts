import { bassOf } from './names/chord';
import { soundingPitches } from './shapes';
import { transitionCost } from './transition';
import type { ChordSpec, Filters, Voicing } from './types';
import { bestVoicings } from './voicings/findVoicings';
import { WEIGHT } from './voicings/weights';

const CANDIDATES = 20;

/** What a shape costs a step, in the units of a transition's cost. */
const SHAPE_COST = { perPointOfScore: 0.3, inversion: 2.5, fewerThanFourStrings: 1.3 };

/**
 * How much less worth playing each voicing is than the first. Without this, the smoothest path is
 * a row of three-string fragments. Being up the neck is free, as transitions pay for any shift.
 */
export function shapeCosts(
  chord: ChordSpec,
  voicings: Voicing[],
  pitches: readonly number[],
): number[] {
  const costs = voicings.map(({ frets, score, baseFret }) => {
    const notes = soundingPitches(frets, pitches);
    const isInverted = Math.min(...notes) % 12 !== bassOf(chord);
    const isThin = notes.length < 4 && chord.intervals.length > 2;
    return (
      (score - (baseFret * WEIGHT.position) / 10) * SHAPE_COST.perPointOfScore +
      (isInverted ? SHAPE_COST.inversion : 0) +
      (isThin ? SHAPE_COST.fewerThanFourStrings : 0)
    );
  });
  // Never below voicing 1's, so the result never moves more than voicing 1 throughout would.
  return costs.map((cost) => Math.max(0, cost - costs[0]));
}

export type SolverStep = { chord: ChordSpec; pinned?: Voicing };

/** The cheapest way to reach a voicing from the first chord. */
type Path = { voicing: Voicing; cost: number; previous: Path | null };

function extend(paths: Path[], voicing: Voicing, ownCost: number): Path {
  let previous: Path | null = null;
  let least = paths.length > 0 ? Infinity : 0;
  for (let at = 0; at < paths.length; at++) {
    const path = paths[at];
    if (path.cost >= least) continue;
    const cost = path.cost + transitionCost(path.voicing, voicing);
    if (cost < least) {
      least = cost;
      previous = path;
    }
  }
  return { voicing, cost: least + ownCost, previous };
}

/**
 * Picks the voicings that move least while staying worth playing. A chord with no voicing gets
 * null, and its neighbours are joined across it.
 */
export function optimizeVoicings(
  steps: SolverStep[],
  pitches: readonly number[],
  filters: Partial<Filters> = {},
): (Voicing | null)[] {
  const searched = new Map<string, Voicing[]>();
  const choices = steps.map(({ chord, pinned }) => {
    if (pinned) return [pinned];
    const found = searched.get(chord.display) ?? bestVoicings(CANDIDATES, chord, pitches, filters);
    searched.set(chord.display, found);
    return found;
  });

  let paths: Path[] = [];
  choices.forEach((voicings, step) => {
    if (voicings.length === 0) return;
    const costs = shapeCosts(steps[step].chord, voicings, pitches);
    paths = voicings.map((voicing, at) => extend(paths, voicing, costs[at]));
  });

  const chosen: Voicing[] = [];
  const cheapest = paths.reduce<Path | null>(
    (best, path) => (best && best.cost <= path.cost ? best : path),
    null,
  );
  for (let path = cheapest; path; path = path.previous) chosen.push(path.voicing);
  return choices.map((voicings) => (voicings.length > 0 ? chosen.pop()! : null));
}
