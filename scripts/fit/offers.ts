import { writeFileSync } from 'node:fs';
import { findKey } from '../../src/lib/music';
import { TRIADS } from '../../src/lib/music/key/findKey';
import { cellOf, OFFER_WEIGHTS, rankCells } from '../../src/lib/music/key/offerChords';
import { chord } from '../accuracy/cases';
import { readTriads } from '../accuracy/nextChord';
import { rewriteWeights } from './rewrite';

const CELLS = [...Array(12 * TRIADS.length).keys()];
/** Each row starts with this many changes, shared as all rows' are, so that a rare chord has offers too. */
const PRIOR = 20;
const TRIED = [0.1, 0.2, 0.4, 0.8, 1.5, 3, 6];

/** Each change as the app meets it: in the key that the chords before it suggest. */
const songs = readTriads(process.argv[2], 'fitted').map((names) => {
  const chords = names.map(chord);
  return chords.slice(1).map((next, at) => {
    const before = chords.slice(0, at + 1);
    const key = findKey(before);
    const played = before.map((one) => cellOf(one, key));
    return { played, next: cellOf(next, key), change: `${names[at]} ${names[at + 1]}` };
  });
});

// A song counts each change once, since the app learns its repeats from the song itself.
const firsts = songs.flatMap((song) =>
  song.filter(({ change }, at) => song.findIndex((other) => other.change === change) === at),
);
const countOf = (changes: typeof firsts, cell: number): number =>
  changes.filter(({ next }) => next === cell).length;
const table = CELLS.map((from) => {
  const row = firsts.filter(({ played }) => played.at(-1) === from);
  return CELLS.map((to) => {
    const count = countOf(row, to) + (PRIOR * countOf(firsts, to)) / firsts.length;
    return Math.round((1000 * count) / (row.length + PRIOR));
  });
});

/** The sum of the three shares that `npm run accuracy` reports. */
function merit(weights: typeof OFFER_WEIGHTS): number {
  const ranks = songs.flat().map(({ played, next }) => ({
    rank: rankCells(played, table, weights).indexOf(next),
    isNew: !played.includes(next),
  }));
  const among = (count: number, some = ranks): number =>
    some.filter(({ rank }) => rank < count).length / some.length;
  return (
    among(3) +
    among(6) +
    among(
      6,
      ranks.filter(({ isNew }) => isNew),
    )
  );
}

const names = Object.keys(OFFER_WEIGHTS) as (keyof typeof OFFER_WEIGHTS)[];
const weights = { anywhere: 1, afterLast: 1, afterLastTwo: 1 };
for (const name of [...names, ...names]) {
  const merits = TRIED.map((value) => merit({ ...weights, [name]: value }));
  weights[name] = TRIED[merits.indexOf(Math.max(...merits))];
}

const rows = table.map((row) => `  ${JSON.stringify(row)}`).join(',\n');
writeFileSync('src/lib/music/key/offerTable.json', `[\n${rows}\n]\n`);
rewriteWeights(
  'src/lib/music/key/offerChords.ts',
  names,
  names.map((name) => weights[name]),
);
