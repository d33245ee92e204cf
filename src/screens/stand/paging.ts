import type { SongRow } from '../../components/song/songRows';

/** Rows with the same `passId` and `line` are one line, wrapped. */
type Row = Pick<SongRow, 'passId' | 'line' | 'height' | 'content'>;

/** `room` is the height of one column, and no row is taller. */
export type Pages = { rows: Row[]; room: number; columns: number };

/** A place that outlasts a change of size: a line, and a share of the way through its rows. */
export type LinePlace = Pick<Row, 'passId' | 'line'> & { share: number };

/** The first row of a row's line, and the row after its last. */
function lineAround(rows: Row[], at: number): [number, number] {
  const isSame = (row?: Row): boolean =>
    row?.passId === rows[at].passId && row.line === rows[at].line;
  let [first, end] = [at, at + 1];
  while (isSame(rows[first - 1])) first--;
  while (isSame(rows[end])) end++;
  return [first, end];
}

/** The rows that are read together. A staff or a row of bars is whole by itself. */
function wholeAround(rows: Row[], at: number): [number, number] {
  const { kind } = rows[at].content;
  return kind === 'tab' || kind === 'bars' ? [at, at + 1] : lineAround(rows, at);
}

export function placeOf(rows: Row[], at: number): LinePlace {
  const [first, end] = lineAround(rows, at);
  return { passId: rows[at].passId, line: rows[at].line, share: (at - first) / (end - first) };
}

export function rowAt(rows: Row[], place: LinePlace | null): number {
  const at = rows.findLastIndex(
    ({ passId, line }) => passId === place?.passId && line <= place.line,
  );
  if (!place || at < 0) return 0;
  const [first, end] = lineAround(rows, at);
  // The small addition keeps 1/49 of 49 rows from rounding down to none.
  return first + Math.floor(place.share * (end - first) + 1e-9);
}

/** The least share of a column that is filled before a line is moved whole to the next. */
const LEAST_FILL = 0.6;

const heightOf = (rows: Row[]): number => rows.reduce((sum, { height }) => sum + height, 0);

/** A column ends between lines, unless that leaves much of it blank, or no column could hold the line. */
function columnEnd({ rows, room }: Pages, start: number): number {
  let end = start;
  for (let used = 0; end < rows.length && used + rows[end].height <= room; end++)
    used += rows[end].height;
  if (end === rows.length) return end;
  const [first, after] = wholeAround(rows, end);
  const isFull = heightOf(rows.slice(start, first)) >= LEAST_FILL * room;
  return isFull && heightOf(rows.slice(first, after)) <= room ? first : end;
}

/** The row at which each column of a page starts, and then the row after the page. */
export function pageFrom(pages: Pages, start: number): number[] {
  const edges = [start];
  while (edges.length <= pages.columns) edges.push(columnEnd(pages, edges.at(-1)!));
  return edges;
}

const pageEnd = (pages: Pages, start: number): number => pageFrom(pages, start).at(-1)!;

/** Where the next or the previous page starts, or null if there is none. */
export function turned(pages: Pages, start: number, direction: number): number | null {
  if (direction > 0) {
    const end = pageEnd(pages, start);
    return end < pages.rows.length ? end : null;
  }
  let previous = null;
  for (let at = 0; at < start; at = pageEnd(pages, at)) previous = at;
  return previous;
}

/**
 * The row that must be on top, at least, as the music goes from row `from` to row `to`. Rows between
 * them have no chords. If those overflow a page, they pass as `progress` goes from 0 to 1.
 */
export function leadingRow(pages: Pages, from: number, to: number, progress: number): number {
  let last = from;
  while (pageEnd(pages, last) <= to) last++;
  return from + Math.floor(progress * (last - from));
}

/** Where the page starts during Play. It stays while it shows row `lead`, row `to` and the next line. */
export function followed(pages: Pages, start: number, lead: number, to: number): number {
  const { rows } = pages;
  const [first, after] = wholeAround(rows, lead);
  // A cue or tablature may stand before the next line that is played.
  const played = rows.findIndex(
    ({ content: { kind } }, at) => at >= after && (kind === 'sung' || kind === 'bars'),
  );
  const next = Math.max(played, after);
  const wanted = Math.max(to + 1, next < rows.length ? wholeAround(rows, next)[1] : next);
  const shows = (top: number): boolean => top <= lead && pageEnd(pages, top) >= wanted;
  return [start, first].find(shows) ?? lead;
}
