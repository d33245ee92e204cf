import { pitchName } from '../notes';
import { passesOf, type Section } from '../song/body';
import { timeLabel, type WrittenSong } from './chart';
import { defineShapes } from './defineShapes';
import { guessNotation } from './read/notation';
import { PLAYING_DIRECTIVES } from './read/ownDirectives';
import { readLine } from './read/readLine';
import type { LineContent, LineMemory } from './read/sheetLine';
import { createTokenizer } from './read/tokens';
import { writeComment, writeDirective, writeLines, type LineStyle } from './writeLines';

/** How one kind of text differs from the other. */
export type Dialect = {
  isChordPro: boolean;
  spell: (name: string) => string;
  /** Lines that go between the details and the song. */
  preface: string[];
  /** `earlier` holds the sections above it. */
  writeSection: (
    section: Section,
    lines: string[],
    earlier: Section[],
    style: LineStyle,
  ) => string[];
  writeRepeat: (section: Section, earlier: Section[], style: LineStyle) => string[];
};

/** Says which of the sections with its name is played again: `{x_again: 2 Chorus}`. */
export function writeAgain(section: Section, earlier: Section[]): string {
  const number = 1 + earlier.filter(({ name }) => name === section.name).indexOf(section);
  return writeDirective('x_again', `${number} ${section.name}`.trim());
}

function writeDetails(song: WrittenSong): string[] {
  const { title, artist, capo, tempo, beatsPerBar, pitches } = song;
  const meta = pitches && `tuning ${pitches.map(pitchName).join(' ')}`;
  return [
    ...Object.entries({ title, artist, capo, tempo, time: timeLabel(beatsPerBar), meta }),
    ...Object.entries(PLAYING_DIRECTIVES).map(([name, { field }]) => [name, song[field]] as const),
  ].flatMap(([name, value]) =>
    value === undefined
      ? []
      : writeDirective(name, value === true ? 'yes' : value === false ? 'no' : value),
  );
}

/** The text of a song in either dialect. `memory` is given every line that is read back. */
export function writeText(song: WrittenSong, dialect: Dialect, memory?: LineMemory): string {
  const { sections, beatsPerBar, notes } = song;
  const { isChordPro, spell, preface, writeSection, writeRepeat } = dialect;
  const { labelOf, definitions } = defineShapes(song, spell);
  const tokenize = createTokenizer();
  const known: LineMemory = memory ?? new Map();
  function read(text: string): LineContent {
    if (!known.has(text)) known.set(text, readLine(text, tokenize));
    return known.get(text)!;
  }
  const style = { beatsPerBar, labelOf, isChordPro, tokenize, read, memory };

  let written = 0;
  const body = passesOf(song).map(({ section, isRepeat }, at) => {
    const earlier = sections.slice(0, written);
    if (isRepeat) return writeRepeat(section, earlier, style);
    written++;
    // A cue at the very top would be taken for a note.
    const needsNoHeading = at === 0 && !section.name && section.lines[0]?.kind !== 'cue';
    const lines = writeLines(section.lines, needsNoHeading, style);
    return needsNoHeading ? lines : writeSection(section, lines, earlier, style);
  });
  const details = writeDetails(song);
  const { notation, isUnsure } = guessNotation(body.flat());
  if (notation !== 'letters' || isUnsure) details.push(writeDirective('x_notation', 'letters'));
  const remarks = (notes?.match(/.+/g) ?? []).map((note) =>
    // A `#` comment stays one, so that other programs hide it too.
    /^#[^\\]*$/.test(note) && read(note).note === note ? note : writeComment(note, 'x_note', style),
  );
  const blocks = [[...details, ...remarks], [...preface, ...definitions], ...body];
  return `${blocks.flatMap((lines) => (lines.length > 0 ? lines.join('\n') : [])).join('\n\n')}\n`;
}
