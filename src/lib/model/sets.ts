import type { Listing, SongSet } from './schema';

export const MAX_SET_SONGS = 200;

/** One place in a set. `id` tells the same song's places apart, and `slot` is its index in `songIds`. */
export type SetEntry = { id: string; slot: number; listing: Listing };

/** A song whose deletion can still be undone keeps its places, unseen. */
export function entriesOf({ songIds }: SongSet, listings: Listing[]): SetEntry[] {
  const live = new Map(
    listings.flatMap((listing) => (listing.deletedAt === null ? [[listing.id, listing]] : [])),
  );
  const seen = new Map<string, number>();
  return songIds.flatMap((songId, slot) => {
    const listing = live.get(songId);
    seen.set(songId, (seen.get(songId) ?? 0) + 1);
    return listing ? { id: `${songId} ${seen.get(songId)}`, slot, listing } : [];
  });
}
