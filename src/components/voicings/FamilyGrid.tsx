import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { familiesOf, type Family, type Filters } from '../../lib/music';
import { ChipChoice } from '../controls/Chip';
import { dialogWidth } from '../layout/Dialog';
import { VoicingGrid, type GridProps } from './VoicingGrid';

export const FAMILY_NAMES: Record<Family, string> = {
  open: 'Open',
  easy: 'Easy',
  movable: 'Movable',
  triad: 'Triads',
  shell: 'Shells',
  drop2: 'Drop 2',
  drop3: 'Drop 3',
};

type Props = GridProps & {
  limits: Partial<Filters>;
  family: Family | null;
  onFamily: (family: Family | null) => void;
};

/** The grid, under the families that have a member within the limits. */
export function FamilyGrid({ limits, family, onFamily, ...grid }: Props): ReactElement {
  const { chord, pitches } = grid;
  const { width, height } = useWindowDimensions();
  const families = useMemo(() => familiesOf(chord, pitches, limits), [chord, pitches, limits]);
  return (
    <>
      <ChipChoice
        label="Family"
        options={[null, ...new Set([...families, ...(family ? [family] : [])])]}
        value={family}
        describe={(option) => (option ? FAMILY_NAMES[option] : 'All')}
        onChange={onFamily}
      />
      {/* A fixed height keeps the chips still. */}
      <View style={{ height: 0.6 * height, flexShrink: 1 }}>
        <VoicingGrid {...grid} likelyWidth={dialogWidth(width)} />
      </View>
    </>
  );
}
