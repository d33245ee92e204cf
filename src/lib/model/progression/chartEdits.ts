import { readChart, type Chart, type ChartResult } from '../../music';
import type { Progression, Step } from '../schema';
import { isSameTuning, isTuning } from '../tunings';
import { fitTitle, UNTITLED } from './progression';
import { newSteps, withSteps, type Edit } from './stepEdits';
import { identityOf } from './steps';

/** For each of `after`, its index in `before` or -1: a longest common subsequence. */
function align(before: string[], after: string[]): number[] {
  const partners = after.map(() => -1);
  let [start, rows, columns] = [0, before.length, after.length];
  // Most edits are local, which leaves only a small table to fill.
  while (start < rows && start < columns && before[start] === after[start])
    partners[start] = start++;
  while (rows > start && columns > start && before[rows - 1] === after[columns - 1])
    partners[--columns] = --rows;

  const common = Array.from(
    { length: rows - start + 1 },
    () => new Uint16Array(columns - start + 1),
  );
  for (let row = 1; row < common.length; row++) {
    const [above, own, key] = [common[row - 1], common[row], before[start + row - 1]];
    for (let column = 1; column < own.length; column++) {
      const best = above[column] > own[column - 1] ? above[column] : own[column - 1];
      own[column] = key === after[start + column - 1] ? above[column - 1] + 1 : best;
    }
  }
  while (rows > start && columns > start) {
    const [row, column] = [rows - start, columns - start];
    if (before[rows - 1] === after[columns - 1]) partners[--columns] = --rows;
    else if (common[row - 1][column] >= common[row][column - 1]) rows--;
    else columns--;
  }
  return partners;
}

function withDetails(song: Progression, { title, capo, tempo, beatsPerBar }: Chart): Progression {
  const name = fitTitle(title ?? '') || song.name;
  const details = { name, capo: capo ?? song.capo, tempoBpm: tempo ?? song.tempoBpm, beatsPerBar };
  const keys = Object.keys(details) as (keyof typeof details)[];
  return keys.every((key) => details[key] === song[key]) ? song : { ...song, ...details };
}

function withTuning(song: Progression, { pitches = song.pitches }: Chart): Progression {
  return isSameTuning(pitches, song.pitches) ? song : { ...song, tuningId: '', pitches };
}

/** Reads text that is meant for a song. Only an empty one can take the tuning that the text gives. */
export function readFor({ steps, pitches, beatsPerBar }: Progression, text: string): ChartResult {
  return readChart(text, beatsPerBar, (given) =>
    given && steps.length === 0 && isTuning(given) ? given : pitches,
  );
}

/** An empty song also takes the chart's tuning, capo, tempo and time, and its title if it has none. */
export const appendChart =
  (chart: Chart): Edit =>
  (song, limits) => {
    const title = song.name === UNTITLED ? chart.title : undefined;
    const set =
      song.steps.length === 0 ? withDetails(withTuning(song, chart), { ...chart, title }) : song;
    return withSteps(set, [...set.steps, ...newSteps(set, limits, chart.steps)]);
  };

/** Makes the song the chart. A chord that stays, or only moves, keeps its shape and pin. */
export const rewriteChart =
  (chart: Chart): Edit =>
  (song, limits) => {
    const set = withDetails(withTuning(song, chart), { ...chart, capo: chart.capo ?? 0 });
    const before = song.steps.map(({ chordName }) => identityOf(chordName));
    const after = chart.steps.map(({ name }) => identityOf(name));
    const partners = align(before, after);
    const taken = new Set(partners);
    const spare = new Map<string, Step[]>();
    song.steps.forEach((step, at) => {
      if (!taken.has(at)) spare.set(before[at], [...(spare.get(before[at]) ?? []), step]);
    });

    const steps = newSteps(set, limits, chart.steps).map((fresh, at) => {
      const old = partners[at] >= 0 ? song.steps[partners[at]] : spare.get(after[at])?.shift();
      if (!old || fresh.pinned) return fresh;
      const { chordName, beats, section } = fresh;
      const isSame = chordName === old.chordName && beats === old.beats && section === old.section;
      return isSame ? old : { ...old, chordName, beats, section };
    });
    return withSteps(set, steps);
  };
