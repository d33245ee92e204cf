import type { GuitarPart } from '../model/ranges';
import type { Progression } from '../model/schema';
import { tempoOf } from '../model/song/tempo';
import { beatsPerCount, fitStrum, type Pattern } from '../music';
import { CLICK, sweep, type Note } from './phrases';

/** Patterns move in half beats, which is also the shortest step. */
export const PULSE = 0.5;

// One letter a half beat, for a group of 2, 3 or 4 beats. D and U are strokes, B is the bass note,
// and a number is a string, counted from the highest that sounds.
const GROUPS: Record<Exclude<Pattern, 'own'>, Record<number, string>> = {
  chord: { 2: '....', 3: '......', 4: '........' },
  beat: { 2: 'D.D.', 3: 'D.D.D.', 4: 'D.D.D.D.' },
  downUp: { 2: 'D.DU', 3: 'D.DUDU', 4: 'D.DU.UDU' },
  picking: { 2: 'B321', 3: 'B32123', 4: 'B3231323' },
};

const UP_STRINGS = 4;
/** How loud a strum is on a bar's first beat, on a lesser accent (beat 3 of 4/4), and elsewhere. */
const ACCENTS = { bar: 1, group: 0.85, other: 0.68 };
const LEVELS = { up: 0.55, picked: 1.3 };
const CLICK_PITCHES = { bar: 93, beat: 86 };
/** Above this tempo a strum quickens in step with the music. */
const EASY_TEMPO = 60;
/** No hand plays strokes closer than this, so a faster song leaves out those between beats. */
const QUICKEST_STROKE_SECONDS = 0.095;

/** How a bar is felt: 6 is 3 + 3, 5 is 3 + 2, and 7 is 4 + 3. */
function groupsOf(beats: number): number[] {
  if (beats <= 4) return [beats];
  const first = beats % 3 === 0 || beats === 5 ? 3 : 4;
  return [first, ...groupsOf(beats - first)];
}

/** A bar of the song's pattern as it is played at the song's tempo, such as `D.DU.UDU`. */
export function strokesOf(song: Progression): string {
  const { pattern, strum, beatsPerBar } = song;
  // The player's own strokes are all played, however fast.
  if (pattern === 'own' && strum) return fitStrum(strum, beatsPerBar);
  const isRushed = pulseSeconds(song, PULSE) < QUICKEST_STROKE_SECONDS;
  return groupsOf(beatsPerBar)
    .flatMap((beats) => [...GROUPS[pattern === 'own' ? 'downUp' : pattern][beats]])
    .map((stroke, pulse) => (isRushed && pulse % 2 === 1 ? '.' : stroke))
    .join('');
}

const MARKS: Record<string, string> = { D: '↓', U: '↑', '.': '·' };

/** A bar of the pattern as arrows, or as the strings to pick. */
export const strokeMarks = (strokes: string): string[] =>
  [...strokes].map((stroke) => MARKS[stroke] ?? stroke);

function accentAt(beat: number, beatsPerBar: number): keyof typeof ACCENTS {
  if (beat === 0) return 'bar';
  let start = 0;
  const starts = beatsPerBar === 4 ? [2] : groupsOf(beatsPerBar).map((beats) => (start += beats));
  return starts.includes(beat) ? 'group' : 'other';
}

/** 6/8, 9/8 and 12/8 already go in threes, so they do not swing. */
const isSwung = ({ swing, beatsPerBar }: Progression): boolean =>
  swing && beatsPerCount(beatsPerBar) === 1;

/** How long the half beat at `beat` lasts. Swing splits a beat into two thirds and one third. */
export function pulseSeconds(song: Progression, beat: number): number {
  const share = isSwung(song) ? (Number.isInteger(beat) ? 2 : 1) / 3 : PULSE;
  return (share * 60) / song.tempoBpm;
}

export type Pulse = {
  song: Progression;
  pitches: number[];
  /** From the start of the bar. */
  beat: number;
  /** The chord starts here, so it is struck even where a built-in pattern has a gap. */
  isArrival: boolean;
  strumMs: number;
  guitarPart: GuitarPart;
};

function strokeOf({ song, beat, isArrival, guitarPart }: Pulse): string {
  const { pattern, beatsPerBar } = song;
  if (guitarPart === 'none') return '.';
  if (guitarPart === 'bass')
    return isArrival || accentAt(beat, beatsPerBar) !== 'other' ? 'B' : '.';
  const written = strokesOf(song)[beat / PULSE];
  if (pattern === 'own') return written;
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
  // However slow the Strum speed setting is, a strum must end before the next stroke.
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

/** The metronome is higher on a bar's first beat. Swung half beats and the eighths of 6/8 get a soft click. */
export function click(beat: number, song: Progression): Note[] {
  const pitch = beat === 0 ? CLICK_PITCHES.bar : CLICK_PITCHES.beat;
  const level = beat % beatsPerCount(song.beatsPerBar) === 0 ? 1 : 0.4;
  return Number.isInteger(beat) || isSwung(song) ? [{ voice: CLICK, pitch, at: 0, level }] : [];
}
