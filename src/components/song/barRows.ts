import { intoBars, type Cell, type Chord } from '../../lib/music';
import { size } from '../../lib/theme';
import { ems } from '../text/textWidth';
import { nameOf } from './stepLooks';

export const BARS_A_ROW = 4;

const CELL_PADDING = 7;
const TYPE = { large: 18, small: 13 };

export type ChartCell = Cell & { text: string; minWidth: number; fontSize: number };

type BarMeasures = { beatsPerBar: number; width: number; scale: number; hasSlashes?: boolean };

export const widthOf = (cells: ChartCell[]): number =>
  cells.reduce((sum, { minWidth }) => sum + minWidth, 0);

/** Type is as large as the cell's share of a plain bar allows. */
function sized(cell: Cell, share: number, scale: number, markEms: number): ChartCell {
  const isStart = cell.offset === 0;
  const text = isStart ? nameOf(cell.chord) : '/';
  const across = (ems(text) + (isStart ? markEms : 0)) * scale;
  const fontSize = Math.max(
    TYPE.small,
    Math.min(TYPE.large, Math.floor((share - CELL_PADDING) / across)),
  );
  return {
    ...cell,
    text,
    fontSize: fontSize * scale,
    minWidth: Math.max(size.touch, Math.ceil(across * fontSize) + CELL_PADDING),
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

/** Halves a line of bars, and at last a bar, until each part fits. */
function fitted(bars: ChartCell[][], width: number): ChartCell[][][] {
  const [first] = bars;
  if (widthOf(bars.flat()) <= width || (bars.length === 1 && first.length === 1)) return [bars];
  const half = Math.ceil((bars.length > 1 ? bars.length : first.length) / 2);
  const parts =
    bars.length > 1
      ? [bars.slice(0, half), bars.slice(half)]
      : [[first.slice(0, half)], [first.slice(half)]];
  return parts.flatMap((part) => fitted(part, width));
}

/** Four bars a row, or fewer where they are too crowded to read and tap. `markEms` is room after a chord's name. */
export function barRows(
  runs: Chord[][],
  { beatsPerBar, width, scale, hasSlashes }: BarMeasures,
  markEms: (chord: Chord) => number,
): ChartCell[][][] {
  const bars = runs
    .flatMap((run) => intoBars(run, beatsPerBar))
    .map((cells) =>
      cells.map((cell) =>
        sized(cell, width / BARS_A_ROW / cells.length, scale, markEms(cell.chord)),
      ),
    )
    .map((cells) => (hasSlashes ? cells : inProportion(cells, width)));
  return bars.flatMap((_, at) =>
    at % BARS_A_ROW ? [] : fitted(bars.slice(at, at + BARS_A_ROW), width),
  );
}
