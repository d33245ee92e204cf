import * as v from 'valibot';
import { allChords, MAX_STEPS, sizeFault } from '../../music';
import { withUniqueIds } from '../ids';
import { bodyOfOldSteps, OldStepSchema } from '../oldSteps';
import { DetailsSchema, ProgressionSchema, type Progression } from '../schema';
import { USUAL } from '../song/newSong';
import { soundBody } from '../soundBody';
import { fitsStrings } from '../soundFields';

const { id, chordName, beats, pinned, voicing, ...rare } = OldStepSchema.entries;

/** A row ends with the fields that few steps have. In format 1 that is only the section's name. */
const RareSchema = v.union([
  v.object(rare),
  v.pipe(
    v.string(),
    v.transform((section) => ({ section })),
  ),
]);

/** Formats 1 and 2 list a song's voicings once, and its steps are rows that point to them. */
const OldSongSchema = v.object({
  ...DetailsSchema.entries,
  notes: v.optional(v.string(), ''),
  shapes: v.array(voicing),
  steps: v.pipe(
    v.array(v.tuple([id, chordName, beats, v.number(), pinned, v.optional(RareSchema)])),
    v.maxLength(MAX_STEPS),
  ),
});

/** A song of backup format 1 or 2, or null if any part of it is damaged. */
export function readOldSong(stored: unknown): Progression | null {
  const { settledUnder = '', ...fields } = Object(stored);
  const filled = { ...USUAL, acceptedUnder: settledUnder, ...fields };
  const { success, output } = v.safeParse(OldSongSchema, filled, { abortEarly: true });
  if (!success) return null;
  const { shapes, steps: rows, ...song } = output;
  const steps = rows.map(([id, chordName, beats, shape, pinned, rest]) => ({
    ...{ id, chordName, beats, voicing: shapes[shape], pinned },
    ...rest,
  }));
  const isWhole = steps.every(
    (step) => step.voicing !== undefined && fitsStrings(step.voicing, song.pitches),
  );
  return isWhole ? { ...song, ...bodyOfOldSteps(withUniqueIds(steps), song) } : null;
}

/** The song, or null if any part of it is damaged. */
export function wholeSong(stored: unknown): Progression | null {
  const { success, output: song } = v.safeParse(ProgressionSchema, stored, { abortEarly: true });
  if (!success) return null;
  const sectionIds = new Set(song.sections.map((section) => section.id));
  const ownShapes = allChords(song).flatMap(({ shape }) => shape ?? []);
  const isWhole =
    [...Object.values(song.shapes), ...ownShapes].every((shape) =>
      fitsStrings(shape.voicing, song.pitches),
    ) &&
    song.order.every(({ sectionId }) => sectionIds.has(sectionId)) &&
    !sizeFault(song);
  return isWhole ? song : null;
}

/** What the schema cannot see, such as an id that comes twice, is mended. */
export function readSong(stored: unknown): Progression | null {
  const song = wholeSong(stored);
  return song && { ...song, ...soundBody(song, { ...song, isChecked: true }) };
}
