import {
  bestVoicings,
  identifyShape,
  isSameShape,
  optimizeVoicings,
  parseChord,
  soundingPitches,
  soundsChord,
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
  /** Set until the first edit. A draft is not stored. */
  isDraft?: boolean;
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

/** Null if the stored name is damaged, or was read by an earlier release and is now refused. */
export function chordOf(chordName: string): ChordSpec | null {
  const parsed = parseChord(chordName);
  return parsed.ok ? parsed.chord : null;
}

/** Whether the step's name is refused, or is not the name of its shape. */
export function isMisnamed({ chordName, voicing }: Step, pitches: readonly number[]): boolean {
  const chord = chordOf(chordName);
  return !chord || (!!voicing && !soundsChord(soundingPitches(voicing.frets, pitches), chord));
}

export function firstVoicing(
  chord: ChordSpec,
  pitches: readonly number[],
  filters?: Partial<Filters>,
): Voicing | null {
  return bestVoicings(1, chord, pitches, filters)[0] ?? null;
}

/** Runs the solver. A step that keeps its shape, as a misnamed one does, is returned as it was. */
export function smoothSteps(
  steps: Step[],
  pitches: readonly number[],
  filters: Partial<Filters>,
): Step[] {
  const solvable = steps.flatMap((step) => {
    const chord = chordOf(step.chordName);
    const isFixed = step.pinned || isMisnamed(step, pitches);
    return chord ? [{ step, chord, pinned: (isFixed && step.voicing) || undefined }] : [];
  });
  const voicings = optimizeVoicings(solvable, pitches, filters);
  const solved = new Map(solvable.map(({ step }, index) => [step, voicings[index]]));
  return steps.map((step) => {
    const voicing = solved.get(step);
    const isSame = voicing === undefined || isSameShape(voicing?.frets, step.voicing?.frets);
    return isSame ? step : { ...step, voicing };
  });
}

/** New shapes for another tuning. A misnamed step gets a shape of the chord that it sounded. */
export function revoiceSteps(
  steps: Step[],
  from: readonly number[],
  to: readonly number[],
  filters: Partial<Filters>,
): Step[] {
  const soundedName = (step: Step): string | undefined =>
    step.voicing && isMisnamed(step, from)
      ? identifyShape(step.voicing.frets, from).at(0)?.display
      : step.chordName;
  const unvoiced = steps.map((step) => ({
    ...step,
    chordName: soundedName(step) ?? '',
    voicing: null,
    pinned: false,
  }));
  return smoothSteps(unvoiced, to, filters).map((step, at) => ({
    ...step,
    chordName: steps[at].chordName,
  }));
}

/** The step to play after `earlier[position]`, whatever was moved or removed since. */
export function positionAfter(steps: Step[], earlier: Step[], position: number): number {
  const find = ({ id }: Step): number => steps.findIndex((step) => step.id === id);
  const own = find(earlier[position]);
  if (own >= 0) return own + 1;
  const survivor = earlier.slice(position).find((step) => find(step) >= 0);
  return survivor ? find(survivor) : steps.length;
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
