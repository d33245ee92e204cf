import * as v from 'valibot';
import { BAR_RANGE, BEATS_RANGE, CAPO_RANGE, MAX_STEPS, MAX_TEXT_LENGTH, STYLES } from '../music';
import { GUITAR_PARTS, LABEL_MODES, PAPERS, PATTERNS, RANGES, THEMES, type Range } from './ranges';
import { isTuning } from './tuningRules';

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
  tuningId: v.string(),
  /** Latest first, so that each number of strings returns to the tuning that it had. */
  earlierTuningIds: v.array(text),
  leftHanded: v.boolean(),
  labelMode: v.picklist(LABEL_MODES),
  strumMs: within(RANGES.strumMs),
  arpMs: within(RANGES.arpMs),
  haptics: v.boolean(),
  countIn: v.boolean(),
  click: v.boolean(),
  /** How much of the guitar is heard while a song plays. */
  guitarPart: v.picklist(GUITAR_PARTS),
  thumb: v.boolean(),
  /** Whether a song that has words is shown with them, or as bars. */
  showsWords: v.boolean(),
  standTextSize: within(RANGES.standTextSize),
  largeBoxes: v.boolean(),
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
  fingers: v.array(v.nullable(v.picklist([0, 1, 2, 3, 4, 5]))),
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
  /** The pin is for this step alone, and not for its chord throughout the song. */
  onlyHere: v.optional(v.boolean()),
  /** The fingers are the player's, or came in a file. */
  ownFingers: v.optional(v.boolean()),
  /** What is sung from this chord up to the next, with its line ends. */
  words: v.optional(text),
  /** How many characters of `words` come before the chord, where it opens a section in mid-line. */
  pickup: v.optional(within({ min: 1, max: MAX_TEXT_LENGTH })),
});

export const ProgressionSchema = v.object({
  id: text,
  name: text,
  tuningId: v.string(),
  /** Its own copy, so that changing or deleting the tuning cannot change it. */
  pitches,
  capo: within(CAPO_RANGE),
  /** Counts every beat, so in 6/8 it is three times the tempo that is shown. */
  tempoBpm: within(RANGES.tempoBpm),
  beatsPerBar: within(BAR_RANGE),
  style: v.picklist(STYLES),
  pattern: v.picklist(PATTERNS),
  swing: v.boolean(),
  scrollSpeed: within(RANGES.scrollSpeed),
  /** The pitches of the player's own tuning when this song's was last accepted. */
  settledUnder: v.string(),
  createdAt: time,
  updatedAt: time,
  notes: v.string(),
  steps: v.pipe(v.array(StepSchema), v.maxLength(MAX_STEPS)),
});

/** What the list needs of a progression, without its notes and steps. */
export const ListingSchema = v.object({
  ...v.omit(ProgressionSchema, ['notes', 'steps']).entries,
  stepCount: within({ min: 0, max: MAX_STEPS }),
  /** The name of every chord, in order. */
  chords: v.string(),
  /** Set while a delete can still be undone. */
  deletedAt: v.nullable(time),
});

/** A shape that the player starred. Its name is that of the shape, as if there were no capo. */
export const StarSchema = v.object({ id: text, chordName: text, pitches, voicing: VoicingSchema });

export const SetSchema = v.object({ id: text, name: text, songIds: v.array(text) });

export type Star = v.InferOutput<typeof StarSchema>;
export type SongSet = v.InferOutput<typeof SetSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Tuning = v.InferOutput<typeof TuningSchema>;
export type Step = v.InferOutput<typeof StepSchema>;
export type Progression = v.InferOutput<typeof ProgressionSchema>;
export type Listing = v.InferOutput<typeof ListingSchema>;
