import * as v from 'valibot';
import { MAX_STEPS } from '../../music';
import { withUniqueIds } from '../ids';
import { USUAL } from '../progression/progression';
import { ProgressionSchema, StepSchema, type Progression, type Step } from '../schema';

// In a backup a progression lists its shapes once, and its steps are rows that point to them.

const { id, chordName, beats, pinned, voicing, ...rare } = StepSchema.entries;
const { swing, scrollSpeed, settledUnder, notes } = ProgressionSchema.entries;

/** A row ends with the fields that few steps have. In format 1 that is only the section's name. */
const RareSchema = v.union([
  v.object(rare),
  v.pipe(
    rare.section,
    v.transform((section) => (section ? { section } : {})),
  ),
]);

const PackedSchema = v.object({
  ...ProgressionSchema.entries,
  swing: v.optional(swing, USUAL.swing),
  scrollSpeed: v.optional(scrollSpeed, USUAL.scrollSpeed),
  settledUnder: v.optional(settledUnder, USUAL.settledUnder),
  notes: v.optional(notes, ''),
  shapes: v.array(voicing),
  steps: v.pipe(
    v.array(v.tuple([id, chordName, beats, v.number(), pinned, v.optional(RareSchema)])),
    v.maxLength(MAX_STEPS),
  ),
});

export function packSong({ steps, ...song }: Progression): object {
  const places = new Map<string, number>();
  const shapes: Step['voicing'][] = [];
  const rows = steps.map(({ id, chordName, beats, voicing, pinned, ...rest }) => {
    const key = JSON.stringify(voicing);
    if (!places.has(key)) places.set(key, shapes.push(voicing) - 1);
    const row = [id, chordName, beats, places.get(key), pinned];
    return Object.values(rest).some(Boolean) ? [...row, rest] : row;
  });
  return { ...song, shapes, steps: rows };
}

export const fitsStrings = (shape: Step['voicing'], { length }: readonly number[]): boolean =>
  !shape || (shape.frets.length === length && shape.fingers.length === length);

/** Null if any part of it is damaged. */
export function unpackSong(packed: unknown): Progression | null {
  const { success, output } = v.safeParse(PackedSchema, packed, { abortEarly: true });
  if (!success) return null;
  const { shapes, steps: rows, ...song } = output;
  const steps = rows.map(([id, chordName, beats, shape, pinned, rest]): Step => ({
    id,
    chordName,
    beats,
    voicing: shapes[shape],
    pinned,
    ...rest,
  }));
  const isWhole =
    shapes.every((shape) => fitsStrings(shape, song.pitches)) &&
    steps.every((step) => step.voicing !== undefined);
  return isWhole ? { ...song, steps: withUniqueIds(steps) } : null;
}
