import { findVoicings, fingerShape, formatShape, type Frets } from '../../src/lib/music';
import { chord, readTable, shape, STANDARD } from './cases';
import { publishedChords } from './chordsDb';
import { share, type Figure } from './figure';

function taughtFirst(file: string, target: number): Figure {
  return share(
    `Taught shape is voicing 1, ${file}`,
    target,
    readTable(`cases/${file}`),
    ([name, shapes]) => {
      const [first] = findVoicings(chord(name), STANDARD);
      return shapes.split(' ').includes(formatShape(first.frets));
    },
  );
}

/** Whether `part` is `whole`, or `whole` with outer strings muted. */
function isTrimmed(part: Frets, whole: Frets): boolean {
  const strings = part.flatMap((fret, string) => (fret === null ? [] : string));
  const inner = (frets: Frets): string => frets.slice(strings[0], strings.at(-1)! + 1).join();
  return inner(part) === inner(whole);
}

export function voicingFigures(): Figure[] {
  // For each chord, where each of its published shapes stands in our list.
  const places = publishedChords.map((published) => {
    const ours = findVoicings(published.chord, STANDARD).map(({ frets }) => frets.join());
    return published.shapes.map(({ frets }) => ours.indexOf(frets.join()));
  });
  return [
    taughtFirst('first-voicings.tsv', 0.95),
    taughtFirst('other-first-voicings.tsv', 0.85),
    taughtFirst('held-out-first-voicings.tsv', 0.85),
    share(
      'Staples in the first 20, staples.tsv',
      1,
      readTable('cases/staples.tsv'),
      ([name, staple]) =>
        findVoicings(chord(name), STANDARD)
          .slice(0, 20)
          .some(({ frets }) => isTrimmed(shape(staple), frets)),
    ),
    share('chords-db chords with a shape in our top 3', 0.85, places, (found) =>
      found.some((place) => place >= 0 && place < 3),
    ),
    share('chords-db shapes in our list', 0.85, places.flat(), (place) => place >= 0),
  ];
}

export function fingerFigures(): Figure[] {
  const published = publishedChords.flatMap(({ shapes }) => shapes);
  return [
    share(
      'Taught fingering, fingerings.tsv',
      0.98,
      readTable('cases/fingerings.tsv'),
      ([frets, fingers]) =>
        fingers.split(' ').includes(formatShape(fingerShape(shape(frets))?.fingers ?? [])),
    ),
    share(
      'chords-db fingerings matched exactly',
      0.9,
      published,
      ({ frets, fingers }) => fingerShape(frets)?.fingers.join() === fingers.join(),
    ),
    share(
      'chords-db shapes called playable',
      1,
      published,
      ({ frets }) => fingerShape(frets) !== null,
    ),
  ];
}
