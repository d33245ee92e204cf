import { pickTexts } from '../files';
import { withoutSongs } from '../model/appData';
import { newId } from '../model/ids';
import { fitTitle, newProgression } from '../model/progression/progression';
import { MAX_SONG_BYTES, songFileFault, type SongFile } from '../model/songFile';
import { currentTuning, edit, openProgression, useData } from './data';
import { useLookup } from './lookup';
import { storeSong } from './songEdits';
import { showToast } from './toast';

const UNDO_MS = 5000;

const purgeTimers = new Map<string, ReturnType<typeof setTimeout>>();

function markDeleted(id: string, deletedAt: number | null): Promise<boolean> {
  clearTimeout(purgeTimers.get(id));
  return edit(({ listings }) => ({
    listings: listings.map((listing) => (listing.id === id ? { ...listing, deletedAt } : listing)),
  }));
}

/** Returns the id of an empty progression for the guitar as it is now. Its first edit stores it. */
export function createProgression(): string {
  const song = newProgression(
    currentTuning(useData.getState()),
    useLookup.getState().capo,
    Date.now(),
  );
  useData.setState(({ opened }) => ({ opened: { ...opened, [song.id]: song } }));
  return song.id;
}

/** Null if the player cancels, or has been told why the file will not do. */
export async function pickSong(): Promise<SongFile | null> {
  const [picked] = await pickTexts(MAX_SONG_BYTES, 'one');
  const file = picked ? { name: picked.name, text: await picked.read() } : null;
  const fault = file && songFileFault(file.text);
  if (fault) showToast(fault);
  return file && !fault ? { title: file.name.replace(/\.\w+$/, ''), text: file.text! } : null;
}

export async function duplicateProgression(id: string): Promise<boolean> {
  const song = (await openProgression(id)) && useData.getState().opened[id];
  if (song)
    storeSong({ ...song, id: newId(), name: fitTitle(song.name, ' copy'), createdAt: Date.now() });
  return !!song;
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
