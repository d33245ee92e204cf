import type { Progression } from '../schema';
import { songKeys } from './keys';

/** A sheet's "Key: G" is kept as a note, which is untrue beside chords in another key. */
export const withoutKeyNote = (notes: string): string =>
  notes.replace(/^key:? *[a-g][#b♯♭]? *(m|min|minor|maj|major)? *$\n?/gim, '');

/** The notes for a song whose shapes move to another key. Its tablature cannot follow them. */
export function movedNotes(song: Progression): string {
  const hasTab = song.sections.some(({ lines }) => lines.some(({ kind }) => kind === 'tab'));
  const key = hasTab && songKeys(song)?.written;
  return [key && `Tablature is still in ${key}`, withoutKeyNote(song.notes)]
    .filter(Boolean)
    .join('\n');
}
