import {
  isSameShape,
  optimizeVoicings,
  transposeNames,
  type HandLimits,
  type Style,
  type Voicing,
} from '../../music';
import { aboveCapo } from '../capo';
import type { Progression, Step, Tuning } from '../schema';
import { withSteps, type Edit } from './stepEdits';
import { chordOf, createVoicer, identityOf, isMisnamed, playedName, slid } from './steps';

const isSameGrip = (one: Voicing | null, other: Voicing | null): boolean =>
  isSameShape(one?.frets, other?.frets) && isSameShape(one?.fingers, other?.fingers);

/** Runs the solver in the song's style. Steps that are fixed or misnamed keep their frets. */
function solve(
  song: Progression,
  limits: HandLimits,
  isFixed: (step: Step) => boolean,
): Progression {
  const { steps, pitches, capo, style } = song;
  const solvable = steps.flatMap((step) => {
    const chord = chordOf(step.chordName);
    if (!chord || isMisnamed(step, pitches)) return [];
    return [{ step, chord, pinned: (isFixed(step) && step.voicing) || undefined }];
  });
  const voicings = optimizeVoicings(solvable, pitches, aboveCapo(limits, capo), style);
  const solved = new Map(solvable.map(({ step }, index) => [step, voicings[index]]));
  return withSteps(
    song,
    steps.map((step) => {
      const voicing = solved.get(step);
      return voicing === undefined || isSameGrip(voicing, step.voicing)
        ? step
        : { ...step, voicing };
    }),
  );
}

export const optimize: Edit = (song, limits) => solve(song, limits, ({ pinned }) => pinned);

export const restyle =
  (style: Style): Edit =>
  (song, limits) =>
    optimize(style === song.style ? song : { ...song, style }, limits);

/** Makes an edit voice the chords that it brings in the song's style, and leave the others alone. */
export const inStyle =
  (edit: Edit): Edit =>
  (before, limits) => {
    const song = edit(before, limits);
    const names = new Map(before.steps.map(({ id, chordName }) => [id, chordName]));
    const isOld = ({ id, chordName, pinned }: Step): boolean =>
      names.has(id) && (pinned || names.get(id) === chordName);
    const newCount = song.steps.filter((step) => !isOld(step)).length;
    // A new chord already has the song's own shape or voicing 1, which is what Familiar asks for.
    if (newCount === 0 || (song.style === 'familiar' && before.steps.length > 0)) return song;
    // A shape that a file defines does not lead: its author meant the other chords to be as usual.
    const { steps } = solve(song, limits, isOld);
    return withSteps(
      song,
      song.steps.map((step, at) => (isOld(step) || step.pinned ? step : steps[at])),
    );
  };

export type Reach = 'everywhere' | 'here';

/** The other steps with a step's chord that have another shape. */
export function othersLike(song: Progression, step: Step): Step[] {
  const identity = identityOf(step.chordName);
  return song.steps.filter(
    (other) =>
      other !== step &&
      identityOf(other.chordName) === identity &&
      !isSameShape(other.voicing?.frets, step.voicing?.frets),
  );
}

/** Gives a step's shape to its chord throughout, or else pins the others so that Optimize will not. */
export const spreadShape =
  (id: string, reach: Reach): Edit =>
  (song) => {
    const step = song.steps.find((own) => own.id === id);
    if (!step) return song;
    const others = new Set(othersLike(song, step));
    const change = (own: Step): Step =>
      reach === 'everywhere'
        ? { ...own, voicing: step.voicing, pinned: step.pinned }
        : { ...own, pinned: !!own.voicing };
    return withSteps(
      song,
      song.steps.map((own) => (others.has(own) ? change(own) : own)),
    );
  };

/** Whether the solver would change a song, were it not for its pins. */
export function isHeldByPins(song: Progression, limits: HandLimits): boolean {
  if (!song.steps.some(({ pinned }) => pinned)) return false;
  const free = { ...song, steps: song.steps.map((step) => ({ ...step, pinned: false })) };
  return optimize(free, limits).steps.some(
    ({ voicing }, at) => !isSameShape(voicing?.frets, song.steps[at].voicing?.frets),
  );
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
    return song.style === 'familiar' ? { ...song, steps } : optimize({ ...song, steps }, limits);
  };

export type CapoKeeps = 'sound' | 'shapes';

export const moveCapo =
  (capo: number, keeps: CapoKeeps): Edit =>
  (song, limits) => {
    if (capo === song.capo) return song;
    return transpose(keeps === 'sound' ? song.capo - capo : 0)({ ...song, capo }, limits);
  };
