import { DEFAULT_SETTINGS, type Additions, type AppData } from '../appData';
import { newId } from '../ids';
import { listed } from '../listings';
import { nameKey } from '../names';
import { fingerprint } from '../progression/fingerprint';
import { fitTitle } from '../progression/progression';
import type { Listing, Progression, Settings, SongSet, Tuning } from '../schema';
import { MAX_TUNING_NAME, tuningWith } from '../tunings';
import type { Backup } from './format';

/** What restoring would add. Nothing that is here is changed, but for settings still at their default. */
export type Plan = Additions & {
  /** The backup's versions of songs that are here and differ, as copies. */
  versions: Progression[];
  /** Whether any of those was edited later than the one here. */
  hasLaterVersion: boolean;
};

const COPY_ENDING = ' (backup)';
const copyName = (name: string): string => fitTitle(name, COPY_ENDING);

/** Equal for a name and those of its copies. */
const family = (name: string): string => copyName(name.replace(/( \(backup\))+$/, ''));

/** Equal for a song and an unedited copy of it, on any phone. */
export const versionKey = (song: Progression): string => family(song.name) + fingerprint(song);

const liveIn = ({ listings }: AppData): Map<string, Listing> =>
  new Map(listed(listings).map((listing) => [listing.id, listing]));

/** The songs here that one in the backup may repeat. Only their contents can tell. */
export function namesakes(backup: Backup, data: AppData): Listing[] {
  const names = new Set(backup.songs.map(({ name }) => family(name)));
  return listed(data.listings).filter(({ name }) => names.has(family(name)));
}

/** Each of the backup's tunings as it will be here, by its id in the backup. */
function placeTunings(tunings: Tuning[], here: Tuning[]): Map<string, Tuning> {
  const names = new Set(here.map(({ name }) => nameKey(name)));
  return new Map(
    tunings.map((tuning) => {
      const same = tuningWith(tuning.pitches, here, tuning.id);
      if (same) return [tuning.id, same];
      let { name } = tuning;
      for (let number = 2; names.has(nameKey(name)); number++)
        name = fitTitle(tuning.name, ` ${number}`, MAX_TUNING_NAME);
      names.add(nameKey(name));
      const id = here.some((other) => other.id === tuning.id) ? newId() : tuning.id;
      return [tuning.id, { ...tuning, id, name }];
    }),
  );
}

function untouchedSettings(wanted: Partial<Settings>, { settings }: AppData): Partial<Settings> {
  const isDefault = (key: string, value = settings[key as keyof Settings]): boolean =>
    String(value) === String(DEFAULT_SETTINGS[key as keyof Settings]);
  return Object.fromEntries(
    Object.entries(wanted).filter(([key, value]) => isDefault(key) && !isDefault(key, value)),
  );
}

/** A set that is here and differs comes as a copy. */
function newSets(sets: SongSet[], here: SongSet[], idsHere: (id: string) => string[]): SongSet[] {
  const keyOf = ({ name, songIds }: SongSet): string => family(name) + songIds.join();
  const known = new Set(here.map(keyOf));
  return sets
    .map((set) => ({ ...set, songIds: set.songIds.flatMap(idsHere) }))
    .filter((set) => !known.has(keyOf(set)))
    .map((set) =>
      here.some(({ id }) => id === set.id)
        ? { ...set, id: newId(), name: copyName(set.name) }
        : set,
    );
}

/** `twins` gives the id of each of the `namesakes`, by its `versionKey`. */
export function planRestore(backup: Backup, data: AppData, twins: Map<string, string>): Plan {
  const placed = placeTunings(backup.tunings, data.tunings);
  const tuningHere = (id: string): string => placed.get(id)?.id ?? id;
  const { tuningId = DEFAULT_SETTINGS.tuningId, earlierTuningIds = [] } = backup.settings;
  const guitar = {
    tuningId: tuningHere(tuningId),
    earlierTuningIds: earlierTuningIds.map(tuningHere),
  };

  const live = liveIn(data);
  const taken = new Set(data.listings.map(({ id }) => id));
  const songHere = new Map([...live.keys()].map((id) => [id, id]));
  const [songs, versions]: Progression[][] = [[], []];
  let hasLaterVersion = false;
  for (const found of backup.songs) {
    const twin = twins.size > 0 ? twins.get(versionKey(found)) : undefined;
    const mine = live.get(found.id);
    const id = twin ?? (taken.has(found.id) ? newId() : found.id);
    if (!mine) songHere.set(found.id, id);
    if (twin) continue;
    const song = { ...found, id, tuningId: tuningHere(found.tuningId) };
    if (mine) versions.push({ ...song, name: copyName(song.name) });
    else songs.push(song);
    hasLaterVersion ||= !!mine && song.updatedAt > mine.updatedAt;
  }

  const starred = new Set(data.stars.map(({ id }) => id));
  return {
    songs,
    versions,
    hasLaterVersion,
    tunings: [...placed.values()].filter((tuning) => !data.tunings.includes(tuning)),
    stars: backup.stars.filter(({ id }) => !starred.has(id)),
    sets: newSets(backup.sets, data.sets, (id) => (songHere.has(id) ? [songHere.get(id)!] : [])),
    settings: untouchedSettings({ ...backup.settings, ...guitar }, data),
  };
}
