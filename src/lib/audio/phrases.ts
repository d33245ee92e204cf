/** A note rings until its `voice` is struck again. `at` is seconds from its phrase's start, and may be negative. */
export type Note = { voice: number; pitch: number; at: number; level?: number };

export type Phrase = {
  notes: Note[];
  seconds: number;
  /** Damps every string first, as a change of chord does. */
  damps?: boolean;
};

/** The metronome's voice. The others are the sounding strings, from the lowest. */
export const CLICK = -1;

/** The length of the recordings. */
const RING_SECONDS = 3;

/** Strikes the given voices in turn. */
export function sweep(pitches: number[], voices: number[], gapMs: number, level?: number): Note[] {
  return voices.map((voice, order) => ({
    voice,
    pitch: pitches[voice],
    at: (order * gapMs) / 1000,
    level,
  }));
}

function ringing(notes: Note[]): Phrase {
  return { notes, seconds: (notes.at(-1)?.at ?? 0) + RING_SECONDS };
}

export function strum(pitches: number[], strumMs: number): Phrase {
  return ringing(sweep(pitches, [...pitches.keys()], strumMs));
}

/** Up the strings and back. */
export function arpeggio(pitches: number[], arpMs: number): Phrase {
  const up = [...pitches.keys()];
  return ringing(sweep(pitches, [...up, ...up.slice(0, -1).reverse()], arpMs));
}

/** How early a phrase's first note is. A strum starts early so that its middle is on the beat. */
export const headStartOf = ({ notes }: Phrase): number =>
  -Math.min(0, ...notes.map(({ at }) => at));
