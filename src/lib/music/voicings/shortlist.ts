import type { ChordSpec, Frets, Voicing } from '../types';
import type { Candidate, Shape } from './score';

export const MAX_VOICINGS = 60;
/** A list ends with the last shape that costs less than this over its first. */
const GOOD_MARGIN = 83;
/** For a shape that is an earlier one without its bass. It is a new inversion, but less of a new idea. */
const FRAGMENT_COST = 20;
/** How many shapes a list may repeat with the string after the bass muted. */
const MAX_RELIEFS = 2;

export type Shortlist = {
  isLong: boolean;
  /** No shape that costs this much, or more, can get a place. It only ever falls. */
  ceiling: () => number;
  /** Whether a shape is worth fingering. */
  wants: (shape: Shape) => boolean;
  /** Candidates must come best first. Returns one that is to be offered again, at its new cost. */
  offer: (candidate: Candidate) => Candidate | undefined;
  result: () => Voicing[];
};

/** Cheapest first. A tie goes to the lower fret on the lowest string that differs. */
export function byRank(one: Candidate, other: Candidate): number {
  if (one.cost !== other.cost) return one.cost - other.cost;
  const rankedFret = ({ voicing }: Candidate, string: number): number =>
    voicing.frets[string] ?? 99;
  const string = one.voicing.frets.findIndex((fret, at) => fret !== other.voicing.frets[at]);
  return rankedFret(one, string) - rankedFret(other, string);
}

/** Whether `frets` is only `whole` with some strings muted. */
export function isPartOf(frets: Frets, whole: Frets): boolean {
  for (let string = frets.length - 1; string >= 0; string--) {
    const fret = frets[string];
    if (fret !== whole[string] && fret !== null) return false;
  }
  return true;
}

/** Whether the finger on the bass note mutes the next string, as in `3x343x`. */
function skipsAfterBass(frets: Frets): boolean {
  const first = frets.findIndex((fret) => fret !== null);
  return frets[first] !== 0 && frets[first + 1] === null;
}

/**
 * Keeps the best different ideas, and ends when the good ones do. An earlier shape with strings
 * muted and the same bass is no new idea, except as a jazz or slash grip: `3x343x` after `353433`.
 */
export function listIdeas(cap: number, chord: ChordSpec): Shortlist {
  const kept: Candidate[] = [];
  const byBass: Frets[][] = [];
  const demoted = new Set<Frets>();
  let reliefs = chord.tones.length > 3 || chord.bass !== null ? MAX_RELIEFS : 0;

  const ceiling = (): number =>
    kept.length === cap ? 0 : kept.length > 0 ? kept[0].cost + GOOD_MARGIN : Infinity;
  const wholesOf = (frets: Frets, bass: number): Frets[] =>
    frets.includes(null) ? (byBass[bass]?.filter((better) => isPartOf(frets, better)) ?? []) : [];
  const isRelief = (frets: Frets, wholes: Frets[]): boolean =>
    reliefs > 0 &&
    skipsAfterBass(frets) &&
    (chord.bass !== null || !frets.includes(0)) &&
    !wholes.some(skipsAfterBass);

  return {
    isLong: cap === MAX_VOICINGS,
    ceiling,
    wants({ frets, bass }) {
      const wholes = wholesOf(frets, bass);
      return wholes.length === 0 || isRelief(frets, wholes);
    },
    offer(candidate) {
      const { voicing, bass } = candidate;
      const { frets } = voicing;
      if (candidate.cost >= ceiling()) return undefined;
      const wholes = wholesOf(frets, bass);
      if (wholes.length > 0) {
        if (!isRelief(frets, wholes)) return undefined;
        reliefs--;
      } else if (
        frets.includes(null) &&
        !demoted.has(frets) &&
        kept.some((better) => isPartOf(frets, better.voicing.frets))
      ) {
        demoted.add(frets);
        const cost = candidate.cost + FRAGMENT_COST;
        return { voicing: { ...voicing, score: cost / 10 }, bass, cost };
      }
      (byBass[bass] ??= []).push(frets);
      kept.push(candidate);
      return undefined;
    },
    result: () => kept.map(({ voicing }) => voicing),
  };
}

/** Keeps every shape that passes, up to the cap. */
export function listAll(
  cap: number,
  wants: Shortlist['wants'],
  hasGrip?: (voicing: Voicing) => boolean,
): Shortlist {
  const kept: Voicing[] = [];
  return {
    isLong: cap === MAX_VOICINGS,
    ceiling: () => (kept.length === cap ? 0 : Infinity),
    wants,
    offer({ voicing }) {
      if (kept.length < cap && (hasGrip?.(voicing) ?? true)) kept.push(voicing);
      return undefined;
    },
    result: () => kept,
  };
}
