import { DARK, LIGHT } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['dark', DARK],
  ['light', LIGHT],
])('%s', (_, color) => {
  function contrast(...roles) {
    const levels = roles.map((role) => luminance(color[role]) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
  }

  test.each(['text', 'muted', 'accent', 'bass', 'danger', 'capo'])(
    '%s text meets WCAG AA on every ground',
    (tone) => {
      for (const ground of ['background', 'surface', 'wood', 'accentWash'])
        expect(contrast(tone, ground)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each([
    ['outline', 'surface'],
    ['string', 'wood'],
    ['ghost', 'wood'],
    ['ghostRoot', 'wood'],
    ['ghostBass', 'wood'],
  ])('%s marks meet WCAG AA on %s', (mark, ground) => {
    expect(contrast(mark, ground)).toBeGreaterThanOrEqual(3);
  });
});
