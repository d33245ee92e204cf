import { AT_BASE, OPEN } from '../form';
import { pitchMask } from '../notes';
import { MAX_SPAN } from '../shapes';
import type { ChordSpec } from '../types';
import { NEVER } from './mutes';
import type { Query } from './query';

/** A note that a string can play. `other` links to its next higher one, which is quicker than an array. */
export type Choice = {
  code: number;
  fret: number;
  pitch: number;
  /** Its pitch class, as a number and as a bit. */
  note: number;
  tone: number;
  /** `tone`, with `ON_BASE` if it lies on the position's own fret. */
  gained: number;
  /** What it and the higher choices can gain. */
  offered: number;
  other: Choice | null;
};

/** What one string can play with the hand's lowest finger on `baseFret`. At 0 the hand frets nothing. */
export type Step = {
  baseFret: number;
  /** The position's costs, by a hand's `reach`. */
  handCosts: number[];
  stringsAbove: number;
  choices: Choice | null;
  canMute: boolean;
  /** What the higher strings cannot gain, and the lowest pitch that they can sound. */
  absentAbove: number;
  lowestAbove: number;
  next: Step | null;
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

/** Choices depend on the string and the position but not on the chord, so all searches share them. */
const knownChoices = new Map<number, Choice>();

/** `codes` has a bit for each code of a form that the string may take. */
function choicesOf(open: number, baseFret: number, codes: number): Choice | null {
  if (codes === 0) return null;
  const key = (open << 16) | (baseFret << 10) | codes;
  let choice = knownChoices.get(key);
  if (!choice) {
    const code = 31 - Math.clz32(codes & -codes);
    const fret = code === OPEN ? 0 : baseFret + code - AT_BASE;
    const note = (open + fret) % 12;
    const tone = 1 << note;
    const gained = fret === baseFret ? tone | ON_BASE : tone;
    const other = choicesOf(open, baseFret, codes ^ (1 << code));
    const offered = gained | (other?.offered ?? 0);
    knownChoices.set(
      key,
      (choice = { code, fret, pitch: open + fret, note, tone, gained, offered, other }),
    );
  }
  return choice;
}

/** The lowest string's step at a position, or null if the position lacks one of the `wanted` tones. */
export function firstStepAt(
  baseFret: number,
  stretch: number,
  { frets, unmuted }: Allowed,
  pitches: readonly number[],
  wanted: number,
  handCosts: number[],
): Step | null {
  const window = baseFret && (2 << Math.min(stretch, MAX_SPAN)) - 1;
  let step: Step | null = null;
  let offeredAbove = 0;
  let lowestAbove = NEVER;
  for (let string = pitches.length - 1, stringsAbove = 0; string >= 0; string--, stringsAbove++) {
    const allowed = frets[string];
    const codes = ((allowed & 1) << OPEN) | (((allowed >> baseFret) & window) << AT_BASE);
    const choices = choicesOf(pitches[string], baseFret, codes);
    const canMute = !((unmuted >> string) & 1);
    step = {
      baseFret,
      handCosts,
      stringsAbove,
      choices,
      canMute,
      absentAbove: ~offeredAbove,
      lowestAbove,
      next: step,
    };
    if (!choices) continue;
    offeredAbove |= choices.offered;
    if (choices.pitch < lowestAbove) lowestAbove = choices.pitch;
  }
  return wanted & ~offeredAbove ? null : step;
}
