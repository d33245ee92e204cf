import { readFileSync } from 'node:fs';
import { relaunch } from '../../../jest/launch';
import { disk } from '../../../jest/sqlite';
import { chord, SEVEN_STRING, STANDARD } from '../../../scripts/accuracy/cases';
import { DEFAULT_SETTINGS } from '../model/settings';
import { formatShape, soundingPitches, soundsChord } from '../music';
import { currentTuning, loadSteps, openData, useData } from '../state/data';
import * as progressions from '../state/progressionActions';
import { addTuning, changeSettings, clearAllData, deleteTuning } from '../state/settingsActions';

const FORMAT_1 = readFileSync(`${__dirname}/fixtures/format-1.db`);
const OPEN_C = [36, 43, 48, 55, 60, 64];

const state = useData.getState;
const settle = () => jest.advanceTimersByTimeAsync(0);
const named = (name) => state().progressions.find((progression) => progression.name === name);
const song = () => named('Evening song').id;
const stepsOf = (id) => state().steps[id];
const summary = (id) =>
  stepsOf(id).map(
    ({ chordName, voicing, pinned }) =>
      `${chordName} ${voicing ? formatShape(voicing.frets) : 'none'}${pinned ? ' pinned' : ''}`,
  );

/** Launches, and returns all that the user would find. */
async function launch(bytes) {
  jest.clearAllTimers();
  if (bytes) await disk.reset(bytes);
  await relaunch();
  for (const { id } of state().progressions) await loadSteps(id);
  return contents();
}

function contents() {
  const { settings, tunings, steps } = state();
  const kept = state().progressions.filter(({ deletedAt }) => deletedAt === null);
  return { settings, tunings, progressions: kept.map((own) => ({ ...own, steps: steps[own.id] })) };
}

beforeEach(() => jest.useFakeTimers());

test('a format 1 database opens whole, and opening writes nothing', async () => {
  const { settings, tunings } = await launch(FORMAT_1);
  expect(settings).toEqual({
    stringCount: 6,
    tuningId: tunings[0].id,
    leftHanded: true,
    labelMode: 'degrees',
    strumMs: 45,
    arpMs: 240,
    haptics: false,
    maxFret: 17,
    maxStretch: 5,
    tempoBpm: 96,
  });
  expect(tunings).toMatchObject([
    { name: 'Open C', stringCount: 6, pitches: OPEN_C, builtIn: false },
  ]);
  expect(state().progressions).toMatchObject([
    {
      name: 'Evening song',
      tuningId: 'standard',
      pitches: STANDARD,
      stepCount: 4,
      createdAt: 1799150400000,
    },
    { name: "Djent 'n' roll 🎸", tuningId: 'standard-7', pitches: SEVEN_STRING, stepCount: 1 },
  ]);
  expect(summary(song())).toEqual([
    'C x32010',
    'Am 577555 pinned',
    'F 133211',
    'C13b9#9#11b5#5 none',
  ]);
  expect(stepsOf(song())[2].voicing).toMatchObject({
    fingers: [1, 3, 4, 2, 1, 1],
    barres: [{ fret: 1, fromString: 0, toString: 5 }],
    baseFret: 1,
  });
  expect(disk.statements).not.toContain('BEGIN');
});

describe.each([
  ['changing a setting', () => changeSettings({ stringCount: 7 })],
  ['adding a tuning', () => addTuning('Drop A', [33, ...STANDARD])],
  ['deleting the tuning in use', () => deleteTuning(state().tunings[0].id)],
  [
    'creating a progression',
    () => progressions.renameProgression(progressions.createProgression().id, 'New'),
  ],
  ['renaming', () => progressions.renameProgression(song(), 'Morning song')],
  ['adding a step', () => progressions.addStep(song(), chord('G7'))],
  ['pinning', () => progressions.changeStep(song(), stepsOf(song())[0].id, { pinned: true })],
  ['removing a step', () => progressions.removeStep(song(), stepsOf(song())[0].id)],
  ['reordering', () => progressions.moveStep(song(), 0, 2)],
  ['optimizing', () => progressions.optimizeProgression(song())],
  ['re-voicing', () => progressions.revoiceProgression(song())],
  ['deleting a progression', () => progressions.deleteProgression(song())],
  ['clearing all data', clearAllData],
])('%s', (_, act) => {
  test('is saved', async () => {
    const before = await launch(FORMAT_1);
    act();
    await settle();
    const shown = contents();
    expect(shown).not.toEqual(before);
    expect(await launch()).toEqual(shown);
  });

  test('writes nothing if any statement fails, and is retried unasked', async () => {
    await launch(FORMAT_1);
    disk.statements = [];
    act();
    await settle();
    const { length } = disk.statements;
    expect(length).toBeGreaterThanOrEqual(3);

    for (let failing = 1; failing <= length; failing++) {
      const before = await launch(FORMAT_1);
      const stored = disk.dump();
      let count = 0;
      disk.fails = () => ++count === failing;
      act();
      await settle();
      expect(disk.dump()).toEqual(stored);
      expect(state().isUnsaved).toBe(true);
      expect(contents()).not.toEqual(before);

      await jest.advanceTimersByTimeAsync(2000);
      expect(state().isUnsaved).toBe(false);
      const shown = contents();
      expect(await launch()).toEqual(shown);
    }
  });
});

test('a failure at any statement of the first launch leaves a database that opens next time', async () => {
  await disk.reset();
  await relaunch();
  const { length } = disk.statements;
  for (let failing = 1; failing <= length; failing++) {
    await disk.reset();
    disk.fails = () => disk.statements.length === failing;
    expect((await relaunch()).status).toBe('unreadable');
    expect(await relaunch()).toMatchObject({ status: 'stored', settings: DEFAULT_SETTINGS });
    expect(disk.rows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  }
});

test('edits made while a save is under way are all saved', async () => {
  await launch(FORMAT_1);
  for (const name of ['D', 'E', 'G', 'A']) {
    progressions.addStep(song(), chord(name));
    await Promise.resolve();
    progressions.moveStep(song(), 0, 3);
  }
  await settle();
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
  await launch(FORMAT_1);
  await progressions.renameProgression(song(), name);
  await addTuning(name, OPEN_C);
  const found = await launch();
  expect([found.progressions[0].name, found.tunings[1].name]).toEqual([name, name]);
});

describe('deleting a progression', () => {
  const storedSteps = () => disk.dump().progression_steps.length;

  test('is marked at once, and purged with its steps after 5 s', async () => {
    await launch(FORMAT_1);
    await progressions.deleteProgression(song());
    await jest.advanceTimersByTimeAsync(4999);
    expect([disk.dump().progressions[0].deletedAt, storedSteps()]).toEqual([expect.any(Number), 5]);
    await jest.advanceTimersByTimeAsync(1);
    expect([disk.dump().progressions.length, storedSteps()]).toEqual([1, 1]);
  });

  test('is purged at launch if the app closed first', async () => {
    await launch(FORMAT_1);
    await progressions.deleteProgression(song());
    await launch();
    expect([disk.dump().progressions.length, storedSteps()]).toEqual([1, 1]);
  });

  test('can be undone, even before its steps were read', async () => {
    const before = await launch(FORMAT_1);
    await relaunch();
    await progressions.deleteProgression(song());
    await progressions.undoDelete(song());
    await jest.advanceTimersByTimeAsync(6000);
    expect(await launch()).toEqual(before);
  });
});

test('deleting the tuning in use falls back to the Standard for its string count', async () => {
  await launch(FORMAT_1);
  await addTuning('Drop A', [33, ...STANDARD]);
  await deleteTuning(currentTuning(state()).id);
  expect(state().settings).toMatchObject({ stringCount: 7, tuningId: 'standard-7' });
});

test('saving goes on after Android mounts the app again', async () => {
  await launch(FORMAT_1);
  await openData();
  expect(await changeSettings({ haptics: true })).toBe(true);
  expect(disk.connections).toHaveLength(1);
});

test('a progression is not stored until it is edited', async () => {
  await launch(FORMAT_1);
  progressions.createProgression();
  await settle();
  expect(disk.dump().progressions).toHaveLength(2);
});

test('each number of strings returns to its last tuning', async () => {
  await launch(FORMAT_1);
  for (const change of [{ tuningId: 'drop-d' }, { stringCount: 7 }, { stringCount: 6 }])
    await changeSettings(change);
  expect(currentTuning(state()).name).toBe('Drop D');
});

describe('a damaged database', () => {
  async function launchAfter(sql) {
    await disk.reset(FORMAT_1);
    disk.database.exec(sql);
    return launch();
  }

  test.each([
    ['strumMs', 9999],
    ['arpMs', "'fast'"],
    ['labelMode', "'tab'"],
    ['leftHanded', 7],
    ['tempoBpm', 80.5],
    ['stringCount', 12],
  ])('a bad %s costs only that setting', async (column, value) => {
    const whole = await launch(FORMAT_1);
    const found = await launchAfter(`UPDATE settings SET ${column} = ${value}`);
    expect(found).toEqual({
      ...whole,
      settings: { ...whole.settings, [column]: DEFAULT_SETTINGS[column] },
    });
  });

  test.each(["'{'", "'null'", `'{"frets":[1,2]}'`])(
    'the voicing %s becomes voicing 1',
    async (value) => {
      await launchAfter(`UPDATE progression_steps SET voicing = ${value} WHERE chordName = 'Am'`);
      expect(summary(song()).slice(0, 3)).toEqual(['C x32010', 'Am x02210', 'F 133211']);
    },
  );

  test.each(['score', 'fingers'])('a voicing without its %s keeps its frets', async (key) => {
    await launchAfter(`UPDATE progression_steps SET voicing = json_remove(voicing, '$.${key}')`);
    expect(summary(song())[1]).toBe('Am 577555 pinned');
    expect(stepsOf(song())[1].voicing.fingers).toEqual([1, 3, 4, 1, 1, 1]);
  });

  test('an edit to something else overwrites no value that could not be read', async () => {
    await launchAfter(`UPDATE progressions SET pitches = 'a'; UPDATE settings SET arpMs = 'b';
                       UPDATE progression_steps SET voicing = 'c' WHERE chordName = 'Am'`);
    const id = song();
    await progressions.renameProgression(id, 'Renamed');
    await progressions.moveStep(id, 0, 3);
    await changeSettings({ haptics: true });
    const { progressions: rows, settings, progression_steps: steps } = disk.dump();
    expect(rows[0]).toMatchObject({ name: 'Renamed', pitches: 'a' });
    expect(settings[0]).toMatchObject({ haptics: 1, arpMs: 'b' });
    expect(steps.find(({ chordName }) => chordName === 'Am')).toMatchObject({
      position: 0,
      voicing: 'c',
    });
  });

  test.each(['F9+', 'F7(9+)'])('%s, now read otherwise, keeps its name and sound', async (name) => {
    await launchAfter(`UPDATE progression_steps SET chordName = '${name}' WHERE chordName = 'F'`);
    progressions.optimizeProgression(song());
    expect(summary(song())[2]).toBe(`${name} 133211`);
    await progressions.revoiceProgression(song());
    const { chordName, voicing } = stepsOf(song())[2];
    expect([chordName, soundsChord(soundingPitches(voicing.frets, OPEN_C), chord('F'))]).toEqual([
      name,
      true,
    ]);
  });

  test('a step with a bad name keeps its shape, through Optimize too', async () => {
    await launchAfter("UPDATE progression_steps SET chordName = 'H?' WHERE chordName = 'F'");
    progressions.optimizeProgression(song());
    expect(summary(song())[2]).toBe('H? 133211');
  });

  test("bad pitches and times fall back to the progression's tuning and other time", async () => {
    const { progressions: found } = await launchAfter(
      "UPDATE progressions SET pitches = '[1]', updatedAt = 'x', deletedAt = 'x'",
    );
    expect(found).toMatchObject([
      { pitches: STANDARD, updatedAt: 1799150400000 },
      { pitches: SEVEN_STRING },
    ]);
  });

  test('an unreadable tuning is left out but not deleted, until all data is cleared', async () => {
    const { tunings, settings } = await launchAfter("UPDATE tunings SET pitches = 'oops'");
    expect([tunings, settings.tuningId, settings.leftHanded]).toEqual([[], 'standard', true]);
    await changeSettings({ haptics: true });
    expect(disk.dump().tunings).toHaveLength(1);
    await clearAllData();
    expect(Object.values(disk.dump()).flat()).toEqual([]);
  });
});

test.each([
  [
    'newer',
    async () => (await disk.reset(FORMAT_1), disk.database.exec('PRAGMA user_version = 2')),
  ],
  [
    'unreadable',
    () => disk.reset(Buffer.from('not a database, but long enough to be read as one'.repeat(40))),
  ],
])(
  'a database that is %s is left untouched while the app runs in memory, until all data is cleared',
  async (status, prepare) => {
    await prepare();
    expect(await relaunch()).toMatchObject({ status, settings: DEFAULT_SETTINGS });
    const { id } = progressions.createProgression();
    progressions.addStep(id, chord('C'));
    expect(summary(id)).toEqual(['C x32010']);
    expect(disk.statements).toEqual(['PRAGMA user_version']);

    disk.fails = (sql) => sql === 'delete';
    expect([await clearAllData(), state().status]).toEqual([false, status]);
    disk.fails = () => false;
    expect(await clearAllData()).toBe(true);
    await changeSettings({ leftHanded: true });
    expect(await relaunch()).toMatchObject({
      status: 'stored',
      settings: { leftHanded: true },
      progressions: [],
    });
  },
);
