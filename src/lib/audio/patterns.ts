/** Times are seconds from the start of the bar. The note is damped at `until`. */
export type Note = { pitch: number; at: number; until: number };

export type Bar = { notes: Note[]; seconds: number };

/** The length of the recordings. */
const RING_SECONDS = 3;

/** Strikes the pitches in string order, and lets them ring until `seconds` from the first. */
export function strum(pitches: number[], strumMs: number, seconds = RING_SECONDS): Bar {
  const notes = pitches.map((pitch, order) => ({
    pitch,
    at: (order * strumMs) / 1000,
    until: seconds,
  }));
  return { notes, seconds };
}

/** One strum for a step, quickened if it would otherwise not fit. */
export function chordBar(pitches: number[], strumMs: number, tempoBpm: number, beats: number): Bar {
  const seconds = (beats * 60) / tempoBpm;
  return strum(pitches, Math.min(strumMs, (seconds * 1000) / (2 * pitches.length)), seconds);
}

/** Up the strings and back. Picking a string again ends its first note, as on a guitar. */
export function arpeggio(pitches: number[], arpMs: number): Bar {
  const top = pitches.length - 1;
  const timeOf = (order: number): number => (order * arpMs) / 1000;
  const seconds = timeOf(2 * top) + RING_SECONDS;
  const notes = Array.from({ length: 2 * top + 1 }, (_, order) => ({
    pitch: pitches[top - Math.abs(top - order)],
    at: timeOf(order),
    until: order < top ? timeOf(2 * top - order) : seconds,
  }));
  return { notes, seconds };
}
