import fc from 'fast-check';
import { followed, leadingRow, pageFrom, placeOf, rowAt, turned } from './paging';
import { standRows } from './standRows';

/** Lines of one to four rows, at any size of type and screen. */
const anyLines = fc.array(
  fc.array(fc.integer({ min: 19, max: 130 }), { minLength: 1, maxLength: 4 }),
  { minLength: 1, maxLength: 40, size: 'max' },
);
const anyPages = fc
  .tuple(
    anyLines,
    fc.integer({ min: 8, max: 30 }),
    fc.integer({ min: 120, max: 1300 }),
    fc.constantFrom(1, 2),
  )
  .map(([lines, tenths, room, columns]) => {
    const rows = lines.flatMap((heights, line) =>
      heights.map((height) => ({
        content: { kind: 'sung' },
        passId: 'verse',
        line,
        above: 0,
        height: Math.round((height * tenths) / 10),
      })),
    );
    return { rows: standRows(rows as never, room, 72), room, columns };
  });
const heightOf = (rows) => rows.reduce((sum, { height }) => sum + height, 0);
const shows = (pages, start, row) => start <= row && row < pageFrom(pages, start).at(-1);

test('pages show every row once, and a line is cut only to fill a column', () => {
  fc.assert(
    fc.property(anyPages, (pages) => {
      const { rows, room } = pages;
      const columns = [];
      for (let start = 0; start !== null; start = turned(pages, start, 1)) {
        const edges = pageFrom(pages, start);
        columns.push(...edges.slice(1).map((end, at) => rows.slice(edges[at], end)));
        const next = turned(pages, start, 1);
        if (next !== null) expect(turned(pages, next, -1)).toBe(start);
      }
      expect(columns.flat().map((row) => rows.indexOf(row))).toEqual([...rows.keys()]);
      expect(Math.max(...columns.map(heightOf))).toBeLessThanOrEqual(room);
      columns.forEach((column, at) => {
        const next = columns[at + 1]?.[0];
        if (!next) return;
        const others = column.filter(({ line }) => line !== next.line);
        const fits = heightOf(rows.filter(({ line }) => line === next.line)) <= room;
        if (fits && heightOf(others) >= 0.6 * room) expect(others).toEqual(column);
        else expect(heightOf([...column, next])).toBeGreaterThan(room);
      });
    }),
  );
});

test('a place is the same line at any other size', () => {
  fc.assert(
    fc.property(anyPages, anyPages, fc.nat(), ({ rows }, other, pick) => {
      const at = pick % rows.length;
      const place = placeOf(rows, at);
      expect(rowAt(rows, place)).toBe(at);
      expect(other.rows[rowAt(other.rows, place)].line).toBe(
        Math.min(place.line, other.rows.at(-1).line),
      );
    }),
  );
});

test('during Play each row with chords is in view before it is due, and no row is jumped', () => {
  fc.assert(
    fc.property(anyPages, fc.infiniteStream(fc.integer({ min: 1, max: 4 })), (pages, gaps) => {
      const last = pages.rows.length - 1;
      const seen = new Set();
      for (let from = 0, start = 0; from < last;) {
        const to = Math.min(last, from + gaps.next().value);
        for (let beat = 0; beat <= 4; beat++) {
          start = followed(pages, start, leadingRow(pages, from, to, beat / 4), to);
          if (beat === 0) expect(shows(pages, start, from)).toBe(true);
          for (let row = start; shows(pages, start, row); row++) seen.add(row);
        }
        expect(shows(pages, start, to)).toBe(true);
        from = to;
      }
      expect(seen.size).toBe(last + 1);
    }),
  );
});

test('during Play the next line is in view from the first chord of this one, even past a cue', () => {
  const rows = ['sung', 'sung', 'sung', 'cue', 'sung', 'sung'].map((kind, line) => ({
    content: { kind },
    passId: 'verse',
    line,
    height: 50,
  }));
  const pages = { rows, room: 200, columns: 1 } as never;
  expect(followed(pages, 0, 1, 1)).toBe(0);
  expect(shows(pages, followed(pages, 0, 2, 2), 4)).toBe(true);
});
