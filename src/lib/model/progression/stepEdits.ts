import { BEATS_RANGE, type ChartStep, type HandLimits } from '../../music';
import { aboveCapo } from '../capo';
import { newId } from '../ids';
import { clamp } from '../ranges';
import type { Progression, Step } from '../schema';
import { fitTitle } from './progression';
import { createVoicer } from './steps';

// An edit is a pure function from one progression to the next, and returns the same one if it
// changes nothing. A section stays where it is when the step that opens it moves or goes.

export type Edit = (song: Progression, limits: HandLimits) => Progression;

export function withSteps(song: Progression, steps: Step[]): Progression {
  const isSame =
    steps.length === song.steps.length && steps.every((step, at) => step === song.steps[at]);
  return isSame ? song : { ...song, steps };
}

/** Steps for chords that are new to a song, each with a shape. One that the text defines is pinned. */
export function newSteps(song: Progression, limits: HandLimits, written: ChartStep[]): Step[] {
  const voice = createVoicer(song.pitches, aboveCapo(limits, song.capo), song.steps);
  return written.map(({ name, beats, section, shape }) => ({
    id: newId(),
    chordName: name,
    beats,
    ...(section && { section: fitTitle(section) }),
    voicing: shape ?? voice(name),
    pinned: !!shape,
  }));
}

function opening(section: string | undefined, step: Step): Step {
  return section === step.section ? step : { ...step, section };
}

/** Swaps one step for any number, the first of which takes over its section. */
function swap(song: Progression, id: string, make: (step: Step) => Step[]): Progression {
  const at = song.steps.findIndex((step) => step.id === id);
  if (at < 0) return song;
  const { section } = song.steps[at];
  const rest = [...make(opening(undefined, song.steps[at])), ...song.steps.slice(at + 1)];
  if (rest.length > 0) rest[0] = opening(rest[0].section ?? section, rest[0]);
  return withSteps(song, [...song.steps.slice(0, at), ...rest]);
}

export const changeStep =
  (id: string, change: Partial<Omit<Step, 'id'>>): Edit =>
  (song) =>
    withSteps(
      song,
      song.steps.map((step) => (step.id === id ? { ...step, ...change } : step)),
    );

export const removeStep =
  (id: string): Edit =>
  (song) =>
    swap(song, id, () => []);

export const duplicateStep =
  (id: string): Edit =>
  (song) =>
    swap(song, id, (step) => [step, { ...step, id: newId() }]);

export const insertSteps =
  (id: string, side: 'before' | 'after', written: ChartStep[]): Edit =>
  (song, limits) => {
    const added = newSteps(song, limits, written);
    return swap(song, id, (step) => (side === 'before' ? [...added, step] : [step, ...added]));
  };

/** One chord takes the place and the length of the old. Several bring their own lengths. */
export const replaceStep =
  (id: string, written: ChartStep[]): Edit =>
  (song, limits) => {
    const added = newSteps(song, limits, written);
    return swap(song, id, ({ beats }) =>
      added.length === 1 ? [{ ...added[0], id, beats }] : added,
    );
  };

export const moveStep =
  (from: number, to: number): Edit =>
  (song) => {
    const step = song.steps[from];
    if (from === to || !step || !song.steps[to]) return song;
    const moved = song.steps.filter((own) => own !== step);
    moved.splice(to, 0, step);
    const heir = song.steps[from + 1];
    const displaced = song.steps[to];
    // Dropped on the first step of a section, from behind it, the step opens that section.
    const taken = to < from ? displaced.section : undefined;
    const left = heir && !heir.section ? step.section : undefined;
    return withSteps(
      song,
      moved.map((own) => {
        if (own === step) return opening(taken ?? (left ? undefined : step.section), own);
        if (own === heir && left) return opening(left, own);
        return own === displaced && taken ? opening(undefined, own) : own;
      }),
    );
  };

/** Keeps each chord in its bar, and as near to its place in the bar as the new beats allow. */
export const setBeatsPerBar =
  (beatsPerBar: number): Edit =>
  (song) => {
    if (beatsPerBar === song.beatsPerBar) return song;
    let [before, after] = [0, 0];
    const steps = song.steps.map((step) => {
      if (step.section) before = after = 0;
      before += step.beats;
      const exact = (before * beatsPerBar) / song.beatsPerBar;
      const barEnd = Math.ceil(before / song.beatsPerBar) * beatsPerBar;
      // A chord that ended inside its bar leaves room there for the next.
      const end = exact === barEnd ? exact : Math.min(Math.round(exact), barEnd - BEATS_RANGE.min);
      const beats = clamp(end - after, BEATS_RANGE);
      after += beats;
      return { ...step, beats };
    });
    return { ...song, beatsPerBar, steps };
  };
