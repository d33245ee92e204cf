import {
  allChords,
  passesOf,
  pitchClass,
  readSheet,
  transposeNames,
  withFields,
  writeChart,
  type Body,
  type ReadSheet,
  type Section,
  type WrittenSong,
} from '../../music';
import type { Hand } from '../hand';
import type { Progression } from '../schema';
import { chordOf, identityOf } from './chordNames';
import type { Edit } from './edit';
import { mergeText } from './mergeText';
import { keyInNotes, notesInKey, withoutKeyNote } from './movedNotes';
import { pairByKey } from './pairing';
import { detachPass } from './sectionEdits';
import { nearestShift, transpose } from './setup';
import { withDetails, withFittedNames, withNamesKept } from './textDetails';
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

/** How far a text moves all of the song's chords, or 0 if it changes them in some other way. */
function shiftIn(song: Progression, chart: Body, saysTranspose: boolean): number {
  const [old, fresh] = [song, chart].map((body) =>
    allChords(body).flatMap(({ name }) => (chordOf(name) ? name! : [])),
  );
  const had = new Set(old.map(identityOf));
  // `G C` to `C F`, or `C E Ab` to `E Ab C`, is more likely an edit than a new key.
  const isLikely = had.size >= 3 && fresh.some((name) => !had.has(identityOf(name)));
  if (had.size === 0 || old.length !== fresh.length || !(saysTranspose || isLikely)) return 0;
  const up = pitchClass(chordOf(fresh[0])!.root - chordOf(old[0])!.root);
  const isMoved = transposeNames(old, up).every(
    (name, at) => identityOf(name) === identityOf(fresh[at]),
  );
  return isMoved ? nearestShift(up) : 0;
}

/** The song and its new text, with the key and the "Key: G" note moved unless the text changed them. */
function transposed(
  song: Progression,
  chart: WrittenSong,
  shift: number,
  hand: Hand,
): [Progression, WrittenSong] {
  if (shift === 0) return [song, chart];
  const { key = song.key, capo = song.capo, notes = '' } = chart;
  const moved = transpose(shift)(song, hand);
  const hasOldNote = keyInNotes(notes) === keyInNotes(song.notes);
  return [
    { ...moved, notes: notesInKey(song, shift, capo) },
    {
      ...chart,
      key: key === song.key ? moved.key : key,
      notes: hasOldNote ? notesInKey({ ...song, notes }, shift, capo) : notes,
    },
  ];
}

/**
 * Makes the song what its text now says. A text that was pasted over the old one adds its notes to
 * the song's, and its "Key: G" replaces theirs.
 */
export const rewriteText =
  ({ chart: written, untimed }: ReadSheet, { isPastedOver = false, saysTranspose = false }): Edit =>
  (before, hand) => {
    const repeated = isPastedOver ? withRepeatsAsIn(before, written, hand) : before;
    // Transposing comes first, so that pins and top notes follow.
    const shift = shiftIn(repeated, written, saysTranspose);
    const [song, chart] = transposed(repeated, written, shift, hand);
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
    const body = mergeText(set, asWritten(song, chart.beatsPerBar), fitted, untimed);
    const hasShapes = Object.keys(chart.shapes).length > 0;
    const rewritten = withFields(set, {
      ...body,
      notes: notes === had.join('\n') ? set.notes : notes,
      shapes: hasShapes ? { ...set.shapes, ...chart.shapes } : set.shapes,
    });
    return withNamesKept(rewritten, chart);
  };
