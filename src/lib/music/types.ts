/** One entry a string, lowest string first: null is muted and 0 is open. */
export type Frets = readonly (number | null)[];

/** A chord tone in ASCII, such as `{ degree: 'b3', note: 'Eb', pitchClass: 3 }`. */
export type Tone = { degree: string; note: string; pitchClass: number };

export type ChordSpec = {
  /** Pitch class, with C as 0. */
  root: number;
  /** The name between its root and its bass. */
  quality: string;
  /** Semitones above the root, 0 to 11, as are the next four lists. */
  intervals: number[];
  required: number[];
  optional: number[];
  /** The optional tones that only come with a higher extension, like the 11th of C13. */
  implied: number[];
  /** If it has any, at least one must sound: the altered 5ths and 9ths of an alt chord. */
  anyOf: number[];
  /** The chord's own tones, root first. A slash bass may lie outside them. */
  tones: Tone[];
  /** Pitch class of the slash bass. */
  bass: number | null;
  bassTone: Tone | null;
  display: string;
};

/** 5 is the thumb. */
export type Finger = 1 | 2 | 3 | 4 | 5;

export type Barre = { fret: number; fromString: number; toString: number };

export type Voicing = {
  frets: Frets;
  /** 0 on an open string and null on a muted one. */
  fingers: (Finger | 0 | null)[];
  barres: Barre[];
  /** The lowest fretted fret, or 0. */
  baseFret: number;
  /** Lower is better. */
  score: number;
};

export type Family = 'open' | 'easy' | 'movable' | 'triad' | 'shell' | 'drop2' | 'drop3';

/** All that describes a search for voicings, beside the chord and the tuning. */
export type Filters = {
  minFret: number;
  maxFret: number;
  maxStretch: number;
  rootInBass: boolean;
  family: Family | null;
  /** The lowest and highest string that may sound, counted like `Frets`. */
  strings: readonly [number, number] | null;
  /** Pitch class of the lowest note. */
  bass: number | null;
  /** The highest note, as a MIDI pitch. */
  top: number | null;
  /** The thumb may fret the lowest string. */
  thumb: boolean;
  /** The player's starred shapes for this tuning, latest first. */
  mine: readonly MyShape[];
  /** What earlier searches found, for a caller that voices many songs. It changes no result. */
  searches?: Map<string, Voicing[]>;
};

export type MyShape = { chord: ChordSpec; voicing: Voicing };

export const STYLES = ['familiar', 'first', 'easy', 'ringing', 'barre', 'jazz', 'closest'] as const;
export type Style = (typeof STYLES)[number];
