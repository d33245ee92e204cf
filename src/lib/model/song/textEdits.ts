import {
  allChords,
  barsIn,
  BEATS_RANGE,
  bodyOf,
  changeChords,
  shapeOf,
  shareBeats,
  stepsOf,
  type Body,
  type Chord,
  type ReadSheet,
  type WrittenSong,
} from '../../music';
import { newPartId } from '../ids';
import { withLastLineJoined } from './append';
import { changeLines, spotOf, type Side } from './barEdits';
import { insertChords, removeChord, replaceChord, typedOver } from './chordEdits';
import { identityOf } from './chordNames';
import { atStep, type Edit } from './edit';
import { isTriedWith } from './instead';
import {
  isUnchanged,
  takesDetails,
  takesTitle,
  withDetails,
  withFittedNames,
  withNamesKept,
  withNotes,
} from './textDetails';

// What added text does to a song, once it has been read.

/** `chart` was read as going on from the song, and so includes it. */
export const appendText =
  (chart: WrittenSong, isOneLine: boolean): Edit =>
  (song, hand) => {
    const title = takesTitle(song, chart) ? chart.title : undefined;
    const named = takesDetails(song, chart) ? withDetails(song, { ...chart, title }, hand) : song;
    const set = withNotes(withNamesKept(named, chart), chart.notes);
    if (isUnchanged(song, chart)) return set;
    const longer = { ...set, ...bodyOf(chart), sections: withFittedNames(chart.sections) };
    const lineCount = ({ sections }: Body): number => sections.flatMap(({ lines }) => lines).length;
    const joins = isOneLine && lineCount(chart) === lineCount(song) + 1;
    return joins ? withLastLineJoined(longer) : longer;
  };

/** Chords that were typed with no lengths share the beats of the one that they replace, if they fit. */
function sharing(bars: Chord[][], beats: number): Chord[][] {
  const chords = bars.flat();
  if (chords.length * BEATS_RANGE.min > beats) return bars;
  return [shareBeats(beats, chords.length).map((share, at) => ({ ...chords[at], beats: share }))];
}

type Place = Side | 'replace';

/** Bars go in at the chord. Anything more, such as words, goes in as whole lines beside its bar or sung line. */
const insertOnce = (
  id: string,
  place: Place,
  { chart, untimed }: ReadSheet,
  givesLength: boolean,
): Edit =>
  atStep(id, (song, step, hand) => {
    // A defined shape goes to the new chords only.
    const { lines } = changeChords(chart, (chord) => ({
      id: newPartId(),
      shape: shapeOf(chord, chart),
    })).sections[0];
    if (lines.every(({ kind }) => kind === 'bars' || kind === 'gap')) {
      const bars = barsIn(lines, song.beatsPerBar);
      if (place !== 'replace') return insertChords(id, place, bars)(song, hand);
      const isUntimed = allChords(chart).every((chord) => untimed.has(chord.id));
      const timed = isUntimed ? sharing(bars, step.beats) : bars;
      return replaceChord(id, timed, givesLength)(song, hand);
    }
    const { line: own, bar } = spotOf(song, step);
    const longer = changeLines(song, step.sectionId, (line) => {
      if (line !== own) return line;
      if (line.kind !== 'bars') return place === 'before' ? [...lines, line] : [line, ...lines];
      const cut = line.bars.indexOf(bar) + Number(place !== 'before');
      return [
        { ...line, bars: line.bars.slice(0, cut) },
        ...lines,
        { ...line, bars: line.bars.slice(cut) },
      ];
    });
    return place === 'replace' ? removeChord(id)(longer, hand) : longer;
  });

/** Puts text in at a chord, or with `isThroughout` at every chord of that name. */
export const insertText = (
  id: string,
  place: Place,
  read: ReadSheet,
  { givesLength = false, isThroughout = false },
): Edit =>
  atStep(id, (song, step, hand) => {
    const { chart, untimed } = read;
    const noted = withNotes(withNamesKept(song, chart), chart.notes);
    const [[line, ...more], [chord, ...others]] = [chart.sections[0].lines, allChords(chart)];
    const isOneName =
      line?.kind === 'bars' && more.length + others.length === 0 && untimed.has(chord.id);
    // No bar changes its beats, so one pass over the song will do.
    if (isThroughout && place === 'replace' && isOneName) {
      const written = { ...chord, shape: shapeOf(chord, chart) };
      return changeChords(
        noted,
        (old) => identityOf(old.name) === identityOf(step.chordName) && typedOver(old, written),
      );
    }
    return stepsOf(song)
      .filter((other) => !other.isRepeat && isTriedWith(step, other, isThroughout))
      .reduce(
        (edited, other) => insertOnce(other.id, place, read, givesLength)(edited, hand),
        noted,
      );
  });
