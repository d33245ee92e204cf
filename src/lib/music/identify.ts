import { toneAt, withBass } from './names/chord';
import { parseChord } from './names/parseChord';
import { MASK_SIZE, pitchClass, pitchMask, plainNoteName } from './notes';
import { soundingPitches } from './shapes';
import type { ChordSpec, Frets } from './types';

export type IdentifyMatch = {
  display: string;
  /** Pitch classes, as are `missing` and `extra`. */
  root: number;
  bass: number;
  missing: number[];
  extra: number[];
  /** 1 is the best. */
  rank: number;
  chord: ChordSpec;
};

const POINTS = {
  missing: -10,
  extra: -5,
  rootInBass: 3,
  slash: -1,
  foreignBass: -2.5,
  omittedFifth: -1,
  omittedThird: -1,
  omittedRoot: -4,
  complexity: -1.5,
  /** Lifts a whole inverted triad over a name with a tone left out: C#m/E, not E6. */
  wholeTriad: 2,
};
const CUT_OFF = -10;
const MAX_MATCHES = 5;

// Commonest first, since that order breaks ties.
const QUALITIES = [
  ...['', 'm', '5', '7', 'm7', 'maj7', 'sus4', 'sus2', 'dim', 'aug', '6', 'm6', 'm7b5', 'dim7'],
  ...['7sus4', 'add9', 'madd9', '9', 'm9', 'maj9', '6/9', 'm6/9', '7#9', '7b9', '7#5', '7b5'],
  ...['m(maj7)', '11', 'm11', '13', 'm13', 'maj13', 'maj11', '9sus4', '13sus4', '7sus2'],
  ...['add11', 'madd11', '(b5)', 'maj7#11', 'maj7b5', 'maj7#5', '9b5', '9#5', '9#11', '7#11'],
  ...['7b13', '13b9', '13#11', '7#5#9', '7#5b9', '7b5b9', 'm9b5', 'maj9#11', '7sus4b9'],
  ...['m(maj9)', 'm(maj11)', 'm(maj7)b5'],
];

// Each root as the key with fewer accidentals spells it.
const MAJOR_ROOTS = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const MINOR_ROOTS = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'];

const [ROOT, THIRDS, FIFTH] = [pitchMask([0]), pitchMask([3, 4]), pitchMask([7])];

/** A quality as bit sets of intervals, with the chords that have been spelled from it by root. */
type Template = {
  quality: string;
  order: number;
  allowed: number;
  required: number;
  complexity: number;
  isTriad: boolean;
  isMinor: boolean;
  chords: ChordSpec[];
};

function knownChord(name: string): ChordSpec {
  const parsed = parseChord(name);
  if (!parsed.ok) throw new Error(`${name}: ${parsed.error}`);
  return parsed.chord;
}

function toTemplate(quality: string, order: number): Template {
  const { intervals, required, implied, tones } = knownChord(`C${quality}`);
  const degrees = tones.map((tone) => tone.degree);
  const colours = degrees.filter((degree) => /^(2|4|[b#](5|9|11|13))$/.test(degree)).length;
  const stated = intervals.length - implied.length;
  return {
    quality,
    order,
    allowed: pitchMask(intervals),
    required: pitchMask(required),
    complexity: Math.max(0, stated - 3) + colours,
    isTriad: intervals.length === 3 && degrees[1].endsWith('3'),
    isMinor: degrees.includes('b3'),
    chords: [],
  };
}

// Built on first use, to keep it out of the app's launch.
let templates: Template[] | undefined;

type Reading = { template: Template; root: number; missing: number; extra: number; score: number };

function readFromRoot(root: number, sounding: number, bass: number, readings: Reading[]): void {
  const notes = ((sounding >> root) | (sounding << (12 - root))) & 0xfff;
  const bassBit = 1 << pitchClass(bass - root);
  const base =
    (root === bass ? POINTS.rootInBass : POINTS.slash) + (notes & ROOT ? 0 : POINTS.omittedRoot);
  const all = (templates ??= QUALITIES.map(toTemplate));
  for (let at = 0; at < all.length; at++) {
    const template = all[at];
    const missing = template.required & ~notes;
    if (MASK_SIZE[missing] > 1) continue;
    const { allowed } = template;
    const extra = notes & ~allowed & ~bassBit;
    const omitted = allowed & ~notes & ~missing;
    let score = base + MASK_SIZE[missing] * POINTS.missing + MASK_SIZE[extra] * POINTS.extra;
    if (score <= CUT_OFF) continue;
    const hasForeignBass = !(allowed & bassBit);
    // A rootless name is only worth showing for a full shape that keeps the chord's third.
    if (omitted & ROOT && (MASK_SIZE[notes & allowed] < 4 || !(notes & allowed & THIRDS))) continue;
    // Over a foreign bass a chord must be whole, and a third under a power chord makes a triad.
    if (
      hasForeignBass &&
      (omitted & (ROOT | FIFTH) || (allowed === (ROOT | FIFTH) && bassBit & THIRDS))
    )
      continue;
    score += template.complexity * POINTS.complexity;
    if (hasForeignBass) score += POINTS.foreignBass;
    if (omitted & FIFTH) score += POINTS.omittedFifth;
    if (omitted & THIRDS) score += POINTS.omittedThird;
    if (template.isTriad && notes === allowed) score += POINTS.wholeTriad;
    if (!(missing | extra) || score > CUT_OFF)
      readings.push({ template, root, missing, extra, score });
  }
}

const isExact = (reading: Reading): number => Number(!(reading.missing | reading.extra));

function pitchClassesOf(intervalMask: number, root: number): number[] {
  const found: number[] = [];
  for (let interval = 0; intervalMask >> interval; interval++) {
    if ((intervalMask >> interval) & 1) found.push((root + interval) % 12);
  }
  return found;
}

function toMatch(
  { template, root, missing, extra }: Reading,
  bass: number,
  rank: number,
): IdentifyMatch {
  const rootNote = (template.isMinor ? MINOR_ROOTS : MAJOR_ROOTS)[root];
  const plain = (template.chords[root] ??= knownChord(rootNote + template.quality));
  // Charts write Cdim7/A, not Cdim7/Bbb.
  const { note } = toneAt(plain, bass);
  const chord =
    bass === root ? plain : withBass(plain, note.length > 2 ? plainNoteName(bass) : note);
  return {
    display: chord.display,
    root,
    bass,
    missing: pitchClassesOf(missing, root),
    extra: pitchClassesOf(extra, root),
    rank,
    chord,
  };
}

/** The best five names for a shape, exact ones first: `x02210` is Am, then C6/A. */
export function identifyShape(frets: Frets, pitches: readonly number[]): IdentifyMatch[] {
  const sounding = soundingPitches(frets, pitches);
  const notes = pitchMask(sounding);
  if (MASK_SIZE[notes] < 2) return [];
  const bass = pitchClass(Math.min(...sounding));

  const readings: Reading[] = [];
  for (let root = 0; root < 12; root++) readFromRoot(root, notes, bass, readings);
  return readings
    .sort(
      (one, other) =>
        isExact(other) - isExact(one) ||
        other.score - one.score ||
        one.template.order - other.template.order ||
        one.root - other.root,
    )
    .slice(0, MAX_MATCHES)
    .map((reading, index) => toMatch(reading, bass, index + 1));
}
