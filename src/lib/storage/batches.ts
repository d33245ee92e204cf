/** A call to the database costs more than a row does, so many rows go in one. */
const BATCH_SIZE = 40;

export function inBatches<Item>(items: Item[], size = BATCH_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
}

/** "(?, ?)" */
export const slots = (count: number): string => `(${Array(count).fill('?').join(', ')})`;
