/**
 * Each option's terms, and how much each was taken. With `isAnyRight`, the options that were taken
 * are alternatives, and it is enough that one of them wins.
 */
export type Choice = { options: number[][]; taken: number[]; isAnyRight?: boolean };

type Settings = { start?: number[]; rounds?: number; rate?: number; min?: number };

function addSlope({ options, taken, isAnyRight }: Choice, costs: number[], slope: number[]): void {
  const sums = options.map((terms) => terms.reduce((sum, term, at) => sum + term * costs[at], 0));
  const least = Math.min(...sums);
  const odds = sums.map((sum) => Math.exp(least - sum) + 1e-200);
  const total = odds.reduce((sum, value) => sum + value);
  const weight = isAnyRight ? Math.max(...taken) : taken.reduce((sum, value) => sum + value);
  const rightOdds = odds.reduce((sum, value, option) => sum + (taken[option] ? value : 0), 0);
  options.forEach((terms, option) => {
    const wanted =
      isAnyRight && taken[option] ? (weight * odds[option]) / rightOdds : taken[option];
    const error = wanted - (weight * odds[option]) / total;
    if (Math.abs(error) > 1e-7)
      for (let at = 0; at < terms.length; at++) slope[at] += error * terms[at];
  });
}

/** Costs for the terms that make the choices most likely: a conditional logit, fitted by Adam. */
export function fitCosts(
  choices: Choice[],
  { start, rounds = 600, rate = 0.1, min = -Infinity }: Settings = {},
): number[] {
  const zeros = (): number[] => choices[0].options[0].map(() => 0);
  const [costs, mean, variance] = [start ? [...start] : zeros(), zeros(), zeros()];
  for (let round = 1; round <= rounds; round++) {
    const slope = zeros();
    for (const choice of choices) addSlope(choice, costs, slope);
    slope.forEach((value, at) => {
      mean[at] = 0.9 * mean[at] + 0.1 * value;
      variance[at] = 0.99 * variance[at] + 0.01 * value * value;
      const step = (rate * mean[at]) / (Math.sqrt(variance[at] / (1 - 0.99 ** round)) + 1e-9);
      costs[at] = Math.max(min, costs[at] - step);
    });
  }
  return costs;
}
