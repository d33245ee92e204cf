import { allChords, pitchClass, transposeNames, type Body } from '../../music';
import { chordOf, identityOf } from './chordNames';
import { keptInOrder } from './pairing';
import { nearestShift } from './setup';

/** The share of the chords that must have moved alike. The rest are other edits. */
const SHARE = { stated: 0.5, guessed: 0.75 };

/** A `{transpose}` below the details moves only a part of the song. */
const statedIn = (text: string): number =>
  Number(/\{\s*transpose[:\s]+([+-]?\d+)/i.exec(text.trimStart().split(/\n\s*\n/, 1)[0])?.[1] ?? 0);

/** How far a text, which reads as `chart`, transposes the song. It is 0 if the chords differ in some other way. */
export function textShift(song: Body, chart: Body, text: string): number {
  const [old, fresh] = [song, chart].map((body) =>
    allChords(body).flatMap(({ name }) => (chordOf(name) ? name! : [])),
  );
  if (old.length === 0 || fresh.length === 0) return 0;
  const wanted = fresh.map(identityOf);
  const kept = (up: number): number =>
    keptInOrder(transposeNames(old, up).map(identityOf), wanted).length;

  const stated = pitchClass(statedIn(text));
  if (stated !== 0 && kept(stated) >= SHARE.stated * old.length) return nearestShift(stated);

  // `G C` to `C F`, or `C E Ab` to `E Ab C`, is more likely an edit than a new key.
  const had = new Set(old.map(identityOf));
  if (had.size < 3 || wanted.every((chord) => had.has(chord))) return 0;
  const guessed = [0, -1]
    .map((end) => pitchClass(chordOf(fresh.at(end)!)!.root - chordOf(old.at(end)!)!.root))
    .find((up) => {
      const count = up === 0 ? 0 : kept(up);
      return count >= SHARE.guessed * Math.max(old.length, fresh.length) && count > kept(0);
    });
  return nearestShift(guessed ?? 0);
}
