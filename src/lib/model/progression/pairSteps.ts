import { diffArrays } from 'diff/lib/diff/array.js';
import { BARS_A_LINE, intoBars } from '../../music';

type Written = { identity: string; beats: number; section?: string; words?: string };

/** Past this, comparing is slow, and the song is so changed that order says little. */
const MAX_DIFFERENCES = 300;

/** For each step, the chords of the run that it is in and its place there. A run starts at each of `starts`. */
function placesIn(steps: Written[], starts: Set<Written>, numbers: Map<string, number>): string[] {
  const runs: Written[][] = [];
  for (const step of steps) {
    if (starts.has(step) || runs.length === 0) runs.push([]);
    runs[runs.length - 1].push(step);
  }
  return runs.flatMap((run) => {
    const chords = run.map(({ identity }) => identity).join(' ');
    if (!numbers.has(chords)) numbers.set(chords, numbers.size);
    return run.map((_, at) => `${numbers.get(chords)} ${at}`);
  });
}

/** Ways to know each step again, from the surest to the least sure. */
function keysOf(steps: Written[], beatsPerBar: number, numbers: Map<string, number>): string[][] {
  let [name, barsIn] = ['', 0];
  const sections = steps.map(({ section }) => (name = section ?? name));
  const lineStarts = intoBars(steps, beatsPerBar).flatMap(({ section, cells }) => {
    if (section) barsIn = 0;
    return barsIn++ % BARS_A_LINE === 0 ? cells[0].step : [];
  });
  const inSection = placesIn(steps, new Set(steps.filter(({ section }) => section)), numbers);
  const onLine = placesIn(steps, new Set(lineStarts), numbers);
  const sung = steps.map(({ identity, words = '' }) =>
    words.trim() ? `${identity} ${words.trim()}` : '',
  );
  const named = (keys: string[]): string[] =>
    keys.map((key, at) => key && `${sections[at]}\n${key}`);
  const identities = steps.map(({ identity }) => identity);
  return [
    named(sung),
    named(inSection),
    sung,
    named(onLine),
    named(identities),
    inSection,
    identities,
  ];
}

/** For each of `after`, the index of the step of `before` that it is, or -1. Steps may have moved. */
export function pairSteps(before: Written[], after: Written[], beatsPerBar: number): number[] {
  const numbers = new Map<string, number>();
  const [oldKeys, newKeys] = [before, after].map((steps) => keysOf(steps, beatsPerBar, numbers));
  const partners = after.map(() => -1);
  const taken = new Set<number>();
  oldKeys.forEach((keys, way) => {
    const wanted = newKeys[way];
    const pair = (old: number, fresh: number): unknown => taken.add((partners[fresh] = old));
    const [inOld, inNew] = [
      new Set(keys.filter((_, at) => !taken.has(at))),
      new Set(wanted.filter((_, at) => partners[at] < 0)),
    ];
    const olds = [...keys.keys()].filter((at) => keys[at] && !taken.has(at) && inNew.has(keys[at]));
    const news = [...wanted.keys()].filter(
      (at) => wanted[at] && partners[at] < 0 && inOld.has(wanted[at]),
    );

    // Those that kept their order are paired first, and then those that moved, in turn.
    let [old, fresh] = [0, 0];
    const changes = diffArrays(
      olds.map((at) => keys[at]),
      news.map((at) => wanted[at]),
      { maxEditLength: MAX_DIFFERENCES },
    );
    for (const { count, added, removed } of changes ?? []) {
      for (let step = 0; step < count && !added && !removed; step++)
        pair(olds[old + step], news[fresh + step]);
      if (!added) old += count;
      if (!removed) fresh += count;
    }
    const spare = new Map<string, number[]>();
    for (const at of olds.reverse())
      if (!taken.has(at))
        spare
          .set(keys[at], spare.get(keys[at]) ?? [])
          .get(keys[at])!
          .push(at);
    for (const at of news) {
      const moved = partners[at] < 0 ? spare.get(wanted[at])?.pop() : undefined;
      if (moved !== undefined) pair(moved, at);
    }
  });
  return partners;
}
