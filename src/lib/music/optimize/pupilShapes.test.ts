import { formatShape, type Style } from '..';
import { STANDARD } from '../../../../scripts/accuracy/cases';
import { chordsOf, handoutOf } from '../../../../scripts/accuracy/handout';
import { isKind, type Profile } from './profiles';
import { fitsStyle } from './styles';

const handout = (line: string, style: Style): Profile[] =>
  handoutOf(chordsOf(line), style, STANDARD);
const shapes = (line: string, style: Style): string[] =>
  handout(line, style).map(({ voicing }) => formatShape(voicing.frets));

describe.each<Style>(['easy', 'first'])('%s', (style) => {
  test('stays low on the neck, with no open string among high frets', () => {
    for (const shown of handout('Fm7 Gm7 Gm7b5 Dbo7 Ab7/C', style)) {
      expect(shown.voicing.baseFret).toBeLessThanOrEqual(7);
      expect(isKind(shown, 'ringing')).toBe(false);
    }
  });

  test('gives a small grip where it has no shape, and does not call it its own', () => {
    for (const { voices, voicing, chord } of handout('Fm7 Gm7 F#o7', style)) {
      expect(voices).toBe(4);
      expect(fitsStyle(style, voicing, chord, STANDARD)).toBe(false);
    }
  });
});

test('Easy does not reach for the lowest string while it mutes the top one', () => {
  for (const { low, top } of handout('F9 Fadd9 Bb7/F', 'easy'))
    expect(low > 0 || top === 5).toBe(true);
});

test('Ringing does not break up a barre to free a string', () => {
  for (const { voicing } of handout('Fm7 F9 Fadd9 Gm7 G7 F C', 'ringing'))
    expect(formatShape(voicing.frets)).not.toMatch(/^10/);
});

test('Ringing does not trade an open seventh chord for a barre to gain its 5th', () => {
  expect(shapes('Bb Cm7 F7 Dm7 G7 C7', 'ringing')).toContain('x32310');
});

test('First keeps the hand in the first position for a one-finger G', () => {
  expect(handout('G', 'first')[0].voicing.fingers.at(-1)).toBe(3);
});
