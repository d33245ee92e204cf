import {
  degreeInterval,
  degreeNumber,
  everydayNote,
  notePitchClass,
  pitchClass,
  pitchMask,
  plainDegree,
  plainNoteName,
  spellDegree,
} from '../notes';
import type { ChordSpec, Tone } from '../types';
import type { Formula, Need } from './formula';

/** The chord's name for a pitch: its own tone, its slash bass, or else the plainest spelling. */
export function toneAt(chord: ChordSpec, pitch: number): Tone {
  const wanted = pitchClass(pitch);
  const found = chord.tones.find((tone) => tone.pitchClass === wanted);
  if (found) return found;
  if (chord.bassTone?.pitchClass === wanted) return chord.bassTone;
  const degree = plainDegree(wanted - chord.root);
  const note = everydayNote(spellDegree(chord.tones[0].note, degree));
  return { degree, note, pitchClass: wanted };
}

/** The pitch class that the name asks for in the bass. */
export function bassOf({ bass, root }: ChordSpec): number {
  return bass ?? root;
}

/** The chord without double accidentals, as charts write Cdim7/A and not Cdim7/Bbb. */
export function withPlainNotes(chord: ChordSpec): ChordSpec {
  const plain = (tone: Tone): Tone =>
    tone.note.length > 2 ? { ...tone, note: plainNoteName(tone.pitchClass) } : tone;
  return { ...chord, tones: chord.tones.map(plain) };
}

/** The chord, with its notes named as `model` names them. */
export function spelledLike(chord: ChordSpec, model: ChordSpec): ChordSpec {
  const tones = chord.tones.map((tone) => ({ ...tone, note: toneAt(model, tone.pitchClass).note }));
  return { ...chord, tones };
}

/** Whether these pitches are the chord: all that it needs, over its bass, and nothing else. */
export function soundsChord(pitches: readonly number[], chord: ChordSpec): boolean {
  const { root, bass, intervals, required, anyOf } = chord;
  const notes = pitchMask(pitches);
  const allowed = pitchMask(intervals, root) | (bass === null ? 0 : 1 << bass);
  const hasBass = bass === null || pitchClass(Math.min(...pitches)) === bass;
  const isAltered = anyOf.length === 0 || !!(notes & pitchMask(anyOf, root));
  return hasBass && isAltered && !(notes & ~allowed) && !(pitchMask(required, root) & ~notes);
}

/** Spells a formula on a root: `'Eb'` and `'m7'` give Eb Gb Bb Db. */
export function spellChord(rootNote: string, quality: string, formula: Formula): ChordSpec {
  const root = notePitchClass(rootNote);
  const chord: ChordSpec = {
    root,
    quality,
    intervals: [],
    required: [],
    optional: [],
    implied: [],
    anyOf: [],
    tones: [],
    bass: null,
    bassTone: null,
    display: rootNote + quality,
  };

  // Two degrees can be one pitch (b5 and #11). The required one names it.
  const byInterval = new Map<number, [string, Need]>();
  for (const [degree, need] of formula) {
    const interval = degreeInterval(degree);
    if (byInterval.get(interval)?.[1] !== 'required') byInterval.set(interval, [degree, need]);
  }
  const ascending = [...byInterval].sort(
    ([one, [oneDegree]], [other, [otherDegree]]) =>
      degreeNumber(oneDegree) - degreeNumber(otherDegree) || one - other,
  );
  for (const [interval, [degree, need]] of ascending) {
    const note = spellDegree(rootNote, degree);
    chord.tones.push({ degree, note, pitchClass: pitchClass(root + interval) });
    chord.intervals.push(interval);
    chord[need].push(interval);
    if (need === 'implied' || need === 'anyOf') chord.optional.push(interval);
  }
  // C7b9alt states its alteration, so it needs no second one.
  if (chord.anyOf.length < 4) chord.anyOf = [];
  return chord;
}

export function withBass(chord: ChordSpec, note: string): ChordSpec {
  const bass = notePitchClass(note);
  const bassTone = { ...toneAt(chord, bass), note };
  return { ...chord, bass, bassTone, display: `${chord.display}/${note}` };
}
