import type { Step } from '../schema';

// The words stay as they are sung, whatever happens to the chords over them.

export type Sung = Pick<Step, 'words' | 'pickup'>;

export const NO_WORDS: Sung = { words: undefined, pickup: undefined };

const sung = (words: string, pickup = 0): Sung => ({
  words: words || undefined,
  pickup: pickup || undefined,
});

export const sungOf = ({ words, pickup }: Sung): Sung => ({ words, pickup });

/** Two steps' words as one step's, whose chord is where the `first` or the `second` had its own. */
export function joined(one: Sung, other: Sung, chord: 'first' | 'second'): Sung {
  const [before = '', after = ''] = [one.words, other.words];
  return sung(before + after, chord === 'first' ? one.pickup : before.length + (other.pickup ?? 0));
}

/** Shares a step's words among the steps that take its place, so that they all stay on its line. */
export function sharedAmong(
  steps: Step[],
  { words = '', pickup = 0 }: Sung,
  holder: number,
): Step[] {
  if (!words || steps.some((step) => step.words)) {
    // Steps that bring their own words leave the old ones to the holder, whole.
    return steps.map((step, at) =>
      at === holder && words ? { ...step, ...joined(sung(words, pickup), step, 'first') } : step,
    );
  }
  const lineEnd = words.indexOf('\n', pickup);
  const cut = lineEnd < 0 ? words.length : lineEnd;
  return steps.map((step, at) => {
    const lead = at === 0 ? words.slice(0, pickup) : '';
    const rest =
      (at === holder ? words.slice(pickup, cut) : '') +
      (at === steps.length - 1 ? words.slice(cut) : '');
    return { ...step, ...sung(lead + rest, lead.length) };
  });
}
