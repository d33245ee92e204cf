import fc from 'fast-check';
import { SAVED_FORMS } from '../../../../jest/savedForms';
import { chord, readTable, STANDARD } from '../../../../scripts/accuracy/cases';
import { chordKey, formatShape, passesOf, piecesOf, readChart, readSheet, stepsOf } from '..';

const keyOf = (name) => chordKey(chord(name));
const changes = (names) => names.filter((name, at) => name !== names[at - 1]);
const read = (text, options) => {
  const result = readSheet(text, options);
  if (!result.ok) throw new Error(result.error);
  return result;
};
const names = (text) =>
  readChart(text)
    .chart.steps.map(({ name, section }) => `${section ? `${section}: ` : ''}${name}`)
    .join(' ');
function drawn(line) {
  if (line.kind === 'bars')
    return line.bars.map((bar) => bar.map(({ name }) => name).join('+')).join(' ');
  if (line.kind !== 'sung') return `<${line.kind}${line.text ? ` ${line.text}` : ''}>`;
  return piecesOf(line)
    .map(({ chord, text }) => (chord ? `[${chord.name}]` : '') + text)
    .join('');
}
/** The song as it is played, with a slash for each line end. A section that comes again is `Chorus again`. */
const sung = (text, options) =>
  passesOf(read(text, options).chart)
    .map(({ section: { name, lines }, isRepeat }) =>
      isRepeat ? `${name} again` : (name && `${name}: `) + lines.map(drawn).join(' / '),
    )
    .join(' / ');

describe.each(SAVED_FORMS)('%s', (_, saved) => {
  test.each(readTable('cases/sheet-forms.tsv'))('%s is %s', (text, chords, details) => {
    const result = readChart(saved(text.replace(/\\n/g, '\n')));
    if (chords === 'refused') return expect(result.ok).toBe(false);
    const { chart, unread } = result;
    const steps = chart.steps.filter(({ name }) => name);
    const wanted = chords.split(' ').map((step) => step.split(':'));
    if (chords.includes(':'))
      expect(steps.map(({ name, beats }) => [keyOf(name), beats])).toEqual(
        wanted.map(([name, beats]) => [keyOf(name), Number(beats)]),
      );
    else
      expect(changes(steps.map(({ name }) => keyOf(name)))).toEqual(
        changes(wanted.map(([name]) => keyOf(name))),
      );
    expect({
      unread: unread.map(({ token }) => token).join(' '),
      capo: String(chart.capo),
      title: chart.title ?? '',
      tuning: chart.pitches?.join('-'),
      shapes: steps.flatMap(({ shape }) => (shape ? formatShape(shape.frets) : [])).join(' '),
      sections: steps.flatMap(({ section }) => section ?? []).join(' ¦ '),
      words: steps.map(({ words }) => words?.trim()).join(' ¦ '),
    }).toMatchObject({
      unread: '',
      ...Object.fromEntries(
        details
          .split('; ')
          .filter(Boolean)
          .map((pair) => pair.split('=')),
      ),
    });
  });
});

test.each([
  ['   G       C\nOh paper boats', 'Oh [G]paper bo[C]ats'],
  ['G\tC\tD\n👩‍🎤 café  go', '[G]👩‍🎤 café [C]go[D]'],
  [
    '[Intro]\nG D\n[Verse]\nA[G]way we\ngo\n| C | D |\n[Em]home',
    'Intro: G D / Verse: A[G]way we / go / C D / [Em]home',
  ],
  ['[G]One [C]two x2', '[G]One [C]two / [G]One [C]two'],
  [
    '[Chorus]\n[G]Row [C]home\n[Verse]\n[D]Wait\nRepeat Chorus',
    'Chorus: [G]Row [C]home / Verse: [D]Wait / Chorus again',
  ],
  [
    '[Verse 1]\nOh [G]paper [C]boats\n[D]drift\n[Verse 2]\nMy copper kites\nfall\nslowly',
    'Verse 1: Oh [G]paper [C]boats / [D]drift / Verse 2: My [G]copper [C]kites / [D]fall / slowly',
  ],
  ['[G]One\n{soc}\n[C]Two\n{eoc}\nThree', '[G]One / Chorus: [C]Two / Verse: [G]Three'],
  ['[G]One\n[Bridge]\nAway', '[G]One / Bridge: Away'],
  ['[G]One\n[Bridge]\nSpoken', '[G]One / Bridge: <cue Spoken>'],
  ['G Dxyz C\nLamps', '[G]Lamps[C] / <cue G Dxyz C>'],
  ['Lamps are lit\n\nBoats come home', 'Lamps are lit / <gap> / Boats come home'],
  ['[G]One\n[Solo]\n[Outro]\nD', '[G]One / Solo:  / Outro: D'],
  ['[Riff]\ne|--0--3--|\n[Verse]\nG\n[Riff]', 'Riff: <tab e|--0--3--|> / Verse: G / Riff again'],
  [
    '[G]One\n{sot}\n  let  ring\n\ne|-0-|\n{eot}',
    '[G]One / <tab   let  ring> / <gap> / <tab e|-0-|>',
  ],
  [
    '{c: top}\n[G]One [*softly]two\n{c: build}\n[*all][C]Three',
    '[G]One two / <cue softly> / <cue build> / <cue all> / [C]Three',
  ],
  [
    '[Chorus]\nC\n[Verse]\nG\n[Chorus] (quietly)',
    'Chorus: C / Verse: G / Chorus again / <cue (quietly)>',
  ],
  ['[Chorus]\nC\n[Verse]\nG\n[Chorus]\nC', 'Chorus: C / Verse: G / Chorus: C'],
  [
    '[Verse 1]\nC\n[Verse 2]\nG\nRepeat Verse 1\n[Verse 3]',
    'Verse 1: C / Verse 2: G / Verse 1 again / Verse 3: G',
  ],
  ['[Chorus]\nC\n[Chorus]\nx2', 'Chorus: C / Chorus again / Chorus again'],
  ['|: C | Am | F |1. G :|2. C |', 'C Am F G / C Am F C'],
  ['| C G | Am |\n| / | D:2 | E |', 'C+G / Am D E'],
  ['|: F | G |', '<cue |:> / F G'],
  ['[Verse]\n|: C |\n[Chorus]\n| G :|', 'Verse: C / Chorus: G / Verse: C / Chorus: G'],
  ['G\nAnd then I said:\nC\nGo', '[G]And then I said: / [C]Go'],
  ['[G]One \\\n  [C]caf\\u00e9 [laughs]', '[G]One [C]café [laughs]'],
  ['LA    MI\nla la la\nRE\nTempo fa', '[A]la la [E]la / [D]Tempo fa'],
])('%j is sung as %s', (text, expected) => {
  expect(sung(text)).toBe(expected);
});

test.each([
  ['|: C |1,2. G :|3. F |', 'C G C G C F'],
  ['|: C |1 G :|2 D :|3 F |', 'C G C D C F'],
  ['{c: Chorus}\n{soc}\n[C]a\n{eoc}\n{c: Chorus}\n{soc}\n[G]b\n{eoc}', 'Chorus: C Chorus: G'],
  ['{soc: Refrén}\n[C]a\n{eoc}\n[D]b\n{chorus}', 'Refrén: C Verse: D Refrén: C'],
  ['{transpose: 2}\n[C]a\n{transpose: -3}\n[C]b\n{transpose}\n[C]c', 'D B D'],
  ['{sov}\n[D]a [G]b [A]c\n{eov}\n{sov}\n[^]a [Em]b [^]c\n{eov}', 'Verse: D G A Verse: D Em A'],
  ['{start_of_verse cc="D G"}\n[^]a [^]b\n{eov}', 'Verse: D G'],
  [
    '{sog 1+4x2+4}\n|: C . | % . :| repeat 3 times\nCoda | D | G |.\n{eog}',
    'C C C C C C Coda: D G',
  ],
  ['{soc-piano}\n[C]a\n{eoc}\n{soc-piano!}\n[G]b\n{eoc}', 'Chorus: G'],
  ['{start_of_ly}\nc4 d e\n{end_of_ly}\nG', 'G'],
  ['G(////)Em7(/)C', 'G Em7 C'],
  ['[G]a [dm]b', 'G Dm'],
  ['Do Re- Sol7/Si Fa7+', 'C Dm G7/B Fmaj7'],
  ['[Asus4]a [Assus4]b [fis7]c [D/Fis]d [B]e', 'Asus4 Absus4 F#m7 D/F# Bb'],
])('%j plays %s', (text, expected) => {
  expect(names(text)).toBe(expected);
});

test('a 32-bar tune with two endings plays 32 bars', () => {
  const tune = `|: ${'C | '.repeat(6)}|1. D | G :|2. G | C |\n| ${'F | '.repeat(16)}`;
  expect(stepsOf(read(tune).chart).at(-1).bar).toBe(31);
});

test.each([
  ['| % | F7 |', 'G F7'],
  ['| / F |', 'G+F'],
  ['| D :|', 'D / C G / D'],
  ['[Verse]', 'Verse again'],
])('%j goes on from the song as %s', (line, expected) => {
  expect(sung(line, { before: readChart('Am\n[Verse]\nC G').chart })).toBe(
    `Am / Verse: C G / ${expected}`,
  );
});

test('a repeat that one line opens is closed by a later one', () => {
  const before = readChart('C D\n|: F | G |').chart;
  expect(sung('| Em | Am :|', { before })).toBe('C D / F G / Em Am / F G / Em Am');
});

test('a line that follows a repeated section leaves its earlier times alone', () => {
  const before = readChart('[Chorus] x2\nC').chart;
  expect(sung('G', { before })).toBe('Chorus: C / Chorus again / G');
});

test('a detail or a heading is accepted alone', () => {
  expect(read('Capo 2').chart).toMatchObject({ capo: 2, sections: [] });
  expect(read('[Verse]').chart.sections).toMatchObject([{ name: 'Verse', lines: [] }]);
});

test.each([
  ['[C]Lamps [Gm7b5are lit\n[D]now', '[Gm7b5are'],
  ['[C]Lamps Gm7b5]are lit\n[D]now', 'Gm7b5]'],
  ['[C]Lamps [laughs] \\[Gone\n[D]now', undefined],
])('the slip in %j is listed as %s', (text, token) => {
  expect(read(text).unread.map((unread) => unread.token)[0]).toBe(token);
});

test('a B that could be either note is asked about, and the answer holds', () => {
  const text = '[Dmi]One [B]two [F]three';
  expect([read(text).isUnsure, names(text), sung(text, { notation: 'letters' })]).toEqual([
    true,
    'Dm Bb F',
    '[Dmi]One [B]two [F]three',
  ]);
});

test.each([
  ['Tuning: DADGAD', { pitches: [38, 45, 50, 55, 57, 62] }],
  ['Tuning:\nD G D G B D', { pitches: [38, 43, 50, 55, 59, 62] }],
  ['Open D tuning', { pitches: [38, 45, 50, 54, 57, 62] }],
  ['Tuning: Eb Ab Db Gb Bb Eb', { pitches: STANDARD, capo: -1 }],
  ['Tune down half a step', { pitches: STANDARD, capo: -1 }],
  ['No capo', { capo: 0 }],
  ['{time: 6/8}\n{tempo: 60}', { tempo: 60 }],
  ['{time: 6/4}\n{tempo: 150}', { tempo: 50 }],
  [
    'Difficulty: easy\nKey: G\nBy a friend\n{artist: Nobody}',
    { notes: 'Difficulty: easy\nKey: G\nBy a friend', artist: 'Nobody' },
  ],
])('%j gives %j', (text, details) => {
  const { chart } = read(`${text}\n\nG D`);
  expect([chart, chart.title]).toMatchObject([details, undefined]);
});

test.each([
  ['{define: G 1 3 2 0 0 3 3}', '320033'],
  ['{define G 1 3 3 0 0 2 3}', '320033'],
  ['{define: G offset 3 frets 1 3 3 2 1 1}', '355433'],
  ['{define: X frets 3 x 0 0 3 3}\n{define: G copy X}', '3x0033'],
  ['{define: G copy G5}', '355xxx'],
  ['{define: G frets x 3 2 0 1 0}', 'x32010'],
])('%j gives G the shape %s', (text, frets) => {
  expect(formatShape(readChart(`${text}\n[G]la`).chart.steps[0].shape.frets)).toBe(frets);
});

test.each([
  ['| 1 | 4 | 5 | 6m |', 'Nashville'],
  ['[1]Paper [4]boats\n[b7]drift [5]home', 'Nashville'],
  ['irealb://Blues=Someone==Swing=F==1r34LbKcu7', 'iReal'],
])('%j is refused by name', (text, name) => {
  expect(readChart(text).error).toContain(name);
});

test('each line is listed as what it was taken for', () => {
  const text = 'by a friend\nCapo 2\nTempo: 999\n\n[Verse]\nG  D\nPaper boats\ne|--3--2--|';
  expect(
    read(text)
      .lines.map(({ kind }) => kind)
      .join(' '),
  ).toBe('note detail unread heading chords words tab');
});

test('whatever is not a chord, a heading or a detail is in the words, the cues, the notes or the unread list', () => {
  const forms = [
    '@',
    '@ @',
    'G @',
    'G D @ @',
    'G (@) D',
    'G D // @',
    '| G | @ |',
    '[G]@ [@] @',
    '[*@][C]',
    '{c: @}',
    '{artist: @}',
    '{@}',
    '# @',
    '@:',
    '@: @',
    'Chorus: @',
    '[Verse] @',
    '[@]',
    'Strum: @',
    'Chords:',
    'G D',
    '',
    '[Chorus]',
    '{soc}',
    '{eoc}',
    '{chorus}',
    '|: @',
    '@ :|',
    '{sog}\n| G | @\n{eog}',
  ];
  const check = (lines) => {
    let count = 0;
    const text = ['C', ...lines]
      .join('\n')
      .replace(
        /@/g,
        () => `zz${[...String(count++)].map((digit) => 'klmnopqrst'[digit]).join('')}z`,
      );
    const { chart, unread } = read(text);
    const kept = [
      chart.notes,
      chart.artist,
      ...chart.sections.flatMap(({ name, lines }) => [
        name,
        ...lines.map(({ words, text }) => words ?? text),
      ]),
      ...unread.map(({ token }) => token),
    ].join(' ');
    expect((text.match(/zz\w+z/g) ?? []).filter((word) => !kept.includes(word))).toEqual([]);
  };
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...forms), { minLength: 1, maxLength: 8 }), check),
    { numRuns: 3000 },
  );
});

test('a tuning in flats is not also kept as a note', () => {
  expect(read('{comment: Tuning: Eb Ab Db Gb Bb Eb}\n[G]la').chart.notes).toBeUndefined();
});
