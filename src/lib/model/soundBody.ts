import {
  allChords,
  EMPTY_BODY,
  type Body,
  type Chord,
  type Line,
  type Pass,
  type Section,
  type Shape,
} from '../music';
import { newPartId, withUniqueIds } from './ids';
import { bodyOfOldSteps, OldStepSchema, type OldStep } from './oldSteps';
import { clamp } from './ranges';
import { ChordSchema, type Listing } from './schema';
import { withUniqueChords } from './song/edit';
import { firstVoicing } from './song/shapes';
import { itemsOf, soundFields, soundVoicing, type Unchecked } from './soundFields';

type Details = Pick<Listing, 'pitches' | 'beatsPerBar'> & {
  /** The whole body has passed its schema, so no chord or voicing need be checked again. */
  isChecked?: boolean;
};

const LOST_NAME = '?';

const idOf = (id: unknown): string => (typeof id === 'string' && id ? id : newPartId());

/** A shape without its frets becomes voicing 1, which nobody chose. */
function toShape(stored: Unchecked, name: string | null, { pitches, isChecked }: Details): Shape {
  if (isChecked && 'voicing' in stored) return stored as Shape;
  const voicing = stored.voicing === null ? null : soundVoicing(stored.voicing, pitches);
  if (voicing === undefined) return { voicing: firstVoicing(name, pitches) };
  return {
    voicing,
    ...(stored.pinned === true && { pinned: true }),
    ...(stored.ownFingers === true && { ownFingers: true }),
  };
}

function toOldStep(stored: Unchecked, song: Details): OldStep {
  const { voicing: _voicing, pinned: _pinned, ownFingers: _fingers, ...rest } = stored;
  const fields = { chordName: LOST_NAME, ...soundFields(OldStepSchema, rest) };
  const shape = toShape(stored, fields.chordName, song);
  return { beats: song.beatsPerBar, pinned: false, ...fields, ...shape, id: idOf(fields.id) };
}

function toChord(whole: Unchecked, song: Details): Chord {
  if (song.isChecked) return whole as Chord;
  const { shape, ...stored } = whole;
  const fields = { name: LOST_NAME, beats: song.beatsPerBar, ...soundFields(ChordSchema, stored) };
  const chord = { ...fields, id: idOf(fields.id) };
  return shape ? { ...chord, shape: toShape(Object(shape), chord.name, song) } : chord;
}

/** A line is known by what it holds, so that a bad `kind` loses none of that. */
function toLine({ kind, words, chords, bars, text }: Unchecked, song: Details): Line {
  if (typeof text === 'string') return { kind: kind === 'tab' ? kind : 'cue', text };
  if (typeof words === 'string') {
    let at = 0;
    const placed = itemsOf(chords).map((chord) => {
      at = clamp(Math.trunc(Number(chord.at)) || 0, { min: at, max: words.length });
      return { ...toChord(chord, song), at };
    });
    return { kind: 'sung', words, chords: placed };
  }
  const read = itemsOf(bars ?? [chords])
    .map((bar) => itemsOf(bar).map((chord) => toChord(chord, song)))
    .filter((bar) => bar.length > 0);
  return read.length > 0 ? { kind: 'bars', bars: read } : { kind: 'gap' };
}

const toSection = ({ id, name, lines }: Unchecked, song: Details): Section => ({
  id: idOf(id),
  name: typeof name === 'string' ? name : '',
  lines: withUniqueChords(
    itemsOf(lines).map((line) => toLine(line, song)),
    [],
  ),
});

/** A pass that names no section goes, and a section that no pass names is played last. */
function toOrder(stored: unknown, sections: Section[]): Pass[] {
  const ids = new Set(sections.map(({ id }) => id));
  const passes = itemsOf(stored)
    .map(({ id, sectionId }) => ({ id: idOf(id), sectionId: String(sectionId) }))
    .filter(({ sectionId }) => ids.has(sectionId));
  for (const { sectionId } of passes) ids.delete(sectionId);
  return withUniqueIds([...passes, ...[...ids].map((id) => ({ id, sectionId: id }))]);
}

/**
 * A body that was read back, in any format, with a stand-in for each bad value. Null if it has
 * neither sections nor steps.
 */
export function soundBody(stored: unknown, song: Details): Body | null {
  if (Array.isArray(stored))
    return bodyOfOldSteps(
      withUniqueIds(itemsOf(stored).map((step) => toOldStep(step, song))),
      song,
    );
  const body: Unchecked = Object(stored);
  if (!Array.isArray(body.sections)) return null;
  const sections = withUniqueIds(itemsOf(body.sections).map((section) => toSection(section, song)));
  const names = new Set(allChords({ ...EMPTY_BODY, sections }).flatMap(({ name }) => name ?? []));
  const shapes = [...names].map((name) => [
    name,
    toShape(Object(Object(body.shapes)[name]), name, song),
  ]);
  return { sections, order: toOrder(body.order, sections), shapes: Object.fromEntries(shapes) };
}
