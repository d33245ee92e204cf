import { asNote, type Evidence, type LineContent } from './sheetLine';
import type { ChartToken, Tokenizer } from './tokens';

// A line of bare chords: what makes it one, and what else may stand on it.

/** Chords that are also words. */
const WORDLIKE = /^(?:A|Am|As|Es|Des|[A-H]o|[a-h].*)$/;
const CHORDLIKE = /^[A-H][#b♭♯]?(?:m|maj|min|dim|aug|sus|add|M)?(?:[#+/(].*|[a-z]{0,6}\d.*)?$/;
const DIAGRAM = /(?:^|[^\w#/])(?:[\dx]{6,7}|(?:[\dx]{1,2}[-. ]){5,6}[\dx]{1,2})(?!\w)/gi;
/** "A = G", which says what a shape sounds as. */
const CAPO_TABLE = /^[^\s=]+ ?= ?[^\s=]+$/;
const STRUMMING = /^(?=.*[u↑])(?=.*[d↓])[dux↓↑\s|.,-]{4,}$/i;

export const isMeantAsChord = ({ kind, text }: ChartToken): boolean =>
  kind === 'chord' ||
  kind === 'silence' ||
  kind === 'recall' ||
  // Every sung word comes here several times, and few start with a root.
  (kind === 'unread' && text[0] <= 'H' && CHORDLIKE.test(text));

export const isSureChord = (token: ChartToken): boolean =>
  isMeantAsChord(token) && !WORDLIKE.test(token.text);

export const isWord = (token: ChartToken): boolean =>
  token.kind === 'unread' && !isMeantAsChord(token);

export const hasSmallRoot = ({ kind, text }: ChartToken): boolean =>
  kind === 'chord' && /^[a-h]/.test(text);

/** Whether chords outweigh words. "A" and "Am" alone are not enough, since they are words too. */
export function isChordLine(tokens: ChartToken[]): boolean {
  const [chords, words] = [isMeantAsChord, isWord].map((test) => tokens.filter(test).length);
  if (words === 0) return chords > 0 || tokens.every(({ kind }) => kind !== 'remark');
  const hasBars = tokens.some(({ kind }) => kind === 'bar');
  const opensWithChords =
    tokens.length > 1 &&
    tokens.slice(0, 2).every((token) => token.kind === 'chord' && !hasSmallRoot(token));
  const isSure = tokens.some((token) => isSureChord(token) && (hasBars || token.kind !== 'unread'));
  return isSure && (hasBars || opensWithChords || chords > words || words === 1);
}

/** A list of shapes, a capo table or a strumming pattern, whose letters are not to be played. */
export function isAboutChords(line: string, tokens: ChartToken[]): boolean {
  if (CAPO_TABLE.test(line) || STRUMMING.test(line)) return true;
  // A legend has a diagram for each chord, where a chord line may only note one in passing.
  const diagrams = line.match(DIAGRAM)?.length ?? 0;
  return diagrams > 0 && (!isChordLine(tokens) || tokens.filter(isMeantAsChord).length <= diagrams);
}

/** Where a remark of several words begins, after the last of the chords. */
function remarkStart(line: string, tokens: ChartToken[]): number {
  const first = tokens.findIndex(isWord);
  const tail = first < 0 ? [] : tokens.slice(first);
  const isRemark =
    tail.filter(isWord).length > 1 &&
    !tail.some((token) => isSureChord(token) || token.kind === 'bar');
  return isRemark ? line.indexOf(` ${tail[0].text}`) : -1;
}

/** Undefined unless the chords could be sung, as "A", "Do" and "Mi manchi" could. */
function chordsEvidence(tokens: ChartToken[]): Evidence | undefined {
  const [chords, words] = [isMeantAsChord, isWord].map((test) => tokens.filter(test).length);
  const hasBars = tokens.some(({ kind }) => kind === 'bar');
  if (chords === 0 || (hasBars && words < Math.max(2, chords))) return undefined;
  if (words > 0)
    return chords > words + 1 ? undefined : { chords: 2 * chords, words: 2 * words + 1 };
  if (!tokens.every((token) => token.kind === 'chord' && !isSureChord(token))) return undefined;
  // Go and Do are seldom meant as diminished chords.
  if (tokens.some(({ text }) => /^.o$/.test(text))) return { chords: 4, words: 8 };
  return {
    chords: 4,
    words: tokens.every(({ text }) => /^(?:[ae][ms]?|des)$/i.test(text)) ? 1 : 0,
  };
}

/** Undefined unless there are so many chords among the words that it could be a line of chords. */
export function wordsEvidence(tokens: ChartToken[]): Evidence | undefined {
  const [chords, words] = [isSureChord, isWord].map((test) => tokens.filter(test).length);
  if (words === 0 && tokens.some(isMeantAsChord)) return { words: 2, chords: 2 };
  return chords > 0 && words <= 2 * chords ? { words: 4, chords: Math.min(chords, 2) } : undefined;
}

/** Null if it is not a line of chords. */
export function readChordLine(line: string, tokenize: Tokenizer): LineContent | null {
  // OpenSong starts a chord line with a dot, and some grids do.
  const [chords, ...comment] = line.replace(/^\./, '').split(/ \/\/(?= ?[a-z]{3})/i);
  const all = tokenize(chords);
  if (!isChordLine(all)) return null;
  const start = remarkStart(chords, all);
  const tokens = start > 0 ? tokenize(chords.slice(0, start)) : all;
  const remarks = [start > 0 ? chords.slice(start) : '', ...comment];
  return {
    kind: tokens.length > 0 ? 'chords' : 'leftOut',
    tokens,
    note: remarks.join(' ').trim() || undefined,
    isBare: true,
    evidence: chordsEvidence(tokens),
  };
}

/** A line of a ChordPro grid. What is left of its first bar names it, and what is right of its last is a remark. */
export function readGridLine(line: string, tokenize: Tokenizer): LineContent {
  const [, left, bars, right] = /^([^|]*?)(:?\|(?:.*\|)?[^ ]*)(.*)$/.exec(line) ?? [];
  if (!bars || /^\|+s/i.test(bars)) return asNote(line);
  const after = tokenize(right);
  const isTimes = after.length === 1 && after[0].kind === 'times';
  return {
    kind: 'chords',
    heading: /\w/.test(left) ? { name: left.trim() } : undefined,
    tokens: [...tokenize(bars), ...(isTimes ? after : [])],
    note: isTimes ? undefined : right.trim() || undefined,
  };
}
