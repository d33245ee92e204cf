import { beatsPerCount, TEMPO_RANGE, withFields } from '../../music';
import { clamp, type Range } from '../ranges';
import type { Progression } from '../schema';

type Paced = Pick<Progression, 'tempoBpm' | 'beatsPerBar'>;

/** The tempo as sheets give it, which in 6/8, 9/8 and 12/8 counts dotted quarters. */
export const tempoOf = ({ tempoBpm, beatsPerBar }: Paced): number =>
  Math.round((100 * tempoBpm) / beatsPerCount(beatsPerBar)) / 100;

export function tempoRange({ beatsPerBar }: Paced): Range {
  return { min: Math.ceil(TEMPO_RANGE.min / beatsPerCount(beatsPerBar)), max: TEMPO_RANGE.max };
}

export function withTempo(song: Progression, tempo: number): Progression {
  const count = beatsPerCount(song.beatsPerBar);
  const tempoBpm = clamp(Math.round(tempo * count), {
    min: TEMPO_RANGE.min,
    max: TEMPO_RANGE.max * count,
  });
  return withFields(song, { tempoBpm });
}

/** "80 BPM" */
export const tempoLabel = (song: Paced): string => `${Math.round(tempoOf(song))} BPM`;

/** A longer pause starts the tapping afresh. */
const LONGEST_TAP_MS = 2500;
const TAPS_AVERAGED = 6;

/** The times of the taps that count, with a new one. */
export function withTap(taps: number[], now: number): number[] {
  return now - (taps.at(-1) ?? -Infinity) > LONGEST_TAP_MS
    ? [now]
    : [...taps, now].slice(-TAPS_AVERAGED);
}

/** Null until there are two taps. */
export const tappedTempo = (taps: number[]): number | null =>
  taps.length < 2 ? null : Math.round((60_000 * (taps.length - 1)) / (taps.at(-1)! - taps[0]));
