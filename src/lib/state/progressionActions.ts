import { withoutSongs } from '../model/appData';
import { createNamer, stemOf, stemsOf } from '../model/copyNames';
import { EXAMPLE_SHEET, EXAMPLE_TITLE } from '../model/example';
import { handOf } from '../model/hand';
import { newId } from '../model/ids';
import { differentChords, listed } from '../model/listings';
import type { SongFit } from '../model/search';
import { fitted } from '../model/song/fitted';
import { newProgression } from '../model/song/newSong';
import { fitTitle, UNTITLED } from '../model/song/titles';
import { songFromFile } from '../model/songFile';
import { currentTuning, edit, openProgression, useData } from './data';
import { knownSongs } from './knownSongs';
import { useLookup } from './lookup';
import { acceptSong, storeSong } from './songEdits';
import { showToastOnArrival } from './toast';

const UNDO_MS = 5000;

const purgeTimers = new Map<string, ReturnType<typeof setTimeout>>();

function markDeleted(id: string, deletedAt: number | null): Promise<boolean> {
  clearTimeout(purgeTimers.get(id));
  return edit(({ listings }) => ({
    listings: listings.map((listing) => (listing.id === id ? { ...listing, deletedAt } : listing)),
  }));
}

/** Returns the id of an empty progression for the guitar as it is now. Its first edit stores it. */
export function createProgression(name = UNTITLED): string {
  const blank = newProgression(
    currentTuning(useData.getState()),
    useLookup.getState().capo,
    Date.now(),
  );
  const song = { ...blank, name };
  useData.setState(({ opened }) => ({ opened: { ...opened, [song.id]: song } }));
  return song.id;
}

/** Adds the example, unless it is in the list. */
export function exampleSongId(): string {
  const here = listed(useData.getState().listings).find(({ name }) => name === EXAMPLE_TITLE);
  if (here) return here.id;
  const id = createProgression();
  const data = useData.getState();
  acceptSong(
    songFromFile(data.opened[id]!, { title: '', text: EXAMPLE_SHEET }, handOf(data)).song!,
  );
  return id;
}

export async function duplicateProgression(id: string): Promise<boolean> {
  const song = (await openProgression(id)) && useData.getState().opened[id];
  if (song)
    storeSong({ ...song, id: newId(), name: fitTitle(song.name, ' copy'), createdAt: Date.now() });
  return !!song;
}

/**
 * The id of a copy of the song as it now is, set up as `fit` says. An earlier copy is never changed,
 * since the player may have edited it. Null if the song cannot be opened.
 */
export async function fittedCopyId(id: string, fit: SongFit): Promise<string | null> {
  if (!(await openProgression(id))) return null;
  const data = useData.getState();
  const [song, here] = [data.opened[id]!, listed(data.listings)];
  const name = fitTitle(song.name, ' (my chords)');
  // A copy is dated from its song's last edit, which tells it from the copy of an earlier version.
  const [stems, createdAt] = [stemsOf(name), song.updatedAt];
  const made = here.find(
    (other) =>
      other.createdAt === createdAt &&
      stems.includes(stemOf(other.name)) &&
      other.capo === fit.capo &&
      fit.played.every((chord) => differentChords(other).includes(chord)),
  );
  if (made) return made.id;
  const copy = { ...fitted(song, fit, handOf(data)), id: newId(), name, createdAt };
  // An edit that was undone leaves the earlier copy good, so that one only takes the new date.
  const sameId = await knownSongs().meet(copy);
  if (sameId && (await openProgression(sameId))) {
    storeSong({ ...useData.getState().opened[sameId]!, createdAt });
    return sameId;
  }
  const namer = createNamer(here);
  const isSecond = namer.isTaken(name);
  storeSong(isSecond ? { ...copy, name: namer.copy(name, Date.now()) } : copy);
  if (isSecond)
    showToastOnArrival('This is a new copy of the song as it is now. The earlier one is kept.');
  return copy.id;
}

export function deleteProgression(id: string): Promise<boolean> {
  const purge = (): void => void edit((data) => withoutSongs(data, (listing) => listing.id === id));
  const saved = markDeleted(id, Date.now());
  purgeTimers.set(id, setTimeout(purge, UNDO_MS));
  return saved;
}

export function undoDelete(id: string): Promise<boolean> {
  return markDeleted(id, null);
}
