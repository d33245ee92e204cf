import { SILENCE, type Chart } from './chart';
import { defineShapes } from './defineShapes';
import { readLine } from './read/readLine';
import { splitLines } from './read/text';
import { createTokenizer } from './read/tokens';
import { writeDirective, writeText, type Dialect } from './writeText';

/** In brackets, unless that would read as something else, as `[A]` and `[Capo 2]` would. */
function writeHeading(section: string): string {
  const plain = `[${section}]`;
  const { kind, heading } = readLine(splitLines(plain)[0], createTokenizer());
  return kind === 'heading' && heading?.name === section
    ? plain
    : writeDirective('start_of_part', section);
}

const PLAIN: Dialect = {
  labelOf: ({ name }) => name ?? SILENCE,
  isChordPro: false,
  writeSection: (name, lines) => [writeHeading(name), ...lines],
};

/** A chart as text, with bar lines or with its words, which `readChart` reads back the same. */
export function writeChart(chart: Chart): string {
  const { labels, definitions } = defineShapes(chart.steps, PLAIN.labelOf);
  return writeText(chart, { ...PLAIN, labelOf: (step) => labels.get(step)! }, definitions);
}
