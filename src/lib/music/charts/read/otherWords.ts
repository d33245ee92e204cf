import type { ReadStep } from './timing';

/** The run of steps on each line that is sung. */
function sungLinesOf(steps: ReadStep[]): { start: number; end: number }[] {
  const lines: { start: number; end: number }[] = [];
  let isOpen = false;
  steps.forEach(({ opensSungLine, words, pickup }, at) => {
    if (opensSungLine) lines.push({ start: at, end: at });
    isOpen ||= !!opensSungLine;
    if (isOpen) lines[lines.length - 1].end = at + 1;
    if (words?.includes('\n', pickup)) isOpen = false;
  });
  return lines;
}

/** For each chord, the start of the word that is as far along `line` as the chord was along its own. */
function cutsIn(line: string, steps: ReadStep[]): number[] {
  const lead = steps[0].words!.slice(0, steps[0].pickup).split('\n').at(-1)!.length;
  const lengths = steps.map(({ words = '', pickup }) => words.slice(pickup).split('\n')[0].length);
  const total = lengths.reduce((sum, length) => sum + length, lead) || 1;
  const starts = [...[...line.matchAll(/\S+/g)].map(({ index }) => index), line.length];
  let [along, word] = [lead, 0];
  return lengths.map((length) => {
    const wanted = (along / total) * line.length;
    while (word < starts.length - 1 && starts[word + 1] - wanted < wanted - starts[word]) word++;
    along += length;
    return starts[word];
  });
}

/** A section's chords under the words of another verse, line by line. Lines left over follow the last. */
export function withOtherWords(model: ReadStep[], words: string): ReadStep[] {
  const steps = model.map((step): ReadStep => ({
    ...step,
    words: undefined,
    pickup: 0,
    opensSungLine: false,
  }));
  const lines = (words.match(/[^\n]+\n*/g) ?? []).reverse();
  const take = (count: number): string =>
    lines
      .splice(Math.max(0, lines.length - count))
      .reverse()
      .join('');
  for (const { start, end } of sungLinesOf(model)) {
    if (lines.length === 0) break;
    const [first, last] = [model[start], model[end - 1]];
    // The lines around it that had no chord have none here either.
    const above = take(
      Math.min(lines.length - 1, first.words!.slice(0, first.pickup).match(/.\n/g)?.length ?? 0),
    );
    const line = take(1);
    const below = take(last.words?.slice(last.pickup).match(/\n./g)?.length ?? 0);
    const cuts = cutsIn(line.trimEnd(), model.slice(start, end));
    cuts.forEach((cut, at) => (steps[start + at].words = line.slice(cut, cuts[at + 1])));
    const lead = above + line.slice(0, cuts[0]);
    Object.assign(steps[start], {
      words: lead + steps[start].words,
      pickup: lead.length,
      opensSungLine: true,
    });
    steps[end - 1].words += below;
  }
  const last = steps[steps.length - 1];
  if (lines.length > 0) last.words = (last.words ?? '\n') + take(Infinity);
  return steps;
}
