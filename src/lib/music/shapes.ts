import { fingerShape } from './fingers';
import type { Frets, Voicing } from './types';

/** The MIDI pitches of a shape, in string order. */
export function soundingPitches(frets: Frets, pitches: readonly number[]): number[] {
  const sounding: number[] = [];
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    if (fret !== null) sounding.push(pitches[string] + fret);
  }
  return sounding;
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

export function isSameShape(one: Frets | undefined, other: Frets | undefined): boolean {
  return one?.join() === other?.join();
}

/** The lowest fret that is pressed, or 0 if none is. */
export function baseFretOf(frets: Frets): number {
  const fretted = frets.filter((fret): fret is number => !!fret);
  return fretted.length > 0 ? Math.min(...fretted) : 0;
}

/** Whether one finger lies across more than two strings. */
export function hasWideBarre({ barres }: Voicing): boolean {
  return barres.some(({ fromString, toString }) => toString - fromString > 1);
}

/** A shape that no search found, such as one tapped in. If no hand can play it, it has no fingers. */
export function voicingOf(frets: Frets): Voicing {
  const grip = fingerShape(frets) ?? {
    fingers: frets.map((fret) => (fret === 0 ? 0 : null)),
    barres: [],
  };
  return { frets, ...grip, baseFret: baseFretOf(frets), score: 0 };
}

/** The widest span that any setting allows. */
export const MAX_SPAN = 6;

export function spanOf(frets: Frets): number {
  const fretted = frets.filter((fret): fret is number => !!fret);
  return fretted.length > 0 ? Math.max(...fretted) - Math.min(...fretted) : 0;
}

export function isPlayable(frets: Frets): boolean {
  return spanOf(frets) <= MAX_SPAN && fingerShape(frets) !== null;
}
