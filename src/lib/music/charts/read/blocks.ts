import { readGridLine } from './chordLine';
import { asNote, hasChords, plain, reread, type LineContent, type SheetLine } from './sheetLine';
import { readVerbatim } from './sungLine';
import type { Tokenizer } from './tokens';
import { isOnlyTuning } from './tuningLine';

// What a sheet says outright about its later lines, which then need no weighing.

const DIRECTIVE = /^\s*\{\s*[a-z_]+.*\}$/i;
const CLOSING = /^\s*\{\s*(?:end_of_|eo[a-z]\b)/i;

/** A block that is never closed holds nothing, or it would swallow the song. */
function withoutUnclosed(lines: SheetLine[]): SheetLine[] {
  let isClosed = false;
  return [...lines]
    .reverse()
    .map((line): SheetLine => {
      if (!line.block || line.block === 'legend') return line;
      const isOpen = line.block !== 'end' && !isClosed;
      isClosed = CLOSING.test(line.text);
      const error = 'This block is never closed, so its lines are read as part of the song';
      return isOpen ? { ...line, block: 'end', error } : line;
    })
    .reverse();
}

/** In our ChordPro, the line after one of our headings says it again for other programs. */
function isEcho({ text }: SheetLine, before?: SheetLine): boolean {
  const { name, isNew, again } = before?.heading ?? {};
  const echo = isNew ? /^\{start_of_(?:verse|chorus|bridge):/ : again ? /^\{comment:/ : null;
  return !!name && !!echo?.test(text);
}

/** "Tuning:" may have its notes on the next line, and "E A D G B E" needs no label. */
function isTuning(line: SheetLine, above?: SheetLine): boolean {
  const isAnnounced =
    above && /tuning\W{0,3}$/i.test(above.text) && !above.details?.some(([, value]) => value);
  return (
    (isAnnounced || /^\s*e\W+a\W+d\W+g\W+b\W+e$/i.test(line.text)) &&
    line.kind !== 'tab' &&
    !line.heading &&
    isOnlyTuning(plain(line))
  );
}

/** Chords that are listed and not placed: each comes once, with no room for words between them. */
function isListed(line: SheetLine, before?: SheetLine): boolean {
  const names = line.text.trim().split(' ');
  const isColumn = names.length === 1 && !!before?.isBare;
  const isRow = names.length > 2 && !names.includes('') && new Set(names).size === names.length;
  return !!line.isBare && (isColumn || isRow);
}

/** Reads the lines of tablature, grids and lists of shapes, and those that another line announces. */
export function readBlocks(written: SheetLine[], tokenize: Tokenizer): SheetLine[] {
  let block: LineContent['block'];
  let above: SheetLine | undefined;

  function contentOf(
    line: SheetLine,
    before?: SheetLine,
    after?: SheetLine,
  ): (Partial<SheetLine> & LineContent) | null {
    if (before?.sungBeats) return readVerbatim(plain(line), before.sungBeats, tokenize);
    const isGap = line.kind === 'blank' && before?.block !== 'legend';
    const isOverWords = after?.kind === 'words';
    const isSong =
      line.heading ||
      line.kind === 'words' ||
      (isOverWords && block === 'legend' && !isListed(line, before));
    if (block === 'legend' && (isSong || isGap)) block = 'end';
    if (line.kind === 'blank') return null;
    const isDirective = DIRECTIVE.test(line.text);
    if (block === 'tab' && !isDirective) return { kind: 'tab' };
    if (block === 'text' && !isDirective) return asNote(plain(line));
    const isLeftOut = block === 'leftOut';
    block = line.block ?? block;
    if (isLeftOut) return { kind: 'leftOut' };
    if (isEcho(line, before)) return { kind: 'detail' };
    if (line.block || /^\s*[{#]/.test(line.text)) return null;
    if (isTuning(line, above)) return { kind: 'detail', details: [['tuning', plain(line)]] };
    if (block === 'grid') return readGridLine(plain(line), tokenize);
    if (block !== 'legend' || !hasChords(line)) return null;
    return { ...asNote(plain(line)), doubt: isOverWords ? 'chords' : undefined };
  }

  return withoutUnclosed(written).map((line, at, lines) => {
    const content = contentOf(line, lines[at - 1], lines[at + 1]);
    if (line.kind !== 'blank') above = line;
    return content ? { ...reread(line, content), isSettled: true } : line;
  });
}
