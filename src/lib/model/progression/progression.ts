import { findKey, keyName, moveKey, SILENCE, type Chart, type ChordSpec } from '../../music';
import { newId } from '../ids';
import { nameLengthFault, tidyName } from '../names';
import type { Progression, Step, Tuning } from '../schema';
import { chordOf, playedName } from './steps';

export const UNTITLED = 'Untitled';
const MAX_NAME_LENGTH = 60;

/** What a progression has until it is told otherwise. */
export const USUAL = {
  name: UNTITLED,
  capo: 0,
  tempoBpm: 80,
  beatsPerBar: 4,
  style: 'familiar',
  pattern: 'chord',
  swing: false,
  scrollSpeed: 5,
  settledUnder: '',
} as const;

export function newProgression(tuning: Tuning, capo: number, now: number): Progression {
  const times = { createdAt: now, updatedAt: now };
  return {
    ...USUAL,
    id: newId(),
    tuningId: tuning.id,
    pitches: tuning.pitches,
    capo,
    settledUnder: tuning.pitches.join(),
    ...times,
    notes: '',
    steps: [],
  };
}

/** For the name of a progression or of a section. */
export function titleFault(name: string): string | null {
  return nameLengthFault(name, MAX_NAME_LENGTH);
}

/** Shortens a name that was not typed here, such as a sheet's title, to leave room for `ending`. */
export function fitTitle(name: string, ending = '', limit = MAX_NAME_LENGTH): string {
  return (
    [...tidyName(name)]
      .slice(0, limit - ending.length)
      .join('')
      .trim() + ending
  );
}

function chordsOf(steps: Step[]): ChordSpec[] {
  return steps.flatMap(({ chordName }) => chordOf(chordName) ?? []);
}

/** The key that the shapes are named in, and the one that they sound in. Null without a chord. */
export function keysOf({
  steps,
  capo,
}: Pick<Progression, 'steps' | 'capo'>): { written: string; sounding: string } | null {
  const chords = chordsOf(steps);
  if (chords.length === 0) return null;
  const key = findKey(chords);
  return { written: keyName(key), sounding: keyName(moveKey(key, capo)) };
}

export function labelOf({ chordName }: Pick<Step, 'chordName'>): string {
  return chordName ?? SILENCE;
}

export function differentNames(steps: Step[]): string[] {
  return [...new Set(steps.flatMap(({ chordName }) => chordName ?? []))];
}

export const shapeKey = ({ chordName, voicing }: Step): string =>
  `${chordName} ${voicing?.frets.join()}`;

/** The first step with each different shape. */
export function differentShapes(steps: Step[]): Step[] {
  const firsts = new Map<string, Step>();
  for (const step of steps) {
    const key = shapeKey(step);
    if (step.chordName !== null && !firsts.has(key)) firsts.set(key, step);
  }
  return [...firsts.values()];
}

export function toChart({ name, capo, tempoBpm, beatsPerBar, steps }: Progression): Chart {
  return {
    title: name === UNTITLED ? undefined : name,
    capo: capo || undefined,
    tempo: tempoBpm,
    beatsPerBar,
    steps: steps.map(({ chordName, beats, section }) => ({ name: chordName, beats, section })),
  };
}

/** With the tuning and every shape, each under the name of what it plays. */
export function toShapedChart(song: Progression): Chart {
  const { pitches } = song;
  const steps = song.steps.map((step) => {
    const { beats, section, voicing } = step;
    return { name: playedName(step, pitches), beats, section, shape: voicing ?? undefined };
  });
  return { ...toChart(song), title: song.name, pitches, steps };
}
