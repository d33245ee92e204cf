import { at, edited, HAND, pin, rewriting, songOf, typing } from '../../../../jest/songs';
import { chord, shape, STANDARD } from '../../../../scripts/accuracy/cases';
import {
  changeChords,
  formatShape,
  soundingPitches,
  soundsChord,
  stepsOf,
  voicingOf,
  withFingers,
  writeChart,
} from '../../music';
import { listingOf } from '../listings';
import { findSongs } from '../search';
import { capoOffers } from './capoOffers';
import { namesOf } from './chordNames';
import { detachPass, duplicateChord, moveChord, removeChord, repeatPass, setBeats } from './edits';
import { readTyped, textOf } from './entry';
import { songKeys } from './keys';
import { setBeatsPerBar } from './metre';
import { choicesLost } from './losses';
import { chooseShape, setFingers, setScope, unpin } from './pins';
import { applySetup, revoice, setupOf, transpose, withCapoAt } from './setup';
import { placeIn } from './shownChord';
import { optimize, restyle } from './solver';
import { toChart } from './toChart';

const described = ({ chordName, voicing, pinned }) =>
  `${chordName} ${voicing ? formatShape(voicing.frets) : 'none'}${pinned ? ' pinned' : ''}`;
const summary = (song) => stepsOf(song).map(described);
const pinsLost = (song, after) =>
  choicesLost(song, after).filter(({ kind }) => kind === 'pin').length;
const scoped = (position, scope) => at(position, (id) => setScope(id, scope));
const moveCapo = (capo, keeps) => (song, hand) =>
  applySetup(withCapoAt(setupOf(song), capo, keeps))(song, hand);
const bars = (song) => writeChart(toChart(song)).replace(/{.*}/g, '').replace(/\s+/g, ' ').trim();

const SONG = '[Verse]\n| C G | Am |\n[Chorus]\n| F | G |';

test.each([
  ['replace', typing('E7', 'replace', 0), '[Verse] | E7 G | Am | [Chorus] | F | G |'],
  [
    'replace with two',
    typing('| Am D |', 'replace', 2),
    '[Verse] | C G | Am D | [Chorus] | F | G |',
  ],
  ['insert before', typing('D', 'before', 3), '[Verse] | C G | Am | [Chorus] | D | F | G |'],
  ['insert after', typing('D', 'after', 2), '[Verse] | C G | Am | D | [Chorus] | F | G |'],
  ['duplicate', at(3, duplicateChord), '[Verse] | C G | Am | [Chorus] | F | F | G |'],
  ['remove', at(3, removeChord), '[Verse] | C G | Am | [Chorus] | G |'],
  ['move on', moveChord(3, 4), '[Verse] | C G | Am | [Chorus] | G | F |'],
  ['move back', moveChord(4, 3), '[Verse] | C G | Am | [Chorus] | G | F |'],
  ['three beats a bar', setBeatsPerBar(3), '[Verse] | C G | Am | [Chorus] | F | G |'],
])('%s leaves the sections and bars in place', (_, edit, expected) => {
  expect(bars(songOf(SONG, edit))).toBe(expected);
});

test("an empty song takes a sheet's details, and one with chords keeps its own", () => {
  const sheet = '{title: Waltz}\n{capo: 2}\n{tempo: 120}\n{time: 3/4}\n[G]la';
  expect(songOf(sheet)).toMatchObject({ name: 'Waltz', capo: 2, tempoBpm: 120, beatsPerBar: 3 });
  expect(songOf('C', typing(sheet))).toMatchObject({
    name: 'Untitled',
    capo: 0,
    tempoBpm: 80,
  });
});

test('editing as text keeps the shapes and pins of chords that stay or move', () => {
  const song = songOf('C Am F Am G', pin(3, '577555'), pin(0, 'x35553'));
  expect(
    edited(
      song,
      rewriting((text) => text),
    ),
  ).toBe(song);
  expect(summary(edited(song, typing('D F A- G C', 'rewrite')))).toEqual([
    'D x57775',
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
  });
  const sameSound = edited(song, moveCapo(3, 'sound'));
  expect([bars(sameSound), songKeys(sameSound)]).toEqual([
    '| C | G | Am | F |',
    { written: 'C', sounding: 'Eb' },
  ]);
  const sameShapes = edited(song, moveCapo(-1, 'shapes'));
  expect([stepsOf(sameShapes), songKeys(sameShapes).sounding]).toEqual([stepsOf(song), 'D']);
});

test('a chord from the Chords tab sounds the same in a song, on the same frets if it can', () => {
  const place = (name, frets, capo, songCapo) => {
    const shown = { name, voicing: voicingOf(shape(frets)), pitches: STANDARD, capo };
    const step = placeIn({ pitches: STANDARD, capo: songCapo }, shown, HAND);
    return `${described(step)}${step.isSubstitute ? ' instead' : ''}`;
  };
  expect(place('D', 'x32010', 2, 2)).toBe('C x32010');
  expect(place('D', 'x32010', 2, 0)).toBe('D xx0232 instead');
  expect(place('D', 'x57775', 0, 2)).toBe('C x35553 pinned');
});

test.each(['F9+', 'F7(9+)', 'H?'])('%s on a shape of F keeps its name and sound', (chordName) => {
  const song = songOf('C F G', (usual) => ({
    ...changeChords(usual, ({ name }) => name === 'F' && { name: chordName }),
    shapes: { ...usual.shapes, [chordName]: usual.shapes.F },
  }));
  expect(summary(edited(song, optimize()))[1]).toBe(`${chordName} 133211`);
  const dadgad = [38, 45, 50, 55, 57, 62];
  const [, step] = stepsOf(edited(song, revoice({ id: 'dadgad', pitches: dadgad })));
  expect([
    step.chordName,
    soundsChord(soundingPitches(step.voicing.frets, dadgad), chord('F')),
  ]).toEqual([chordName, true]);
  expect(summary(edited(song, transpose(2)))[1]).toBe('G 320003');
});

test('search finds every word, in the name or the chords, however it is typed', () => {
  const listings = [
    ['Café Blues', 'A7 D7'],
    ['Don’t', 'C G'],
  ].map(([name, chords]) => listingOf({ ...songOf(chords), name }));
  const found = (search) => findSongs(listings, search).rows.map(({ name }) => name);
  expect([' CAFE\u00a0a7', "don't", 'cafe g', ''].map(found)).toEqual([
    ['Café Blues'],
    ['Don’t'],
    [],
    ['Café Blues', 'Don’t'],
  ]);
});

test('new chords, transposing and re-voicing keep to the style', () => {
  const song = songOf('Am Dm', restyle('barre'));
  const added = edited(song, typing('E Am'));
  expect(stepsOf(added).slice(0, 2)).toEqual(stepsOf(song));
  expect(stepsOf(added)[3].voicing.frets).toEqual(stepsOf(song)[0].voicing.frets);
  for (const result of [
    added,
    edited(song, transpose(-5)),
    edited(song, revoice({ id: 'open-g', pitches: [38, 43, 50, 55, 59, 62] })),
  ])
    expect(stepsOf(result).flatMap(({ voicing }) => voicing.frets)).not.toContain(0);
});

describe('a choice of shape', () => {
  const choose = (scope) =>
    songOf(
      'G C G',
      pin(0, '355433'),
      at(0, (id) => setScope(id, scope)),
      optimize(),
    );

  test.each([
    ['everywhere', ['G 355433 pinned', 'C x35553', 'G 355433 pinned']],
    ['here', ['G 355433 pinned', 'C x32010', 'G 320003']],
  ])('for %s pins the chords that it reaches, and is taken back at once', (scope, shapes) => {
    expect(summary(choose(scope))).toEqual(shapes);
    expect(summary(edited(choose(scope), at(0, unpin), optimize()))).toEqual(
      summary(songOf('G C G')),
    );
  });

  test('is kept through Optimize when it is voicing 1, in a song of barres', () => {
    const open = at(2, (id) => chooseShape(id, 'C', voicingOf(shape('x32010'))));
    expect(summary(songOf('C F C', restyle('barre'), open, optimize()))[2]).toBe('C x32010 pinned');
  });

  test('outlives the step that it was made on', () => {
    expect(summary(edited(choose('everywhere'), at(0, removeChord), optimize()))[1]).toBe(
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
    optimize(),
    restyle('closest'),
    transpose(2),
    typing(`${text}\n| A |`, 'rewrite'),
  ])
    expect(stepsOf(edited(song, edit))[0].voicing.fingers).toEqual(fingered.fingers);
});

describe('the words', () => {
  const song = songOf('Oh [G]say, a[C]long the [D]way\n[Em]home');
  const sung = (edit) =>
    writeChart(toChart(edited(song, edit)))
      .split('\n\n')
      .at(-1)
      .trim();

  test.each([
    ['removing a chord', at(1, removeChord), 'Oh [G]say, along the [D]way\n[Em]home'],
    ['removing the first', at(0, removeChord), 'Oh say, a[C]long the [D]way\n[Em]home'],
    ['replacing', typing('Am', 'replace', 1), 'Oh [G]say, a[Am]long the [D]way\n[Em]home'],
    ['inserting', typing('Am', 'after', 2), 'Oh [G]say, a[C]long the [D]way[Am]\n[Em]home'],
    ['moving', moveChord(0, 3), 'Oh [C]say, a[D]long the [Em]way\n[G]home'],
    ['transposing', transpose(2), 'Oh [A]say, a[D]long the [E]way\n[F#m]home'],
  ])('stay as they are sung after %s', (_, edit, text) => {
    expect(sung(edit)).toBe(text);
  });
});

describe('what the player chose stays chosen', () => {
  const pins = (song) => stepsOf(song).flatMap(({ pinned }, position) => (pinned ? position : []));
  const pinAll = (...positions) => positions.map((position) => scoped(position, 'here'));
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
    expect(pins(edited(song, typing(after.join('\n'), 'rewrite')))).toEqual(expected);
  });

  test.each([
    [1, '| C | G7 | C | F |'],
    [2, '| C | Dm7 | C | F |'],
    [3, '| C | Dm7 G7 | F |'],
  ])('removing chord %d leaves the others in their bars', (position, expected) => {
    expect(bars(songOf('| C | Dm7 G7 | C | F |', at(position, removeChord)))).toBe(expected);
  });

  test('Replace takes a length that is typed, and otherwise keeps the old one', () => {
    const beats = (text) => stepsOf(songOf('| C | G |', typing(text, 'replace')))[0].beats;
    expect(['A7:2', 'A7'].map(beats)).toEqual([2, 4]);
  });

  test('Optimize leaves a step its shape when no other fits the limits', () => {
    const dropD = { id: 'drop-d', pitches: [38, 45, 50, 55, 59, 64] };
    const song = { ...songOf('F7alt/Gb', revoice(dropD)), capo: 9 };
    const steps = stepsOf(optimize()(song, { ...HAND, maxFret: 12 }));
    expect([!!steps[0].voicing, steps]).toEqual([true, stepsOf(song)]);
  });

  test('search finds the ninth different chord', () => {
    expect(findSongs([listingOf(songOf('C D E F G A B Am F#m7'))], 'f#m7').rows).toHaveLength(1);
  });
});

describe('a choice for the whole song', () => {
  const chosen = [pin(0, 'x35553'), scoped(0, 'everywhere')];
  const C = 'C x35553 pinned';
  const onlyCs = (song) => summary(song).filter((step) => step.startsWith('C '));

  test.each([
    ['another shape only here', pin(0, '8-10-10-9-8-8'), ['C 8-10-10-9-8-8 pinned', C, C]],
    ['removing the chord that it was made on', at(0, removeChord), [C, C]],
    ['Closest', restyle('closest'), [C, C, C]],
  ])('holds through %s', (_, edit, shapes) => {
    expect(onlyCs(songOf('C G C Am C F', ...chosen, edit, optimize()))).toEqual(shapes);
  });

  test('that is made twice is no edit', () => {
    const song = songOf('C G C', ...chosen);
    expect(edited(song, scoped(2, 'everywhere'))).toBe(song);
  });
});

describe('Edit as text', () => {
  test('keeps the capo, beats and shapes under pasted words', () => {
    const song = songOf('Capo 2\n| C G | Am:1 F:3 |', pin(2, '577555'));
    const pasted = edited(song, typing('C     G\nHello there\nAm    F\nHello again', 'rewrite'));
    expect([pasted.capo, stepsOf(pasted)]).toEqual([2, stepsOf(song)]);
    expect(pasted.sections[0].lines.map(({ words }) => words)).toEqual([
      'Hello there',
      'Hello again',
    ]);
  });

  test('keeps the beats and pins of a repeat that the pasted sheet writes out', () => {
    const song = songOf(
      '[Chorus]\n| C G |\n[Verse]\n| Am F |\n[Chorus]',
      pin(0, 'x35553'),
      scoped(0, 'here'),
    );
    const chorus = '[Chorus]\n[C]hello [G]there\n';
    const pasted = edited(song, typing(`${chorus}[Verse]\nAm F\n${chorus}`, 'rewrite'));
    const played = (one) =>
      stepsOf(one).map((step) => [step.id, step.bar, step.beats, described(step)]);
    expect(played(pasted)).toEqual(played(song));
  });

  test('that changes nothing keeps the blank lines of the notes', () => {
    const song = { ...songOf('C'), notes: 'Slowly\n\nThen faster' };
    expect(
      edited(
        song,
        rewriting((text) => text),
      ),
    ).toBe(song);
  });

  test('lists a bracket that is not closed', () => {
    const song = songOf('[C]one [Gm7b5]two');
    const { text, memory } = textOf(song);
    const typed = { purpose: { kind: 'rewrite' }, text: text.replace('b5]', 'b5 '), memory };
    expect(readTyped(song, typed).unread).toMatchObject([
      { token: expect.stringContaining('[Gm7b5') },
    ]);
  });

  test.each([
    ['{time: 4/4}', '{time: 3/4}', setBeatsPerBar(3)],
    ['{time: 4/4}', '{time: 4/4}\n{x_style: barre}', restyle('barre')],
  ])('changing %j to %j does what its control does', (from, to, edit) => {
    const song = songOf('| C / / G | Am:6 F:2 |\n[C:2]one [G:2]two [D]three');
    expect(
      edited(
        song,
        rewriting((text) => text.replace(from, to)),
      ),
    ).toEqual(edited(song, edit));
  });
});

test("removing a section's only chord leaves the section, with its words", () => {
  const song = songOf('[Verse]\n[G]one two\n[Chorus]\n[C]three four', at(0, removeChord));
  expect(song.sections.map(({ name, lines }) => [name, lines.map(({ words }) => words)])).toEqual([
    ['Verse', ['one two']],
    ['Chorus', ['three four']],
  ]);
});

test.each([
  [at(1, duplicateChord), '| Dm7 Db7 Db7 | Em7 A7 |'],
  [typing('Ab7 G7', 'replace', 1), '| Dm7 Ab7 G7 | Em7 A7 |'],
])('a chord that joins a shared bar takes its beats from that bar', (edit, expected) => {
  expect(bars(songOf('| Dm7 Db7 | Em7 A7 |', edit))).toBe(expected);
});

test('words that replace a chord take its place among the bars', () => {
  expect(bars(songOf('| C | G | D |', typing('[F]la la', 'replace', 1)))).toBe(
    '| C | [F]la la | D |',
  );
});

test('a repeat that is typed in two goes starts at its own mark', () => {
  const song = songOf('| C | D |', typing('|: F | G |'), typing('| Em | Am :|'));
  expect(namesOf(song).join(' ')).toBe('C D F G Em Am F G Em Am');
});

test('a top note stays where a shape can have it, however far the song is moved', () => {
  const song = songOf('{x_top: E5}\n| C |');
  const tops = [11, -11].map(
    (shift) => stepsOf(edited(song, ...Array(12).fill(transpose(shift))))[0].top,
  );
  expect(tops).toEqual([76, 52]);
});

describe('a copy of a section', () => {
  const twice = (...edits) =>
    songOf(
      '[Verse]\n[C:2]one [G:2]two\n[Am]three [F]four',
      ...edits,
      (song) => repeatPass(song.order[0].id)(song),
      (song) => detachPass(song.order[1].id)(song),
    );

  test('is timed by its own bars', () => {
    const song = edited(
      twice(),
      at(0, (id) => setBeats(id, 1)),
    );
    const [original, copy] = song.sections.map((section, place) =>
      stepsOf(
        edited({ ...song, sections: [section], order: [song.order[place]] }, setBeatsPerBar(2)),
      ),
    );
    const beats = (steps) => steps.map((step) => step.beats);
    expect(beats(stepsOf(edited(song, setBeatsPerBar(2))))).toEqual(beats([...original, ...copy]));
  });

  test('has pins of its own to lose', () => {
    const song = twice(scoped(0, 'here'));
    expect(pinsLost(song, edited(song, at(4, removeChord)))).toBe(1);
  });
});

test.each([
  ['sliding', transpose(2), 0],
  ['becoming a chord that has its own pin', typing('C', 'replace', 1), 1],
  ['another tuning', revoice({ id: 'dadgad', pitches: [38, 45, 50, 55, 57, 62] }), 2],
])('the pins that are lost by %s are counted', (_, edit, count) => {
  const song = songOf('C G', pin(0, 'x35553'), pin(1, '355433'));
  expect(pinsLost(song, edited(song, edit))).toBe(count);
});
