import {
  bestVoicings,
  describeTransition,
  formatShape,
  optimizeVoicings,
  voicingOf,
  type ChordSpec,
  type Style,
  type Voicing,
} from '../../src/lib/music';
import { poseSong } from '../../src/lib/music/optimize/optimizeVoicings';
import { loopCost, solveLoop } from '../../src/lib/music/optimize/solve';
import { chord, readTable, ROOTS, shape, STANDARD } from './cases';
import { share, type Figure } from './figure';

const IN_C = [
  'C G Am F',
  'C Am F G',
  'C F G C',
  'Am F C G',
  'C Em F G',
  'Am G F E',
  'C G Am Em F C F G',
  'C7 F7 C7 G7 F7 C7',
  'Dm7 G7 Cmaj7',
  'Cmaj7 Am7 Dm7 G7',
  'Em7 A7 Dm7 G7 Cmaj7',
  'Bm7b5 E7 Am7',
  'Dm9 G13 Cmaj9',
  'Dm7 G7 Cmaj7 Fmaj7 Bm7b5 E7 Am7',
];

const transposed = (names: string, semitones: number): string =>
  names.replace(/[A-G]/g, (letter) => ROOTS[(ROOTS.indexOf(letter) + semitones) % 12]);

function movement(voicings: Voicing[]): number {
  return voicings
    .slice(1)
    .reduce((sum, to, from) => sum + describeTransition(voicings[from], to).cost, 0);
}

function solve(chords: ChordSpec[], style: Style, pitches = STANDARD): Voicing[] {
  return optimizeVoicings(
    chords.map((spec) => ({ chord: spec })),
    pitches,
    {},
    style,
  ) as Voicing[];
}

function isTaught([tuning, style, names, pin, shapes]: string[]): boolean {
  const steps = names.split(' ').map((name, at) => ({
    chord: chord(name),
    pinned: pin && at === 0 ? voicingOf(shape(pin)) : undefined,
  }));
  const taught = shapes.split(' ').map((alternatives) => alternatives.split(','));
  return optimizeVoicings(steps, tuning.split(' ').map(Number), {}, style as Style).every(
    (voicing, at) => taught[at].includes(formatShape(voicing?.frets ?? [])),
  );
}

/** How far the solver's cost is above the least of every combination of its options. */
function gapToBest(chords: ChordSpec[], style: Style): number {
  const { problem } = poseSong(
    chords.map((spec) => ({ chord: spec })),
    STANDARD,
    {},
    style,
  );
  const every = problem.unknowns.reduce<number[][]>(
    (so, costs) => so.flatMap((chosen) => costs.map((_, option) => [...chosen, option])),
    [[]],
  );
  const least = every.reduce((best, chosen) => Math.min(best, loopCost(problem, chosen)), Infinity);
  return loopCost(problem, solveLoop(problem)) - least;
}

const plain = (chords: ChordSpec[]): number =>
  movement(chords.flatMap((spec) => bestVoicings(1, spec, STANDARD)));

export function closestCut(label: string, songs: ChordSpec[][], target: number): Figure {
  const total = (cost: (chords: ChordSpec[]) => number): number =>
    songs.reduce((sum, chords) => sum + cost(chords), 0);
  const value =
    total(plain) / total((chords) => movement(solve(chords, 'closest').filter(Boolean)));
  return {
    label: `Closest's cut in transition cost, ${label}`,
    value,
    target,
    text: `${value.toFixed(2)} times less than voicing 1, target ${target}`,
  };
}

export function progressionFigures(): Figure[] {
  const songs = IN_C.flatMap((names) =>
    ROOTS.map((_, key) => transposed(names, key).split(' ').map(chord)),
  );
  const gaps = songs
    .filter(({ length }) => length <= 4)
    .flatMap((chords) =>
      (['familiar', 'easy', 'barre', 'jazz'] as const).map((style) => gapToBest(chords, style)),
    );

  return [
    share(
      'Taught progressions, progressions.tsv',
      10 / 11,
      readTable('cases/progressions.tsv'),
      ([tuning, style, names, shapes]) => isTaught([tuning, style, names, '', shapes]),
    ),
    share('Idioms, idioms.tsv', 8 / 9, readTable('cases/idioms.tsv'), isTaught),
    closestCut('short progressions', songs, 2),
    share(
      `Solved as well as by brute force (worst gap ${Math.max(...gaps).toFixed(2)})`,
      0.9,
      gaps,
      (gap) => gap < 1e-6,
    ),
  ];
}
