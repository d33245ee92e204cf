import { parseChord } from '../names/parseChord';
import { notePitchClass, pitchMask, spellDegree } from '../notes';
import type { ChordSpec } from '../types';

// Commonest first, since that order breaks ties.
const QUALITIES = [
  ...['', 'm', '5', '7', 'm7', 'maj7', 'sus4', 'sus2', 'dim', 'aug', '6', 'm6', 'm7b5', 'dim7'],
  ...['7sus4', 'add9', 'madd9', '9', 'm9', 'maj9', '6/9', 'm6/9', '7#9', '7b9', '7#5', '7b5'],
  ...['m(maj7)', '11', 'm11', '13', 'm13', 'maj13', 'maj11', '9sus4', '13sus4', '7sus2'],
  ...['add11', 'madd11', '(b5)', 'maj7#11', 'maj7b5', 'maj7#5', '9b5', '9#5', '9#11', '7#11'],
  ...['7b13', '13b9', '13#11', '7#5#9', '7#5b9', '7b5b9', 'm9b5', 'maj9#11', '7sus4b9'],
  ...['m(maj9)', 'm(maj11)', 'm(maj7)b5'],
  ...['add9(add11)', 'madd9add11', '6add11', '7add11', 'add#11'],
];

const TRIADS = ['', 'm', 'dim', 'aug'];

// Each root as the key with fewer accidentals spells it.
const MAJOR_ROOTS = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const MINOR_ROOTS = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'];

/** A chord quality. `allowed` and `required` have a bit for each interval, and `chords` is a cache by root. */
export type Template = {
  order: number;
  allowed: number;
  required: number;
  complexity: number;
  isTriad: boolean;
  isMinor: boolean;
  chords: Record<string, ChordSpec>;
};

function knownChord(name: string): ChordSpec {
  const parsed = parseChord(name);
  if (!parsed.ok) throw new Error(`${name}: ${parsed.error}`);
  return parsed.chord;
}

function toTemplate(quality: string, order: number): Template {
  const onC = knownChord(`C${quality}`);
  const { intervals, required, implied, tones } = onC;
  const degrees = tones.map((tone) => tone.degree);
  const colours = degrees.filter((degree) => /^(2|4|[b#](5|9|11|13))$/.test(degree)).length;
  const stated = intervals.length - implied.length;
  return {
    order,
    allowed: pitchMask(intervals),
    required: pitchMask(required),
    complexity: Math.max(0, stated - 3) + colours,
    isTriad: TRIADS.includes(quality),
    isMinor: degrees.includes('b3'),
    chords: { C: onC },
  };
}

// Built on first use, to keep it out of the app's launch.
let templates: Template[] | undefined;

/** Every quality that Identify can name, as the parser defines it. */
export function allTemplates(): Template[] {
  return (templates ??= QUALITIES.map(toTemplate));
}

export function usualRoot(root: number, template: Template): string {
  return (template.isMinor ? MINOR_ROOTS : MAJOR_ROOTS)[root];
}

/** The same chord on another root, which is much quicker than reading its name. */
function movedTo(rootNote: string, onC: ChordSpec): ChordSpec {
  const root = notePitchClass(rootNote);
  const tones = onC.tones.map(({ degree, pitchClass }) => ({
    degree,
    note: spellDegree(rootNote, degree),
    pitchClass: (root + pitchClass) % 12,
  }));
  return { ...onC, root, tones, display: rootNote + onC.quality };
}

export function chordOn(rootNote: string, { chords }: Template): ChordSpec {
  return (chords[rootNote] ??= movedTo(rootNote, chords.C));
}
