import { parseChord } from '../names/parseChord';
import { chordKey } from '../names/print';
import { pitchClass, plainNoteName } from '../notes';
import type { ChordSpec } from '../types';
import { findKey, type Key } from './findKey';
import { triadUnder } from './simplify';

const CAPOS = [0, 1, 2, 3, 4, 5, 6, 7];

/** `kind` is the same for Am7 and Dm7. */
type Named = { chord: ChordSpec; kind: string };
const read = new Map<string, Named | null>();

/** Remembered, since a search asks for the same few names in every song. */
function named(name: string): Named | null {
  if (!read.has(name)) {
    const parsed = parseChord(name);
    if (!parsed.ok) return null;
    const { chord } = parsed;
    const bass = pitchClass((chord.bass ?? chord.root) - chord.root);
    read.set(name, { chord, kind: chordKey({ ...chord, root: 0, bass }) });
  }
  return read.get(name)!;
}

/** A chord of a song, and the triad under it. A name that cannot be read has no kind. */
export type Reduced = { name: string; root: number; kind?: string; triad: string };

/** A song's different chords, from all its names in playing order. */
export function reduceChords(names: readonly string[]): Reduced[] {
  let key: Key | undefined;
  return [...new Set(names)].map((name) => {
    const found = named(name);
    if (!found) return { name, root: 0, triad: '' };
    const { chord, kind } = found;
    // Finding the key is slow, and only a chord with no third needs it.
    if (!chord.tones.some(({ degree }) => degree === '3' || degree === 'b3'))
      key ??= findKey(names.flatMap((other) => named(other)?.chord ?? []));
    return { name, root: chord.root, kind, triad: triadUnder(chord, key!) };
  });
}

/** `played` is what is played for each of the song's chords. `lacks` is those that are not known. */
export type Fit = { capo: number; played: string[]; lacks: string[] };

/**
 * Gives the ways to keep a song's sound with a capo up to 7, that lack at most `mostLacking` chords.
 * A chord that is not known becomes its triad. Fewest lacking come first, and then the song's own capo.
 */
export function fitterFor(
  known: readonly string[],
  mostLacking = Infinity,
): (chords: Reduced[], capo: number) => Fit[] {
  const byKind: Record<string, string[] | undefined> = {};
  for (const { chord, kind } of known.flatMap((name) => named(name) ?? []))
    (byKind[kind] ??= [])[chord.root] = chord.display;
  const triads = Object.fromEntries(
    ['', 'm', 'dim'].map((triad) => [triad, byKind[named(`C${triad}`)!.kind]]),
  );
  return (chords, own) => {
    const fits: Fit[] = [];
    // A guitar that is tuned down may stay so.
    for (const capo of own < 0 ? [own, ...CAPOS] : CAPOS) {
      const [played, lacks]: string[][] = [[], []];
      for (let at = 0; at < chords.length && lacks.length <= mostLacking; at++) {
        const { name, root, kind, triad } = chords[at];
        const moved = pitchClass(root + own - capo);
        const had = kind && (byKind[kind]?.[moved] ?? triads[triad]?.[moved]);
        played.push(had || (kind ? plainNoteName(moved) + triad : name));
        if (!had && !lacks.includes(played[at])) lacks.push(played[at]);
      }
      if (lacks.length <= mostLacking) fits.push({ capo, played, lacks });
    }
    const rank = ({ capo, lacks }: Fit): number => 10 * lacks.length + (capo === own ? -1 : capo);
    return fits.sort((one, other) => rank(one) - rank(other));
  };
}

/** The capo that brings a song nearest to the chords that a player knows, and what they still lack. */
export function fitToKnown(
  names: readonly string[],
  capo: number,
  known: readonly string[],
): { capo: number; lacks: string[] } {
  const [best] = fitterFor(known)(reduceChords(names), capo);
  return { capo: best.capo, lacks: best.lacks };
}
