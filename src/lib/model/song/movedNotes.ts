import { keyName, moveKey, scaleOf, tonicName, type Key, type Line } from '../../music';
import { capoLabel } from '../capo';
import type { Progression } from '../schema';
import { chordOf } from './chordNames';
import { keyOf, songKeys } from './keys';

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

/** The notes with their key moved, if the sound moves. Under a capo, a sheet may name the key of the shapes or of the sound. */
export const notesInKey = (song: Progression, shift: number, capo: number): string =>
  song.notes.replace(KEY_NOTE, (whole, label: string, root: string, end: string, mode = '') => {
    const key = notedKey(root, mode);
    const namesShapes = song.capo !== 0 && key?.tonic === keyOf(song)?.tonic;
    const heard = shift + capo - song.capo;
    const by = namesShapes ? shift : heard;
    if (!key || heard % 12 === 0 || by % 12 === 0) return whole;
    return label + tonicName(moveKey(key, by)) + end;
  });

export const hasTablature = ({ sections }: Progression): boolean =>
  sections.some(({ lines }) => lines.some(({ kind }) => kind === 'tab'));

/**
 * `moved` is `song` in other shapes, which its tablature cannot follow. A cue above each section's
 * tablature says so, since long notes are shown only after the song.
 */
export function withTablatureCues(moved: Progression, song: Progression): Progression {
  const key = songKeys(song)?.written;
  if (!key) return moved;
  const text = `Tablature for ${key} shapes, ${capoLabel(song.capo)}`;
  const sections = moved.sections.map((section) => {
    const first = section.lines.find(({ kind }) => kind === 'tab');
    const lines = section.lines.flatMap((line): Line[] =>
      line === first ? [{ kind: 'cue', text }, line] : [line],
    );
    return first ? { ...section, lines } : section;
  });
  return { ...moved, sections };
}

export const withoutTablature = (song: Progression): Progression => ({
  ...song,
  sections: song.sections.map((section) => ({
    ...section,
    lines: section.lines.filter(({ kind }) => kind !== 'tab'),
  })),
});
