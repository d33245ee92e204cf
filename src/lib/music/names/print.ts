import type { ChordSpec } from '../types';
import { parseChord } from './parseChord';

/** The parts of a name: `{ root: 'F#', quality: 'm7', bass: 'E' }`. */
export type NameParts = { root: string; quality: string; bass?: string };

/** Equal for two spellings of one chord, such as A-7 and Am7, or C# and Db. */
export function chordKey({ root, intervals, required, bass }: ChordSpec): string {
  const sorted = (semitones: number[]): string => [...semitones].sort().join();
  return `${root}:${sorted(intervals)}:${sorted(required)}:${bass ?? root}`;
}

/** Joins the parts so that they read back as they are: G with b5 is `'G(b5)'`, and not Gb5. */
export function printName({ root, quality, bass }: NameParts): string {
  const join = (middle: string): string => root + middle + (bass ? `/${bass}` : '');
  const safe = root.length === 1 ? quality.replace(/^[#b]\d+/, '($&)') : quality;
  // "Do" is refused, and a longer root can take a name past the limit.
  const spellings = [safe, safe.replace(/^o$/, 'dim'), safe.replace(/[(),]/g, '')].map(join);
  const readsBack = (name: string): boolean => {
    const parsed = parseChord(name);
    return parsed.ok && parsed.chord.tones[0].note === root;
  };
  return spellings.find(readsBack) ?? spellings[0];
}
