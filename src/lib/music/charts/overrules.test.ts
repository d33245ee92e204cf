import fc from 'fast-check';
import { hasDoubt, OVERRULES, readSheet, writeChart } from '..';
import { passesOf } from '../song/body';

const read = (text, overrules) => {
  const result = readSheet(text, { overrules });
  if (!result.ok) throw new Error(result.error);
  return result;
};
const kinds = (text, overrules) =>
  read(text, overrules)
    .lines.map(({ kind, doubt }) => (doubt ? `${kind}?${doubt}` : kind))
    .join(' ');

test.each([
  ['G  D\nLamps are lit\nA\nBoats come home', {}, 'chords words chords words'],
  ['G  D\nA\n\nC\nHome', {}, 'chords chords?words chords words'],
  ['G  D\nA\n\nC\nHome', { 2: 'words' }, 'chords words chords words'],
  ['G  D\nA\n\nC\nHome', { 2: 'chords' }, 'chords chords chords words'],
  ['G  D\nLamps\n\nQuiet part\nC\nHome', { 4: 'heading' }, 'chords words heading chords words'],
  ['G\ne|--0--2--|\n----------\nD|2=====--2==|\n  H  P', {}, 'chords tab tab tab tab'],
  ['G\nLamps\n----------\nC\nHome', {}, 'chords words leftOut chords words'],
  ['Lamps are lit', {}, 'words'],
  ['Hallelujah', {}, 'words'],
  ['Am I blue', {}, 'words'],
  ['Am F', { 1: 'words' }, 'words'],
])('%j with %j is %s', (text, overrules, expected) => {
  expect(kinds(text, overrules)).toBe(expected);
});

test('chords take a line that is overruled to be words, and show over its syllables', () => {
  const text = 'G  D\nA\n\nC\nHome';
  const overruled = read(text, { 2: 'words' });
  expect([hasDoubt(read(text)), hasDoubt(overruled)]).toEqual([true, false]);
  expect(overruled.lines[1].pieces).toEqual([
    { chord: 'G', text: 'A' },
    { chord: 'D', text: '' },
  ]);
});

test('a line that is not chords is no evidence of a notation', () => {
  const text = 'E  B\nLamps\nH7\nHome';
  const names = (overrules) =>
    read(text, overrules).lines.flatMap(({ pieces = [] }) => pieces.map(({ chord }) => chord));
  expect([names(), names({ 3: 'cue' })]).toEqual([
    ['E', 'Bb', 'B7'],
    ['E', 'B'],
  ]);
});

test.each([
  ['F Dm\nB C', true],
  ['F Dm\nB7 Em', false],
  ['F Dm\nB Bm', false],
  ['F Dm B C\n', false],
])('whether the B of %j is asked about: %s', (text, isAsked) => {
  expect(read(text).isUnsure).toBe(isAsked);
});

test('a # comment keeps its mark, in the notes and in our text', () => {
  const { chart } = read('[G]Lamps\n# from a friend\n[C]Home');
  expect(chart.notes).toBe('# from a friend');
  expect(writeChart(chart)).toContain('\n# from a friend\n');
});

/** What only tells the reader what follows, and so is not the song's own text. */
const SYNTAX = /^(?:\{(?:c|title|artist):|\{(?:[se]o[ctg]|chorus|\w+_of_abc)\}|Title:|Capo)/gm;
const lettersOf = (text) => text.toLowerCase().match(/\p{L}/gu) ?? [];

/** The text in a value, without its field names, ids and kinds, whose letters would hide a loss. */
const textIn = (value) =>
  value && typeof value === 'object'
    ? Object.entries(value)
        .map(([key, part]) => (/^(?:id|kind|order|doubt|overrule)$/.test(key) ? '' : textIn(part)))
        .join(' ')
    : typeof value === 'string'
      ? value
      : '';

function lostLetters(text, kept) {
  const left = lettersOf(kept);
  return lettersOf(text).filter(
    (letter) => !(left.includes(letter) && left.splice(left.indexOf(letter), 1)),
  );
}

test('every letter is in the song or on a line that is listed as left out, however lines are overruled', () => {
  const forms = [
    ...['@', '@ @', 'G @', 'G D @ @', 'G (@) D', 'G(@) D', 'G D // @', '| G | @ |', 'G D', 'A', ''],
    ...['[G]@ [@] @', '[*@][C]', '[C] @', '[G@7]@', '(@)', 'Repeat @', '@ by @', '|: @', '@ :|'],
    ...['@:', '@: @', 'Chorus: @', '[Verse] @', '[@]', '[Chorus]', '[A]', 'Strum: @', 'Chords:'],
    ...['{c: @}', '{title: @}', '{artist: @}', '{@}', '# @', '{soc}', '{eoc}', '{chorus}'],
    ...['{sot}', '{eot}', '{sog}', '{eog}', '{start_of_abc}', '{end_of_abc}', 'e|--0--2--| @'],
    ...['--------', 'Title: @', 'Key: @', 'Capo 2 @', '山川 @', 'D.C. @'],
  ];
  const line = fc.tuple(
    fc.constantFrom(...forms),
    fc.option(fc.constantFrom(...OVERRULES), { freq: 2 }),
  );
  const check = (drawn) => {
    let count = 0;
    const text = ['C', ...drawn.map(([form]) => form)]
      .join('\n')
      .replace(/@/g, () => `zz${String(count++).replace(/\d/g, (digit) => 'klmnopqrst'[digit])}z`);
    const overrules = Object.fromEntries(
      drawn.flatMap(([, kind], at) => (kind ? [[at + 2, kind]] : [])),
    );
    const { chart, lines } = read(text, overrules);
    const leftOut = lines.filter(({ kind }) => kind === 'leftOut' || kind === 'unread');
    // A section that is played again stands for each heading that recalls it.
    const recalled = passesOf(chart).flatMap(({ isRepeat, section }) =>
      isRepeat ? section.name : [],
    );
    // A title that is said twice is kept once.
    const echoes = lines.filter(({ kind }) => kind === 'title').map(() => chart.title);
    const kept = textIn([chart, recalled, echoes.slice(1), leftOut.map((line) => line.text)]);
    // So is a heading that `{soc}` says again.
    const own = text.replace(/(?<=\{soc\}[^]*)Chorus/g, '').replace(SYNTAX, '');
    expect(lostLetters(own, kept)).toEqual([]);
    expect((text.match(/zz[k-t]+z/g) ?? []).filter((word) => !kept.includes(word))).toEqual([]);
    expect(lines.filter(({ number, doubt }) => doubt && overrules[number])).toEqual([]);
  };
  fc.assert(fc.property(fc.array(line, { minLength: 1, maxLength: 8 }), check), {
    numRuns: 3000,
    seed: 28,
  });
});

test.each([
  ['{tempo: 240}', 'Tempo: 240'],
  ['{composer: Kim}', 'Composer: Kim'],
  ['{comment: Capo 2}', 'Capo 2'],
  ['{title: Lamps}', 'Lamps'],
  ['{start_of_verse: Slowly}', 'Slowly'],
])('%j as a note is %j', (line, notes) => {
  expect(read(`${line}\n[G]Lamps`, { 1: 'note' }).chart.notes).toBe(notes);
});
