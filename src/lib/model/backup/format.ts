import * as v from 'valibot';
import type { Additions } from '../appData';
import { withUniqueIds } from '../ids';
import {
  ProgressionSchema,
  SetSchema,
  SettingsSchema,
  StarSchema,
  TuningSchema,
  type Progression,
} from '../schema';
import { plainEntry } from '../sets';
import { fitsStrings } from '../soundFields';
import { readOldSong, readSong, wholeSong } from './song';

const MARK = 'guitar-chord-finder-backup';
const VERSION = 3;
export const MAX_BACKUP_BYTES = 50_000_000;

/** Its settings lack those that the release that made it did not have. */
export type Backup = Additions & {
  createdAt: number;
  /** How many progressions could not be read. */
  damaged: number;
};

const WholeStarSchema = v.pipe(
  StarSchema,
  v.check(({ voicing, pitches }) => fitsStrings(voicing, pitches)),
);

const EnvelopeSchema = v.object({
  createdAt: ProgressionSchema.entries.createdAt,
  settings: v.partial(SettingsSchema),
  tunings: v.array(TuningSchema),
  stars: v.optional(v.array(WholeStarSchema), []),
  sets: v.optional(v.array(SetSchema), []),
  progressions: v.array(v.unknown()),
});

/** In formats 1 and 2 a set is a list of ids, and one earlier tuning is remembered. */
const OldEnvelopeSchema = v.object({
  ...EnvelopeSchema.entries,
  settings: v.pipe(
    v.object({ ...EnvelopeSchema.entries.settings.entries, otherTuningId: v.nullish(v.string()) }),
    v.transform(({ otherTuningId, ...settings }) =>
      otherTuningId ? { earlierTuningIds: [otherTuningId], ...settings } : settings,
    ),
  ),
  sets: v.optional(
    v.array(
      v.pipe(
        v.object({ ...v.omit(SetSchema, ['entries']).entries, songIds: v.array(v.string()) }),
        v.transform(({ songIds, ...set }) => ({ ...set, entries: songIds.map(plainEntry) })),
      ),
    ),
    [],
  ),
});

/** Only ASCII, which no mail program or editor can spoil. */
function toJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** A song as a line of the file. Null if it would not read back. */
export function writeSong(song: Progression): string | null {
  const whole = wholeSong(song);
  return whole && toJson(whole);
}

/** `songs` come from `writeSong`. Throws if the rest would not read back. */
export function writeBackup(rest: Omit<Backup, 'songs' | 'damaged'>, songs: string[]): string {
  v.assert(EnvelopeSchema, { ...rest, progressions: [] });
  const opening = toJson({ format: MARK, version: VERSION, ...rest }).slice(0, -1);
  return `${opening},"progressions":[\n${songs.join(',\n')}\n]}\n`;
}

export function isBackup(text: string): boolean {
  return text.includes(`"${MARK}"`);
}

/** Maps a long list, and may pause to show how far it has got. */
export type Walk = <Item, Result>(
  items: Item[],
  work: (item: Item) => Result | Promise<Result>,
) => Promise<Result[]>;

/** The backup, or why the text is not one. Null text is a file that is too large. */
export async function readBackup(text: string | null, walk: Walk): Promise<Backup | string> {
  if (text === null) return `This file is over the limit of ${MAX_BACKUP_BYTES / 1e6} MB.`;
  const trimmed = text.trim();
  if (trimmed === '') return 'This file is empty.';
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), trimmed);
  if (!json.success && isBackup(text)) return 'This backup is cut short or damaged.';
  const { format, version } = Object(json.success && json.output);
  if (format !== MARK) return 'This is not a Guitar Chord Finder backup.';
  if (version > VERSION) return 'This backup is from a newer version. Update the app to open it.';
  const [schema, read] =
    version < 3 ? [OldEnvelopeSchema, readOldSong] : [EnvelopeSchema, readSong];
  const envelope = v.safeParse(schema, json.output, { abortEarly: true });
  if (!envelope.success) return `This backup is damaged, at ${v.getDotPath(envelope.issues[0])}.`;

  const { progressions, tunings, sets, ...rest } = envelope.output;
  const songs = (await walk(progressions, read)).filter((song) => song !== null);
  return {
    ...rest,
    tunings: withUniqueIds(tunings),
    sets: withUniqueIds(sets),
    songs: withUniqueIds(songs),
    damaged: progressions.length - songs.length,
  };
}
