import type { Progression } from '../../lib/model/schema';
import type { Place } from '../../lib/model/song/syllables';
import {
  hasChord,
  hasWords,
  passesOf,
  withoutWords,
  type Body,
  type Chord,
  type Step,
} from '../../lib/music';
import { size } from '../../lib/theme';
import { blocksOf, contentsOf, textRows, type Content, type Measures } from './lineLayout';

/** At a scale of 1. A sung row is a line of chords over a line of words. */
export const HEIGHTS = {
  bars: size.touch,
  line: 23,
  heading: 26,
  gap: 12,
  note: 19,
  cue: 23,
  string: 15,
};
/** Notes of more rows than this go below the song, so that it starts in view. */
const NOTES_ABOVE = 3;

export type PlacedRow = {
  content: Content;
  /** Empty for the artist and the notes. */
  passId: string;
  /** The index of its line among those drawn for the pass. For tablature, the staff's first. */
  line: number;
  heading?: string;
  followsGap?: boolean;
};

/** `above` is the room over its content, which holds the heading if it has one. */
export type SongRow = PlacedRow & { key: string; top: number; above: number; height: number };

export type RowOptions = Omit<Measures, 'beatsPerBar'> & { showsWords: boolean };

/** Whether the words can be turned off. With no chords, that would leave nothing to play from. */
export const hasBarsView = (song: Body): boolean =>
  hasWords(song) && song.sections.some(({ lines }) => hasChord(lines));

/** Every pass in order, as the rows that the chart, the stand and paper all draw. */
export function passRows(song: Progression, options: RowOptions): PlacedRow[] {
  const { beatsPerBar } = song;
  const measures = { ...options, beatsPerBar };
  const asBars = !options.showsWords && hasBarsView(song);
  const rows: PlacedRow[] = [];
  for (const { id: passId, section } of passesOf(song)) {
    let [heading, followsGap] = [section.name, rows.length > 0];
    const lines = asBars ? withoutWords(section.lines, beatsPerBar) : section.lines;
    for (const { at: line, block } of blocksOf(lines)) {
      followsGap ||= block[0].kind === 'gap';
      for (const content of contentsOf(block, measures)) {
        rows.push({ content, passId, line, heading, followsGap });
        [heading, followsGap] = ['', false];
      }
    }
    if (heading) rows.push({ content: { kind: 'empty' }, passId, line: 0, heading });
  }
  return rows;
}

function heightOf(content: Content): number {
  if (content.kind === 'sung') return HEIGHTS.line * (content.hasChords ? 2 : 1);
  if (content.kind === 'tab') return HEIGHTS.string * content.staff.length + HEIGHTS.gap;
  return content.kind === 'empty' ? 0 : HEIGHTS[content.kind];
}

export function chordsOf(content: Content): Chord[] {
  if (content.kind === 'bars') return content.bars.flat().map(({ chord }) => chord);
  return content.kind === 'sung' ? content.pieces.flatMap(({ chord }) => chord ?? []) : [];
}

/** The place in a song's words that is `at` characters into a sung row. */
export function placeIn(rows: SongRow[], rowKey: string, at: number): Place {
  const index = rows.findIndex(({ key }) => key === rowKey);
  const { passId, line } = rows[index];
  const above = rows
    .slice(0, index)
    .filter((row) => row.passId === passId && row.line === line)
    .flatMap(({ content }) => (content.kind === 'sung' ? content.pieces : []));
  return { passId, line, at: above.reduce((sum, { text }) => sum + text.length, at) };
}

/** A line that starts with `#` is a file's comment, which is only kept. */
export const shownNotes = ({ notes }: Progression): string => notes.replace(/^#.*\n?/gm, '').trim();

/** A song and its notes as rows of known height, so that only those on screen need be drawn. */
export function songRows(song: Progression, options: RowOptions): SongRow[] {
  const measures = { ...options, beatsPerBar: song.beatsPerBar };
  let lines = 0;
  const [artist, notes] = [song.artist, shownNotes(song)].map((text) =>
    (text.match(/.+/g) ?? []).flatMap((words) => {
      const line = lines++;
      return textRows('note', words, measures).map((content): PlacedRow => ({
        content,
        passId: '',
        line,
      }));
    }),
  );
  const passes = passRows(song, options);
  const placed =
    notes.length > NOTES_ABOVE
      ? [...artist, ...passes, ...notes]
      : [...artist, ...notes, ...passes];

  let top = 0;
  const counts = new Map<string, number>();
  return placed.map((row, at) => {
    const { content, passId, heading, followsGap } = row;
    const opensNotes = content.kind === 'note' && placed[at - 1]?.content.kind !== 'note';
    const room = heading ? HEIGHTS.heading : followsGap ? HEIGHTS.gap : 0;
    const above = Math.round((opensNotes ? HEIGHTS.gap / 2 : room) * options.scale);
    const height = above + Math.round(heightOf(content) * options.scale);
    // Words keep their rows when others come and go. Bars shift along, and are redrawn in place.
    const chord = content.kind === 'sung' && content.pieces.find(({ chord }) => chord)?.chord;
    const group = chord ? `${passId} ${chord.id}` : content.kind;
    counts.set(group, (counts.get(group) ?? 0) + 1);
    top += height;
    return { ...row, key: `${group} ${counts.get(group)}`, top: top - height, above, height };
  });
}

/** The index of the row in which a step is, `beat` beats into it, or -1. */
export function rowOfStep(rows: SongRow[], step: Step | undefined, beat = 0): number {
  const has = ({ content }: SongRow): boolean =>
    content.kind === 'bars'
      ? content.bars.some((cells) =>
          cells.some(
            ({ chord, offset, beats }) => chord.id === step?.chordId && beat < offset + beats,
          ),
        )
      : chordsOf(content).some(({ id }) => id === step?.chordId);
  return rows.findIndex((row) => row.passId === step?.passId && has(row));
}

/** The row in which a step is, and on to the next row that has chords or words. */
export function stretchOf(
  rows: SongRow[],
  step: Step | undefined,
  withNext: boolean,
): { start: number; length: number } {
  const at = rowOfStep(rows, step);
  if (at < 0) return { start: -1, length: 0 };
  const isNext = ({ content: { kind } }: SongRow, place: number): boolean =>
    place > at && (kind === 'sung' || kind === 'bars');
  const last = (withNext && rows.find(isNext)) || rows[at];
  return { start: rows[at].top, length: last.top + last.height - rows[at].top };
}
