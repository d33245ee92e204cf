import { numeralOf, offerChords } from './offerChords';

const major = (tonic) => ({ tonic, isMinor: false });

test('an empty song starts from its tonic, and offers are spelled for the key', () => {
  expect(offerChords([], { tonic: 6, isMinor: true })[0]).toBe('F#m');
  expect(offerChords([], major(3)).slice(0, 3).sort()).toEqual(['Ab', 'Bb', 'Eb']);
  expect(offerChords(['E', 'A']).slice(0, 6)).toEqual(expect.arrayContaining(['C#m', 'F#m']));
  expect(offerChords(['Db', 'Ab']).slice(0, 6)).toEqual(expect.arrayContaining(['Gb', 'Bbm']));
});

test("the song's own changes come first, as it writes them", () => {
  expect(offerChords('C Ebmaj7 F C G F G C Ebmaj7 F G C'.split(' '))[0]).toBe('Ebmaj7');
});

test('the last chord is not offered, and names that cannot be read are passed over', () => {
  expect(offerChords(['C', 'G7'])).not.toContain('G7');
  expect(offerChords(['C', '?', 'F'])).toEqual(offerChords(['C', 'F']));
});

test('numerals count from the tonic', () => {
  const numerals = (names, key) =>
    names
      .split(' ')
      .map((name) => numeralOf(name, key))
      .join(' ');
  expect(numerals('C Am7 Bb Fm Bdim F#m7b5 D/F#', major(0))).toBe('I vi bVII iv vii° #iv° II');
  expect(numerals('Am C E7 G', { tonic: 9, isMinor: true })).toBe('i III V VII');
});

test('a chord from outside the key has the numeral of its own spelling', () => {
  const numerals = ['D#', 'Eb', 'F#', 'Dbm', 'Ebdim7'].map((name) => numeralOf(name, major(0)));
  expect(numerals).toEqual(['#II', 'bIII', '#IV', 'bii', 'biii°']);
  expect(numeralOf('A#', major(5))).toBe('IV');
});
