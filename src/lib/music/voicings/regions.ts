import { pitchMask } from '../notes';
import type { ChordSpec, Filters } from '../types';
import type { Scorer } from './score';

/** What the hand can reach with its lowest finger on `baseFret`. At 0 it frets nothing. */
type Position = {
  baseFret: number;
  /** For each string, the frets that sound a tone of the chord. */
  choices: number[][];
  /** For each string, the pitch classes that it and the strings above it can sound. */
  reach: number[];
  /** The highest string that can be played at `baseFret`, as some string must be. */
  lastAtBase: number;
};

/** The shapes that share a position and a bass note. Every shape is in exactly one region. */
export type Region = {
  position: Position;
  bass: number;
  bassString: number;
  /** No shape of the region that is still to be found costs less. */
  floor: number;
};

function positionAt(
  baseFret: number,
  allowed: number,
  pitches: readonly number[],
  filters: Filters,
): Position {
  const topFret = baseFret === 0 ? 0 : Math.min(baseFret + filters.maxStretch, filters.maxFret);
  const choices: number[][] = pitches.map(() => []);
  const reach = new Array<number>(pitches.length + 1).fill(0);
  let lastAtBase = -1;
  for (let string = pitches.length - 1; string >= 0; string--) {
    let mask = reach[string + 1];
    let fret = filters.minFret === 0 ? 0 : baseFret;
    for (; fret <= topFret; fret = fret < baseFret ? baseFret : fret + 1) {
      const bit = 1 << ((pitches[string] + fret) % 12);
      if (!(bit & allowed)) continue;
      choices[string].push(fret);
      mask |= bit;
      if (fret === baseFret && lastAtBase < 0) lastAtBase = string;
    }
    reach[string] = mask;
  }
  return { baseFret, choices, reach, lastAtBase };
}

/** The pitch classes that every voicing sounds. */
export function requiredMask({ required, root, bass }: ChordSpec): number {
  return pitchMask(required, root) | (bass === null ? 0 : 1 << bass);
}

export function listRegions(
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Filters,
  scorer: Scorer,
): Region[] {
  const required = requiredMask(chord);
  const allowed = pitchMask(chord.intervals, chord.root) | required;
  const onlyBass = chord.bass ?? (filters.rootInBass ? chord.root : filters.bass);
  if (filters.bass !== null && filters.bass !== onlyBass) return [];
  const regions: Region[] = [];
  for (let baseFret = filters.minFret; baseFret <= filters.maxFret; baseFret++) {
    const position = positionAt(baseFret, allowed, pitches, filters);
    if (required & ~position.reach[0] || position.lastAtBase < 0) continue;
    position.choices.forEach((frets, bassString) => {
      frets.forEach((fret) => {
        const bass = pitches[bassString] + fret;
        if (onlyBass !== null && bass % 12 !== onlyBass) return;
        const floor =
          scorer.bassCost(bass) + scorer.handCost(baseFret, fret || baseFret, fret === 0);
        regions.push({ position, bass, bassString, floor });
      });
    });
  }
  return regions;
}
