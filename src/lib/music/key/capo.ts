import { chordKey } from '../names/print';
import type { ChordSpec, MyShape } from '../types';
import { bestVoicings } from '../voicings/findVoicings';
import { starredFor } from '../voicings/mine';

/** Below 0 the guitar is tuned down by that many semitones. */
export const CAPO_RANGE = { min: -2, max: 9 };

/** What each term costs. `npm run fit:capo` rewrites the numbers. */
export const CAPO_WEIGHTS = {
  openStrings: -1.38,
  awkwardness: 6.44,
  closedChords: 2.96,
  anyCapo: 0.74,
  eachFret: 0.52,
};

export type CapoTerms = typeof CAPO_WEIGHTS;

const OPEN_POSITION = { maxFret: 4 };
/** Scores are capped here, so that one very hard chord does not decide the capo. */
const HARD_SCORE = 10;

/**
 * The terms for each capo fret, from 0. `openStrings` and `awkwardness` are means over the song's steps.
 * `closedChords` counts each different chord once, since even a rare barre puts a player off.
 */
export function capoTerms(
  sounding: ChordSpec[],
  pitches: readonly number[],
  mine: readonly MyShape[] = [],
): CapoTerms[] {
  const uses = new Map<string, { chord: ChordSpec; share: number }>();
  for (const chord of sounding) {
    const key = chordKey(chord);
    uses.set(key, { chord, share: (uses.get(key)?.share ?? 0) + 1 / sounding.length });
  }
  return Array.from({ length: CAPO_RANGE.max + 1 }, (_, capo) => {
    const raised = pitches.map((pitch) => pitch + capo);
    const terms = {
      openStrings: 0,
      awkwardness: 0,
      closedChords: 0,
      anyCapo: Number(capo > 0),
      eachFret: capo,
    };
    uses.forEach(({ chord, share }) => {
      const first = bestVoicings(1, chord, raised, OPEN_POSITION).at(0);
      // A shape that the player has starred is one that they find easy, barre or not.
      const starred = starredFor(chord, mine, capo).at(0);
      const openStrings = Math.max(
        ...[first, starred].map((shape) => shape?.frets.filter((fret) => fret === 0).length ?? 0),
      );
      const score = starred ? 0 : Math.min(first?.score ?? HARD_SCORE, HARD_SCORE);
      terms.openStrings += share * openStrings;
      if (openStrings === 0 && !starred) terms.closedChords += 1 / uses.size;
      terms.awkwardness += (share * score) / HARD_SCORE;
    });
    return terms;
  });
}

/** Capo frets that give a song open shapes, best first, with 0 for none: Ab Eb Fm Db gets 1. */
export function suggestCapos(
  sounding: ChordSpec[],
  pitches: readonly number[],
  mine?: readonly MyShape[],
): number[] {
  const names = Object.keys(CAPO_WEIGHTS) as (keyof CapoTerms)[];
  const costs = capoTerms(sounding, pitches, mine).map((terms) =>
    names.reduce((sum, name) => sum + terms[name] * CAPO_WEIGHTS[name], 0),
  );
  return [...costs.keys()].sort((one, other) => costs[one] - costs[other]);
}
