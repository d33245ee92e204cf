import { memo, type ReactElement } from 'react';
import { familiesOf, type ChordSpec, type Family } from '../lib/music';
import { Chip, ChipRow } from './Chip';

export const FAMILY_NAMES: Record<Family, string> = {
  open: 'Open',
  easy: 'Easy',
  movable: 'Movable',
  triad: 'Triads',
  shell: 'Shells',
  drop2: 'Drop 2',
  drop3: 'Drop 3',
};

export type FamilyChoice = { family: Family | null; onFamily: (family: Family | null) => void };

const FamilyChip = memo(function FamilyChip({
  family,
  isOn,
  onFamily,
}: FamilyChoice & { isOn: boolean }): ReactElement {
  return (
    <Chip
      role="radio"
      label={family ? FAMILY_NAMES[family] : 'All'}
      aria-checked={isOn}
      isOn={isOn}
      repeats
      onPress={() => onFamily(family)}
    />
  );
});

/** The families that suit the chord. */
export function FamilyChips({
  chord,
  family,
  onFamily,
}: FamilyChoice & { chord: ChordSpec }): ReactElement {
  return (
    <ChipRow role="radiogroup" label="Family">
      {[null, ...familiesOf(chord)].map((own) => (
        <FamilyChip key={own} family={own} isOn={own === family} onFamily={onFamily} />
      ))}
    </ChipRow>
  );
}
