import { CAPO_RANGE } from '../../key/capo';
import {
  hasUsualIntervals,
  notePitchClass,
  pitchClass,
  pitchOfName,
  STANDARD_TUNING,
} from '../../notes';
import { BUILT_IN_TUNINGS } from '../../tunings';

const LOWERED: [RegExp, number][] = [
  [
    /(?:half|1\/2|½|semitone)[^,]{0,12}(?:down|lower)|down[^,]{0,8}(?:half|1\/2|½|semitone)|^e[b♭]$|^e flat$/i,
    1,
  ],
  [
    /(?:whole|full|one|1)[- ](?:step|tone) (?:down|lower)|down (?:a|one|1) (?:whole |full )?(?:step|tone)/i,
    2,
  ],
];
/** How far above its string in Standard a note is taken to lie, at most. */
const HIGHEST_RAISE = 3;

/** "D A D G A D", "DADGAD" or "EbAbDbGbBbEb", each at the octave nearest to its string's. */
function pitchesOfNotes(text: string): number[] | undefined {
  const run = /(?<![a-z])(?:[A-H][#b♭♯]?[ ,-]{0,3}){5,6}[A-He][#b♭♯]?(?![a-z#])/.exec(text)?.[0];
  const loose = run ?? /^(?:[a-h][#b]?[ ,-]{1,3}){5,6}[a-h][#b]?$|^[a-h]{6,7}$/i.exec(text)?.[0];
  const notes = loose?.match(run || /\W/.test(loose) ? /[a-h][#b♭♯]?/gi : /./g);
  if (!notes || notes.length < 6 || notes.length > 7) return undefined;
  const usual = BUILT_IN_TUNINGS.find(({ pitches }) => pitches.length === notes.length)!.pitches;
  return notes.map((note, string) => {
    const name = note[0].toUpperCase().replace('H', 'B') + note.slice(1).replace('♭', 'b');
    const top = usual[string] + HIGHEST_RAISE;
    return top - pitchClass(top - notePitchClass(name));
  });
}

function pitchesOfName(text: string): readonly number[] | undefined {
  const words = ` ${text
    .toLowerCase()
    .replace(/dropped/, 'drop')
    .replace(/[^a-z\d#]+/g, ' ')} `;
  // The longest name first, or Eb Standard would be Standard.
  return [...BUILT_IN_TUNINGS]
    .sort((one, other) => other.name.length - one.name.length)
    .find(({ name }) => words.includes(` ${name.toLowerCase().replace('-', ' ')} `))?.pitches;
}

/** `lowered` is in semitones, below Standard. */
export type SheetTuning = { pitches: readonly number[]; lowered: number };

/**
 * A sheet for a guitar that is tuned down names the shapes and not their sound, so it is in Standard
 * and `lowered`. Pitches with octaves, as in our own ChordPro, are taken as they are.
 */
export function readTuning(text: string): SheetTuning | undefined {
  const exact = text.split(' ').map(pitchOfName);
  if (exact.length >= 6 && !exact.some(Number.isNaN)) return { pitches: exact, lowered: 0 };
  const lowered = LOWERED.find(([pattern]) => pattern.test(text))?.[1];
  const pitches =
    pitchesOfNotes(text) ?? pitchesOfName(text) ?? (lowered ? STANDARD_TUNING : undefined);
  if (!pitches) return undefined;
  const below = STANDARD_TUNING[0] - pitches[0];
  const isLowered =
    pitches.length === 6 && hasUsualIntervals(pitches) && below >= 0 && below <= -CAPO_RANGE.min;
  return isLowered
    ? { pitches: STANDARD_TUNING, lowered: below || (lowered ?? 0) }
    : { pitches, lowered: 0 };
}

/** Whether a line with no label could be a tuning. */
export const isOnlyTuning = (text: string): boolean =>
  text.length < 40 && !/[|{]/.test(text) && !!readTuning(text);
