import { piecesOf, type Chord, type Line, type Piece } from '../../lib/music';
import { ems, MONO_EMS } from '../text/textWidth';
import { barRows, type BarsRow } from './barRows';
import { breakStaff } from './breakStaff';
import { nameOf } from './stepLooks';
import { isRightToLeft, splitsWord, WORD_SIZE, wrapWords } from './wrapWords';

/** Type sizes at a scale of 1. */
export const TEXT_SIZES = { note: 13, cue: 15, tab: 13 };
/** Of a row that goes on from the one above, in ems. */
export const INDENT = 0.8;
/** More rows of tablature than this start a new staff, so that a staff always fits a page. */
const TALLEST_STAFF = 24;

export type SungContent = {
  kind: 'sung';
  pieces: Piece[];
  hasChords: boolean;
  isIndented: boolean;
  /** Its last word goes on in the next row, and so takes a hyphen. */
  isSplit: boolean;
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
  /** What follows a chord's name on paper. */
  markOf?: (chord: Chord) => string;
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
      return barRows(line.bars, measures, (chord) => ems(markOf(chord))).map((row) => ({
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
        pieces,
        hasChords: pieces.some(({ chord }) => chord),
        isIndented: at > 0,
        isSplit: splitsWord(pieces, all[at + 1] ?? []),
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
