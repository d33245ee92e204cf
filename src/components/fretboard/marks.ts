import type { LabelMode } from '../../lib/model/ranges';
import { stringName } from '../../lib/model/tuningRules';
import {
  bassString,
  fingerName,
  pitchClass,
  soundingPitches,
  spellTogether,
  toneAt,
  type Barre,
  type ChordSpec,
  type Frets,
  type Voicing,
} from '../../lib/music';

/** A voicing, or frets that have no fingering. */
export type Drawn = { frets: Frets; fingers?: Voicing['fingers']; barres?: Barre[] };

/** What one string shows. A null fret is muted. */
export type Mark = {
  string: number;
  fret: number | null;
  label: string;
  /** What the label is, since a note's name stands in for a degree or finger that is unknown. */
  mode: LabelMode;
  isRoot: boolean;
  isBass: boolean;
};

export function hasTone({ tones, bass }: ChordSpec, pitch: number): boolean {
  return pitch % 12 === bass || tones.some((tone) => tone.pitchClass === pitch % 12);
}

export function markShape(
  shape: Drawn,
  pitches: readonly number[],
  chord: ChordSpec | null,
  mode: LabelMode,
): Mark[] {
  const bass = chord ? bassString(shape.frets, pitches) : -1;
  const sounding = soundingPitches(shape.frets, pitches);
  const plainNotes = spellTogether(sounding);
  return shape.frets.map((fret, string) => {
    const pitch = pitches[string] + (fret ?? 0);
    const tone = chord && toneAt(chord, pitch);
    const note = tone?.note ?? plainNotes[sounding.indexOf(pitch)] ?? '';
    const finger = shape.fingers?.[string] ?? null;
    const label =
      { notes: note, degrees: tone?.degree, fingers: finger === null ? null : fingerName(finger) }[
        mode
      ] ?? null;
    return {
      string,
      fret,
      label: String(label ?? note),
      mode: label === null ? 'notes' : mode,
      isRoot: pitchClass(pitch) === chord?.root,
      isBass: string === bass,
    };
  });
}

/** The shape in words, for screen readers. */
export function describeMarks(marks: Mark[]): string {
  const phrases = marks.map(({ string, fret, label, mode }) => {
    const name = stringName(string, marks.length);
    if (fret === null) return `${name} muted`;
    const spoken = label.replace(/b/g, ' flat ').replace(/#/g, ' sharp ');
    const prefix = { notes: '', degrees: 'degree ', fingers: 'finger ' }[mode];
    return `${name} ${fret === 0 ? 'open' : `fret ${fret}`}, ${prefix}${spoken}`
      .replace(/ +/g, ' ')
      .trim();
  });
  return phrases.join('. ');
}
