export function newId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 10);
}

/** For a part of one song, where thousands are stored. */
export const newPartId = (): string => Math.random().toString(36).slice(2, 10);

/** Gives a new id to each item that repeats an earlier one's. */
export function withUniqueIds<Item extends { id: string }>(items: Item[]): Item[] {
  const seen = new Set<string>();
  return items.map((item) => {
    if (seen.has(item.id)) return { ...item, id: newId() };
    seen.add(item.id);
    return item;
  });
}
