import { pickTexts } from '../device/files';
import type { PickedText } from '../device/files/shared';
import { NO_ADDITIONS } from '../model/appData';
import { handOf } from '../model/hand';
import { listed } from '../model/listings';
import { newProgression } from '../model/progression/progression';
import type { Progression } from '../model/schema';
import {
  createTwinFinder,
  MAX_FILE_BYTES,
  songFileFault,
  songFromFile,
  type SongFile,
} from '../model/songFile';
import { splitSongs } from '../music';
import { addAll, addingFault, currentTuning, mapSongs, useData } from './data';
import { walk, withProgress } from './progress';
import { showToast } from './toast';

/** A song or file that needs a look. It has an `id` if it was added all the same. */
export type Doubt = { id?: string; name: string; doubts: string };

export type Summary = { added: number; known: number; doubts: Doubt[] };

/** One song is previewed, and several are added at once. */
export type Opened = { file: SongFile } | { summary: Summary };

async function readFiles(picked: PickedText[], doubts: Doubt[]): Promise<SongFile[]> {
  const files = await walk(picked, async ({ name, read }) => {
    const text = await read().catch(() => undefined);
    const fault = text === undefined ? "Couldn't read the file" : songFileFault(text);
    if (fault) doubts.push({ name, doubts: fault });
    const title = name.replace(/\.\w+$/, '');
    return fault
      ? []
      : splitSongs(text!).map((song, at) => ({
          title: at ? `${title} ${at + 1}` : title,
          text: song,
        }));
  });
  return files.flat();
}

/** The songs here that have one of these names. */
async function namesakesOf(songs: Progression[]): Promise<Progression[]> {
  const names = new Set(songs.map(({ name }) => name));
  const namesakes = listed(useData.getState().listings).filter(({ name }) => names.has(name));
  return (await mapSongs(namesakes, (song) => song ?? [])).flat();
}

async function open(picked: PickedText[]): Promise<Opened | null> {
  const data = useData.getState();
  const doubts: Doubt[] = [];
  const files = await readFiles(picked, doubts);
  const read = await walk(files, (file) =>
    songFromFile(newProgression(currentTuning(data), 0, Date.now()), file, handOf(data)),
  );
  const known = createTwinFinder(await namesakesOf(read.flatMap(({ song }) => song ?? [])));

  if (picked.length === 1 && files.length <= 1) {
    const twin = read[0]?.song && known.has(read[0].song) && `${read[0].song.name} is here already`;
    const fault = doubts[0]?.doubts ?? twin;
    if (fault) showToast(fault);
    return fault ? null : { file: files[0] };
  }
  const songs: Progression[] = [];
  read.forEach(({ song, doubts: said }, at) => {
    if (song && known.has(song)) return;
    if (song) {
      known.add(song);
      songs.push(song);
    }
    if (said) doubts.push({ id: song?.id, name: song?.name ?? files[at].title, doubts: said });
  });
  const fault = addingFault();
  if (fault) {
    showToast(fault);
    return null;
  }
  await addAll({ ...NO_ADDITIONS, songs });
  return {
    summary: {
      added: songs.length,
      known: read.filter(({ song }) => song).length - songs.length,
      doubts,
    },
  };
}

/** Null if the player cancels, or has been told why the file will not do. */
export async function openFiles(): Promise<Opened | null> {
  const picked = await pickTexts(MAX_FILE_BYTES, 'many');
  return picked.length > 0 ? withProgress('Opening', () => open(picked)) : null;
}
