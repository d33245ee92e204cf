import {
  barsIn,
  chordsIn,
  changeChords,
  intoBars,
  passesOf,
  type Chord,
  type Section,
  type Step,
} from '../../music';
import { newPartId } from '../ids';
import type { Progression } from '../schema';
import { barWith, barWithout, changeLines, spotOf, type Spot } from './barEdits';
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

/** Gives some chords of a section the beats that they have in `timed`. */
const retimed = (song: Progression, sectionId: string, timed: Chord[]): Progression =>
  changeChords(song, ({ id }, section) => {
    const found = section.id === sectionId && timed.find((other) => other.id === id);
    return !!found && { beats: found.beats };
  });

/**
 * Puts a chord on a syllable, with every other bar still on its bar line. Between two that share a bar
 * it joins them, and part of a bar joins the chord beside it on the line. Otherwise it has whole bars.
 */
function fittedAt(song: Progression, place: Place, chord: Chord, isFirst: boolean): Progression {
  const { beatsPerBar } = song;
  const placed = withChordAt(song, place, chord, isFirst);
  const { id: sectionId, lines } = sectionAt(placed, place);
  const [all, line] = [lines.flatMap(chordsIn), chordsIn(lines[place.line])];
  const index = all.findIndex(({ id }) => id === chord.id);
  const [previous, next] = [all[index - 1], all[index + 1]];
  const spotFor = ({ id }: Chord): Spot => spotOf(song, { sectionId, chordId: id });
  const part = chord.beats % beatsPerBar;
  const isInside = previous && spotFor(previous).bar.at(-1)!.id !== previous.id;
  const host = isInside ? previous : part > 0 && [previous, next].find((one) => line.includes(one));
  if (!host)
    return retimed(placed, sectionId, [
      { ...chord, beats: Math.max(beatsPerBar, chord.beats - part) },
    ]);
  if (part > 0 && host.beats > part)
    return retimed(placed, sectionId, [{ ...host, beats: host.beats - part }]);
  const spot = spotFor(host);
  const side = host === previous ? 'after' : 'before';
  return retimed(
    placed,
    sectionId,
    barWith(spot.bar, spot.chord, side, [[chord]], beatsPerBar).flat(),
  );
}

/** A new chord lasts a bar. Between two that share a bar, it takes its beats from that bar. */
export const placeChord =
  (place: Place, name: string): Edit =>
  (song) =>
    fittedAt(song, place, { id: newPartId(), name, beats: song.beatsPerBar }, true);

/** Whether the chords of `bar` still fill as many bars of a section, with no other chord among them. */
function keepsBars(bar: Chord[], { lines }: Section, beatsPerBar: number): boolean {
  const ids = new Set(bar.map(({ id }) => id));
  const now = barsIn(lines, beatsPerBar).filter((run) => run.some(({ id }) => ids.has(id)));
  const count = (runs: Chord[][]): number =>
    runs.flatMap((run) => intoBars(run, beatsPerBar)).length;
  return now.flat().length === bar.length && count(now) === count([bar]);
}

/**
 * The chord takes its shape and top note with it. One that is on the syllable already stays too. If it
 * leaves a shared bar, the others there make up its time.
 */
export const moveToSyllable = (id: string, place: Place): Edit =>
  atStep(id, (song, step) => {
    const { section, line, chord, bar } = spotOf(song, step);
    const [from, goal] = [placeOf(song, step), sectionAt(song, place)];
    const distance = place.line - from.line || place.at - from.at;
    if (line.kind !== 'sung' || (goal === section && distance === 0)) return song;
    const left = changeLines(song, section.id, (other) =>
      other === line ? { ...line, chords: line.chords.filter((one) => one !== chord) } : other,
    );
    if (goal === section) {
      const moved = withChordAt(left, place, chord, distance > 0);
      if (keepsBars(bar, sectionAt(moved, place), song.beatsPerBar)) return moved;
    }
    // A section and its copy share their chords' ids.
    const isTaken =
      goal !== section && goal.lines.flatMap(chordsIn).some((other) => other.id === chord.id);
    const closed = retimed(left, section.id, barWithout(bar, chord, song.beatsPerBar));
    return fittedAt(closed, place, isTaken ? { ...chord, id: newPartId() } : chord, distance > 0);
  });

/** Another chord in the place of a step's. */
export const renameChord = (id: string, name: string): Edit =>
  atStep(id, (song, step, hand) =>
    name === step.chordName
      ? song
      : replaceChord(id, [[{ id, name, beats: step.beats }]])(song, hand),
  );
