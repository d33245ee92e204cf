import type { Style } from '../../src/lib/music';
import { crowdsFingertips, hasStrayMinorNinth } from '../../src/lib/music/optimize/faults';
import { isKind, type Profile } from '../../src/lib/music/optimize/profiles';
import { isFullCOrGShape, spanOf } from '../../src/lib/music/shapes';
import { STANDARD } from './cases';
import { share, type Figure } from './figure';
import { handoutOf, readSongs } from './handout';

/** A teacher's rules, over the different shapes of each song. */
export function shapeRuleFigures(folder: string): Figure[] {
  const songs = readSongs(folder);
  const shapesIn = (style: Style): Profile[] =>
    songs.flatMap((chords) => handoutOf(chords, style, STANDARD));
  const closest = shapesIn('closest');
  return [
    share(
      'Barre: no C- or G-shape barre',
      0.99,
      shapesIn('barre'),
      ({ voicing }) => !isFullCOrGShape(voicing),
    ),
    share(
      'Easy: a low bass is the root',
      0.99,
      shapesIn('easy'),
      (shape) => shape.low > 1 || !isKind(shape, 'inverted'),
    ),
    share(
      'Closest: four tones of a seventh chord',
      0.97,
      closest.filter(({ chord }) => chord.tones.some(({ degree }) => degree.endsWith('7'))),
      ({ tones }) => tones >= 4,
    ),
    share(
      'Closest: a span of 3 at most',
      0.99,
      closest,
      ({ voicing }) => spanOf(voicing.frets) <= 3,
    ),
    share(
      'Closest: three neighbours on the lowest fret are a barre',
      0.99,
      closest,
      ({ voicing }) => !crowdsFingertips(voicing),
    ),
    share('Closest: no minor ninth', 0.99, closest, (shape) => !hasStrayMinorNinth(shape)),
  ];
}
