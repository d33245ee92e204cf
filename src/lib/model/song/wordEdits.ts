import { chordsIn, changeChords, passesOf, type Chord, type Step } from '../../music';
import { newPartId } from '../ids';
import type { Progression } from '../schema';
import { barWith, changeLines, spotOf } from './barEdits';
import { replaceChord } from './chordEdits';
import { atStep, changeSection, type Edit } from './edit';
import { sectionAt, type Place } from './syllables';

/** The chords of a place's section that are played before it. */
function chordsBefore(song: Progression, place: Place): Chord[] {
  return sectionAt(song, place)
    .lines.slice(0, place.line + 1)
    .flatMap((line, index) =>
      index === place.line && line.kind === 'sung'
        ? line.chords.filter(({ at }) => at < place.at)
        : chordsIn(line),
    );
}

/** The names that are played before a place, from the top of the song. */
export function namesBefore(song: Progression, place: Place): string[] {
  const passes = passesOf(song);
  const earlier = passes
    .slice(
      0,
      passes.findIndex(({ id }) => id === place.passId),
    )
    .flatMap(({ section }) => section.lines.flatMap(chordsIn));
  return [...earlier, ...chordsBefore(song, place)].flatMap(({ name }) => name ?? []);
}

/** Where the chord of a step is, which must be over words. */
export function placeOf(song: Progression, step: Step): Place {
  const { section, line, chord } = spotOf(song, step);
  const { at = 0 } = chord as { at?: number };
  return { passId: step.passId, line: section.lines.indexOf(line), at };
}

/** `isFirst` puts it before any chord that is there already. */
function withChordAt(song: Progression, place: Place, chord: Chord, isFirst: boolean): Progression {
  const { line: index, at } = place;
  return changeSection(song, sectionAt(song, place).id, ({ lines }) => {
    const line = lines[index];
    if (line.kind !== 'sung') return {};
    const slot = line.chords.filter((other) => (isFirst ? other.at < at : other.at <= at)).length;
    const chords = line.chords.toSpliced(slot, 0, { ...chord, at });
    return { lines: lines.toSpliced(index, 1, { ...line, chords }) };
  });
}

/** A new chord lasts a bar. Between two that share a bar, it takes its beats from that bar. */
export const placeChord =
  (place: Place, name: string): Edit =>
  (song) => {
    const { beatsPerBar } = song;
    const sectionId = sectionAt(song, place).id;
    const chord = { id: newPartId(), name, beats: beatsPerBar };
    const placed = withChordAt(song, place, chord, true);
    const previous = chordsBefore(song, place).at(-1);
    const bar = previous && spotOf(song, { sectionId, chordId: previous.id }).bar;
    if (!bar || previous === bar.at(-1)) return placed;
    const shared = barWith(bar, previous, 'after', [[chord]], beatsPerBar).flat();
    return changeChords(placed, ({ id }, section) => {
      const timed = section.id === sectionId && shared.find((other) => other.id === id);
      return !!timed && { beats: timed.beats };
    });
  };

/** The chord takes all that it has with it. One that is on the syllable already stays too. */
export const moveToSyllable = (id: string, place: Place): Edit =>
  atStep(id, (song, step) => {
    const { section, line, chord } = spotOf(song, step);
    const [from, goal] = [placeOf(song, step), sectionAt(song, place)];
    const distance = place.line - from.line || place.at - from.at;
    if (line.kind !== 'sung' || (goal === section && distance === 0)) return song;
    const left = changeLines(song, section.id, (other) =>
      other === line ? { ...line, chords: line.chords.filter((one) => one !== chord) } : other,
    );
    // A section and its copy share their chords' ids.
    const isTaken =
      goal !== section && goal.lines.flatMap(chordsIn).some((other) => other.id === chord.id);
    return withChordAt(left, place, isTaken ? { ...chord, id: newPartId() } : chord, distance > 0);
  });

/** Another chord in the place of a step's. */
export const renameChord = (id: string, name: string): Edit =>
  atStep(id, (song, step, hand) =>
    name === step.chordName
      ? song
      : replaceChord(id, [[{ id, name, beats: step.beats }]])(song, hand),
  );
