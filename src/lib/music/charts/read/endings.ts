import { hasChords, plain, reread, type LineContent, type SheetLine } from './sheetLine';
import type { Tokenizer } from './tokens';

// Endings that start a line of their own.

const LABEL =
  /^\[?((?:[1-4][.,–-]{1,2}){0,3}[1-4])(?:[.)]|(?:st|nd|rd|th) (?:ending|time):?)\]? ?/i;

function isOnlyChords(text: string, tokenize: Tokenizer): boolean {
  const tokens = tokenize(text);
  return hasChords({ kind: 'chords', tokens }) && tokens.every(({ kind }) => kind !== 'unread');
}

/** "1. | G :|" and "2nd ending: C |" open with an ending, which is usually written "|1. G :|". */
export function withEndingMark(line: string, tokenize: Tokenizer): string {
  const [label, number] = LABEL.exec(line) ?? [];
  if (!label) return line;
  const rest = line.slice(label.length);
  // Verses are numbered too, so it takes a bar line and no words.
  if (rest.includes('[') && !isOnlyChords(rest, tokenize)) return line;
  if (rest.startsWith('|')) return /^.[:|-]/.test(rest) ? line : `|${number}. ${rest.slice(1)}`;
  return rest.includes('|') && isOnlyChords(rest, tokenize) ? `|${number}. ${rest}` : line;
}

const closesEnding = ({ tokens = [] }: LineContent): boolean =>
  tokens.at(-1)?.kind === 'close' && tokens.some(({ kind }) => kind === 'ending');

/** Under an ending, "2. F G" is the last one, though it has no bar line. */
export const withLastEndings = (lines: SheetLine[], tokenize: Tokenizer): SheetLine[] =>
  lines.map((line, at) => {
    if (at === 0 || !closesEnding(lines[at - 1]) || line.isSettled) return line;
    const rest = plain(line).replace(LABEL, '');
    return rest !== plain(line) && !rest.includes('|') && isOnlyChords(rest, tokenize)
      ? reread(line, { kind: 'chords', tokens: tokenize(rest), isBare: true })
      : line;
  });
