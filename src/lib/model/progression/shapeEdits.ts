import {
  isSameShape,
  optimizeVoicings,
  transposeNames,
  type HandLimits,
  type Voicing,
} from '../../music';
import { aboveCapo } from '../capo';
import type { Progression, Step, Tuning } from '../schema';
import { withSteps, type Edit } from './stepEdits';
import { chordOf, createVoicer, isMisnamed, playedName, slid } from './steps';

/** Runs the solver. Pinned and misnamed steps keep their shapes. */
export const optimize: Edit = (song, limits) => {
  const { steps, pitches } = song;
  const solvable = steps.flatMap((step) => {
    const chord = chordOf(step.chordName);
    const isFixed = step.pinned || isMisnamed(step, pitches);
    return chord ? [{ step, chord, pinned: (isFixed && step.voicing) || undefined }] : [];
  });
  const voicings = optimizeVoicings(solvable, pitches, aboveCapo(limits, song.capo));
  const solved = new Map(solvable.map(({ step }, index) => [step, voicings[index]]));
  return withSteps(
    song,
    steps.map((step) => {
      const voicing = solved.get(step);
      const isSame = voicing === undefined || isSameShape(voicing?.frets, step.voicing?.frets);
      return isSame ? step : { ...step, voicing };
    }),
  );
};

/** Whether the solver would change a song, were it not for its pins. */
export function isHeldByPins(song: Progression, limits: HandLimits): boolean {
  if (!song.steps.some(({ pinned }) => pinned)) return false;
  const free = { ...song, steps: song.steps.map((step) => ({ ...step, pinned: false })) };
  return optimize(free, limits) !== free;
}

/** New shapes for another tuning. The pins go, since their frets no longer fit. */
export const revoice =
  ({ id: tuningId, pitches }: Tuning): Edit =>
  (song, limits) => {
    const unvoiced = song.steps.map((step) => ({
      ...step,
      chordName: playedName(step, song.pitches),
      voicing: null,
      pinned: false,
    }));
    const voiced = optimize({ ...song, tuningId, pitches, steps: unvoiced }, limits);
    return {
      ...voiced,
      steps: voiced.steps.map((step, at) => ({ ...step, chordName: song.steps[at].chordName })),
    };
  };

/** Renames every chord. A pinned shape with no open string slides along, an octave away if it must. */
export const transpose =
  (semitones: number): Edit =>
  (song, limits) => {
    if (semitones === 0) return song;
    const neck = aboveCapo(limits, song.capo);
    const voice = createVoicer(song.pitches, neck);
    const names = transposeNames(
      song.steps.map((step) => playedName(step, song.pitches) ?? ''),
      semitones,
    );
    const slide = (voicing: Voicing): Voicing | null =>
      slid(voicing, semitones, neck.maxFret) ??
      slid(voicing, semitones - 12 * Math.sign(semitones), neck.maxFret);
    const steps = song.steps.map((step, at): Step => {
      if (step.chordName === null) return step;
      const kept = step.pinned && step.voicing ? slide(step.voicing) : null;
      return { ...step, chordName: names[at], voicing: kept ?? voice(names[at]), pinned: !!kept };
    });
    return { ...song, steps };
  };

export type CapoKeeps = 'sound' | 'shapes';

export const moveCapo =
  (capo: number, keeps: CapoKeeps): Edit =>
  (song, limits) => {
    if (capo === song.capo) return song;
    return transpose(keeps === 'sound' ? song.capo - capo : 0)({ ...song, capo }, limits);
  };
