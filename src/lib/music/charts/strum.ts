import { beatsPerCount } from './chart';

// A strum is a letter for each half beat of a bar: D for down, U for up, and a dot for a rest.

export const STRUM_LABEL = /^(?:strum\w*(?: pattern)?|pattern) ?:/i;

const BEATS: Record<string, string> = { DU: 'DU', D: 'D.', U: '.U' };

/** A strum from another metre is cut or repeated to fill the bar. */
export const fitStrum = (strum: string, beatsPerBar: number): string =>
  strum.padEnd(2 * beatsPerBar, strum).slice(0, 2 * beatsPerBar);

/** What is counted on a half beat: 1 & 2 & and so on. */
export const countAt = (pulse: number): string => (pulse % 2 ? '&' : `${1 + pulse / 2}`);

/** The strum as players write it: "Strum: D-DU-UDU". */
export const writeStrum = (strum: string, beatsPerBar: number): string =>
  `Strum: ${fitStrum(strum, beatsPerBar).replaceAll('.', '-')}`;

const marksIn = (text: string): string =>
  text
    .toUpperCase()
    .replace(/DOWN|[↓⬇]/g, 'D')
    .replace(/UP|[↑⬆]/g, 'U')
    .replace(/[-–—_·]/g, '.')
    .replace(/^[\s|]+|[\s|]+$|[\s,]|\ufe0f/g, '');

/** Whether a line is only strokes. X is a muted one, and one or two Ds are more likely chords. */
export const isStrokes = (text: string): boolean =>
  /^[DUX]{3,}$/.test(marksIn(text).replace(/[.|]/g, ''));

/** The bar in "Strum: D DU UDU". Null if the line says anything more, or does not fill one bar. */
export function readStrum(line: string, beatsPerBar: number): string | null {
  if (!STRUM_LABEL.test(line)) return null;
  const marks = marksIn(line.replace(STRUM_LABEL, ''));
  if (!/^[DU.]+$/.test(marks) || !/[DU]/.test(marks)) return null;
  const pulses = 2 * beatsPerBar;
  // A mark for every half beat. With no rest, an up on a beat shows that the rests were left out.
  if (marks.length === pulses && (/\../.test(marks) || !/^(?:..)*U/.test(marks))) return marks;
  // In 6/8 players write a mark for each eighth.
  if (marks.length === beatsPerBar && beatsPerCount(beatsPerBar) > 1)
    return marks.replace(/./g, '$&.');
  // Otherwise downs fall on beats and ups between them, and a single dash only parts them.
  const placed = marks.replace(/\./g, '').replace(/DU|D|U/g, (beat) => BEATS[beat]);
  if (placed.length === pulses && !marks.includes('..')) return placed;
  return marks.length === pulses && marks.endsWith('.') ? marks : null;
}
