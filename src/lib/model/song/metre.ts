import {
  barsIn,
  BEATS_RANGE,
  changeChords,
  cutAtBarLines,
  shareBeats,
  TEMPO_RANGE,
  type Chord,
  type Line,
} from '../../music';
import { clamp } from '../ranges';
import type { Edit } from './edit';
import { tempoOf, withTempo } from './tempo';

/** Whether a bar is shared evenly, and cannot keep its proportions in whole beats of the new time. */
const isSharedAnew = (run: Chord[], from: number, to: number): boolean =>
  run.map(({ beats }) => beats).join() === shareBeats(from, run.length).join() &&
  run.some(({ beats }) => !Number.isInteger((beats * to) / from));

/** Keeps each chord in its bar, and as near to its place in the bar as the new beats allow. */
export const setBeatsPerBar =
  (beatsPerBar: number): Edit =>
  (song) => {
    if (beatsPerBar === song.beatsPerBar) return song;
    const lengths = new Map<Chord, number>();
    for (const run of song.sections.flatMap(({ lines }) => barsIn(lines, song.beatsPerBar))) {
      // Rounding would make the 2 + 1 of `| C G |` in 3/4 into 3 + 1 in 4/4.
      if (isSharedAnew(run, song.beatsPerBar, beatsPerBar)) {
        shareBeats(beatsPerBar, run.length).forEach((beats, at) => lengths.set(run[at], beats));
        continue;
      }
      let [before, after] = [0, 0];
      for (const chord of run) {
        before += chord.beats;
        const exact = (before * beatsPerBar) / song.beatsPerBar;
        const barEnd = Math.ceil(before / song.beatsPerBar) * beatsPerBar;
        // A chord that ended inside its bar leaves room there for the next.
        const end =
          exact === barEnd ? exact : Math.min(Math.round(exact), barEnd - BEATS_RANGE.min);
        lengths.set(chord, clamp(end - after, BEATS_RANGE));
        after += lengths.get(chord)!;
      }
    }
    const recut = (line: Line): Line =>
      line.kind === 'bars'
        ? { ...line, bars: line.bars.flatMap((run) => cutAtBarLines(run, beatsPerBar)) }
        : line;
    const sections = changeChords(song, (chord) => ({ beats: lengths.get(chord) })).sections.map(
      (section) => ({ ...section, lines: section.lines.map(recut) }),
    );
    return withTempo(
      { ...song, beatsPerBar, sections },
      clamp(Math.round(tempoOf(song)), TEMPO_RANGE),
    );
  };
