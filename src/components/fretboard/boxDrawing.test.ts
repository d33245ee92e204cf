import { voicingOf } from '../../lib/music';
import { drawBox } from './boxDrawing';
import { numberPath } from './paths';

const numbers = (...placed) => placed.map(([x, number]) => numberPath(x, 60, number)).join('');

test('a chord box mirrors for the left hand, and its numbers do not', () => {
  const shape = voicingOf([null, 3, 2, 0, 1, 0]);
  expect(drawBox(shape, false).fingers).toBe(numbers([10, 3], [20, 2], [40, 1]));
  expect(drawBox(shape, true).fingers).toBe(numbers([40, 3], [30, 2], [10, 1]));
});

test('a shape away from the nut has its fret number beside the lowest string', () => {
  const shape = voicingOf([null, 12, 14, 14, 14, 12]);
  expect([false, true].map((hand) => drawBox(shape, hand).fret)).toEqual([
    numberPath(-11, 6.5, 12),
    numberPath(61, 6.5, 12),
  ]);
});
