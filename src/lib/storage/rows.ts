import {
  chordOf,
  firstVoicing,
  UNTITLED,
  type Progression,
  type Step,
} from '../model/progressions';
import {
  DEFAULT_SETTINGS,
  isWithin,
  LABEL_MODES,
  RANGES,
  STRING_COUNTS,
  type Range,
  type Settings,
} from '../model/settings';
import {
  allTunings,
  makeTuning,
  pitchFaults,
  spellTuning,
  tuningsFor,
  type Tuning,
} from '../model/tunings';
import { voicingOf, type Barre, type Frets, type Voicing } from '../music';

// Each column is checked alone, so that a bad value costs only itself.

export type Row = Record<string, unknown>;

const FRET_RANGE = { min: 0, max: RANGES.maxFret.max };
const FINGER_RANGE = { min: 0, max: 4 };

const text = (value: unknown): string | undefined =>
  (typeof value === 'string' && value) || undefined;
const time = (value: unknown): number | undefined =>
  isWithin(value, { min: 0, max: 8e15 }) ? value : undefined;
const flag = (value: unknown): boolean | undefined =>
  value === 0 || value === 1 ? value === 1 : undefined;
const oneOf = <T>(value: unknown, choices: readonly T[]): T | undefined =>
  choices.find((choice) => choice === value);

function json(value: unknown): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    return undefined;
  }
}

function toPitches(value: unknown): number[] | undefined {
  const pitches = json(value);
  const isValid =
    Array.isArray(pitches) &&
    oneOf(pitches.length, STRING_COUNTS) &&
    pitches.every(Number.isInteger) &&
    !pitchFaults(pitches).some(Boolean);
  return isValid ? pitches : undefined;
}

/** Only the frets must be whole, as the rest can be worked out from them. */
function toVoicing(value: unknown, strings: number): Voicing | undefined {
  const stored = (json(value) ?? {}) as Row;
  const { frets, fingers, barres, baseFret, score } = stored;
  const isPerString = (list: unknown, range: Range): list is Frets =>
    Array.isArray(list) &&
    list.length === strings &&
    list.every((item) => item === null || isWithin(item, range));
  const isString = (string: unknown): boolean => isWithin(string, { min: 0, max: strings - 1 });
  const isBarre = (barre: Barre | null): boolean =>
    !!barre &&
    isWithin(barre.fret, FRET_RANGE) &&
    isString(barre.fromString) &&
    isString(barre.toString);
  if (!isPerString(frets, FRET_RANGE)) return undefined;
  const hasGrip =
    isPerString(fingers, FINGER_RANGE) &&
    Array.isArray(barres) &&
    barres.every(isBarre) &&
    isWithin(baseFret, FRET_RANGE);
  return hasGrip
    ? { ...(stored as Voicing), score: typeof score === 'number' ? score : 0 }
    : voicingOf(frets);
}

export function toTuning(row: Row): Tuning | undefined {
  const pitches = toPitches(row.pitches);
  return pitches && makeTuning(String(row.id), text(row.name) ?? spellTuning(pitches), pitches);
}

export function toSettings(row: Row, own: Tuning[]): Settings {
  const number = (key: keyof typeof RANGES): number => {
    const value = row[key];
    return isWithin(value, RANGES[key]) ? value : DEFAULT_SETTINGS[key];
  };
  const tuning = tuningOf(row, own);
  return {
    stringCount: tuning.stringCount,
    tuningId: tuning.id,
    leftHanded: flag(row.leftHanded) ?? DEFAULT_SETTINGS.leftHanded,
    labelMode: oneOf(row.labelMode, LABEL_MODES) ?? DEFAULT_SETTINGS.labelMode,
    strumMs: number('strumMs'),
    arpMs: number('arpMs'),
    haptics: flag(row.haptics) ?? DEFAULT_SETTINGS.haptics,
    maxFret: number('maxFret'),
    maxStretch: number('maxStretch'),
    tempoBpm: number('tempoBpm'),
  };
}

/** The tuning that a row names, or else the Standard for its string count. */
function tuningOf({ tuningId, stringCount }: Row, own: Tuning[]): Tuning {
  const [standard] = tuningsFor(
    oneOf(stringCount, STRING_COUNTS) ?? DEFAULT_SETTINGS.stringCount,
    own,
  );
  return allTunings(own).find((tuning) => tuning.id === tuningId) ?? standard;
}

export function toProgression(row: Row, own: Tuning[]): Progression {
  const createdAt = time(row.createdAt) ?? time(row.updatedAt) ?? 0;
  return {
    id: String(row.id),
    name: text(row.name) ?? UNTITLED,
    tuningId: String(row.tuningId),
    pitches: toPitches(row.pitches) ?? tuningOf(row, own).pitches,
    stepCount: Number(row.stepCount),
    createdAt,
    updatedAt: time(row.updatedAt) ?? createdAt,
    deletedAt: time(row.deletedAt) ?? null,
  };
}

export function toStep(row: Row, pitches: readonly number[]): Step {
  const step = { id: String(row.id), chordName: text(row.chordName) ?? '?', pinned: false };
  if (row.voicing === null) return { ...step, voicing: null };
  const voicing = toVoicing(row.voicing, pitches.length);
  if (voicing) return { ...step, voicing, pinned: row.pinned === 1 };
  const chord = chordOf(step.chordName);
  return { ...step, voicing: chord && firstVoicing(chord, pitches) };
}
