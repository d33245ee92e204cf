import { intoBars, shareBeats, type ChartBar } from './bars';
import { SILENCE, type Chart, type ChartStep } from './chart';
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
  return isSafe ? plain : `{start_of_part: ${section}}`;
}

/** A chart as text with bar lines, which `readChart` reads back the same. */
export function writeChart({ title, capo, tempo, beatsPerBar, steps }: Chart): string {
  const details = Object.entries({ title, capo, tempo, time: `${beatsPerBar}/4` });
  const lines = details.flatMap(([name, value]) =>
    value === undefined ? [] : `{${name}: ${value}}`,
  );
  let barsOnLine = BARS_A_LINE;
  for (const bar of intoBars(steps, beatsPerBar)) {
    if (bar.section) lines.push('', writeHeading(bar.section));
    if (bar.section || barsOnLine === BARS_A_LINE) {
      lines.push('|');
      barsOnLine = 0;
    }
    lines[lines.length - 1] += ` ${writeBar(bar, beatsPerBar)} |`;
    barsOnLine++;
  }
  return `${lines.join('\n')}\n`;
}
