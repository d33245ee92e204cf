import { allChords, pitchClass, transposeNames, type Body, type ReadSheet } from '../../music';
import { chordOf, identityOf } from './chordNames';
import { keptInOrder } from './pairing';
import { nearestShift } from './setup';

/** The share of the chords that must have moved alike. The rest are other edits. */
const SHARE = { stated: 0.5, guessed: 0.75 };

/** How far a text transposes the whole song. It is 0 if the chords differ in some other way. */
export function textShift(song: Body, { chart, shifts }: ReadSheet): number {
  const [old, fresh] = [song, chart].map((body) =>
    allChords(body).flatMap(({ name }) => (chordOf(name) ? name! : [])),
  );
  if (old.length === 0 || fresh.length === 0 || shifts.length > 1) return 0;
  const wanted = fresh.map(identityOf);
  const kept = (up: number): number =>
    keptInOrder(transposeNames(old, up).map(identityOf), wanted).length;
  const fits = (up: number, least: number): boolean =>
    up !== 0 && kept(up) >= Math.max(least, kept(0) + 1);

  const [stated = 0] = shifts;
  if (fits(stated, SHARE.stated * old.length)) return nearestShift(stated);

  // `G C` to `C F`, or `C E Ab` to `E Ab C`, is more likely an edit than a new key.
  const had = new Set(old.map(identityOf));
  if (had.size < 3 || wanted.every((chord) => had.has(chord))) return 0;
  const ends = [0, -1].map((end) =>
    pitchClass(chordOf(fresh.at(end)!)!.root - chordOf(old.at(end)!)!.root),
  );
  // A song that still starts or ends as it did changes key on the way.
  if (ends.includes(0)) return 0;
  const least = SHARE.guessed * Math.max(old.length, fresh.length);
  return nearestShift(ends.find((up) => fits(up, least)) ?? 0);
}
