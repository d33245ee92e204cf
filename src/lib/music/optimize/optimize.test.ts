import fc from 'fast-check';
import { chord, ROOTS, SEVEN_STRING, shape, STANDARD } from '../../../../scripts/accuracy/cases';
import {
  describeTransition,
  findVoicings,
  formatShape,
  hardestChanges,
  isInFamily,
  optimizeVoicings,
  soundingPitches,
  soundsChord,
  STYLES,
  voicingOf,
} from '..';
import { solvePath } from './solve';

/** `D=x57775` is a pin. */
const stepsOf = (text) =>
  text.split(' ').map((step) => {
    const [name, frets] = step.split('=');
    return { chord: chord(name), pinned: frets ? voicingOf(shape(frets)) : undefined };
  });
const solve = (text, style, pitches = STANDARD, filters = {}) =>
  optimizeVoicings(stepsOf(text), pitches, filters, style);
const shapes = (...args) =>
  solve(...args)
    .map(({ frets }) => formatShape(frets))
    .join(' ');

test('in every style, pins hold, shapes are true, and a chord keeps its shape except in Closest', () => {
  const anyStep = fc.record({
    root: fc.constantFrom(...ROOTS.slice(0, 4)),
    quality: fc.constantFrom('', 'm', '7', '9', '5', '/G'),
    pin: fc.option(fc.nat(8), { freq: 2 }),
  });
  const check = (drawn, style, pitches) => {
    const steps = drawn.map(({ root, quality, pin }) => ({
      chord: chord(root + quality),
      pinned: findVoicings(chord(root + quality), pitches)[pin],
    }));
    const solved = optimizeVoicings(steps, pitches, {}, style);
    steps.forEach((step, at) => {
      const { frets, fingers } = solved[at];
      expect(soundsChord(soundingPitches(frets, pitches), step.chord)).toBe(true);
      expect(fingers.map(Boolean)).toEqual(frets.map(Boolean));
      if (step.pinned) return expect(frets).toEqual(step.pinned.frets);
      if (style === 'closest') return;
      const same = steps.filter((other) => other.chord.display === step.chord.display);
      const pins = same.flatMap(({ pinned }) => (pinned ? [pinned.frets] : []));
      expect(pins.length > 0 ? pins : [solved[steps.indexOf(same[0])].frets]).toContainEqual(frets);
    });
  };
  const tunings = fc.constantFrom(STANDARD, SEVEN_STRING, [38, 45, 50, 55, 57, 62]);
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 7 }), fc.constantFrom(...STYLES), tunings, check),
  );
});

test('a path is the cheapest of all', () => {
  const costs = fc.array(fc.nat(9), { minLength: 1, maxLength: 3 });
  const check = (unknowns, picks) => {
    const order = picks.map((pick) => pick % unknowns.length);
    const pairCost = (one, option, other, otherOption) =>
      ((one * 3 + option + 1) * (other * 3 + otherOption + 1)) % 7;
    const total = (path) =>
      path.reduce(
        (sum, option, at) =>
          sum +
          unknowns[order[at]][option] +
          (at ? pairCost(order[at], option, order[at - 1], path[at - 1]) : 0),
        0,
      );
    const every = order.reduce(
      (so, unknown) =>
        so.flatMap((path) => unknowns[unknown].map((_, option) => [...path, option])),
      [[]],
    );
    expect(total(solvePath({ unknowns, order, pairCost }))).toBe(Math.min(...every.map(total)));
  };
  fc.assert(
    fc.property(
      fc.array(costs, { minLength: 1, maxLength: 4 }),
      fc.array(fc.nat(), { minLength: 1, maxLength: 6 }),
      check,
    ),
  );
});

test('a pinned barre shape leads to barre shapes nearby', () => {
  expect(shapes('D=x57775 A Bm G')).toBe('x57775 577655 799777 355433');
});

test('a pinned top-string triad leads to triads', () => {
  const text = 'G=xxx787 D Em C Am';
  expect(
    solve(text).map((voicing, at) =>
      isInFamily('triad', voicing, stepsOf(text)[at].chord, STANDARD),
    ),
  ).not.toContain(false);
});

test('fingers 3 and 4 stay down through a song that lets them', () => {
  const solved = solve('Em7=022033 G=320033 Dsus4=xx0233 A7sus4=x02033 Cadd9=x32033');
  solved
    .slice(1)
    .forEach((to, at) =>
      expect(describeTransition(solved[at], to).held).toEqual(expect.arrayContaining([3, 4])),
    );
});

test('Closest keeps its voices, on adjacent strings', () => {
  for (const { frets } of solve('Dm7 G7 Cmaj7 Bm7b5 E7', 'closest'))
    expect(frets.map((fret) => (fret === null ? 'x' : 'o')).join('')).toMatch(/^x*oooox*$/);
});

test('a chord with no voicing gets null, and its neighbours are joined across it', () => {
  const [first, second] = solve('C Ab');
  expect(solve('C C13b9#9#11b5#5 Ab')).toEqual([first, null, second]);
  expect(optimizeVoicings([], STANDARD)).toEqual([]);
});

test.each(STYLES)('the filters bind %s', (style) => {
  const frets = solve('C Am F G', style, STANDARD, { minFret: 5, maxFret: 10 }).flatMap((voicing) =>
    voicing.frets.filter((fret) => fret !== null),
  );
  expect([Math.min(...frets) >= 5, Math.max(...frets) <= 10]).toEqual([true, true]);
});

test('searches that songs share change no result', () => {
  const searches = new Map();
  const steps = ['G', 'Bm7', 'D/F#', 'A5', 'G'].map((name) => ({ chord: chord(name) }));
  for (const style of STYLES)
    for (const pitches of [STANDARD, SEVEN_STRING])
      for (const filters of [{}, { minFret: 5 }])
        expect(optimizeVoicings(steps, pitches, { ...filters, searches }, style)).toEqual(
          optimizeVoicings(steps, pitches, filters, style),
        );
  expect(searches.size).toBeGreaterThan(0);
});

test('the hardest change comes first, and each is listed once', () => {
  expect(hardestChanges(solve('C C Am C Am Bm'))).toEqual([4, 1, 2]);
});
