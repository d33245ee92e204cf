import {
  passesOf,
  readSheet,
  withFields,
  writeChart,
  type Body,
  type ReadSheet,
  type Section,
  type WrittenSong,
} from '../../music';
import type { Hand } from '../hand';
import type { Progression } from '../schema';
import type { Edit } from './edit';
import { mergeText } from './mergeText';
import { keyInNotes, notesInKey, withoutKeyNote } from './movedNotes';
import { pairByKey } from './pairing';
import { detachPass } from './sectionEdits';
import { transpose } from './setup';
import { withTablatureCues } from './tablature';
import { withDetails, withFittedNames, withNamesKept } from './textDetails';
import { textShift } from './textShift';
import { toChart } from './toChart';

// What Edit as text does to a song, once the text has been read.

/** The sections as the song's text reads in a time, so that a line is still known when `{time}` changes. */
function asWritten(song: Progression, beatsPerBar: number): Section[] {
  const chart = toChart(song);
  const read =
    beatsPerBar !== song.beatsPerBar &&
    readSheet(writeChart(chart), { beatsPerBar, keepsTime: true });
  return (read && read.ok ? read.chart : chart).sections;
}

/** A repeat that a sheet writes out becomes a copy first, so that its chords are there to be kept. */
function withRepeatsAsIn(song: Progression, chart: Body, hand: Hand): Progression {
  const [old, fresh] = [passesOf(song), passesOf(chart)];
  const pairs = new Map<(typeof old)[number], (typeof old)[number]>();
  pairByKey(old, fresh, pairs, ({ section }) => section.name.toLowerCase());
  return [...pairs]
    .filter(([now, was]) => was.isRepeat && !now.isRepeat)
    .reduce((edited, [, was]) => detachPass(was.id)(edited, hand), song);
}

/** The song and its new text, with the key and the "Key: G" note moved unless the text changed them. */
function transposed(
  song: Progression,
  chart: WrittenSong,
  { shift, isPastedOver }: { shift: number; isPastedOver: boolean },
  hand: Hand,
): [Progression, WrittenSong] {
  if (shift === 0) return [song, chart];
  const { key = song.key, capo = song.capo, notes = '' } = chart;
  const moved = transpose(shift)(song, hand);
  // A sheet without the song's capo is another's, so its note is about its own chords.
  const isOtherSheet = isPastedOver && song.capo !== 0 && chart.capo === undefined;
  const hasOldNote = !isOtherSheet && keyInNotes(notes) === keyInNotes(song.notes);
  return [
    { ...moved, notes: notesInKey(song, shift, capo) },
    {
      ...chart,
      key: key === song.key ? moved.key : key,
      notes: hasOldNote ? notesInKey({ ...song, notes }, shift, capo) : notes,
    },
  ];
}

/** The song that a text is merged into, and how far the text transposes it. */
export function beforeRewrite(
  song: Progression,
  read: ReadSheet,
  isPastedOver: boolean,
  hand: Hand,
): { repeated: Progression; shift: number } {
  const repeated = isPastedOver ? withRepeatsAsIn(song, read.chart, hand) : song;
  return { repeated, shift: textShift(repeated, read) };
}

/**
 * Makes the song what its text now says. A text that was pasted over the old one adds its notes to
 * the song's, and its "Key: G" replaces theirs.
 */
export const rewriteText =
  (read: ReadSheet, isPastedOver: boolean): Edit =>
  (before, hand) => {
    const { repeated, shift } = beforeRewrite(before, read, isPastedOver, hand);
    // Transposing comes first, so that pins and top notes follow.
    const [song, chart] = transposed(repeated, read.chart, { shift, isPastedOver }, hand);
    const set = withDetails(song, chart, hand);
    const [had, given] = [set.notes, chart.notes ?? ''].map(
      (notes): string[] => notes.match(/.+/g) ?? [],
    );
    const kept = keyInNotes(chart.notes)
      ? had.filter((line) => withoutKeyNote(line) || given.includes(line))
      : had;
    const added = given.filter((line) => !kept.includes(line));
    const notes = (isPastedOver ? [...kept, ...added] : given).join('\n');
    const fitted = { ...chart, sections: withFittedNames(chart.sections) };
    const body = mergeText(set, asWritten(song, chart.beatsPerBar), fitted, read.untimed);
    const hasShapes = Object.keys(chart.shapes).length > 0;
    const rewritten = withFields(set, {
      ...body,
      notes: notes === had.join('\n') ? set.notes : notes,
      shapes: hasShapes ? { ...set.shapes, ...chart.shapes } : set.shapes,
    });
    return withNamesKept(shift === 0 ? rewritten : withTablatureCues(rewritten, before), chart);
  };
