import {
  isSameShape,
  optimizeVoicings,
  startsFromFirst,
  type Style,
  type Voicing,
} from '../../music';
import { filtersFor, type Hand } from '../hand';
import type { Progression, Step } from '../schema';
import { changeSteps, withFields, withSteps, type Edit } from './edit';
import { namesOf } from './progression';
import { chordOf, holdsThroughout, identityOf, isMisnamed } from './steps';

const isSameVoicing = (one: Voicing | null, other: Voicing | null): boolean =>
  isSameShape(one?.frets, other?.frets) && isSameShape(one?.fingers, other?.fingers);

/**
 * Runs the solver in the song's style. Steps that are fixed or misnamed keep their frets, and so does
 * one for which no shape fits the limits.
 */
function solve(song: Progression, hand: Hand, isFixed: (step: Step) => boolean): Progression {
  const { steps, pitches, style } = song;
  const solvable = steps.flatMap((step) => {
    const { chordName, voicing, onlyHere, ownFingers } = step;
    const chord = chordOf(chordName);
    if (!chord || isMisnamed(step, pitches)) return [];
    return { step, chord, pinned: (isFixed(step) && voicing) || undefined, onlyHere, ownFingers };
  });
  const voicings = optimizeVoicings(solvable, pitches, filtersFor(song, hand), style);
  const solved = new Map(solvable.map(({ step }, index) => [step, voicings[index]]));
  return changeSteps(song, (step) => {
    const voicing = solved.get(step);
    return !!voicing && !isSameVoicing(voicing, step.voicing) && { voicing };
  });
}

export const optimize: Edit = (song, hand) => solve(song, hand, ({ pinned }) => pinned);

export const restyle =
  (style: Style): Edit =>
  (song, hand) =>
    optimize(withFields(song, { style }), hand);

/** Whether voicing 1 is all that the song's style asks of a chord, so that the solver need not run. */
export const takesFirstVoicings = ({ style, steps, pitches }: Progression): boolean =>
  !steps.some(holdsThroughout) &&
  startsFromFirst(
    style,
    [...new Set(namesOf({ steps }))].flatMap((name) => chordOf(name) ?? []),
    pitches,
  );

/** Voices some steps in the song's style, and leaves the others alone. They have their usual shapes already. */
export function styled(
  song: Progression,
  hand: Hand,
  isFree: (step: Step) => boolean,
): Progression {
  const free = song.steps.filter(isFree);
  if (free.length === 0 || (takesFirstVoicings(song) && free.length < song.steps.length))
    return song;
  const { steps } = solve(song, hand, (step) => !isFree(step));
  return withSteps(
    song,
    song.steps.map((step, at) => (isFree(step) ? steps[at] : step)),
  );
}

/** Makes an edit voice the chords that it brings in the song's style. */
export const inStyle =
  (edit: Edit): Edit =>
  (before, hand) => {
    const song = edit(before, hand);
    const old = new Map(before.steps.map(({ id, chordName }) => [id, identityOf(chordName)]));
    const isNew = (step: Step): boolean => old.get(step.id) !== identityOf(step.chordName);
    // A shape that a file defines does not lead: its author meant the other chords to be as usual.
    const led = changeSteps(song, (step) => isNew(step) && step.pinned && { onlyHere: true });
    const { steps } = styled(led, hand, (step) => isNew(step) && !step.pinned);
    return withSteps(
      song,
      song.steps.map((step, at) => (step.pinned ? step : steps[at])),
    );
  };

/** Whether the solver would change a song, were it not for its pins. */
export function isHeldByPins(song: Progression, hand: Hand): boolean {
  if (!song.steps.some(({ pinned }) => pinned)) return false;
  return solve(song, hand, () => false).steps.some(
    ({ voicing }, at) => !isSameShape(voicing?.frets, song.steps[at].voicing?.frets),
  );
}
