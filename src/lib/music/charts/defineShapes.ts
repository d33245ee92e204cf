import { fingerName } from '../fingers';
import type { Voicing } from '../types';
import type { ChartStep } from './chart';

/** A shape that ends within these frets is written from the nut. */
const NUT_FRETS = 4;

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

function writeDefinition(label: string, { frets, fingers, baseFret }: Voicing): string {
  const top = Math.max(...frets.map(Number));
  // ChordSheetJS, which many songbooks use, reads only one digit of each number.
  const base = top <= NUT_FRETS ? 1 : top < 2 * 9 ? Math.min(baseFret, 9) : baseFret;
  const places = frets.map((fret) => (fret === null ? 'x' : fret && fret - base + 1));
  const hand = fingers.some(Boolean)
    ? ` fingers ${fingers.map((finger) => fingerName(finger ?? 0)).join(' ')}`
    : '';
  return `{define: ${label} base-fret ${base} frets ${places.join(' ')}${hand}}`;
}

/** A `{define}` for each different shape, and each step's label. A chord's second shape is `G(v2)`. */
export function defineShapes(
  steps: ChartStep[],
  nameOf: (step: ChartStep) => string,
): { labels: Map<ChartStep, string>; definitions: string[] } {
  const numbers = numberShapes(steps, (step) => [
    nameOf(step),
    `${step.shape?.frets} ${step.shape?.fingers}`,
  ]);
  const definitions = new Map<string, string>();
  const labels = steps.map((step, at): [ChartStep, string] => {
    const label = nameOf(step) + (numbers[at] > 1 ? `(v${numbers[at]})` : '');
    if (step.shape && !definitions.has(label))
      definitions.set(label, writeDefinition(label, step.shape));
    return [step, label];
  });
  return { labels: new Map(labels), definitions: [...definitions.values()] };
}
