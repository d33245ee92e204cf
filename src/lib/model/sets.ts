import type { Listing, SetEntry, SongSet } from './schema';

export const MAX_SET_SONGS = 200;

/** A song as it is written, in its own key and with its own capo. */
export const plainEntry = (songId: string): SetEntry => ({ songId, shift: 0, capo: null });

/** One place in a set. `id` tells the same song's places apart, and `slot` is its index in `entries`. */
export type SetPlace = { id: string; slot: number; entry: SetEntry; listing: Listing };

// Each set in the list asks for these, and there may be thousands of songs.
const remembered = new WeakMap<Listing[], Map<string, Listing>>();

function liveSongs(listings: Listing[]): Map<string, Listing> {
  if (!remembered.has(listings)) {
    const live = listings.filter(({ deletedAt }) => deletedAt === null);
    remembered.set(listings, new Map(live.map((listing) => [listing.id, listing])));
  }
  return remembered.get(listings)!;
}

/** A song whose deletion can still be undone keeps its places, unseen. */
export function entriesOf({ entries }: Pick<SongSet, 'entries'>, listings: Listing[]): SetPlace[] {
  const live = liveSongs(listings);
  const seen = new Map<string, number>();
  return entries.flatMap((entry, slot) => {
    const { songId } = entry;
    const listing = live.get(songId);
    seen.set(songId, (seen.get(songId) ?? 0) + 1);
    return listing ? { id: `${songId} ${seen.get(songId)}`, slot, entry, listing } : [];
  });
}
