import { findKey, keyName, moveKey, type Key } from '../../music';
import { chordOf } from './chordNames';

/** Null without a chord. */
export function keyOf(names: (string | null)[]): Key | null {
  const chords = names.flatMap((name) => chordOf(name) ?? []);
  return chords.length > 0 ? findKey(chords) : null;
}

/** The key that the shapes are named in, and the one that they sound in. Null without a chord. */
export function songKeys(
  names: (string | null)[],
  capo: number,
): { written: string; sounding: string } | null {
  const key = keyOf(names);
  return key && { written: keyName(key), sounding: keyName(moveKey(key, capo)) };
}
