import type { Voicing } from '../types';

export type ChartStep = {
  /** Null is silence, written N.C. */
  name: string | null;
  beats: number;
  /** The section that starts here. */
  section?: string;
  /** What is sung from this chord up to the next, with its line ends. */
  words?: string;
  /** How many characters of `words` come before the chord, where it opens a section in mid-line. */
  pickup?: number;
  /** Written out from a repeat, a recall or a bare heading, so the text has no chord here. */
  implied?: boolean;
  /** From a ChordPro `{define}`. */
  shape?: Voicing;
  /** The definition gave the fingers too. */
  ownFingers?: boolean;
};

export type Chart = {
  title?: string;
  capo?: number;
  /** In 6/8, 9/8 and 12/8 it counts dotted quarters. */
  tempo?: number;
  /** The tuning that its shapes are for, if the text gives one. */
  pitches?: readonly number[];
  beatsPerBar: number;
  /** Text that is not sung: the artist, a strumming hint, a remark. */
  notes?: string;
  steps: ChartStep[];
};

/** Something that looked meant for the chart, and is not in it. Lines count from 1. */
export type Unread = { line: number; token: string; error: string };

export const SILENCE = 'N.C.';
export const MAX_STEPS = 1000;
export const MAX_TEXT_LENGTH = 200_000;
export const TEMPO_RANGE = { min: 40, max: 200 };
export const BAR_RANGE = { min: 2, max: 12 };
/** A step's length. Half beats come from bars with more chords than beats. */
export const BEATS_RANGE = { min: 0.5, max: 64 };

/** The beats in one count of the tempo: 6/8, 9/8 and 12/8 go in threes. */
export const beatsPerCount = (beatsPerBar: number): number =>
  beatsPerBar > 3 && beatsPerBar % 3 === 0 ? 3 : 1;

/** "4/4", "6/8" */
export const timeLabel = (beatsPerBar: number): string =>
  `${beatsPerBar}/${beatsPerCount(beatsPerBar) > 1 ? 8 : 4}`;

/** The bars on a line of written text, by which an edited line is also known again. */
export const BARS_A_LINE = 4;
