// A list that is given no keys uses each item's `key`, which for a song is its musical key.

export const byId = ({ id }: { id: string }): string => id;

export const byPlace = (_item: unknown, index: number): string => String(index);
