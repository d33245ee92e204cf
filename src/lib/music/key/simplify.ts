import { parseChord } from '../names/parseChord';
import { chordKey, printName } from '../names/print';
import { pitchMask } from '../notes';
import { hasWideBarre } from '../shapes';
import type { ChordSpec, Filters, Voicing } from '../types';
import { bestVoicings } from '../voicings/findVoicings';
import { scaleOf, type Key } from './findKey';

/** What a barre, and a shape up the neck, cost a beginner. Each finger costs 1. */
const [BARRE, UP_THE_NECK] = [3, 2];

/** A shape that scores within this of voicing 1 also counts as a usual shape. */
const AS_USUAL = 0.5;

function hardnessOf(voicing: Voicing | undefined): number {
  if (!voicing) return Infinity;
  const fingers = new Set(voicing.fingers.filter(Boolean)).size;
  return (
    fingers + BARRE * Number(hasWideBarre(voicing)) + UP_THE_NECK * Number(voicing.baseFret > 4)
  );
}

/** A name, with the easiest of its usual shapes. */
export type Simpler = { name: string; voicing: Voicing };

function easiestUsual(
  chord: ChordSpec,
  pitches: readonly number[],
  filters: Partial<Filters>,
): Voicing | undefined {
  const [first, ...others] = bestVoicings(3, chord, pitches, filters);
  const usual = others.filter(({ score }) => score <= first.score + AS_USUAL);
  return [first, ...usual].sort((one, other) => hardnessOf(one) - hardnessOf(other))[0];
}

/** The triad under a chord. A sus chord takes the key's third, so in C, Dsus4 becomes Dm. */
function triadUnder({ root, tones }: ChordSpec, key: Key): string {
  const has = (degree: string): boolean => tones.some((tone) => tone.degree === degree);
  if (has('b3')) return has('b5') ? 'dim' : 'm';
  return has('3') || scaleOf(key) & pitchMask([4], root) ? '' : 'm';
}

/**
 * Chords that can replace this one, easiest first: plainer ones that need no new barre (Cadd9 as C, D/F#
 * as D), and easier ones that add a note of the key (F as Fmaj7). `played` is the shape that it has now.
 */
export function simplerChords(
  chord: ChordSpec,
  played: Voicing | undefined,
  key: Key,
  pitches: readonly number[],
  filters: Partial<Filters> = {},
): Simpler[] {
  if (chord.tones.length < 3) return [];
  const triad = triadUnder(chord, key);
  const sevenths = triad === 'dim' ? ['m7b5'] : triad === 'm' ? ['m7'] : ['7', 'maj7'];
  const notesOf = ({ intervals, root }: ChordSpec): number => pitchMask(intervals, root);
  const offers = [...new Set([triad, ...sevenths, chord.quality])].flatMap((quality) => {
    const name = printName({ root: chord.tones[0].note, quality });
    const parsed = parseChord(name);
    const voicing =
      parsed.ok &&
      chordKey(parsed.chord) !== chordKey(chord) &&
      easiestUsual(parsed.chord, pitches, filters);
    if (!voicing) return [];
    const added = notesOf(parsed.chord) & ~notesOf(chord);
    const gain = hardnessOf(played) - hardnessOf(voicing);
    const isPlainer = (quality === triad || added === 0) && gain > -UP_THE_NECK;
    // A seventh is added only to be rid of a barre or a move up the neck.
    const seventh = added & ~pitchMask(parsed.chord.intervals.slice(0, 3), chord.root);
    return isPlainer || (gain >= BARRE && !(seventh & ~scaleOf(key)))
      ? { name, voicing, gain }
      : [];
  });
  return offers
    .sort((one, other) => other.gain - one.gain)
    .map(({ name, voicing }) => ({ name, voicing }));
}
