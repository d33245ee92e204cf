import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransitionBoard } from '../../components/fretboard/TransitionBoard';
import { Notice } from '../../components/Notice';
import { Pager } from '../../components/Pager';
import { Text } from '../../components/Text';
import type { Progression } from '../../lib/model/schema';
import { countLine, describeTransition, fingerLine } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { layout, space } from '../../lib/theme';

type Props = {
  song: Progression;
  position: number;
  onSelect: (stepId: string) => void;
};

/** The change from the selected chord to the next that has a voicing. */
export function TransitionView({ song: { steps, capo }, position, onSelect }: Props): ReactElement {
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
    <>
      <TransitionBoard
        from={from.voicing}
        to={to.voicing}
        description={`${title}. ${fingerLine(transition)}`}
        {...{ transition, leftHanded, capo, paging }}
      />
      <View style={styles.summary}>
        <Text variant="title" style={layout.centred}>
          {countLine(transition)}
        </Text>
        <Text variant="caption" tone="muted" style={layout.centred}>
          {fingerLine(transition)}
        </Text>
      </View>
      <Pager paging={paging} noun="change" caption={title} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 64, justifyContent: 'center', gap: space.xs },
});
