import * as v from 'valibot';
import { voicingOf, type Voicing } from '../music';
import { VoicingSchema } from './schema';

/** Something that was read back, and is not yet checked. */
export type Unchecked = Record<string, unknown>;

/** The fields that pass the schema. Each is checked alone, so that a bad value costs only itself. */
export function soundFields<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  schema: Schema,
  stored: Unchecked,
): Partial<v.InferOutput<Schema>> {
  const fields: Unchecked = {};
  for (const key in schema.entries) {
    if (stored[key] === undefined) continue;
    const { success, output } = v.safeParse(schema.entries[key], stored[key]);
    if (success) fields[key] = output;
  }
  return fields;
}

export const itemsOf = (stored: unknown): Unchecked[] =>
  Array.isArray(stored) ? stored.map(Object) : [];

export const fitsStrings = (voicing: Voicing | null, { length }: readonly number[]): boolean =>
  !voicing || (voicing.frets.length === length && voicing.fingers.length === length);

function checkVoicing(stored: unknown, pitches: readonly number[]): Voicing | undefined {
  const whole = v.safeParse(VoicingSchema, stored);
  if (whole.success && fitsStrings(whole.output, pitches)) return whole.output;
  const { frets } = soundFields(VoicingSchema, Object(stored));
  return frets?.length === pitches.length ? voicingOf(frets) : undefined;
}

const MAX_REMEMBERED = 5000;
/** Songs share a few hundred shapes between them, so each is checked once. */
const voicings = new Map<string, Voicing | undefined>();

/** Only the frets must be whole, as the rest can be worked out from them. */
export function soundVoicing(stored: unknown, pitches: readonly number[]): Voicing | undefined {
  const key = `${pitches.length} ${JSON.stringify(stored)}`;
  if (voicings.size === MAX_REMEMBERED) voicings.clear();
  if (!voicings.has(key)) voicings.set(key, checkVoicing(stored, pitches));
  return voicings.get(key);
}
