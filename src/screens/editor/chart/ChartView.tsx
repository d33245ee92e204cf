import { useCallback, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRoom } from '../../../components/useRoom';
import { isMisnamed } from '../../../lib/model/progression/steps';
import type { Progression, Step } from '../../../lib/model/schema';
import { layout } from '../../../lib/theme';
import { Bars } from './Bars';
import { ShapeBoxes } from './ShapeBoxes';

type Props = {
  song: Progression;
  step: Step;
  soundingId: string | null;
  comingId: string | null;
  onSelect: (id: string, beat: number) => void;
  onOpen: (id: string) => void;
};

/** The song's chord boxes over its bars. */
export function ChartView({
  song: { steps, beatsPerBar, pitches },
  step,
  soundingId,
  comingId,
  onSelect,
  onOpen,
}: Props): ReactElement {
  const isFaulty = useCallback(
    (own: Step) => isMisnamed(own, pitches) || (own.chordName !== null && !own.voicing),
    [pitches],
  );
  // After an edit the bars are drawn first.
  const boxes = { steps: useDeferredValue(steps), step: useDeferredValue(step), comingId, onOpen };
  return (
    <View style={[layout.fill, useRoom().isSideways && { flexDirection: 'row' }]}>
      <ShapeBoxes {...boxes} />
      <Bars
        {...{ steps, beatsPerBar, soundingId, onSelect }}
        selectedId={step.id}
        isFaulty={isFaulty}
      />
    </View>
  );
}
