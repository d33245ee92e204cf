import { passesOf, readSheet, writeChart } from '..';

const SONG = 'G       C\nLamps are lit';
const read = (text, options) => {
  const result = readSheet(text, options);
  if (!result.ok) throw new Error(result.error);
  return result;
};
const linesOf = ({ sections }) =>
  sections.flatMap(({ lines }) =>
    lines.flatMap(({ kind, words, text }) => words ?? (kind === 'cue' ? `<${text}>` : [])),
  );
const orderOf = (chart) =>
  passesOf(chart)
    .map(({ section }) => section.name)
    .join(', ');

test.each([
  ['Harbour Lamps Chords by The Tide', 'Harbour Lamps', 'The Tide'],
  ['Harbour Lamps (By The Tide)', 'Harbour Lamps', 'The Tide'],
  ['Wait by Me by The Tide', 'Wait by Me', 'The Tide'],
  ['Harbour Lamps\nby The Tide', 'Harbour Lamps', 'The Tide'],
  ['Harbour Lamps\nThe Tide\nKey: G', 'Harbour Lamps', 'The Tide'],
  ['Title: Harbour Lamps\nArtist: The Tide', 'Harbour Lamps', 'The Tide'],
  ['The Tide - Harbour Lamps', 'The Tide - Harbour Lamps', undefined],
  ['Wait by Me', 'Wait by Me', undefined],
  ['Down by the Harbour', 'Down by the Harbour', undefined],
  ['Capo 2\nPlay it softly', undefined, undefined],
])('%j has the title %s and the artist %s', (top, title, artist) => {
  const { chart } = read(`${top}\n\n${SONG}`);
  expect([chart.title, chart.artist]).toEqual([title, artist]);
});

test('the line that the player calls the title takes over, and the other is a note', () => {
  const text = `Title: Evening\nHarbour Lamps by The Tide\n\n${SONG}`;
  expect(read(text, { overrules: { 2: 'title' } }).chart).toMatchObject({
    title: 'Harbour Lamps',
    artist: 'The Tide',
    notes: 'Evening',
  });
});

test('a line that is typed into a song is no title', () => {
  const { chart } = read(SONG);
  const memory = new Map();
  const own = { start: writeChart(chart, memory), syllablesIn: () => [] };
  const edited = read(`Play it softly\n\n${own.start}`, { memory, own }).chart;
  expect([edited.title, edited.notes]).toEqual([undefined, 'Play it softly']);
  expect(read(`Softly now\n\n${SONG}`, { before: chart }).chart.title).toBeUndefined();
});

test.each([
  ['Have fun!', 'Have fun!', []],
  ['Tabbed by a friend\nwho likes boats', 'Tabbed by a friend\nwho likes boats', []],
  ['Boats come home\nslowly now', undefined, ['Boats come home', 'slowly now']],
  ['{comment: let it ring}', undefined, ['<let it ring>']],
  ['{x_sung}\nHave fun', undefined, ['Have fun']],
])('below the song, %j gives the notes %j', (bottom, notes, lines) => {
  const { chart } = read(`${SONG}\n\n${bottom}`);
  for (const song of [chart, read(writeChart(chart)).chart])
    expect([song.notes, linesOf(song)]).toEqual([notes, ['Lamps are lit', ...lines]]);
});

test.each([
  ['Capo II', 2],
  ['(Cappo 2)', 2],
  ['Capotasto al 3', 3],
  ['Key of G, capo on the second fret', 2],
  ['Harbour Lamps (capo 4)', 4],
  ['If it is too low, capo 2', undefined],
  ['Du kannst auch Kapo 5 nehmen', undefined],
])('%j gives the capo %s', (line, capo) => {
  expect(read(`${line}\n\n${SONG}`).chart.capo).toBe(capo);
});

test.each([
  ['Tuning: DADGAD\nTuning: Open G', 'Tuning: Open G'],
  ['Flow: V\nFlow: V V', 'Flow: V V'],
])('the second line of %j is listed', (top, listed) => {
  expect(read(`${top}\n[Verse]\n${SONG}`).unread.map(({ token }) => token)).toEqual([listed]);
});

test('"Verse 1" recalls a first verse that has no number', () => {
  const { sections } = read('[Verse]\n| C |\n[Verse 2]\n| G |\nRepeat Verse 1').chart;
  expect(sections.at(-1).lines[0].bars[0][0].name).toBe('C');
});

const SECTIONS = 'Verse 1:\n[G]Lamps\n\nPre-Chorus:\n[D]Wait\n\nChorus:\n[C]Home';

test.each([
  ['C V1 PC C1', 'Chorus, Verse 1, Pre-Chorus, Chorus', []],
  ['Verse 1, Pre-Chorus, Chorus x2', 'Verse 1, Pre-Chorus, Chorus, Chorus', []],
  ['V P B C', 'Verse 1, Pre-Chorus, Chorus', ['B']],
  ['C V1 V2', 'Chorus, Verse 1, Pre-Chorus', ['V2', 'Pre-Chorus']],
  ['gently', 'Verse 1, Pre-Chorus, Chorus', ['gently']],
])('the flow %j plays %s', (flow, order, listed) => {
  const { chart, unread } = read(`Flow: ${flow}\n\n${SECTIONS}`);
  expect([orderOf(chart), unread.map(({ token }) => token)]).toEqual([order, listed]);
  expect(chart.sections[0].name).toBe(order.split(',')[0]);
  expect(orderOf(read(writeChart(chart)).chart)).toBe(order);
});

test('an OpenSong file gives its details, its order and each verse under the shared chords', () => {
  const { chart, unread } = read(`<song><title>Lamps</title><author>The Tide</author>
<copyright>Nobody</copyright><tempo>Slow</tempo><presentation>V1 C V2 C</presentation><lyrics>[V]
.G      C
1La_____mps ||
2Boats  home
[C]
;softly
.D
 Nets &amp; [ropes]</lyrics></song>`);
  expect(unread).toEqual([]);
  expect(chart).toMatchObject({
    title: 'Lamps',
    artist: 'The Tide',
    notes: 'Copyright: Nobody\nTempo: Slow',
  });
  expect(orderOf(chart)).toBe('Verse 1, Chorus, Verse 2, Chorus');
  expect(linesOf(chart)).toEqual(['Lamps', '<softly>', 'Nets & [ropes]', 'Boats home']);
  expect(chart.sections[0].lines[0].chords.map(({ at }) => at)).toEqual([0, 2]);
});

test.each([
  ['<song><lyrics>.G\n Lamps</song>', 'damaged'],
  ['<?xml version="1.0"?><score-partwise/>', 'XML'],
])('%j is refused', (text, error) => {
  expect(readSheet(text).error).toContain(error);
});

test.each(['No capo on my heart tonight', 'Time: it is a river', 'Key: to my heart'])(
  '%j under its chords is sung',
  (words) => {
    const { chart } = read(`${SONG}\nD     G\n${words}\n${SONG}`);
    expect([linesOf(chart)[1], chart.capo]).toEqual([words, undefined]);
  },
);

test('a capo that is stated under a list of chords is still a capo', () => {
  expect(read(`G C D\nCapo on the second fret, as on the record\n\n${SONG}`).chart.capo).toBe(2);
});

test('a lone last line that mentions chords is a note, and in doubt', () => {
  const doubtOf = (last) => read(`${SONG}\n\n${last}`).lines.at(-1).doubt;
  expect(['Three chords and the truth', 'Enjoy!'].map(doubtOf)).toEqual(['words', undefined]);
});
