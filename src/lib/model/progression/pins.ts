import { isSameShape, type Voicing } from '../../music';
import { filtersFor } from '../hand';
import type { Progression, Step } from '../schema';
import { changeStep, changeSteps, type Edit } from './edit';
import { styled } from './solver';
import { createVoicer, firstVoicing, holdsThroughout, identityOf, isMisnamed } from './steps';

// A pin is one choice, on one step. It holds for its chord throughout the song, or only there.

export const UNPINNED = { pinned: false, onlyHere: undefined, ownFingers: undefined };

const stepOf = ({ steps }: Progression, id: string): Step | undefined =>
  steps.find((step) => step.id === id);

const isSameChord = (one: Step, other: Step): boolean =>
  identityOf(one.chordName) === identityOf(other.chordName);

const isTwin = (one: Step, other: Step): boolean =>
  isSameChord(one, other) && isSameShape(one.voicing?.frets, other.voicing?.frets);

/** The steps that a choice for the whole song would change. */
export function othersLike(song: Progression, step: Step): Step[] {
  return song.steps.filter(
    (other) => isSameChord(other, step) && !other.onlyHere && !isTwin(other, step),
  );
}

/** Whatever shape the player chooses is pinned, voicing 1 too. */
export const chooseShape = (id: string, chordName: string, voicing: Voicing): Edit =>
  changeStep(id, { chordName, voicing, pinned: true, ownFingers: undefined });

export type Scope = 'everywhere' | 'here';

/** For the whole song, the choice replaces the chord's earlier ones, but not those that are only for one step. */
export const setScope =
  (id: string, scope: Scope): Edit =>
  (song) => {
    const step = stepOf(song, id);
    if (!step) return song;
    const others = new Set(scope === 'everywhere' ? othersLike(song, step) : []);
    return changeSteps(song, (other) =>
      other === step
        ? { pinned: true, onlyHere: scope === 'here' || undefined }
        : others.has(other) && { ...UNPINNED, voicing: step.voicing },
    );
  };

/** Takes a choice back: the step, and those that only followed it, get the style's shape again. */
export const unpin =
  (id: string): Edit =>
  (song, hand) => {
    const step = stepOf(song, id);
    if (!step?.pinned) return song;
    if (isMisnamed(step, song.pitches)) return changeStep(id, UNPINNED)(song, hand);
    const follows = (other: Step): boolean =>
      !step.onlyHere && !other.pinned && isTwin(other, step);
    const freed = new Set(
      song.steps.filter((other) => other === step || follows(other)).map((other) => other.id),
    );
    const isFreed = (other: Step): boolean => freed.has(other.id);
    const voice = createVoicer(
      song.pitches,
      filtersFor(song, hand),
      song.steps.filter((other) => !isFreed(other)),
    );
    const voicing = voice(step.chordName) ?? step.voicing;
    return styled(
      changeSteps(song, (other) => isFreed(other) && { ...UNPINNED, voicing }),
      hand,
      isFreed,
    );
  };

/** Fingers are a choice too. Unless it is only for this step, the same shape gets them throughout. */
export const setFingers =
  (id: string, voicing: Voicing): Edit =>
  (song) => {
    const step = stepOf(song, id);
    if (!step) return song;
    return changeSteps(song, (other) =>
      other === step
        ? { voicing, pinned: true, ownFingers: true }
        : !step.onlyHere && !other.onlyHere && isTwin(other, step) && { voicing },
    );
  };

/** When the step that has a song-wide pin goes, the first that followed it takes the pin over. */
export function keepChoices(before: Progression, after: Progression): Progression {
  const held = new Set(
    after.steps.filter(holdsThroughout).map(({ chordName }) => identityOf(chordName)),
  );
  const heirs = new Map<Step | undefined, Step>();
  for (const pin of before.steps.filter(holdsThroughout)) {
    if (held.has(identityOf(pin.chordName))) continue;
    held.add(identityOf(pin.chordName));
    // Steps with voicing 1 would have it anyway, so they cannot be said to follow.
    const isUsual =
      !pin.ownFingers &&
      isSameShape(pin.voicing?.frets, firstVoicing(pin.chordName, before.pitches)?.frets);
    if (!isUsual)
      heirs.set(
        after.steps.find((step) => !step.pinned && isTwin(step, pin)),
        pin,
      );
  }
  return changeSteps(
    after,
    (step) => heirs.has(step) && { pinned: true, ownFingers: heirs.get(step)!.ownFingers },
  );
}

/** How many steps have lost their pins, or have gone with them. */
export function pinsLost(before: Progression, after: Progression): number {
  const kept = new Set(after.steps.filter(({ pinned }) => pinned).map(({ id }) => id));
  return before.steps.filter(({ id, pinned }) => pinned && !kept.has(id)).length;
}
