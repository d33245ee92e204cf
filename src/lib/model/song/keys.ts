import { findKey, keyName, moveKey } from '../../music';
import { chordOf } from './chordNames';

/** The key that the shapes are named in, and the one that they sound in. Null without a chord. */
export function songKeys(
  names: (string | null)[],
  capo: number,
): { written: string; sounding: string } | null {
  const chords = names.flatMap((name) => chordOf(name) ?? []);
  if (chords.length === 0) return null;
  const key = findKey(chords);
  return { written: keyName(key), sounding: keyName(moveKey(key, capo)) };
}
