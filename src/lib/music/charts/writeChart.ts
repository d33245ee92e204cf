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
  return kind === 'heading' && heading?.name === name && !heading.times && !heading.isAgain
    ? text
    : null;
}

const PLAIN: Dialect = {
  isChordPro: false,
  spell: (name) => name,
  preface: [],
  writeSection(section, lines, earlier, style) {
    // In Edit as text a heading borrows nothing, but a bare one could be taken for a repeat.
    const models = !style.memory
      ? earlier
      : earlier.filter(({ name }) => name === section.name && !hasMusic(section.lines));
    const plain = !takesFromAny(section, models) && plainHeading(section.name, style);
    return [plain || writeDirective('x_section', section.name), ...lines];
  },
  writeRepeat(section, earlier, style) {
    const { name, lines } = section;
    const latest = earlier.findLast((other) => other.name.toLowerCase() === name.toLowerCase());
    const isPlain = name && latest === section && (style.memory || hasMusic(lines));
    const text = `[Repeat ${name}]`;
    const { kind, note, error } = style.read(text);
    const readsBack = kind === 'heading' && !note && !error && plainHeading(name, style);
    return [isPlain && readsBack ? text : writeAgain(section, earlier)];
  },
};

/**
 * A song as text, a line for each of its lines, which `readChart` reads back the same. With a
 * `memory` it has fewer marks: give `readSheet` that and `own`, and it reads only the changed lines.
 */
export const writeChart = (song: WrittenSong, memory?: LineMemory): string =>
  writeText(song, PLAIN, memory);
