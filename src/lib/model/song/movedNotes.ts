import { keyName, moveKey, scaleOf, tonicName, type Key } from '../../music';
import type { Progression } from '../schema';
import { chordOf } from './chordNames';
import { keyOf } from './keys';

/** A sheet's "Key: G" is kept as a note, which is untrue beside chords in another key. */
const KEY_NOTE = /^(key:? *)([a-g][#b♯♭]?)( *(m|min|minor|maj|major)? *$\n?)/gim;

export const withoutKeyNote = (notes: string): string => notes.replace(KEY_NOTE, '');

/** The notes for a page whose heading gives the key, which a note could only repeat or contradict. */
export const notesUnderKey = (song: Progression): string =>
  keyOf(song) ? withoutKeyNote(song.notes) : song.notes;

function notedKey(root: string, mode = ''): Key | null {
  const chord = chordOf(root);
  return chord && { tonic: chord.root, isMinor: mode === 'm' || /^mi/i.test(mode) };
}

/** The key that some notes state first, by name. */
export function keyInNotes(notes = ''): string {
  const [match] = notes.matchAll(KEY_NOTE);
  const key = match && notedKey(match[2], match[4]);
  return key ? keyName(key) : '';
}

/** The chords alone cannot tell C minor from Eb major, so "Key: Cm" in a sheet's `notes` settles it. */
export function withNotedKey(before: Progression, song: Progression, notes?: string): Progression {
  // A key that came from an earlier sheet's note gives way to this one's.
  if (song.key && song.key !== keyInNotes(before.notes)) return song;
  const key = keyInNotes(notes);
  if (!key) return song;
  const [noted, found] = [keyOf({ ...song, key }), keyOf(song)];
  if (!noted || !found || noted.isMinor === found.isMinor) return song;
  const fit = [noted, moveKey(noted, -song.capo)].find((one) => scaleOf(one) === scaleOf(found));
  return fit ? { ...song, key: keyName(fit) } : song;
}

/** A sheet in another key, with no "Key: G" of its own, takes away the one that it makes untrue. */
export function withoutUntrueKeyNote(before: Progression, song: Progression): Progression {
  const key = keyInNotes(song.notes);
  if (!key) return song;
  const scale = scaleOf(keyOf({ ...song, key })!);
  function isTrueOf(one: Progression): boolean {
    const own = keyOf(one);
    return !own || [0, one.capo].some((by) => scaleOf(moveKey(own, by)) === scale);
  }
  return isTrueOf(before) && !isTrueOf(song)
    ? { ...song, notes: withoutKeyNote(song.notes).trim() }
    : song;
}

/** The notes with their key moved. Under a capo, a sheet may name the key of the shapes or of the sound, and the note follows that one. */
export const notesInKey = (song: Progression, shift: number, capo: number): string =>
  song.notes.replace(KEY_NOTE, (whole, label: string, root: string, end: string, mode = '') => {
    const key = notedKey(root, mode);
    const namesShapes = song.capo !== 0 && key?.tonic === keyOf(song)?.tonic;
    const by = namesShapes ? shift : shift + capo - song.capo;
    if (!key || by % 12 === 0) return whole;
    return label + tonicName(moveKey(key, by)) + end;
  });
