import { pickTexts } from '../device/files';
import { ALPHABETS, type Alphabet, type PickedText } from '../device/files/shared';
import { NO_ADDITIONS } from '../model/appData';
import { newSets } from '../model/backup/plan';
import { createNamer } from '../model/copyNames';
import { handOf, type Hand } from '../model/hand';
import { listed } from '../model/listings';
import type { Progression, SongSet } from '../model/schema';
import { readSetFile } from '../model/setFile';
import { newProgression } from '../model/song/newSong';
import { MAX_FILE_BYTES, songFileFault, songFromFile, type SongFile } from '../model/songFile';
import { allChords } from '../music';
import { inBatches } from '../storage';
import { counted, dotted } from '../wording';
import { addAll, addingFault, currentTuning, useData } from './data';
import { knownSongs } from './knownSongs';
import { walk } from './progress';
import { showToast } from './toast';

/** Songs are stored once this many wait, or this many characters of them, so memory stays flat. */
const BATCH = { songs: 200, length: 2_000_000 };
/** About how many characters a stored chord takes. Repeats make many chords of little text. */
const CHORD_LENGTH = 40;
/** Most of reading a small file is waiting for it. */
const FILES_AT_ONCE = 10;
const SAMPLE = { files: 3, lines: 3, letters: 80 };
/** OpenSong's files often have none, so "St.Louis" and "Psalm 23.1" stay whole. */
const EXTENSION = /\.([a-z][a-z\d]{1,7}|[A-Z]{3})$/;

/** A song or file that needs a look. It has an `id` and its `file` if it was added all the same. */
export type Doubt = { id?: string; file?: SongFile; name: string; doubts: string };

export type Summary = {
  added: number;
  known: number;
  /** Songs that were not added because a batch could not be stored. */
  unsaved: number;
  /** Lines of the added songs. */
  leftOut: number;
  isAllRead: boolean;
  /** What came of each set. */
  sets: string[];
  doubts: Doubt[];
};

/** One song is previewed, and several are added at once. `name` is for a copy of a song that is here. */
export type Opened = { file: SongFile; name?: string } | { summary: Summary };

/** Files that are not Unicode, and how some of their lines look in each alphabet. */
export type AlphabetQuestion = { files: { name: string }[]; samples: [Alphabet, string][] };

/** The entries of these sets name their songs by their index in `files`. */
type Contents = { files: SongFile[]; sets: SongSet[] };

type Player = {
  /** Null cancels the opening. */
  askAlphabet: (question: AlphabetQuestion) => Promise<Alphabet | null>;
  onProgress: (share: number) => void;
};

async function sampleOf(files: PickedText[], alphabet: Alphabet): Promise<[Alphabet, string]> {
  const texts = await Promise.all(files.slice(0, SAMPLE.files).map(({ read }) => read(alphabet)));
  const lines = texts.map((text) =>
    text!
      .split(/[\r\n]+/)
      .filter((line) => /[^\0-\x7f]/.test(line))
      .slice(0, Math.ceil(SAMPLE.lines / texts.length)),
  );
  const cut = lines.flat().map((line) => {
    const start = Math.max(0, line.search(/[^\0-\x7f]/) - SAMPLE.letters / 2);
    return line.slice(start, start + SAMPLE.letters).trim();
  });
  return [alphabet, cut.join('\n')];
}

async function readFiles(
  picked: PickedText[],
  doubts: Doubt[],
  { askAlphabet }: Player,
): Promise<Contents | null> {
  const texts = new Map<PickedText, string>();
  const older: PickedText[] = [];
  async function take(file: PickedText, text?: string | null): Promise<void> {
    const fault = text === undefined ? "Couldn't read the file" : songFileFault(text);
    if (fault) return void doubts.push({ name: file.name, doubts: fault });
    texts.set(file, text!);
    if (text!.includes('\ufffd') && !(await file.isUnicode())) older.push(file);
  }
  await walk(inBatches(picked, FILES_AT_ONCE), async (batch) => {
    const read = await Promise.all(batch.map((file) => file.read().catch(() => undefined)));
    for (const [at, text] of read.entries()) await take(batch[at], text);
  });
  if (older.length > 0) {
    const samples = await Promise.all(ALPHABETS.map((alphabet) => sampleOf(older, alphabet)));
    const alphabet = await askAlphabet({ files: older, samples });
    if (!alphabet) return null;
    await walk(older, async (file) => texts.set(file, (await file.read(alphabet))!));
  }
  const { files, sets }: Contents = { files: [], sets: [] };
  for (const [{ name }, whole] of texts) {
    const title = name.replace(EXTENSION, '');
    const { texts: songs, set } = readSetFile(whole, files.length);
    songs.forEach((text, at) => files.push({ title: at ? `${title} ${at + 1}` : title, text }));
    if (set) sets.push(set);
  }
  return { files, sets };
}

function readSong(file: SongFile, searches?: Hand['searches']): ReturnType<typeof songFromFile> {
  const data = useData.getState();
  const empty = newProgression(currentTuning(data), 0, Date.now());
  return songFromFile(empty, file, { ...handOf(data), searches });
}

async function openOne(file: SongFile): Promise<Opened | string> {
  const { song } = readSong(file);
  if (!song) return { file };
  if (await knownSongs().meet(song)) return `${song.name} is here already`;
  const names = createNamer(listed(useData.getState().listings));
  return {
    file,
    name: names.isTaken(song.name) ? names.copy(song.name, song.updatedAt) : undefined,
  };
}

/** Says what came of it. `songHere` has the id that each of its songs has here. */
async function addSet(
  set: SongSet,
  songHere: Map<string, string>,
  sameAs: (id: string) => string,
): Promise<string> {
  const found = { sets: [set], createdAt: Date.now() };
  const sets = newSets(found, useData.getState().sets, songHere, sameAs);
  if (sets.length === 0) return `The set ${set.name} is here already`;
  const [{ name, entries }] = sets;
  return addAll({ ...NO_ADDITIONS, sets }).then(
    () =>
      dotted(
        `Added the set ${name}`,
        counted(entries.length, 'song'),
        name !== set.name && `It differs from ${set.name}, so both are kept`,
      ),
    () => `Couldn't save the set ${name}. Open its file again`,
  );
}

async function addMany(
  { files, sets }: Contents,
  doubts: Doubt[],
  { onProgress }: Player,
): Promise<Opened> {
  const summary: Summary = {
    added: 0,
    known: 0,
    unsaved: 0,
    leftOut: 0,
    isAllRead: true,
    sets: [],
    doubts,
  };
  const songHere = new Map<string, string>();
  const known = knownSongs();
  // The songs of a songbook share their chords, so each is searched for once.
  const searches: Hand['searches'] = new Map();
  const names = createNamer(listed(useData.getState().listings));
  const emptyBatch = (): {
    songs: Progression[];
    doubts: Doubt[];
    length: number;
    leftOut: number;
  } => ({ songs: [], doubts: [], length: 0, leftOut: 0 });
  let batch = emptyBatch();

  async function store(): Promise<void> {
    const { songs } = batch;
    if (songs.length === 0) return;
    try {
      await addAll({ ...NO_ADDITIONS, songs });
      summary.added += songs.length;
      summary.leftOut += batch.leftOut;
      doubts.push(...batch.doubts);
    } catch {
      summary.unsaved = songs.length;
    }
    known.release();
    batch = emptyBatch();
  }

  await walk([...files.entries()], async ([at, file]) => {
    if (summary.unsaved > 0) return void summary.unsaved++;
    onProgress(at / files.length);
    const read = readSong(file, searches);
    if (!read.song) return void doubts.push({ name: file.title, doubts: read.doubts });
    const { song, leftOut } = read;
    if (read.doubts || leftOut > 0) summary.isAllRead = false;
    const twin = await known.meet(song);
    songHere.set(`${at}`, twin ?? song.id);
    if (twin) return void summary.known++;

    const isCopy = names.isTaken(song.name);
    const name = isCopy ? names.copy(song.name, song.updatedAt) : song.name;
    names.take(name);
    const remarks = dotted(isCopy && `It differs from ${song.name}, so both are kept`, read.doubts);
    const added = { name: song.name, updatedAt: song.updatedAt };
    if (remarks)
      batch.doubts.push({ id: song.id, name, doubts: remarks, file: { ...file, added } });
    batch.songs.push({ ...song, name });
    batch.leftOut += leftOut;
    batch.length += file.text.length + CHORD_LENGTH * allChords(song).length;
    if (batch.songs.length >= BATCH.songs || batch.length >= BATCH.length) await store();
  });
  await store();
  // A set waits until all its songs are stored.
  if (summary.unsaved === 0)
    for (const set of sets) summary.sets.push(await addSet(set, songHere, known.sameAs));
  summary.isAllRead &&= doubts.length + summary.unsaved === 0;
  return { summary };
}

async function open(picked: PickedText[], player: Player): Promise<Opened | string | null> {
  const doubts: Doubt[] = [];
  const contents = await readFiles(picked, doubts, player);
  if (!contents) return null;
  const { files, sets } = contents;
  if (picked.length === 1 && files.length <= 1 && sets.length === 0)
    return doubts[0]?.doubts ?? openOne(files[0]);
  return addingFault() ?? addMany(contents, doubts, player);
}

/** Null if the player cancels, or has been told why the file will not do. */
export async function openFiles(player: Player): Promise<Opened | null> {
  const picked = await pickTexts(MAX_FILE_BYTES, 'many');
  const opened = picked.length > 0 ? await open(picked, player) : null;
  if (typeof opened !== 'string') return opened;
  showToast(opened);
  return null;
}
