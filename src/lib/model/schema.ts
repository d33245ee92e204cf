import * as v from 'valibot';
import { BAR_RANGE, BEATS_RANGE, CAPO_RANGE, MAX_STEPS, STYLES, TEMPO_RANGE } from '../music';
import { LABEL_MODES, PAPERS, PATTERNS, RANGES, STRING_COUNTS, THEMES, type Range } from './ranges';
import { isTuning } from './tunings';

// All that is stored. The types come from here, and whatever is read back is checked here.

const within = ({ min, max }: Range, unit = 1): v.GenericSchema<number> =>
  v.pipe(v.number(), v.multipleOf(unit), v.minValue(min), v.maxValue(max));

const text = v.pipe(v.string(), v.nonEmpty());
const time = within({ min: 0, max: 8e15 });
const fret = within({ min: 0, max: RANGES.maxFret.max });
const string = within({ min: 0, max: 6 });

const pitches = v.pipe(
  v.array(v.number()),
  v.check((list) => isTuning(list)),
  v.readonly(),
);

export const SettingsSchema = v.object({
  stringCount: v.picklist(STRING_COUNTS),
  tuningId: v.string(),
  /** The tuning last used with the other number of strings. */
  otherTuningId: v.string(),
  leftHanded: v.boolean(),
  labelMode: v.picklist(LABEL_MODES),
  strumMs: within(RANGES.strumMs),
  arpMs: within(RANGES.arpMs),
  haptics: v.boolean(),
  countIn: v.boolean(),
  click: v.boolean(),
  theme: v.picklist(THEMES),
  paper: v.picklist(PAPERS),
  maxFret: within(RANGES.maxFret),
  maxStretch: within(RANGES.maxStretch),
  /** Latest first. */
  recentChords: v.array(text),
});

export const TuningSchema = v.object({ id: text, name: text, pitches });

export const VoicingSchema = v.object({
  frets: v.pipe(v.array(v.nullable(fret)), v.readonly()),
  fingers: v.array(v.nullable(v.picklist([0, 1, 2, 3, 4]))),
  barres: v.array(v.object({ fret, fromString: string, toString: string })),
  baseFret: fret,
  score: v.optional(v.number(), 0),
});

export const StepSchema = v.object({
  id: text,
  /** The name of the shape, whatever a capo makes it sound. Null is silence. */
  chordName: v.nullable(text),
  beats: within(BEATS_RANGE, BEATS_RANGE.min),
  /** The section that starts here. */
  section: v.optional(text),
  /** Null when the chord has no voicing. Frets count from the capo. */
  voicing: v.nullable(VoicingSchema),
  pinned: v.boolean(),
});

export const ProgressionSchema = v.object({
  id: text,
  name: text,
  tuningId: v.string(),
  /** Its own copy, so that changing or deleting the tuning cannot change it. */
  pitches,
  capo: within(CAPO_RANGE),
  tempoBpm: within(TEMPO_RANGE),
  beatsPerBar: within(BAR_RANGE),
  style: v.picklist(STYLES),
  pattern: v.picklist(PATTERNS),
  createdAt: time,
  updatedAt: time,
  steps: v.pipe(v.array(StepSchema), v.maxLength(MAX_STEPS)),
});

/** What the list needs of a progression, without its steps. */
export const ListingSchema = v.object({
  ...v.omit(ProgressionSchema, ['steps']).entries,
  stepCount: within({ min: 0, max: MAX_STEPS }),
  /** Its first few different chords. */
  opening: v.string(),
  /** Set while a delete can still be undone. */
  deletedAt: v.nullable(time),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Tuning = v.InferOutput<typeof TuningSchema>;
export type Step = v.InferOutput<typeof StepSchema>;
export type Progression = v.InferOutput<typeof ProgressionSchema>;
export type Listing = v.InferOutput<typeof ListingSchema>;
