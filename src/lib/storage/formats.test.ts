import { relaunch } from '../../../jest/launch';
import { disk } from '../../../jest/sqlite';
import { editSong, fixture, idOf, launch, summary, untilSaved } from '../../../jest/stored';
import { SEVEN_STRING, STANDARD } from '../../../scripts/accuracy/cases';
import { DEFAULT_SETTINGS } from '../model/appData';
import { plainEntry } from '../model/sets';
import { stepsOf } from '../music';
import { clearAllData } from '../state/resetActions';
import { changeSettings } from '../state/settingsActions';
import { songActions } from '../state/songActions';

const format = () => disk.rows('PRAGMA user_version')[0].user_version;

beforeEach(() => jest.useFakeTimers());

test('format 1 migrates whole, with four beats a step and its one tempo on each song', async () => {
  const migrated = await launch(fixture(1));
  const { settings, tunings, songs } = migrated;
  expect(settings).toEqual({
    ...DEFAULT_SETTINGS,
    tuningId: tunings[0].id,
    leftHanded: true,
    labelMode: 'degrees',
    strumMs: 45,
    arpMs: 240,
    haptics: false,
    maxFret: 17,
    maxStretch: 5,
    recentChords: [],
  });
  expect(tunings).toMatchObject([{ name: 'Open C', pitches: [36, 43, 48, 55, 60, 64] }]);
  const usual = { capo: 0, tempoBpm: 96, beatsPerBar: 4, style: 'familiar', pattern: 'chord' };
  expect(songs).toMatchObject([
    {
      ...usual,
      name: 'Evening song',
      tuningId: 'standard',
      pitches: STANDARD,
      stepCount: 4,
      chords: 'C Am F C13b9#9#11b5#5',
      createdAt: 1799150400000,
    },
    {
      ...usual,
      name: "Djent 'n' roll 🎸",
      tuningId: 'standard-7',
      pitches: SEVEN_STRING,
      stepCount: 1,
    },
  ]);
  expect(summary(songs[0])).toEqual([
    'C x32010',
    'Am 577555 pinned',
    'F 133211',
    'C13b9#9#11b5#5 none',
  ]);
  expect(stepsOf(songs[0]).map(({ beats }) => beats)).toEqual([4, 4, 4, 4]);
  expect(stepsOf(songs[0])[2].voicing).toMatchObject({
    fingers: [1, 3, 4, 2, 1, 1],
    barres: [{ fret: 1, fromString: 0, toString: 5 }],
    baseFret: 1,
  });
  expect([format(), await launch()]).toEqual([4, migrated]);
});

test('migrating keeps steps in their order, and copes with no settings and no steps', async () => {
  const { songs } = await launch(
    fixture(1),
    `DELETE FROM settings; UPDATE progression_steps SET position = 20 - position;
     DELETE FROM progression_steps WHERE progressionId IN (SELECT id FROM progressions WHERE stringCount = 7)`,
  );
  expect(songs).toMatchObject([
    { tempoBpm: 80, chords: 'C13b9#9#11b5#5 F Am C' },
    { sections: [], chords: '' },
  ]);
  expect(summary(songs[0]).slice(1)).toEqual(['F 133211', 'Am 577555 pinned', 'C x32010']);
});

test.each([
  ['the migration from format 1', fixture(1)],
  ['the migration from format 2', fixture(2)],
  ['the migration from format 3', fixture(3)],
  ['the first launch', undefined],
])(
  'a failure at any statement of %s loses nothing, and the next launch succeeds',
  async (_, bytes) => {
    await disk.reset(bytes);
    const untouched = disk.dump();
    await relaunch();
    const { length } = disk.statements;
    const migrated = disk.dump();
    for (let failing = 1; failing <= length; failing++) {
      await disk.reset(bytes);
      disk.fails = () => disk.statements.length === failing;
      expect((await relaunch()).status).toBe('unreadable');
      expect(disk.dump()).toEqual(format() === 4 ? migrated : untouched);
      expect((await relaunch()).status).toBe('stored');
      expect([format(), disk.dump()]).toEqual([4, migrated]);
    }
  },
);

test('format 2 migrates whole', async () => {
  const { settings, songs } = await launch(fixture(2));
  expect(settings).toMatchObject({
    tuningId: 'drop-a-7',
    earlierTuningIds: ['myinqbmo5lzn43j4'],
    leftHanded: true,
    arpMs: 240,
  });
  expect(songs.map(({ name }) => name)).toEqual([
    'Evening song',
    "Djent 'n' roll 🎸",
    'Waltz <&> 🎸',
  ]);
  expect(songs[2]).toMatchObject({
    capo: 3,
    tempoBpm: 132,
    beatsPerBar: 3,
    style: 'jazz',
    pattern: 'picking',
    stepCount: 5,
    chords: 'C G/B Am F',
  });
  expect(songs[2].sections).toMatchObject([
    { name: 'Verse', lines: [{ bars: [[{ beats: 2 }, { beats: 1 }], [{ beats: 6 }]] }] },
    { name: 'Chorus', lines: [{ bars: [[{ beats: 1.5 }, { beats: 1.5 }]] }] },
  ]);
  expect(summary(songs[2])).toEqual([
    'C x32010',
    'G/B x20003',
    'Am 577555 pinned',
    'null none',
    'F 133211',
  ]);
});

test('format 3 migrates whole', async () => {
  const { settings, stars, sets, songs } = await launch(fixture(3));
  expect(settings).toMatchObject({
    thumb: true,
    guitarPart: 'bass',
    standTextSize: 30,
    largeBoxes: true,
    showsWords: false,
  });
  expect(stars).toMatchObject([
    { chordName: 'A', pitches: STANDARD, voicing: { fingers: [null, 0, 2, 1, 3, 0] } },
    { chordName: 'G', voicing: { frets: [3, 2, 0, 0, 3, 3] } },
  ]);
  expect(sets).toMatchObject([
    {
      name: 'Friday <&>',
      entries: ['Harbour', 'Evening song', 'Harbour'].map(idOf).map(plainEntry),
    },
  ]);
  expect(songs[3]).toMatchObject({
    ...{ name: 'Harbour', notes: 'Gently <3', pitches: STANDARD, capo: 2, style: 'ringing' },
    ...{ beatsPerBar: 6, tempoBpm: 150, swing: true, scrollSpeed: 8 },
    acceptedUnder: '33,40,45,50,55,59,64',
    sections: [
      {
        name: 'Verse',
        lines: [
          { words: 'Oh lamps are alight 🎸', chords: [{ at: 3 }, { at: 14 }] },
          { words: 'שלום & home', chords: [{ at: 0 }, { at: 7 }] },
        ],
      },
    ],
  });
  expect(stepsOf(songs[3])).toMatchObject([
    { chordName: 'G', pinned: false },
    { pinned: true, ownFingers: true, voicing: { fingers: [5, 0, 0, 1, 3, 2] } },
    { pinned: true, onlyHere: true, voicing: { frets: [3, 5, 5, 4, 3, 3] } },
    { chordName: 'Cadd9' },
  ]);
  expect(disk.dump().progressions[3].words).toBe('Oh lamps are alight 🎸\nשלום & home');
});

test('format 4 opens whole, and is not written to', async () => {
  await disk.reset(fixture(4));
  const untouched = disk.dump();
  const { sets, songs } = await launch(fixture(4));
  expect(disk.dump()).toEqual(untouched);
  expect(sets[1].entries).toEqual([{ songId: idOf('Ferry'), shift: -2, capo: 3 }]);
  const ferry = songs[4];
  expect(ferry).toMatchObject({ artist: 'Ann Other', key: 'Em', strum: 'D.DU.UDU' });
  expect(
    ferry.order.map(({ sectionId }) => ferry.sections.find(({ id }) => id === sectionId).name),
  ).toEqual(['Intro', 'Verse', 'Chorus', 'Outro', 'Chorus']);
  expect(new Set(ferry.sections.flatMap(({ lines }) => lines.map(({ kind }) => kind)))).toEqual(
    new Set(['sung', 'bars', 'cue', 'tab', 'gap']),
  );
  expect(stepsOf(ferry).slice(0, 2)).toMatchObject([
    { chordName: 'Em', top: 67, pinned: true, onlyHere: false },
    { chordName: 'C', pinned: true, onlyHere: true },
  ]);
});

test('launch reads neither the words nor the body of a song', async () => {
  await disk.reset(fixture(4));
  await relaunch();
  expect(disk.statements.join()).not.toMatch(/\b(words|notes|body)\b|\* FROM progressions/);
});

describe('in a body', () => {
  const ferry = async (change) =>
    (
      await launch(
        fixture(4),
        change && `UPDATE progressions SET body = ${change} WHERE name = 'Ferry'`,
      )
    ).songs[4];

  test.each([
    [
      'a pass that names no section',
      `json_insert(body, '$.order[#]', json('{"id":"x","sectionId":"x"}'))`,
    ],
    ['a pass that is null', `json_insert(body, '$.order[#]', NULL)`],
    ['a bad kind of line', `json_set(body, '$.sections[1].lines[0].kind', 7)`],
    ['a bad place for a chord', `json_set(body, '$.sections[1].lines[0].chords[0].at', -3)`],
    ['a bad length', `json_set(body, '$.sections[1].lines[0].chords[0].beats', 'x')`],
    ['a shape for four strings', `json_set(body, '$.shapes.G.voicing.frets', json('[0,0,0,3]'))`],
    ['a name with no shape', `json_remove(body, '$.shapes.G')`],
  ])('%s costs nothing else', async (_, change) => {
    const whole = await ferry();
    expect(await ferry(change)).toEqual(whole);
  });

  test('a lost order plays each section once', async () => {
    const { sections, order } = await ferry(`json_remove(body, '$.order')`);
    expect(order.map(({ sectionId }) => sectionId)).toEqual(sections.map(({ id }) => id));
  });
});

describe('a damaged database', () => {
  test.each([
    ['strumMs', 9999],
    ['arpMs', "'fast'"],
    ['maxFret', "x'00'"],
    ['labelMode', "'tab'"],
    ['leftHanded', 7],
  ])('a bad %s costs only that setting', async (column, value) => {
    const whole = await launch(fixture(1));
    const found = await launch(fixture(1), `UPDATE settings SET ${column} = ${value}`);
    expect(found).toEqual({
      ...whole,
      settings: { ...whole.settings, [column]: DEFAULT_SETTINGS[column] },
    });
  });

  test.each(["'{'", "'[]'", "x'ff'", `'{"frets":[1,2]}'`])(
    'the voicing %s becomes voicing 1',
    async (value) => {
      const { songs } = await launch(
        fixture(1),
        `UPDATE progression_steps SET voicing = ${value} WHERE chordName = 'Am'`,
      );
      expect(summary(songs[0]).slice(0, 3)).toEqual(['C x32010', 'Am x02210', 'F 133211']);
    },
  );

  test.each(['score', 'fingers'])('a voicing without its %s keeps its frets', async (key) => {
    const { songs } = await launch(
      fixture(1),
      `UPDATE progression_steps SET voicing = json_remove(voicing, '$.${key}')`,
    );
    expect(summary(songs[0])[1]).toBe('Am 577555 pinned');
    expect(stepsOf(songs[0])[1].voicing.fingers).toEqual([1, 3, 4, 1, 1, 1]);
  });

  test('an edit to something else overwrites no value that could not be read', async () => {
    await launch(
      fixture(1),
      "UPDATE progressions SET pitches = 'a'; UPDATE settings SET arpMs = 'b'",
    );
    const id = idOf('Evening song');
    editSong(id, (song) => ({ ...song, name: 'Renamed' }));
    await changeSettings({ haptics: true });
    const { progressions, settings } = disk.dump();
    expect(progressions[0]).toMatchObject({ name: 'Renamed', pitches: 'a' });
    expect(settings).toEqual(
      expect.arrayContaining([
        { id: 'haptics', value: 'true' },
        { id: 'arpMs', value: '"b"' },
      ]),
    );
  });

  test('bad details fall back to the tuning, the other time and the usual values', async () => {
    const { songs } = await launch(
      fixture(2),
      "UPDATE progressions SET pitches = '[1]', updatedAt = 'x', deletedAt = 'x', capo = 40",
    );
    expect(songs.slice(0, 2)).toMatchObject([
      { pitches: STANDARD, updatedAt: 1799150400000, capo: 0 },
      { pitches: SEVEN_STRING },
    ]);
  });

  test('a song whose steps cannot be read stays listed, and cannot be overwritten', async () => {
    const { songs } = await launch(
      fixture(2),
      "UPDATE progressions SET steps = '[{' WHERE capo = 3",
    );
    songActions.rename(songs[2].id, 'Other');
    await untilSaved();
    expect([songs[2].stepCount, disk.dump().progressions[2].body]).toEqual([5, '[{']);
  });

  test('an unreadable tuning is left out but not deleted, until all data is cleared', async () => {
    const { tunings, settings } = await launch(fixture(1), "UPDATE tunings SET pitches = 'oops'");
    expect([tunings, settings.tuningId, settings.leftHanded]).toEqual([[], 'standard', true]);
    await changeSettings({ haptics: true });
    expect(disk.dump().tunings).toHaveLength(1);
    await clearAllData();
    expect(Object.values(disk.dump()).flat()).toEqual([]);
  });
});
