import { BUILT_IN_TUNINGS } from '../music';
import { pitchFaults } from './tuningRules';
import { spellTuning, tuningNameFault } from './tunings';

const faults = (pitches) => pitchFaults(pitches).filter(Boolean);

test('the built-in tunings', () => {
  expect(BUILT_IN_TUNINGS.map(({ name, pitches }) => `${name}: ${spellTuning(pitches)}`)).toEqual([
    'Standard: E A D G B E',
    'Eb Standard: Eb Ab Db Gb Bb Eb',
    'D Standard: D G C F A D',
    'Drop D: D A D G B E',
    'Drop C: C G C F A D',
    'DADGAD: D A D G A D',
    'Open G: D G D G B D',
    'Open D: D A D F# A D',
    'Open E: E B E G# B E',
    'Open C: C G C G C E',
    '7-string Standard: B E A D G B E',
    '7-string Drop A: A E A D G B E',
  ]);
});

test('the limits themselves, and a re-entrant tuning, are valid', () => {
  expect(faults([28, 40, 52, 64, 60, 72])).toEqual([]);
});

test('a message names the string at fault', () => {
  expect(faults([27, 35, 45, 50, 62, 73])).toEqual([
    'String 6 (D#1) must be from E1 to C5.',
    'String 1 (C#5) must be from E1 to C5.',
  ]);
  expect(faults([40, 45, 50, 37, 49, 54])).toEqual([
    'String 3 (C#2) is more than an octave from string 4 (D3).',
  ]);
});

test('a name has 1 to 30 characters and is not taken', () => {
  const custom = [{ id: 'a', name: 'Nashville', pitches: [52, 57, 62, 67, 59, 64] }];
  expect(tuningNameFault('🎸'.repeat(30), custom)).toBeNull();
  expect(tuningNameFault('x'.repeat(31), custom)).toContain('at most 30');
  expect(tuningNameFault('  ', custom)).toContain('Give the tuning a name');
  expect(tuningNameFault(' nashville ', custom)).toContain('Another tuning');
});

test.each([
  [[39, 44, 49, 54, 58, 63], 'Eb Ab Db Gb Bb Eb'],
  [[40, 47, 52, 56, 59, 64], 'E B E G# B E'],
  [[37, 42, 47, 52, 56, 61], 'C# F# B E G# C#'],
  [[36, 41, 46, 51, 55, 60], 'C F Bb Eb G C'],
])('%j is spelled in one key', (pitches, notes) => {
  expect(spellTuning(pitches)).toBe(notes);
});

test('Unicode forms and invisible spaces do not make a name different or longer', () => {
  const custom = [{ id: 'a', name: 'Đàn nguyệt', pitches: [40, 45, 50, 55, 59, 64] }];
  for (const name of ['Đàn nguyệt'.normalize('NFD'), '\u200bĐàn\u00a0 nguyệt\ufeff', 'Ｄrop D'])
    expect(tuningNameFault(name, custom)).toContain('Another tuning');
  expect(tuningNameFault('ệ'.repeat(30).normalize('NFD'), custom)).toBeNull();
  expect(tuningNameFault('\u200b\u200d', custom)).toContain('Give the tuning a name');
});

test("a player's tuning keeps a name that a built-in one shares", () => {
  const mine = { id: 'a', name: 'Open C', pitches: [36, 43, 48, 55, 60, 60] };
  expect(tuningNameFault('Open C', [mine], mine)).toBeNull();
  expect(tuningNameFault('Open E', [mine], mine)).toContain('Another tuning');
});
