import { findKey, keyName, moveKey, SILENCE, type Chart } from '../../music';
import { newId } from '../ids';
import { nameLengthFault, tidyName } from '../names';
import type { Progression, Step, Tuning } from '../schema';
import { chordOf, playedName } from './steps';
import { tempoOf } from './tempo';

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
    [...tidyName(name.slice(0, 20 * limit))]
      .slice(0, limit - ending.length)
      .join('')
      .trim() + ending
  );
}

/** The key that the shapes are named in, and the one that they sound in. Null without a chord. */
export function songKeys(
  names: (string | null)[],
  capo: number,
): { written: string; sounding: string } | null {
  const chords = names.flatMap((name) => chordOf(name) ?? []);
  if (chords.length === 0) return null;
  const key = findKey(chords);
  return { written: keyName(key), sounding: keyName(moveKey(key, capo)) };
}

export const namesOf = ({ steps }: Pick<Progression, 'steps'>): string[] =>
  steps.flatMap(({ chordName }) => chordName ?? []);

export function labelOf({ chordName }: Pick<Step, 'chordName'>): string {
  return chordName ?? SILENCE;
}

export const shapeKey = ({ chordName, voicing }: Step): string =>
  `${chordName} ${voicing?.frets.join()} ${voicing?.fingers.join()}`;

/** The first step with each different shape. */
export function differentShapes(steps: Step[]): Step[] {
  const firsts = new Map<string, Step>();
  for (const step of steps) {
    const key = shapeKey(step);
    if (step.chordName !== null && !firsts.has(key)) firsts.set(key, step);
  }
  return [...firsts.values()];
}

/** A name that is refused goes out as what its shape plays, so that the text can be read again. */
export function toChart(song: Progression): Chart {
  const { name, capo, beatsPerBar, notes, pitches } = song;
  return {
    title: name === UNTITLED ? undefined : name,
    capo: capo || undefined,
    tempo: tempoOf(song),
    beatsPerBar,
    notes: notes || undefined,
    steps: song.steps.map((step) => {
      const { chordName, beats, section, words, pickup } = step;
      return {
        name: chordOf(chordName) ? chordName : playedName(step, pitches),
        beats,
        section,
        words,
        pickup,
      };
    }),
  };
}

/** With the tuning and every shape. */
export function toShapedChart(song: Progression): Chart {
  const chart = toChart(song);
  const steps = chart.steps.map((step, at) => ({
    ...step,
    shape: song.steps[at].voicing ?? undefined,
  }));
  return { ...chart, title: song.name, pitches: song.pitches, steps };
}
