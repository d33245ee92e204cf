import { DEFAULT_FILTERS, formatShape, type ChordSpec } from '../../src/lib/music';
import { easiestFingering, UNTAUGHT } from '../../src/lib/music/fingers';
import { fingeringCost } from '../../src/lib/music/voicings/finish';
import { costShape, createScorer } from '../../src/lib/music/voicings/score';
import { searchAll } from '../../src/lib/music/voicings/search';
import { WEIGHT, type Weights } from '../../src/lib/music/voicings/weights';
import { chord, readTable, STANDARD } from '../accuracy/cases';
import { publishedChords } from '../accuracy/chordsDb';
import { byTrack, readChanges, usageOf } from '../accuracy/songData';
import { fitCosts, type Choice } from './logit';
import { rewriteWeights } from './rewrite';

const OPTIONS = 160;
/** The score, in its tenths, that makes a shape e times less likely. */
const SCALE = 15;
/** How much each source counts. A played chord counts by the square root of its uses. */
const SAY = { played: 1, firstCases: 8, otherCases: 1.8, staples: 2, chordsDb: 1 };

/** A taught shape need only come first, and not by far, so a small lead counts as certainty. */
const SHARPNESS = 9;

const names = Object.keys(WEIGHT) as (keyof Weights)[];
/** The score is linear in its weights, so each term is the score under one weight alone. */
const units = names.map(
  (name) => Object.fromEntries(names.map((other) => [other, Number(other === name)])) as Weights,
);

function choiceOf(spec: ChordSpec, taken: (shape: string) => number, isAnyRight = false): Choice {
  const voicings = searchAll(OPTIONS, spec, STANDARD, DEFAULT_FILTERS);
  const scorers = units.map((unit) => createScorer(spec, STANDARD, {}, unit));
  const options = voicings.map(({ frets }) => {
    const fingering = easiestFingering(frets, UNTAUGHT)!;
    return scorers.map((scorer, term) => {
      const shape = costShape(frets, STANDARD, scorer);
      return (
        (shape.cost + fingeringCost(frets, fingering, units[term])) * (isAnyRight ? SHARPNESS : 1)
      );
    });
  });
  return { options, taken: voicings.map(({ frets }) => taken(formatShape(frets))), isAnyRight };
}

const cases = (file: string, say: number): Choice[] =>
  readTable(`cases/${file}`).map(([name, shapes]) =>
    choiceOf(chord(name), (shape) => say * Number(shapes.split(' ').includes(shape)), true),
  );

const played = usageOf(byTrack(readChanges(process.argv[2])).fitted.map(({ to }) => to));
const choices = [
  ...played.map(({ chord: spec, count, shapes }) =>
    choiceOf(spec, (shape) => (SAY.played * (shapes.get(shape) ?? 0)) / Math.sqrt(count)),
  ),
  ...cases('first-voicings.tsv', SAY.firstCases),
  ...cases('other-first-voicings.tsv', SAY.otherCases),
  ...readTable('cases/staples.tsv').map(([name, staple]) =>
    choiceOf(chord(name), (shape) => SAY.staples * Number(shape === staple)),
  ),
  // Six of its twelve roots, so that the others show whether the fit holds.
  ...publishedChords
    .filter(({ chord: spec }) => spec.root % 2 === 0)
    .map(({ chord: spec, shapes }) =>
      choiceOf(
        spec,
        (shape) =>
          (SAY.chordsDb * Number(shapes.some(({ frets }) => formatShape(frets) === shape))) /
          shapes.length,
      ),
    ),
].filter(({ taken }) => taken.some(Boolean));

const start = names.map((name) => WEIGHT[name] / SCALE);
const costs = fitCosts(choices, { start, rounds: 300, rate: 0.03, min: 0 });
rewriteWeights(
  'src/lib/music/voicings/weights.ts',
  names,
  costs.map((cost) => Math.round(cost * SCALE)),
);
