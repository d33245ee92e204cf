import { AT_BASE, OPEN } from '../form';
import { pitchMask } from '../notes';
import { MAX_SPAN } from '../shapes';
import type { ChordSpec } from '../types';
import { NEVER } from './mutes';
import type { Query } from './query';

/** What the hand can reach with its lowest finger on one fret. At 0 it frets nothing. */
export type Position = {
  /** For each string, the codes of a form that sound a tone of the chord. */
  choices: number[][];
  /** For each string, the pitch classes that it and those above it can sound, with `ON_BASE` if on that fret. */
  reach: number[];
  /** For each string, the lowest pitch that it or one above it can sound. */
  lowest: number[];
};

/** A thirteenth pitch class, for a finger on the position's own fret. Every shape there needs one. */
export const ON_BASE = 1 << 12;

/** The pitch classes that every voicing sounds. */
export function requiredMask({ required, root, bass }: ChordSpec): number {
  return pitchMask(required, root) | (bass === null ? 0 : 1 << bass);
}

/** For each string, a bit for each fret that a search may use. `unmuted` has a bit for each string that must sound. */
export type Allowed = { frets: number[]; unmuted: number };

/** One search, or with a top note, one for each string that can be the last to sound it. */
export function fretsAllowed(
  chord: ChordSpec,
  pitches: readonly number[],
  { minFret, maxFret, heldFrets = [], top }: Query,
): Allowed[] {
  const tones = pitchMask(chord.intervals, chord.root) | requiredMask(chord);
  const firstHeld = pitches.length - heldFrets.length;
  const unmuted = ~0 << firstHeld;
  const all = pitches.map((open, string) => {
    const only = string < firstHeld ? undefined : heldFrets[string - firstHeld];
    const last = top === null ? maxFret : Math.min(maxFret, top - open);
    let frets = 0;
    for (let fret = minFret; fret <= last; fret++)
      if ((1 << ((open + fret) % 12)) & tones && fret === (only ?? fret)) frets |= 1 << fret;
    return frets;
  });
  if (top === null) return [{ frets: all, unmuted }];
  const tops = pitches.map((open, string) =>
    top >= open && top - open <= maxFret ? all[string] & (1 << (top - open)) : 0,
  );
  return tops.flatMap((fret, carrier) => {
    const frets = all.map((usual, string) =>
      string === carrier ? fret : string > carrier ? usual & ~tops[string] : usual,
    );
    return fret ? { frets, unmuted: unmuted | (1 << carrier) } : [];
  });
}

/** The bits of each mask, as a list. */
const codeLists: number[][] = [];

export function positionAt(
  baseFret: number,
  stretch: number,
  allowed: number[],
  pitches: readonly number[],
): Position {
  const window = baseFret && (2 << Math.min(stretch, MAX_SPAN)) - 1;
  const { length } = pitches;
  const choices = new Array<number[]>(length);
  const reach = new Array<number>(length + 1);
  const lowest = new Array<number>(length + 1);
  reach[length] = 0;
  lowest[length] = NEVER;
  for (let string = length - 1; string >= 0; string--) {
    const open = pitches[string];
    const isOpen = allowed[string] & 1;
    const fretted = (allowed[string] >> baseFret) & window;
    const mask = (isOpen << OPEN) | (fretted << AT_BASE);
    const codes =
      (choices[string] =
      codeLists[mask] ??=
        [...Array(AT_BASE + MAX_SPAN + 1).keys()].filter((code) => (mask >> code) & 1));
    const notes = (fretted << ((open + baseFret) % 12)) | (isOpen << (open % 12));
    const isOnBase = baseFret === 0 ? isOpen : fretted & 1;
    reach[string] = reach[string + 1] | ((notes | (notes >> 12)) & 0xfff) | (isOnBase && ON_BASE);
    const first = isOpen ? open : codes.length > 0 ? open + baseFret + codes[0] - AT_BASE : NEVER;
    lowest[string] = first < lowest[string + 1] ? first : lowest[string + 1];
  }
  return { choices, reach, lowest };
}
