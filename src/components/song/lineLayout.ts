import { piecesOf, type Line, type Piece } from '../../lib/music';
import { MONO_EMS } from '../text/textWidth';
import { barRows, type BarsRow } from './barRows';
import { breakStaff } from './breakStaff';
import type { MarkOf } from './shapeMarks';
import { nameOf } from './stepLooks';
import { isRightToLeft, overhangs, splitsWord, WORD_SIZE, wrapWords } from './wrapWords';

/** Type sizes at a scale of 1. */
export const TEXT_SIZES = { note: 13, cue: 15, tab: 13 };
/** Of a row that goes on from the one above, in ems. */
export const INDENT = 0.8;
/** More rows of tablature than this start a new staff, so that a staff always fits a page. */
const TALLEST_STAFF = 24;

/** `mark` follows its chord's name, and `hyphen` its words. Either may be empty. */
export type SungPiece = Piece & { mark: string; hyphen: string };

export type SungContent = {
  kind: 'sung';
  pieces: SungPiece[];
  hasChords: boolean;
  isIndented: boolean;
  isRightToLeft: boolean;
};

/** What one row holds. An empty one carries the heading of a section with nothing to draw. */
export type Content =
  | SungContent
  | ({ kind: 'bars' } & BarsRow)
  | { kind: 'cue' | 'note'; text: string }
  | { kind: 'tab'; staff: string[] }
  | { kind: 'empty' };

export type Measures = {
  width: number;
  scale: number;
  beatsPerBar: number;
  /** How wide the typeface runs against the estimate, where that has been measured. */
  breadth?: number;
  /** What follows a chord's name on the stand and on paper. */
  markOf?: MarkOf;
  /** Paper draws a slash for each beat. Without those, only its width shows a chord's length. */
  hasSlashes?: boolean;
};

export const textRows = (kind: 'cue' | 'note', text: string, measures: Measures): Content[] =>
  wrapWords([{ text }], nameOf, measures.width / (TEXT_SIZES[kind] * measures.scale)).map(
    (pieces) => ({ kind, text: pieces.at(0)?.text ?? '' }),
  );

/** Lines that are laid out together: a staff of tablature, or else one line. `at` is the first's index. */
export function blocksOf(lines: Line[]): { at: number; block: Line[] }[] {
  const blocks: { at: number; block: Line[] }[] = [];
  lines.forEach((line, at) => {
    const last = blocks.at(-1)?.block;
    if (line.kind === 'tab' && last?.[0].kind === 'tab' && last.length < TALLEST_STAFF)
      last.push(line);
    else blocks.push({ at, block: [line] });
  });
  return blocks;
}

/** A word takes a hyphen where the row's end, or a chord's name, parts it. */
const sungPieces = (row: Piece[], next: Piece[], markOf: MarkOf): SungPiece[] =>
  row.map(({ chord, text }, at) => {
    const mark = chord ? markOf(chord) : '';
    const isParted =
      !text.endsWith(' ') &&
      (at === row.length - 1 ? next.length > 0 : chord && overhangs(nameOf(chord) + mark, text)) &&
      splitsWord(row.slice(0, at + 1), [...row.slice(at + 1), ...next]);
    return { chord, text, mark, hyphen: isParted ? '-' : '' };
  });

function layOut(block: Line[], measures: Measures): Content[] {
  const { width, scale, breadth = 1, markOf = () => '' } = measures;
  const [line] = block;
  switch (line.kind) {
    case 'gap':
      return [];
    case 'cue':
      return textRows('cue', line.text, measures);
    case 'tab':
      return breakStaff(
        block.flatMap((row) => (row.kind === 'tab' ? row.text : [])),
        Math.floor(width / (MONO_EMS * TEXT_SIZES.tab * scale)),
      ).map((staff) => ({ kind: 'tab', staff }));
    case 'bars':
      return barRows(line.bars, measures, markOf).map((row) => ({
        kind: 'bars',
        ...row,
      }));
    case 'sung':
      return wrapWords(
        piecesOf(line),
        (chord) => nameOf(chord) + markOf(chord),
        width / (WORD_SIZE * scale * breadth) - INDENT,
        INDENT,
      ).map((pieces, at, all) => ({
        kind: 'sung',
        pieces: sungPieces(pieces, all[at + 1] ?? [], markOf),
        hasChords: pieces.some(({ chord }) => chord),
        isIndented: at > 0,
        isRightToLeft: isRightToLeft(line.words),
      }));
  }
}

// An edit keeps the objects of the lines that it leaves alone, so only the others are laid out again.
const laidOut = new WeakMap<Line, { block: Line[]; key: string; contents: Content[] }>();

/** A block's rows. */
export function contentsOf(block: Line[], measures: Measures): Content[] {
  // A mark depends on the song's other lines, so it cannot be remembered with this one.
  if (measures.markOf) return layOut(block, measures);
  const key = `${measures.width} ${measures.scale} ${measures.breadth} ${measures.beatsPerBar} ${block.length}`;
  const known = laidOut.get(block[0]);
  if (known?.key === key && known.block.every((line, at) => line === block[at]))
    return known.contents;
  const contents = layOut(block, measures);
  laidOut.set(block[0], { block, key, contents });
  return contents;
}
