import { fitterFor, reduceChords, type Fit, type Reduced } from '../music';
import type { Listing } from './schema';
import { chordOf, identityOf } from './song/chordNames';

/** Accents, apostrophes and what cannot be seen. */
const IGNORED = /[\u0300-\u036f]|[\u200b-\u200f'’\u00ad]|\ufe0e|\ufe0f/g;
/** Unicode does not take these apart into a letter and an accent. */
const PLAIN: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** As in "G, C and D". */
const JOINING_WORD = /^(and|&|\+)$/i;

const searchKey = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/[øłđıßæœ]/g, (letter) => PLAIN[letter]);

/** `text` is the title, with the words and notes once they are read. */
type Entry = { title: string; text?: string; chords?: Reduced[] };

// An edit makes a new listing, so what is kept for one cannot go stale.
const entries = new WeakMap<Listing, Entry>();

function entryOf(listing: Listing): Entry {
  if (!entries.has(listing))
    entries.set(listing, { title: searchKey(`${listing.name}\n${listing.artist}`) });
  return entries.get(listing)!;
}

const chordsOf = (listing: Listing): Reduced[] =>
  (entryOf(listing).chords ??= reduceChords(listing.chords ? listing.chords.split(' ') : []));

export const lacksText = (listing: Listing): boolean => entries.get(listing)?.text === undefined;

export function keepText(listing: Listing, wordsAndNotes: string): void {
  const entry = entryOf(listing);
  entry.text = `${entry.title}\n${searchKey(wordsAndNotes)}`;
  // Now, so that the first key of a search need not wait for it.
  chordsOf(listing);
}

const escaped = (word: string): string => searchKey(word).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** How a song is played with the known chords. `names` are its own, in step with `played`. */
export type SongFit = Fit & { names: string[]; isAsWritten: boolean };

export type Found = {
  rows: Listing[];
  /** By song id, when the search is a list of chords. */
  fits?: Map<string, SongFit>;
  /** The one more chord that would fit the most other songs. */
  next?: { name: string; count: number };
};

function fitAll(listings: Listing[], known: string[]): Omit<Found, 'rows'> {
  const fitter = fitterFor(known, 1);
  const fits = new Map<string, SongFit>();
  const opens = new Map<string, number>();
  for (const listing of listings) {
    const chords = chordsOf(listing);
    const ways = chords.length > 0 ? fitter(chords, listing.capo) : [];
    const [best] = ways;
    if (best?.lacks.length === 0) {
      const names = chords.map(({ name }) => name);
      const isAsWritten =
        best.capo === listing.capo &&
        names.every((name, at) => identityOf(name) === identityOf(best.played[at]));
      fits.set(listing.id, { ...best, names, isAsWritten });
    } else
      for (const name of new Set(ways.map(({ lacks }) => lacks[0])))
        if (chordOf(name)) opens.set(name, (opens.get(name) ?? 0) + 1);
  }
  const [most] = [...opens].sort((one, other) => other[1] - one[1]);
  return { fits, next: most && { name: most[0], count: most[1] } };
}

/**
 * The songs that have each word of `search` in their text or as a chord, with titles first.
 * Two or more chords alone give the songs that they can play, and then those that say them.
 */
export function findSongs(listings: Listing[], search: string): Found {
  const words = search.split(/[\s,]+/).filter(Boolean);
  if (words.length === 0) return { rows: listings };
  const terms = words.map((word) => {
    const chord = chordOf(word) && identityOf(word);
    // A chord's name must start a word, so that B7 does not find Db7.
    return { chord, pattern: new RegExp((chord ? '\\b' : '') + escaped(word)) };
  });
  const isInTitle = (listing: Listing): boolean =>
    terms.every(({ pattern }) => pattern.test(entryOf(listing).title));
  const inTurn = (...tests: ((listing: Listing) => boolean)[]): Listing[] => [
    ...new Set(tests.flatMap((test) => listings.filter(test))),
  ];

  const known = words.filter((word) => !JOINING_WORD.test(word));
  if (known.length > 1 && known.every((word) => chordOf(word))) {
    const fitted = fitAll(listings, known);
    // Most songs have a word that starts with each letter, so only the whole phrase counts.
    const phrase = new RegExp(`\\b${words.map(escaped).join('[\\s,]+')}`);
    const rows = inTurn(
      ({ id }) => fitted.fits!.has(id),
      isInTitle,
      (listing) => phrase.test(entryOf(listing).text ?? ''),
    );
    return { ...fitted, rows };
  }
  const rows = inTurn(isInTitle, (listing) => {
    const { title, text = title } = entryOf(listing);
    return terms.every(
      ({ chord, pattern }) =>
        (chord && chordsOf(listing).some(({ name }) => identityOf(name) === chord)) ||
        pattern.test(text),
    );
  });
  return { rows };
}

export function byName(listings: Listing[]): Listing[] {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return [...listings].sort((one, other) => compare(one.name, other.name));
}
