import fc from 'fast-check';
import * as v from 'valibot';
import { summary } from '../../../../jest/stored';
import { chord, shape, STANDARD } from '../../../../scripts/accuracy/cases';
import { readChart, soundingPitches, soundsChord, voicingOf, writeChart } from '../../music';
import { listed, listingOf } from '../listings';
import { ProgressionSchema } from '../schema';
import { bestCapos, shapesUnder } from './capoOffers';
import { appendChart, rewriteChart } from './chartEdits';
import { keysOf, newProgression, toChart } from './progression';
import {
  inStyle,
  moveCapo,
  optimize,
  restyle,
  spreadShape,
  revoice,
  transpose,
} from './shapeEdits';
import { placeIn } from './shownChord';
import {
  changeStep,
  duplicateStep,
  insertSteps,
  moveStep,
  removeStep,
  replaceStep,
  setBeatsPerBar,
} from './stepEdits';
import { isMisnamed } from './steps';

const LIMITS = { maxFret: 15, maxStretch: 4 };

const chartOf = (text) => readChart(text).chart;
const edited = (song, ...edits) => edits.reduce((before, edit) => edit(before, LIMITS), song);
const songOf = (text, ...edits) =>
  edited(
    newProgression({ id: 'standard', pitches: STANDARD }, 0, 0),
    appendChart(chartOf(text)),
    ...edits,
  );
const at = (position, edit) => (song, limits) =>
  edit(song.steps[position % song.steps.length]?.id)(song, limits);
const pin = (position, frets) =>
  at(position, (id) => changeStep(id, { voicing: voicingOf(shape(frets)), pinned: true }));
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
    'D xx0232',
    'null none',
    'G 355433 pinned',
  ]);
  expect(summary(edited(song, transpose(-1)))[3]).toBe('E 12-14-14-13-12-12 pinned');
});

test('a capo keeps the sound or the shapes', () => {
  const song = songOf('Eb Bb Cm Ab');
  expect(bestCapos(song)).toContain(3);
  expect(shapesUnder(song, 3)).toEqual(['C', 'G', 'Am', 'F']);
  const sameSound = edited(song, moveCapo(3, 'sound'));
  expect([bars(sameSound), keysOf(sameSound)]).toEqual([
    '| C | G | Am | F |',
    { written: 'C', sounding: 'Eb' },
  ]);
  const sameShapes = edited(song, moveCapo(-1, 'shapes'));
  expect([sameShapes.steps, keysOf(sameShapes).sounding]).toEqual([song.steps, 'D']);
});

test('a chord from the Chords tab sounds the same in a song, on the same frets if it can', () => {
  const place = (name, frets, capo, songCapo) => {
    const shown = { name, voicing: voicingOf(shape(frets)), pitches: STANDARD, capo };
    const step = placeIn({ pitches: STANDARD, capo: songCapo }, shown, LIMITS);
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
      .map(([own, edit]) => at(own, edit)),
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

test('search finds every word, in the name or the first chords, however it is typed', () => {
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

test('a shape goes everywhere, or stays only here through Optimize', () => {
  const spread = (reach) =>
    summary(
      songOf(
        'G C G',
        pin(0, '355433'),
        at(0, (id) => spreadShape(id, reach)),
        optimize,
      ),
    )[2];
  expect(['everywhere', 'here'].map(spread)).toEqual(['G 355433 pinned', 'G 320003 pinned']);
});
