import { CAPO_WEIGHTS, capoTerms, type CapoTerms } from '../../src/lib/music/key/capo';
import { STANDARD } from '../accuracy/cases';
import { halves, readCapoChoices } from '../accuracy/songData';
import { fitCosts } from './logit';
import { rewriteWeights } from './rewrite';

/** Those who ask for suggestions are more likely to want a capo than the sheets' authors were. */
const WITH_CAPO = 2;

const names = Object.keys(CAPO_WEIGHTS) as (keyof CapoTerms)[];
const choices = halves(readCapoChoices(process.argv[2])).fitted.map(({ capo, sounding }) => {
  const options = capoTerms(sounding, STANDARD).map((terms) => names.map((name) => terms[name]));
  return {
    options,
    taken: options.map((_, fret) => (fret !== capo ? 0 : capo > 0 ? WITH_CAPO : 1)),
  };
});

const costs = fitCosts(choices).map((cost) => Number(cost.toFixed(2)));
rewriteWeights('src/lib/music/key/capo.ts', names, costs);
