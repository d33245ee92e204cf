import type { Frets } from './types';

/** Their ids are stored, so they never change. */
export const BUILT_IN_TUNINGS: { id: string; name: string; pitches: readonly number[] }[] = [
  { id: 'standard', name: 'Standard', pitches: [40, 45, 50, 55, 59, 64] },
  { id: 'eb-standard', name: 'Eb Standard', pitches: [39, 44, 49, 54, 58, 63] },
  { id: 'd-standard', name: 'D Standard', pitches: [38, 43, 48, 53, 57, 62] },
  { id: 'drop-d', name: 'Drop D', pitches: [38, 45, 50, 55, 59, 64] },
  { id: 'drop-c', name: 'Drop C', pitches: [36, 43, 48, 53, 57, 62] },
  { id: 'dadgad', name: 'DADGAD', pitches: [38, 45, 50, 55, 57, 62] },
  { id: 'open-g', name: 'Open G', pitches: [38, 43, 50, 55, 59, 62] },
  { id: 'open-d', name: 'Open D', pitches: [38, 45, 50, 54, 57, 62] },
  { id: 'open-e', name: 'Open E', pitches: [40, 47, 52, 56, 59, 64] },
  { id: 'open-c', name: 'Open C', pitches: [36, 43, 48, 55, 60, 64] },
  { id: 'standard-7', name: '7-string Standard', pitches: [35, 40, 45, 50, 55, 59, 64] },
  { id: 'drop-a-7', name: '7-string Drop A', pitches: [33, 40, 45, 50, 55, 59, 64] },
];

export function isSameTuning(one: readonly number[], other: readonly number[]): boolean {
  return one.join() === other.join();
}

/** Whether frets give the same notes in two tunings, as `xx0232` does in Standard and Drop D. */
export const soundsSameIn = (
  frets: Frets,
  one: readonly number[],
  other: readonly number[],
): boolean =>
  one.length === other.length &&
  frets.every((fret, string) => fret === null || one[string] === other[string]);
