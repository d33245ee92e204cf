import { labelOf } from '../../lib/model/progression/progression';
import type { Step } from '../../lib/model/schema';
import { themedStyles } from '../../lib/theme';
import { counted } from '../../lib/wording';

export type StepLook = 'sounding' | 'selected' | 'faulty' | undefined;

export type RowMarks = {
  lookOf: (step: Step) => StepLook;
  onSelect: (id: string, beat: number) => void;
  /** Only a chord's name takes a tap, and not the words under it. */
  chordsOnly?: boolean;
};

export function spokenStep(step: Step, look: StepLook, isStart = true, words = ''): string {
  const state = { sounding: 'playing', selected: 'selected', faulty: 'needs a look' };
  return [labelOf(step), words, isStart ? counted(step.beats, 'beat') : 'held', look && state[look]]
    .filter(Boolean)
    .join(', ');
}

export const useLooks = themedStyles((color) => ({
  faulty: { color: color.danger },
  selected: { borderColor: color.accent, backgroundColor: color.accentWash },
  sounding: { color: color.background, backgroundColor: color.accent },
}));
