import fc from 'fast-check';
import * as v from 'valibot';
import { summary } from '../../../../jest/stored';
import { at, edited, HAND, pin, songOf, typing } from '../../../../jest/songs';
import { capoOffers } from './capoOffers';
import { chooseShape, setFingers, setScope, unpin } from './pins';
import { simplifications, simplify } from './simplify';
import { chord, shape, STANDARD } from '../../../../scripts/accuracy/cases';
import {
  readChart,
  soundingPitches,
  soundsChord,
  voicingOf,
  withFingers,
  writeChart,
} from '../../music';
import { listed, listingOf } from '../listings';
import { ProgressionSchema } from '../schema';
import { appendChart, rewriteChart } from './chartEdits';
import { changeStep } from './edit';
import { songKeys, namesOf, toChart } from './progression';
import { applySetup, revoice, setupOf, transpose, withCapoAt } from './setup';
import { placeIn } from './shownChord';
import { inStyle, optimize, restyle } from './solver';
import {
  duplicateStep,
  insertSteps,
  moveStep,
  removeStep,
  replaceStep,
  setBeatsPerBar,
} from './stepEdits';
import { isMisnamed } from './steps';

const chartOf = (text) => readChart(text).chart;
const moveCapo = (capo, keeps) => (song, hand) =>
  applySetup(withCapoAt(setupOf(song), capo, keeps))(song, hand);
const bars = (song) => writeChart(toChart(song)).replace(/{.*}/g, '').replace(/\s+/g, ' ').trim();

const SONG = '[Verse]\n| C G | Am |\n[Chorus]\n| F | G |';

test.each([
  [
    'replace',
    at(0, (id) => replaceStep(id, chartOf('E7').steps)),
    '[Verse] | E7 G | Am | [Chorus] | F | G |',
  ],
  [
    'replace with two',
    at(2, (id) => replaceStep(id, chartOf('| Am D |').steps)),
    '[Verse] | C G | Am D | [Chorus] | F | G |',
  ],
  [
    'insert before',
    at(3, (id) => insertSteps(id, 'before', chartOf('D').steps)),
    '[Verse] | C G | Am | [Chorus] | D | F | G |',
  ],
  [
    'insert after',
    at(2, (id) => insertSteps(id, 'after', chartOf('D').steps)),
    '[Verse] | C G | Am | D | [Chorus] | F | G |',
  ],
  ['duplicate', at(3, duplicateStep), '[Verse] | C G | Am | [Chorus] | F | F | G |'],
  ['remove', at(3, removeStep), '[Verse] | C G | Am | [Chorus] | G |'],
  ['move on', moveStep(3, 4), '[Verse] | C G | Am | [Chorus] | G | F |'],
  ['move back', moveStep(4, 3), '[Verse] | C G | Am | [Chorus] | G | F |'],
  ['three beats a bar', setBeatsPerBar(3), '[Verse] | C G | Am | [Chorus] | F | G |'],
])('%s leaves the sections and bars in place', (_, edit, expected) => {
  expect(bars(songOf(SONG, edit))).toBe(expected);
});

test("an empty song takes a sheet's details, and one with chords keeps its own", () => {
  const sheet = '{title: Waltz}\n{capo: 2}\n{tempo: 120}\n{time: 3/4}\n[G]la';
  expect(songOf(sheet)).toMatchObject({ name: 'Waltz', capo: 2, tempoBpm: 120, beatsPerBar: 3 });
  expect(songOf('C', appendChart(chartOf(sheet)))).toMatchObject({
    name: 'Untitled',
    capo: 0,
    tempoBpm: 80,
  });
});

test('editing as text keeps the shapes and pins of chords that stay or move', () => {
  const song = songOf('C Am F Am G', pin(3, '577555'), pin(0, 'x35553'));
  expect(edited(song, rewriteChart(toChart(song)))).toBe(song);
  expect(summary(edited(song, rewriteChart(chartOf('D F A- G C'))))).toEqual([
    'D xx0232',
    'F 133211',
    'A- 577555 pinned',
    'G 320003',
    'C x35553 pinned',
  ]);
});

test('transposing slides a pinned shape with no open string, and frees one that has any', () => {
  const song = songOf('Am C N.C. F', pin(0, '577555'), pin(1, 'x32013'), pin(3, '133211'));
  expect(summary(edited(song, transpose(2)))).toEqual([
    'Bm 799777 pinned',
    'D x57775',
    'null none',
    'G 355433 pinned',
  ]);
  expect(summary(edited(song, transpose(-1)))[3]).toBe('E 12-14-14-13-12-12 pinned');
});

test('a capo keeps the sound or the shapes', () => {
  const song = songOf('Eb Bb Cm Ab');
  expect(capoOffers(song, HAND)).toContainEqual({
    capo: 3,
    names: ['C', 'G', 'Am', 'F'],
    barres: 1,
  });
  const sameSound = edited(song, moveCapo(3, 'sound'));
  expect([bars(sameSound), songKeys(namesOf(sameSound), 3)]).toEqual([
    '| C | G | Am | F |',
    { written: 'C', sounding: 'Eb' },
  ]);
  const sameShapes = edited(song, moveCapo(-1, 'shapes'));
  expect([sameShapes.steps, songKeys(namesOf(sameShapes), -1).sounding]).toEqual([song.steps, 'D']);
});

test('a chord from the Chords tab sounds the same in a song, on the same frets if it can', () => {
  const place = (name, frets, capo, songCapo) => {
    const shown = { name, voicing: voicingOf(shape(frets)), pitches: STANDARD, capo };
    const step = placeIn({ pitches: STANDARD, capo: songCapo }, shown, HAND);
    return `${summary({ steps: [step] })}${step.isSubstitute ? ' instead' : ''}`;
  };
  expect(place('D', 'x32010', 2, 2)).toBe('C x32010');
  expect(place('D', 'x32010', 2, 0)).toBe('D xx0232 instead');
  expect(place('D', 'x57775', 0, 2)).toBe('C x35553 pinned');
});

test.each(['F9+', 'F7(9+)', 'H?'])('%s on a shape of F keeps its name and sound', (chordName) => {
  const song = songOf(
    'C F G',
    at(1, (id) => changeStep(id, { chordName })),
  );
  expect(summary(edited(song, optimize))[1]).toBe(`${chordName} 133211`);
  const dadgad = [38, 45, 50, 55, 57, 62];
  const [, step] = edited(song, revoice({ id: 'dadgad', pitches: dadgad })).steps;
  expect([
    step.chordName,
    soundsChord(soundingPitches(step.voicing.frets, dadgad), chord('F')),
  ]).toEqual([chordName, true]);
  expect(summary(edited(song, transpose(2)))[1]).toBe('G 320003');
});

test('any edits leave a song that passes its schema, with every shape true to its name', () => {
  const place = fc.nat(9);
  const anyEdit = fc.oneof(
    fc
      .tuple(
        place,
        fc.constantFrom(removeStep, duplicateStep, (id) => changeStep(id, { pinned: true })),
      )
      .map(([position, edit]) => at(position, edit)),
    fc.tuple(place, place).map(([from, to]) => moveStep(from, to)),
    fc.integer({ min: -11, max: 11 }).map(transpose),
    fc.integer({ min: -2, max: 9 }).map((capo) => moveCapo(capo, 'sound')),
    fc.integer({ min: 2, max: 12 }).map(setBeatsPerBar),
  );
  const start = songOf(`${SONG}\n| Bm7 D/F# E7#9 N.C. |`);
  const check = (edits) => {
    const song = edited(start, ...edits);
    expect(v.safeParse(ProgressionSchema, song).issues).toBeUndefined();
    expect(song.steps.filter((step) => isMisnamed(step, STANDARD))).toEqual([]);
    expect(new Set(song.steps.map(({ id }) => id)).size).toBe(song.steps.length);
  };
  fc.assert(fc.property(fc.array(anyEdit, { maxLength: 6 }), check), { numRuns: 150 });
});

test('search finds every word, in the name or the chords, however it is typed', () => {
  const listings = [
    ['Café Blues', 'A7 D7'],
    ['Don’t', 'C G'],
  ].map(([name, chords]) => listingOf({ ...songOf(chords), name }));
  const found = (search) => listed(listings, search).map(({ name }) => name);
  expect([' CAFE\u00a0a7', "don't", 'cafe g', ''].map(found)).toEqual([
    ['Café Blues'],
    ['Don’t'],
    [],
    ['Café Blues', 'Don’t'],
  ]);
});

test('new chords, transposing and re-voicing keep to the style', () => {
  const song = songOf('Am Dm', restyle('barre'));
  const added = edited(song, inStyle(appendChart(chartOf('E Am'))));
  expect(added.steps.slice(0, 2)).toEqual(song.steps);
  expect(added.steps[3].voicing.frets).toEqual(song.steps[0].voicing.frets);
  for (const result of [
    added,
    edited(song, transpose(-5)),
    edited(song, revoice({ id: 'open-g', pitches: [38, 43, 50, 55, 59, 62] })),
  ])
    expect(result.steps.flatMap(({ voicing }) => voicing.frets)).not.toContain(0);
});

describe('a choice of shape', () => {
  const choose = (scope) =>
    songOf(
      'G C G',
      pin(0, '355433'),
      at(0, (id) => setScope(id, scope)),
      optimize,
    );

  test.each([
    ['everywhere', ['G 355433 pinned', 'C x35553', 'G 355433']],
    ['here', ['G 355433 pinned', 'C x32010', 'G 320003']],
  ])('for %s pins only its own step, and is taken back at once', (scope, shapes) => {
    expect(summary(choose(scope))).toEqual(shapes);
    expect(summary(edited(choose(scope), at(0, unpin), optimize))).toEqual(
      summary(songOf('G C G')),
    );
  });

  test('is kept through Optimize when it is voicing 1, in a song of barres', () => {
    const open = at(2, (id) => chooseShape(id, 'C', voicingOf(shape('x32010'))));
    expect(summary(songOf('C F C', restyle('barre'), open, optimize))[2]).toBe('C x32010 pinned');
  });

  test('outlives the step that it was made on', () => {
    expect(summary(edited(choose('everywhere'), at(0, removeStep), optimize))[1]).toBe(
      'G 355433 pinned',
    );
  });
});

test('own fingers last through Optimize, transposing and text', () => {
  const fingered = withFingers(shape('x57775'), [null, 1, 3, 3, 3, 1]);
  const song = songOf(
    'D G D',
    at(0, (id) => setFingers(id, fingered)),
  );
  const text = writeChart(toChart(song));
  for (const edit of [
    optimize,
    restyle('closest'),
    transpose(2),
    typing(`${text}\n| A |`, 'rewrite'),
  ])
    expect(edited(song, edit).steps[0].voicing.fingers).toEqual(fingered.fingers);
});

describe('the words', () => {
  const song = songOf('Oh [G]say, a[C]long the [D]way\n[Em]home');
  const sung = (edit) =>
    writeChart(toChart(edited(song, edit)))
      .split('\n\n')
      .at(-1)
      .trim();

  test.each([
    ['removing a chord', at(1, removeStep), 'Oh [G]say, along the [D]way\n[Em]home'],
    ['removing the first', at(0, removeStep), 'Oh say, a[C]long the [D]way\n[Em]home'],
    ['replacing', typing('Am', 'replace', 1), 'Oh [G]say, a[Am]long the [D]way\n[Em]home'],
    ['inserting', typing('Am', 'after', 2), 'Oh [G]say, a[C]long the [D]way[Am]\n[Em]home'],
    ['moving', moveStep(0, 3), 'Oh [C]say, a[D]long the [Em]way\n[G]home'],
    ['transposing', transpose(2), 'Oh [A]say, a[D]long the [E]way\n[F#m]home'],
  ])('stay as they are sung after %s', (_, edit, text) => {
    expect(sung(edit)).toBe(text);
  });
});

test('Simplify offers plainer and easier names, and changes them throughout', () => {
  const song = songOf('Cadd9 D/F# G Cadd9');
  const offers = simplifications(song, HAND);
  expect(offers.map(({ from, to }) => `${from.chordName} ${to.name}`)).toEqual([
    'Cadd9 C',
    'D/F# D',
  ]);
  expect(bars(edited(song, simplify(offers.slice(0, 1))))).toBe('| C | D/F# | G | C |');
});

describe('what the player chose stays chosen', () => {
  const pins = ({ steps }) => steps.flatMap(({ pinned }, position) => (pinned ? position : []));
  const pinAll = (...positions) =>
    positions.map((position) => at(position, (id) => changeStep(id, { pinned: true })));
  const [intro, verse, chorus] = ['[Intro] G D', '[Verse] G D Em C', '[Chorus] C G D G'];

  test.each([
    [
      [verse, chorus],
      [4, 5, 6],
      [chorus, verse],
      [0, 1, 2],
    ],
    [[intro, verse], [2, 3], [verse], [0, 1]],
    [[intro, verse], [0, 1], [verse], []],
    [[verse, chorus, intro, chorus], [10], [verse, intro, chorus], [6]],
    [
      [verse, chorus],
      [4, 5],
      ['[Refrain] C G D G', verse],
      [0, 1],
    ],
    [[verse, chorus], [5], ['[Chorus] C F G D', verse], [2]],
    [
      ['G D Em C', 'C G D G'],
      [4, 5, 6],
      ['C G D G', 'G D Em C'],
      [0, 1, 2],
    ],
  ])('%j pinned at %j, retyped as %j, is pinned at %j', (before, pinned, after, expected) => {
    const song = songOf(before.join('\n'), ...pinAll(...pinned));
    expect(pins(edited(song, rewriteChart(chartOf(after.join('\n')))))).toEqual(expected);
  });

  test.each([
    [1, '| C | G7 | C | F |'],
    [2, '| C | Dm7 | C | F |'],
    [3, '| C | Dm7 G7 | F |'],
  ])('removing chord %d leaves the others in their bars', (position, expected) => {
    expect(bars(songOf('| C | Dm7 G7 | C | F |', at(position, removeStep)))).toBe(expected);
  });

  test('Replace takes a length that is typed, and otherwise keeps the old one', () => {
    const beats = (text) => songOf('| C | G |', typing(text, 'replace')).steps[0].beats;
    expect(['A7:2', 'A7'].map(beats)).toEqual([2, 4]);
  });

  test('Optimize leaves a step its shape when no other fits the limits', () => {
    const dropD = { id: 'drop-d', pitches: [38, 45, 50, 55, 59, 64] };
    const song = { ...songOf('F7alt/Gb', revoice(dropD)), capo: 9 };
    const { steps } = optimize(song, { ...HAND, maxFret: 12 });
    expect([!!steps[0].voicing, steps]).toEqual([true, song.steps]);
  });

  test('search finds the ninth different chord', () => {
    expect(listed([listingOf(songOf('C D E F G A B Am F#m7'))], 'f#m7')).toHaveLength(1);
  });
});
