import {
  bestVoicings,
  optimizeVoicings,
  parseChord,
  type ChordSpec,
  type Filters,
  type Voicing,
} from '../music';
import { nameLengthFault } from './names';

export const MAX_STEPS = 64;
export const UNTITLED = 'Untitled';
const MAX_NAME_LENGTH = 60;

export type Progression = {
  id: string;
  name: string;
  tuningId: string;
  /** Its own copy, so that deleting the tuning cannot change it. */
  pitches: readonly number[];
  stepCount: number;
  createdAt: number;
  updatedAt: number;
  /** Set while a delete can still be undone. */
  deletedAt: number | null;
};

export type Step = {
  id: string;
  chordName: string;
  /** Null when the chord has no voicing. */
  voicing: Voicing | null;
  pinned: boolean;
};

export function progressionNameFault(name: string): string | null {
  return nameLengthFault(name, MAX_NAME_LENGTH);
}

export function isInTuning(progression: Progression, pitches: readonly number[]): boolean {
  return progression.pitches.join() === pitches.join();
}

/** Null only if the stored name was damaged. */
export function chordOf(chordName: string): ChordSpec | null {
  const parsed = parseChord(chordName);
  return parsed.ok ? parsed.chord : null;
}

export function firstVoicing(
  chord: ChordSpec,
  pitches: readonly number[],
  filters?: Partial<Filters>,
): Voicing | null {
  return bestVoicings(1, chord, pitches, filters)[0] ?? null;
}

/** Runs the solver. A step that keeps its shape is returned as it was. */
export function smoothSteps(
  steps: Step[],
  pitches: readonly number[],
  filters: Partial<Filters>,
): Step[] {
  const solvable = steps.flatMap((step) => {
    const chord = chordOf(step.chordName);
    return chord ? [{ step, chord, pinned: (step.pinned && step.voicing) || undefined }] : [];
  });
  const voicings = optimizeVoicings(solvable, pitches, filters);
  const solved = new Map(solvable.map(({ step }, index) => [step, voicings[index]]));
  return steps.map((step) => {
    const voicing = solved.get(step);
    const isSame = voicing === undefined || voicing?.frets.join() === step.voicing?.frets.join();
    return isSame ? step : { ...step, voicing };
  });
}

/** "1 chord", "4 chords" */
export function countChords(count: number): string {
  return `${count} ${count === 1 ? 'chord' : 'chords'}`;
}

/** Those not being deleted, last edited first. */
export function listed(progressions: Progression[]): Progression[] {
  return progressions
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((one, other) => other.updatedAt - one.updatedAt);
}
