import { keyName, moveKey } from '../../music';
import type { Progression } from '../schema';
import { chordOf } from './chordNames';
import { keyOf, songKeys } from './keys';

/** A sheet's "Key: G" is kept as a note, which is untrue beside chords in another key. */
const KEY_NOTE = /^(key:? *)([a-g][#b♯♭]?)( *(m|min|minor|maj|major)? *$\n?)/gim;

export const withoutKeyNote = (notes: string): string => notes.replace(KEY_NOTE, '');

/** The notes with their key moved. Under a capo, a sheet may name the key of the shapes or of the sound. */
export const notesInKey = (song: Progression, shift: number, capo: number): string =>
  song.notes.replace(KEY_NOTE, (whole, label: string, root: string, end: string, mode = '') => {
    const tonic = chordOf(root)?.root;
    const namesShapes = song.capo !== 0 && tonic === keyOf(song)?.tonic;
    const by = namesShapes ? shift : shift + capo - song.capo;
    if (tonic === undefined || by % 12 === 0) return whole;
    const isMinor = /^m(?:$|i)/.test(mode);
    return label + keyName(moveKey({ tonic, isMinor }, by)).replace('m', '') + end;
  });

export const hasTablature = ({ sections }: Progression): boolean =>
  sections.some(({ lines }) => lines.some(({ kind }) => kind === 'tab'));

/** The notes for a song whose shapes move to another key. Its tablature cannot follow them. */
export function movedNotes(song: Progression): string {
  const key = hasTablature(song) && songKeys(song)?.written;
  return [key && `Tablature is still in ${key}`, withoutKeyNote(song.notes)]
    .filter(Boolean)
    .join('\n');
}
