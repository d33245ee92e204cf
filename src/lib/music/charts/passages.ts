type Sung = { section?: string; words?: string; pickup?: number };

/** Words on one line. They start at `step`'s chord, unless they only lead up to it or go on from it. */
export type Piece<Step> = { step: Step; hasChord: boolean; text: string };

/** A line that is sung, or a run of chords that has no words. */
export type Passage<Step> = { section?: string; followsGap: boolean } & (
  { pieces: Piece<Step>[] } | { steps: Step[] }
);

/** A song as it is laid out with its words, on screen, on paper and in text. */
export function intoPassages<Step extends Sung>(steps: Step[]): Passage<Step>[] {
  const passages: Passage<Step>[] = [];
  let line: Piece<Step>[] = [];
  let start: { section?: string; followsGap: boolean } = { followsGap: false };

  function endLine(): void {
    const isSung = line.some(({ text }) => text.trim());
    const chords = line.filter(({ hasChord }) => hasChord).map(({ step }) => step);
    line = isSung ? line : [];
    if (!isSung && chords.length === 0) return void (start.followsGap = passages.length > 0);
    passages.push(isSung ? { ...start, pieces: line } : { ...start, steps: chords });
    [line, start] = [[], { followsGap: false }];
  }

  function addText(step: Step, text: string, hasChord: boolean): void {
    text.split('\n').forEach((part, at) => {
      if (at > 0) endLine();
      if (part || (hasChord && at === 0))
        line.push({ step, hasChord: hasChord && at === 0, text: part });
    });
  }

  for (const step of steps) {
    const { section, words = '', pickup = 0 } = step;
    if (section) {
      if (line.length > 0) endLine();
      start = { section, followsGap: false };
    }
    addText(step, words.slice(0, pickup), false);
    addText(step, words.slice(pickup), true);
  }
  if (line.length > 0) endLine();
  return passages;
}

export const hasWords = (steps: Sung[]): boolean => steps.some(({ words }) => words?.trim());
