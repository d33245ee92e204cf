import type { Body } from '../song/body';
import type { Style, Voicing } from '../types';

export const PATTERNS = ['chord', 'beat', 'downUp', 'picking', 'own'] as const;
export type Pattern = (typeof PATTERNS)[number];

/** How a song is played. Only our own text says so. */
export type Playing = {
  style: Style;
  pattern: Pattern;
  /** The player's own bar of downs, ups and rests, as in `D.DU.UDU`, or empty. */
  strum: string;
  swing: boolean;
  /** The key of its shapes, as in `Eb` or `F#m`, if the player chose one. Otherwise it is empty. */
  key: string;
  scrollSpeed: number;
};

export const STRUM = /^[DU.]{0,48}$/;
export const KEY_NAME = /^(?:[A-G][#b]?m?)?$/;

/** A song as text gives it: its body, and those details that the text states. */
export type WrittenSong = Body &
  Partial<Playing> & {
    title?: string;
    artist?: string;
    capo?: number;
    /** In 6/8, 9/8 and 12/8 it counts dotted quarters. */
    tempo?: number;
    /** The tuning that its shapes are for. */
    pitches?: readonly number[];
    beatsPerBar: number;
    /** Text above or below the song, such as a strumming hint. */
    notes?: string;
  };

export type ChartStep = {
  /** Null is silence, written N.C. */
  name: string | null;
  beats: number;
  /** The section that starts here. */
  section?: string;
  /** What is sung from this chord up to the next, with its line ends. */
  words?: string;
  /** It comes from a repeat, a recall or a bare heading, so the text has no chord here. */
  implied?: boolean;
  /** From a ChordPro `{define}`. */
  shape?: Voicing;
};

/** What `readChart` gives: the song, and its chords in playing order as a plain list. */
export type Chart = WrittenSong & { steps: ChartStep[] };

/** Something that looked meant for the chart, and is not in it. Lines count from 1. */
export type Unread = { line: number; token: string; error: string };

export const SILENCE = 'N.C.';
/** Of our own ChordPro. Files that name none are version 1. */
export const CHORDPRO_VERSION = 2;
/** Bars that are typed or repeated fill a line up to this many. */
export const BARS_A_LINE = 4;

/** The beats in one count of the tempo: 6/8, 9/8 and 12/8 go in threes. */
export const beatsPerCount = (beatsPerBar: number): number =>
  beatsPerBar > 3 && beatsPerBar % 3 === 0 ? 3 : 1;

/** "4/4", "6/8" */
export const timeLabel = (beatsPerBar: number): string =>
  `${beatsPerBar}/${beatsPerCount(beatsPerBar) > 1 ? 8 : 4}`;
