import { formatShape, STYLES, voicingOf } from '..';
import { chord, shape, STANDARD } from '../../../../scripts/accuracy/cases';
import { chordsOf, handoutOf } from '../../../../scripts/accuracy/handout';
import { isFullCOrGShape, spanOf } from '../shapes';
import { crowdsFingertips, hasStrayMinorNinth, isMuddy } from './faults';
import { isKind, profileOf } from './profiles';

const profile = (name, frets) => profileOf(voicingOf(shape(frets)), chord(name), STANDARD);
const handout = (line, style) => handoutOf(chordsOf(line), style, STANDARD);

test('each fault is told from a good shape like it', () => {
  const isCOrG = (frets) => isFullCOrGShape(voicingOf(shape(frets)));
  expect(['476454', 'x54232', 'x9777x', 'x13141'].map(isCOrG)).toEqual([true, true, false, false]);
  expect(hasStrayMinorNinth(profile('Cmaj7', 'xx9988'))).toBe(true);
  expect(hasStrayMinorNinth(profile('C7b9', 'x3232x'))).toBe(false);
  expect(isMuddy(profile('G9', '3232xx'))).toBe(true);
  expect(isMuddy(profile('C9', 'x3233x'))).toBe(false);
  const barred = voicingOf(shape('xx5555'));
  expect(crowdsFingertips(barred)).toBe(false);
  expect(crowdsFingertips({ ...barred, fingers: [null, null, 1, 2, 3, 4] })).toBe(true);
});

test.each(STYLES)('%s takes no full C or G shape, and no inverted power chord', (style) => {
  for (const { voicing } of handout('A E/G# F#m Db Eb/G', style))
    expect(isFullCOrGShape(voicing)).toBe(false);
  for (const power of handout('E5 G5 A5 C5 D5', style))
    expect(isKind(power, 'inverted')).toBe(false);
});

test.each(['Dm7 G7 Cmaj7', 'Am7 D7 Gmaj7 Cmaj7 F#m7b5 B7 Em7', 'Fm9 Bb13 Ebmaj7 C7b9'])(
  'Closest plays %s with four tones in a grip that a teacher would show',
  (line) => {
    for (const shown of handout(line, 'closest')) {
      expect(shown.tones).toBe(4);
      expect(spanOf(shown.voicing.frets)).toBeLessThanOrEqual(3);
      expect([hasStrayMinorNinth(shown), crowdsFingertips(shown.voicing)]).toEqual([false, false]);
    }
  },
);

test('Barre takes the E and A shapes that books print', () => {
  expect(handout('Dm7 G7 Cmaj7', 'barre').map(({ voicing }) => formatShape(voicing.frets))).toEqual(
    ['x57565', '353433', 'x35453'],
  );
});
