import * as v from 'valibot';
import { DEFAULT_SETTINGS } from '../model/appData';
import { newId } from '../model/ids';
import { UNTITLED, USUAL } from '../model/progression/progression';
import { firstVoicing } from '../model/progression/steps';
import {
  ListingSchema,
  SetSchema,
  SettingsSchema,
  StarSchema,
  StepSchema,
  TuningSchema,
  VoicingSchema,
  type Listing,
  type Settings,
  type SongSet,
  type Star,
  type Step,
  type Tuning,
} from '../model/schema';
import { allTunings, spellTuning, tuningById, tuningsFor } from '../model/tunings';
import { voicingOf, type Voicing } from '../music';

export type TableRow = Record<string, unknown>;

/** The fields that pass the schema. Each is checked alone, so that a bad value costs only itself. */
function soundFields<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  schema: Schema,
  row: TableRow,
): Partial<v.InferOutput<Schema>> {
  const fields: TableRow = {};
  for (const key in schema.entries) {
    if (row[key] === undefined) continue;
    const { success, output } = v.safeParse(schema.entries[key], row[key]);
    if (success) fields[key] = output;
  }
  return fields;
}

export function json(value: unknown): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    return undefined;
  }
}

/** The tuning that a row names, or else the Standard for its string count. */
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

/** Only the frets must be whole, as the rest can be worked out from them. */
function toVoicing(stored: unknown, strings: number): Voicing | undefined {
  const whole = v.safeParse(VoicingSchema, stored);
  const { frets } = whole.success ? whole.output : soundFields(VoicingSchema, Object(stored));
  if (frets?.length !== strings) return undefined;
  return whole.success && whole.output.fingers.length === strings ? whole.output : voicingOf(frets);
}

export function toStar(row: TableRow): Star | undefined {
  const { chordName, pitches } = soundFields(StarSchema, { ...row, pitches: json(row.pitches) });
  const voicing = pitches && toVoicing(json(row.voicing), pitches.length);
  return chordName && voicing ? { id: String(row.id), chordName, pitches, voicing } : undefined;
}

export function toSet(row: TableRow): SongSet | undefined {
  const { name = UNTITLED, songIds } = soundFields(SetSchema, {
    ...row,
    songIds: json(row.songIds),
  });
  return songIds && { id: String(row.id), name, songIds };
}

const MAX_REMEMBERED = 5000;
/** Songs share a few hundred shapes between them, so each is checked once. */
const voicings = new Map<string, Voicing | undefined>();

export function toStep(stored: TableRow, { pitches, beatsPerBar }: Listing): Step {
  const fields = soundFields(StepSchema, { ...stored, voicing: null });
  const step = {
    id: fields.id ?? newId(),
    chordName: '?',
    beats: beatsPerBar,
    pinned: false,
    ...fields,
    voicing: null,
  };
  if (stored.voicing === null) return step;
  const key = `${pitches.length} ${JSON.stringify(stored.voicing)}`;
  if (voicings.size === MAX_REMEMBERED) voicings.clear();
  if (!voicings.has(key)) voicings.set(key, toVoicing(stored.voicing, pitches.length));
  const voicing = voicings.get(key);
  return voicing
    ? { ...step, voicing }
    : { ...step, voicing: firstVoicing(step.chordName, pitches), pinned: false };
}
