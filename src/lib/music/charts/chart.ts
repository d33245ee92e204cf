import type { Voicing } from '../types';

export type ChartStep = {
  /** Null is silence, written N.C. */
  name: string | null;
  beats: number;
  /** The section that starts here. */
  section?: string;
  /** From a ChordPro `{define}` that fits the chord. */
  shape?: Voicing;
};

export type Chart = {
  title?: string;
  capo?: number;
  tempo?: number;
  /** The tuning that its shapes are for, if the text gives one. */
  pitches?: readonly number[];
  beatsPerBar: number;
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
