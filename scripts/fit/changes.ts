import { DEFAULT_FILTERS, formatShape, voicingOf } from '../../src/lib/music';
import { CHANGE_WEIGHT } from '../../src/lib/music/optimize/changeWeights';
import { styleProfiles } from '../../src/lib/music/optimize/options';
import { changeCoster, isKind, KINDS, pinFor } from '../../src/lib/music/optimize/profiles';
import { STYLE_RULES } from '../../src/lib/music/optimize/styles';
import { shape, STANDARD } from '../accuracy/cases';
import { byTrack, readChanges, type Change } from '../accuracy/songData';
import { fitCosts } from './logit';
import { rewriteWeights } from './rewrite';

const changeNames = Object.keys(CHANGE_WEIGHT);
/** The cost is linear in its weights, so each term is the cost under one weight alone. */
const units = changeNames.map((name) => changeCoster({ [name]: 1 }));

const alike = new Map<string, Change[]>();
for (const change of byTrack(readChanges(process.argv[2])).fitted) {
  const key = [change.from.chord.display, change.from.shape, change.to.chord.display].join();
  alike.set(key, [...(alike.get(key) ?? []), change]);
}

const choices = [...alike.values()].map((changes) => {
  const [{ from, to }] = changes;
  const pin = pinFor(voicingOf(shape(from.shape)), from.chord, STANDARD);
  const profiles = styleProfiles(to.chord, {
    chords: [to.chord],
    pitches: STANDARD,
    filters: DEFAULT_FILTERS,
    rules: STYLE_RULES.familiar,
    pins: [pin],
  });
  const options = profiles.map((profile) => {
    return [
      ...units.map((cost) => cost(pin, profile)),
      profile.voicing.score,
      ...KINDS.map((kind) => Number(isKind(profile, kind))),
    ];
  });
  const taken = profiles.map(
    ({ voicing: { frets } }) =>
      changes.filter((change) => change.to.shape === formatShape(frets)).length,
  );
  return { options, taken };
});

const costs = fitCosts(
  choices.filter(({ taken }) => taken.some(Boolean)),
  { rounds: 150, rate: 0.1 },
);
rewriteWeights(
  'src/lib/music/optimize/changeWeights.ts',
  [...changeNames, 'perPointOfScore', ...KINDS.map((kind) => `${kind}Alone`)],
  costs.map((cost) => Number(cost.toFixed(2))),
);
