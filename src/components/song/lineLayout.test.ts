import { songOf } from '../../../jest/songs';
import { passRows } from './songRows';

const contents = (text, width, scale) =>
  passRows(songOf(text), { width, scale, showsWords: true }).map(({ content }) => content);

test.each([288, 358])('a longer chord is wider than its neighbour, in %i pt', (width) => {
  const bars = contents(
    '| G:3 C:1 | G:1.5 D:2.5 | G:3 Cmaj7/E:1 | G:2 C:1 D:1 |',
    width,
    1.4,
  ).flatMap((row) => row.bars);
  expect(bars.map((cells) => cells.length)).toEqual([2, 2, 2, 3]);
  for (const cells of bars) {
    const [shortest, longest] = [...cells].sort((a, b) => a.beats - b.beats).slice(-2);
    expect(longest.minWidth / shortest.minWidth).toBeGreaterThan(1.5);
  }
});

test.each([288, 343, 358])('the largest type leaves no letter alone, in %i pt', (width) => {
  const words = [
    'fishermen',
    'remembering',
    'everlasting',
    'tomorrow,',
    'unforgettable',
    'homeward',
  ];
  const rows = contents(
    words.map((word) => `[G]the ${word} [C]${word}`).join('\n'),
    width,
    56 / 17,
  );
  const texts = rows.map(({ pieces }) => pieces.map(({ text }) => text).join(''));
  expect(texts.filter((text) => !/[a-z]{2}/.test(text))).toEqual([]);
});

test('a crowded line of bars splits into rows of one width and one type', () => {
  const rows = contents('| Ebmaj7 | Gm7b5 C7b9 | Fm9 | Abm6 Db9 |', 358, 1.4);
  expect(rows.map(({ bars, blanks }) => [bars.length, blanks])).toEqual([
    [2, 0],
    [2, 0],
  ]);
  const sizes = rows.flatMap(({ bars }) => bars.flat().map(({ fontSize }) => fontSize));
  expect(new Set(sizes).size).toBe(1);
  expect(contents('| G | C |', 358, 1)[0].blanks).toBe(2);
});

test.each([
  ['[Cmaj7#11]ev[Dm7b5]ery day', 'ev-ery day'],
  ['[G]to[C]morrow', 'to-morrow'],
  ['ev[C][D]ery', 'ev-ery'],
  ['[G]morn[C]ing', 'morning'],
  ['[Cmaj7#11]I [Dm7b5]go[G]', 'I go'],
  ['[Cmaj7#11]ev-[Dm7b5]ery', 'ev-ery'],
  ['[Cmaj7#11]你[Dm7b5]好', '你好'],
])('only a word that its chords pull apart takes a hyphen: %s', (line, drawn) => {
  const [{ pieces }] = contents(line, 358, 1);
  expect(pieces.map(({ text, hyphen }) => text + hyphen).join('')).toBe(drawn);
});
