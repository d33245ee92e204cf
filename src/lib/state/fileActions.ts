import { pickTexts } from '../device/files';
import type { PickedText } from '../device/files/shared';
import { NO_ADDITIONS } from '../model/appData';
import { createNamer } from '../model/copyNames';
import { handOf } from '../model/hand';
import { listed } from '../model/listings';
import type { Progression } from '../model/schema';
import { newProgression } from '../model/song/newSong';
import { fingerprint, fingerprints } from '../model/song/sameSong';
import { MAX_FILE_BYTES, songFileFault, songFromFile, type SongFile } from '../model/songFile';
import { splitSongs } from '../music';
import { dotted } from '../wording';
import { addAll, addingFault, currentTuning, namesakePrints, useData } from './data';
import { walk, withProgress } from './progress';
import { showToast } from './toast';

/** A song or file that needs a look. It has an `id` if it was added all the same. */
export type Doubt = { id?: string; name: string; doubts: string };

export type Summary = { added: number; known: number; doubts: Doubt[] };

/** One song is previewed, and several are added at once. `name` is for a copy of a song that is here. */
export type Opened = { file: SongFile; name?: string } | { summary: Summary };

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

async function open(picked: PickedText[]): Promise<Opened | null> {
  const data = useData.getState();
  const doubts: Doubt[] = [];
  const files = await readFiles(picked, doubts);
  const read = await walk(files, (file) =>
    songFromFile(newProgression(currentTuning(data), 0, Date.now()), file, handOf(data)),
  );
  const prints = await namesakePrints(read.flatMap(({ song }) => song ?? []));
  const known = new Set(prints.values());
  const isKnown = (song: Progression): boolean =>
    fingerprints(song).some((print) => known.has(print));
  const names = createNamer(listed(data.listings));
  const copyName = ({ name, updatedAt }: Progression): string | undefined =>
    names.isTaken(name) ? names.copy(name, updatedAt) : undefined;

  if (picked.length === 1 && files.length <= 1) {
    const song = read[0]?.song;
    const twin = song && isKnown(song) && `${song.name} is here already`;
    const fault = doubts[0]?.doubts ?? twin;
    if (fault) showToast(fault);
    return fault ? null : { file: files[0], name: song && copyName(song) };
  }
  const songs: Progression[] = [];
  read.forEach(({ song, doubts: said }, at) => {
    if (!song) return void doubts.push({ name: files[at].title, doubts: said });
    if (isKnown(song)) return;
    known.add(fingerprint(song));
    const copy = copyName(song);
    const name = copy ?? song.name;
    names.take(name);
    songs.push({ ...song, name });
    const remarks = dotted(copy && `It differs from ${song.name}, so both are kept`, said);
    if (remarks) doubts.push({ id: song.id, name, doubts: remarks });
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
