export type Figure = { label: string; value: number; target: number; text: string };

const percent = (share: number): string => `${Number((100 * share).toFixed(1))}%`;

/** The share of `items` that pass. */
export function share<T>(
  label: string,
  target: number,
  items: T[],
  passes: (item: T) => boolean,
): Figure {
  const count = items.filter(passes).length;
  const value = count / items.length;
  return {
    label,
    value,
    target,
    text: `${percent(value)} (${count} of ${items.length}), target ${percent(target)}`,
  };
}

/** The mean of some shares. */
export function mean(label: string, target: number, shares: number[]): Figure {
  const value = shares.reduce((sum, part) => sum + part) / shares.length;
  return {
    label,
    value,
    target,
    text: `${percent(value)} over ${shares.length}, target ${percent(target)}`,
  };
}

/** Puts what the simplest method scores beside a figure. */
export function beside(figure: Figure, baseline: Figure, name = 'voicing 1'): Figure {
  return { ...figure, text: `${figure.text}; ${name} gets ${percent(baseline.value)}` };
}
