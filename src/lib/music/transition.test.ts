import { shape } from '../../../scripts/accuracy/cases';
import { countLine, describeTransition, fingerLine, fingerShape } from '.';

function change(...shapes) {
  const [from, to] = shapes.map(shape).map((frets) => ({
    frets,
    ...fingerShape(frets),
    baseFret: Math.min(...frets.filter(Boolean)),
  }));
  return describeTransition(from, to);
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

test.each([
  [
    '133211',
    'x32010',
    'Hold finger 3 · Release the barre of finger 1 · Move finger 2 · Lift finger 4',
  ],
  ['x02220', '244222', 'Flatten finger 1 · Move finger 3 · Lift finger 2 · Place finger 4'],
  [
    '133211',
    'xx3211',
    'Hold finger 2 · Shorten the barre of finger 1 · Move finger 3 · Lift finger 4',
  ],
  ['133211', '133111', 'Hold fingers 1, 3, 4 · Lift finger 2'],
  ['133211', '355433', 'Move fingers 1, 2, 3, 4'],
])('from %s to %s, a finger is held only if it stays as it is', (from, to, words) => {
  expect(fingerLine(change(from, to))).toBe(words);
});

test('the cost counts semitones, mute changes and the shift of position', () => {
  expect(change('133211', 'x35553').cost).toBe(0 + 2 + 3 + 4 + 2 + 2 + (3 * 2) / 12);
});
