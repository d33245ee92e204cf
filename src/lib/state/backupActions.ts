import { pickText, shareText } from '../files';
import {
  MAX_BACKUP_BYTES,
  packSong,
  readBackup,
  writeBackup,
  type Backup,
} from '../model/backup/format';
import {
  fingerprint,
  namesakes,
  planRestore,
  type Additions,
  type Plan,
} from '../model/backup/plan';
import { listingOf } from '../model/listings';
import { counted } from '../model/progression/progression';
import type { Listing, Progression } from '../model/schema';
import { chosenTuning } from '../model/tunings';
import { inBatches } from '../storage';
import { commit, loadSongs, useData } from './data';
import { walk, withProgress } from './progress';
import { showToast } from './toast';

/** Leaves out those that cannot be read. */
async function forEachSong(
  listings: Listing[],
  work: (song: Progression) => string,
): Promise<string[]> {
  const batches = await walk(inBatches(listings), async (batch) =>
    (await loadSongs(batch)).flatMap((song) => (song ? work(song) : [])),
  );
  return batches.flat();
}

function today(): string {
  const now = new Date();
  return new Date(+now - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

/** Hands everything to the phone's share sheet as one file. */
export async function backUp(): Promise<void> {
  const { settings, tunings, listings } = useData.getState();
  const live = listings.filter(({ deletedAt }) => deletedAt === null);
  const songs = await withProgress('Backing up', () => forEachSong(live, packSong));
  const text = writeBackup({ createdAt: Date.now(), settings, tunings }, songs);
  if (text.length > MAX_BACKUP_BYTES)
    return showToast(`The backup would be over the limit of ${MAX_BACKUP_BYTES / 1e6} MB`);
  await shareText(`Guitar Chord Finder ${today()}.json`, text, 'application/json');
  if (songs.length < live.length)
    showToast(
      `The backup lacks ${counted(live.length - songs.length, 'progression')} that could not be read`,
    );
}

export type Found = { backup: Backup; plan: Plan };

/** What a picked backup holds and would add, or why it will not do. Null if the player cancels. */
export async function pickBackup(): Promise<Found | string | null> {
  const { status, isUnsaved } = useData.getState();
  if (status !== 'stored')
    return 'Nothing can be saved just now. Restart the app, or clear all data, and then restore.';
  // A clearing that is still being retried would take the restored songs with it.
  if (isUnsaved) return 'Nothing can be saved just now. Try again once your last change is saved.';
  const file = await pickText(MAX_BACKUP_BYTES);
  if (!file) return null;
  const backup = await withProgress('Reading the backup', () => readBackup(file.text, walk));
  if (typeof backup === 'string') return backup;
  const data = useData.getState();
  const fingerprints = await withProgress('Comparing', () =>
    forEachSong(namesakes(backup, data), fingerprint),
  );
  return { backup, plan: planRestore(backup, data, new Set(fingerprints)) };
}

/** Adds it all, or rejects having changed nothing. */
export function restore({ songs, tunings, settings }: Additions): Promise<void> {
  return withProgress('Restoring', () => {
    const listings = songs.map(listingOf);
    return commit((data) => {
      const [all, wanted] = [[...data.tunings, ...tunings], { ...data.settings, ...settings }];
      return {
        listings: [...data.listings, ...listings],
        tunings: all,
        settings: { ...wanted, tuningId: chosenTuning(wanted, all).id },
      };
    }, songs);
  });
}
