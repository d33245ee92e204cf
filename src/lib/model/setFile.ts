import * as v from 'valibot';
import { splitSongs, unescaped, writeChordPro, writeDirective } from '../music';
import { newId } from './ids';
import { SetEntrySchema, type Progression, type SetEntry, type SongSet } from './schema';
import { MAX_SET_SONGS } from './sets';
import { fitTitle, UNTITLED } from './song/titles';
import { toShapedChart } from './song/toChart';

// A set's file starts with `{x_set: Friday}`, and each song says where it comes.
// So `{x_entry: 3 -2 4}` is third, two semitones down, with capo 4. With no capo it has its own.
const NAME = /^\{x_set: (.*)\}[ \t]*$\n?/m;
const ENTRY = /^\{x_entry: (\d+) (-?\d+)(?: (-?\d+))?\}[ \t]*$\n?/gm;

/** One song of a set's file, with each of its places among `entries`. */
export function writeSetSong(song: Progression, entries: SetEntry[]): string {
  const places = entries.flatMap(({ songId, shift, capo }, at) =>
    songId === song.id ? `{x_entry: ${[at + 1, shift, capo].join(' ').trim()}}\n` : [],
  );
  return places.join('') + writeChordPro(toShapedChart(song));
}

export const writeSetFile = (name: string, songs: string[]): string =>
  `${writeDirective('x_set', name)}\n${songs.join('\n{new_song}\n')}`;

/** A file's songs, and its set if it has one. An entry's `songId` is its song's index, counted from `first`. */
export function readSetFile(whole: string, first: number): { texts: string[]; set?: SongSet } {
  const name = NAME.exec(whole)?.[1];
  if (name === undefined) return { texts: splitSongs(whole) };
  const places: [number, SetEntry][] = [];
  const texts = splitSongs(whole).map((text, at) =>
    text.replace(NAME, '').replace(ENTRY, (line, place: string, shift: string, capo?: string) => {
      const entry = { songId: `${first + at}`, shift: +shift, capo: capo ? +capo : null };
      // The reader reports a line that stays as left out.
      if (!v.is(SetEntrySchema, entry) || places.length >= MAX_SET_SONGS) return line;
      places.push([+place, entry]);
      return '';
    }),
  );
  const entries = places.sort(([one], [other]) => one - other).map(([, entry]) => entry);
  return {
    texts,
    set: { id: newId(), name: fitTitle(unescaped(name)) || UNTITLED, entries },
  };
}
