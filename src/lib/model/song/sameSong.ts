import { familyOf, stemOf, stemsOf } from '../copyNames';
import { listed } from '../listings';
import type { Listing, Progression } from '../schema';

/** What the player can neither see nor hear. Any field that a song gains is compared without more ado. */
const UNSEEN = new Set([
  'id',
  'sectionId',
  'createdAt',
  'updatedAt',
  'acceptedUnder',
  'tuningId',
  'score',
]);

/** In one order, so that equal values give equal text. */
function seen(value: unknown): unknown {
  if (!value || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map(seen);
  const fields: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort())
    if (!UNSEEN.has(key)) fields[key] = seen(value[key as keyof object]);
  return fields;
}

/** Equal for songs that a player could not tell apart, but for the date in a copy's name. */
export function fingerprint(song: Progression): string {
  const places = new Map(song.sections.map(({ id }, at) => [id, at]));
  const order = song.order.map(({ sectionId }) => places.get(sectionId));
  return JSON.stringify(seen({ ...song, name: stemOf(song.name), order }));
}

/** A song's fingerprint, and those of its copies whose names were cut to fit. */
export const fingerprints = (song: Progression): string[] =>
  stemsOf(song.name).map((name) => fingerprint({ ...song, name }));

/** The songs here that one of these may repeat. Only their fingerprints can tell. */
export function namesakes(songs: Progression[], here: Listing[]): Listing[] {
  const families = new Set(songs.map(({ name }) => familyOf(name)));
  return listed(here).filter(({ name }) => families.has(familyOf(name)));
}
