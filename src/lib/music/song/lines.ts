import type { Body, Chord, Line, Section, SungChord, SungLine } from './body';

export function chordsIn(line: Line): Chord[] {
  if (line.kind === 'sung') return line.chords;
  const chords: Chord[] = [];
  // Here and in `allChords`, loops are several times quicker than `flat` and `flatMap`.
  if (line.kind === 'bars')
    for (const bar of line.bars) for (const chord of bar) chords.push(chord);
  return chords;
}

export const hasChord = (lines: Line[]): boolean => lines.some((line) => chordsIn(line).length > 0);

export const isSung = (lines: Line[]): boolean => lines.some(({ kind }) => kind === 'sung');

export const hasWords = ({ sections }: Body): boolean =>
  sections.some(({ lines }) => isSung(lines));

/** Whether there is more than cues: something to sing or play. */
export const hasMusic = (lines: Line[]): boolean =>
  lines.some(({ kind }) => kind !== 'cue' && kind !== 'gap');

/** The same list if `change` changes no item, so that what is unchanged need not be drawn again. */
export function mapSame<Item>(items: Item[], change: (item: Item, at: number) => Item): Item[] {
  let changed = items;
  for (let at = 0; at < items.length; at++) {
    const item = change(items[at], at);
    if (item === items[at]) continue;
    if (changed === items) changed = [...items];
    changed[at] = item;
  }
  return changed;
}

/** The same value if it has these fields already. */
export function withFields<Value extends object>(value: Value, fields: Partial<Value>): Value {
  for (const key in fields) if (fields[key] !== value[key]) return { ...value, ...fields };
  return value;
}

/** A line with the fields that `change` gives for each of its chords. */
export function changeLineChords(
  line: Line,
  change: (chord: Chord) => Partial<Chord> | false,
): Line {
  function changed<Kind extends Chord>(chord: Kind): Kind {
    const fields = change(chord);
    return fields ? (withFields<Chord>(chord, fields) as Kind) : chord;
  }
  if (line.kind === 'sung') return withFields(line, { chords: mapSame(line.chords, changed) });
  if (line.kind !== 'bars') return line;
  return withFields(line, { bars: mapSame(line.bars, (bar) => mapSame(bar, changed)) });
}

export function changeChords<Song extends Body>(
  song: Song,
  change: (chord: Chord, section: Section) => Partial<Chord> | false,
): Song {
  const sections = mapSame(song.sections, (section) =>
    withFields(section, {
      lines: mapSame(section.lines, (line) =>
        changeLineChords(line, (chord) => change(chord, section)),
      ),
    }),
  );
  return sections === song.sections ? song : { ...song, sections };
}

export function allChords({ sections }: Body): Chord[] {
  const chords: Chord[] = [];
  for (const { lines } of sections)
    for (const line of lines) for (const chord of chordsIn(line)) chords.push(chord);
  return chords;
}

/** A gap stands only between two other lines. */
export function withoutLooseGaps(lines: Line[]): Line[] {
  const last = lines.findLastIndex(({ kind }) => kind !== 'gap');
  const kept = lines.filter(
    ({ kind }, at) => kind !== 'gap' || (at > 0 && at < last && lines[at - 1].kind !== 'gap'),
  );
  return kept.length === lines.length ? lines : kept;
}

/** A chord for a line of bars, where it has no syllable. */
export const unplaced = ({ at: _at, ...chord }: Chord & { at?: number }): Chord => chord;

/** Words from one chord up to the next. Those that lead up to the first have no chord. */
export type Piece = { chord?: Chord; text: string };

export function piecesOf({ words, chords }: SungLine): Piece[] {
  const lead = words.slice(0, chords.at(0)?.at);
  return [
    ...(lead ? [{ text: lead }] : []),
    ...chords.map((chord, at) => ({ chord, text: words.slice(chord.at, chords[at + 1]?.at) })),
  ];
}

/** The line that pieces make, with single spaces and none at either end. */
export function sungLineOf(pieces: Piece[]): SungLine {
  let words = '';
  const chords: SungChord[] = [];
  let isAfterSpace = true;
  for (const { chord, text } of pieces) {
    if (chord) chords.push({ ...chord, at: words.length });
    if (!text) continue;
    const part: string = (isAfterSpace ? text.trimStart() : text).replace(/ {2,}/g, ' ');
    if (part) isAfterSpace = part.endsWith(' ');
    words += part;
  }
  words = words.trimEnd();
  for (const chord of chords) chord.at = Math.min(chord.at, words.length);
  return { kind: 'sung', words, chords };
}
