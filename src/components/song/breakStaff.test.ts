import fc from 'fast-check';
import { breakStaff } from './breakStaff';

test('a staff that fits is left as it came', () => {
  const staff = ['   G', 'e|--3--|', '', 'B|--0--|--1--|'];
  expect(breakStaff(staff, 14)).toEqual([staff]);
});

test('it breaks at the last bar line that fits, and repeats the labels', () => {
  expect(breakStaff(['e |-3-|-5-|-7-|', 'Bb|-0-|-1-|-2-|'], 13)).toEqual([
    ['e |-3-|-5-|', 'Bb|-0-|-1-|'],
    ['e |-7-|', 'Bb|-2-|'],
  ]);
});

test('names over the staff stay over their notes, and short and blank rows keep their places', () => {
  expect(
    breakStaff(['   G     Am7', '', 'e|-3---|-0---|', 'B|-0---|', 'G|-0---|-2---|'], 12),
  ).toEqual([
    ['   G    ', '', 'e|-3---|', 'B|-0---|', 'G|-0---|'],
    ['   Am7', '  ', 'e|-0---|', 'B|', 'G|-2---|'],
  ]);
});

test('a bar that is too wide is cut between its numbers', () => {
  expect(breakStaff(['e|--10-12--|', 'B|---------|'], 8)).toEqual([
    ['e|--10-', 'B|-----'],
    ['e 12--|', 'B ----|'],
  ]);
});

test('the empty end of a bar gets no staff of its own, but an empty bar does', () => {
  expect(breakStaff(['e|--3-----|', 'B|--0-----|'], 10)).toEqual([['e|--3----', 'B|--0----']]);
  expect(breakStaff(['e|--3--|----|'], 10)).toEqual([['e|--3--|'], ['e|----|']]);
});

test('strings need no labels, and a double bar line is not parted', () => {
  expect(breakStaff(['|-1-|-2-||-3-|'], 9)).toEqual([['|-1-|'], ['|-2-||'], ['|-3-|']]);
});

test('a number wider than the screen is cut all the same', () => {
  expect(breakStaff(['1234567890'], 6)).toEqual([['123456'], [' 7890']]);
});

const LABELS = ['e', 'B', 'G', 'D', 'A', 'E'];
/** A column of frets, one for each string, with a dash on either side. */
const beat = fc.array(fc.option(fc.nat(24)), { minLength: 6, maxLength: 6 });
const anyBars = fc.array(fc.array(beat, { minLength: 1, maxLength: 12 }), { minLength: 1 });

test('every column but an empty end appears once, in order, and no number is split', () => {
  const lengths = fc.array(fc.integer({ min: 7, max: 600 }), { minLength: 6, maxLength: 6 });
  const above = fc.constantFrom('', '    Am7      let ring          D/F#');
  fc.assert(
    fc.property(
      anyBars,
      lengths,
      above,
      fc.integer({ min: 8, max: 80 }),
      (bars, ends, names, most) => {
        const strings = LABELS.map((label, string) => {
          const drawn = bars.map((bar) =>
            bar.map((frets) => `-${frets[string] ?? ''}`.padEnd(4, '-')).join(''),
          );
          return `${label}|${drawn.join('|')}|`.slice(0, ends[string]);
        });
        const staves = breakStaff([names, ...strings], most);
        expect(Math.max(...staves.flat().map((row) => row.length))).toBeLessThanOrEqual(most);
        [names, ...strings].forEach((whole, at) => {
          const parts = staves.map((staff) => staff[at]);
          const bodies = parts.map((part, place) => part.slice(place === 0 ? 0 : 2));
          const { length } = bodies.join('');
          expect(bodies.join('')).toBe(whole.slice(0, length));
          expect(whole.slice(length)).toMatch(/^-*\|?$/);
          expect(bodies.flatMap((body) => body.match(/\d+/g) ?? [])).toEqual(
            whole.match(/\d+/g) ?? [],
          );
          if (at > 0)
            expect(parts.map((part) => part[0]).join('')).toBe(whole[0].repeat(parts.length));
        });
        // Rows stay in step: one that goes on has given each staff as many columns as the longest.
        staves.slice(1).forEach((staff, before) => {
          const width = Math.max(...staves[before].map((row) => row.length));
          staff.forEach(
            (row, at) => row.length > 2 && expect(staves[before][at]).toHaveLength(width),
          );
        });
      },
    ),
  );
});
