import guitar from '@tombatossals/chords-db/lib/guitar.json';
import {
  parseChord,
  pitchClass,
  soundingPitches,
  type ChordSpec,
  type Frets,
} from '../../src/lib/music';
import { STANDARD } from './cases';

export type PublishedShape = { frets: Frets; fingers: (number | null)[] };
export type PublishedChord = { chord: ChordSpec; shapes: PublishedShape[] };

function hasRightNotes(chord: ChordSpec, frets: Frets): boolean {
  const intervals = soundingPitches(frets, STANDARD).map((pitch) => pitchClass(pitch - chord.root));
  const bass = chord.bass === null ? null : pitchClass(chord.bass - chord.root);
  return (
    intervals.every((interval) => chord.intervals.includes(interval) || interval === bass) &&
    chord.required.every((interval) => intervals.includes(interval))
  );
}

const entries = Object.values(guitar.chords).flat();

export const publishedShapeCount = entries.flatMap((entry) => entry.positions).length;

/** chords-db, less the shapes that sound a foreign note or lack a tone that their name states. */
export const publishedChords: PublishedChord[] = entries.flatMap(({ key, suffix, positions }) => {
  // Its "alt" chords are major triads with a flat fifth.
  const parsed = parseChord(key + (suffix === 'alt' ? '(b5)' : suffix));
  if (!parsed.ok) return [];
  const shapes = positions
    .map(({ frets, fingers, baseFret }) => ({
      frets: frets.map((fret) => (fret < 0 ? null : fret && fret + baseFret - 1)),
      fingers: fingers.map((finger, string) => (frets[string] < 0 ? null : finger)),
    }))
    .filter(({ frets }) => hasRightNotes(parsed.chord, frets));
  return shapes.length > 0 ? [{ chord: parsed.chord, shapes }] : [];
});
