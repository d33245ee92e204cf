import { passesOf, type Body, type Line } from './body';
import { chordsIn } from './lines';

export const MAX_STEPS = 1000;
export const MAX_PASSES = 1000;
export const MAX_TEXT_LENGTH = 200_000;
export const TEMPO_RANGE = { min: 40, max: 200 };
export const BAR_RANGE = { min: 2, max: 12 };
/** A chord's length. Half beats come from bars with more chords than beats. */
export const BEATS_RANGE = { min: 0.5, max: 64 };
export const SCROLL_RANGE = { min: 1, max: 20 };

/** A line's characters, with its line end. */
export function lengthOf(line: Line): number {
  if (line.kind === 'bars') return 0;
  return 1 + (line.kind === 'sung' ? line.words : line.kind === 'gap' ? '' : line.text).length;
}

/** Why so many chords and characters are too many, or null. */
export function countFault(chords: number, length: number): string | null {
  if (chords > MAX_STEPS)
    return `A progression can have at most ${MAX_STEPS} chords, counting repeats`;
  return length > MAX_TEXT_LENGTH
    ? `The words are over the limit of ${MAX_TEXT_LENGTH / 1000} KB, counting repeats`
    : null;
}

/** Why a song is too long, counting its repeats, or null. */
export function sizeFault(song: Body & { notes?: string }): string | null {
  if (song.order.length > MAX_PASSES)
    return `A song can have at most ${MAX_PASSES} sections, counting repeats`;
  let [chords, length] = [0, song.notes?.length ?? 0];
  for (const { section } of passesOf(song)) {
    if (countFault(chords, length)) break;
    for (const line of section.lines) {
      chords += chordsIn(line).length;
      length += lengthOf(line);
    }
  }
  return countFault(chords, length);
}
