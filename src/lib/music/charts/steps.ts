import { shareBeats } from './bars';
import { BEATS_RANGE, MAX_STEPS, type ChartStep } from './chart';
import type { ChartToken } from './tokens';

export type StepWriter = {
  steps: ChartStep[];
  /** `times` repeats the whole section, once it has ended. */
  startSection: (name: string | undefined, times: number) => void;
  addLine: (tokens: ChartToken[]) => void;
  /** Adds steps again, as they were. */
  replay: (passage: ChartStep[]) => void;
};

/** Turns chord lines into timed steps, with repeats written out. It stops just past the limit. */
export function createStepWriter(beatsPerBar: number): StepWriter {
  const steps: ChartStep[] = [];
  let section = { name: undefined as string | undefined, start: 0, times: 1 };
  let lastBar: ChartToken[] = [];
  /** Where the latest line, and the latest `|:`, began. */
  let [lineStart, repeatStart] = [0, 0];

  function push({ name, shape }: Pick<ChartStep, 'name' | 'shape'>, beats: number): void {
    if (steps.length > MAX_STEPS) return;
    const step: ChartStep = { name, beats };
    if (section.name && steps.length === section.start) step.section = section.name;
    if (shape) step.shape = shape;
    steps.push(step);
  }

  function replay(passage: ChartStep[]): void {
    if (steps.length <= MAX_STEPS) for (const step of passage) push(step, step.beats);
  }

  function repeat(from: number, times: number): void {
    const passage = steps.slice(from);
    for (let pass = 1; pass < times && passage.length > 0 && steps.length <= MAX_STEPS; pass++)
      replay(passage);
  }

  function addBar(tokens: ChartToken[]): void {
    if (tokens.length === 0) return;
    const bar = tokens.length === 1 && tokens[0].kind === 'sameBar' ? lastBar : tokens;
    const stated = bar.reduce((sum, { beats = 0 }) => sum + beats, 0);
    const sharing = bar.filter(({ beats }) => !beats).length;
    const shares = shareBeats(Math.max(beatsPerBar - stated, 0), sharing).reverse();
    for (const token of bar) {
      const beats = token.beats ?? shares.pop()!;
      const last = steps.at(-1);
      if (token.kind === 'chord') push(token, beats);
      else if (token.kind === 'silence' || !last) push({ name: null }, beats);
      else if (steps.length === section.start || last.beats + beats > BEATS_RANGE.max)
        push(last, beats);
      else last.beats += beats;
    }
    lastBar = bar;
  }

  function addLine(tokens: ChartToken[]): void {
    const hasBars = tokens.some(({ kind }) => kind === 'bar' || kind === 'close');
    if (tokens.some(({ kind }) => kind === 'chord')) lineStart = steps.length;
    let bar: ChartToken[] = [];
    tokens.forEach((token, at) => {
      const { kind } = token;
      if (steps.length > MAX_STEPS) return;
      if (kind === 'chord' || kind === 'silence' || kind === 'sameBar' || kind === 'hold') {
        if (hasBars) bar.push(token);
        else if (kind !== 'hold') addBar([token]);
        return;
      }
      addBar(bar);
      bar = [];
      if (kind === 'open') repeatStart = steps.length;
      if (kind === 'close') {
        const next = tokens[at + 1];
        repeat(repeatStart, next?.kind === 'times' ? next.count : 2);
        repeatStart = steps.length;
      }
      if (kind === 'times' && tokens[at - 1]?.kind !== 'close') {
        repeat(lineStart, token.count);
        lineStart = steps.length;
      }
    });
    addBar(bar);
  }

  function startSection(name: string | undefined, times: number): void {
    repeat(section.start, section.times);
    section = { name, start: steps.length, times };
    lineStart = repeatStart = steps.length;
  }

  return { steps, startSection, addLine, replay };
}
