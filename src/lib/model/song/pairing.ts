import { diffArrays } from 'diff/lib/diff/array.js';
import type { Chord } from '../../music';
import { identityOf } from './chordNames';

// Ways to know things again in an edited text. Each adds to `pairs`, which maps new items to old ones.

type KeyOf<Item> = (item: Item, at: number, all: Item[]) => string;

/**
 * Pairs the items that have one key, in their order. With `onlyEqual`, a key is passed over unless
 * both sides have it equally often, since it then cannot say which of them came or went.
 */
export function pairByKey<Item>(
  old: Item[],
  fresh: Item[],
  pairs: Map<Item, Item>,
  keyOf: KeyOf<Item>,
  onlyEqual = false,
): void {
  const taken = new Set(pairs.values());
  const groups = new Map<string, [Item[], Item[]]>();
  function sort(items: Item[], side: 0 | 1): void {
    items.forEach((item, at) => {
      if (side === 0 ? taken.has(item) : pairs.has(item)) return;
      const key = keyOf(item, at, items);
      if (!groups.has(key)) groups.set(key, [[], []]);
      groups.get(key)![side].push(item);
    });
  }
  sort(old, 0);
  sort(fresh, 1);
  for (const [was, now] of groups.values())
    if (!onlyEqual || was.length === now.length)
      now.slice(0, was.length).forEach((item, at) => pairs.set(item, was[at]));
}

/** Pairs equal items. Where some of them came or went, their neighbours say which. */
export function pairEqual<Item>(
  old: Item[],
  fresh: Item[],
  pairs: Map<Item, Item>,
  keyOf: (item: Item) => string,
): void {
  const beside =
    (...offsets: number[]): KeyOf<Item> =>
    (item, at, all) =>
      [item, ...offsets.map((offset) => all[at + offset])]
        .map((one) => (one ? keyOf(one) : ''))
        .join('\0');
  pairByKey(old, fresh, pairs, keyOf, true);
  if (fresh.every((item) => pairs.has(item))) return;
  // Up to the first difference all is as it was, so a third chorus at the end is the new one.
  const differs = fresh.findIndex((item, at) => !old[at] || keyOf(item) !== keyOf(old[at]));
  const same = differs < 0 ? fresh.length : differs;
  pairByKey(old.slice(0, same), fresh.slice(0, same), pairs, keyOf);
  for (const key of [beside(-1, 1), beside(-1), beside(1), keyOf])
    pairByKey(old, fresh, pairs, key);
}

/** Past this, comparing is slow, and the song is so changed that order says little. */
const MAX_DIFFERENCES = 300;

/** The places, before and after, of the most names that kept their order. */
export function keptInOrder(before: string[], after: string[]): [number, number][] {
  const places: [number, number][] = [];
  let [from, to] = [0, 0];
  for (const { count, added, removed } of diffArrays(before, after, {
    maxEditLength: MAX_DIFFERENCES,
  }) ?? []) {
    for (let step = 0; step < count && !added && !removed; step++)
      places.push([from + step, to + step]);
    if (!added) from += count;
    if (!removed) to += count;
  }
  return places;
}

/** Pairs chords that kept their order, then those that moved, and then each that was renamed in its place. */
export function pairChords(old: Chord[], fresh: Chord[], pairs: Map<Chord, Chord>): void {
  const keyOf = ({ name }: Chord): string => identityOf(name);
  const [before, after] = [old.map(keyOf), fresh.map(keyOf)];
  let inOrder = keptInOrder(before, after);
  // In `C C C` to `C C7 C`, the last C is still the last.
  const inPlace = [...after.keys()].filter((at) => before[at] === after[at]);
  if (old.length === fresh.length && inPlace.length >= inOrder.length)
    inOrder = inPlace.map((at) => [at, at]);
  for (const [was, now] of inOrder) pairs.set(fresh[now], old[was]);
  pairByKey(old, fresh, pairs, keyOf);

  const taken = new Set(pairs.values());
  const places = new Map(old.map((chord, at) => [chord, at]));
  let next = 0;
  for (const chord of fresh) {
    if (!pairs.has(chord) && old[next] && !taken.has(old[next])) {
      pairs.set(chord, old[next]);
      taken.add(old[next]);
    }
    if (pairs.has(chord)) next = places.get(pairs.get(chord)!)! + 1;
  }
}
