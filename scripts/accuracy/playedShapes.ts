import { findVoicings, formatShape, soundingPitches, type Frets } from '../../src/lib/music';
import { shape, STANDARD } from './cases';
import { beside, share, type Figure } from './figure';
import { byTrack, readChanges, usageOf } from './songData';

const COMMON = 10;

const isPartOf = (frets: Frets, whole: Frets): boolean =>
  frets.every((fret, string) => fret === null || fret === whole[string]);

const bassOf = (frets: Frets): number => Math.min(...soundingPitches(frets, STANDARD));

/** Our lists against the shapes that transcribers wrote, on tracks that were not fitted to. */
export function playedShapeFigures(folder: string): Figure[] {
  const usages = usageOf(byTrack(readChanges(folder)).heldOut.map(({ to }) => to)).map((usage) => ({
    ...usage,
    ours: findVoicings(usage.chord, STANDARD)
      .slice(0, 20)
      .map(({ frets }) => frets),
  }));
  const covered = (count: number): boolean[] =>
    usages.flatMap(({ shapes, ours }) =>
      [...shapes].flatMap(([played, uses]) =>
        Array<boolean>(uses).fill(
          ours.slice(0, count).some((listed) => isPartOf(shape(played), listed)),
        ),
      ),
    );
  const common = usages.filter(({ count }) => count >= COMMON);
  const areNew = common.flatMap(({ ours }) =>
    ours.map(
      (frets, at) =>
        !ours
          .slice(0, at)
          .some((earlier) => isPartOf(frets, earlier) && bassOf(frets) === bassOf(earlier)),
    ),
  );
  const places = common.map(({ shapes, ours }) => {
    const [[favourite]] = [...shapes].sort(([, one], [, other]) => other - one);
    return ours.map(formatShape).indexOf(favourite);
  });
  return [
    beside(
      share('Played shapes covered by our first 20, held out', 0.948, covered(20), Boolean),
      share('', 0, covered(1), Boolean),
    ),
    share('Of those 20, shapes that repeat no earlier one', 0.92, areNew, Boolean),
    share('The most played shape is first', 0.66, places, (place) => place === 0),
    share(
      'The most played shape is in the top three',
      0.82,
      places,
      (place) => place >= 0 && place < 3,
    ),
  ];
}
