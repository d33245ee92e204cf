import { ems } from '../../../components/textWidth';
import { labelOf } from '../../../lib/model/progression/progression';
import type { Step } from '../../../lib/model/schema';
import { intoBars, type Cell } from '../../../lib/music';
import { size } from '../../../lib/theme';

export const BARS_A_ROW = 4;
export const ROW_HEIGHT = size.touch;
export const HEADING_HEIGHT = 22;

const CELL_PADDING = 7;
const TYPE = { large: 18, small: 13 };

export type ChartCell = Cell<Step> & { text: string; minWidth: number; fontSize: number };
export type ChartRow = { section?: string; bars: ChartCell[][]; top: number; height: number };

export const widthOf = (cells: ChartCell[]): number =>
  cells.reduce((sum, { minWidth }) => sum + minWidth, 0);

/** `scale` is the phone's text size. Type is as large as the cell's share of a plain bar allows. */
function sized(cell: Cell<Step>, share: number, scale: number): ChartCell {
  const text = cell.isStart ? labelOf(cell.step) : '/';
  const across = ems(text) * scale;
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

/** Four bars a row, or fewer where they are too crowded to read and tap. A section starts a row. */
export function chartRows(
  steps: Step[],
  beatsPerBar: number,
  width: number,
  scale: number,
): ChartRow[] {
  const lines: Pick<ChartRow, 'section' | 'bars'>[] = [];
  for (const { section, cells } of intoBars(steps, beatsPerBar)) {
    if (section || (lines.at(-1)?.bars.length ?? BARS_A_ROW) === BARS_A_ROW)
      lines.push({ section, bars: [] });
    lines[lines.length - 1].bars.push(
      cells.map((cell) => sized(cell, width / BARS_A_ROW / cells.length, scale)),
    );
  }
  let bottom = 0;
  return lines.flatMap((line) =>
    fitted(line.bars, width).map((bars, part) => {
      const section = part === 0 ? line.section : undefined;
      const height = ROW_HEIGHT + (section ? HEADING_HEIGHT : 0);
      bottom += height;
      return { section, bars, height, top: bottom - height };
    }),
  );
}
