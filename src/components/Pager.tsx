import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { tapFeedback } from '../lib/haptics';
import { layout, MAX_CONTROL_TEXT_SCALE, space } from '../lib/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { LiveText } from './LiveText';
import { Text } from './Text';
import { useRoom } from './useRoom';

const SWIPE_DISTANCE = 40;

/** `index` is -1 when what is shown is not one of the pages. */
export type Paging = { index: number; count: number; onChange: (index: number) => void };

function turn({ index, count, onChange }: Paging, step: number): void {
  if (index + step < 0 || index + step >= count) return;
  tapFeedback();
  onChange(index + step);
}

type Props = {
  paging: Paging;
  noun: string;
  caption: string;
  /** For the column beside a board, where the caption goes below. */
  isBeside?: boolean;
  /** Opens all the pages at once. */
  onOpen: () => void;
};

export function Pager({ paging, noun, caption, isBeside, onOpen }: Props): ReactElement {
  const { index, count } = paging;
  const { isCramped } = useRoom();
  const place = `${index < 0 ? '–' : index + 1} / ${count}`;
  const captionText = (
    <LiveText
      spoken={`${index + 1} of ${count}, ${caption}`}
      variant="caption"
      tone="muted"
      numberOfLines={isBeside ? 3 : 2}
      maxFontSizeMultiplier={isCramped ? 1 : MAX_CONTROL_TEXT_SCALE}
      style={[styles.count, isBeside && styles.below]}
    >
      {caption}
    </LiveText>
  );
  const arrow = (step: number): ReactElement => (
    <IconButton
      label={`${step < 0 ? 'Previous' : 'Next'} ${noun}`}
      icon={step < 0 ? 'left' : 'right'}
      repeats
      disabled={step < 0 ? index <= 0 : index >= count - 1}
      onPress={() => turn(paging, step)}
      style={!isBeside && styles.arrow}
    />
  );
  return (
    <View>
      <View style={styles.pager}>
        {arrow(-1)}
        <Touchable
          aria-label={`Show all ${count} ${noun}s. ${place}, ${caption}`}
          onPress={onOpen}
          style={styles.middle}
        >
          <View style={[layout.row, { gap: space.xs }]}>
            <Text
              testID="page"
              maxFontSizeMultiplier={isCramped ? 1 : MAX_CONTROL_TEXT_SCALE}
              style={styles.count}
            >
              {/* The space parts it from the caption, for voice control. */}
              {`${place} `}
            </Text>
            <Icon name="grid" tone="accent" size={16} />
          </View>
          {!isBeside && captionText}
        </Touchable>
        {arrow(1)}
      </View>
      {isBeside && captionText}
    </View>
  );
}

/** Turns the page on a sideways swipe, and leaves vertical ones to the scroll view. */
export function SwipeToPage({
  paging,
  children,
}: {
  paging: Paging;
  children: ReactNode;
}): ReactElement {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-24, 24])
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && Math.abs(translationX) > SWIPE_DISTANCE)
        turn(paging, -Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  arrow: { minWidth: 52, minHeight: 52 },
  below: { minHeight: 46 },
  middle: { flex: 1, flexDirection: 'column' },
  count: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
