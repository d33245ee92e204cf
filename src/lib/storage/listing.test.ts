import { phone } from '../../../jest/files';
import { quit, relaunch } from '../../../jest/launch';
import { typing } from '../../../jest/songs';
import { disk } from '../../../jest/sqlite';
import {
  backupText,
  editSong,
  fixture,
  launch,
  pick,
  state,
  untilSaved,
} from '../../../jest/stored';
import { openData } from '../state/data';
import { createProgression } from '../state/progressionActions';
import { clearAllData } from '../state/resetActions';
import { changeSettings } from '../state/settingsActions';

// The app is on screen before the songs are listed. These act in between.

const COPIES = 850;
const isListQuery = (sql) => sql.startsWith('SELECT rowid');
const ids = (songs) => songs.map(({ id }) => id).sort();
const storedIds = () => ids(disk.rows('SELECT id FROM progressions'));

/** Launches, and calls `act` while the second part of the list is being read. */
async function whileListing(act) {
  let [queries, result] = [0];
  disk.fails = (sql) => {
    if (isListQuery(sql) && ++queries === 2) {
      expect(state()).toMatchObject({ status: 'stored', isListing: true, listings: [] });
      result = act();
    }
    return false;
  };
  quit();
  await openData();
  expect(state()).toMatchObject({ status: 'stored', isListing: false });
  return result;
}

let before;

beforeEach(async () => {
  jest.useFakeTimers();
  phone.reset();
  await launch(fixture(4));
  const backup = await backupText();
  disk.database.exec('CREATE TEMP TABLE song AS SELECT * FROM progressions LIMIT 1');
  for (let copy = 0; copy < COPIES; copy++)
    disk.database.exec(
      `UPDATE song SET id = 'copy ${copy}'; INSERT INTO progressions SELECT * FROM song`,
    );
  before = { ids: storedIds(), sets: state().sets, backup };
});

test('a save does not wait for the list, and deletes no song', async () => {
  let wasListing;
  await whileListing(() =>
    changeSettings({ maxFret: 12 }).then(() => (wasListing = state().isListing)),
  );
  expect(wasListing).toBe(true);
  const { listings, sets, settings } = await relaunch();
  expect([ids(listings), sets]).toEqual([before.ids, before.sets]);
  expect(settings.maxFret).toBe(12);
});

test('a new song is listed once, beside the others', async () => {
  const id = await whileListing(() => editSong(createProgression(), typing('C G')).song.id);
  const all = [...before.ids, id].sort();
  expect([ids(state().listings), storedIds()]).toEqual([all, all]);
});

test('a backup holds every song', async () => {
  expect(ids(JSON.parse(await whileListing(backupText)).progressions)).toEqual(before.ids);
});

test('a restore knows the songs that are here', async () => {
  const { plan } = await whileListing(() => pick(before.backup));
  expect(plan).toMatchObject({ songs: [], versions: [], sets: [] });
});

test('songs that are cleared do not come back', async () => {
  expect(await whileListing(clearAllData)).toBe(true);
  expect([state().listings, storedIds()]).toEqual([[], []]);
});

test('a list that cannot be read is reported, and nothing is written after that', async () => {
  disk.fails = isListQuery;
  expect(await relaunch()).toMatchObject({ status: 'unreadable', isListing: false });
  const stored = disk.dump();
  editSong(createProgression(), typing('C G'));
  await untilSaved();
  expect(disk.dump()).toEqual(stored);
});
