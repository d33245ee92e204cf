import { transposeNames, type HandLimits } from '../music';

/** "capo 2", "no capo", "half step down" */
export function capoLabel(capo: number): string {
  if (capo < 0) return `${capo === -1 ? 'half' : 'whole'} step down`;
  return capo === 0 ? 'no capo' : `capo ${capo}`;
}

/** "capo 2", "no capo", "down ½" */
export function briefCapo(capo: number): string {
  return capo < 0 ? `down ${capo === -1 ? '½' : '1'}` : capoLabel(capo);
}

/** What the open strings sound. */
export function withCapo(pitches: readonly number[], capo: number): number[] {
  return pitches.map((pitch) => pitch + capo);
}

/** The limits of the neck that is left above a capo. */
export function aboveCapo({ maxFret, maxStretch }: HandLimits, capo: number): HandLimits {
  return { maxFret: maxFret - Math.max(0, capo), maxStretch };
}

/** For the chord that sounds, the one that the hand plays: D under capo 2 is "C shape, capo 2". */
export function shapeUnderCapo(name: string, capo: number): string | undefined {
  return capo === 0 ? undefined : `${transposeNames([name], -capo)[0]} shape, ${capoLabel(capo)}`;
}
