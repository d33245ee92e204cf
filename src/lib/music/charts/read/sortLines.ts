import { isStrokes, STRUM_LABEL } from '../strum';
import { readBlocks } from './blocks';
import { hasSmallRoot, isMeantAsChord, isSureChord, isWord } from './chordLine';
import { splitAtDirectives } from './directives';
import { withLastEndings } from './endings';
import { weighLines } from './evidence';
import { parseName } from './notation';
import { readAs } from './readAs';
import { readLine } from './readLine';
import { remembering } from '../../remembering';
import {
  hasChords,
  isOnlyWords,
  plain,
  reread,
  type LineMemory,
  type Overrule,
  type SheetLine,
} from './sheetLine';
import { placeOver, readWords } from './sungLine';
import { squeezed } from './text';
import type { ChartToken, Tokenizer } from './tokens';

/** A word that is too plain to be a mistyped chord. */
const PLAIN_WORD = /^(?![a-h]b?(?:m(?:aj|in|j)|m?(?:dim|aug|sus|add)))[\p{L}'’]+[.!?]*$/iu;
/** The chords that are everyday words, as in "Go away". */
const EVERYDAY = /^(?:a|am|do|go)$/i;

/** The start of a chord's name, or a word with no vowel. */
const MISTYPED = /^(?:[a-h][bm]*(?:ma|mi|mn|su|au|di)?|[b-df-hj-np-tv-xz]+|[xz].*)$/i;

function arePlainWords(tokens: ChartToken[]): boolean {
  const words = tokens.filter(isWord);
  if (words.length === 0 || tokens.some((token) => isSureChord(token) || token.kind === 'bar'))
    return false;
  const chords = tokens.filter(isMeantAsChord);
  const isPhrase =
    chords.length > 0 &&
    chords.length <= words.length &&
    chords.every(({ text }) => EVERYDAY.test(text)) &&
    words.every(({ text }) => PLAIN_WORD.test(text) && /^(?:\p{Ll}|I\b)/u.test(text));
  if (isPhrase) return true;
  if (words.length > 1) return 2 * words.length > tokens.length;
  return PLAIN_WORD.test(words[0].text) && /^[^.!?]{5}/.test(words[0].text) && tokens.length < 3;
}

/** With no sheet around it a line is plain words, or chords, or one name with spaces, like "B flat". */
function readAlone(line: SheetLine, tokenize: Tokenizer): SheetLine {
  const text = plain(line);
  const isSaid = line.heading || line.details || line.kind === 'tab' || /^[{#]|\]/.test(text);
  if (isSaid || STRUM_LABEL.test(text) || line.kind === 'blank') return line;
  const tokens = line.isBare ? line.tokens! : tokenize(text);
  const whole =
    tokens.some((token) => token.kind === 'unread' || hasSmallRoot(token)) && parseName(text);
  if (whole && whole.ok)
    return reread(line, {
      kind: 'chords',
      tokens: [{ kind: 'chord', text, name: whole.chord.display }],
    });
  if (line.kind === 'words' && arePlainWords(tokens)) return line;
  // One short word, such as "Bad", may still be a slip for a chord.
  if (line.kind === 'words' && PLAIN_WORD.test(text) && !MISTYPED.test(text))
    return { ...line, doubt: 'chords' };
  return reread(line, { kind: 'chords', tokens, note: line.isBare ? line.note : undefined });
}

/** Takes out the blank lines that part chords from their words, if most of the sheet has them. */
function singleSpaced(lines: SheetLine[]): SheetLine[] {
  const isBlank = (at: number): boolean => !lines[at] || lines[at].kind === 'blank';
  const isBare = (at: number): boolean =>
    !!lines[at]?.isBare && hasChords(lines[at]) && !lines[at].text.includes('|');
  const isSpaced = (at: number): boolean =>
    isBare(at) && isBlank(at + 1) && isOnlyWords(lines[at + 2]);
  const spaced = lines.filter((_, at) => isSpaced(at) && isBlank(at + 3)).length;
  const close = lines.filter((_, at) => isBare(at) && isOnlyWords(lines[at + 1])).length;
  if (spaced < 2 || spaced <= close) return lines;
  return lines.filter(
    (_, at) => !isSpaced(at - 1) && !(isBlank(at) && isSpaced(at - 3) && isSpaced(at + 1)),
  );
}

/** A line of chords that is partly unread is also kept whole, as a cue. */
const keptWhole = (line: SheetLine): SheetLine =>
  line.kind === 'chords' && line.tokens!.some(({ kind }) => kind === 'unread')
    ? { ...line, tokens: line.tokens!.filter(({ kind }) => kind !== 'remark'), note: plain(line) }
    : line;

function joinChordsToWords(lines: SheetLine[]): SheetLine[] {
  const isOver = (at: number): boolean =>
    !!lines[at]?.isBare && lines[at].tokens!.some(isMeantAsChord) && isOnlyWords(lines[at + 1]);
  return lines.map((line, at) => {
    if (isOver(at)) return { ...line, tokens: placeOver(line, lines[at + 1].text) };
    return isOver(at - 1) ? { ...line, tokens: undefined } : line;
  });
}

/** "Strum" is a label only above strokes, and otherwise a lyric. */
const withSungStrums = (lines: SheetLine[], tokenize: Tokenizer): SheetLine[] =>
  lines.map((line, at) =>
    line.kind === 'note' &&
    /^strum(?:ming)?$/i.test(plain(line)) &&
    !isStrokes(lines[at + 1]?.text ?? '')
      ? reread(line, readWords(plain(line), tokenize))
      : line,
  );

export type Sorting = {
  /** The case of the sheet's chords, if it is in solfège. */
  solfegeCase?: string;
  memory?: LineMemory;
  overrules?: Record<number, Overrule>;
};

/** Says what each line of a sheet is: alone, then by what the sheet and the player say, then by evidence. */
export function sortLines(
  texts: string[],
  tokenize: Tokenizer,
  { solfegeCase, memory, overrules = {} }: Sorting,
): SheetLine[] {
  const read = remembering((text) => readLine(squeezed(text).trim(), tokenize));
  const written = texts.flatMap((whole, at) =>
    splitAtDirectives(whole).map((text) => ({
      number: at + 1,
      text,
      ...(memory?.get(text) ?? read(text)),
    })),
  );
  const lines = withLastEndings(withSungStrums(written, tokenize), tokenize);
  function overruled(line: SheetLine): SheetLine {
    const overrule = line.kind !== 'blank' && overrules[line.number];
    return overrule
      ? { ...reread(line, readAs(overrule, line, tokenize)), overrule, isSettled: true }
      : line;
  }
  if (lines.filter(({ kind }) => kind !== 'blank').length === 1)
    return lines.map((line) => overruled(readAlone(line, tokenize)));
  const settled = singleSpaced(readBlocks(lines, tokenize).map(overruled));
  return joinChordsToWords(weighLines(settled, tokenize, solfegeCase).map(keptWhole));
}
