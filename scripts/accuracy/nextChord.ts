import { join } from 'node:path';
import { chordsOfKey, findKey, offerChords, parseChord, type ChordSpec } from '../../src/lib/music';
import { triadInKey, triadOf } from '../../src/lib/music/key/findKey';
import { chord, readTable } from './cases';
import { beside, share, type Figure } from './figure';
import { halves, readSheets } from './songData';

const triadName = (spec: ChordSpec): string =>
  triadInKey(spec.root, triadOf(spec), { tonic: 0, isMinor: false });

/** Each song as the names of its triads, with equal neighbours merged. */
export function readTriads(folder: string, half: 'fitted' | 'heldOut'): string[][] {
  return [
    ...halves(readTable(join(folder, 'songs.tsv')))[half].map(([, chart]) => chart),
    ...halves(readSheets(folder))[half].map(({ chords }) => chords),
  ]
    .map((text) =>
      text
        .split(' ')
        .map((name) => parseChord(name))
        .flatMap((parsed) => (parsed.ok ? triadName(parsed.chord) : []))
        .filter((name, at, names) => name !== names[at - 1]),
    )
    .filter((names) => names.length > 1);
}

export function nextChordFigures(folder: string): Figure[] {
  const changes = readTriads(folder, 'heldOut').flatMap((names) => {
    const chords = names.map(chord);
    return names.slice(1).map((next, at) => {
      const before = names.slice(0, at + 1);
      const rankIn = (offers: string[]): number => {
        const triads = [...new Set(offers.map((name) => triadName(chord(name))))];
        return triads.includes(next) ? triads.indexOf(next) : Infinity;
      };
      const plain = [...new Set(before), ...chordsOfKey(findKey(chords.slice(0, at + 1)))];
      return {
        isNew: !before.includes(next),
        offered: rankIn(offerChords(before)),
        plain: rankIn(plain),
      };
    });
  });
  const among = (label: string, target: number, count: number, some = changes): Figure =>
    beside(
      share(label, target, some, ({ offered }) => offered < count),
      share(label, target, some, ({ plain }) => plain < count),
      "listing the song's chords and then its key's",
    );
  return [
    among('The next chord is among three offers, held out', 0.89, 3),
    among('The next chord is among six offers, held out', 0.95, 6),
    among(
      'The same, of chords new to the song',
      0.6,
      6,
      changes.filter(({ isNew }) => isNew),
    ),
  ];
}
