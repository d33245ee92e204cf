import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransitionBoard } from '../../components/fretboard/TransitionBoard';
import { TransitionLegend } from '../../components/fretboard/TransitionLegend';
import { Notice } from '../../components/Notice';
import { Pager } from '../../components/Pager';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Progression } from '../../lib/model/schema';
import { countLine, describeTransition, fingerLine } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { layout, space } from '../../lib/theme';
import { ChangeList } from './ChangeList';

type Props = {
  song: Progression;
  position: number;
  onSelect: (stepId: string) => void;
};

/** The change from the selected chord to the next that has a voicing. */
export function TransitionView({ song: { steps, capo }, position, onSelect }: Props): ReactElement {
  const leftHanded = useData((data) => data.settings.leftHanded);
  const [isListing, setIsListing] = useState(false);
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

  function jump(page: number): void {
    paging.onChange(page);
    setIsListing(false);
  }

  return (
    <>
      <TransitionBoard
        from={from.voicing}
        to={to.voicing}
        description={`${title}. ${fingerLine(transition)}`}
        {...{ transition, leftHanded, capo, paging }}
      />
      <TransitionLegend />
      <View style={styles.summary}>
        <Text variant="title" style={layout.centred}>
          {countLine(transition)}
        </Text>
        <Text variant="caption" tone="muted" style={layout.centred}>
          {fingerLine(transition)}
        </Text>
      </View>
      <Pager paging={paging} noun="change" caption={title} onOpen={() => setIsListing(true)} />
      <Sheet title="Changes" visible={isListing} onClose={() => setIsListing(false)}>
        <ChangeList voiced={voiced} onChoose={jump} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 64, justifyContent: 'center', gap: space.xs },
});
