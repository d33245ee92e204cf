import { readFileSync } from 'node:fs';
import { phone } from '../../../jest/files';
import { relaunch } from '../../../jest/launch';
import { typing as add } from '../../../jest/songs';
import { disk } from '../../../jest/sqlite';
import {
  backupText,
  contents,
  editSong,
  fixture,
  idOf,
  launch,
  pick,
  restoreAll,
  state,
  untilSaved,
} from '../../../jest/stored';
import { isoDate } from '../model/copyNames';
import { myShapes } from '../model/hand';
import { entriesOf } from '../model/sets';
import { withFingers } from '../music';
import { makeBackup, restore } from '../state/backupActions';
import { createProgression, deleteProgression } from '../state/progressionActions';
import { clearAllData } from '../state/resetActions';
import { changeSettings } from '../state/settingsActions';
import { dismissRevoicing } from '../state/songActions';
import { addStar, unstar } from '../state/stars';
import { addTuning, changeTuning, chooseStringCount, chooseTuning } from '../state/tuningActions';

const released = (format) => readFileSync(`src/lib/storage/fixtures/backup-${format}.json`, 'utf8');
const RELEASED = released(1);

const names = () =>
  state()
    .listings.map(({ name }) => name)
    .sort();

async function emptyPhone() {
  await disk.reset();
  return launch();
}

beforeEach(() => {
  jest.useFakeTimers({ now: 1_900_000_000_000 });
  phone.reset();
});

test.each([1, 2, 3, 4])(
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

test.each([1, 2, 3])('backup format %d opens whole', async (format) => {
  const expected = await launch(fixture(format + 1));
  await emptyPhone();
  await restoreAll(released(format));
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
    versions: [{ name: 'Evening song (2027-01-05)' }],
  });
  expect((await pick(RELEASED)).plan.versions).toEqual([]);
  await launch();
  expect(state().opened[id]).toEqual(mine);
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

test.each([1, 2, 3])(
  'if any statement fails nothing of backup %d is restored, then or later',
  async (format) => {
    const empty = await emptyPhone();
    disk.statements = [];
    await restoreAll(released(format));
    const { length } = disk.statements;
    expect(length).toBeGreaterThan(6);
    for (let failing = 1; failing <= length; failing++) {
      await emptyPhone();
      let count = 0;
      disk.fails = () => ++count === failing;
      await expect(restoreAll(released(format))).rejects.toThrow();
      await jest.advanceTimersByTimeAsync(5000);
      expect([contents(), await launch()]).toEqual([empty, empty]);
    }
  },
);

describe('between two phones', () => {
  const NOTHING = { songs: [], versions: [], sets: [], stars: [], tunings: [] };

  async function backupAfter(change) {
    await launch(fixture(3));
    change();
    await untilSaved();
    return backupText();
  }
  const withTempo = (tempoBpm) => () =>
    editSong(idOf('Harbour'), (song) => ({ ...song, tempoBpm }));

  test('dismissing a banner is no difference, and hides no edit', async () => {
    const text = await backupAfter(withTempo(180));
    await launch(fixture(3));
    jest.advanceTimersByTime(1000);
    dismissRevoicing(idOf('Harbour'));
    dismissRevoicing(idOf('Evening song'));
    expect((await pick(text)).plan.versions).toMatchObject([{ tempoBpm: 180 }]);
  });

  test('copies have distinct names, each set holds its own, and nothing comes twice', async () => {
    const texts = [await backupAfter(withTempo(180)), await backupAfter(withTempo(210))];
    await launch(fixture(3));
    expect((await pick(texts[0])).plan.setsWithoutVersions).toEqual([]);
    for (const text of texts) await restoreAll(text);
    const { sets } = await launch();
    const firsts = sets.map((set) => entriesOf(set, state().listings)[0].listing);
    const date = isoDate(Date.now());
    expect(firsts).toMatchObject([
      { name: 'Harbour', tempoBpm: 150 },
      { name: `Harbour (${date})`, tempoBpm: 180 },
      { name: `Harbour (${date}, 2)`, tempoBpm: 210 },
    ]);
    expect(new Set(sets.map(({ name }) => name)).size).toBe(3);
    for (const text of texts) expect((await pick(text)).plan).toMatchObject(NOTHING);
  });

  const named = (name, chords) => editSong(createProgression(), add(`{title: ${name}}\n${chords}`));
  const LONG = 'Twelve-bar blues for the Tuesday class, second term, week';

  test('long names that differ at the end are two songs, and a cut copy is still known', async () => {
    const text = await backupAfter(() => [1, 2].map((week) => named(`${LONG} ${week}`, 'A D')));
    await launch(fixture(3));
    named(`${LONG} 3`, 'A D');
    named(`${LONG} 2`, 'E A');
    expect((await restoreAll(text)).songs).toHaveLength(2);
    expect((await pick(text)).plan).toMatchObject(NOTHING);
  });

  test('a copy does not take the name of one that comes with it', async () => {
    const text = await backupAfter(() => {
      named(`Blues (${isoDate(Date.now())})`, 'A D');
      jest.advanceTimersByTime(1);
      named('Blues', 'E A');
      jest.advanceTimersByTime(1);
      named(`Blues (${isoDate(Date.now())}, 2)`, 'G C');
    });
    await launch(fixture(3));
    named('Blues', 'C F');
    await restoreAll(text);
    expect(names()).toEqual([...new Set(names())]);
  });

  test('a tuning that is here under another name is pointed out', async () => {
    const text = await backupAfter(() => {});
    const [tuning] = state().tunings;
    expect((await pick(text)).plan.renamedTunings).toEqual([]);
    await changeTuning(tuning, 'Mine', tuning.pitches);
    expect((await pick(text)).plan.renamedTunings).toEqual([{ name: tuning.name, here: 'Mine' }]);
  });

  test("a star's new fingers arrive beside the old, and either can be unstarred", async () => {
    const fingers = () =>
      state()
        .stars.filter(({ chordName }) => chordName === 'A')
        .map(({ voicing }) => voicing.fingers.join(''));
    const text = await backupAfter(() => {
      const [star] = state().stars;
      addStar({ ...star, voicing: withFingers(star.voicing.frets, [null, 0, 2, 3, 4, 0]) });
    });
    await launch(fixture(3));
    expect(await restoreAll(text)).toMatchObject({ refingered: 1 });
    const { stars } = await launch();
    expect(fingers()).toEqual(['02340', '02130']);
    expect((await pick(text)).plan).toMatchObject(NOTHING);
    expect(myShapes(stars, stars[0].pitches).map(({ voicing }) => voicing)).toEqual([
      stars[2].voicing,
      stars[1].voicing,
    ]);
    unstar(stars[1]);
    expect(fingers()).toEqual(['02340']);
  });
});

test.each([
  ['a pass that names no section', (song) => (song.order[0].sectionId = 'gone')],
  ['a shape for five strings', (song) => song.shapes.G.voicing.frets.pop()],
  ['too many chords', (song) => (song.order = Array(999).fill(song.order[0]))],
])('in backup format 3, %s costs only its song', async (_, change) => {
  await emptyPhone();
  const backup = JSON.parse(released(3));
  change(backup.progressions.find(({ name }) => name === 'Ferry'));
  expect((await pick(JSON.stringify(backup))).backup).toMatchObject({
    songs: { length: 4 },
    damaged: 1,
  });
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
  ['newer version', changed((backup) => Object.assign(backup, { version: 4, progressions: 0 }))],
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
  [2, 1, (_, song) => (song.shapes[0].frets[1] = 1.5)],
  [2, 1, (_, song) => (song.shapes[0].fingers[1] = 6)],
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
