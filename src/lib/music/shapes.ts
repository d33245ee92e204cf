import type { Frets } from './types';

/** The MIDI pitches of a shape, in string order. */
export function soundingPitches(frets: Frets, pitches: readonly number[]): number[] {
  return frets.flatMap((fret, string) => (fret === null ? [] : [pitches[string] + fret]));
}

/** The string with the lowest pitch, which is not always the lowest string, or -1. */
export function bassString(frets: Frets, pitches: readonly number[]): number {
  const lowest = Math.min(...soundingPitches(frets, pitches));
  return frets.findIndex((fret, string) => fret !== null && pitches[string] + fret === lowest);
}

/** `'x32010'`, with dashes between the frets when one is above 9. */
export function formatShape(frets: Frets): string {
  const separator = frets.some((fret) => fret !== null && fret > 9) ? '-' : '';
  return frets.map((fret) => fret ?? 'x').join(separator);
}
