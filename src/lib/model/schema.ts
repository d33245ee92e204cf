import * as v from 'valibot';
import {
  BAR_RANGE,
  BEATS_RANGE,
  CAPO_RANGE,
  KEY_NAME,
  MAX_STEPS,
  MAX_TEXT_LENGTH,
  PATTERNS,
  STRUM,
  STYLES,
  type Body,
  type Voicing,
} from '../music';
import { GUITAR_PARTS, LABEL_MODES, PAPERS, RANGES, THEMES, type Range } from './ranges';
import { isTuning } from './tuningRules';

// All that is stored. The types come from here, and whatever is read back is checked here.

// A backup has a million numbers and names, and one test of each is far quicker than a pipe of several.
const isWithin = (value: unknown, { min, max }: Range, unit = 1): boolean =>
  typeof value === 'number' && value % unit === 0 && value >= min && value <= max;
const within = (range: Range, unit = 1): v.GenericSchema<number> =>
  v.custom((value) => isWithin(value, range, unit));
/** A number or a null for each string. */
const perString = <List>(range: Range): v.GenericSchema<List> =>
  v.custom(
    (list) => Array.isArray(list) && list.every((one) => one === null || isWithin(one, range)),
  );
const text = v.custom<string>((value) => typeof value === 'string' && value !== '');

const time = within({ min: 0, max: 8e15 });
const FRETS = { min: 0, max: RANGES.maxFret.max };
const fret = within(FRETS);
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
  frets: perString<Voicing['frets']>(FRETS),
  fingers: perString<Voicing['fingers']>({ min: 0, max: 5 }),
  barres: v.array(v.object({ fret, fromString: string, toString: string })),
  baseFret: fret,
  score: v.optional(v.number(), 0),
});

const ShapeSchema = v.object({
  voicing: v.nullable(VoicingSchema),
  pinned: v.optional(v.literal(true)),
  ownFingers: v.optional(v.literal(true)),
});

export const ChordSchema = v.object({
  id: text,
  name: v.nullable(text),
  beats: within(BEATS_RANGE, BEATS_RANGE.min),
  shape: v.optional(ShapeSchema),
  top: v.optional(within({ min: 0, max: 127 })),
});

const LineSchema = v.variant('kind', [
  v.object({
    kind: v.literal('sung'),
    words: text,
    chords: v.array(
      v.object({ ...ChordSchema.entries, at: within({ min: 0, max: MAX_TEXT_LENGTH }) }),
    ),
  }),
  v.object({ kind: v.literal('bars'), bars: v.array(v.array(ChordSchema)) }),
  v.object({ kind: v.picklist(['cue', 'tab']), text }),
  v.object({ kind: v.literal('gap') }),
]);

/** The music module has the type, since its reader gives the same value. */
const BodySchema = v.object({
  sections: v.array(v.object({ id: text, name: v.string(), lines: v.array(LineSchema) })),
  order: v.array(v.object({ id: text, sectionId: text })),
  shapes: v.record(v.string(), ShapeSchema),
}) satisfies v.GenericSchema<unknown, Body>;

export const DetailsSchema = v.object({
  id: text,
  name: text,
  artist: v.string(),
  tuningId: v.string(),
  /** Its own copy, so that changing or deleting the tuning cannot change it. */
  pitches,
  capo: within(CAPO_RANGE),
  /** Counts every beat, so in 6/8 it is three times the tempo that is shown. */
  tempoBpm: within(RANGES.tempoBpm),
  beatsPerBar: within(BAR_RANGE),
  style: v.picklist(STYLES),
  pattern: v.picklist(PATTERNS),
  strum: v.pipe(v.string(), v.regex(STRUM)),
  key: v.pipe(v.string(), v.regex(KEY_NAME)),
  swing: v.boolean(),
  scrollSpeed: within(RANGES.scrollSpeed),
  /** The pitches of the player's own tuning when this song's was last accepted. */
  acceptedUnder: v.string(),
  createdAt: time,
  updatedAt: time,
});

export const ProgressionSchema = v.object({
  ...DetailsSchema.entries,
  notes: v.string(),
  ...BodySchema.entries,
});

/** What the list needs of a progression, without its notes and body. */
export const ListingSchema = v.object({
  ...DetailsSchema.entries,
  stepCount: within({ min: 0, max: MAX_STEPS }),
  /** The name of every chord, in order. */
  chords: v.string(),
  /** Set while a delete can still be undone. */
  deletedAt: v.nullable(time),
});

/** A shape that the player starred. Its name is that of the shape, as if there were no capo. */
export const StarSchema = v.object({ id: text, chordName: text, pitches, voicing: VoicingSchema });

/** A song in a set, moved by `shift` semitones. A null `capo` is the song's own. */
export const SetEntrySchema = v.object({
  songId: text,
  shift: within({ min: -11, max: 11 }),
  capo: v.nullable(within(CAPO_RANGE)),
});

export const SetSchema = v.object({ id: text, name: text, entries: v.array(SetEntrySchema) });

export type Star = v.InferOutput<typeof StarSchema>;
export type SetEntry = v.InferOutput<typeof SetEntrySchema>;
export type SongSet = v.InferOutput<typeof SetSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Tuning = v.InferOutput<typeof TuningSchema>;
export type Progression = Omit<v.InferOutput<typeof ProgressionSchema>, keyof Body> & Body;
export type Listing = v.InferOutput<typeof ListingSchema>;
