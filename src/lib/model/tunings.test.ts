import { BUILT_IN_TUNINGS, makeTuning, pitchFaults, spellTuning, tuningNameFault } from './tunings';

const faults = (pitches) => pitchFaults(pitches).filter(Boolean);

test('the built-in tunings', () => {
  expect(BUILT_IN_TUNINGS.map(({ name, pitches }) => `${name}: ${spellTuning(pitches)}`)).toEqual([
    'Standard: E A D G B E',
    'Drop D: D A D G B E',
    'DADGAD: D A D G A D',
    'Open G: D G D G B D',
    'Open D: D A D F# A D',
    '7-string Standard: B E A D G B E',
  ]);
});

test('the limits themselves, and a re-entrant tuning, are valid', () => {
  expect(faults([28, 40, 52, 64, 60, 72])).toEqual([]);
});

test('a message names the string at fault', () => {
  expect(faults([27, 35, 45, 50, 62, 73])).toEqual([
    'String 6 (Eb1) must be from E1 to C5.',
    'String 1 (C#5) must be from E1 to C5.',
  ]);
  expect(faults([40, 45, 50, 37, 49, 54])).toEqual([
    'String 3 (C#2) is more than an octave from string 4 (D3).',
  ]);
});

test('a name has 1 to 30 characters and is not taken', () => {
  const own = [makeTuning('a', 'Nashville', [52, 57, 62, 67, 59, 64])];
  expect(tuningNameFault('🎸'.repeat(30), own)).toBeNull();
  expect(tuningNameFault('x'.repeat(31), own)).toContain('at most 30');
  expect(tuningNameFault('  ', own)).toContain('Give the tuning a name');
  expect(tuningNameFault(' nashville ', own)).toContain('Another tuning');
});
