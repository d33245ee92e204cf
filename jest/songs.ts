import { shape, STANDARD } from '../scripts/accuracy/cases';
import { changeStep } from '../src/lib/model/progression/edit';
import { editFor, readTyped } from '../src/lib/model/progression/entry';
import { newProgression } from '../src/lib/model/progression/progression';
import { voicingOf } from '../src/lib/music';

export const HAND = { maxFret: 15, maxStretch: 4, thumb: false, stars: [] };

export const blank = (pitches = STANDARD, capo = 0) =>
  newProgression({ id: 'standard', pitches }, capo, 0);

export const edited = (song, ...edits) => edits.reduce((before, edit) => edit(before, HAND), song);

/** The edit that typing this into the editor's field makes. */
export const typing =
  (text, kind = 'append', position = 0) =>
  (song, hand) => {
    const step = song.steps[position % song.steps.length];
    const typed = {
      text,
      purpose: ['append', 'rewrite'].includes(kind) ? { kind } : { kind, step },
    };
    const { chart, error } = readTyped(song, typed);
    if (error) throw new Error(error);
    return editFor(typed, chart)(song, hand);
  };

export const songOf = (text, ...edits) => edited(blank(), typing(text), ...edits);

/** An edit that takes a step's id, for the step at a position. */
export const at = (position, edit) => (song, hand) =>
  edit(song.steps[position % song.steps.length]?.id)(song, hand);

export const pin = (position, frets) =>
  at(position, (id) => changeStep(id, { voicing: voicingOf(shape(frets)), pinned: true }));
