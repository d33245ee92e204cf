import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  EMPTY_DATA,
  withAdditions,
  withoutSongs,
  type Additions,
  type AppData,
} from '../model/appData';
import { handOf, type Hand } from '../model/hand';
import { wordsOf } from '../model/listings';
import type { Listing, Progression, Settings, Tuning } from '../model/schema';
import { fingerprint, namesakes } from '../model/song/sameSong';
import { tuningById } from '../model/tunings';
import {
  deleteDatabase,
  inBatches,
  openStorage,
  type Storage,
  type StorageFault,
} from '../storage';
import { reportProgress, walk } from './progress';
import { showToast } from './toast';

const RETRY_MS = 2000;

type DataState = AppData & {
  status: 'closed' | 'opening' | 'stored' | StorageFault;
  /** True just after launch, while `listings` still lacks the stored songs. */
  isListing: boolean;
  /** Whether the screen holds an edit that the database refused. */
  isUnsaved: boolean;
  /** How many stored tunings, stars and sets could not be read. */
  hidden: number;
};

export const useData = create<DataState>(() => ({
  ...EMPTY_DATA,
  status: 'closed',
  isListing: false,
  isUnsaved: false,
  hidden: 0,
}));

let storage: Storage | null = null;
let listed = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

function addListings(stored: Listing[]): void {
  // A song is still marked as deleted if its Undo window was open when the app closed.
  const isGone = ({ deletedAt }: Listing): boolean => deletedAt !== null;
  void edit((data) => ({
    ...withoutSongs({ ...data, listings: [...stored, ...data.listings] }, isGone),
    isListing: false,
  }));
}

function giveUp(): void {
  storage = null;
  useData.setState({ ...EMPTY_DATA, status: 'unreadable', isListing: false });
}

/** Resolves once `listings` has every stored song, or the data has proved unreadable. */
export const untilListed = (): Promise<void> => listed;

/** The app is drawn before the songs are listed, so that their number does not slow launch. */
async function connect(): Promise<boolean> {
  const opened = await openStorage(reportProgress);
  if (typeof opened === 'string') {
    storage = null;
    useData.setState({ status: opened });
    return false;
  }
  storage = opened;
  listed = opened.list(addListings).catch(giveUp);
  useData.setState({ ...opened.data, hidden: opened.hidden, status: 'stored', isListing: true });
  await listed;
  return !!storage;
}

/** Opens the data once, though Android mounts the app again when the font size or language changes. */
export async function openData(): Promise<void> {
  if (useData.getState().status !== 'closed') return;
  useData.setState({ status: 'opening' });
  await connect();
  await save();
}

/** Replaces a database that could not be opened with an empty one. Resolves to whether it did. */
export function startAfresh(): Promise<boolean> {
  return deleteDatabase().then(connect, () => false);
}

async function save(): Promise<boolean> {
  let isUnsaved = false;
  await storage?.save(useData.getState()).catch(() => (isUnsaved = true));
  clearTimeout(retry);
  if (isUnsaved) retry = setTimeout(save, RETRY_MS);
  if (isUnsaved !== useData.getState().isUnsaved) useData.setState({ isUnsaved });
  return !isUnsaved;
}

/** Shows a change at once, then saves it until it is stored. Resolves to whether the first try did. */
export function edit(change: (data: AppData) => Partial<AppData>): Promise<boolean> {
  useData.setState(change);
  return save();
}

/** Why nothing can be added just now, or null. */
export function addingFault(): string | null {
  const { status, isUnsaved } = useData.getState();
  if (status !== 'stored')
    return 'Nothing can be saved just now. Restart the app, or clear all data, and try again.';
  // A clearing that is still being retried would take the additions with it.
  return isUnsaved
    ? 'Nothing can be saved just now. Try again once your last change is saved.'
    : null;
}

/** Stores it all and then shows it, or rejects having changed nothing. */
export function addAll(additions: Additions): Promise<void> {
  return storage!.add(additions, () => void edit((data) => withAdditions(data, additions)));
}

/** Calls `work` on each song, a batch at a time, and keeps none in the store. Null is unreadable. */
export async function mapSongs<Result>(
  listings: Listing[],
  work: (song: Progression | null, listing: Listing) => Result,
): Promise<Result[]> {
  const batches = await walk(inBatches(listings), async (batch) => {
    const stored = await storage?.read(batch);
    const { opened } = useData.getState();
    return batch.map((listing, at) => work(opened[listing.id] ?? stored?.[at] ?? null, listing));
  });
  return batches.flat();
}

/** The words and notes of a batch of songs. A song that is open may be newer than its row. */
export async function readTexts(batch: Listing[]): Promise<string[]> {
  const stored = await storage?.readTexts(batch);
  const { opened } = useData.getState();
  return batch.map(({ id }, at) => {
    const song = opened[id];
    return song ? `${wordsOf(song)}\n${song.notes}` : (stored?.[at] ?? '');
  });
}

/** The fingerprint of each song here that one of these may repeat, by its id. */
export async function namesakePrints(songs: Progression[]): Promise<Map<string, string>> {
  const prints = await mapSongs(namesakes(songs, useData.getState().listings), (song) =>
    song ? [[song.id, fingerprint(song)] as const] : [],
  );
  return new Map(prints.flat());
}

/** Resolves to whether the progression is now in the store, with its body. */
export async function loadProgression(id: string): Promise<boolean> {
  const { opened, listings } = useData.getState();
  if (opened[id]) return true;
  const listing = listings.find((candidate) => candidate.id === id);
  if (!listing) return false;
  const song = (await storage?.read([listing]).catch(() => null))?.[0];
  if (song)
    useData.setState((data) => ({ opened: { ...data.opened, [id]: data.opened[id] ?? song } }));
  return !!song;
}

/** The same, and says so if it fails. */
export async function openProgression(id: string): Promise<boolean> {
  const isOpen = await loadProgression(id);
  if (!isOpen) showToast("Couldn't open the progression");
  return isOpen;
}

export function currentTuning({ settings, tunings }: AppData): Tuning {
  return tuningById(settings.tuningId, tunings);
}

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useData(({ settings }) => settings[name]);

export const useHand = (): Hand => useData(useShallow(handOf));
