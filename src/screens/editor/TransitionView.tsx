import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransitionBoard } from '../../components/fretboard/TransitionBoard';
import { Notice } from '../../components/Notice';
import { Pager } from '../../components/Pager';
import { Text } from '../../components/Text';
import type { Step } from '../../lib/model/progressions';
import { countLine, describeTransition, fingerLine } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { space } from '../../lib/theme';

type Props = {
  steps: Step[];
  position: number;
  onSelect: (stepId: string) => void;
  reservedHeight: number;
};

/** The change from the selected chord to the next that has a voicing. */
export function TransitionView({ steps, position, onSelect, reservedHeight }: Props): ReactElement {
  const leftHanded = useData((data) => data.settings.leftHanded);
  const voiced = steps.flatMap(({ chordName, voicing }, at) =>
    voicing ? [{ chordName, voicing, at }] : [],
  );
  const starts = voiced.slice(0, -1);
  if (starts.length === 0)
    return <Notice title="No change to show" detail="It takes two chords with voicings." />;

  const index = Math.max(0, starts.filter(({ at }) => at <= position).length - 1);
  const [from, to] = voiced.slice(index);
  const transition = describeTransition(from.voicing, to.voicing);
  const title = `${from.chordName} to ${to.chordName}`;
  const paging = {
    index,
    count: starts.length,
    onChange: (page: number) => onSelect(steps[starts[page].at].id),
  };

  return (
    <View>
      <TransitionBoard
        from={from.voicing}
        to={to.voicing}
        description={`${title}. ${fingerLine(transition)}`}
        {...{ transition, leftHanded, reservedHeight, paging }}
      />
      <View style={styles.summary}>
        <Text variant="title" style={styles.centred}>
          {countLine(transition)}
        </Text>
        <Text variant="caption" tone="faded" style={styles.centred}>
          {fingerLine(transition)}
        </Text>
      </View>
      <Pager paging={paging} noun="change" caption={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 64, justifyContent: 'center', gap: space.xs },
  centred: { textAlign: 'center' },
});
