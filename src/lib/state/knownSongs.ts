import { familyOf } from '../model/copyNames';
import { listed } from '../model/listings';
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
  /** `twin` is the id of the song here that is the same. With none, this one is known from now on. */
  meet: (song: Progression) => Promise<{ twin?: string; length: number }>;
  /** One id for songs here that are the same, once they have been read. */
  sameAs: (id: string) => string;
};

/** The songs that are here, to tell a repeat by. One is read only when a namesake comes, and is not held. */
export function knownSongs(): KnownSongs {
  const ids = new Map<string, string>();
  const twins = new Map<string, string>();
  const unread = new Map<string, Listing[]>();
  for (const listing of listed(useData.getState().listings)) {
    const family = familyOf(listing.name);
    if (!unread.has(family)) unread.set(family, []);
    unread.get(family)!.push(listing);
  }
  function add(song: Progression): void {
    const digest = digestOf(fingerprint(song));
    if (ids.has(digest)) twins.set(song.id, ids.get(digest)!);
    else ids.set(digest, song.id);
  }
  async function meet(song: Progression): ReturnType<KnownSongs['meet']> {
    const family = familyOf(song.name);
    await mapSongs(unread.get(family) ?? [], (here) => here && add(here));
    unread.delete(family);
    const prints = fingerprints(song);
    const digests = prints.map(digestOf);
    const twin = digests.map((digest) => ids.get(digest)).find(Boolean);
    if (!twin) ids.set(digests[0], song.id);
    return { twin, length: prints[0].length };
  }
  return { meet, sameAs: (id) => twins.get(id) ?? id };
}
