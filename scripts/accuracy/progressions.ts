import {
  bassOf,
  describeTransition,
  bestVoicings,
  formatShape,
  isInFamily,
  optimizeVoicings,
  soundingPitches,
  type ChordSpec,
  type Style,
  type Voicing,
} from '../../src/lib/music';
import { poseSong } from '../../src/lib/music/optimize/optimizeVoicings';
import { loopCost, settleLoop } from '../../src/lib/music/optimize/settle';
import { chord, readTable, ROOTS, STANDARD } from './cases';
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
    chords.map((own) => ({ chord: own })),
    pitches,
    {},
    style,
  ) as Voicing[];
}

function isRooted({ frets }: Voicing, own: ChordSpec): boolean {
  return !frets.includes(0) && Math.min(...soundingPitches(frets, STANDARD)) % 12 === bassOf(own);
}

const RULES: [Style, (voicing: Voicing, own: ChordSpec) => boolean][] = [
  ['easy', (voicing, own) => isInFamily('easy', voicing, own, STANDARD)],
  ['barre', isRooted],
  [
    'jazz',
    (voicing, own) =>
      isRooted(voicing, own) &&
      soundingPitches(voicing.frets, STANDARD).length <= 4 &&
      voicing.frets.findIndex(Boolean) <= 1,
  ],
];

/** How far the solver's cost is above the least of every combination of its options. */
function gapToBest(chords: ChordSpec[], style: Style): number {
  const { problem } = poseSong(
    chords.map((own) => ({ chord: own })),
    STANDARD,
    {},
    style,
  );
  const every = problem.unknowns.reduce<number[][]>(
    (so, costs) => so.flatMap((chosen) => costs.map((_, option) => [...chosen, option])),
    [[]],
  );
  const least = every.reduce((best, chosen) => Math.min(best, loopCost(problem, chosen)), Infinity);
  return loopCost(problem, settleLoop(problem)) - least;
}

const plain = (chords: ChordSpec[]): number =>
  movement(chords.flatMap((own) => bestVoicings(1, own, STANDARD)));

export function closestCut(label: string, songs: ChordSpec[][], target: number): Figure {
  const total = (cost: (chords: ChordSpec[]) => number): number =>
    songs.reduce((sum, chords) => sum + cost(chords), 0);
  const value =
    total(plain) / total((chords) => movement(solve(chords, 'closest').filter(Boolean)));
  return {
    label: `Closest's cut in transition cost, ${label}`,
    value,
    target,
    text: `${value.toFixed(2)} times, target ${target}`,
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
      ([tuning, style, names, shapes]) =>
        solve(names.split(' ').map(chord), style as Style, tuning.split(' ').map(Number)).every(
          ({ frets }, step) => shapes.split(' ')[step].split(',').includes(formatShape(frets)),
        ),
    ),
    share(
      'Familiar moves no more than voicing 1 throughout',
      1,
      songs,
      (chords) => movement(solve(chords, 'familiar')) <= plain(chords),
    ),
    // A floor against regressions. The aim, which real tracks are measured against, is 3.
    closestCut('short progressions', songs, 2.5),
    ...RULES.map(([style, keeps]) =>
      share(
        `Steps that keep the rule of ${style}`,
        0.95,
        songs.flatMap((chords) =>
          solve(chords, style).map((voicing, step) => keeps(voicing, chords[step])),
        ),
        Boolean,
      ),
    ),
    share(
      `Solved as well as by brute force (worst gap ${Math.max(...gaps).toFixed(2)})`,
      0.9,
      gaps,
      (gap) => gap < 1e-6,
    ),
  ];
}
