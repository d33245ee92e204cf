import { toneAt } from '../names/chord';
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

/** `kind` is "E shape", "drop 2" or "open", if it has such a name, and `bass` is "root position" or "1st inversion". */
export type Description = { kind?: string; place?: string; bass: string };

/** What a teacher would call a shape. */
export function describeVoicing(
  voicing: Voicing,
  chord: ChordSpec,
  pitches: readonly number[],
): Description {
  const { frets, baseFret, barres } = voicing;
  const bass = toneAt(chord, Math.min(...soundingPitches(frets, pitches)));
  const isMovable = !frets.includes(0);
  const openChord =
    isMovable &&
    barres.length > 0 &&
    bass.pitchClass === chord.root &&
    openChordOf(voicing, pitches);
  const family = NAMED.find(([named]) => isInFamily(named, voicing, chord, pitches))?.[1];
  const isOpen = isInFamily('open', voicing, chord, pitches);
  const inversion = chord.tones.includes(bass) && INVERSIONS[degreeNumber(bass.degree)];
  return {
    kind: openChord ? `${openChord} shape` : isOpen ? 'open' : family,
    place: isOpen ? undefined : isMovable ? `fret ${baseFret}` : 'open strings',
    bass:
      bass.pitchClass === chord.root
        ? 'root position'
        : inversion
          ? `${inversion} inversion`
          : `${bass.note} in bass`,
  };
}
