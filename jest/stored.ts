import { readFileSync } from 'node:fs';
import { formatShape, stepsOf } from '../src/lib/music';
import { makeBackup, pickBackup, restore } from '../src/lib/state/backupActions';
import { openProgression, useData } from '../src/lib/state/data';
import { acceptSong } from '../src/lib/state/songEdits';
import { phone } from './files';
import { relaunch } from './launch';
import { edited } from './songs';
import { disk } from './sqlite';

export const fixture = (format) => readFileSync(`src/lib/storage/fixtures/format-${format}.db`);

export const state = useData.getState;
export const untilSaved = () => jest.advanceTimersByTimeAsync(0);
export const idOf = (name) => state().listings.find((listing) => listing.name === name).id;

/** Makes an edit of an open song. `kind` is for one that comes in runs. */
export const editSong = (id, edit, kind) => acceptSong(edited(state().opened[id], edit), kind);

export const summary = (song) =>
  stepsOf(song).map(
    ({ chordName, voicing, pinned }) =>
      `${chordName} ${voicing ? formatShape(voicing.frets) : 'none'}${pinned ? ' pinned' : ''}`,
  );

/** All that the user would find, with the oldest progression first. */
export function contents() {
  const { settings, tunings, stars, sets, listings, opened } = state();
  const songs = listings
    .filter(({ deletedAt }) => deletedAt === null)
    .map((listing) => ({ ...listing, ...opened[listing.id] }))
    .sort((one, other) => one.createdAt - other.createdAt);
  return { settings, tunings, stars, sets, songs };
}

/** Launches, on these bytes if any are given and after running `sql` on them, and opens every song. */
export async function launch(bytes, sql) {
  jest.clearAllTimers();
  if (bytes) await disk.reset(bytes);
  if (sql) disk.database.exec(sql);
  await relaunch();
  for (const { id } of state().listings) await openProgression(id);
  return contents();
}

export async function backupText() {
  return (await makeBackup()).text;
}

export function pick(content) {
  phone.chosen = { name: 'backup.json', content };
  return pickBackup();
}

export async function restoreAll(content) {
  const { plan } = await pick(content);
  await restore({ ...plan, songs: [...plan.songs, ...plan.versions] });
  return plan;
}
