import { parseChord } from '../../names/parseChord';
import { hasSmallRoot, isMeantAsChord, isSureChord, readGridLine } from './chordLine';
import { splitAtDirectives } from './directives';
import { SECTION_LETTER } from './headings';
import { caseOf } from './notation';
import { readLine } from './readLine';
import { asNote, hasChords, type LineContent, type LineMemory, type SheetLine } from './sheetLine';
import { placeOver, readVerbatim, readWords } from './sungLine';
import { squeezed } from './text';
import type { Tokenizer } from './tokens';
import { isOnlyTuning } from './tuningLine';

// Each line is first read alone. These passes then decide what depends on the lines around it.

const MAX_TITLE_LENGTH = 60;

const plain = ({ text }: SheetLine): string => squeezed(text).trim();
const reread = ({ number, text }: SheetLine, reading: LineContent): SheetLine => ({
  number,
  text,
  ...reading,
});
const isOnlyWords = (line?: SheetLine): boolean =>
  line?.kind === 'words' && !line.heading && line.tokens!.every(({ kind }) => kind === 'words');

/** With no sheet around it a line is meant as chords, or as one name with spaces, like "B flat". */
function readAlone(line: SheetLine, tokenize: Tokenizer): SheetLine {
  const text = plain(line);
  if (line.heading || line.details || line.kind === 'tab' || /^\{|\]/.test(text)) return line;
  const tokens = line.isBare ? line.tokens! : tokenize(text);
  const whole =
    tokens.some((token) => token.kind === 'unread' || hasSmallRoot(token)) && parseChord(text);
  return whole && whole.ok
    ? reread(line, { kind: 'chords', tokens: [{ kind: 'chord', text, name: whole.chord.display }] })
    : reread(line, { kind: 'chords', tokens, note: line.isBare ? line.note : undefined });
}

/** Tablature, grids and lists of shapes, and lines that a directive says are sung. */
function markBlocks(lines: SheetLine[], tokenize: Tokenizer): SheetLine[] {
  let block: LineContent['block'];
  return lines.map((line, at) => {
    const [before, after] = [lines[at - 1], lines[at + 1]];
    if (before?.sungBeats)
      return reread(line, readVerbatim(plain(line), before.sungBeats, tokenize));
    const isGap = line.kind === 'blank' && before?.block !== 'legend';
    if (
      block === 'legend' &&
      (line.heading || line.kind === 'words' || after?.kind === 'words' || isGap)
    )
      block = 'end';
    const isDirective = /^\s*\{\s*[a-z_]+.*\}$/i.test(line.text);
    if (block === 'tab' && line.kind !== 'blank' && !isDirective)
      return reread(line, { kind: 'tab' });
    const isLeftOut = block === 'leftOut';
    block = line.block ?? block;
    if (isLeftOut && line.kind !== 'blank') return reread(line, { kind: 'leftOut' });
    if (line.block || line.kind === 'blank' || /^\s*[{#]/.test(line.text)) return line;
    if (block === 'grid') return reread(line, readGridLine(plain(line), tokenize));
    return block === 'legend' && hasChords(line) ? reread(line, asNote(plain(line))) : line;
  });
}

/** "Tuning:" may have its notes on the next line, and "E A D G B E" needs no label. */
function markTunings(lines: SheetLine[]): SheetLine[] {
  let isAnnounced = false;
  return lines.map((line) => {
    if (line.kind === 'blank') return line;
    const text = plain(line);
    const isTuning =
      (isAnnounced || /^e\W+a\W+d\W+g\W+b\W+e$/i.test(text)) &&
      line.kind !== 'tab' &&
      !line.heading &&
      isOnlyTuning(text);
    isAnnounced = /tuning\W{0,3}$/i.test(text) && !line.details?.some(([, value]) => value);
    return isTuning ? reread(line, { kind: 'detail', details: [['tuning', text]] }) : line;
  });
}

function decideDoubts(lines: SheetLine[], tokenize: Tokenizer, solfegeCase?: string): SheetLine[] {
  const isBracketSheet = lines.some((line) => line.kind === 'words' && hasChords(line));
  const hasCapitals = lines.some(({ tokens }) => tokens?.some(isSureChord));
  const isSungSolfege = ({ isBare, tokens }: SheetLine): boolean =>
    !!solfegeCase &&
    !!isBare &&
    tokens!.some(
      ({ kind, text }) =>
        kind === 'chord' && /^\p{L}{2,3}$/u.test(text) && caseOf(text) !== solfegeCase,
    );

  return lines.map((line, at) => {
    const [before, after] = [lines[at - 1], lines[at + 1]];
    const letter = SECTION_LETTER.exec(plain(line));
    if (letter?.[0] === plain(line) && !isBracketSheet && after?.isBare && hasChords(after))
      return reread(line, { kind: 'heading', heading: { name: letter[1] ?? letter[2] } });
    const isUnderChords = !!before?.isBare && hasChords(before);
    const isWords = line.heading
      ? isUnderChords || before?.kind === 'words' || /^\p{Ll}| .* /u.test(plain(line))
      : isBracketSheet ||
        /o\b/.test(line.text) ||
        (hasCapitals && isUnderChords && !!line.tokens?.some(hasSmallRoot));
    return (line.isDoubtful && isWords) || isSungSolfege(line)
      ? reread(line, readWords(plain(line), tokenize))
      : line;
  });
}

/** Text above the song is its notes, but for the start of a first verse, and an OnSong file's title. */
function markOpening(lines: SheetLine[]): SheetLine[] {
  const first = lines.findIndex(
    (line, at) =>
      line.heading || line.kind === 'tab' || hasChords(line) || lines[at - 1]?.sungBeats,
  );
  if (first < 0) return lines;
  let start = first;
  while (!lines[first].heading && isOnlyWords(lines[start - 1])) start--;
  const top = lines.findIndex(({ kind }) => kind !== 'blank');
  const isVerse = start > top && lines[first].kind === 'words' && lines[start - 1].kind === 'blank';
  const hasKey = lines.slice(top + 1, top + 5).some(({ text }) => /^key:/i.test(text));
  return lines.map((line, at) => {
    if (at >= (isVerse ? start : first) || !isOnlyWords(line)) return line;
    const text = plain(line);
    const isTitle = at === top && hasKey && !text.includes(':') && text.length <= MAX_TITLE_LENGTH;
    return reread(line, isTitle ? { kind: 'detail', details: [['title', text]] } : asNote(text));
  });
}

/** In our ChordPro, the line after one of our headings says it again for other programs. */
function withoutEchoes(lines: SheetLine[]): SheetLine[] {
  return lines.map((line, at) => {
    const { name, isNew, again } = lines[at - 1]?.heading ?? {};
    const echo = isNew ? /^\{start_of_(?:verse|chorus|bridge):/ : again ? /^\{comment:/ : null;
    return name && echo?.test(line.text) ? reread(line, { kind: 'detail' }) : line;
  });
}

function joinChordsToWords(lines: SheetLine[]): SheetLine[] {
  const isOver = (at: number): boolean =>
    !!lines[at]?.isBare && lines[at].tokens!.some(isMeantAsChord) && isOnlyWords(lines[at + 1]);
  return lines.map((line, at) => {
    if (isOver(at)) return { ...line, tokens: placeOver(line, lines[at + 1].text) };
    return isOver(at - 1) ? reread(line, { kind: 'words' }) : line;
  });
}

/** Says what each line of a sheet is. `solfegeCase` is that of its chords, if it is in solfège. */
export function sortLines(
  texts: string[],
  tokenize: Tokenizer,
  solfegeCase?: string,
  memory?: LineMemory,
): SheetLine[] {
  const lines = texts.flatMap((whole, at) =>
    splitAtDirectives(whole).map((text) => ({
      number: at + 1,
      text,
      ...(memory?.get(text) ?? readLine(squeezed(text).trim(), tokenize)),
    })),
  );
  if (lines.filter(({ kind }) => kind !== 'blank').length === 1)
    return lines.map((line) => (line.kind === 'blank' ? line : readAlone(line, tokenize)));
  const decided = decideDoubts(markBlocks(markTunings(lines), tokenize), tokenize, solfegeCase);
  return joinChordsToWords(markOpening(withoutEchoes(decided)));
}
