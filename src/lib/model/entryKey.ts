import { keyName, moveKey, transposeNames } from '../music';
import type { Hand } from './hand';
import type { Listing, Progression, SetEntry } from './schema';
import { applyEdit } from './song/applyEdit';
import { keyOf } from './song/keys';
import { applySetup, nearestShift, setupOf } from './song/setup';

// An entry's shift moves the sound. Its capo keeps that sound, and so moves only the shapes.

export const isAsWritten = ({ capo }: Listing | Progression, entry: SetEntry): boolean =>
  entry.shift === 0 && (entry.capo ?? capo) === capo;

const shapeShift = ({ capo }: Listing | Progression, entry: SetEntry): number =>
  nearestShift(entry.shift + capo - (entry.capo ?? capo));

/** A listing with the entry's key, capo and chords. */
export function entryListing(listing: Listing, entry: SetEntry): Listing {
  if (isAsWritten(listing, entry)) return listing;
  const [key, shift] = [keyOf(listing), shapeShift(listing, entry)];
  return {
    ...listing,
    capo: entry.capo ?? listing.capo,
    key: key ? keyName(moveKey(key, shift)) : '',
    chords: transposeNames(listing.chords.split(' '), shift, key).join(' '),
  };
}

/** The song as the entry has it, to show, play and print. It is never stored. */
export function entrySong(song: Progression, entry: SetEntry, hand: Hand): Progression {
  if (isAsWritten(song, entry)) return song;
  const key = keyOf(song);
  const setup = {
    ...setupOf(song),
    capo: entry.capo ?? song.capo,
    shift: shapeShift(song, entry),
    key: key ? keyName(key) : '',
  };
  return applyEdit(applySetup(setup), song, hand);
}
