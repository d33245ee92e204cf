import fc from 'fast-check';
import { chord, ROOTS, STANDARD } from '../../../scripts/accuracy/cases';
import { describeTransition, findVoicings, optimizeVoicings } from '.';
import { shapeCosts } from './optimize';

const stepsOf = (names) => names.split(' ').map((name) => ({ chord: chord(name) }));

function totalCost(path, costOf) {
  return path.reduce((sum, voicing, step) => {
    const move = step === 0 ? 0 : describeTransition(path[step - 1], voicing).cost;
    return sum + move + costOf[step].get(voicing.frets.join());
  }, 0);
}

test('it finds the cheapest of all paths through the top 20, with pins fixed', () => {
  const anyStep = fc.record({
    root: fc.constantFrom(...ROOTS),
    quality: fc.constantFrom('', 'm', '7', 'maj7', '9', 'sus4'),
    pin: fc.option(fc.nat(30), { freq: 2 }),
  });
  const check = (drawn) => {
    const steps = drawn.map(({ root, quality, pin }) => ({
      chord: chord(root + quality),
      pinned: findVoicings(chord(root + quality), STANDARD)[pin],
    }));
    const choices = steps.map((step) =>
      step.pinned ? [step.pinned] : findVoicings(step.chord, STANDARD).slice(0, 20),
    );
    const costOf = choices.map(
      (voicings, step) =>
        new Map(
          shapeCosts(steps[step].chord, voicings, STANDARD).map((cost, at) => [
            voicings[at].frets.join(),
            cost,
          ]),
        ),
    );
    const paths = choices.reduce(
      (so, voicings) => so.flatMap((path) => voicings.map((voicing) => [...path, voicing])),
      [[]],
    );
    const least = paths.reduce((best, path) => Math.min(best, totalCost(path, costOf)), Infinity);

    const solved = optimizeVoicings(steps, STANDARD);
    solved.forEach((voicing, step) => expect(choices[step]).toContainEqual(voicing));
    expect(totalCost(solved, costOf)).toBeCloseTo(least);
  };
  fc.assert(fc.property(fc.array(anyStep, { minLength: 1, maxLength: 4 }), check), { numRuns: 40 });
});

test('a chord with no voicing gets null, and its neighbours are joined across it', () => {
  const [first, second] = optimizeVoicings(stepsOf('C Ab'), STANDARD);
  expect(optimizeVoicings(stepsOf('C C13b9#9#11b5#5 Ab'), STANDARD)).toEqual([first, null, second]);
  expect(optimizeVoicings([], STANDARD)).toEqual([]);
});

test('the filters bind it', () => {
  const solved = optimizeVoicings(stepsOf('C Am F G'), STANDARD, { minFret: 5, maxFret: 10 });
  const frets = solved.flatMap((voicing) => voicing.frets).filter((fret) => fret !== null);
  expect([Math.min(...frets) >= 5, Math.max(...frets) <= 10]).toEqual([true, true]);
});
