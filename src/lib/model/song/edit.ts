import {
  changeChords,
  changeLineChords,
  chordsIn,
  mapSame,
  withFields,
  type Chord,
  type Line,
  type Section,
  type Step,
} from '../../music';
import type { Hand } from '../hand';
import { newPartId } from '../ids';
import type { Progression } from '../schema';
import { stepOf } from './timeline';

/**
 * A pure function from one progression to the next. It returns the same one if it changes nothing.
 * It may leave new chords without shapes, which `applyEdit` gives them.
 */
export type Edit = (song: Progression, hand: Hand) => Progression;

export const changeSection = (
  song: Progression,
  id: string,
  change: (section: Section) => Partial<Section>,
): Progression =>
  withFields(song, {
    sections: mapSame(song.sections, (section) =>
      section.id === id ? withFields(section, change(section)) : section,
    ),
  });

export const isChordOf = ({ sectionId, chordId }: Step, chord: Chord, section: Section): boolean =>
  chord.id === chordId && section.id === sectionId;

/** Changes a step's chord, and so every time that it is played. */
export const changeChord = (song: Progression, step: Step, fields: Partial<Chord>): Progression =>
  changeChords(song, (chord, section) => isChordOf(step, chord, section) && fields);

/** An edit of one step, which does nothing if the step has gone. */
export const atStep =
  (id: string, change: (song: Progression, step: Step, hand: Hand) => Progression): Edit =>
  (song, hand) => {
    const step = stepOf(song, id);
    return step ? change(song, step, hand) : song;
  };

/**
 * A section and its copy share their chords' ids, so lines that come together may need new ones.
 * Those that are in `settled` keep theirs.
 */
export function withUniqueChords(lines: Line[], settled: Line[]): Line[] {
  const old = new Set(settled);
  const seen = new Set(
    lines.flatMap((line) => (old.has(line) ? chordsIn(line) : [])).map(({ id }) => id),
  );
  function withNewId(chord: Chord): Partial<Chord> {
    const id = seen.has(chord.id) ? newPartId() : chord.id;
    seen.add(id);
    return { id };
  }
  return mapSame(lines, (line) => (old.has(line) ? line : changeLineChords(line, withNewId)));
}
