/** Each option's terms, and which option a person took. */
export type Choice = { options: number[][]; taken: number; weight?: number };

const ROUNDS = 600;
const RATE = 0.1;

/** Costs for the terms that make the choices most likely: a conditional logit, fitted by Adam. */
export function fitCosts(choices: Choice[]): number[] {
  const size = choices[0].options[0].length;
  const [costs, mean, variance] = [0, 0, 0].map(() => new Array<number>(size).fill(0));
  for (let round = 1; round <= ROUNDS; round++) {
    const slope = new Array<number>(size).fill(0);
    for (const { options, taken, weight = 1 } of choices) {
      const odds = options.map((terms) =>
        Math.exp(-terms.reduce((sum, term, at) => sum + term * costs[at], 0)),
      );
      const total = odds.reduce((sum, own) => sum + own);
      options.forEach((terms, option) => {
        const error = weight * (Number(option === taken) - odds[option] / total);
        terms.forEach((term, at) => (slope[at] += error * term));
      });
    }
    slope.forEach((own, at) => {
      mean[at] = 0.9 * mean[at] + 0.1 * own;
      variance[at] = 0.99 * variance[at] + 0.01 * own * own;
      costs[at] -= (RATE * mean[at]) / (Math.sqrt(variance[at] / (1 - 0.99 ** round)) + 1e-9);
    });
  }
  return costs;
}
