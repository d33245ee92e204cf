import { familyOf } from '../model/copyNames';
import { listed, listingOf } from '../model/listings';
import type { Listing, Progression } from '../model/schema';
import { fingerprint, fingerprints } from '../model/song/sameSong';
import { mapSongs, useData } from './data';

/** A fingerprint is as long as its song, so only its length and 64 bits of hash are kept. */
function digestOf(print: string): string {
  let [one, other] = [0xdeadbeef, 0x41c6ce57];
  for (let at = 0; at < print.length; at++) {
    const code = print.charCodeAt(at);
    one = Math.imul(one ^ code ^ (one >>> 15), 2654435761);
    other = Math.imul(other ^ code ^ (other >>> 13), 1597334677);
  }
  return `${print.length} ${one} ${other}`;
}

type KnownSongs = {
  /** The id of the song here that is the same. If there is none, this one is known from now on. */
  meet: (song: Progression) => Promise<string | undefined>;
  /** One id for songs here that are the same, once they have been read. */
  sameAs: (id: string) => string;
  /** Lets go of the songs that were met, once they are stored. */
  release: () => void;
};

/** The songs that are here, to tell a repeat by. One is looked at only when a namesake comes. */
export function knownSongs(): KnownSongs {
  const ids = new Map<string, string>();
  const twins = new Map<string, string>();
  /** By family. An empty list is a family whose songs are all in `ids`. */
  const unread = new Map<string, Listing[]>();
  /** The first of a family, while it has no namesake and is not yet stored. */
  const held = new Map<string, Progression>();
  for (const listing of listed(useData.getState().listings)) {
    const family = familyOf(listing.name);
    if (!unread.has(family)) unread.set(family, []);
    unread.get(family)!.push(listing);
  }
  function add(song?: Progression | null): void {
    if (!song) return;
    const digest = digestOf(fingerprint(song));
    if (ids.has(digest)) twins.set(song.id, ids.get(digest)!);
    else ids.set(digest, song.id);
  }
  async function meet(song: Progression): Promise<string | undefined> {
    const family = familyOf(song.name);
    if (!unread.has(family) && !held.has(family)) return void held.set(family, song);
    await mapSongs(unread.get(family) ?? [], add);
    unread.set(family, []);
    add(held.get(family));
    held.delete(family);
    const digests = fingerprints(song).map(digestOf);
    const twin = digests.map((digest) => ids.get(digest)).find(Boolean);
    if (!twin) ids.set(digests[0], song.id);
    return twin;
  }
  function release(): void {
    for (const [family, song] of held) unread.set(family, [listingOf(song)]);
    held.clear();
  }
  return { meet, release, sameAs: (id) => twins.get(id) ?? id };
}
