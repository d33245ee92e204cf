import { readFileSync } from 'node:fs';
import { phone } from '../../../jest/files';
import { relaunch } from '../../../jest/launch';
import { disk } from '../../../jest/sqlite';
import {
  backupText,
  contents,
  fixture,
  idOf,
  launch,
  pick,
  restoreAll,
  untilSaved,
  state,
} from '../../../jest/stored';
import { appendChart } from '../model/progression/chartEdits';
import { readChart } from '../music';
import { makeBackup, restore } from '../state/backupActions';
import { createProgression, deleteProgression } from '../state/progressionActions';
import { clearAllData } from '../state/resetActions';
import { changeSettings } from '../state/settingsActions';
import { addTuning, changeTuning, chooseStringCount, chooseTuning } from '../state/tuningActions';
import { editSong } from '../state/songEdits';

const RELEASED = readFileSync('src/lib/storage/fixtures/backup-1.json', 'utf8');

const names = () =>
  state()
    .listings.map(({ name }) => name)
    .sort();
const add = (text) => appendChart(readChart(text).chart);

async function emptyPhone() {
  await disk.reset();
  return launch();
}

beforeEach(() => {
  jest.useFakeTimers({ now: 1_900_000_000_000 });
  phone.reset();
});

test.each([1, 2, 3])(
  'data of format %d is backed up, cleared and restored whole',
  async (format) => {
    await launch(fixture(format));
    editSong(createProgression(), add('{title: <a> & "b\\} 🎸}\n[Über]\n| C:0.5 N.C. |'));
    await untilSaved();
    const before = await launch();
    await relaunch();
    const text = await backupText();
    await clearAllData();
    await restoreAll(text);
    expect(await launch()).toEqual(before);
  },
);

test('more songs than fit in one statement are backed up, cleared and restored', async () => {
  await emptyPhone();
  for (let song = 0; song < 100; song++) {
    jest.advanceTimersByTime(1);
    editSong(
      createProgression(),
      add(`{title: Song ${song}}\n{capo: ${song % 9}}\nC G:${1 + (song % 7)}`),
    );
  }
  await untilSaved();
  const before = await launch();
  await relaunch();
  const text = await backupText();
  await clearAllData();
  expect(disk.dump().progressions).toEqual([]);
  await restoreAll(text);
  expect([before.songs.length, await launch()]).toEqual([100, before]);
});

test.each([1, 2])('backup format %d opens whole', async (format) => {
  const expected = await launch(fixture(format + 1));
  await emptyPhone();
  await restoreAll(readFileSync(`src/lib/storage/fixtures/backup-${format}.json`));
  expect(await launch()).toEqual(expected);
});

test.each([
  ['a BOM and CRLF', (text) => `\ufeff${text.replace(/\n/g, '\r\n')}`],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['indents', (text) => JSON.stringify(JSON.parse(text), null, 2)],
])('a backup saved again with %s is the same', async (_, saved) => {
  await emptyPhone();
  expect(await pick(saved(RELEASED))).toEqual(await pick(RELEASED));
  expect([...phone.files.keys()]).toEqual(['content://documents/backup.json']);
});

test('restoring adds what is missing, once, and keeps what is here', async () => {
  await launch(fixture(2));
  const all = names();
  await deleteProgression(idOf('Evening song'));
  editSong(createProgression(), add('{title: Zither}\nC'));
  await restoreAll(RELEASED);
  await jest.advanceTimersByTimeAsync(6000);
  expect(await restoreAll(RELEASED)).toMatchObject({ songs: [], versions: [], tunings: [] });
  await launch();
  expect([names(), state().tunings.length]).toEqual([[...all, 'Zither'].sort(), 1]);
});

test('a song that differs comes only as a copy, and one that is equal again not at all', async () => {
  await launch(fixture(2));
  const id = idOf('Evening song');
  editSong(id, (song) => ({ ...song }));
  expect((await pick(RELEASED)).plan).toMatchObject({ songs: [], versions: [] });
  editSong(id, add('F#m'));
  const mine = state().opened[id];
  expect(await restoreAll(RELEASED)).toMatchObject({
    versions: [{ name: 'Evening song (backup)' }],
    hasLaterVersion: false,
  });
  expect((await pick(RELEASED)).plan.versions).toEqual([]);
  await launch();
  expect(state().opened[id]).toEqual(mine);

  const later = await backupText();
  await launch(fixture(2));
  expect((await pick(later)).plan.hasLaterVersion).toBe(true);
});

test('settings that were changed here stay, and a tuning never replaces its namesake', async () => {
  const { settings, tunings } = await launch(fixture(2));
  const [{ id, name, pitches }] = tunings;
  const other = pitches.map((pitch) => pitch + 1);
  await emptyPhone();
  await changeSettings({ arpMs: 500 });
  await addTuning(name, other);
  await restoreAll(RELEASED);
  const found = await launch();
  expect(found.settings).toMatchObject({
    arpMs: 500,
    leftHanded: settings.leftHanded,
    tuningId: found.tunings[0].id,
  });
  expect(found.tunings).toMatchObject([{ pitches: other }, { id, name: `${name} 2`, pitches }]);

  await launch(fixture(2));
  await changeTuning(state().tunings[0], 'Edited', other);
  await restoreAll(RELEASED);
  expect((await launch()).tunings).toMatchObject([
    { id, pitches: other },
    { name, pitches },
  ]);
});

test('if any statement fails nothing is restored, then or later', async () => {
  const empty = await emptyPhone();
  disk.statements = [];
  await restoreAll(RELEASED);
  const { length } = disk.statements;
  expect(length).toBeGreaterThan(6);
  for (let failing = 1; failing <= length; failing++) {
    await emptyPhone();
    let count = 0;
    disk.fails = () => ++count === failing;
    await expect(restoreAll(RELEASED)).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(5000);
    expect([contents(), await launch()]).toEqual([empty, empty]);
  }
});

test('an edit made while a restore is being written loses neither', async () => {
  await emptyPhone();
  const restored = restore((await pick(RELEASED)).plan);
  await Promise.resolve();
  editSong(createProgression(), add('{title: Meanwhile}\nC'));
  await restored;
  await untilSaved();
  expect((await launch()).songs).toHaveLength(4);
});

const changed = (change) => {
  const backup = JSON.parse(RELEASED);
  change(
    backup,
    backup.progressions.find(({ steps }) => steps.length > 0),
  );
  return JSON.stringify(backup);
};

test.each([
  ['cut short', RELEASED.slice(0, -40)],
  ['empty', ' \n'],
  ['not a Guitar Chord Finder backup', '{"name": "something else", "version": 1}'],
  ['not a Guitar Chord Finder backup', 'null'],
  ['not a Guitar Chord Finder backup', fixture(2)],
  ['newer version', changed((backup) => Object.assign(backup, { version: 3, progressions: 0 }))],
  ['over the limit of 50 MB', Buffer.alloc(50_000_001)],
  ['damaged, at settings.maxFret', changed((backup) => (backup.settings.maxFret = 99))],
])('file %# is refused as "%s"', async (message, content) => {
  await launch(fixture(1));
  const stored = disk.dump();
  expect(await pick(content)).toContain(message);
  expect(disk.dump()).toEqual(stored);
});

test.each([
  [2, 1, (_, song) => (song.steps[0][3] = 99)],
  [2, 1, (_, song) => song.shapes[0].frets.pop()],
  [4, 0, (backup, song) => backup.progressions.push({ ...song, name: 'Same id' })],
])('a damaged backup gives %d songs, and says that it lacks %d', async (songs, damaged, change) => {
  await emptyPhone();
  expect((await pick(changed(change))).backup.damaged).toBe(damaged);
  await restoreAll(changed(change));
  expect((await launch()).songs).toHaveLength(songs);
});

test.each([
  ['are not a list', "'oops'"],
  ['are too many', `'${JSON.stringify(Array(1001).fill({ voicing: null }))}'`],
])('a song whose steps %s is left out of a backup, which says so', async (_, steps) => {
  await launch(
    fixture(2),
    `UPDATE progressions SET steps = ${steps} WHERE name = 'Evening song'; UPDATE tunings SET pitches = 0`,
  );
  const { text, lacks } = await makeBackup();
  expect(lacks).toContain('lacks 1 progression (Evening song) and 1 of your tunings');
  expect((await pick(text)).backup).toMatchObject({ songs: { length: 2 }, damaged: 0 });
});

test('a database that did not open is never passed off as backed up', async () => {
  await launch(fixture(2), 'DROP TABLE tunings');
  expect(await makeBackup()).toContain('nothing to back up');
  editSong(createProgression(), add('C'));
  expect((await makeBackup()).lacks).toContain('only what you made since the app started');
});

test('nothing is restored while a clearing is still to be saved', async () => {
  await launch(fixture(2));
  disk.fails = () => true;
  await clearAllData();
  disk.fails = () => false;
  expect(await pick(RELEASED)).toContain('Nothing can be saved just now. Try again');
  await jest.advanceTimersByTimeAsync(2000);
  expect((await pick(RELEASED)).plan.songs).toHaveLength(3);
});

test('the tuning in use is restored after a look at seven strings', async () => {
  await emptyPhone();
  await chooseTuning('dadgad');
  const text = await backupText();
  await emptyPhone();
  await chooseStringCount(7);
  await chooseStringCount(6);
  await restoreAll(text);
  expect(state().settings.tuningId).toBe('dadgad');
});

test('a pitch between two notes costs only its own row, in the database and in a backup', async () => {
  const pitches = [40.5, 45, 50, 55, 59, 64];
  const { songs, tunings } = await launch(
    fixture(2),
    `UPDATE tunings SET pitches = '[${pitches}]'`,
  );
  expect([songs.length, tunings]).toEqual([3, []]);
  const found = await pick(changed((_, song) => (song.pitches = pitches)));
  expect([found.backup.songs.length, found.backup.damaged]).toEqual([2, 1]);
});

test('a song with two steps of one id is backed up and restored', async () => {
  await launch(
    fixture(2),
    "UPDATE progressions SET steps = json_set(steps, '$[0].id', 'a', '$[1].id', 'a') WHERE capo = 3",
  );
  const text = await backupText();
  await emptyPhone();
  expect((await restoreAll(text)).songs).toHaveLength(3);
});
