import { taughtFingering, type Fingering } from '../fingers';
import { hasUsualIntervals, MASK_SIZE, pitchMask } from '../notes';
import { baseFretOf, bassString, soundingPitches } from '../shapes';
import type { Barre, ChordSpec, Frets, Voicing } from '../types';
import { muteTreeFor, type StringRules } from './mutes';
import { WEIGHT, type Weights } from './weights';

/** Each string that could ring open in an altered tuning, and does not. The data is all in Standard. */
const LOST_DRONE = 6;

/** A legal set of notes, costed in all but its fingering. `bass` is its lowest pitch. */
export type Shape = { frets: Frets; baseFret: number; bass: number; cost: number };

export type Candidate = { voicing: Voicing; bass: number; cost: number };

/** The parts of a shape's cost. None is negative, so the sum so far bounds a search. */
export type Scorer = {
  bassCost: (bass: number) => number;
  handCost: (baseFret: number, topFret: number, hasOpen: boolean) => number;
  muteTree: number[];
  crossingCost: number;
  /** For a note above the lowest string that sounds, given the pitch classes and the note below it. */
  voiceCost: (pitch: number, mask: number, previous: number, voices: number) => number;
  /** What only the whole shape shows. `mask` holds its pitch classes. */
  wholeCost: (
    frets: Frets,
    mask: number,
    baseFret: number,
    topFret: number,
    bassFret: number,
  ) => number;
  gripCost: (shape: Shape, fingering: Fingering) => number;
};

export function createScorer(
  chord: ChordSpec,
  pitches: readonly number[],
  { strings = null, voices }: Partial<StringRules> = {},
  weight: Weights = WEIGHT,
): Scorer {
  const { root, intervals, optional, implied, anyOf } = chord;
  const maskOf = (semitones: number[]): number => pitchMask(semitones, root);
  const kind = intervals.join() === '0,7' ? 'power' : intervals.length > 3 ? 'larger' : 'triad';
  const missed = maskOf(optional) & ~maskOf([0, ...implied, ...anyOf]);
  const missingCost = kind === 'triad' ? weight.missingFifthOfTriad : weight.missingTone;
  const unasked = maskOf(implied);
  const colours = ~maskOf([0, 3, 4, 7]);
  const foreign = ~maskOf(intervals);
  const tensions = maskOf([1, 2, 5]);

  // Players choose another tuning for its open strings, and the unisons that they bring.
  const hasDrones = kind !== 'power' && !hasUsualIntervals(pitches);
  const drones = hasDrones
    ? [...pitches.keys()].filter((string) => !((1 << (pitches[string] % 12)) & foreign))
    : [];

  function handCost(baseFret: number, topFret: number, hasOpen: boolean): number {
    const span = topFret - baseFret;
    let cost = baseFret * weight.position + span * weight.span;
    if (baseFret > 9) cost += (baseFret - 9) * weight.highPosition;
    if (span >= 3) cost += weight.thirdFretOfSpan + (span - 3) * weight.widerSpan;
    if (hasOpen && topFret >= 4 && !hasDrones)
      cost += weight.openAtFourthFret + (topFret > 4 ? weight.openUpTheNeck : 0);
    return cost;
  }

  function voiceCost(pitch: number, mask: number, previous: number, voices: number): number {
    const bit = 1 << (pitch % 12);
    let cost =
      mask & bit & colours ? (bit & foreign ? weight.doubledForeignBass : weight.doubledColour) : 0;
    if (pitch < previous || (pitch === previous && !hasDrones)) cost += weight.crossing;
    if (voices === 1) return bit & tensions ? cost + weight.lowTension : cost;
    return pitch - previous > 7 ? cost + weight.leap : cost;
  }

  function wholeCost(
    frets: Frets,
    mask: number,
    baseFret: number,
    topFret: number,
    bassFret: number,
  ): number {
    let cost =
      MASK_SIZE[missed & ~mask] * missingCost + MASK_SIZE[mask & unasked] * weight.unaskedTone;
    if (bassFret - baseFret >= 2) cost += weight.farBass;
    if (!(mask & (1 << root))) cost += weight.missingRoot;
    for (let at = 0; at < drones.length; at++) {
      const fret = frets[drones[at]];
      // The bass note has a better use for its string.
      if (fret === null || (fret > 0 && frets.findIndex((own) => own !== null) < drones[at]))
        cost += LOST_DRONE;
    }
    if (baseFret === 0 || !frets.includes(0)) return cost;

    let fingerRuns = 0;
    let isSplit = false;
    for (let string = 0, before = 0; string < frets.length; string++) {
      const fret = frets[string];
      if (fret === null) continue;
      if (fret > 0 && before === 0) fingerRuns++;
      if (fret === 0 && before === baseFret && frets[string + 1] === baseFret) isSplit = true;
      before = fret;
    }
    if (bassFret === baseFret) cost += weight.openBesideBass;
    if (isSplit && topFret - baseFret >= 2) cost += weight.splitBarre;
    return fingerRuns > 2 ? cost + (fingerRuns - 2) * weight.openGap : cost;
  }

  function bassCost(bass: number): number {
    const interval = (bass - root) % 12;
    if (chord.bass !== null || interval === 0) return 0;
    // Leaving a drone in the bass is no excuse for an inversion.
    return (
      (interval === 7 ? weight.fifthInBass : weight.otherInversion) +
      (hasDrones ? 2 * LOST_DRONE : 0)
    );
  }

  function barreCost({ frets, baseFret }: Shape, { fret, fromString, toString }: Barre): number {
    let string = fromString;
    while (string < toString && frets[string] === fret) string++;
    if (string === toString) return weight.flatBarre;
    if (fret > baseFret) return weight.buriedBarre;
    return frets.findIndex(Boolean) < fromString ? weight.barreBehindBass : weight.fullBarre;
  }

  function gripCost(shape: Shape, { barres, effort, fingers }: Fingering): number {
    let cost = (effort * weight.effort) / 10;
    for (let at = 0; at < barres.length; at++) cost += barreCost(shape, barres[at]);
    if (barres.length === 0 && fingers.includes(4) && shape.frets.includes(0))
      cost += weight.littleFingerWithOpen;
    return cost;
  }

  const muteTree = muteTreeFor({ count: pitches.length, kind, strings, voices }, weight);
  return {
    bassCost,
    handCost,
    muteTree,
    crossingCost: weight.crossing,
    voiceCost,
    wholeCost,
    gripCost,
  };
}

/** Costs a shape that no search has built. */
export function costShape(frets: Frets, pitches: readonly number[], scorer: Scorer): Shape {
  const baseFret = baseFretOf(frets);
  const notes = soundingPitches(frets, pitches);
  const bass = Math.min(...notes);
  const muteNode = frets.reduce<number>((node, fret) => 2 * node + Number(fret === null), 1);
  const topFret = Math.max(0, ...frets.map((fret) => fret ?? 0));
  const voices = notes
    .slice(1)
    .map((pitch, at) =>
      scorer.voiceCost(pitch, pitchMask(notes.slice(0, at + 1)), notes[at], at + 1),
    );
  const cost =
    scorer.bassCost(bass) +
    scorer.handCost(baseFret, topFret, frets.includes(0)) +
    scorer.muteTree[muteNode] +
    voices.reduce((sum, own) => sum + own, 0) +
    scorer.wholeCost(
      frets,
      pitchMask(notes),
      baseFret,
      topFret,
      frets[bassString(frets, pitches)]!,
    );
  return { frets, baseFret, bass, cost };
}

/** Adds the fingering and its cost. Null if the shape has no grip that a teacher would show. */
export function finishShape(shape: Shape, scorer: Scorer): Candidate | null {
  const { frets, baseFret, bass } = shape;
  const fingering = taughtFingering(frets, baseFret);
  if (!fingering) return null;
  const { fingers, barres } = fingering;
  const cost = shape.cost + Math.round(scorer.gripCost(shape, fingering));
  return { voicing: { frets, fingers, barres, baseFret, score: cost / 10 }, bass, cost };
}
