import {
  changeChords,
  pitchClass,
  pitchNameIn,
  shapeOf,
  stepsOf,
  topOf,
  transposeNames,
  type Step,
} from '../../music';
import { filtersFor, type Hand } from '../hand';
import { RANGES } from '../ranges';
import type { Progression } from '../schema';
import { chordOf } from './chordNames';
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

/** Moves every top note. One that no shape can then have goes an octave away, as does one whose pin did. */
export const withTopsMoved = (song: Progression, semitones: number, hand: Hand): Progression =>
  changeChords(song, (chord) => {
    if (chord.top === undefined) return false;
    const top = chord.top + semitones;
    const shape = shapeOf(chord, song);
    const pinned = shape?.pinned && shape.voicing && topOf(shape.voicing, song.pitches);
    if (semitones && pinned && pitchClass(pinned - top) === 0) return { top: pinned };
    const octaves = [top, top - 12, top + 12];
    return {
      top:
        octaves.find((pitch) => canHaveTop(song, hand, chord.name, pitch)) ??
        octaves.find(
          (pitch) =>
            pitch >= Math.min(...song.pitches) &&
            pitch <= Math.max(...song.pitches) + RANGES.maxFret.max,
        ) ??
        chord.top,
    };
  });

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
