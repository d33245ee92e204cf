import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { tapFeedback } from '../lib/haptics';
import { layout, MAX_CONTROL_TEXT_SCALE } from '../lib/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { LiveText } from './LiveText';
import { Text } from './Text';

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
  /** Opens all the pages at once. */
  onOpen: () => void;
};

export function Pager({ paging, noun, caption, onOpen }: Props): ReactElement {
  const { index, count } = paging;
  return (
    <View style={styles.pager}>
      <IconButton
        label={`Previous ${noun}`}
        icon="left"
        repeats
        disabled={index <= 0}
        onPress={() => turn(paging, -1)}
        style={styles.arrow}
      />
      <Touchable aria-label={`Show all ${count} ${noun}s`} onPress={onOpen} style={styles.middle}>
        <View style={layout.row}>
          <Text testID="page" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE} style={styles.count}>
            {`${index < 0 ? '–' : index + 1} / ${count}`}
          </Text>
          <Icon name="grid" tone="accent" size={16} />
        </View>
        <LiveText
          spoken={`${index + 1} of ${count}, ${caption}`}
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          style={styles.count}
        >
          {caption}
        </LiveText>
      </Touchable>
      <IconButton
        label={`Next ${noun}`}
        icon="right"
        repeats
        disabled={index >= count - 1}
        onPress={() => turn(paging, 1)}
        style={styles.arrow}
      />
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
  middle: { flex: 1, flexDirection: 'column' },
  count: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
