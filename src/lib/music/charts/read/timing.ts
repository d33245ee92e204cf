import { shareBeats } from '../bars';
import type { ChartStep } from '../chart';
import { squeezed } from './text';
import type { ChartToken } from './tokens';

/** A step as it is being written. It keeps its pickup, so that a repeat takes those words along. */
export type ReadStep = ChartStep & { opensSungLine?: boolean };

/** A chord, a rest or a mark that takes time, with what is sung to it. */
export type Timed = ChartToken & Pick<ReadStep, 'words' | 'pickup' | 'opensSungLine'>;

export const takesTime = ({ kind }: ChartToken): boolean =>
  kind === 'chord' || kind === 'silence' || kind === 'hold' || kind === 'sameBars';

/** Hands a line's words to the tokens that they are sung to. `alone` is those of a line with no chord. */
export function withWords(tokens: ChartToken[]): { tokens: Timed[]; alone: string } {
  const result: Timed[] = [];
  const sung: Timed[] = [];
  let lead = '';
  let hasSpace = true;
  for (const token of tokens) {
    if (token.kind !== 'words') {
      result.push({ ...token });
      if (token.kind === 'chord' || token.kind === 'silence') sung.push(result.at(-1)!);
      continue;
    }
    const text: string = hasSpace ? squeezed(token.text).trimStart() : squeezed(token.text);
    if (text) hasSpace = text.endsWith(' ');
    const last = sung.at(-1);
    if (last) last.words = (last.words ?? '') + text;
    else lead += text;
  }
  if (sung.length === 0) return { tokens: result, alone: lead.trimEnd() };
  if (!lead && !sung.some(({ words }) => words)) return { tokens: result, alone: '' };

  const [first, last] = [sung[0], sung[sung.length - 1]];
  last.words = `${last.words?.trimEnd() ?? ''}\n`;
  Object.assign(first, {
    words: lead + (first.words ?? ''),
    pickup: lead.length,
    opensSungLine: true,
  });
  return { tokens: result, alone: '' };
}

/** The length of each token of a bar. Those that state none share what is left. */
export function lengthsIn(bar: ChartToken[], beatsPerBar: number): number[] {
  const stated = bar.reduce((sum, { beats = 0 }) => sum + beats, 0);
  const cells: ChartToken[][] = [];
  for (const token of bar.filter(({ beats }) => !beats)) {
    if (token.isTied && cells.length > 0) cells.at(-1)!.push(token);
    else cells.push([token]);
  }
  const shares = shareBeats(Math.max(beatsPerBar - stated, 0), cells.length)
    .flatMap((beats, at) => shareBeats(beats, cells[at].length))
    .reverse();
  return bar.map(({ beats }) => beats ?? shares.pop()!);
}

/** Makes drafts into steps: each holds the words up to the next chord, and a section ends its line. */
export function finishSteps(drafts: ReadStep[]): ChartStep[] {
  const steps = drafts.map(({ opensSungLine: _opens, ...step }): ChartStep => step);
  steps.forEach((step, at) => {
    const before = step.section ? undefined : steps[at - 1];
    if (!before || !drafts[at].opensSungLine) return;
    const ended = before.words?.endsWith('\n') ? before.words : `${before.words ?? ''}\n`;
    before.words = ended + (step.words ?? '').slice(0, step.pickup);
    step.words = step.words?.slice(step.pickup);
    step.pickup = 0;
  });
  steps.forEach((step, at) => {
    if (step.words?.endsWith('\n\n') && (steps[at + 1]?.section ?? at === steps.length - 1))
      step.words = step.words.slice(0, -1);
  });
  return steps.map(withoutBlanks);
}

/** Leaves out fields that say nothing. */
const withoutBlanks = <Fields extends object>(fields: Fields): Fields =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value || value === null),
  ) as Fields;
