import { parseChord } from '../names/parseChord';
import { printName } from '../names/print';
import { everydayNote, spellDegree } from '../notes';
import type { ChordSpec } from '../types';
import { findKey, moveKey, rootInKey, type Key } from './findKey';

/**
 * Moves a progression, spelled for its new key: D G A up 3 is F Bb C. Each quality stays as typed,
 * and so does a name that cannot be read. Without `from`, the key that it leaves is found from the chords.
 */
export function transposeNames(names: string[], semitones: number, from?: Key | null): string[] {
  const chords = new Map<string, ChordSpec>();
  for (const name of new Set(names)) {
    const parsed = parseChord(name);
    if (parsed.ok) chords.set(name, parsed.chord);
  }
  if (chords.size === 0 || semitones % 12 === 0) return names;
  const key = moveKey(from ?? findKey(names.flatMap((name) => chords.get(name) ?? [])), semitones);

  const moved = new Map<string, string>();
  chords.forEach((chord, name) => {
    const root = rootInKey(chord.root + semitones, chord, key);
    const bass = chord.bassTone
      ? everydayNote(spellDegree(root, chord.bassTone.degree))
      : undefined;
    moved.set(name, printName({ root, quality: chord.quality, bass }));
  });
  return names.map((name) => moved.get(name) ?? name);
}
