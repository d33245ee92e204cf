import { stepsOf } from '../music';
import { nameKey } from './names';
import type { Listing, Progression } from './schema';
import { namesOf } from './song/chordNames';

export function listingOf(song: Progression): Listing {
  const { sections: _sections, order: _order, shapes: _shapes, notes: _notes, ...details } = song;
  const chords = namesOf(song).join(' ');
  return { ...details, stepCount: stepsOf(song).length, chords, deletedAt: null };
}

/** What is sung, a line at a time, for search. */
export const wordsOf = ({ sections }: Progression): string =>
  sections
    .flatMap(({ lines }) => lines.flatMap((line) => (line.kind === 'sung' ? line.words : [])))
    .join('\n');

export const differentChords = ({ chords }: Listing): string[] => [...new Set(chords.split(' '))];

const searchKey = (text: string): string =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'");

// Each keystroke searches every song.
const searchTexts = new WeakMap<Listing, string>();

/** Those not being deleted, last edited first. Each word of `search` is in the name, artist or chords. */
export function listed(listings: Listing[], search = ''): Listing[] {
  const words = searchKey(search).split(' ').filter(Boolean);
  const matches = (listing: Listing): boolean => {
    if (!searchTexts.has(listing))
      searchTexts.set(
        listing,
        searchKey([listing.name, listing.artist, ...differentChords(listing)].join(' ')),
      );
    return words.every((word) => searchTexts.get(listing)!.includes(word));
  };
  return listings
    .filter((listing) => listing.deletedAt === null && (words.length === 0 || matches(listing)))
    .sort((one, other) => other.updatedAt - one.updatedAt);
}
