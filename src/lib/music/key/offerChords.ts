import { parseChord } from '../names/parseChord';
import { everydayNote, fifthsFromC, noteAtFifths, pitchClass, pitchMask } from '../notes';
import type { ChordSpec } from '../types';
import {
  findKey,
  offeredRoot,
  scaleOf,
  signatureOf,
  triadInKey,
  triadOf,
  TRIADS,
  type Key,
} from './findKey';
import OFFER_TABLE from './offerTable.json';

/** What a song with no chords and no key is offered. */
export const FIRST_KEY: Key = { tonic: 7, isMinor: false };

/** How much the song's own habits count beside the table. `npm run fit:offers` writes both. */
export const OFFER_WEIGHTS = { anywhere: 0.1, afterLast: 1.5, afterLastTwo: 6 };

const OFFERS = 18;

/** A minor key shares the table of its relative major. */
const homeOf = ({ tonic, isMinor }: Key): number => tonic + (isMinor ? 3 : 0);

/** A chord's triad as a row or column of the table. So in C, G7 is 7 and Am is 12 + 9. */
export const cellOf = (chord: ChordSpec, key: Key): number =>
  12 * TRIADS.indexOf(triadOf(chord)) + pitchClass(chord.root - homeOf(key));

/** The cells that may follow `played`, likeliest first. A row of `table` is in thousandths. */
export function rankCells(
  played: number[],
  table = OFFER_TABLE,
  weights = OFFER_WEIGHTS,
): number[] {
  const cells = played.filter((cell, at) => cell !== played[at - 1]);
  const last = cells.at(-1)!;
  const scores = table[last].map((thousandths) => thousandths / 1000);
  [weights.anywhere, weights.afterLast, weights.afterLastTwo].forEach((weight, depth) => {
    const followers = cells.filter(
      (_, at) =>
        at >= depth &&
        (depth < 1 || cells[at - 1] === last) &&
        (depth < 2 || cells[at - 2] === cells.at(-2)),
    );
    for (const cell of followers) scores[cell] += weight / (followers.length + 1);
  });
  return [...scores.keys()]
    .filter((cell) => cell !== last)
    .sort((one, other) => scores[other] - scores[one]);
}

/**
 * What may come next, best first: after C and F come C, G and Am. A triad that the song has is
 * offered as it was last written, such as Am7, and any other is spelled for the key.
 */
export function offerChords(before: readonly string[], chosen?: Key | null): string[] {
  const parsed = new Map([...new Set(before)].map((name) => [name, parseChord(name)]));
  const played = before.flatMap((name) => {
    const result = parsed.get(name)!;
    return result.ok ? { name, chord: result.chord } : [];
  });
  const key = chosen ?? (played.length > 0 ? findKey(played.map(({ chord }) => chord)) : FIRST_KEY);
  const cells = played.map(({ chord }) => cellOf(chord, key));
  const tonic = key.isMinor ? 12 + 9 : 0;
  const ranked = cells.length > 0 ? rankCells(cells) : [tonic, ...rankCells([tonic])];
  return ranked
    .slice(0, OFFERS)
    .map(
      (cell) =>
        played[cells.lastIndexOf(cell)]?.name ??
        triadInKey(homeOf(key) + cell, TRIADS[Math.floor(cell / 12)], key),
    );
}

const NUMERALS = 'I II III IV V VI VII'.split(' ');

/** In C, Am7 is `'vi'`, Eb is `'bIII'` and D# is `'#II'`. Empty for a name that cannot be read. */
export function numeralOf(name: string, key: Key): string {
  const parsed = parseChord(name);
  if (!parsed.ok) return '';
  const { root, tones } = parsed.chord;
  const triad = triadOf(parsed.chord);
  const usual = offeredRoot(root, triad, key);
  // A# in F is still IV, and so is the B that charts write for Cb in Gb.
  const isUsual =
    scaleOf(key) & pitchMask([root]) || everydayNote(noteAtFifths(usual)) === tones[0].note;
  // The root as it would be in C major or A minor, where its sign is the numeral's.
  const note = noteAtFifths((isUsual ? usual : fifthsFromC(tones[0].note)) - signatureOf(key));
  const numeral = note.slice(1) + NUMERALS[(key.isMinor ? 'ABCDEFG' : 'CDEFGAB').indexOf(note[0])];
  return triad === 'major' ? numeral : numeral.toLowerCase() + (triad === 'dim' ? '°' : '');
}
