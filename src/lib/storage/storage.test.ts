import { relaunch } from '../../../jest/launch';
import { at, rewriting, typing as add } from '../../../jest/songs';
import { disk } from '../../../jest/sqlite';
import {
  contents,
  editSong,
  fixture,
  idOf,
  launch,
  state,
  summary,
  untilSaved,
} from '../../../jest/stored';
import { STANDARD } from '../../../scripts/accuracy/cases';
import { DEFAULT_SETTINGS } from '../model/appData';
import { duplicateChord, moveChord } from '../model/song/edits';
import { setBeatsPerBar } from '../model/song/metre';
import { setFingers, setScope } from '../model/song/pins';
import { revoice, transpose } from '../model/song/setup';
import { restyle } from '../model/song/solver';
import { stepsOf, voicingOf, withFingers } from '../music';
import { currentTuning, openData } from '../state/data';
import {
  createProgression,
  deleteProgression,
  duplicateProgression,
  undoDelete,
} from '../state/progressionActions';
import { clearAllData } from '../state/resetActions';
import { createSet } from '../state/setActions';
import { changeSettings } from '../state/settingsActions';
import { redoEdit, undoEdit } from '../state/songEdits';
import { addStar } from '../state/stars';
import {
  addTuning,
  changeTuning,
  chooseStringCount,
  chooseTuning,
  deleteTuning,
} from '../state/tuningActions';

const SAVED = fixture(2);

const song = () => idOf('Evening song');
const changeSong = (fields) => (before) => ({ ...before, ...fields });
const rename = (name) => changeSong({ name });

const SONG_EDITS = [
  ['renaming', rename('Morning song')],
  ['adding steps', add('[Coda]\n| G7 N.C. |')],
  ['reordering', moveChord(0, 2)],
  ['rewriting', rewriting(() => '{tempo: 60}\nAm D')],
  ['transposing', transpose(2)],
  ['moving the capo', changeSong({ capo: 2 })],
  ['adding words and notes', add('Slowly, please\n\n[Coda]\nOh [G]la <la>')],
  [
    'fingering',
    at(0, (id) => setFingers(id, withFingers([null, 3, 2, 0, 1, 0], [null, 4, 3, 0, 1, 0]))),
  ],
  ['pinning only here', at(2, (id) => setScope(id, 'here'))],
  ['swing and a scroll speed', changeSong({ swing: true, scrollSpeed: 9, style: 'ringing' })],
  ['an artist, a key and a strum', changeSong({ artist: 'Ann', key: 'F#m', strum: 'D.DU' })],
  ['changing the time', setBeatsPerBar(3)],
  ['optimizing in another style', restyle('barre')],
  ['re-voicing', revoice({ id: 'other', pitches: [38, 45, 50, 55, 57, 62] })],
];

beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));

describe.each([
  ['changing a setting', () => chooseStringCount(6)],
  ['adding a tuning', () => addTuning('Low', [31, ...STANDARD])],
  ['editing a tuning', () => changeTuning(state().tunings[0], 'Mine', STANDARD)],
  ['deleting a tuning', () => deleteTuning(state().tunings[0])],
  ['creating a progression', () => editSong(createProgression(), add('C'))],
  ['duplicating a progression', () => duplicateProgression(song())],
  ...SONG_EDITS.map(([name, change]) => [name, () => editSong(song(), change)]),
  ['deleting a progression', () => deleteProgression(song())],
  [
    'starring',
    () => addStar({ chordName: 'G', voicing: voicingOf([3, 2, 0, 0, 3, 3]), pitches: STANDARD }),
  ],
  ['making a set', () => createSet('Friday')],
  ['clearing all data', clearAllData],
])('%s', (_, act) => {
  test('is saved', async () => {
    const before = await launch(SAVED);
    act();
    await untilSaved();
    const shown = contents();
    expect(shown).not.toEqual(before);
    expect(await launch()).toEqual(shown);
  });

  test('writes nothing if any statement fails, and is retried unasked', async () => {
    await launch(SAVED);
    disk.statements = [];
    act();
    await untilSaved();
    const { length } = disk.statements;
    expect(length).toBeGreaterThanOrEqual(3);

    for (let failing = 1; failing <= length; failing++) {
      const before = await launch(SAVED);
      const stored = disk.dump();
      let count = 0;
      disk.fails = () => ++count === failing;
      act();
      await untilSaved();
      expect([disk.dump(), state().isUnsaved]).toEqual([stored, true]);
      expect(contents()).not.toEqual(before);

      await jest.advanceTimersByTimeAsync(2000);
      expect(state().isUnsaved).toBe(false);
      const shown = contents();
      expect(await launch()).toEqual(shown);
    }
  });
});

test.each(SONG_EDITS)('%s can be undone and redone, and Undo is saved', async (_, change) => {
  const value = () => ({ ...contents().songs[0], updatedAt: 0 });
  await launch(SAVED);
  const [id, before] = [song(), value()];
  editSong(id, change);
  const after = value();
  undoEdit(id);
  expect(value()).toEqual(before);
  redoEdit(id);
  expect(value()).toEqual(after);
  undoEdit(id);
  await untilSaved();
  await launch();
  expect(value()).toEqual(before);
});

test('a run of typing is undone at once, and an edit after Undo ends Redo', async () => {
  await launch(SAVED);
  const id = song();
  for (const name of ['M', 'Mo', 'Mor']) editSong(id, rename(name), 'rename');
  undoEdit(id);
  editSong(id, moveChord(0, 1));
  redoEdit(id);
  expect(contents().songs[0]).toMatchObject({
    name: 'Evening song',
    chords: expect.stringMatching(/^Am C/),
  });
});

test('a song takes 1,000 steps, and refuses one more', async () => {
  await launch(SAVED);
  expect(editSong(song(), add('C G '.repeat(498))).refusal).toBeUndefined();
  expect(editSong(song(), at(0, duplicateChord)).refusal).toContain('at most 1000');
  await untilSaved();
  expect(stepsOf((await launch()).songs[0])).toHaveLength(1000);
});

test('edits made while a save is under way are all saved', async () => {
  await launch(SAVED);
  for (const name of ['D', 'E', 'G', 'A']) {
    editSong(song(), add(name));
    await Promise.resolve();
    editSong(song(), moveChord(0, 3));
  }
  await untilSaved();
  const shown = contents();
  expect(state().isUnsaved).toBe(false);
  expect(await launch()).toEqual(shown);
});

test.each([
  "Robert'); DROP TABLE progressions;--",
  '"Quoted" ?1 $name \\ %',
  '🎸👩‍🎤 Ünïcödé 日本語',
  '007',
])('the name %s comes back as typed', async (name) => {
  await launch(SAVED);
  editSong(song(), rename(name));
  await addTuning(name, STANDARD);
  const found = await launch();
  expect([found.songs[0].name, found.tunings[1].name]).toEqual([name, name]);
});

describe('deleting a progression', () => {
  test('is marked at once, and purged after 5 s', async () => {
    await launch(SAVED);
    await deleteProgression(song());
    await jest.advanceTimersByTimeAsync(4999);
    expect(disk.dump().progressions[0].deletedAt).toEqual(expect.any(Number));
    await jest.advanceTimersByTimeAsync(1);
    expect(disk.dump().progressions).toHaveLength(2);
  });

  test('is purged at launch if the app closed first', async () => {
    await launch(SAVED);
    await deleteProgression(song());
    await launch();
    expect(disk.dump().progressions).toHaveLength(2);
  });

  test('can be undone, even before its steps were read', async () => {
    const before = await launch(SAVED);
    await relaunch();
    await deleteProgression(song());
    await undoDelete(song());
    await jest.advanceTimersByTimeAsync(6000);
    expect(await launch()).toEqual(before);
  });
});

test('deleting the tuning in use falls back to the Standard for its string count', async () => {
  await launch(SAVED);
  await addTuning('Low', [31, ...STANDARD]);
  await deleteTuning(currentTuning(state()));
  expect(state().settings).toMatchObject({ tuningId: 'standard-7' });
});

test('each number of strings returns to its last tuning, after a relaunch too', async () => {
  await launch(fixture(1));
  await chooseTuning('drop-d');
  await chooseStringCount(7);
  await launch();
  await chooseStringCount(6);
  expect(currentTuning(state()).name).toBe('Drop D');
});

test('saving goes on after Android mounts the app again', async () => {
  await launch(SAVED);
  await openData();
  expect(await changeSettings({ haptics: true })).toBe(true);
  expect(disk.connections).toHaveLength(1);
});

test('a progression is not stored until it is edited', async () => {
  await launch(SAVED);
  createProgression();
  await changeSettings({ haptics: true });
  expect(disk.dump().progressions).toHaveLength(3);
});

test.each([
  ['newer', async () => (await disk.reset(SAVED), disk.database.exec('PRAGMA user_version = 99'))],
  [
    'unreadable',
    () => disk.reset(Buffer.from('not a database, but long enough to be read as one'.repeat(40))),
  ],
])(
  'a database that is %s is left untouched while the app runs in memory, until all data is cleared',
  async (status, prepare) => {
    await prepare();
    expect(await relaunch()).toMatchObject({ status, settings: DEFAULT_SETTINGS });
    editSong(createProgression(), add('C'));
    expect(summary(contents().songs[0])).toEqual(['C x32010']);
    expect(disk.statements).toEqual(['PRAGMA user_version']);

    disk.fails = (sql) => sql === 'delete';
    expect([await clearAllData(), state().status]).toEqual([false, status]);
    disk.fails = () => false;
    expect(await clearAllData()).toBe(true);
    await changeSettings({ leftHanded: true });
    expect(await relaunch()).toMatchObject({
      status: 'stored',
      settings: { leftHanded: true },
      listings: [],
    });
  },
);
