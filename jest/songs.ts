import { shape, STANDARD } from '../scripts/accuracy/cases';
import type { Hand } from '../src/lib/model/hand';
import type { Progression } from '../src/lib/model/schema';
import { applyEdit } from '../src/lib/model/song/applyEdit';
import type { Edit } from '../src/lib/model/song/edit';
import { chooseShape, enterText } from '../src/lib/model/song/edits';
import { readTyped, textOf, type Typed } from '../src/lib/model/song/entry';
import { newProgression } from '../src/lib/model/song/newSong';
import { stepsOf, voicingOf, type Step } from '../src/lib/music';

export const HAND: Hand = { maxFret: 15, maxStretch: 4, thumb: false, stars: [] };

export const blank = (pitches: readonly number[] = STANDARD, capo = 0): Progression =>
  newProgression({ id: 'standard', name: 'Standard', pitches }, capo, 0);

export const edited = (song: Progression, ...edits: Edit[]): Progression =>
  edits.reduce((before, edit) => applyEdit(edit, before, HAND), song);

const stepAt = (song: Progression, position: number): Step =>
  stepsOf(song)[position % stepsOf(song).length];

/** The edit that this text makes. It throws if the text is refused. */
export const entering =
  (typed: Typed): Edit =>
  (song, hand) => {
    const read = readTyped(song, typed);
    if (!read.ok) throw new Error(read.error);
    return enterText(typed, read)(song, hand);
  };

/** The edit that typing this into the editor's field makes. */
export const typing =
  (text: string, kind: Typed['purpose']['kind'] = 'append', position = 0): Edit =>
  (song, hand) => {
    const isWhole = kind === 'append' || kind === 'rewrite';
    const purpose = isWhole ? { kind } : { kind, step: stepAt(song, position) };
    return entering({ text, purpose })(song, hand);
  };

/** The edit that changing the song's text in Edit as text makes. */
export const rewriting =
  (change: (text: string) => string): Edit =>
  (song, hand) => {
    const { text: start, memory } = textOf(song);
    return entering({ text: change(start), start, memory, purpose: { kind: 'rewrite' } })(
      song,
      hand,
    );
  };

export const songOf = (text: string, ...edits: Edit[]): Progression =>
  edited(blank(), typing(text), ...edits);

/** An edit that takes a step's id, for the step at a position. */
export const at =
  (position: number, edit: (id: string) => Edit): Edit =>
  (song, hand) =>
    edit(stepAt(song, position)?.id)(song, hand);

/** Chooses a shape for the chord at a position, as paging to it does. */
export const pin =
  (position: number, frets: string): Edit =>
  (song, hand) => {
    const { id, chordName } = stepAt(song, position);
    return chooseShape(id, chordName!, voicingOf(shape(frets)))(song, hand);
  };
