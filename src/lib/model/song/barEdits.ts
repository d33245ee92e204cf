import {
  barsIn,
  BEATS_RANGE,
  beatsIn,
  chordsIn,
  cutAtBarLines,
  intoBars,
  shareBeats,
  unplaced,
  withoutLooseGaps,
  type Chord,
  type Line,
  type Section,
  type Step,
  type SungChord,
} from '../../music';
import { isWithin } from '../ranges';
import type { Progression } from '../schema';
import { changeSection } from './edit';

// How chords come and go inside a section. The other bars keep their chords, and the words stay.

/** Where a chord is. `bar` holds the chords that it shares its bar with, or is held into the next with. */
export type Spot = { section: Section; chord: Chord; bar: Chord[]; line: Line };

export function spotOf(
  song: Progression,
  { sectionId, chordId }: Pick<Step, 'sectionId' | 'chordId'>,
): Spot {
  const section = song.sections.find(({ id }) => id === sectionId)!;
  const isIt = ({ id }: Chord): boolean => id === chordId;
  const bar = barsIn(section.lines, song.beatsPerBar).find((chords) => chords.some(isIt))!;
  const line = section.lines.find((candidate) => chordsIn(candidate).some(isIt))!;
  return { section, chord: bar.find(isIt)!, bar, line };
}

/** Changes the lines of a section. A line of bars goes with its last bar. */
export function changeLines(
  song: Progression,
  sectionId: string,
  change: (line: Line) => Line | Line[],
): Progression {
  return changeSection(song, sectionId, ({ lines }) => ({
    lines: withoutLooseGaps(
      lines.flatMap(change).filter((line) => line.kind !== 'bars' || line.bars.length > 0),
    ),
  }));
}

/**
 * Puts `bars` in place of a spot's bar. Over words a chord that was there keeps its syllable, and a
 * new one takes the syllable of the spot's chord, or if it comes later the end of that chord's words.
 */
export function withBar(song: Progression, spot: Spot, bars: Chord[][]): Progression {
  const { section, chord: target, bar } = spot;
  const chords = bars.flat();
  const [old, now] = [
    new Set(bar.map(({ id }) => id)),
    new Map(chords.map((chord) => [chord.id, chord])),
  ];
  const split = chords.findIndex(({ id }) => id === target.id);
  const added = (from: number, to?: number): Chord[] =>
    chords.slice(from, to).filter(({ id }) => !old.has(id));

  return changeLines(song, section.id, (line) => {
    if (line.kind === 'bars' && line === spot.line) {
      const cut = bars.flatMap((run) => cutAtBarLines(run.map(unplaced), song.beatsPerBar));
      return { ...line, bars: line.bars.flatMap((other) => (other === bar ? cut : [other])) };
    }
    if (line.kind !== 'sung' || !line.chords.some(({ id }) => old.has(id))) return line;
    const placed = line.chords.flatMap((chord, index): SungChord[] => {
      if (!old.has(chord.id)) return [chord];
      const kept = now.has(chord.id) ? [{ ...now.get(chord.id)!, at: chord.at }] : [];
      if (chord.id !== target.id || split < 0) return kept;
      const end = line.chords[index + 1]?.at ?? line.words.length;
      return [
        ...added(0, split).map((other) => ({ ...other, at: chord.at })),
        ...kept,
        ...added(split).map((other) => ({ ...other, at: end })),
      ];
    });
    return { ...line, chords: placed };
  });
}

const lasting = (chord: Chord, beats: number): Chord => ({ ...chord, beats });

/** The bar without a chord. The part of a bar that it leaves goes to its neighbour there. */
export function barWithout(bar: Chord[], chord: Chord, beatsPerBar: number): Chord[] {
  const at = bar.indexOf(chord);
  const heir = bar[at - 1] ?? bar[at + 1];
  const beats = heir && heir.beats + (chord.beats % beatsPerBar);
  return bar
    .filter((other) => other !== chord)
    .map((other) =>
      other === heir ? lasting(heir, beats > BEATS_RANGE.max ? beats - beatsPerBar : beats) : other,
    );
}

export type Side = 'before' | 'after';

/**
 * The bar with more chords beside one. Beside a chord that is alone in its bar they keep their own
 * bars. In a shared bar they take their beats from that chord, or if it is too short from the whole bar.
 */
export function barWith(
  bar: Chord[],
  chord: Chord,
  side: Side,
  added: Chord[][],
  beatsPerBar: number,
): Chord[][] {
  if (bar.length === 1) {
    const bars = side === 'before' ? [...added, bar] : [bar, ...added];
    // So a duplicate of `| Am:2 |` fills that bar.
    return beatsIn(bars.flat()) === beatsPerBar ? [bars.flat()] : bars;
  }
  const at = bar.indexOf(chord);
  const more = added.flat();
  const splice = (own: Chord, others: Chord[]): Chord[] =>
    bar.toSpliced(at, 1, ...(side === 'before' ? [...others, own] : [own, ...others]));
  const cells = intoBars(bar, beatsPerBar)
    .flat()
    .filter((cell) => cell.chord === chord);
  const room = cells.at(side === 'before' ? 0 : -1)!.beats;
  const fits = (count: number, beats: number): boolean => count * BEATS_RANGE.min <= beats;

  if (fits(more.length + 1, room)) {
    const [kept, ...shares] = shareBeats(room, more.length + 1);
    const others = more.map((other, index) => lasting(other, shares[index]));
    return [splice(lasting(chord, chord.beats - room + kept), others)];
  }
  const [all, beats] = [splice(chord, more), beatsIn(bar)];
  if (beats <= beatsPerBar && fits(all.length, beats))
    return [shareBeats(beats, all.length).map((share, index) => lasting(all[index], share))];
  // A whole bar each leaves the later chords on the beats that they had.
  return [
    splice(
      chord,
      more.map((other) => lasting(other, beatsPerBar)),
    ),
  ];
}

/** A chord with another length. In a written bar its neighbour makes up the difference, where it can. */
export function withLength(song: Progression, spot: Spot, beats: number): Progression {
  const { bar, chord, line, section } = spot;
  const at = bar.indexOf(chord);
  const neighbour = line.kind === 'bars' ? (bar[at + 1] ?? bar[at - 1]) : undefined;
  const left = (neighbour?.beats ?? NaN) + chord.beats - beats;
  const changed = bar.map((other) => {
    if (other === chord) return lasting(chord, beats);
    return other === neighbour && isWithin(left, BEATS_RANGE) ? lasting(other, left) : other;
  });
  // Two short bars that make up a whole one are joined, so C and G at two beats each share a bar.
  const index = line.kind === 'bars' ? line.bars.indexOf(bar) : -1;
  const fills = (other?: Chord[]): boolean =>
    !!other && beatsIn(other) + beatsIn(changed) === song.beatsPerBar;
  if (line.kind !== 'bars' || !(fills(line.bars[index - 1]) || fills(line.bars[index + 1])))
    return withBar(song, spot, [changed]);
  const first = fills(line.bars[index - 1]) ? index - 1 : index;
  const bars = line.bars.toSpliced(index, 1, changed);
  const joined = bars.toSpliced(first, 2, [...bars[first], ...bars[first + 1]]);
  return changeLines(song, section.id, (other) =>
    other === line ? { ...line, bars: joined } : other,
  );
}
