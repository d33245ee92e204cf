import * as v from 'valibot';
import { MAX_STEPS } from '../../music';
import { counted } from '../progression/progression';
import {
  ProgressionSchema,
  SettingsSchema,
  StepSchema,
  TuningSchema,
  type Progression,
  type Settings,
  type Step,
  type Tuning,
} from '../schema';

// A backup is JSON. Each progression lists its shapes once, and its steps are rows that point to them.

const MARK = 'guitar-chord-finder-backup';
const VERSION = 1;
export const MAX_BACKUP_BYTES = 50_000_000;

export type Backup = {
  createdAt: number;
  /** Without those that the release that made it did not have. */
  settings: Partial<Settings>;
  tunings: Tuning[];
  songs: Progression[];
};

const EnvelopeSchema = v.object({
  createdAt: ProgressionSchema.entries.createdAt,
  settings: v.partial(SettingsSchema),
  tunings: v.array(TuningSchema),
  progressions: v.array(v.unknown()),
});

const { id, chordName, beats, pinned, section, voicing } = StepSchema.entries;
const PackedSchema = v.object({
  ...ProgressionSchema.entries,
  shapes: v.array(voicing),
  steps: v.pipe(
    v.array(v.tuple([id, chordName, beats, v.number(), pinned, section])),
    v.maxLength(MAX_STEPS),
  ),
});

/** Only ASCII, which no mail program or editor can spoil. */
function toJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function packSong({ steps, ...song }: Progression): string {
  const places = new Map<string, number>();
  const shapes: Step['voicing'][] = [];
  const rows = steps.map((step) => {
    const key = JSON.stringify(step.voicing);
    if (!places.has(key)) places.set(key, shapes.push(step.voicing) - 1);
    const row = [step.id, step.chordName, step.beats, places.get(key), step.pinned];
    return step.section ? [...row, step.section] : row;
  });
  return toJson({ ...song, shapes, steps: rows });
}

function unpackSong(packed: unknown): Progression | null {
  const { success, output } = v.safeParse(PackedSchema, packed, { abortEarly: true });
  if (!success) return null;
  const { shapes, steps: rows, ...song } = output;
  const strings = song.pitches.length;
  const steps = rows.map(([id, chordName, beats, shape, pinned, section]): Step => ({
    id,
    chordName,
    beats,
    ...(section && { section }),
    voicing: shapes[shape],
    pinned,
  }));
  const isWhole =
    shapes.every(
      (own) => !own || (own.frets.length === strings && own.fingers.length === strings),
    ) &&
    steps.every((step) => step.voicing !== undefined) &&
    hasOwnIds(steps);
  return isWhole ? { ...song, steps } : null;
}

function hasOwnIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

/** `songs` come from `packSong`. */
export function writeBackup(rest: Omit<Backup, 'songs'>, songs: string[]): string {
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

/** The whole backup, or why the text is not one. Null text is a file that is too large. */
export async function readBackup(text: string | null, walk: Walk): Promise<Backup | string> {
  if (text === null) return `This file is over the limit of ${MAX_BACKUP_BYTES / 1e6} MB.`;
  const trimmed = text.trim();
  if (trimmed === '') return 'This file is empty.';
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), trimmed);
  if (!json.success && isBackup(text)) return 'This backup is cut short or damaged.';
  const { format, version } = Object(json.success && json.output);
  if (format !== MARK) return 'This is not a Guitar Chord Finder backup.';
  if (version > VERSION) return 'This backup is from a newer version. Update the app to open it.';
  const envelope = v.safeParse(EnvelopeSchema, json.output, { abortEarly: true });
  if (!envelope.success) return `This backup is damaged, at ${v.getDotPath(envelope.issues[0])}.`;

  const { progressions, ...rest } = envelope.output;
  const songs = (await walk(progressions, unpackSong)).filter((song) => song !== null);
  const damaged = progressions.length - songs.length;
  if (damaged > 0) return `This backup is damaged, in ${counted(damaged, 'progression')}.`;
  return hasOwnIds(songs) && hasOwnIds(rest.tunings)
    ? { ...rest, songs }
    : 'This backup is damaged: it holds something twice.';
}
