import { hasDoubt, readChart, readSheet } from '..';

const played = (text) =>
  readChart(text)
    .chart.steps.map(({ name }) => name)
    .join(' ');
const SONG = '[Verse 1]\nG\nLamps\n[Refrain]\nC\nBoats\n[Bridge]\nAm\nNets\n\n';

test.each([
  ['Repeat Refrain twice', 'C C'],
  ['Repeat Refrain 3 times', 'C C C'],
  ['Repeat Refrain and fade', 'C'],
  ['Refrain wiederholen', 'C'],
  ['Répéter le refrain', 'C'],
  ['Herhaal refrain', 'C'],
])('%j plays %s', (line, chords) => {
  expect(played(SONG + line)).toBe(`G C Am ${chords}`);
});

test('a recall of two sections says that only the first is played', () => {
  const text = `${SONG}Repeat Verse 1 and Refrain`;
  expect([played(text), hasDoubt(readSheet(text))]).toEqual(['G C Am G', true]);
});

test('the C of a playing order is the chorus, though a coda is written first', () => {
  expect(played('Flow: C Coda C\n\nCoda:\n[F]Nets\nChorus:\n[C]Boats')).toBe('C F C');
});

test.each(['Capotraste na 2ª casa', 'Cejilla en el traste 2', 'Kapodastr 2', 'Capo op fret 2'])(
  '%j is the capo, not the title',
  (line) => {
    const { capo, title } = readSheet(`${line}\nG  C\nLamps are lit`).chart;
    expect([capo, title]).toEqual([2, undefined]);
  },
);

test('a last verse that only mentions chords is a doubt, and can be sung again', () => {
  const text = 'G  C\nLamps are lit\n\nThree chords and a boat\nare all I have';
  const kinds = (overrules) => readSheet(text, { overrules }).lines.map(({ kind }) => kind);
  expect(readSheet(text).lines[2].doubt).toBe('words');
  expect(kinds({ 4: 'words' })).toEqual(['chords', 'words', 'words', 'words']);
});

test('a recall that stands under chords may be their words', () => {
  expect(readSheet(`${SONG}D\nBack to the bridge`).lines.at(-1).doubt).toBe('words');
});

test('a list of shapes is not played, though its label is in round brackets', () => {
  expect(played('(Chords used)\nA (x0)\nE (0)\n\nG  C\nLamps are lit')).toBe('G C');
});
