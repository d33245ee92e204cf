import fc from 'fast-check';
import { neckGeometry, windowFor } from './geometry';

const layout = { width: 390, gutter: 40, strings: 6, stringGap: 40, firstFret: 5, fretCount: 7 };
const right = neckGeometry({ ...layout, leftHanded: false });
const left = neckGeometry({ ...layout, leftHanded: true });

test('the nut is on the left and the lowest string at the bottom', () => {
  expect([0, 5, 11].map(right.x)).toEqual([20, 65, 365]);
  expect([0, 5].map(right.y)).toEqual([220, 20]);
});

test('the left hand mirrors frets and leaves strings alone', () => {
  expect([0, 5, 11].map(left.x)).toEqual([370, 325, 25]);
  expect([0, 5].map(left.y)).toEqual([220, 20]);
  expect(left.across(5, 6)).toEqual({ x: 250, width: 100 });
  expect(left.frets.map((fret) => left.fretAt(left.x(fret)))).toEqual([5, 6, 7, 8, 9, 10, 11]);
});

test('a window holds every fretted note and stays on the neck', () => {
  const check = (frets, minFrets) => {
    const { firstFret, fretCount } = windowFor(frets, minFrets, 24);
    for (const fret of frets.filter(Boolean))
      expect(fret >= firstFret && fret < firstFret + fretCount).toBe(true);
    expect(firstFret >= 1 && firstFret + fretCount - 1 <= 24).toBe(true);
  };
  fc.assert(fc.property(fc.array(fc.option(fc.nat(24))), fc.integer({ min: 4, max: 7 }), check), {
    numRuns: 1000,
  });
});
