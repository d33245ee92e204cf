import { toneAt, withPlainNotes } from '../names/chord';
import { parseChord } from '../names/parseChord';
import { printName } from '../names/print';
import { everydayNote, octaveOf, pitchClass } from '../notes';
import { soundingPitches } from '../shapes';
import type { ChordSpec, Voicing } from '../types';

export const topOf = ({ frets }: Voicing, pitches: readonly number[]): number =>
  Math.max(...soundingPitches(frets, pitches));

export const hasNote = ({ intervals, root, bass }: ChordSpec, pitch: number): boolean =>
  intervals.includes(pitchClass(pitch - root)) || pitchClass(pitch) === bass;

/** A pitch as the chord spells it: 68 is G#4 in E, and Ab4 in Fm. */
export function pitchNameIn(chord: ChordSpec, pitch: number): string {
  return everydayNote(toneAt(withPlainNotes(chord), pitch).note) + octaveOf(pitch);
}

/** The chords that one more note might make of this one, in the order that they are tried. */
export function richerChords(chord: ChordSpec): ChordSpec[] {
  const { quality, tones, bassTone } = chord;
  const has = (degree: string): boolean => tones.some((tone) => tone.degree === degree);
  const isAltered = has('b9') || has('#9');
  const isOddTriad = tones.length === 3 && (has('b5') || has('#5'));
  // Charts alter the 9th and 13th only of a dominant chord, and raise the 11th only over a major 3rd.
  const extras = [
    ...(isAltered || isOddTriad || quality.includes('add') ? [] : ['add9', 'add11']),
    ...(has('3') && !has('6') && !isOddTriad ? ['add#11'] : []),
    ...(has('b7') && !has('b3') ? ['b9', '#9', 'b13'] : []),
  ];
  const qualities = [
    ...['', 'm', 'sus2', 'sus4', 'm(maj7)', 'm7b5', '6/9', 'm6/9', '9', 'maj9'],
    ...['9', '11', '13'].map((highest) => quality.replace(/7|9|11/, highest)),
    ...['7', '6', 'maj7'].map((next) => quality.replace(/^\D*?(?=sus|add|$)/, `$&${next}`)),
    ...extras.map((tone) => quality + (has('7') || has('b7') ? tone.replace('add#', '#') : tone)),
  ];
  return [...new Set(qualities)].flatMap((richer) => {
    const parsed = parseChord(
      printName({ root: tones[0].note, quality: richer, bass: bassTone?.note }),
    );
    return parsed.ok && parsed.chord.root === chord.root ? parsed.chord : [];
  });
}

/** The chord with one more note, where that has a name: B over D7 is D13. Pass `richer` to share it between notes. */
export function chordWithNote(
  chord: ChordSpec,
  pitch: number,
  richer = richerChords(chord),
): ChordSpec | null {
  const added = pitchClass(pitch - chord.root);
  const addsOnlyThat = ({ required, intervals }: ChordSpec): boolean =>
    required.includes(added) &&
    required.every((tone) => tone === added || chord.intervals.includes(tone)) &&
    chord.intervals.every((tone) => intervals.includes(tone) || chord.implied.includes(tone));
  return richer.find(addsOnlyThat) ?? null;
}
