import { everydayNote, fifthsFromC, noteAtFifths, pitchClass, pitchMask } from '../notes';
import type { ChordSpec } from '../types';

/** `written` is the tonic as a song spells it, which tells Gb major from F# major. */
export type Key = { tonic: number; isMinor: boolean; written?: string };

export const TRIADS = ['major', 'minor', 'dim'] as const;
type Triad = (typeof TRIADS)[number];

/** How well each triad fits a key, by its root's semitones above the tonic. Borrowed chords count a little. */
const AT_HOME: Record<'major' | 'minor', Record<Triad, Record<number, number>>> = {
  major: {
    major: { 0: 1, 5: 1, 7: 1, 2: 0.4, 4: 0.4, 9: 0.3, 10: 0.5 },
    minor: { 2: 1, 4: 1, 9: 1, 5: 0.3 },
    dim: { 11: 1 },
  },
  minor: {
    major: { 3: 0.9, 7: 1, 8: 0.9, 10: 0.9, 5: 0.4 },
    minor: { 0: 1, 5: 1, 7: 0.9 },
    dim: { 2: 1 },
  },
};
const TONIC_POINTS = { share: 0.4, first: 0.15, last: 0.15 };

/** The flattest spelling of a root, in fifths from the key signature. So the key of C has Gb, but F#m. */
const FLATTEST_ROOT: Record<Triad, number> = { major: -6, minor: -3, dim: -2 };

const MAX_ACCIDENTALS = 7;

export function triadOf({ intervals }: ChordSpec): Triad {
  if (!intervals.includes(3) || intervals.includes(4)) return 'major';
  return intervals.includes(6) && !intervals.includes(7) ? 'dim' : 'minor';
}

/** The key that best explains a song: C Am F G is in C. Needs at least one chord. */
export function findKey(chords: ChordSpec[]): Key {
  const counts = new Map<ChordSpec, number>();
  for (const chord of chords) counts.set(chord, (counts.get(chord) ?? 0) + 1);

  function fit({ tonic, isMinor }: Key): number {
    const mode = isMinor ? 'minor' : 'major';
    const isTonic = (chord: ChordSpec): number =>
      Number(chord.root === tonic && triadOf(chord) === mode);
    let sum = 0;
    counts.forEach((count, chord) => {
      const atHome = AT_HOME[mode][triadOf(chord)][pitchClass(chord.root - tonic)] ?? 0;
      sum += count * (atHome + isTonic(chord) * TONIC_POINTS.share);
    });
    return (
      sum / chords.length +
      isTonic(chords[0]) * TONIC_POINTS.first +
      isTonic(chords.at(-1)!) * TONIC_POINTS.last
    );
  }

  // Keys are tried upwards from the first chord's root, so that a transposed song breaks a tie the same way.
  const keys = Array.from({ length: 24 }, (_, at) => ({
    tonic: (chords[0].root + (at >> 1)) % 12,
    isMinor: at % 2 === 1,
  }));
  const fits = keys.map(fit);
  return keys[fits.indexOf(Math.max(...fits))];
}

/** A pitch class as fifths above C, and no fewer than `lowest`. So pitch 6 is F# (6) from -5, but Gb (-6) from -6. */
const fifthsOf = (pitch: number, lowest: number): number => lowest + pitchClass(7 * pitch - lowest);

/** The key, spelled as the first of these chords that is its own. */
export function keyAsWritten(key: Key, chords: ChordSpec[]): Key {
  const mode = key.isMinor ? 'minor' : 'major';
  const own = chords.find((chord) => chord.root === key.tonic && triadOf(chord) === mode);
  const spelled = { ...key, written: own?.tones[0].note };
  return signatureOf(spelled) === signatureOf(key) ? key : spelled;
}

/** The key signature: 2 is two sharps, and -1 is one flat. Most players write F# major and Eb minor, not Gb and D#m. */
export function signatureOf({ tonic, isMinor, written }: Key): number {
  const own = written ? fifthsFromC(written) - (isMinor ? 3 : 0) : Infinity;
  if (Math.abs(own) <= MAX_ACCIDENTALS) return own;
  return isMinor ? fifthsOf(tonic + 3, -6) : fifthsOf(tonic, -5);
}

/** `'Eb'`, `'F#m'` */
export const tonicName = (key: Key): string =>
  noteAtFifths(signatureOf(key) + (key.isMinor ? 3 : 0));

export function keyName(key: Key): string {
  return tonicName(key) + (key.isMinor ? 'm' : '');
}

export function moveKey(key: Key, semitones: number): Key {
  const tonic = pitchClass(key.tonic + semitones);
  return tonic === key.tonic ? key : { tonic, isMinor: key.isMinor };
}

const rootFifths = (root: number, triad: Triad, key: Key): number =>
  fifthsOf(root, signatureOf(key) + FLATTEST_ROOT[triad]);

/** How a key spells `root` as the root of a chord of this kind. */
export const rootInKey = (root: number, chord: ChordSpec, key: Key): string =>
  everydayNote(noteAtFifths(rootFifths(root, triadOf(chord), key)));

/** An offered triad's root, in fifths from C. No numeral is flatter than bV, so E minor has C#, not Db. */
export const offeredRoot = (root: number, triad: Triad, key: Key): number =>
  rootFifths(root, key.isMinor && triad === 'major' ? 'minor' : triad, key);

const QUALITIES: Record<Triad, string> = { major: '', minor: 'm', dim: 'dim' };

/** The name that a key gives a triad. */
export const triadInKey = (root: number, triad: Triad, key: Key): string =>
  everydayNote(noteAtFifths(offeredRoot(root, triad, key))) + QUALITIES[triad];

/** Triads as semitones above the tonic, with an m for a minor one. */
const triadsAt = (places: string, key: Key): string[] =>
  places
    .split(' ')
    .map((place) =>
      triadInKey(key.tonic + parseInt(place), place.endsWith('m') ? 'minor' : 'major', key),
    );

/** G major has G C D Em Am Bm. */
export const chordsOfKey = (key: Key): string[] =>
  triadsAt(key.isMinor ? '0m 5m 7 3 8 10' : '0 5 7 9m 2m 4m', key);

/** What songs most often take from the other mode. G major takes Cm F Eb Bb. */
export const borrowedChords = (key: Key): string[] =>
  triadsAt(key.isMinor ? '5 2m 0 1' : '5m 10 8 3', key);

/** The key's notes as a set of pitch classes. */
export const scaleOf = ({ tonic, isMinor }: Key): number =>
  pitchMask([0, 2, 4, 5, 7, 9, 11], tonic + (isMinor ? 3 : 0));
