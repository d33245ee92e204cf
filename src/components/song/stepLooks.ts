import { labelOf } from '../../lib/model/song/chordNames';
import type { Chord } from '../../lib/music';
import { themedStyles } from '../../lib/theme';
import { counted } from '../../lib/wording';

export type StepLook = 'sounding' | 'selected' | 'faulty' | undefined;

export type RowMarks = {
  lookOf: (id: string) => StepLook;
  onSelect: (id: string, beat: number) => void;
  /** Only a chord's name takes a tap, and not the words under it. */
  chordsOnly?: boolean;
};

/** A tap on a word, `at` characters into a row. `stepId` is of the chord that it is sung to in that row. */
export type OnWord = (rowKey: string, at: number, stepId?: string) => void;

export const nameOf = ({ name }: Chord): string => labelOf({ chordName: name });

export function spokenChord(
  chord: Chord,
  mark: string,
  look: StepLook,
  isStart = true,
  words = '',
): string {
  const state = { sounding: 'playing', selected: 'selected', faulty: 'needs a look' };
  return [
    nameOf(chord) + mark,
    words,
    isStart ? counted(chord.beats, 'beat') : 'held',
    look && state[look],
  ]
    .filter(Boolean)
    .join(', ');
}

export const useLooks = themedStyles((color) => ({
  faulty: { color: color.danger },
  selected: { borderColor: color.accent, backgroundColor: color.accentWash },
  sounding: { color: color.background, backgroundColor: color.accent },
}));
