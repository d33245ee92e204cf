import { nameKey } from './names';
import { namesOf } from './progression/progression';
import type { Listing, Progression } from './schema';

export function listingOf({ steps, notes: _notes, ...details }: Progression): Listing {
  const chords = namesOf({ steps }).join(' ');
  return { ...details, stepCount: steps.length, chords, deletedAt: null };
}

export const differentChords = ({ chords }: Listing): string[] => [...new Set(chords.split(' '))];

const searchKey = (text: string): string =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'");

// Each keystroke searches every song.
const searchTexts = new WeakMap<Listing, string>();

/** Those not being deleted, last edited first. Each word of `search` is in the name or the chords. */
export function listed(listings: Listing[], search = ''): Listing[] {
  const words = searchKey(search).split(' ').filter(Boolean);
  const matches = (listing: Listing): boolean => {
    if (!searchTexts.has(listing))
      searchTexts.set(listing, searchKey([listing.name, ...differentChords(listing)].join(' ')));
    return words.every((word) => searchTexts.get(listing)!.includes(word));
  };
  return listings
    .filter((listing) => listing.deletedAt === null && (words.length === 0 || matches(listing)))
    .sort((one, other) => other.updatedAt - one.updatedAt);
}
