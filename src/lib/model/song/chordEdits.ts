import {
  beatsIn,
  changeChords,
  chordsIn,
  stepsOf,
  withFields,
  type Chord,
  type Step,
} from '../../music';
import { newPartId } from '../ids';
import type { Progression } from '../schema';
import { barWith, barWithout, spotOf, withBar, withLength, type Side } from './barEdits';
import { identityOf } from './chordNames';
import { atStep, type Edit } from './edit';
import { topAs } from './tops';

export const removeChord = (id: string): Edit =>
  atStep(id, (song, step) => {
    const spot = spotOf(song, step);
    return withBar(song, spot, [barWithout(spot.bar, spot.chord, song.beatsPerBar)]);
  });

function inserted(
  song: Progression,
  step: Pick<Step, 'sectionId' | 'chordId'>,
  side: Side,
  added: Chord[][],
): Progression {
  const spot = spotOf(song, step);
  return withBar(song, spot, barWith(spot.bar, spot.chord, side, added, song.beatsPerBar));
}

/** `added` is in bars, as it was typed. */
export const insertChords = (id: string, side: Side, added: Chord[][]): Edit =>
  atStep(id, (song, step) => inserted(song, step, side, added));

export const duplicateChord = (id: string): Edit =>
  atStep(id, (song, step) =>
    inserted(song, step, 'after', [[{ ...spotOf(song, step).chord, id: newPartId() }]]),
  );

/** What changes in a chord when another is typed over it. The same chord again keeps its shape. */
export const typedOver = (old: Chord, { name, shape, top }: Chord): Partial<Chord> =>
  identityOf(name) === identityOf(old.name) && !shape
    ? { name }
    : { name, shape, top: top ?? topAs(old, name) };

/** The first new chord takes the place of the old, and its length too if it is alone and gives none. */
export const replaceChord = (id: string, typed: Chord[][], givesLength = false): Edit =>
  atStep(id, (song, step) => {
    const spot = spotOf(song, step);
    const { chord: old, bar } = spot;
    const [[written, ...others], ...later] = typed;
    const first = withFields(old, { ...typedOver(old, written), beats: written.beats });
    const rest = [...others, ...later.flat()];
    const fillsItsPlace = beatsIn(typed.flat()) === old.beats;
    if (rest.length > 0 && bar.length === 1)
      return withBar(song, spot, [[first, ...others], ...later]);
    if (fillsItsPlace)
      return withBar(song, spot, [
        bar.flatMap((chord) => (chord === old ? [first, ...rest] : chord)),
      ]);

    const renamed = withBar(song, spot, [
      bar.map((chord) => (chord === old ? { ...first, beats: old.beats } : chord)),
    ]);
    if (rest.length > 0) return inserted(renamed, step, 'after', [rest]);
    return givesLength ? withLength(renamed, spotOf(renamed, step), written.beats) : renamed;
  });

export const setBeats = (id: string, beats: number): Edit =>
  atStep(id, (song, step) =>
    beats === step.beats ? song : withLength(song, spotOf(song, step), beats),
  );

/** The chords of some steps change places, and each place keeps its syllable and its beats. */
function rotated(song: Progression, steps: Step[], from: number, to: number): Progression {
  const chords = new Map(
    spotOf(song, steps[0])
      .section.lines.flatMap(chordsIn)
      .map((chord) => [chord.id, chord]),
  );
  const moved = steps.toSpliced(from, 1).toSpliced(to, 0, steps[from]);
  const comers = new Map(steps.map(({ chordId }, at) => [chordId, chords.get(moved[at].chordId)!]));
  return changeChords(song, (chord, section) => {
    const comer = section.id === steps[0].sectionId && comers.get(chord.id);
    return !!comer && { id: comer.id, name: comer.name, shape: comer.shape, top: comer.top };
  });
}

/** Inside a bar, and over a section's words, chords change places. Otherwise one leaves its bar for another. */
export const moveChord =
  (from: number, to: number): Edit =>
  (song) => {
    const steps = stepsOf(song);
    const [step, target] = [steps[from], steps[to]];
    if (
      !step ||
      !target ||
      (step.chordId === target.chordId && step.sectionId === target.sectionId)
    )
      return song;
    const [spot, goal] = [spotOf(song, step), spotOf(song, target)];
    const first = Math.min(from, to);
    const between = steps.slice(first, Math.max(from, to) + 1);
    const sung = new Set(
      spot.section.lines
        .flatMap((line) => (line.kind === 'sung' ? line.chords : []))
        .map(({ id }) => id),
    );
    if (
      step.passId === target.passId &&
      (spot.bar === goal.bar || between.every(({ chordId }) => sung.has(chordId)))
    )
      return rotated(song, between, from - first, to - first);

    const left = withBar(song, spot, [barWithout(spot.bar, spot.chord, song.beatsPerBar)]);
    const landing = spotOf(left, target);
    const isTaken = landing.section.lines.some((line) =>
      chordsIn(line).some(({ id }) => id === step.chordId),
    );
    const isAlone = spot.bar.length === 1;
    // Words have no bar lines, so a short bar there would shift every later chord.
    const fits = landing.line.kind === 'bars' || spot.chord.beats % song.beatsPerBar === 0;
    const chord = {
      ...spot.chord,
      id: isTaken ? newPartId() : spot.chord.id,
      beats: isAlone && fits ? spot.chord.beats : song.beatsPerBar,
    };
    const side = to < from ? 'before' : 'after';
    // A chord that had its own bar keeps it, if it is dropped on a bar line.
    const keepsBar = isAlone && landing.chord === landing.bar.at(side === 'before' ? 0 : -1);
    return keepsBar
      ? withBar(left, landing, side === 'before' ? [[chord], landing.bar] : [landing.bar, [chord]])
      : inserted(left, target, side, [[chord]]);
  };
