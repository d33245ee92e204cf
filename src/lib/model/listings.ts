import { stepsOf } from '../music';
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

/** A FlatList would otherwise tell its rows apart by `key`, which in a song is the musical one. */
export const listingId = ({ id }: Listing): string => id;

export const differentChords = ({ chords }: Listing): string[] => [...new Set(chords.split(' '))];

/** Those not being deleted, last edited first. */
export const listed = (listings: Listing[]): Listing[] =>
  listings
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((one, other) => other.updatedAt - one.updatedAt);
