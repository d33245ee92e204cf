import { intoBars, shareBeats, type ChartBar } from './bars';
import { SILENCE, type Chart, type ChartStep } from './chart';
import { writeDirective } from './directives';
import { readLine } from './lines';
import { createTokenizer } from './tokens';

const BARS_A_LINE = 4;

/** The shortest way to write a bar: `Am F G`, else `C / / G`, else `C:1.5 G:1`. */
function writeBar({ cells }: ChartBar<ChartStep>, beatsPerBar: number): string {
  const names = cells.map(({ step, isStart }) => (isStart ? (step.name ?? SILENCE) : '/'));
  const lengths = cells.map(({ beats }) => beats);
  if (lengths.join() === shareBeats(beatsPerBar, cells.length).join()) return names.join(' ');
  const isFull = lengths.reduce((sum, beats) => sum + beats) === beatsPerBar;
  const hasSlashes = isFull && lengths.every(Number.isInteger);
  return names
    .map((name, at) =>
      hasSlashes ? name + ' /'.repeat(lengths[at] - 1) : `${name}:${lengths[at]}`,
    )
    .join(' ');
}

/** In brackets, unless that would read as something else, as `[A]` and `[Capo 2]` would. */
function writeHeading(section: string): string {
  const plain = `[${section}]`;
  const isSafe =
    !/^\/?(ch|tab)$/.test(section) && readLine(plain, createTokenizer()).section === section;
  return isSafe ? plain : writeDirective('start_of_part', section);
}

export function writeDetails({ title, capo, tempo, beatsPerBar }: Chart): string[] {
  const time = `${beatsPerBar}/${beatsPerBar > 3 && beatsPerBar % 3 === 0 ? 8 : 4}`;
  return Object.entries({ title, capo, tempo, time }).flatMap(([name, value]) =>
    value === undefined ? [] : writeDirective(name, value),
  );
}

/** Each section as lines of four bars. Only the first can be without a name. */
export function writeSections({ steps, beatsPerBar }: Chart): { name?: string; lines: string[] }[] {
  const sections: { name?: string; lines: string[] }[] = [];
  let barsOnLine = 0;
  for (const bar of intoBars(steps, beatsPerBar)) {
    if (bar.section || sections.length === 0) sections.push({ name: bar.section, lines: [] });
    const { lines } = sections[sections.length - 1];
    if (lines.length === 0 || barsOnLine === BARS_A_LINE) {
      lines.push('|');
      barsOnLine = 0;
    }
    lines[lines.length - 1] += ` ${writeBar(bar, beatsPerBar)} |`;
    barsOnLine++;
  }
  return sections;
}

/** A chart as text with bar lines, which `readChart` reads back the same. */
export function writeChart(chart: Chart): string {
  const body = writeSections(chart).flatMap(({ name, lines }) =>
    name ? ['', writeHeading(name), ...lines] : lines,
  );
  return `${[...writeDetails(chart), ...body].join('\n')}\n`;
}
