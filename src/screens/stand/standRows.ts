import type { SongRow } from '../../components/song/songRows';

/** `shrink` is under 1 for a row that is drawn smaller, since no page could hold it. */
export type StandRow = SongRow & { shrink: number };

export const ENDING = 'ending';

/** A song's rows, each of which fits a column, and room for what follows the song. */
export function standRows(rows: SongRow[], room: number, endingHeight: number): StandRow[] {
  // The ending counts as part of the last line, so that it is not alone on a page.
  const { passId = '', line = 0 } = rows.at(-1) ?? {};
  const ending: SongRow = {
    key: ENDING,
    content: { kind: 'empty' },
    passId,
    line,
    top: 0,
    above: 0,
    height: endingHeight,
  };
  let top = 0;
  return [...rows, ending].map((row) => {
    const height = Math.min(row.height, room);
    const shrink = height < row.height ? height / row.height : 1;
    top += height;
    return { ...row, shrink, height, above: row.above * shrink, top: top - height };
  });
}
