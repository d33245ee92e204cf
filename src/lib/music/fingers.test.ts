import fc from 'fast-check';
import { readTable, shape } from '../../../scripts/accuracy/cases';
import { fingerShape, formatShape } from '.';

test.each(readTable('cases/fingerings.tsv'))('%s is fingered %s', (frets, fingers) => {
  expect(fingers.split(' ')).toContain(formatShape(fingerShape(shape(frets)).fingers));
});

test.each([
  ['133211', [{ fret: 1, fromString: 0, toString: 5 }]],
  ['x32333', [{ fret: 3, fromString: 3, toString: 5 }]],
  ['xx0232', []],
  ['000000', []],
])('%s has the barres %j', (frets, barres) => {
  expect(fingerShape(shape(frets)).barres).toEqual(barres);
});

test.each(['123450', '2030531', '202345'])('%s is unplayable', (frets) => {
  expect(fingerShape(shape(frets))).toBeNull();
});

test('a higher finger is never on a lower fret, and a barre never stops another note', () => {
  const anyShape = fc.array(fc.option(fc.integer({ min: 0, max: 5 })), {
    minLength: 6,
    maxLength: 7,
  });
  const check = (frets) => {
    const fingering = fingerShape(frets);
    if (!fingering) return expect(frets.filter(Boolean).length).toBeGreaterThan(4);
    const { fingers, barres } = fingering;
    expect(fingers.map((finger) => finger && 'down')).toEqual(frets.map((fret) => fret && 'down'));
    const fretsByFinger = [1, 2, 3, 4].flatMap((finger) =>
      frets.filter((_, string) => fingers[string] === finger),
    );
    expect(fretsByFinger).toEqual(frets.filter(Boolean).sort());
    for (const { fret, fromString, toString } of barres) {
      const isAllowed = (under) => (under === null ? fingers[fromString] === 1 : under >= fret);
      expect(frets.slice(fromString, toString + 1).every(isAllowed)).toBe(true);
    }
  };
  fc.assert(fc.property(anyShape, check), { numRuns: 2000 });
});
