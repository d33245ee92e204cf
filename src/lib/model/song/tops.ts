import {
  changeChords,
  hasNote,
  pitchNameIn,
  stepsOf,
  topOf,
  transposeNames,
  type Chord,
  type Step,
} from '../../music';
import { filtersFor, type Hand } from '../hand';
import { RANGES } from '../ranges';
import type { Progression } from '../schema';
import { chordOf, identityOf } from './chordNames';
import { atStep, changeChord, type Edit } from './edit';
import { firstVoicing } from './shapes';
import { styled } from './solver';

/** A top note is stored with no capo, and is named as it sounds. */
export const soundingName = (chordName: string, pitch: number, capo: number): string =>
  pitchNameIn(
    chordOf(capo ? transposeNames([chordName], capo)[0] : chordName) ?? chordOf('C')!,
    pitch + capo,
  );

/** Whether a step wants a top note that its shape does not have. */
export const missesTop = ({ top, voicing }: Step, { pitches }: Progression): boolean =>
  top !== undefined && !!voicing && topOf(voicing, pitches) !== top;

const canHaveTop = (song: Progression, hand: Hand, name: string | null, top?: number): boolean =>
  !!firstVoicing(name, song.pitches, { ...filtersFor(song, hand), top });

/** What keeps a step's top note from holding, if anything does. */
export function topObstacle(
  song: Progression,
  step: Step,
  hand: Hand,
): 'chord' | 'pin' | 'style' | null {
  if (!missesTop(step, song)) return null;
  if (!canHaveTop(song, hand, step.chordName, step.top)) return 'chord';
  return step.pinned ? 'pin' : 'style';
}

/** Sets or clears a chord's top note. For a note outside the chord, `name` is the chord that has it. */
export const setTop = (id: string, top: number | undefined, name?: string): Edit =>
  atStep(id, (song, step, hand) => {
    if (step.chordName === null) return song;
    const isRenamed = !!name && name !== step.chordName;
    if (isRenamed) return changeChord(song, step, { top, name, shape: undefined });
    if (top === step.top) return song;
    if (step.pinned) return changeChord(song, step, { top });
    return styled(
      changeChord(song, step, { top, shape: undefined }),
      hand,
      ({ sectionId, chordId, pinned }) =>
        sectionId === step.sectionId && chordId === step.chordId && !pinned,
    );
  });

/** A chord's top note under another name. It stays if the new chord has that note. */
export function topAs({ name: old, top }: Chord, name: string | null): number | undefined {
  const chord = chordOf(name);
  const hasIt = top !== undefined && !!chord && hasNote(chord, top);
  return hasIt || identityOf(old) === identityOf(name) ? top : undefined;
}

/**
 * Moves the top notes as one line, by `semitones` or an octave from there, whichever lets most of
 * them sound. `songAt` gives the song's chords and pins for each distance.
 */
export function withLineMoved(
  before: Progression,
  semitones: number,
  songAt: (distance: number) => Progression,
  hand: Hand,
): Progression {
  const old = stepsOf(before);
  function faultOf(song: Progression, step: Step): number {
    const { top, chordName, pinned, position } = step;
    if (top === undefined) return 0;
    const highest = Math.max(...song.pitches) + RANGES.maxFret.max;
    // One note beyond the guitar outweighs all the others, so the line cannot drift away.
    if (top < Math.min(...song.pitches) || top > highest) return old.length;
    if (missesTop(old[position], before)) return 0;
    return Number(pinned ? missesTop(step, song) : !canHaveTop(song, hand, chordName, top));
  }
  let best = { song: before, faults: Infinity };
  for (const octave of semitones < 0 ? [0, 12, -12] : [0, -12, 12]) {
    const distance = semitones + octave;
    const song = changeChords(
      songAt(distance),
      ({ top }) => top !== undefined && { top: top + distance },
    );
    const faults = stepsOf(song).reduce((sum, step) => sum + faultOf(song, step), 0);
    if (faults < best.faults) best = { song, faults };
    if (faults === 0) break;
  }
  return best.song;
}

/** Voices again each chord that an edit has left without its top note. */
export function withTopsHeld(before: Progression, song: Progression, hand: Hand): Progression {
  const isLoose = (step: Step): boolean => !step.pinned && missesTop(step, song);
  if (!stepsOf(song).some(isLoose)) return song;
  const factsOf = ({ chordId, chordName, top, pinned, voicing }: Step): string =>
    `${chordId} ${chordName} ${top} ${pinned} ${voicing?.frets}`;
  const old = new Set(stepsOf(before).map(factsOf));
  const isNew = (step: Step): boolean => isLoose(step) && !old.has(factsOf(step));
  // One whose top note cannot hold keeps the shape that it has.
  const tried = styled(song, hand, isNew);
  const holds = (step: Step): boolean =>
    isNew(step) && !missesTop(stepsOf(tried)[step.position], song);
  return stepsOf(song).filter(isNew).every(holds) ? tried : styled(song, hand, holds);
}
