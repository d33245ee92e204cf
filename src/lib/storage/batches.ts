/** A call to the database costs more than a row does, so many rows go in one. */
const BATCH_SIZE = 40;

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) =>
    items.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE),
  );
}

/** "(?, ?)" */
export const slots = (count: number): string => `(${Array(count).fill('?').join(', ')})`;
