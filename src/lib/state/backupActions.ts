import { pickTexts } from '../device/files';
import type { Additions } from '../model/appData';
import {
  MAX_BACKUP_BYTES,
  readBackup,
  writeBackup,
  writeSong,
  type Backup,
} from '../model/backup/format';
import { planRestore, type Plan } from '../model/backup/plan';
import { isoDate } from '../model/copyNames';
import type { Listing } from '../model/schema';
import { counted, someOf } from '../wording';
import { addAll, addingFault, mapSongs, namesakePrints, untilListed, useData } from './data';
import { walk, withProgress } from './progress';

/** `lacks` says what had to be left out, which the player is to see before they take the file. */
export type BackupFile = { name: string; text: string; lacks: string | null };

function describeGaps(leftOut: Listing[]): string | null {
  const { status, hidden } = useData.getState();
  if (status !== 'stored')
    return 'Your saved data could not be opened, so this file holds only what you made since the app started.';
  const gaps = [
    leftOut.length > 0 && `${counted(leftOut.length, 'progression')} (${someOf(leftOut)})`,
    hidden > 0 && `${hidden} of your tunings, shapes and sets`,
  ].filter(Boolean);
  return gaps.length > 0 ? `This file lacks ${gaps.join(' and ')}, which could not be read.` : null;
}

/** A file that is sure to read back, or why there is none. */
export async function makeBackup(): Promise<BackupFile | string> {
  await untilListed();
  const { status, settings, tunings, stars, sets, listings } = useData.getState();
  const live = listings.filter(({ deletedAt }) => deletedAt === null);
  if (status !== 'stored' && live.length + tunings.length + stars.length === 0)
    return 'Your saved data could not be opened, so there is nothing to back up.';
  const songs = await withProgress('Backing up', () =>
    mapSongs(live, (song) => song && writeSong(song)),
  );
  const text = writeBackup(
    { createdAt: Date.now(), settings, tunings, stars, sets },
    songs.filter((song) => song !== null),
  );
  if (text.length > MAX_BACKUP_BYTES)
    return `The backup would be over the limit of ${MAX_BACKUP_BYTES / 1e6} MB.`;
  const lacks = describeGaps(live.filter((_, at) => songs[at] === null));
  return { name: `Guitar Chord Finder ${isoDate(Date.now())}.json`, text, lacks };
}

export type PickedBackup = { backup: Backup; plan: Plan };

/** What a picked backup holds and would add, or why it will not do. Null if the player cancels. */
export async function pickBackup(): Promise<PickedBackup | string | null> {
  const fault = addingFault();
  if (fault) return fault;
  const [file] = await pickTexts(MAX_BACKUP_BYTES, 'one');
  if (!file) return null;
  const backup = await withProgress('Reading the backup', async () =>
    readBackup(await file.read(), walk),
  );
  if (typeof backup === 'string') return backup;
  await untilListed();
  const prints = await withProgress('Comparing', () => namesakePrints(backup.songs));
  return { backup, plan: planRestore(backup, useData.getState(), prints) };
}

/** Adds it all, or rejects having changed nothing. */
export function restore(additions: Additions): Promise<void> {
  return withProgress('Restoring', () => addAll(additions));
}
