import { INDEX } from '../fingers';
import type { Voicing } from '../types';
import type { Profile } from './profiles';

const MINOR_NINTH = 13;
/** Two notes a tone apart blur below this pitch (G3), and two a third apart below this one (A2). */
const [LOWEST_CLEAR_SECOND, LOWEST_CLEAR_THIRD] = [55, 45];

/** The harshest interval between two voices, in a chord whose name does not ask for it, as C7b9 and D/C# do. */
export const hasStrayMinorNinth = ({ notes, chord }: Profile): boolean =>
  notes.some((note) => note % 12 !== chord.bass && notes.includes(note + MINOR_NINTH)) &&
  !chord.tones.some(({ degree }) => degree === 'b9');

/** A string that sounds no higher than the one below it, as an open string among high frets can. */
export const hasCrossedVoices = ({ notes }: Profile): boolean =>
  notes.slice(1).some((note, below) => note <= notes[below]);

/** Two voices too close together for how low they are, as in G9 `3232xx`. */
export const isMuddy = ({ notes }: Profile): boolean =>
  notes.slice(1).some((note, below) => {
    const gap = Math.abs(note - notes[below]);
    return gap <= 4 && notes[below] < (gap <= 2 ? LOWEST_CLEAR_SECOND : LOWEST_CLEAR_THIRD);
  });

/** The bass lies three frets above the index, so the little finger must cross the neck, as in `8x575x`. */
export const reachesForBass = ({ voicing, low }: Profile): boolean =>
  voicing.frets[low]! - voicing.baseFret >= 3;

/** A 9th in the bass makes another chord: Cadd9 as `xx0010` is C/D. */
export const hasNinthInBass = ({ notes, chord }: Profile): boolean =>
  chord.bass === null &&
  chord.tones.some(({ degree }) => degree === '9') &&
  notes[0] % 12 === (chord.root + 2) % 12;

/** A barre shape taken apart to free a string, as in F `103211`, which is harder than the barre. */
export function isBrokenBarre({ voicing: { frets, baseFret }, low }: Profile): boolean {
  const fretted = frets.filter(Boolean).length;
  const holdsBothEdges = frets[low] === baseFret && frets.at(-1) === baseFret;
  return frets.includes(0, low + 1) && fretted >= (holdsBothEdges ? 4 : 5);
}

/** Three neighbouring strings on the lowest fret, which the index could cover but does not. */
export const crowdsFingertips = ({
  frets,
  fingers,
  baseFret,
}: Pick<Voicing, 'frets' | 'fingers' | 'baseFret'>): boolean =>
  baseFret > 0 &&
  frets.some(
    (_, first) =>
      [0, 1, 2].every((next) => frets[first + next] === baseFret) &&
      [0, 1, 2].some((next) => fingers[first + next] !== INDEX),
  );
