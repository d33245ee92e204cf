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
  return order.reduce((sum, own, step) => {
    const next = order[(step + 1) % order.length];
    return (
      sum +
      unknowns[own][chosen[own]] +
      (own === next ? 0 : pairCost(own, chosen[own], next, chosen[next]))
    );
  }, 0);
}

/**
 * One option for each unknown, wherever it comes in a song that loops. That is hard to get exactly,
 * so from a few starts it keeps changing one unknown for the better until none can be.
 */
export function settleLoop(problem: Problem): number[] {
  const { unknowns, order } = problem;
  const rowOf = rememberRows(problem);
  const uses = unknowns.map(() => 0);
  const links = unknowns.map(() => new Map<number, number>());
  order.forEach((own, step) => {
    const next = order[(step + 1) % order.length];
    uses[own]++;
    if (own === next) return;
    links[own].set(next, (links[own].get(next) ?? 0) + 1);
    links[next].set(own, (links[next].get(own) ?? 0) + 1);
  });

  function costsOf(own: number, chosen: number[], share: number): number[] {
    const costs = unknowns[own].map((cost) => cost * uses[own]);
    links[own].forEach((times, other) => {
      const row = rowOf(own, other, chosen[other]);
      for (let option = 0; option < costs.length; option++)
        costs[option] += share * times * row[option];
    });
    return costs;
  }

  function improve(chosen: number[]): number {
    for (let isBetter = true; isBetter;) {
      isBetter = false;
      for (let own = 0; own < unknowns.length; own++) {
        if (unknowns[own].length === 1) continue;
        const costs = costsOf(own, chosen, 1);
        const best = cheapest(costs);
        if (costs[best] > costs[chosen[own]] - 1e-9) continue;
        chosen[own] = best;
        isBetter = true;
      }
    }
    // Each change is seen from both its ends.
    return chosen.reduce((sum, option, own) => sum + costsOf(own, chosen, 0.5)[option], 0);
  }

  // The other starts gather the song round each good option of its commonest free unknown.
  const lead = cheapest(unknowns.map((costs, own) => (costs.length > 1 ? -uses[own] : 0)));
  const leads = [...unknowns[lead].keys()].sort(
    (one, other) => unknowns[lead][one] - unknowns[lead][other],
  );
  const around = (option: number): number[] =>
    unknowns.map((costs, own) => {
      if (own === lead) return option;
      const row = rowOf(own, lead, option);
      return cheapest(costs.map((cost, at) => cost + 2 * row[at]));
    });
  const starts = [unknowns.map(cheapest), ...leads.slice(0, STARTS).map(around)];
  return starts[cheapest(starts.map(improve))];
}

/** An option for each step, free to differ from one occurrence to the next. Exact, by dynamic programming. */
export function settlePath(problem: Problem): number[] {
  const { unknowns, order } = problem;
  const rowOf = rememberRows(problem);
  const cameFrom: number[][] = [];
  let totals = unknowns[order[0]];
  for (let step = 1; step < order.length; step++) {
    const own = unknowns[order[step]];
    const [next, from] = [own.map(() => Infinity), own.map(() => 0)];
    for (let before = 0; before < totals.length; before++) {
      const row = rowOf(order[step], order[step - 1], before);
      for (let option = 0; option < own.length; option++) {
        const total = totals[before] + row[option] + own[option];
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
