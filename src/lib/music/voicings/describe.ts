import { bassOf, toneAt } from '../names/chord';
import { degreeNumber, hasUsualIntervals, plainNoteName, STANDARD_TUNING } from '../notes';
import { bassString, soundingPitches } from '../shapes';
import type { ChordSpec, Family, Voicing } from '../types';
import { isInFamily } from './families';

const INVERSIONS: Record<number, string> = { 3: '1st', 5: '2nd', 7: '3rd' };
const NAMED: [Family, string][] = [
  ['triad', 'triad'],
  ['shell', 'shell'],
  ['drop2', 'drop 2'],
  ['drop3', 'drop 3'],
];

/** The open chord that a movable shape would be at the nut, where the strings are tuned as usual. */
function openChordOf({ frets, baseFret }: Voicing, pitches: readonly number[]): string | undefined {
  const extra = pitches.length - STANDARD_TUNING.length;
  const string = bassString(frets, pitches);
  if (!hasUsualIntervals(pitches) || string < extra || soundingPitches(frets, pitches).length < 4)
    return undefined;
  const letter = plainNoteName(STANDARD_TUNING[string - extra] + frets[string]! - baseFret);
  return /^[CAGED]$/.test(letter) ? letter : undefined;
}

/** What a teacher would call a shape: `['E shape, fret 8']`, `['drop 2', '1st inversion']`. */
export function describeVoicing(
  voicing: Voicing,
  chord: ChordSpec,
  pitches: readonly number[],
): string[] {
  const { frets, baseFret, barres } = voicing;
  const bass = toneAt(chord, Math.min(...soundingPitches(frets, pitches)));
  const isMovable = !frets.includes(0);
  const openChord =
    isMovable &&
    barres.length > 0 &&
    bass.pitchClass === chord.root &&
    openChordOf(voicing, pitches);
  const family = NAMED.find(([own]) => isInFamily(own, voicing, chord, pitches))?.[1];
  const place = isMovable ? `fret ${baseFret}` : 'open strings';
  const kind = openChord
    ? `${openChord} shape, ${place}`
    : isInFamily('open', voicing, chord, pitches)
      ? 'open'
      : (family ?? place);

  if (bass.pitchClass === bassOf(chord)) return [kind];
  const inversion = INVERSIONS[degreeNumber(bass.degree)];
  return [kind, inversion ? `${inversion} inversion` : `${bass.note} in bass`];
}
