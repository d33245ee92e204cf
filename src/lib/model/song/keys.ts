import {
  borrowedChords,
  cellOf,
  chordsOfKey,
  findKey,
  FIRST_KEY,
  keyAsWritten,
  keyName,
  moveKey,
  numeralOf,
  offerChords,
  scaleOf,
  type Key,
} from '../../music';
import type { Listing, Progression } from '../schema';
import { chordOf, identityOf, namesOf } from './chordNames';

const LIKELY = 6;
const MAX_OFFERS = 24;

/** The key of a song's shapes: the chosen one, or else the one found, spelled as its chords are. Null with no key and no chord. */
export function keyOf(song: Progression | Listing): Key | null {
  const chosen = chordOf(song.key || null);
  const names = 'sections' in song ? namesOf(song) : song.chords.split(' ');
  const chords = names.flatMap((name) => chordOf(name) ?? []);
  if (chosen)
    return keyAsWritten({ tonic: chosen.root, isMinor: song.key.endsWith('m') }, [
      ...chords,
      chosen,
    ]);
  return chords.length > 0 ? keyAsWritten(findKey(chords), chords) : null;
}

/** The key that the shapes are named in, and the one that they sound in. */
export function songKeys(
  song: Progression | Listing,
): { written: string; sounding: string } | null {
  const key = keyOf(song);
  return key && { written: keyName(key), sounding: keyName(moveKey(key, song.capo)) };
}

/** `song` has a sheet's chords in place of those of `before`. A chosen key that they do not fit is dropped. */
export function withKeyOfSheet(before: Progression, song: Progression): Progression {
  if (!song.key) return song;
  const [chosen, unkeyed] = [keyOf(song)!, { ...song, key: '' }];
  const triadsIn = (names: string[]): number[] =>
    names.flatMap((name) => chordOf(name) ?? []).map((chord) => cellOf(chord, chosen));
  const known = new Set(triadsIn([...chordsOfKey(chosen), ...namesOf(before)]));
  const fits =
    triadsIn(namesOf(song)).every((triad) => known.has(triad)) ||
    scaleOf(keyOf(unkeyed)!) === scaleOf(chosen);
  return fits ? song : unkeyed;
}

export type Offer = { name: string; numeral: string };

/** The six likeliest chords, the last one again, the rest of the key, what it borrows, and the song's others. */
export function offersAfter(song: Progression, namesBefore: readonly string[]): Offer[] {
  const key = keyOf(song) ?? FIRST_KEY;
  const ranked = offerChords(namesBefore, key);
  const names = [
    ...ranked.slice(0, LIKELY),
    ...namesBefore.slice(-1),
    ...chordsOfKey(key),
    ...borrowedChords(key),
    ...new Set(namesOf(song)),
    ...ranked,
  ];
  const identities = names.map(identityOf);
  return names
    .filter((name, at) => chordOf(name) && identities.indexOf(identities[at]) === at)
    .slice(0, MAX_OFFERS)
    .map((name) => ({ name, numeral: numeralOf(name, key) }));
}
