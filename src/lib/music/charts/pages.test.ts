import { passesOf, readSheet, writeChart, writeChordPro } from '..';

const read = (text, options) => {
  const result = readSheet(text, options);
  if (!result.ok) throw new Error(result.error);
  return result;
};
const kinds = (text, options) =>
  read(text, options)
    .lines.map(({ kind, doubt }) => (doubt ? `${kind}?${doubt}` : kind))
    .join(' ');
const playedIn = (chart) =>
  passesOf(chart).map(({ section: { name, lines } }) => [
    name,
    ...lines.map(({ kind, words, chords = [] }) => [
      words ?? kind,
      ...chords.map((one) => one.name),
    ]),
  ]);

const SONG =
  '[Verse]\nG       C\nLamps are lit\n\n[Chorus]\nD      Em\nBoats come home\n\n[Verse 2]\nNets are dry\n\n[Chorus]';

describe('a whole web page', () => {
  test.each([
    'Harbour Lamps Chords by The Tide\n1,204 views\nAuthor kim [a] 85. Last edit on May 2\n\nChords\nG C D Em\nStrumming\nD DU UDU',
    'Home\nSign in\nSearch\n\nHarbour Lamps chords by The Tide\nCHORDS\nG\nC\nD\nEm\nSTRUMMING PATTERN\nD DU UDU\nAutoscroll',
    'Log in\nHarbour Lamps\nChords used:\nG C D Em\nShow diagrams\nStrum\nD-DU-UDU',
  ])('the header %j is not played', (header) => {
    const { chart, unread } = read(`${header}\n\n${SONG}`);
    expect(playedIn(chart)).toEqual(playedIn(read(SONG).chart));
    expect([chart.title, chart.strum, unread]).toEqual(['Harbour Lamps', 'D.DU.UDU', []]);
    expect(chart.notes).toMatch(/G\sC\sD\sEm/);
  });

  test.each([
    'X\nHelp us make the site better\nCreate correction\nPlease rate this tab',
    'Did you like it?\n12 comments\nLog in to reply\n\nOther songs\nHarbour Nights',
    'About us\nPrivacy policy\nTerms of use',
    'Back to top\n© 2020 Songs Ltd',
    'Print\n\nMore from The Tide',
  ])('the footer %j is notes, and the last chorus stays', (footer) => {
    const { chart } = read(`${SONG}\n\n${footer}`);
    expect(playedIn(chart)).toEqual(playedIn(read(SONG).chart));
    expect(chart.notes).toBe(footer.replace('\n\n', '\n'));
  });

  test('other text apart from a repeated heading is in doubt, and one tap makes it all notes', () => {
    const text = `${SONG}\n\nNach oben\nImpressum`;
    const { doubt, number } = read(text).lines.at(-2);
    const { chart } = read(text, { overrules: { [number]: doubt } });
    expect([playedIn(chart), chart.notes]).toEqual([
      playedIn(read(SONG).chart),
      'Nach oben\nImpressum',
    ]);
  });

  test('a guess that text below the song is not sung is in doubt', () => {
    expect(kinds('[G]Lamps\n\nPrint\nMore from The Tide')).toBe('words note?words note');
    expect(kinds('[G]Lamps\n\nA E\n\nNets are dry', { overrules: { 3: 'note' } })).toBe(
      'words note note?words',
    );
  });

  test('a verse after {chorus} is in no doubt', () => {
    const text = '{soc}\n[G]Lamps\n{eoc}\n{chorus}\n{chorus}\n\nNets are dry';
    expect(read(text).lines.at(-1)).toMatchObject({ kind: 'words', doubt: undefined });
  });

  test.each([
    'I read your comments in the sand\nThe tide came in\nAnd took them all\nAway',
    'I read the fine print',
    'I sign up for the war\nAnd never come home',
    'The tide came in\nI know three chords\nAnd sing them all\nTo you',
  ])('the last verse %j is still sung', (verse) => {
    expect(read(`G  C\nLamps are lit\n\n${verse}`).chart.notes).toBeUndefined();
  });

  test('our own ChordPro has no footer, though its words have no mark', () => {
    const { chart } = read('[G]Lamps\n\n{x_sung}\nPrint\n{x_sung}\nSign up and subscribe');
    expect(playedIn(read(writeChordPro(chart).replaceAll('{x_sung}\n', '')).chart)).toEqual(
      playedIn(chart),
    );
  });

  test('the lyric "Strum" above one that looks like strokes reads back', () => {
    const { chart } = read('[G]Lamps\n{x_sung}\nStrum\nDown down up');
    expect(playedIn(read(writeChart(chart)).chart)).toEqual(playedIn(chart));
  });

  test('chords that are spaced over words are played, though "Chords" is above them', () => {
    expect(kinds('Chords:\nG     C   D\nLamps are lit')).toBe('note chords words');
  });
});

test('a credit for the tablature does not replace the title above it', () => {
  expect(read(`Harbour Lamps\nGuitar tab by Kim\n\n${SONG}`).chart.title).toBe('Harbour Lamps');
});

test.each(['Harbour Lamps', 'Harbour Lamps\nThe Tide\nCapo 2'])(
  'the header %j of a sheet that joins a song is notes',
  (header) => {
    const { chart } = read(`${header}\n\n${SONG}`, { before: read('[G]Lamps').chart });
    expect(chart.notes).toBe(header.replace('\nCapo 2', ''));
  },
);

test('a line that the player calls a note is kept, and not played', () => {
  const { chart } = read('[G]Lamps\nAm F\n[C]Home', { overrules: { 2: 'note' } });
  expect([playedIn(chart), chart.notes]).toEqual([[['', ['Lamps', 'G'], ['Home', 'C']]], 'Am F']);
});

test.each([
  'Lamps are lit\nBoats come home\n\nNets are dry\nGulls go by\n\nThree chords more\nAnd we are done',
  'Lamps are lit\nBoats come home\nNets are dry\nGulls go by\n\nNight is long\nSo long\n\n[Bridge]\nAnd then',
])('calling any line of %j words changes nothing', (text) => {
  for (const { number } of read(text).lines.filter(({ kind }) => kind === 'words'))
    expect(kinds(text, { overrules: { [number]: 'words' } })).toBe(kinds(text));
});

test.each([
  ['Lamps are lit\nBoats come home\n\n[Bridge]\nCome back', 'words words heading words'],
  ['Lamps are lit\nBoats come home\n\n[Verse 2]\nCome back', 'words words heading words'],
  ['Lamps\nThe Tide\n\n[Verse 1]\nCome back', 'title?words note?words heading words'],
  ['Lamps\n\n[Verse 1]\nCome back', 'title heading words'],
  ['[Intro]\n| C | G |\n(fingerpick)', 'heading chords cue'],
  ['[Intro]\n| C | G |\n(like the record)', 'heading chords cue?words'],
  ['| F | C |\n(rit.)\n| G | C |', 'chords cue chords'],
  ['[G]Lamps\n(rit.)\n[C]Home', 'words cue?heading words'],
  [
    'Rit:\nG  C\nLa luna\nStrofa:\nD\nIl mare\n(rit.)',
    'heading chords words heading chords words heading',
  ],
  ['[G]Lamps\n(stop)\n(drums in)\n(slow down)\n[C]Home', 'words cue cue cue words'],
  ['[G]Lamps\n(hold me now)\n(all in)\n[C]Home', 'words words words words'],
  ['G  C\n(slow down)', 'chords cue?words'],
  ['G  C\nHere I am\nam\n\nD\nHome', 'chords words words chords words'],
  ['[G]Lamps\nStrum', 'words words'],
  ['G  C\nStrumming\nD\nHome', 'chords words chords words'],
  ['Home', 'words?chords'],
  ['Bad', 'words?chords'],
  ['Oh', 'words?chords'],
  ['Дом', 'words?chords'],
])('%j is %s', (text, expected) => expect(kinds(text)).toBe(expected));

test.each(['Gsu', 'Cau', 'Amn', 'Dmm', 'X'])('%j is still a mistyped chord', (text) => {
  expect(readSheet(text).ok).toBe(false);
});

test.each([
  ['Little riff for the end\ne|--0--2--|\nB|--1--3--|', 'cue?words tab tab'],
  ['(softly)\nG C D', 'cue chords'],
  ['Slowly now\nG C D', 'cue?words chords'],
  ['Nets are dry\n[G]Gulls go by', 'words?cue words'],
  ['Nets are dry\nGulls go by\n\n[Bridge]\nG C', 'words?cue words?cue heading chords'],
])('added to a song, %j stays in place as %s', (text, expected) => {
  const before = read('[G]Lamps').chart;
  expect([kinds(text, { before }), read(text, { before }).chart.notes]).toEqual([
    expected,
    undefined,
  ]);
});
