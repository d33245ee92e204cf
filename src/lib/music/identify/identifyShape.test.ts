import fc from 'fast-check';
import { readTable, shape, STANDARD } from '../../../../scripts/accuracy/cases';
import { identifyShape, parseChord } from '..';

const names = (frets) => identifyShape(shape(frets), STANDARD).map((match) => match.display);

test.each(readTable('cases/identify.tsv'))('%s in %s is %s', (frets, tuning, accepted) => {
  const [best] = identifyShape(shape(frets), tuning.split(' ').map(Number));
  expect(accepted.split(' ')).toContain(best.display);
});

test('both readings of a shape are listed', () => {
  expect(names('302010').slice(0, 2)).toEqual(['Am7/G', 'C6/G']);
});

test('the bass is the lowest pitch, not the lowest string', () => {
  expect(names('8-0-x-9-10-x')[0]).toBe('Am');
});

test('one note in any octaves, or a cluster, has no name', () => {
  expect(names('xxxxxx')).toEqual([]);
  expect(names('0x2xx0')).toEqual([]);
  expect(names('8-4-0-8-5-1')).toEqual([]);
});

test('an inexact match says what is missing or extra', () => {
  const matches = identifyShape(shape('x32010'), STANDARD);
  expect(matches.find(({ display }) => display === 'C7')).toMatchObject({
    missing: [10],
    extra: [],
  });
  expect(matches.find(({ display }) => display === 'C5')).toMatchObject({
    missing: [],
    extra: [4],
  });
});

test('at most five distinct names, exact ones first, each parsing back to its chord', () => {
  const anyShape = fc.array(fc.option(fc.integer({ min: 0, max: 12 }), { freq: 3 }), {
    minLength: 6,
    maxLength: 6,
  });
  const check = (frets) => {
    const matches = identifyShape(frets, STANDARD);
    expect(matches.map(({ rank }) => rank)).toEqual(
      [1, 2, 3, 4, 5].slice(0, new Set(matches.map((match) => match.display)).size),
    );
    const inexact = matches.map(({ missing, extra }) => missing.length + extra.length > 0);
    expect(inexact).toEqual([...inexact].sort());
    for (const { display, chord } of matches)
      expect(parseChord(display)).toEqual({ ok: true, chord });
  };
  fc.assert(fc.property(anyShape, check), { numRuns: 1500 });
});

test('a whole triad comes first, diminished ones too', () => {
  expect(names('xx2020').slice(0, 2)).toEqual(['C#dim/E', 'Em6']);
});

test('every name spells a note as the first one does', () => {
  expect(names('x21202')).toContain('D#dim/B');
  const check = (frets) => {
    const spelled = identifyShape(frets, STANDARD).flatMap(({ chord }) =>
      [chord.tones[0], chord.bassTone].filter(Boolean),
    );
    const count = (key) => new Set(spelled.map((tone) => tone[key])).size;
    expect(count('note')).toBe(count('pitchClass'));
  };
  const anyShape = fc.array(fc.option(fc.nat(5)), { minLength: 6, maxLength: 6 });
  fc.assert(fc.property(anyShape, check), { numRuns: 1500 });
});

test('added tones are named as players name them', () => {
  expect(['x54030', 'x24440', 'x32033'].map((frets) => names(frets)[0])).toEqual([
    'Dadd9(add11)',
    'Badd11',
    'Cadd9',
  ]);
});
