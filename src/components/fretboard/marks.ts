import type { LabelMode } from '../../lib/model/settings';
import { stringName } from '../../lib/model/tunings';
import {
  bassString,
  pitchClass,
  plainNoteName,
  toneAt,
  type Barre,
  type ChordSpec,
  type Frets,
  type Voicing,
} from '../../lib/music';

/** A voicing, or a tapped-in shape that has no fingering. */
export type Shape = { frets: Frets; fingers?: Voicing['fingers']; barres?: Barre[] };

/** What one string shows. A null fret is muted. */
export type Mark = {
  string: number;
  fret: number | null;
  label: string;
  isRoot: boolean;
  isBass: boolean;
};

export function markShape(
  shape: Shape,
  pitches: readonly number[],
  chord: ChordSpec | null,
  mode: LabelMode,
): Mark[] {
  const bass = chord ? bassString(shape.frets, pitches) : -1;
  return shape.frets.map((fret, string) => {
    const pitch = pitches[string] + (fret ?? 0);
    const tone = chord && toneAt(chord, pitch);
    const labels = { notes: tone?.note, degrees: tone?.degree, fingers: shape.fingers?.[string] };
    return {
      string,
      fret,
      label: String(labels[mode] ?? plainNoteName(pitch)),
      isRoot: pitchClass(pitch) === chord?.root,
      isBass: string === bass,
    };
  });
}

/** The shape in words, for screen readers. */
export function describeMarks(marks: Mark[], mode: LabelMode): string {
  const phrases = marks.map(({ string, fret, label }) => {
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
