import { ems, wordEms } from '../text/textWidth';

export const WORD_SIZE = 17;
/** After a chord's name, so that the next cannot touch it. */
const CHORD_GAP_EMS = 0.6;
const HYPHEN_EMS = wordEms('-');

type Piece<Chord> = { chord?: Chord; text: string };

/** Part of a word, under the chord that starts it if there is one. */
type Unit<Chord> = Piece<Chord> & { ems: number; chordEms: number; canStartRow: boolean };

/** Cuts a word that no row could hold into even parts, so that no letter is left alone. */
function chunksOf(word: string, most: number): string[] {
  if (word.length < most / 1.3) return [word];
  // A space after the word takes no room at the end of a row.
  const letters = word.trimEnd();
  const whole = wordEms(letters);
  const even = whole / Math.ceil(whole / most);
  const chunks = [''];
  let [used, passed] = [0, 0];
  for (const character of letters.match(/.(?:\p{M}|\u200d.){0,20}/gu) ?? []) {
    const width = wordEms(character);
    if (used + width > most || passed + width / 2 > even * chunks.length)
      [chunks[chunks.length], used] = ['', 0];
    chunks[chunks.length - 1] += character;
    used += width;
    passed += width;
  }
  chunks[chunks.length - 1] += word.slice(letters.length);
  return chunks;
}

function widthOfRow(units: Unit<unknown>[]): number {
  let words = 0;
  let chords = 0;
  for (const { chord, ems, chordEms, canStartRow } of units) {
    if (chord) {
      if (chords > words) words = Math.max(chords, words + (canStartRow ? 0 : HYPHEN_EMS));
      chords = words + chordEms;
    }
    words += ems;
  }
  return Math.max(words - (units.at(-1)?.text.endsWith(' ') ? wordEms(' ') : 0), chords);
}

function joinUnits<Chord>(units: Unit<Chord>[]): Piece<Chord>[] {
  const pieces: Piece<Chord>[] = [];
  for (const { chord, text } of units) {
    if (chord || pieces.length === 0) pieces.push({ chord, text });
    else pieces[pieces.length - 1].text += text;
  }
  return pieces;
}

/**
 * Breaks a sung line between words into rows of at most `most` ems, and `indent` more for the first.
 * Each chord stays on its syllable.
 */
export function wrapWords<Chord>(
  pieces: Piece<Chord>[],
  nameOf: (chord: Chord) => string,
  most: number,
  indent = 0,
): Piece<Chord>[][] {
  const rows: Unit<Chord>[][] = [[]];
  let isAfterSpace = true;
  for (const { chord, text } of pieces) {
    const parts: string[] = [];
    for (const word of text.match(/\S+\s*|\s+/g) ?? [''])
      for (const chunk of chunksOf(word, most)) parts.push(chunk);
    parts.forEach((part, at) => {
      const opens = at === 0 ? chord : undefined;
      const chordEms = opens ? ems(nameOf(opens)) + CHORD_GAP_EMS : 0;
      const row = rows[rows.length - 1];
      row.push({
        chord: opens,
        text: part,
        ems: wordEms(part),
        chordEms,
        canStartRow: isAfterSpace,
      });
      if (part) isAfterSpace = part.endsWith(' ');
      for (
        let last = row;
        last.length > 1 && widthOfRow(last) > most + (rows.length > 1 ? 0 : indent);
        rows.push(last)
      ) {
        const cut = last.findLastIndex(({ canStartRow }, place) => canStartRow && place > 0);
        last = last.splice(cut > 0 ? cut : last.length - 1);
      }
    });
  }
  return rows.map(joinUnits);
}

/** Whether a chord's name is wider than its words, and so leaves a gap after them. */
export const overhangs = (name: string, text: string): boolean =>
  ems(name) + CHORD_GAP_EMS > wordEms(text);

/** Whether a word runs from some pieces into the next, in an alphabet that uses hyphens. */
export function splitsWord(first: Piece<unknown>[], next: Piece<unknown>[]): boolean {
  const [before, after] = [first, next].map((pieces) => pieces.map(({ text }) => text).join(''));
  return /^[a-z\u00c0-\u052f]{2}$/i.test(before.slice(-1) + after.slice(0, 1));
}

/** The index of the character that lies a share of the way across some words under a chord's name. */
export function indexAcross(text: string, name: string, share: number): number {
  const reach = share * Math.max(wordEms(text), ems(name) + CHORD_GAP_EMS);
  let at = 0;
  while (at < text.length - 1 && wordEms(text.slice(0, at + 1)) < reach) at++;
  return at;
}

/** Spaces that neither break a line nor vanish at its end. */
export const hard = (text: string): string => text.replace(/ /g, '\u00a0');

/** Whether a line's first letter is of a script that runs from right to left. */
export const isRightToLeft = (text: string): boolean =>
  /^\P{L}{0,40}[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u.test(text);
