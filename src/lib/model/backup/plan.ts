import { DEFAULT_SETTINGS, type AppData } from '../appData';
import { listed } from '../listings';
import { nameKey, newId } from '../names';
import { fitTitle } from '../progression/progression';
import type { Listing, Progression, Settings, Tuning } from '../schema';
import { MAX_TUNING_NAME, tuningWith } from '../tunings';
import type { Backup } from './format';

/** What restoring would add. Nothing that is here is changed, but for settings still at their default. */
export type Plan = {
  songs: Progression[];
  /** The backup's versions of songs that are here and differ, as copies. */
  versions: Progression[];
  /** Whether any of those was edited later than the one here. */
  hasLaterVersion: boolean;
  tunings: Tuning[];
  settings: Partial<Settings>;
};

export type Additions = Pick<Plan, 'songs' | 'tunings' | 'settings'>;

const GUITAR = ['stringCount', 'tuningId', 'otherTuningId'];

/** The same for the same version, so that a second restore finds the first's copy. */
const copyId = ({ id, updatedAt }: Progression): string => `${id}~${updatedAt}`;

/** Equal for songs that a player could not tell apart. */
export function fingerprint(song: Progression): string {
  const { name, pitches, capo, tempoBpm, beatsPerBar, style, pattern } = song;
  const steps = song.steps.map(({ chordName, beats, section, pinned, voicing }) =>
    [chordName, beats, section, pinned, voicing?.frets, voicing?.fingers].join(),
  );
  return JSON.stringify([name, pitches, capo, tempoBpm, beatsPerBar, style, pattern, steps]);
}

const liveIn = ({ listings }: AppData): Map<string, Listing> =>
  new Map(listed(listings).map((own) => [own.id, own]));

function unknownSongs({ songs }: Backup, data: AppData): Progression[] {
  const live = liveIn(data);
  return songs.filter(
    (song) => live.get(song.id)?.updatedAt !== song.updatedAt && !live.has(copyId(song)),
  );
}

/** The songs here that one in the backup may repeat. Only their fingerprints can tell. */
export function namesakes(backup: Backup, data: AppData): Listing[] {
  const names = new Set(unknownSongs(backup, data).map(({ name }) => name));
  return [...liveIn(data).values()].filter(({ name }) => names.has(name));
}

/** Each of the backup's tunings as it will be here, by its id in the backup. */
function placeTunings(tunings: Tuning[], own: Tuning[]): Map<string, Tuning> {
  const names = new Set(own.map(({ name }) => nameKey(name)));
  return new Map(
    tunings.map((tuning) => {
      const same = tuningWith(tuning.pitches, own, tuning.id);
      if (same) return [tuning.id, same];
      let { name } = tuning;
      for (let number = 2; names.has(nameKey(name)); number++)
        name = fitTitle(tuning.name, ` ${number}`, MAX_TUNING_NAME);
      names.add(nameKey(name));
      const id = own.some((other) => other.id === tuning.id) ? newId() : tuning.id;
      return [tuning.id, { ...tuning, id, name }];
    }),
  );
}

function untouchedSettings(wanted: Partial<Settings>, own: Settings): Partial<Settings> {
  const isDefault = (key: string, value: unknown): boolean =>
    String(value) === String(DEFAULT_SETTINGS[key as keyof Settings]);
  // The string count and the tuning must agree, so they come together or not at all.
  const isFree = (key: string): boolean =>
    (GUITAR.includes(key) ? GUITAR : [key]).every((part) =>
      isDefault(part, own[part as keyof Settings]),
    );
  return Object.fromEntries(
    Object.entries(wanted).filter(([key, value]) => isFree(key) && !isDefault(key, value)),
  );
}

/** `fingerprints` are those of the `namesakes`. */
export function planRestore(backup: Backup, data: AppData, fingerprints: Set<string>): Plan {
  const placed = placeTunings(backup.tunings, data.tunings);
  const idHere = (id: string): string => placed.get(id)?.id ?? id;
  const { tuningId = DEFAULT_SETTINGS.tuningId, otherTuningId = '' } = backup.settings;
  const guitar = { tuningId: idHere(tuningId), otherTuningId: idHere(otherTuningId) };
  const plan: Plan = {
    songs: [],
    versions: [],
    hasLaterVersion: false,
    tunings: [...placed.values()].filter((tuning) => !data.tunings.includes(tuning)),
    settings: untouchedSettings({ ...backup.settings, ...guitar }, data.settings),
  };

  const live = liveIn(data);
  const taken = new Set(data.listings.map(({ id }) => id));
  for (const found of unknownSongs(backup, data)) {
    if (fingerprints.size > 0 && fingerprints.has(fingerprint(found))) continue;
    const id = taken.has(found.id) ? copyId(found) : found.id;
    const song = { ...found, id, tuningId: idHere(found.tuningId) };
    const own = live.get(found.id);
    if (own) plan.versions.push({ ...song, name: fitTitle(song.name, ' (backup)') });
    else plan.songs.push(song);
    if (own && song.updatedAt > own.updatedAt) plan.hasLaterVersion = true;
  }
  return plan;
}
