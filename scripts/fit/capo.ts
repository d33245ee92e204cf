import { CAPO_WEIGHTS, capoTerms, type CapoTerms } from '../../src/lib/music/key/capo';
import { STANDARD } from '../accuracy/cases';
import { halves, readCapoChoices } from '../accuracy/songData';
import { fitCosts } from './logit';

const names = Object.keys(CAPO_WEIGHTS) as (keyof CapoTerms)[];
const choices = halves(readCapoChoices(process.argv[2]))
  .fitted.map(({ capo, sounding }) => ({
    options: capoTerms(sounding, STANDARD).map((terms) => names.map((name) => terms[name])),
    taken: capo,
    // Those who ask for suggestions are more likely to want a capo than the sheets' authors were.
    weight: capo > 0 ? 2 : 1,
  }))
  .filter(({ options, taken }) => taken < options.length);

const costs = fitCosts(choices);
console.log(Object.fromEntries(names.map((name, at) => [name, Number(costs[at].toFixed(2))])));
