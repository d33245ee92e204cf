import { shape, STANDARD } from '../../../scripts/accuracy/cases';
import { countLine, describeTransition, fingerShape } from '.';

function change(...shapes) {
  const [from, to] = shapes.map(shape).map((frets) => ({
    frets,
    ...fingerShape(frets),
    baseFret: Math.min(...frets.filter(Boolean)),
  }));
  return describeTransition(from, to, STANDARD);
}

test('C to Am holds two fingers and moves one', () => {
  const transition = change('x32010', 'x02210');
  expect(transition).toEqual({
    held: [1, 2],
    moved: [{ finger: 3, fromString: 1, fromFret: 3, toString: 3, toFret: 2 }],
    lifted: [],
    placed: [],
    cost: 5,
  });
  expect(countLine(transition)).toBe('2 held, 1 moved');
});

test('lifted and placed fingers are named when there are any', () => {
  expect(countLine(change('x32010', 'x32310'))).toBe('3 held, 0 moved, 1 placed');
  expect(countLine(change('x32310', 'x32010'))).toBe('3 held, 0 moved, 1 lifted');
});

test('a barre is held if it stays on a string that it covered', () => {
  expect(change('x32010', '133211').held).toEqual([1, 3]);
  expect(change('133211', '355433').held).toEqual([]);
});

test('the cost counts semitones, mute changes and the shift of position', () => {
  expect(change('133211', 'x35553').cost).toBe(0 + 2 + 3 + 4 + 2 + 2 + (3 * 2) / 12);
});
