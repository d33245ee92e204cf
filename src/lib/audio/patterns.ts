import type { Pattern } from '../model/ranges';
import { CLICK, sweep, type Note } from './phrases';

/** Patterns move in half beats, which is also the shortest step. */
export const PULSE = 0.5;

// One letter a half beat, for a group of 2, 3 or 4 beats. D and U are strokes, B is the bass note,
// and a number is a string, counted from the highest that sounds.
const GROUPS: Record<Pattern, Record<number, string>> = {
  chord: { 2: '....', 3: '......', 4: '........' },
  beat: { 2: 'D.D.', 3: 'D.D.D.', 4: 'D.D.D.D.' },
  downUp: { 2: 'D.DU', 3: 'D.DUDU', 4: 'D.DU.UDU' },
  picking: { 2: 'B321', 3: 'B32123', 4: 'B3231323' },
};

const UP_STRINGS = 4;
const LEVELS = { accent: 1, down: 0.72, up: 0.55, picked: 1.3 };
const CLICK_PITCHES = { bar: 93, beat: 86 };

/** How a bar is felt: 6 is 3 + 3, 5 is 3 + 2, and 7 is 4 + 3. */
function groupsOf(beats: number): number[] {
  if (beats <= 4) return [beats];
  const first = beats % 3 === 0 || beats === 5 ? 3 : 4;
  return [first, ...groupsOf(beats - first)];
}

/** A bar of the pattern, such as `D.DU.UDU`. */
export function strokesOf(pattern: Pattern, beatsPerBar: number): string {
  return groupsOf(beatsPerBar)
    .map((beats) => GROUPS[pattern][beats])
    .join('');
}

export type Pulse = {
  pitches: number[];
  pattern: Pattern;
  beatsPerBar: number;
  /** From the start of the bar. */
  beat: number;
  /** A chord is always struck as it arrives, and picking then starts on its bass. */
  isArrival: boolean;
  seconds: number;
  strumMs: number;
};

/** What the picking hand plays in one half beat. */
export function strike(pulse: Pulse): Note[] {
  const { pitches, pattern, beat, isArrival } = pulse;
  const written = strokesOf(pattern, pulse.beatsPerBar)[beat / PULSE];
  const arriving = pattern === 'picking' ? 'B' : 'D';
  const stroke = isArrival && written !== 'U' ? arriving : written;
  if (stroke === '.' || pitches.length === 0) return [];

  const voices = [...pitches.keys()];
  // A slow strum is quickened to end before the next stroke.
  const gapMs = Math.min(pulse.strumMs, (1000 * pulse.seconds) / pitches.length);
  if (stroke === 'D')
    return sweep(pitches, voices, gapMs, isArrival || beat === 0 ? LEVELS.accent : LEVELS.down);
  if (stroke === 'U')
    return sweep(pitches, voices.reverse().slice(0, UP_STRINGS), gapMs / 2, LEVELS.up);
  const voice =
    stroke === 'B'
      ? pitches.indexOf(Math.min(...pitches))
      : Math.max(0, pitches.length - Number(stroke));
  return sweep(pitches, [voice], 0, LEVELS.picked);
}

/** The metronome, which is higher on the first beat of a bar and silent between beats. */
export function click(beat: number): Note[] {
  const pitch = beat === 0 ? CLICK_PITCHES.bar : CLICK_PITCHES.beat;
  return Number.isInteger(beat) ? [{ voice: CLICK, pitch, at: 0 }] : [];
}
