import { isMeantAsChord } from './chordLine';
import { isSectionName } from './headings';
import type { LineContent, SheetLine } from './sheetLine';
import { unescaped } from './text';
import type { ChartToken, Tokenizer } from './tokens';

// Words, with their chords in brackets or on the line above.

/** An escaped character, or something in brackets with any length of ours after it: `[G]:1.5`. */
const BRACKETED = /\\.|\[([^[\]\\]*)\](:\d{1,2}(?:\.5)?(?![^ |]))?/g;
/** A bar line, with the number of any ending or a count. */
const BAR = ':?\\|+(?:(?:[1-4][.,–-]{1,2}){0,3}[1-4]\\.(?![^ ])|:?(?: ?\\(?[x×]\\d+\\)?)?)';
const BARS = new RegExp(`(${BAR})`, 'i');
/** Only the end of a line can say how often it is sung. */
const BARS_OR_TIMES = new RegExp(`(${BAR}| \\(?(?:[x×] ?\\d{1,2}|\\d{1,2}[x×])\\)?$)`, 'i');
const MARKS: ChartToken['kind'][] = ['bar', 'open', 'close', 'ending', 'times', 'hold', 'sameBars'];
const REPEATS = /(:\|+:?(?: ?\(?[x×]\d+\)?)?|\|{1,2}:)/i;
/** One character as a reader sees it, with its accents and joined emoji. */
const CHARACTER = /.(?:\p{M}|\u200d.)*/gu;

/** Latin letters, none of which is wide or an accent on another. */
const ONE_COLUMN_EACH = /^[ -\u02ff]*$/;
/** Chinese, Japanese and Korean characters, which take two columns. */
const WIDE =
  /^[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\uff01-\uff60\u{20000}-\u{3fffd}]/u;

const words = (text: string): ChartToken[] => (text ? [{ kind: 'words', text }] : []);

export const withoutBrackets = (line: string): string => line.replace(BRACKETED, ' ');

/** Null if the brackets hold words, and no chord. */
function bracketTokens(inside: string, tokenize: Tokenizer): ChartToken[] | null {
  if (inside === '^') return [{ kind: 'recall', text: inside }];
  if (/^\*(?:\|+:|:\|+)$/.test(inside)) return tokenize(inside.slice(1));
  if (inside.startsWith('*')) return [{ kind: 'remark', text: inside.slice(1) }];
  const tokens = tokenize(inside);
  if (tokens.every(({ kind }) => kind !== 'unread')) return tokens;
  // A name may have a space in it, as `[Ebm 7]` has.
  const joined = tokenize(inside.replace(/ /g, ''));
  if (joined.length === 1 && joined[0].kind === 'chord') return joined;
  const isMistyped = tokens.some(isMeantAsChord) || /^[A-H]\w{0,5}$/.test(inside);
  return isMistyped && !isSectionName(inside) ? tokens : null;
}

/** The line's text and bracketed chords in turn. The text is still escaped. */
function splitAtChords(line: string, tokenize: Tokenizer, hasLengths: boolean): ChartToken[] {
  const tokens: ChartToken[] = [];
  let end = 0;
  for (const { 0: whole, 1: inside, 2: after = '', index } of line.matchAll(BRACKETED)) {
    const length = hasLengths ? after : '';
    const chords = inside === undefined ? null : bracketTokens(inside + length, tokenize);
    if (!chords) continue;
    tokens.push(...words(line.slice(end, index)), ...chords);
    end = index + whole.length - after.length + length.length;
  }
  return [...tokens, ...words(line.slice(end))];
}

/** Takes the marks that `pattern` finds out of the words. */
function withMarks(text: string, pattern: RegExp, tokenize: Tokenizer): ChartToken[] {
  return text
    .split(pattern)
    .flatMap((part, at) => (at % 2 === 1 ? tokenize(part) : words(unescaped(part))));
}

/** `[G]Amazing [C]grace`, or `| [G] / [C] |`. Null if it has no chord in brackets. */
export function readBracketed(line: string, tokenize: Tokenizer): LineContent | null {
  const parts = splitAtChords(line.replace(/^\. (?=\|)/, ''), tokenize, true);
  if (parts.every(({ kind }) => kind === 'words')) return null;
  const isSung = parts.some(
    ({ kind, text }) =>
      kind === 'words' && !tokenize(text).every((token) => MARKS.includes(token.kind)),
  );
  const tokens = parts.flatMap((part, at) => {
    if (part.kind !== 'words') return part;
    if (!isSung) return tokenize(part.text);
    return withMarks(part.text, at === parts.length - 1 ? BARS_OR_TIMES : BARS, tokenize);
  });
  return { kind: isSung ? 'words' : 'chords', tokens };
}

export const readWords = (line: string, tokenize: Tokenizer): LineContent => ({
  kind: 'words',
  tokens: withMarks(line, REPEATS, tokenize),
});

/** A line that is known to be sung, in which only brackets have a meaning. */
export function readVerbatim(line: string, beats: number[], tokenize: Tokenizer): LineContent {
  const lengths = [...beats].reverse();
  const tokens = splitAtChords(line, tokenize, false).map((token) =>
    token.kind === 'words'
      ? { ...token, text: unescaped(token.text) }
      : { ...token, beats: lengths.pop() ?? token.beats },
  );
  return { kind: 'words', tokens };
}

/** Gives the text between two columns. */
function columnsOf(line: string): (from: number, to?: number) => string {
  if (ONE_COLUMN_EACH.test(line)) return (from, to) => line.slice(from, to);
  const columns = (line.match(CHARACTER) ?? []).flatMap((one) =>
    WIDE.test(one) ? ['', one] : one,
  );
  return (from, to) => columns.slice(from, to).join('');
}

/** Gives each chord of a bare line the words under it, up to the next chord's column. */
export function placeOver(chords: SheetLine, sung: string): ChartToken[] {
  const between = columnsOf(sung);
  const tokens: ChartToken[] = [];
  let [searched, taken] = [0, 0];
  for (const token of chords.tokens!) {
    const column = isMeantAsChord(token) ? chords.text.indexOf(token.text, searched) : -1;
    if (column >= 0) {
      // Before any bar line that leads up to the chord, so that a repeat keeps its own words.
      const at = tokens.findLastIndex(isMeantAsChord) + 1 || tokens.length;
      tokens.splice(at, 0, ...words(between(taken, column)));
      [searched, taken] = [column + token.text.length, column];
    }
    tokens.push(token);
  }
  const last = tokens.findLastIndex(isMeantAsChord) + 1;
  tokens.splice(last, 0, ...words(between(taken)));
  return tokens;
}

/** Shares words out among chords: whole words if there are enough, and else the `syllables` that start there. */
export function spreadOver(chords: ChartToken[], sung: string, syllables: number[]): ChartToken[] {
  const takesWords = (token: ChartToken): boolean =>
    isMeantAsChord(token) || token.kind === 'sameBars';
  const { length } = chords.filter(takesWords);
  const whole = syllables.filter((at) => at === 0 || sung[at - 1] === ' ');
  const starts = whole.length >= length ? whole : syllables;
  const startOf = (chord: number): number =>
    starts[Math.max(chord, Math.floor((chord * starts.length) / length))] ?? sung.length;
  let chord = 0;
  return chords.flatMap((token) =>
    takesWords(token) ? [token, ...words(sung.slice(startOf(chord), startOf(++chord)))] : token,
  );
}

const UNCLOSED = /\[[A-H][^\s[\]]{0,15}|(?<![^ ])[A-H][^\s[\]]{0,15}\]/;
const ANY_BRACKET = /\[[^\s[\]]{0,16}\]?|[^\s[\]]{0,16}\]/;

/**
 * A chord that a slip has turned into words, as in `[Gm7b5la`. Our own text escapes the brackets of
 * its words, so there `isOurs` makes any bracket a slip.
 */
export function strayBracket(
  { text, tokens = [] }: SheetLine,
  isOurs: boolean,
): string | undefined {
  const sung = tokens.map((token) => (token.kind === 'words' ? token.text : '')).join('');
  const count = (within: string, pattern: RegExp): number => within.match(pattern)?.length ?? 0;
  if (count(sung, /[[\]]/g) <= count(text, /\\[[\]]/g)) return undefined;
  const unclosed = withoutBrackets(text);
  return (UNCLOSED.exec(unclosed) ?? (isOurs ? ANY_BRACKET.exec(sung) : null))?.[0];
}
