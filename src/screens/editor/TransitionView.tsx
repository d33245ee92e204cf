import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransitionBoard } from '../../components/fretboard/TransitionBoard';
import { TransitionLegend } from '../../components/fretboard/TransitionLegend';
import { Notice } from '../../components/Notice';
import { Pager } from '../../components/Pager';
import { BoardWith } from '../../components/Screen';
import { useRoom } from '../../components/useRoom';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { changeAt, timelineOf } from '../../lib/model/progression/timeline';
import type { Progression, Step } from '../../lib/model/schema';
import { countLine, describeTransition, fingerLine, type Voicing } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { layout, space } from '../../lib/theme';
import { ChangeList } from './ChangeList';

type Voiced = Step & { voicing: Voicing };

const isVoiced = (step?: Step): step is Voiced => !!step?.voicing;

type Props = {
  song: Progression;
  position: number;
  /** What playback goes to next, which a loop can make an earlier chord. */
  coming?: Step;
  onSelect: (stepId: string) => void;
};

/** The change from the selected chord to the next that has a voicing. */
export function TransitionView({ song, position, coming, onSelect }: Props): ReactElement {
  const { steps, capo } = song;
  const leftHanded = useData((data) => data.settings.leftHanded);
  const { isSideways, isCramped } = useRoom();
  const [isListing, setIsListing] = useState(false);
  const voiced = steps.filter(isVoiced);
  if (voiced.length < 2)
    return <Notice title="No change to show" detail="It takes two chords with voicings." />;

  const index = changeAt(timelineOf(song), position);
  const played = [steps[position], coming];
  const [from, to] = played.every(isVoiced) ? played : voiced.slice(index, index + 2);
  const transition = describeTransition(from.voicing, to.voicing);
  const title = `${from.chordName} to ${to.chordName}`;
  const paging = {
    index,
    count: voiced.length - 1,
    onChange: (page: number) => onSelect(voiced[page].id),
  };

  // On a small phone the pager comes before the details, and says the count.
  const lacksRoom = isCramped && !isSideways;
  const pager = (
    <Pager
      paging={paging}
      noun="change"
      caption={lacksRoom ? `${title} · ${countLine(transition)}` : title}
      isBeside={isSideways}
      onOpen={() => setIsListing(true)}
    />
  );

  function jump(page: number): void {
    paging.onChange(page);
    setIsListing(false);
  }

  return (
    <BoardWith
      board={
        <TransitionBoard
          from={from.voicing}
          to={to.voicing}
          description={`${title}. ${fingerLine(transition)}`}
          {...{ transition, leftHanded, capo, paging }}
        />
      }
    >
      {lacksRoom && pager}
      {!lacksRoom && <TransitionLegend />}
      <View style={[styles.summary, isCramped && styles.tight]}>
        {!lacksRoom && (
          <Text
            variant={isCramped ? 'action' : 'title'}
            maxFontSizeMultiplier={1.15}
            style={layout.centred}
          >
            {countLine(transition)}
          </Text>
        )}
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.15} style={layout.centred}>
          {fingerLine(transition)}
        </Text>
      </View>
      {lacksRoom ? <TransitionLegend /> : pager}
      <Sheet title="Changes" visible={isListing} onClose={() => setIsListing(false)}>
        <ChangeList voiced={voiced} onChoose={jump} />
      </Sheet>
    </BoardWith>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 64, justifyContent: 'center', gap: space.xs },
  tight: { minHeight: 0, paddingVertical: space.s },
});
