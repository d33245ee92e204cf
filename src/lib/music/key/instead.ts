import { parseChord } from '../names/parseChord';
import { chordKey, printName } from '../names/print';
import { everydayNote, pitchClass, pitchMask, spellDegree } from '../notes';
import type { ChordSpec } from '../types';
import { scaleOf, tonicName, type Key } from './findKey';
import { notesOf, standIns, triadUnder } from './simplify';

type Place = { chord: ChordSpec; next: ChordSpec | null; key: Key };
type Rule = (place: Place) => ChordSpec[];

const rootOf = (chord: ChordSpec): string => chord.tones[0].note;
const has = (chord: ChordSpec, degree: string): boolean =>
  chord.tones.some((tone) => tone.degree === degree);
const noteAbove = (note: string, degree: string): string => everydayNote(spellDegree(note, degree));
const isInKey = (notes: number, key: Key): boolean => !(notes & ~scaleOf(key));

function built(root: string, qualities: string[], bass?: string): ChordSpec[] {
  return qualities.flatMap((quality) => {
    const parsed = parseChord(root + quality + (bass ? `/${bass}` : ''));
    return parsed.ok ? parsed.chord : [];
  });
}

/** Those that bring in no note from outside the key. So in C, Fsus2 stays and Fsus4 goes. */
const keepingKey = (others: ChordSpec[], { chord, key }: Place): ChordSpec[] =>
  others.filter((other) => isInKey(notesOf(other) & ~notesOf(chord), key));

const SUSPENDED = ['7sus4', '9sus4', '13sus4'];

/** By the triad under the chord, commonest first. */
const RICHER: Record<string, string[]> = {
  '': ['', 'maj7', '7', 'add9', '6', 'maj9', '9', '13', '7b9', '6/9', ...SUSPENDED],
  m: ['m', 'm7', 'madd9', 'm9', 'm11', 'm6/9', ...SUSPENDED],
  dim: ['m7b5', 'dim7'],
};

/** For a root so many semitones above the tonic, the parallel key's chord: its degree, triad and seventh. */
const BORROWED: Record<'major' | 'minor', Record<number, [string, string, string]>> = {
  major: {
    0: ['1', 'm', 'm7'],
    2: ['2', 'm7b5', 'm7b5'],
    4: ['b3', '', 'maj7'],
    5: ['4', 'm', 'm7'],
    7: ['b7', '', '7'],
    9: ['b6', '', 'maj7'],
    11: ['b7', '', '7'],
  },
  minor: { 0: ['1', '', 'maj7'], 2: ['2', 'm', 'm7'], 5: ['4', '', '7'], 7: ['5', '', '7'] },
};

const RULES = {
  plainer: ({ chord, key }) =>
    standIns(chord, key).flatMap(({ name, isPlainer }) => (isPlainer ? built(name, ['']) : [])),

  richer(place) {
    const { chord, key } = place;
    const notes = notesOf(chord) | pitchMask([chord.bass ?? chord.root]);
    const fuller = built(
      rootOf(chord),
      RICHER[triadUnder(chord, key)],
      chord.bassTone?.note,
    ).filter((other) => notesOf(other) !== notes && !(notes & ~notesOf(other)));
    // G13 has the 4th among its notes, but is played with the 3rd.
    const alike = fuller.filter((other) => has(other, '4') || !has(chord, '4'));
    return keepingKey(alike, place).slice(0, 3);
  },

  relative({ chord, key }) {
    const triad = triadUnder(chord, key);
    if (triad === 'dim') return [];
    const hasSeventh = has(chord, '7') || has(chord, 'b7');
    const others = triad
      ? built(noteAbove(rootOf(chord), 'b3'), hasSeventh ? ['maj7', '7'] : [''])
      : built(noteAbove(rootOf(chord), '6'), [hasSeventh ? 'm7' : 'm']);
    return others.filter((other) => isInKey(notesOf(other), key));
  },

  suspended(place) {
    const { chord } = place;
    if (has(chord, 'b5')) return [];
    return keepingKey(built(rootOf(chord), has(chord, 'b7') ? ['7sus4'] : ['sus4', 'sus2']), place);
  },

  borrowed({ chord, key }) {
    const loan = BORROWED[key.isMinor ? 'minor' : 'major'][pitchClass(chord.root - key.tonic)];
    if (!loan || !isInKey(notesOf(chord), key)) return [];
    const [degree, triad, seventh] = loan;
    const quality = has(chord, '7') || has(chord, 'b7') ? seventh : triad;
    return built(noteAbove(tonicName(key), degree), [quality]);
  },

  // The tonic's dominant is the key's own, and a diminished chord is no place to arrive.
  'secondary dominant': ({ chord, next, key }) =>
    !next || next.root === key.tonic || next.root === chord.root || has(next, 'b5')
      ? []
      : built(noteAbove(rootOf(next), '5'), ['7']),

  // A dominant that falls a fifth shares its 3rd and 7th with the one that falls a semitone.
  tritone({ chord, next, key }) {
    const isFifth = pitchClass(chord.root - key.tonic) === 7 && !has(chord, '7');
    if (!next || !has(chord, '3') || !(has(chord, 'b7') || isFifth)) return [];
    const degree = { 7: 'b2', 1: '5' }[pitchClass(chord.root - next.root)];
    return degree ? built(noteAbove(rootOf(next), degree), ['7']) : [];
  },

  // The bass steps to the next one: from the 3rd or 5th (C/E to F), or down through the 7th (C/B to Am).
  'passing bass'({ chord, next, key }) {
    if (!next || next.root === chord.root || chord.tones.length < 3) return [];
    const goal = next.bass ?? next.root;
    const fallsAThird = [3, 4].includes(pitchClass(chord.root - goal));
    const sevenths = fallsAThird && !has(chord, '7') && !has(chord, 'b7') ? ['7', 'b7'] : [];
    const quality = printName({ root: rootOf(chord), quality: chord.quality }).slice(
      rootOf(chord).length,
    );
    // A 7th in the bass can only fall.
    const own = chord.tones
      .slice(1, 4)
      .filter((tone) => !tone.degree.endsWith('7') || pitchClass(tone.pitchClass - goal) <= 2)
      .map(({ degree }) => degree);
    return [...sevenths, ...own]
      .flatMap((degree) => built(rootOf(chord), [quality], noteAbove(rootOf(chord), degree)))
      .filter(
        ({ bass }) =>
          bass !== null &&
          [1, 2, 10, 11].includes(pitchClass(goal - bass)) &&
          isInKey(pitchMask([bass]) & ~notesOf(chord), key),
      )
      .slice(0, 1);
  },
} satisfies Record<string, Rule>;

export type Reason = keyof typeof RULES;

/** Chords that could stand in this one's place. In C, G7 before C gives G (plainer), Db7 (tritone) and more. */
export function chordsInstead(
  chord: ChordSpec,
  next: ChordSpec | null,
  key: Key,
): { name: string; reason: Reason }[] {
  const seen = new Set([chordKey(chord)]);
  return (Object.keys(RULES) as Reason[]).flatMap((reason) =>
    RULES[reason]({ chord, next, key })
      .filter((other) => !seen.has(chordKey(other)) && seen.add(chordKey(other)))
      .map((other) => ({ name: other.display, reason })),
  );
}
