import { tempoOf } from '../model/progression/tempo';
import type { GuitarPart, Pattern } from '../model/ranges';
import type { Progression } from '../model/schema';
import { beatsPerCount } from '../music';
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
/** The first beat of a bar, the first of a later group (or its middle), and the others. */
const ACCENTS = { bar: 1, group: 0.85, other: 0.68 };
const LEVELS = { up: 0.55, picked: 1.3 };
const CLICK_PITCHES = { bar: 93, beat: 86 };
/** Above this tempo a strum quickens in step with the music. */
const EASY_TEMPO = 60;
/** A hand leaves out strokes between beats that would come closer than this. */
const QUICKEST_STROKE_SECONDS = 0.095;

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

function accentAt(beat: number, beatsPerBar: number): keyof typeof ACCENTS {
  if (beat === 0) return 'bar';
  let start = 0;
  const starts = beatsPerBar === 4 ? [2] : groupsOf(beatsPerBar).map((beats) => (start += beats));
  return starts.includes(beat) ? 'group' : 'other';
}

/** Swing gives the first half of a beat two thirds of it. Time that already goes in threes has none. */
export function pulseSeconds({ tempoBpm, swing, beatsPerBar }: Progression, beat: number): number {
  const share =
    swing && beatsPerCount(beatsPerBar) === 1 ? (Number.isInteger(beat) ? 2 : 1) / 3 : PULSE;
  return (share * 60) / tempoBpm;
}

export type Pulse = {
  song: Progression;
  pitches: number[];
  /** From the start of the bar. */
  beat: number;
  /** A chord is always struck as it arrives, and picking then starts on its bass. */
  isArrival: boolean;
  strumMs: number;
  guitarPart: GuitarPart;
};

function strokeOf({ song, beat, isArrival, guitarPart }: Pulse): string {
  const { pattern, beatsPerBar } = song;
  if (guitarPart === 'none') return '.';
  if (guitarPart === 'bass')
    return isArrival || accentAt(beat, beatsPerBar) !== 'other' ? 'B' : '.';
  const isRushed = !Number.isInteger(beat) && pulseSeconds(song, beat) < QUICKEST_STROKE_SECONDS;
  const written = isRushed ? '.' : strokesOf(pattern, beatsPerBar)[beat / PULSE];
  return isArrival && written !== 'U' ? (pattern === 'picking' ? 'B' : 'D') : written;
}

/** What the picking hand plays in one half beat. A strum has its middle on the beat. */
export function strike(pulse: Pulse): Note[] {
  const { song, pitches, beat, isArrival } = pulse;
  const stroke = strokeOf(pulse);
  if (stroke === '.' || pitches.length === 0) return [];
  if (stroke !== 'D' && stroke !== 'U') {
    const voice =
      stroke === 'B'
        ? pitches.indexOf(Math.min(...pitches))
        : Math.max(0, pitches.length - Number(stroke));
    return sweep(pitches, [voice], 0, LEVELS.picked);
  }
  const quickened = pulse.strumMs * Math.min(1, EASY_TEMPO / tempoOf(song));
  // It also ends before the next stroke begins.
  const gapMs = Math.min(quickened, (1000 * pulseSeconds(song, PULSE)) / pitches.length);
  const voices = [...pitches.keys()];
  const level = Math.max(ACCENTS[accentAt(beat, song.beatsPerBar)], isArrival ? ACCENTS.group : 0);
  const notes =
    stroke === 'D'
      ? sweep(pitches, voices, gapMs, level)
      : sweep(pitches, voices.reverse().slice(0, UP_STRINGS), gapMs / 2, LEVELS.up);
  const middle = notes[notes.length - 1].at / 2;
  return notes.map((note) => ({ ...note, at: note.at - middle }));
}

/** The metronome: higher on the first beat of a bar, softer within a dotted quarter, and silent between beats. */
export function click(beat: number, beatsPerBar: number): Note[] {
  const pitch = beat === 0 ? CLICK_PITCHES.bar : CLICK_PITCHES.beat;
  const level = beat % beatsPerCount(beatsPerBar) === 0 ? 1 : 0.4;
  return Number.isInteger(beat) ? [{ voice: CLICK, pitch, at: 0, level }] : [];
}
