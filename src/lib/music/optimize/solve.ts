/** One thing to decide, such as a chord's shape: what each of its options costs alone. */
export type Unknown = number[];

/** What two options cost together, for each time that one follows the other. Order does not matter. */
export type PairCost = (
  unknown: number,
  option: number,
  other: number,
  otherOption: number,
) => number;

export type Problem = { unknowns: Unknown[]; order: number[]; pairCost: PairCost };

const STARTS = 3;

const cheapest = (costs: number[]): number => costs.indexOf(Math.min(...costs));

/** Each row of pair costs is worked out once, however often the song repeats the change. */
function rememberRows({
  unknowns,
  pairCost,
}: Problem): (unknown: number, other: number, otherOption: number) => number[] {
  const rows = new Map<number, number[][]>();
  return (unknown, other, otherOption) => {
    const key = unknown * unknowns.length + other;
    let known = rows.get(key);
    if (!known) rows.set(key, (known = []));
    return (known[otherOption] ??= unknowns[unknown].map((_, option) =>
      pairCost(unknown, option, other, otherOption),
    ));
  };
}

/** The cost of a song that loops, with one option for each unknown. */
export function loopCost({ unknowns, order, pairCost }: Problem, chosen: number[]): number {
  return order.reduce((sum, unknown, step) => {
    const next = order[(step + 1) % order.length];
    return (
      sum +
      unknowns[unknown][chosen[unknown]] +
      (unknown === next ? 0 : pairCost(unknown, chosen[unknown], next, chosen[next]))
    );
  }, 0);
}

/**
 * One option for each unknown, wherever it comes in a song that loops. An exact answer would be
 * too slow, so from a few starting points it improves one unknown at a time until nothing improves.
 */
export function solveLoop(problem: Problem): number[] {
  const { unknowns, order } = problem;
  const rowOf = rememberRows(problem);
  const uses = unknowns.map(() => 0);
  const links = unknowns.map(() => new Map<number, number>());
  order.forEach((unknown, step) => {
    const next = order[(step + 1) % order.length];
    uses[unknown]++;
    if (unknown === next) return;
    links[unknown].set(next, (links[unknown].get(next) ?? 0) + 1);
    links[next].set(unknown, (links[next].get(unknown) ?? 0) + 1);
  });

  function costsOf(unknown: number, chosen: number[], share: number): number[] {
    const costs = unknowns[unknown].map((cost) => cost * uses[unknown]);
    links[unknown].forEach((times, other) => {
      const row = rowOf(unknown, other, chosen[other]);
      for (let option = 0; option < costs.length; option++)
        costs[option] += share * times * row[option];
    });
    return costs;
  }

  function improve(chosen: number[]): number {
    for (let isBetter = true; isBetter;) {
      isBetter = false;
      for (let unknown = 0; unknown < unknowns.length; unknown++) {
        if (unknowns[unknown].length === 1) continue;
        const costs = costsOf(unknown, chosen, 1);
        const best = cheapest(costs);
        if (costs[best] > costs[chosen[unknown]] - 1e-9) continue;
        chosen[unknown] = best;
        isBetter = true;
      }
    }
    // Each change is counted once from each of its two chords, so each count is halved.
    return chosen.reduce((sum, option, unknown) => sum + costsOf(unknown, chosen, 0.5)[option], 0);
  }

  // One start takes each unknown's cheapest option. The others fix the commonest unknown that has a
  // choice at one of its best options, and give the rest whatever goes best with that.
  const lead = cheapest(unknowns.map((costs, unknown) => (costs.length > 1 ? -uses[unknown] : 0)));
  const leads = [...unknowns[lead].keys()].sort(
    (one, other) => unknowns[lead][one] - unknowns[lead][other],
  );
  const around = (option: number): number[] =>
    unknowns.map((costs, unknown) => {
      if (unknown === lead) return option;
      const row = rowOf(unknown, lead, option);
      return cheapest(costs.map((cost, at) => cost + 2 * row[at]));
    });
  const starts = [unknowns.map(cheapest), ...leads.slice(0, STARTS).map(around)];
  return starts[cheapest(starts.map(improve))];
}

/** An option for each step, free to differ from one occurrence to the next. Exact, by dynamic programming. */
export function solvePath(problem: Problem): number[] {
  const { unknowns, order } = problem;
  const rowOf = rememberRows(problem);
  const cameFrom: number[][] = [];
  let totals = unknowns[order[0]];
  for (let step = 1; step < order.length; step++) {
    const costs = unknowns[order[step]];
    const [next, from] = [costs.map(() => Infinity), costs.map(() => 0)];
    for (let before = 0; before < totals.length; before++) {
      const row = rowOf(order[step], order[step - 1], before);
      for (let option = 0; option < costs.length; option++) {
        const total = totals[before] + row[option] + costs[option];
        if (total >= next[option]) continue;
        next[option] = total;
        from[option] = before;
      }
    }
    cameFrom.push(from);
    totals = next;
  }
  const path = [cheapest(totals)];
  for (const from of cameFrom.reverse()) path.push(from[path[path.length - 1]]);
  return path.reverse();
}
