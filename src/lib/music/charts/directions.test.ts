import { hasDoubt, passesOf, readChart, readSheet, writeChart, writeChordPro } from '..';
import { STANDARD_TUNING } from '../notes';

const played = (text) =>
  readChart(text)
    .chart.steps.map(({ name }) => name)
    .join(' ');
const SONG = '[Verse 1]\nG\nLamps\n[Refrain]\nC\nBoats\n[Bridge]\nAm\nNets\n\n';

test.each([
  ['Repeat Refrain twice', 'C C'],
  ['Repeat Refrain 3 times', 'C C C'],
  ['Repeat Refrain and fade', 'C'],
  ['Refrain wiederholen', 'C'],
  ['Répéter le refrain', 'C'],
  ['Herhaal refrain', 'C'],
])('%j plays %s', (line, chords) => {
  expect(played(SONG + line)).toBe(`G C Am ${chords}`);
});

test('a recall of two sections says that only the first is played', () => {
  const text = `${SONG}Repeat Verse 1 and Refrain`;
  expect([played(text), hasDoubt(readSheet(text))]).toEqual(['G C Am G', true]);
});

test('the C of a playing order is the chorus, though a coda is written first', () => {
  expect(played('Flow: C Coda C\n\nCoda:\n[F]Nets\nChorus:\n[C]Boats')).toBe('C F C');
});

test.each(['Capotraste na 2ª casa', 'Cejilla en el traste 2', 'Kapodastr 2', 'Capo op fret 2'])(
  '%j is the capo, not the title',
  (line) => {
    const { capo, title } = readSheet(`${line}\nG  C\nLamps are lit`).chart;
    expect([capo, title]).toEqual([2, undefined]);
  },
);

test('a last verse that only mentions chords is a doubt, and can be sung again', () => {
  const text = 'G  C\nLamps are lit\n\nThree chords and a boat\nare all I have';
  const kinds = (overrules) => readSheet(text, { overrules }).lines.map(({ kind }) => kind);
  expect(readSheet(text).lines[2].doubt).toBe('words');
  expect(kinds({ 4: 'words' })).toEqual(['chords', 'words', 'words', 'words']);
});

test('a recall that stands under chords may be their words', () => {
  expect(readSheet(`${SONG}D\nBack to the bridge`).lines.at(-1).doubt).toBe('words');
});

test('a list of shapes is not played, though its label is in round brackets', () => {
  expect(played('(Chords used)\nA (x0)\nE (0)\n\nG  C\nLamps are lit')).toBe('G C');
});

test.each([
  ['[Chorus] x2 (softly)\n[C]Boats', 'C C'],
  ['[Chorus] (last line x2)\n[C]Boats', 'C'],
  ['Chorus: Twice, [C]boats', 'C'],
])('the count in %j plays %s', (text, chords) => {
  expect(played(text)).toBe(chords);
});

test.each([
  ['[G]Lamps\n{comment: rit.}\n[C]Boats', { kind: 'cue', doubt: 'heading' }],
  ['[G]Lamps\n{c: (rit.)}\n[C]Boats', { kind: 'cue' }],
  ['[G]Lamps\n{comment: Rit.}\n[C]Boats', { kind: 'heading' }],
  ['[Sol]Luci\n{comment: rit.}\n[Do]Barche', { kind: 'heading' }],
])('the comment in %j is %j', (text, line) => {
  expect(readSheet(text).lines[1]).toMatchObject(line);
});

test.each([
  '1st ending: Am :|\n2nd ending: F |',
  '1st ending: Am :|\n2nd ending: F',
  '1. Am :|\n2. F |',
  '1. Am :|\n2. F',
  '1) [Am] :|\n2) [F] |',
  '1. | Am :|\n2. | F |',
])('%j are two endings', (endings) => {
  const text = `|: C | G |\n${endings}`;
  expect([played(text), hasDoubt(readSheet(text))]).toEqual(['C G Am C G F', false]);
});

test('a numbered verse is not an ending', () => {
  expect(played('1. [C]Lamps are [G]lit :|')).toBe('C G C G');
});

test.each([
  ['Tune down a half step\nCapo 2', 1, { lowered: 1, capo: 2 }],
  ['Tune down a whole step\nCapo 2', 0, { lowered: 2, capo: 2 }],
  ['Tune down a half step', -1, undefined],
  ['Capo 2', 2, undefined],
])('%j is capo %i, and says so if it joined two things', (head, capo, loweredCapo) => {
  const read = readSheet(`${head}\n[G]Lamps`);
  expect([read.chart.capo, read.loweredCapo]).toEqual([capo, loweredCapo]);
});

const CHORUS = '[Chorus]\n[C]Boats\n[Verse]\n[G]Lamps\n';
/** Each pass after those two, with its cues. */
function passesAfter(text) {
  const passes = passesOf(readSheet(CHORUS + text).chart).slice(2);
  return passes.map(({ section: { name, lines } }) =>
    [name, ...lines.flatMap((line) => (line.kind === 'cue' ? line.text : []))].join(' / '),
  );
}

test.each([
  ['[Repeat Chorus (x2)]', 2, 'Chorus'],
  ['(Repeat Chorus (x2))', 2, 'Chorus'],
  ['Repeat Chorus (x2):', 2, 'Chorus'],
  ['[Repeat Chorus (softly)]', 1, 'Chorus (softly)'],
  ['Repeat Chorus (2x, last time slower)', 2, 'Chorus (last time slower)'],
  ['[Repeat Chorus (x2, softly)]', 2, 'Chorus (softly)'],
  ['[Repeat Chorus (softly)] x2', 2, 'Chorus (softly)'],
  ['[Chorus x3 - a cappella]', 3, 'Chorus (a cappella)'],
  ['Bridge (x2, softly)\n[Am]Nets', 2, 'Bridge / (softly)'],
  ['[Bridge (x2, softly)]\n[Am]Nets', 2, 'Bridge / (softly)'],
  ['Bridge (twice)\n[Am]Nets', 2, 'Bridge'],
])('%j is %i of %j', (text, times, pass) => {
  expect(passesAfter(text)).toEqual(Array(times).fill(pass));
});

test('brackets in the name of a repeated section are no remark', () => {
  const text = '[Chorus (final)]\n[D]Home\n[Repeat Chorus (final)]';
  expect(passesAfter(text)).toEqual(['Chorus (final)', 'Chorus (final)']);
  expect(writeChart(readSheet(CHORUS + text).chart)).toContain('[Repeat Chorus (final)]');
});

test('a lyric that goes to the bridge keeps its words', () => {
  const { lines } = readSheet('G   C\nTake me down\nTo the bridge (oh yeah)');
  expect(lines.map(({ kind }) => kind)).toEqual(['chords', 'words', 'words']);
});

test.each(['1.2.3.', '1.-3.', '1-3.', '1.–3.'])('the ending %s is played three times', (label) => {
  expect(played(`|: C |${label} Am :|4. F |`)).toBe('C Am C Am C Am C F');
});

test.each([
  ['| C | G | (x3, last time slow)', 'C G C G C G'],
  ['|: C | G :| (play 3 times)', 'C G C G C G'],
  ['|: C |\n1.-2. Am :|\n3. F', 'C Am C Am C F'],
  ['| C | G | (last bar x3)', 'C G'],
  ['|: [C]Walk me [G]home |1. [Am]now :|2. [F]please |', 'C G Am C G F'],
  ['1. | [C]Walk me | [G]home :|', 'C G C G'],
])('%j plays %s', (text, chords) => {
  expect(played(text)).toBe(chords);
});

test.each(['[Repeat Chorus]', '{chorus}', '[Chorus]', '[Bridge]\n[Am]Nets\n{chorus}'])(
  'a transposition above %j says that it leaves the repeat alone',
  (text) => {
    expect(readSheet(`${CHORUS}{transpose: 2}\n${text}`).unread).toMatchObject([
      { error: expect.stringContaining('stays in its key') },
    ]);
    expect(readSheet(`{transpose: 2}\n${CHORUS}${text}`).unread).toEqual([]);
  },
);

test.each(['Flat', 'Halt'])('the word %j is a title, and no B chord', (word) => {
  const text = `${word}\nKey: G\n\n[Verse]\nG C D`;
  expect([readSheet(text).chart.title, played(text)]).toEqual([word, 'G C D']);
});

test('ChordPro of our own that is pasted over the text keeps its tuning out of the notes', () => {
  const song = {
    ...readSheet('Tempo: 90\n[Verse]\n[G]one [C]two').chart,
    pitches: STANDARD_TUNING,
  };
  const memory = new Map();
  const own = { start: writeChart(song, memory), hasPaste: true, syllablesIn: () => [0] };
  expect(readSheet(writeChordPro(song), { memory, own }).chart.notes).toBeUndefined();
});

test('a count in the name of a repeated section is not played when it is read back', () => {
  const { chart } = readSheet(
    '{x_section: Chorus x2 (final)}\n[D]Home\n{x_again: 1 Chorus x2 (final)}',
  );
  expect(played(writeChart(chart))).toBe('D D');
});
