import { easiestFingering, UNTAUGHT } from '../fingers';
import { MASK_SIZE, pitchMask } from '../notes';
import type { Barre, ChordSpec, Frets, Voicing } from '../types';
import { WEIGHT } from './weights';

/** The cost of what the rules forbid. A small integer, since Infinity is slower without a JIT. */
export const NEVER = 1_000_000;

/** A legal set of notes, costed in all but its fingering. `bass` is its lowest pitch. */
export type Shape = { frets: Frets; baseFret: number; bass: number; cost: number };

export type Candidate = { voicing: Voicing; bass: number; cost: number };

/** The parts of a shape's cost that depend on the chord. */
export type Scorer = {
  bassCost: (bass: number) => number;
  /**
   * The least that muted strings can cost, given those chosen so far. Node 1 is the root, and from
   * node n the next string leads to 2n if it sounds and 2n + 1 if it is muted.
   */
  muteTree: number[];
  noteCost: (frets: Frets, baseFret: number, bass: number) => number;
};

type Kind = 'power' | 'triad' | 'larger';

export function handCost(baseFret: number, topFret: number, hasOpen: boolean): number {
  const span = topFret - baseFret;
  let cost = baseFret * WEIGHT.position + span * WEIGHT.span;
  if (span >= 3) cost += WEIGHT.thirdFretOfSpan + (span - 3) * WEIGHT.widerSpan;
  if (hasOpen && topFret >= 4)
    cost += topFret === 4 ? WEIGHT.openAtFourthFret : WEIGHT.openUpTheNeck;
  return cost;
}

function muteCost(isMuted: boolean[], kind: Kind): number {
  const first = isMuted.indexOf(false);
  const last = isMuted.lastIndexOf(false);
  const sounding = isMuted.filter((muted) => !muted).length;
  const gaps = isMuted.filter(
    (muted, string) => muted && string < last && isMuted[string - 1] === false,
  );
  if (gaps.length > 1 || sounding < (kind === 'power' ? 2 : 3)) return NEVER;

  const stringCost = (string: number): number => {
    if (string < first) return kind === 'power' ? WEIGHT.powerBassMute : WEIGHT.mute;
    if (string < last)
      return WEIGHT.mute + (string === first + 1 ? WEIGHT.muteAfterBass : WEIGHT.innerMute);
    if (kind === 'power') return 0;
    const isTop = kind === 'larger' && string === isMuted.length - 1;
    return WEIGHT.mute + (isTop ? WEIGHT.topMuteOfSeventhChord : WEIGHT.trebleMute);
  };
  let cost = isMuted.reduce((sum, muted, string) => sum + (muted ? stringCost(string) : 0), 0);
  if (kind === 'power') return cost + Math.abs(sounding - 3) * WEIGHT.powerSize;
  if (isMuted.length === 7 && first === 0) cost += WEIGHT.seventhString;
  return cost + (sounding < 4 ? WEIGHT.fewerThanFourStrings : 0);
}

// Six constant tables at most, each built when first needed.
const muteTrees: Record<string, number[]> = {};

function buildMuteTree(strings: number, kind: Kind): number[] {
  const tree = new Array<number>(2 << strings).fill(0);
  const fill = (node: number, isMuted: boolean[]): number =>
    (tree[node] =
      isMuted.length === strings
        ? muteCost(isMuted, kind)
        : Math.min(fill(2 * node, [...isMuted, false]), fill(2 * node + 1, [...isMuted, true])));
  fill(1, []);
  return tree;
}

export function createScorer(chord: ChordSpec, pitches: readonly number[]): Scorer {
  const { root, intervals, optional, implied, anyOf } = chord;
  const maskOf = (semitones: number[]): number => pitchMask(semitones, root);
  const kind = intervals.join() === '0,7' ? 'power' : intervals.length > 3 ? 'larger' : 'triad';
  const missed = maskOf(optional) & ~maskOf([0, ...implied, ...anyOf]);
  const missingCost = kind === 'triad' ? WEIGHT.missingFifthOfTriad : WEIGHT.missingTone;
  const clash = implied.includes(5) && intervals.includes(4) ? maskOf([5]) : 0;
  const colours = ~maskOf([0, 3, 4, 7]);
  const foreign = ~maskOf(intervals);
  const tensions = maskOf([1, 2, 5]);

  function noteCost(frets: Frets, baseFret: number, bass: number): number {
    let cost = 0;
    let mask = 0;
    let voices = 0;
    let previous = 0;
    let bassFret = 0;
    let hasOpen = false;
    for (let string = 0; string < frets.length; string++) {
      const fret = frets[string];
      if (fret === null) continue;
      const pitch = pitches[string] + fret;
      const bit = 1 << (pitch % 12);
      if (fret === 0) hasOpen = true;
      if (pitch === bass) bassFret = fret;
      if (mask & bit & foreign) cost += WEIGHT.doubledForeignBass;
      else if (mask & bit & colours) cost += WEIGHT.doubledColour;
      if (voices === 1 && bit & tensions) cost += WEIGHT.lowTension;
      if (voices > 1 && pitch - previous > 7) cost += WEIGHT.leap;
      mask |= bit;
      previous = pitch;
      voices++;
    }
    if (hasOpen && baseFret > 0 && bassFret === baseFret) cost += WEIGHT.openBesideBass;
    if (bassFret - baseFret >= 2) cost += WEIGHT.farBass;
    if (mask & clash) cost += WEIGHT.clash;
    if (!(mask & (1 << root))) cost += WEIGHT.missingRoot;
    return cost + MASK_SIZE[missed & ~mask] * missingCost;
  }

  function bassCost(bass: number): number {
    const interval = (bass - root) % 12;
    if (chord.bass !== null || interval === 0) return 0;
    return interval === 7 ? WEIGHT.fifthInBass : WEIGHT.otherInversion;
  }

  const muteTree = (muteTrees[kind + pitches.length] ??= buildMuteTree(pitches.length, kind));
  return { bassCost, muteTree, noteCost };
}

function barreCost({ frets, baseFret }: Shape, { fret, fromString, toString }: Barre): number {
  let string = fromString;
  while (string < toString && frets[string] === fret) string++;
  if (string === toString) return WEIGHT.barre;
  if (fret > baseFret) return WEIGHT.barre + WEIGHT.buriedBarre;
  return WEIGHT.barre + (frets.findIndex(Boolean) < fromString ? WEIGHT.barreBehindBass : 0);
}

/** Adds the fingering and its cost. Null if the shape has no grip that a teacher would show. */
export function finishShape(shape: Shape): Candidate | null {
  const { frets, baseFret, bass } = shape;
  const fingering = easiestFingering(frets, UNTAUGHT);
  if (!fingering) return null;
  const { fingers, barres, effort } = fingering;
  let cost = shape.cost + effort;
  for (let at = 0; at < barres.length; at++) cost += barreCost(shape, barres[at]);
  return { voicing: { frets, fingers, barres, baseFret, score: cost / 10 }, bass, cost };
}
