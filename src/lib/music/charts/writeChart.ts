import { hasMusic } from '../song/lines';
import type { WrittenSong } from './chart';
import { takesFromAny } from './read/arrange';
import type { LineMemory } from './read/sheetLine';
import { splitLines } from './read/text';
import { writeDirective, type LineStyle } from './writeLines';
import { writeAgain, writeText, type Dialect } from './writeText';

/** Null if it would read as something else, as `[A]` and `[Capo 2]` would. */
function plainHeading(name: string, { read }: LineStyle): string | null {
  const text = `[${name}]`;
  const { kind, heading } = read(splitLines(text)[0]);
  return kind === 'heading' && heading?.name === name && !heading.times ? text : null;
}

const PLAIN: Dialect = {
  isChordPro: false,
  spell: (name) => name,
  preface: [],
  writeSection(section, lines, earlier, style) {
    const plain = !takesFromAny(section, earlier) && plainHeading(section.name, style);
    return [plain || writeDirective('x_section', section.name), ...lines];
  },
  writeRepeat(section, all, style) {
    const name = section.name.toLowerCase();
    const isPlain =
      name &&
      hasMusic(section.lines) &&
      all.every((other) => other === section || other.name.toLowerCase() !== name);
    return [(isPlain && plainHeading(section.name, style)) || writeAgain(section, all)];
  },
};

/**
 * A song as text, a line for each of its lines, which `readChart` reads back the same. Give
 * `readSheet` the same `memory`, and it reads only the lines that have changed.
 */
export const writeChart = (song: WrittenSong, memory: LineMemory = new Map()): string =>
  writeText(song, PLAIN, memory);
