import { labelOf } from '../../lib/model/progression/progression';
import type { Progression, Step } from '../../lib/model/schema';
import { hasWords, intoPassages, type Passage, type Piece } from '../../lib/music';
import { size } from '../../lib/theme';
import { barRows, type ChartCell } from './barRows';
import { isRightToLeft, WORD_SIZE, wrapWords } from './wrapWords';

/** At a scale of 1. A sung row is a line of chords over a line of words. */
export const HEIGHTS = { bars: size.touch, line: 23, heading: 26, gap: 12, note: 19 };
export const NOTE_SIZE = 13;
/** Of a row that goes on from the one above, in ems. */
export const INDENT = 0.8;
/** Notes of more rows than this go below the song, so that it starts in view. */
const NOTES_ABOVE = 3;

type Content =
  | { bars: ChartCell[][]; isLast: boolean }
  | { pieces: Piece<Step>[]; hasChords: boolean; isIndented: boolean; isRightToLeft: boolean }
  | { note: string };

/** `above` is the room over its content, which holds the heading if it has one. */
export type SongRow = Content & {
  key: string;
  section?: string;
  top: number;
  above: number;
  height: number;
};

export type RowOptions = { width: number; scale: number; showsWords: boolean };

/** Each section as one run of chords. */
const withoutWords = (steps: Step[]): Passage<Step>[] =>
  steps.reduce<(Passage<Step> & { steps: Step[] })[]>((passages, step) => {
    if (step.section || passages.length === 0)
      passages.push({ section: step.section, followsGap: false, steps: [] });
    passages[passages.length - 1].steps.push(step);
    return passages;
  }, []);

export const passagesOf = (steps: Step[], showsWords: boolean): Passage<Step>[] =>
  showsWords && hasWords(steps) ? intoPassages(steps) : withoutWords(steps);

function contentsOf(
  passage: Passage<Step>,
  beatsPerBar: number,
  { width, scale }: RowOptions,
): [Content, number][] {
  if ('steps' in passage)
    return barRows(passage.steps, { beatsPerBar, width, scale }).map((bars, at, all) => [
      { bars, isLast: at === all.length - 1 },
      HEIGHTS.bars,
    ]);
  const isMirrored = isRightToLeft(passage.pieces.map(({ text }) => text).join(''));
  return wrapWords(passage.pieces, labelOf, width / (WORD_SIZE * scale) - INDENT).map(
    (pieces, at) => {
      const hasChords = pieces.some(({ hasChord }) => hasChord);
      return [
        { pieces, hasChords, isIndented: at > 0, isRightToLeft: isMirrored },
        HEIGHTS.line * (hasChords ? 2 : 1),
      ];
    },
  );
}

/** A song as rows of known height, so that only those on screen need be drawn. */
export function songRows(
  { steps, beatsPerBar, notes }: Pick<Progression, 'steps' | 'beatsPerBar' | 'notes'>,
  options: RowOptions,
): SongRow[] {
  const { width, scale, showsWords } = options;
  const rows: SongRow[] = [];
  let top = 0;
  const counts = new Map<string, number>();
  function add(content: Content, height: number, above = 0, section?: string): void {
    // Words keep their rows when others come and go. Bars shift along, and are redrawn in place.
    const kind = 'pieces' in content ? content.pieces[0].step.id : '';
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
    rows.push({
      ...content,
      key: `${kind} ${counts.get(kind)}`,
      section,
      top,
      above: Math.round(above * scale),
      height: Math.round(above * scale) + Math.round(height * scale),
    });
    top += rows[rows.length - 1].height;
  }
  const noteRows = (notes.match(/.+/g) ?? []).flatMap((text) =>
    wrapWords([{ step: null, hasChord: false, text }], String, width / (NOTE_SIZE * scale)),
  );
  const addNotes = (): void =>
    noteRows.forEach(([{ text }], at) =>
      add({ note: text }, HEIGHTS.note, at === 0 ? HEIGHTS.gap / 2 : 0),
    );

  if (noteRows.length <= NOTES_ABOVE) addNotes();
  for (const passage of passagesOf(steps, showsWords)) {
    const { section, followsGap } = passage;
    contentsOf(passage, beatsPerBar, options).forEach(([content, height], at) =>
      at === 0
        ? add(content, height, section ? HEIGHTS.heading : followsGap ? HEIGHTS.gap : 0, section)
        : add(content, height),
    );
  }
  if (noteRows.length > NOTES_ABOVE) addNotes();
  return rows;
}

function stepsIn(row: SongRow): Step[] {
  if ('bars' in row) return row.bars.flat().map(({ step }) => step);
  return 'pieces' in row
    ? row.pieces.filter(({ hasChord }) => hasChord).map(({ step }) => step)
    : [];
}

/** The row in which a step is, `beat` beats into it, with the next row that has chords or words. */
export function stretchOf(
  rows: SongRow[],
  id: string | null | undefined,
  withNext: boolean,
  beat = 0,
): { start: number; length: number } {
  const has = (row: SongRow): boolean =>
    'bars' in row
      ? row.bars.some((cells) =>
          cells.some(({ step, offset, beats }) => step.id === id && beat < offset + beats),
        )
      : stepsIn(row).some((step) => step.id === id);
  const at = id ? rows.findIndex(has) : -1;
  if (at < 0) return { start: -1, length: 0 };
  return {
    start: rows[at].top,
    length: rows[at].height + ((withNext && rows[at + 1]?.height) || 0),
  };
}
