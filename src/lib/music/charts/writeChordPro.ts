import { parseChord } from '../names/parseChord';
import { chordKey } from '../names/print';
import { pitchName, spellTogether } from '../notes';
import { SILENCE, type Chart, type ChartStep } from './chart';
import { writeDefinition } from './definitions';
import { writeDirective } from './directives';
import { writeDetails, writeSections } from './writeChart';

/** For each step, which of its chord's different shapes it has, from 1. */
export function numberShapes<Step>(
  steps: Step[],
  describe: (step: Step) => [name: string | null, shape: string | undefined],
): number[] {
  const chords = new Map<string | null, Map<string, number>>();
  return steps.map(describe).map(([name, shape]) => {
    if (shape === undefined) return 1;
    const shapes = chords.get(name) ?? new Map<string, number>();
    if (!shapes.has(shape)) chords.set(name, shapes.set(shape, shapes.size + 1));
    return shapes.get(shape)!;
  });
}

/** The same chord without the signs that other programs refuse in a name, if it can be. */
function portable(name: string): string {
  const keyOf = (text: string): string | false => {
    const parsed = parseChord(text);
    return parsed.ok && chordKey(parsed.chord);
  };
  const plain = name
    .replace('°', 'dim')
    .replace('^', 'Δ')
    .replace(/,([#b])/g, '$1')
    .replace(/,/g, ')(');
  return plain === name || keyOf(plain) === keyOf(name) ? plain : name;
}

function writeSection(name: string | undefined, lines: string[]): string[] {
  if (!name) return lines;
  const kind = /^(chorus|bridge)/i.exec(name)?.[1].toLowerCase() ?? 'verse';
  return [writeDirective(`start_of_${kind}`, name), ...lines, `{end_of_${kind}}`];
}

/** A chart as ChordPro, with a `{define}` for each shape. A chord's second shape is `G(v2)`. */
export function writeChordPro(chart: Chart): string {
  const names = new Map(
    [...new Set(chart.steps.map(({ name }) => name))].map((name) => [
      name,
      name ? portable(name) : SILENCE,
    ]),
  );
  const numbers = numberShapes(chart.steps, ({ name, shape }) => [
    names.get(name)!,
    shape && `${shape.frets} ${shape.fingers}`,
  ]);
  const definitions = new Map<string, string>();
  const steps = chart.steps.map((step, at): ChartStep => {
    const label = names.get(step.name) + (numbers[at] > 1 ? `(v${numbers[at]})` : '');
    if (step.shape && !definitions.has(label))
      definitions.set(label, writeDefinition(label, step.shape));
    return { ...step, name: `[${label}]` };
  });
  const { pitches } = chart;
  const tuning = pitches
    ? [
        writeDirective('meta', `tuning ${pitches.map(pitchName).join(' ')}`),
        // Other programs show comments, and not metadata that they do not know.
        writeDirective('comment', `Tuning: ${spellTogether(pitches).join(' ')}`),
      ]
    : [];
  const blocks = [
    [...writeDetails(chart), ...tuning],
    [...definitions.values()],
    ...writeSections({ ...chart, steps }).map(({ name, lines }) => writeSection(name, lines)),
  ];
  return `${blocks.map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
