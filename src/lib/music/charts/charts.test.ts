import fc from 'fast-check';
import { chord, readTable } from '../../../../scripts/accuracy/cases';
import { chordKey, hasDoubt, readChart, readSheet, writeChart, writeChordPro } from '..';
import { cutAtBarLines } from '../song/bars';
import { sungLineOf, withoutLooseGaps } from '../song/lines';
import { chartSteps, renumbered } from './chartSteps';

const beatByBeat = (steps) =>
  steps.flatMap(({ name, beats }) => Array(beats * 2).fill(name && chordKey(chord(name))));
const stepsOf = (text) =>
  readChart(text)
    .chart.steps.map(
      ({ name, beats, section }) => `${section ? `[${section}] ` : ''}${name ?? 'N.C.'}:${beats}`,
    )
    .join(' ');

/** Repeats are written out, so their chords are no longer implied. */
const unmarked = ({ steps, ...song }) => ({
  ...song,
  steps: steps.map((step) => ({ ...step, implied: undefined })),
});

function expectToReadBack(chart) {
  for (const write of [writeChart, writeChordPro]) {
    const text = write(chart);
    const back = readChart(text);
    expect([text, back.error, back.unread]).toEqual([text, undefined, []]);
    expect([text, hasDoubt(readSheet(text))]).toEqual([text, false]);
    expect([text, unmarked(back.chart)]).toEqual([text, unmarked(chart)]);
  }
}

describe.each([
  ['as typed', (text) => text],
  [
    'with a BOM, CRLF and hard spaces',
    (text) => `\ufeff${text.replace(/\n/g, '\r\n').replace(/ /g, '\u00a0')}`,
  ],
])('%s', (_, saved) => {
  test.each(readTable('cases/charts.tsv'))('%s is %s', (text, steps, capo, unread) => {
    const result = readChart(saved(text.replace(/\\n/g, '\n')));
    const expected = steps.split(' ').map((step) => step.split(':'));
    expect(beatByBeat(result.chart.steps)).toEqual(
      beatByBeat(expected.map(([name, beats]) => ({ name: name === 'N.C.' ? null : name, beats }))),
    );
    expect(result.chart.capo).toBe(capo ? Number(capo) : undefined);
    expect(result.unread.map(({ token }) => token).join(' ')).toBe(unread);
  });
});

test.each([
  ['C7(b9,#11), A-7-D7 - (G) G->C', 'C7(b9,#11):4 A-7:4 D7:4 G:4 G:4 C:4'],
  ['G D let it ring out slowly\nC', 'G:4 D:4 C:4'],
  ['G C (x32013) D\nEm 022000 Am x02210\nC', 'G:4 C:4 D:4 C:4'],
  ['C G\n(repeat 2 times)', 'C:4 G:4 C:4 G:4'],
  ['am-f-c', 'Am:4 F:4 C:4'],
  ['B flat', 'Bb:4'],
  ['C / G / (Am F)', 'C:4 G:4 Am:4 F:4'],
  ['|C///|G . D .|/ Em|', 'C:4 G:2 D:4 Em:2'],
  ['| C G Am F Dm E |', 'C:1 G:1 Am:0.5 F:0.5 Dm:0.5 E:0.5'],
  ['| C:3 G | D:1 |', 'C:3 G:1 D:1'],
  ['|: C |\n| G :| x3', 'C:4 G:4 C:4 G:4 C:4 G:4'],
  ['C G (2x) D x 2', 'C:4 G:4 C:4 G:4 D:4 D:4'],
  ['[Chorus] x2\nC\nla la\nG\n[Outro]\nD', '[Chorus] C:4 G:4 [Chorus] C:4 G:4 [Outro] D:4'],
  ['Intro: G D\nVERSE 1\nEm\nBreak my heart', '[Intro] G:4 D:4 [VERSE 1] Em:4'],
  ['[A]\n| C | G |\n[B]\n| F |', '[A] C:4 G:4 [B] F:4'],
  ['{soc}\n[G]la [D]\n{sot}\nA B\n{eot}\n[A]\n[C]la', '[Chorus] G:4 D:4 A:4 C:4'],
  ['Key: [G]\nG 320003\nD: x-x-0-2-3-2\nChords used: G D\n[ch]Em[/ch]', 'Em:4'],
  ['[G]A-[D]men\n[C]A\n{soc}[Em]la [Am]la{eoc}', 'G:4 D:4 C:4 [Chorus] Em:4 Am:4'],
  ['Tuning:\nD A D G A D\n\nG\nA day, a be bad\nC', 'G:4 C:4'],
])('%j is %s', (text, steps) => {
  expect(stepsOf(text)).toBe(steps);
});

test.each([
  ['Capo on 2nd fret\nG', { capo: 2 }],
  ['CAPO IV\nG', { capo: 4 }],
  ['(Capo - third fret)\nG', { capo: 3 }],
  [
    'Home\nSomeone\nKey: G\nTempo: 67 bpm\nTime: 6/8\n[G]la',
    { title: 'Home', tempo: 67, beatsPerBar: 6 },
  ],
])('%j gives %j', (text, details) => {
  expect(readChart(text).chart).toMatchObject(details);
});

test('what cannot be used is listed with its line and cause', () => {
  expect(readChart('Capo 12\n\nG E9+ (let the D ring)\nla la la\nF d').unread).toEqual([
    { line: 1, token: 'Capo 12', error: 'The capo must be a number from -2 to 9' },
    { line: 3, token: 'E9+', error: expect.stringContaining('E9#5 or E7#9') },
    { line: 5, token: 'd', error: expect.stringContaining('type D or Dm') },
  ]);
  expect(readChart('| C | Gxyz | F |').chart.steps).toHaveLength(2);
});

test.each([
  ['C '.repeat(100_001), '200 KB'],
  ['C '.repeat(1001), 'at most 1000 chords'],
  ['|: C G :| x999999999', 'at most 1000 chords'],
  ['la la\n|: la :| x999999999', 'over the limit'],
  ['[Chorus] x999999999', 'at most 1000 sections'],
  ['---\n===', 'No chords'],
  ['Cmj9x', "Unknown quality 'mj9x'"],
])('text %# is refused with "%s"', (text, message) => {
  expect(readChart(text).error).toContain(message);
});

test('no text makes the reader throw, or give a step that cannot be played', () => {
  const pieces = [
    ...'CGa |:/.%[]{}()-*\n#7',
    'x2',
    '\ne|--0--2--|',
    '{c: la}',
    '{capo',
    'Verse',
    'N.C.',
    ':3',
    'constructor',
  ];
  const sheetLike = fc
    .array(fc.constantFrom(...pieces), { maxLength: 30, size: 'max' })
    .map((parts) => parts.join(''));
  const check = (text) => {
    const result = readChart(text);
    if (!result.ok) return expect(result.error).toMatch(/\w/);
    for (const { name, beats } of result.chart.steps)
      expect([beats >= 0.5, name === null || !!chord(name)]).toEqual([true, true]);
    expectToReadBack(result.chart);
  };
  fc.assert(fc.property(fc.oneof(fc.string({ unit: 'binary' }), sheetLike, sheetLike), check), {
    numRuns: 3000,
  });
});

test('writing then reading gives the same chart', () => {
  const label = fc.constantFrom(
    'Verse 1',
    'A',
    'Capo 2',
    'a]b}<&',
    'x2',
    'Chords',
    'Solo x2',
    '🎸',
    'Tuning up',
    'G D',
  );
  const anyChord = fc.record({
    name: fc.constantFrom(null, 'C', 'A-7', 'G-', 'C7(b9#11)', 'F6/9', 'D/F#', 'G(b5)', 'BΔ'),
    beats: fc.oneof(fc.integer({ min: 1, max: 13 }), fc.constantFrom(0.5, 1.5, 64)),
  });
  const text = fc.oneof(
    label,
    fc.constantFrom(
      'la la',
      'Chorus',
      'Am',
      '|',
      '# 1',
      '(hold)',
      'E A D G B E',
      'Tuning:',
      'e|--0--|',
      '{soc}',
      'la \\',
    ),
  );
  const pieces = fc.array(fc.record({ chord: anyChord, text }, { requiredKeys: ['text'] }), {
    minLength: 1,
    maxLength: 3,
  });
  const anyLine = (beatsPerBar) =>
    fc.oneof(
      pieces.map(sungLineOf),
      fc
        .array(fc.array(anyChord, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 5 })
        .map((runs) => ({
          kind: 'bars',
          bars: runs.flatMap((run) => cutAtBarLines(run, beatsPerBar)),
        })),
      fc.oneof(text, fc.constant('|:')).map((cue) => ({ kind: 'cue', text: cue })),
      fc
        .constantFrom('e|--0--2--|', '  G    [C]', '# let ring', 'Chords:')
        .map((row) => ({ kind: 'tab', text: row })),
      fc.constant({ kind: 'gap' }),
    );
  const anySong = fc.integer({ min: 2, max: 12 }).chain((beatsPerBar) =>
    fc.record(
      {
        title: label,
        artist: label,
        notes: text,
        capo: fc.integer({ min: -2, max: 9 }),
        tempo: fc.integer({ min: 40, max: 200 }),
        swing: fc.boolean(),
        pattern: fc.constant('downUp'),
        key: fc.constant('F#m'),
        beatsPerBar: fc.constant(beatsPerBar),
        parts: fc.array(
          fc.record({
            name: fc.oneof(label, fc.constantFrom('', 'Verse', 'Chorus', 'chorus')),
            lines: fc.array(anyLine(beatsPerBar), { maxLength: 4 }).map(withoutLooseGaps),
            again: fc.array(fc.nat(), { maxLength: 2 }),
          }),
          { maxLength: 4 },
        ),
      },
      { requiredKeys: ['beatsPerBar', 'parts'] },
    ),
  );
  function check({ parts, ...details }) {
    const kept = parts.filter(({ name, lines }) => name || lines.length > 0);
    const song = renumbered({
      ...details,
      sections: kept.map(({ name, lines }, id) => ({ id, name, lines })),
      order: kept
        .flatMap(({ again }, id) => [id, ...again.map((any) => any % (id + 1))])
        .map((sectionId) => ({ sectionId })),
      shapes: {},
    });
    expectToReadBack({ ...song, steps: chartSteps(song, new Set()) });
  }
  fc.assert(fc.property(anySong, check), { numRuns: 1000 });
});
