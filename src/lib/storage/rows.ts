import { DEFAULT_SETTINGS } from '../model/appData';
import {
  ListingSchema,
  SetEntrySchema,
  SetSchema,
  SettingsSchema,
  StarSchema,
  TuningSchema,
  type Listing,
  type Settings,
  type SongSet,
  type Star,
  type Tuning,
} from '../model/schema';
import { plainEntry } from '../model/sets';
import { USUAL } from '../model/song/newSong';
import { UNTITLED } from '../model/song/titles';
import { itemsOf, soundFields, soundVoicing } from '../model/soundFields';
import { allTunings, spellTuning, tuningById, tuningsFor } from '../model/tunings';

export type TableRow = Record<string, unknown>;

export function json(value: unknown): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    return undefined;
  }
}

/** The tuning that a row names, or else the Standard for the string count that old settings have. */
function tuningOf({ tuningId, stringCount }: TableRow, custom: Tuning[]): Tuning {
  const named = allTunings(custom).find(({ id }) => id === tuningId);
  return named ?? tuningsFor(Number(stringCount), []).at(0) ?? tuningById('', []);
}

export function toTuning(row: TableRow): Tuning | undefined {
  const { name, pitches } = soundFields(TuningSchema, { ...row, pitches: json(row.pitches) });
  return pitches && { id: String(row.id), name: name ?? spellTuning(pitches), pitches };
}

export function toSettings(rows: TableRow[], custom: Tuning[]): Settings {
  const stored = Object.fromEntries(rows.map(({ id, value }) => [id, json(value)]));
  const tuningId = tuningOf(stored, custom).id;
  return { ...DEFAULT_SETTINGS, ...soundFields(SettingsSchema, stored), tuningId };
}

export function toListing(row: TableRow, custom: Tuning[]): Listing {
  const fields = soundFields(ListingSchema, {
    ...row,
    pitches: json(row.pitches),
    swing: row.swing === 1,
  });
  const time = fields.createdAt ?? fields.updatedAt ?? 0;
  const { id: tuningId, pitches } = tuningOf(row, custom);
  const summary = { stepCount: 0, chords: '', deletedAt: null };
  return {
    ...USUAL,
    ...summary,
    id: String(row.id),
    tuningId,
    pitches,
    createdAt: time,
    updatedAt: time,
    ...fields,
  };
}

export function toStar(row: TableRow): Star | undefined {
  const { chordName, pitches } = soundFields(StarSchema, { ...row, pitches: json(row.pitches) });
  const voicing = pitches && soundVoicing(json(row.voicing), pitches);
  return chordName && voicing ? { id: String(row.id), chordName, pitches, voicing } : undefined;
}

export function toSet(row: TableRow): SongSet | undefined {
  const stored = json(row.entries);
  if (!Array.isArray(stored)) return undefined;
  const entries = itemsOf(stored).flatMap((entry) => {
    const { songId, ...fields } = soundFields(SetEntrySchema, entry);
    return songId ? { ...plainEntry(songId), ...fields } : [];
  });
  return { id: String(row.id), name: soundFields(SetSchema, row).name ?? UNTITLED, entries };
}
