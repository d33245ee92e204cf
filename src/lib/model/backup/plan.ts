import { DEFAULT_SETTINGS, type Additions, type AppData } from '../appData';
import { createNamer, stemOf, stemsOf } from '../copyNames';
import { fingeredId, secondStarId, shapeIdOf } from '../hand';
import { newId } from '../ids';
import { listed } from '../listings';
import { nameKey } from '../names';
import type { Progression, Settings, SongSet, Star, Tuning } from '../schema';
import { fingerprints } from '../song/sameSong';
import { fitTitle } from '../song/titles';
import { MAX_TUNING_NAME, tuningWith } from '../tunings';
import type { Backup } from './format';

/** What restoring would add. Nothing that is here is changed, but for settings still at their default. */
export type Plan = Additions & {
  /** The backup's versions of songs that are here and differ, as copies. */
  versions: Progression[];
  /** The sets to add if the player leaves those out. */
  setsWithoutVersions: SongSet[];
  /** How many of the stars are here with other fingers. */
  refingered: number;
  /** The backup's tunings whose notes are here under another name. */
  renamedTunings: { name: string; here: string }[];
};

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

/** A set that is here and differs comes as a copy. `sameAs` gives one id for songs that are the same. */
export function newSets(
  { sets, createdAt }: Pick<Backup, 'sets' | 'createdAt'>,
  here: SongSet[],
  songHere: Map<string, string>,
  sameAs: (songId: string) => string,
): SongSet[] {
  const keyOf = ({ name, entries }: SongSet): string =>
    stemOf(name) + entries.map(({ songId, shift, capo }) => [sameAs(songId), shift, capo]).join();
  const known = new Set(here.map(keyOf));
  const [ids, names] = [new Set(here.map(({ id }) => id)), createNamer(here, sets)];
  return sets.flatMap((found) => {
    const entries = found.entries.flatMap((entry) => {
      const songId = songHere.get(entry.songId);
      return songId ? { ...entry, songId } : [];
    });
    const set = { ...found, entries };
    if (stemsOf(set.name).some((name) => known.has(keyOf({ ...set, name })))) return [];
    const isCopy = ids.has(set.id) || names.isTaken(set.name);
    return isCopy ? { ...set, id: newId(), name: names.copy(set.name, createdAt) } : set;
  });
}

/** A shape that is starred here with other fingers comes as a second star. */
function newStars(stars: Star[], here: Star[]): Pick<Plan, 'stars' | 'refingered'> {
  const [known, shapes] = [new Set(here.map(fingeredId)), new Set(here.map(shapeIdOf))];
  const fresh = stars.filter((star) => !known.has(fingeredId(star)));
  const ids = new Set(here.map(({ id }) => id));
  const isSecond = (star: Star): boolean => shapes.has(shapeIdOf(star));
  return {
    stars: fresh.map((star) =>
      isSecond(star) || ids.has(star.id) ? { ...star, id: secondStarId(star) } : star,
    ),
    refingered: fresh.filter(isSecond).length,
  };
}

/** `prints` has the fingerprint of each of the backup's `namesakes`, by its id. */
export function planRestore(backup: Backup, data: AppData, prints: Map<string, string>): Plan {
  const placed = placeTunings(backup.tunings, data.tunings);
  const tuningHere = (id: string): string => placed.get(id)?.id ?? id;
  const { tuningId = DEFAULT_SETTINGS.tuningId, earlierTuningIds = [] } = backup.settings;
  const guitar = {
    tuningId: tuningHere(tuningId),
    earlierTuningIds: earlierTuningIds.map(tuningHere),
  };

  const here = listed(data.listings);
  const [live, taken] = [here, data.listings].map((list) => new Set(list.map(({ id }) => id)));
  const names = createNamer(here, backup.songs);
  const twins = new Map([...prints].map(([id, print]) => [print, id]));
  const sameAs = (id: string): string => twins.get(prints.get(id) ?? '') ?? id;

  const songHere = new Map([...live].map((id) => [id, id]));
  const versionHere = new Map<string, string>();
  const [songs, versions]: Progression[][] = [[], []];
  for (const found of backup.songs) {
    const print = twins.size > 0 && fingerprints(found).find((one) => twins.has(one));
    const twin = print && (prints.get(found.id) === print ? found.id : twins.get(print));
    const id = twin || (taken.has(found.id) ? newId() : found.id);
    const isVersion = !twin && live.has(found.id);
    (isVersion ? versionHere : songHere).set(found.id, id);
    if (twin) continue;
    const isCopy = isVersion || names.isTaken(found.name);
    const name = isCopy ? names.copy(found.name, found.updatedAt) : found.name;
    (isVersion ? versions : songs).push({
      ...found,
      id,
      name,
      tuningId: tuningHere(found.tuningId),
    });
  }

  return {
    songs,
    versions,
    tunings: [...placed.values()].filter((tuning) => !data.tunings.includes(tuning)),
    renamedTunings: backup.tunings.flatMap(({ id, name }) => {
      const same = placed.get(id)!;
      return data.tunings.includes(same) && same.name !== name ? { name, here: same.name } : [];
    }),
    ...newStars(backup.stars, data.stars),
    sets: newSets(backup, data.sets, new Map([...songHere, ...versionHere]), sameAs),
    setsWithoutVersions: newSets(backup, data.sets, songHere, sameAs),
    settings: untouchedSettings({ ...backup.settings, ...guitar }, data),
  };
}
