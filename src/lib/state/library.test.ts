import { phone } from '../../../jest/files';
import { typing } from '../../../jest/songs';
import { disk } from '../../../jest/sqlite';
import {
  backupText,
  contents,
  editSong,
  fixture,
  idOf,
  launch,
  restoreAll,
  untilSaved,
  state,
  summary,
} from '../../../jest/stored';
import { isoDate } from '../model/copyNames';
import { findSongs } from '../model/search';
import { entriesOf, plainEntry } from '../model/sets';
import { toShapedChart } from '../model/song/toChart';
import { writeChordPro } from '../music';
import { openProgression } from './data';
import { openFiles } from './fileActions';
import {
  createProgression,
  deleteProgression,
  fittedCopyId,
  undoDelete,
} from './progressionActions';
import { addToSet, createSet, moveInSet } from './setActions';
import { clearAllData } from './resetActions';
import { undoEdit } from './songEdits';
import { renewToast, useToast } from './toast';

const askAlphabet = jest.fn();

async function open(files) {
  phone.chosen = Object.entries(files).map(([name, content]) => ({ name, content }));
  const opening = openFiles({ askAlphabet, onProgress: () => {} });
  await jest.advanceTimersByTimeAsync(500);
  return opening;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 1_900_000_000_000 });
  phone.reset();
  askAlphabet.mockReset();
  await disk.reset();
  await launch();
});

const FILES = {
  'One.txt': 'G   C\nla  la',
  'book.cho':
    '{title: Two}\n[D]la\n{new_song}\n{title: Three}\n[A]la [Fmja7]la\n{new_song}\n{title: Words}\nla la',
  'scan.pdf': '%PDF-1.7',
};

test('every song of many files is added, with one summary, and again adds no twins', async () => {
  expect((await open(FILES)).summary).toMatchObject({
    isAllRead: false,
    added: 4,
    known: 0,
    doubts: [
      { name: 'scan.pdf', doubts: expect.stringContaining('not plain text') },
      { id: idOf('Three'), name: 'Three', doubts: expect.stringContaining('Not read: Fmja7') },
    ],
  });
  await launch();
  expect((await open(FILES)).summary).toMatchObject({ added: 0, known: 4 });
  expect(await open({ 'One.txt': FILES['One.txt'] })).toBeNull();
  expect([useToast.getState().message, state().listings.length]).toEqual([
    'One is here already',
    4,
  ]);
});

test("a file that brings other shapes is no twin, and the player's files are left in place", async () => {
  await open(FILES);
  await open({ ...FILES, 'One.txt': `{define: G frets 355433}\n${FILES['One.txt']}` });
  const ones = (await launch()).songs.filter(({ name }) => name.startsWith('One'));
  expect(ones.map((one) => summary(one)[0])).toEqual(['G 320003', 'G 355433 pinned']);
  expect(phone.files.size).toBe(3);
});

test.each([
  ['tempo', '{tempo: 120}'],
  ['homework', 'Homework: slowly, every day\n'],
  ['tuning', '{meta: tuning D2 A2 D3 G3 B3 E4}'],
])("a teacher's file with new %s comes as a dated copy, once", async (_, line) => {
  const lesson = (extra) => `{title: Blues}\n${extra}\n[Verse]\n| A7 | D7 |`;
  const date = isoDate(Date.now());
  await open({ 'a.cho': lesson(''), 'b.txt': 'C G' });

  const { file, name } = await open({ 'a.cho': lesson(line) });
  expect(editSong(createProgression(name), typing(file.text)).song.name).toBe(`Blues (${date})`);
  expect(await open({ 'a.cho': lesson(line) })).toBeNull();

  const { summary } = await open({ 'a.cho': lesson(line), 'c.cho': lesson('{capo: 1}') });
  expect(summary).toMatchObject({
    ...{ added: 1, known: 1 },
    doubts: [{ name: `Blues (${date}, 2)`, doubts: 'It differs from Blues, so both are kept' }],
  });
});

test('every line is said to be read only if none is left out, and a name may have no extension', async () => {
  const { summary } = await open({ 'St.Louis': '[C]la', 'b.cho': '[G]la' });
  expect([summary.isAllRead, !!idOf('St.Louis')]).toEqual([true, true]);
  const other = await open({ c: '[D]la\n{start_of_abc}\nX:1\n{end_of_abc}', d: '[A]la' });
  expect(other.summary).toMatchObject({ isAllRead: false, leftOut: 3 });
});

describe('files in an older encoding', () => {
  const older = (title) => Buffer.from(`{title: ${title}}\n[C]la`, 'latin1');
  const MIXED = {
    a: older('\xcf\xe5\xf1\xed\xff'),
    b: older('\xe8'),
    c: '{title: Été}\n[G]l\ufffd',
  };

  test.each([
    ['Western', 'Ïåñíÿ', 'è'],
    ['Central European', 'Ďĺńí˙', 'č'],
    ['Cyrillic', 'Песня', 'и'],
  ])('are read as %s, asked once, and Unicode ones are left alone', async (alphabet, ...titles) => {
    askAlphabet.mockResolvedValue(alphabet);
    await open(MIXED);
    expect(state().listings.map(({ name }) => name)).toEqual([...titles, 'Été']);
    expect(askAlphabet).toHaveBeenCalledTimes(1);
    const { files, samples } = askAlphabet.mock.calls[0][0];
    expect(files.map(({ name }) => name)).toEqual(['a', 'b']);
    expect(samples).toContainEqual([alphabet, expect.stringContaining(titles[0])]);
  });

  test('add nothing without an answer', async () => {
    askAlphabet.mockResolvedValue(null);
    expect([await open(MIXED), state().listings]).toEqual([null, []]);
  });
});

test('songs are stored in batches, and a batch that fails leaves those before it', async () => {
  const book = Array.from({ length: 450 }, (_, at) => `{title: S${at}}\nla la`).join(
    '\n{new_song}\n',
  );
  disk.fails = (sql) => sql === 'COMMIT' && state().listings.length > 0;
  expect((await open({ book })).summary).toMatchObject({
    added: 200,
    unsaved: 250,
    isAllRead: false,
  });
  disk.fails = () => false;
  expect((await open({ book })).summary).toMatchObject({ added: 250, known: 200, unsaved: 0 });
  expect((await launch()).songs).toHaveLength(450);
});

test('a song that comes twice is added once, whether or not the first is stored by then', async () => {
  const titles = [0, 0, ...Array(210).keys(), 1, 209, 209];
  const book = titles.map((title) => `{title: S${title}}\n[C]la`).join('\n{new_song}\n');
  expect((await open({ book })).summary).toMatchObject({ added: 210, known: 5 });
});

test('a song is the same as its own ChordPro', async () => {
  for (const { id, name } of (await launch(fixture(4))).songs) {
    const opened = await open({ 'a.cho': writeChordPro(toShapedChart(state().opened[id])) });
    expect([opened, useToast.getState().message]).toEqual([null, `${name} is here already`]);
  }
});

describe('a set', () => {
  const names = () =>
    entriesOf(state().sets[0], state().listings)
      .map(({ listing }) => listing.name)
      .join(' ');

  beforeEach(async () => {
    await open(FILES);
    const id = createSet('Friday <&>');
    for (const name of ['One', 'Two', 'One', 'Three']) addToSet(id, plainEntry(idOf(name)));
    moveInSet(id, 3, 0);
    await untilSaved();
  });

  test('loses a deleted song, and has it back in each place after Undo', async () => {
    const id = idOf('One');
    await deleteProgression(id);
    expect(names()).toBe('Three Two');
    await undoDelete(id);
    expect(names()).toBe('Three One Two One');
    await deleteProgression(id);
    await launch();
    expect([names(), state().sets[0].entries.length]).toEqual(['Three Two', 2]);
  });

  test('is whole after backup, clear and restore, and a second restore adds nothing', async () => {
    const before = await launch();
    const text = await backupText();
    await clearAllData();
    expect(contents().sets).toEqual([]);
    await restoreAll(text);
    await restoreAll(text);
    expect([await launch(), names()]).toEqual([before, 'Three One Two One']);
  });
});

test('a copy for your chords is opened again only while its song is unchanged', async () => {
  await open({ 'a.cho': '{title: High}\n| A | D | E |\n{new_song}\n{title: Other}\n| F#7 |' });
  const id = idOf('High');
  async function copy() {
    await jest.advanceTimersByTimeAsync(1000);
    const copying = fittedCopyId(id, findSongs(state().listings, 'G C D').fits.get(id));
    await jest.advanceTimersByTimeAsync(1000);
    return copying;
  }
  const chordsOf = (songId) => state().listings.find((song) => song.id === songId).chords;
  const first = await copy();
  await editSong(id, typing('| A |'));
  undoEdit(id);
  expect(await copy()).toBe(first);
  await editSong(first, typing('| C |'));
  expect(await copy()).toBe(first);

  await editSong(id, typing('| E |'));
  const second = await copy();
  expect([chordsOf(first), chordsOf(second)]).toEqual(['G C D C', 'G C D D']);
  expect(state().opened[second].name).toBe(`High (my chords) (${isoDate(Date.now())})`);
  renewToast();
  expect(useToast.getState()).toMatchObject({ message: expect.stringContaining('is kept') });
  await editSong(second, typing('| G |'));
  expect(await copy()).toBe(second);
});

test('a title that is too long shows its cut, and is whole in the notes', async () => {
  const title = 'The Night They Drove the Old Harbour Lights Down (Wedding Version)';
  await open({ 'a.cho': `{title: ${title}}\n| A |\n{new_song}\n{title: Other}\n| G |` });
  const id = idOf(`${title.slice(0, 59)}…`);
  await openProgression(id);
  expect(state().opened[id].notes).toBe(title);
});
