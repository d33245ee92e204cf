import { intoBars, type Cell, type Chord } from '../../lib/music';
import { size } from '../../lib/theme';
import { ems } from '../text/textWidth';
import type { MarkOf } from './shapeMarks';
import { nameOf } from './stepLooks';

const BARS_A_ROW = 4;

const CELL_PADDING = 7;
const SMALLEST_TYPE = 13;
const LARGER_TYPES = [18, 16, 14];

export type ChartCell = Cell & { text: string; mark: string; minWidth: number; fontSize: number };

/** `blanks` is the room, in bars, that a short row leaves empty. */
export type BarsRow = { bars: ChartCell[][]; blanks: number };

type BarMeasures = { beatsPerBar: number; width: number; scale: number; hasSlashes?: boolean };

export const widthOf = (cells: ChartCell[]): number =>
  cells.reduce((sum, { minWidth }) => sum + minWidth, 0);

function sized(cell: Cell, type: number, scale: number, markOf: MarkOf): ChartCell {
  const isStart = cell.offset === 0;
  const text = isStart ? nameOf(cell.chord) : '/';
  const mark = isStart ? markOf(cell.chord) : '';
  const across = ems(text + mark) * scale;
  return {
    ...cell,
    text,
    mark,
    fontSize: type * scale,
    minWidth: Math.max(size.touch, Math.ceil(across * type) + CELL_PADDING),
  };
}

/** Widens an uneven bar's cells towards their shares of it, so that 3 + 1 beats does not look like 2 + 2. */
function inProportion(cells: ChartCell[], width: number): ChartCell[] {
  if (cells.every(({ beats }) => beats === cells[0].beats)) return cells;
  const beatWidth = Math.max(...cells.map(({ minWidth, beats }) => minWidth / beats));
  const lacks = cells.map(({ minWidth, beats }) => beats * beatWidth - minWidth);
  // The bar at most doubles, and stays on one row.
  const spare = Math.min(widthOf(cells), width - widthOf(cells));
  const share = Math.min(1, spare / lacks.reduce((sum, lack) => sum + lack));
  return share > 0
    ? cells.map((cell, at) => ({
        ...cell,
        minWidth: cell.minWidth + Math.floor(share * lacks[at]),
      }))
    : cells;
}

/** How many bars need more than their share of the row. */
const unevenBars = ({ bars, blanks }: BarsRow, width: number): number =>
  bars.filter((cells) => widthOf(cells) > width / (bars.length + blanks)).length;

/** Halves a row with room for `slots` bars, and at last a bar, until each part fits. */
function fitted(bars: ChartCell[][], slots: number, width: number): BarsRow[] {
  const [first] = bars;
  const row = { bars, blanks: slots - bars.length };
  // A short line spreads out sooner than leave its bars uneven.
  const spreads = bars.length <= slots / 2 && unevenBars(row, width) > 0;
  const isLone = slots === 1 && first.length === 1;
  if (isLone || (!spreads && widthOf(bars.flat()) <= width)) return [row];
  const half = Math.ceil((slots > 1 ? slots : first.length) / 2);
  const parts =
    slots > 1
      ? [bars.slice(0, half), bars.slice(half)]
      : [[first.slice(0, half)], [first.slice(half)]];
  return parts.flatMap((part) => (part.length ? fitted(part, Math.ceil(slots / 2), width) : []));
}

/** Four bars a row, or fewer where they are too crowded to read and tap. */
export function barRows(
  runs: Chord[][],
  { beatsPerBar, width, scale, hasSlashes }: BarMeasures,
  markOf: MarkOf,
): BarsRow[] {
  function inType(type: number, bars: Cell[][]): ChartCell[][] {
    return bars
      .map((cells) => cells.map((cell) => sized(cell, type, scale, markOf)))
      .map((cells) => (hasSlashes ? cells : inProportion(cells, width)));
  }

  /** The four bars share the largest type that leaves them as even as the smallest does. */
  function rowsOf(four: Cell[][]): BarsRow[] {
    const smallest = fitted(inType(SMALLEST_TYPE, four), BARS_A_ROW, width);
    for (const type of LARGER_TYPES) {
      const rows = smallest.map((row) => ({ ...row, bars: inType(type, row.bars) }));
      const fits = (row: BarsRow, at: number): boolean =>
        widthOf(row.bars.flat()) < width - CELL_PADDING &&
        unevenBars(row, width) === unevenBars(smallest[at], width);
      if (rows.every(fits)) return rows;
    }
    return smallest;
  }
  const bars = runs.flatMap((run) => intoBars(run, beatsPerBar));
  return bars.flatMap((_, at) => (at % BARS_A_ROW ? [] : rowsOf(bars.slice(at, at + BARS_A_ROW))));
}
