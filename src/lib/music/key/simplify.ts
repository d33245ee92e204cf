import { parseChord } from '../names/parseChord';
import { chordKey, printName } from '../names/print';
import { pitchMask } from '../notes';
import { hasWideBarre, spanOf } from '../shapes';
import type { ChordSpec, Voicing } from '../types';
import { scaleOf, type Key } from './findKey';

/** What makes a shape hard for a beginner. Each finger costs 1. */
export const HARDNESS = { barre: 3, upTheNeck: 2, stretch: 1 };

export function hardnessOf(voicing: Voicing | null): number {
  if (!voicing) return Infinity;
  return (
    new Set(voicing.fingers.filter(Boolean)).size +
    HARDNESS.barre * Number(hasWideBarre(voicing)) +
    HARDNESS.upTheNeck * Number(voicing.baseFret > 4) +
    HARDNESS.stretch * Number(spanOf(voicing.frets) >= 3)
  );
}

export const notesOf = ({ intervals, root }: ChordSpec): number => pitchMask(intervals, root);

/** The chord's root with each of these qualities, and no slash bass. */
const onRootOf = (chord: ChordSpec, qualities: string[]): ChordSpec[] =>
  [...new Set(qualities)].flatMap((quality) => {
    const parsed = parseChord(printName({ root: chord.tones[0].note, quality }));
    return parsed.ok ? parsed.chord : [];
  });

/** The triad under a chord. A sus chord takes the key's third, so in C, Dsus4 becomes Dm. */
export function triadUnder({ root, tones }: ChordSpec, key: Key): string {
  const has = (degree: string): boolean => tones.some((tone) => tone.degree === degree);
  if (has('b3')) return has('b5') ? 'dim' : 'm';
  return has('3') || scaleOf(key) & pitchMask([4], root) ? '' : 'm';
}

/**
 * Chords that can replace this one: plainer ones (Cadd9 as C, D/F# as D, G7#5 as G7), and those that add a seventh
 * of the key (F as Fmaj7).
 */
export function standIns(chord: ChordSpec, key: Key): { name: string; isPlainer: boolean }[] {
  if (chord.tones.length < 3) return [];
  const triad = triadUnder(chord, key);
  const sevenths = triad === 'dim' ? ['m7b5'] : triad === 'm' ? ['m7'] : ['7', 'maj7'];
  return onRootOf(chord, [triad, ...sevenths, chord.quality]).flatMap((other) => {
    const added = notesOf(other) & ~notesOf(chord);
    const seventh = added & ~pitchMask(other.intervals.slice(0, 3), chord.root);
    const isPlainer = seventh === 0;
    return chordKey(other) !== chordKey(chord) && (isPlainer || !(seventh & ~scaleOf(key)))
      ? { name: other.display, isPlainer }
      : [];
  });
}

/** What a plain triad may become, plainest first. */
const COLOURS = [
  ['', 'add9', 'sus4'],
  ['m', 'm7', 'm7add11'],
];

/**
 * A triad of the key, coloured to hold the first and fifth notes of the key's major scale. Those can
 * then ring through every chord: in G, C is Cadd9 and D is Dsus4. Null if the chord is best left alone.
 */
export function ringingName(chord: ChordSpec, key: Key): string | null {
  const isInKey = (other: ChordSpec): boolean => !(notesOf(other) & ~scaleOf(key));
  if (chord.bass !== null || !isInKey(chord)) return null;
  const held = pitchMask([0, 7], key.tonic + (key.isMinor ? 3 : 0));
  const colours = COLOURS.map((qualities) => onRootOf(chord, qualities)).find(
    ([triad]) => notesOf(triad) === notesOf(chord),
  );
  const ringing = colours?.find((other) => isInKey(other) && !(held & ~notesOf(other)));
  return ringing && notesOf(ringing) !== notesOf(chord) ? ringing.display : null;
}
