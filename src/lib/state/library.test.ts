import { phone } from '../../../jest/files';
import { disk } from '../../../jest/sqlite';
import {
  backupText,
  contents,
  idOf,
  launch,
  restoreAll,
  untilSaved,
  state,
  summary,
} from '../../../jest/stored';
import { entriesOf } from '../model/sets';
import { openFiles } from './fileActions';
import { deleteProgression, undoDelete } from './progressionActions';
import { addToSet, createSet, moveInSet } from './setActions';
import { clearAllData } from './resetActions';
import { useToast } from './toast';

async function open(files) {
  phone.chosen = Object.entries(files).map(([name, content]) => ({ name, content }));
  const opening = openFiles();
  await jest.advanceTimersByTimeAsync(500);
  return opening;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 1_900_000_000_000 });
  phone.reset();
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
  expect((await open(FILES)).summary).toEqual({
    added: 3,
    known: 0,
    doubts: [
      { name: 'scan.pdf', doubts: expect.stringContaining('not plain text') },
      { id: idOf('Three'), name: 'Three', doubts: expect.stringContaining('Not read: Fmja7') },
      { name: 'book 3', doubts: 'No chords were found' },
    ],
  });
  await launch();
  expect((await open(FILES)).summary).toMatchObject({ added: 0, known: 3 });
  expect(await open({ 'One.txt': FILES['One.txt'] })).toBeNull();
  expect([useToast.getState().message, state().listings.length]).toEqual([
    'One is here already',
    3,
  ]);
});

test("a file that brings other shapes is no twin, and the player's files are left in place", async () => {
  await open(FILES);
  await open({ ...FILES, 'One.txt': `{define: G frets 355433}\n${FILES['One.txt']}` });
  const ones = (await launch()).songs.filter(({ name }) => name === 'One');
  expect(ones.map((one) => summary(one)[0])).toEqual(['G 320003', 'G 355433 pinned']);
  expect(phone.files.size).toBe(3);
});

describe('a set', () => {
  const names = () =>
    entriesOf(state().sets[0], state().listings)
      .map(({ listing }) => listing.name)
      .join(' ');

  beforeEach(async () => {
    await open(FILES);
    const id = createSet('Friday <&>');
    for (const name of ['One', 'Two', 'One', 'Three']) addToSet(id, idOf(name));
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
    expect([names(), state().sets[0].songIds.length]).toEqual(['Three Two', 2]);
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
