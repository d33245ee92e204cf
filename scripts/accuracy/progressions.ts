import {
  describeTransition,
  findVoicings,
  optimizeVoicings,
  pitchClass,
  soundingPitches,
  type Voicing,
} from '../../src/lib/music';
import { chord, ROOTS, STANDARD } from './cases';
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

export function progressionFigures(): Figure[] {
  const runs = IN_C.flatMap((names) => ROOTS.map((_, key) => transposed(names, key))).map(
    (names) => {
      const chords = names.split(' ').map(chord);
      const smooth = optimizeVoicings(
        chords.map((own) => ({ chord: own })),
        STANDARD,
      ) as Voicing[];
      const shapes = smooth.map(({ frets }, step) => ({
        root: chords[step].root,
        notes: soundingPitches(frets, STANDARD),
      }));
      return {
        shapes,
        before: movement(chords.map((own) => findVoicings(own, STANDARD)[0])),
        after: movement(smooth),
      };
    },
  );
  const total = (side: 'before' | 'after'): number => runs.reduce((sum, run) => sum + run[side], 0);
  const cut = total('before') / total('after');
  const shapes = runs.flatMap((run) => run.shapes);
  return [
    share(
      'Progressions no worse than voicing 1 throughout',
      1,
      runs,
      ({ before, after }) => after <= before,
    ),
    {
      label: 'Summed transition cost cut by',
      value: cut,
      target: 1.8,
      text: `${cut.toFixed(2)} times, target 1.8`,
    },
    share(
      "Solver's shapes with four strings or more",
      0.96,
      shapes,
      ({ notes }) => notes.length >= 4,
    ),
    share(
      "Solver's shapes with the root in the bass",
      0.9,
      shapes,
      ({ root, notes }) => pitchClass(Math.min(...notes)) === root,
    ),
  ];
}
