import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pager, type Paging } from '../../../components/controls/Pager';
import { Notice } from '../../../components/feedback/Notice';
import { TransitionBoard } from '../../../components/fretboard/TransitionBoard';
import type { Cursor } from '../../../components/song/useSong';
import { Text } from '../../../components/text/Text';
import type { Progression } from '../../../lib/model/schema';
import { changeAt, changesOf } from '../../../lib/model/song/timeline';
import { soundingName } from '../../../lib/model/song/tops';
import {
  countLine,
  describeTransition,
  fingerLine,
  stepsOf,
  topOf,
  type Step,
  type Transition,
  type Voicing,
} from '../../../lib/music';
import { selectStep } from '../../../lib/state/session';
import { TIGHT_TEXT_SCALE } from '../../../lib/theme';
import { dotted } from '../../../lib/wording';
import { StepCards } from '../step/StepCards';

type Props = { song: Progression; cursor: Cursor };

type ShownChange = {
  from: Voicing;
  to: Voicing;
  title: string;
  topLine: string;
  transition: Transition;
  paging: Paging;
};

/** "Top line: B4 down to A4" */
function topLineOf({ pitches, capo }: Progression, ...steps: Step[]): string {
  const tops = steps.map(({ voicing }) => topOf(voicing!, pitches));
  const [from, to] = steps.map((step, at) => soundingName(step.chordName!, tops[at], capo));
  const move = tops[0] === tops[1] ? 'stays' : `${tops[1] > tops[0] ? 'up' : 'down'} to ${to}`;
  return `Top line: ${from} ${move}`;
}

/** The change that comes next from the step on the board, or the one that is being played. */
function shownChange({ song, cursor: { position, coming } }: Props): ShownChange | null {
  const steps = stepsOf(song);
  const changes = changesOf(song);
  const index = changeAt(song, position);
  const change = changes.at(index);
  if (!change) return null;
  const [from, to] =
    steps[position].voicing && coming?.voicing
      ? [steps[position], coming]
      : [steps[change.from], steps[change.to]];
  return {
    from: from.voicing!,
    to: to.voicing!,
    title: `${from.chordName} to ${to.chordName}`,
    topLine: topLineOf(song, from, to),
    transition: describeTransition(from.voicing!, to.voicing!),
    paging: {
      index,
      count: changes.length,
      onChange: (page) => selectStep(steps[changes[page].from].id),
    },
  };
}

export function ChangeBoard(props: Props): ReactElement {
  const shown = shownChange(props);
  return (
    <>
      <StepCards {...props} />
      {shown ? (
        <TransitionBoard
          {...shown}
          description={`${shown.title}. ${fingerLine(shown.transition)}`}
          capo={props.song.capo}
        />
      ) : (
        <Notice title="No change to show" detail="It takes two different shapes." />
      )}
    </>
  );
}

export function ChangePager({
  onOpen,
  ...props
}: Props & { onOpen: () => void }): ReactElement | null {
  const shown = shownChange(props);
  return (
    shown && (
      <>
        <Pager
          paging={shown.paging}
          noun="change"
          caption={dotted(shown.title, countLine(shown.transition))}
          onOpen={onOpen}
        />
        <Text
          variant="caption"
          tone="accent"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.top}
        >
          {shown.topLine}
        </Text>
        <Text variant="action" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.fingers}>
          {fingerLine(shown.transition)}
        </Text>
      </>
    )
  );
}

// Two lines' room, so that the board keeps its size from one change to the next.
const styles = StyleSheet.create({
  top: { textAlign: 'center' },
  fingers: { minHeight: 36, lineHeight: 18, textAlign: 'center' },
});
