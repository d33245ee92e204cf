import { AT_BASE, formOf, hasOpenBetweenFingers, MUTED, OPEN } from '../form';
import { hasUsualIntervals, MASK_SIZE, pitchMask } from '../notes';
import { baseFretOf, bassString, MAX_SPAN, soundingPitches, spanOf } from '../shapes';
import type { ChordSpec, Frets } from '../types';
import { muteTreeFor, type MuteTree, type StringRules } from './mutes';
import { WEIGHT, type Weights } from './weights';

/** The cost of each string that could ring open in an altered tuning, but does not. Set by hand, not fitted. */
const LOST_DRONE = 6;
/** The cost of a third straight above the bass there, where players put the fifth. Also set by hand. */
const LOW_THIRD = 3;

/** A legal set of notes. `bass` is its lowest pitch. */
export type Found = {
  form: number;
  baseFret: number;
  bass: number;
  /** `cost` leaves out the fingering. `least` adds the lowest cost that a fingering could have. */
  cost: number;
  least: number;
};

/** The parts of a shape's cost, most as tables. None is negative, so the sum so far bounds a search. */
export type Scorer = HandTables & {
  muteTree: MuteTree;
  crossingCost: number;
  /** By pitch class: as the lowest note, as a repeat, and as the note straight above the lowest. */
  bassCosts: number[];
  doublingCosts: number[];
  secondVoiceCosts: number[];
  /** The costs that need the finished shape. `mask` holds its pitch classes. */
  wholeCost: (
    form: number,
    mask: number,
    baseFret: number,
    reach: number,
    bassFret: number,
  ) => number;
};

type HandTables = {
  /** By the lowest fret, then by `reachOf`. */
  handCosts: number[][];
  /** By the semitones from the note below, plus `WIDEST_GAP`: for the second voice, and for later ones. */
  secondGaps: number[];
  laterGaps: number[];
};

export const WIDEST_GAP = 72;
const LAST_FRET = 24;

export const reachOf = (span: number, hasOpen: boolean): number => 2 * span + Number(hasOpen);

const tables = new WeakMap<Weights, HandTables[]>();

function buildTables(weight: Weights, hasDrones: boolean, reachesForDrones: boolean): HandTables {
  function handCost(baseFret: number, span: number, hasOpen: boolean): number {
    const topFret = baseFret + span;
    let cost = baseFret * weight.position + span * weight.span;
    if (baseFret > 9) cost += (baseFret - 9) * weight.highPosition;
    if (span > 3 || (span === 3 && !reachesForDrones))
      cost += weight.thirdFretOfSpan + (span - 3) * weight.widerSpan;
    if (hasOpen && topFret >= 4 && !hasDrones)
      cost += weight.openAtFourthFret + (topFret > 4 ? weight.openUpTheNeck : 0);
    return cost;
  }
  const gaps = (leap: number): number[] =>
    Array.from({ length: 2 * WIDEST_GAP + 1 }, (_, at) => {
      const gap = at - WIDEST_GAP;
      return gap < 0 || (gap === 0 && !hasDrones) ? weight.crossing : gap > 7 ? leap : 0;
    });
  return {
    handCosts: Array.from({ length: LAST_FRET + 1 }, (_, baseFret) =>
      Array.from({ length: reachOf(MAX_SPAN + 1, false) }, (_, reach) =>
        handCost(baseFret, reach >> 1, reach % 2 === 1),
      ),
    ),
    secondGaps: gaps(0),
    laterGaps: gaps(weight.leap),
  };
}

/** A form below this mutes every string but the top three. */
const TOP_THREE_ONLY = 0x1000;

const PITCH_CLASSES = [...Array(12).keys()];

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
  const thirds = maskOf([3, 4]);
  const hasMajorSeventh = intervals.includes(11);
  const hasAddedTone =
    kind === 'larger' && !hasMajorSeventh && !intervals.includes(10) && intervals.includes(7);
  const highBassCost = chord.bass === null ? 0 : weight.highSlashBass;

  // Players choose another tuning for its open strings, and the unisons that they bring.
  const hasDrones = kind !== 'power' && !hasUsualIntervals(pitches);
  // A drop tuning alters only its lowest string, and players keep their usual shapes on the others.
  const isDrop = hasDrones && hasUsualIntervals([pitches[1] - 5, ...pitches.slice(1)]);
  // Players gladly reach a third fret to keep an altered tuning's open strings.
  const reachesForDrones = hasDrones && !isDrop;
  const drones = (hasDrones ? (isDrop ? [0] : [...pitches.keys()]) : []).filter(
    (string) => !((1 << (pitches[string] % 12)) & foreign),
  );

  function openStringCost(form: number, span: number): number {
    let fingerRuns = 0;
    let isSplit = false;
    let hasBase = false;
    let isPastOpen = false;
    for (let shift = 4 * pitches.length - 4, before = OPEN; shift >= 0; shift -= 4) {
      const code = (form >> shift) & 15;
      if (code === MUTED) continue;
      if (code !== OPEN && before === OPEN) fingerRuns++;
      if (code === OPEN) isPastOpen = hasBase;
      if (code === AT_BASE) {
        isSplit = isPastOpen;
        hasBase = true;
      }
      before = code;
    }
    const cost = isSplit && span >= 2 ? weight.splitBarre : 0;
    return fingerRuns > 2 ? cost + (fingerRuns - 2) * weight.openGap : cost;
  }

  function wholeCost(
    form: number,
    mask: number,
    baseFret: number,
    reach: number,
    bassFret: number,
  ): number {
    let cost =
      MASK_SIZE[missed & ~mask] * missingCost + MASK_SIZE[mask & unasked] * weight.unaskedTone;
    if (bassFret - baseFret >= 2) cost += weight.farBass;
    if (form < TOP_THREE_ONLY) cost += highBassCost;
    if (!(mask & (1 << root))) cost += weight.missingRoot;
    for (let at = 0; at < drones.length; at++) {
      const upToDrone = form >> (4 * (pitches.length - 1 - drones[at]));
      // A string that is needed for the bass note does not count as a lost open string.
      if ((upToDrone & 15) === MUTED || ((upToDrone & 15) !== OPEN && upToDrone > 15))
        cost += LOST_DRONE;
    }
    const span = reach >> 1;
    if (!(reach & 1)) return reachesForDrones && span === 3 ? cost + weight.thirdFretOfSpan : cost;
    if (baseFret === 0) return cost;
    if (hasOpenBetweenFingers(form)) cost += openStringCost(form, span);
    return bassFret === baseFret ? cost + weight.openBesideBass : cost;
  }

  function bassCost(note: number): number {
    if (chord.bass !== null || note === root) return 0;
    // An inversion costs extra, or it would win just by leaving a low string open.
    return (
      (note === (root + 7) % 12 ? weight.fifthInBass : weight.otherInversion) +
      (hasAddedTone ? weight.invertedAddedTone : 0) +
      (hasDrones ? 2 * LOST_DRONE : 0)
    );
  }
  function doublingCost(note: number): number {
    if (note === root) return hasMajorSeventh ? weight.doubledRootOverSeventh : 0;
    if (!((1 << note) & colours)) return 0;
    return (1 << note) & foreign ? weight.doubledForeignBass : weight.doubledColour;
  }
  function secondVoiceCost(note: number): number {
    if ((1 << note) & tensions) return weight.lowTension;
    return hasDrones && (1 << note) & thirds ? LOW_THIRD : 0;
  }

  if (!tables.has(weight)) tables.set(weight, []);
  return {
    ...(tables.get(weight)![Number(hasDrones) + Number(reachesForDrones)] ??= buildTables(
      weight,
      hasDrones,
      reachesForDrones,
    )),
    muteTree: muteTreeFor({ count: pitches.length, kind, strings, voices }, weight),
    crossingCost: weight.crossing,
    bassCosts: PITCH_CLASSES.map(bassCost),
    doublingCosts: PITCH_CLASSES.map(doublingCost),
    secondVoiceCosts: PITCH_CLASSES.map(secondVoiceCost),
    wholeCost,
  };
}

/** Costs a shape that no search has built. */
export function costShape(frets: Frets, pitches: readonly number[], scorer: Scorer): Found {
  const baseFret = baseFretOf(frets);
  const reach = reachOf(spanOf(frets), frets.includes(0));
  const form = formOf(frets, baseFret);
  const notes = soundingPitches(frets, pitches);
  const bass = Math.min(...notes);
  const mutes = frets.reduce(
    (tree, fret) => (fret === null ? tree.muted! : tree.sounded!),
    scorer.muteTree,
  );
  const voices = notes.slice(1).map((pitch, below) => {
    const isRepeat = pitchMask(notes.slice(0, below + 1)) & (1 << (pitch % 12));
    return (
      (below === 0 ? scorer.secondGaps : scorer.laterGaps)[pitch - notes[below] + WIDEST_GAP] +
      (isRepeat ? scorer.doublingCosts[pitch % 12] : 0) +
      (below === 0 ? scorer.secondVoiceCosts[pitch % 12] : 0)
    );
  });
  const cost =
    scorer.bassCosts[bass % 12] +
    scorer.handCosts[baseFret][reach] +
    mutes.least +
    voices.reduce((sum, voice) => sum + voice, 0) +
    scorer.wholeCost(form, pitchMask(notes), baseFret, reach, frets[bassString(frets, pitches)]!);
  return { form, baseFret, bass, cost, least: cost };
}
