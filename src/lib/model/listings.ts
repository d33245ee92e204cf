import { nameKey } from './names';
import { differentNames } from './progression/progression';
import type { Listing, Progression } from './schema';

const OPENING_CHORDS = 8;

export function listingOf({ steps, ...details }: Progression): Listing {
  const opening = differentNames(steps).slice(0, OPENING_CHORDS).join(' ');
  return { ...details, stepCount: steps.length, opening, deletedAt: null };
}

const searchKey = (text: string): string =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'");

/** Those not being deleted, last edited first. Each word of `search` is in the name or first chords. */
export function listed(listings: Listing[], search = ''): Listing[] {
  const words = searchKey(search).split(' ').filter(Boolean);
  const matches = ({ name, opening }: Listing): boolean => {
    const text = searchKey(`${name} ${opening}`);
    return words.every((word) => text.includes(word));
  };
  return listings
    .filter((listing) => listing.deletedAt === null && (words.length === 0 || matches(listing)))
    .sort((one, other) => other.updatedAt - one.updatedAt);
}
