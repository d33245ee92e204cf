import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { tapFeedback } from '../../lib/device/haptics';
import { layout, size, space, TIGHT_TEXT_SCALE } from '../../lib/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { LiveText } from '../feedback/LiveText';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';
import { useLatest } from '../hooks/useLatest';

const SWIPE_DISTANCE = 40;

/** `index` is -1 when what is shown is not one of the pages. `count` is null until they are counted. */
export type Paging = { index: number; count: number | null; onChange: (index: number) => void };

function turn({ index, count, onChange }: Paging, step: number): void {
  if (index + step < 0 || index + step >= (count ?? Infinity)) return;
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
  const place = `${index < 0 ? '–' : index + 1} / ${count ?? '…'}`;
  const arrow = (step: number, disabled: boolean): ReactElement => (
    <IconButton
      label={`${step < 0 ? 'Previous' : 'Next'} ${noun}`}
      icon={step < 0 ? 'left' : 'right'}
      repeats
      disabled={disabled}
      onPress={() => turn(paging, step)}
    />
  );
  const text = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE, style: styles.count };
  return (
    <View style={styles.pager}>
      {arrow(-1, index <= 0)}
      <Touchable
        aria-label={`Show all ${noun}s. ${place}, ${caption}`}
        onPress={onOpen}
        style={styles.middle}
      >
        <View style={[layout.row, { gap: space.xs }]}>
          {/* The space parts it from the caption, for voice control. */}
          <Text testID="page" {...text}>{`${place} `}</Text>
          <Icon name="grid" tone="accent" size={16} />
        </View>
        <LiveText
          variant="caption"
          tone="muted"
          numberOfLines={2}
          spoken={`${index < 0 ? '' : `${index + 1}, `}${caption}`}
          {...text}
        >
          {caption}
        </LiveText>
      </Touchable>
      {arrow(1, index >= (count ?? Infinity) - 1)}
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
  const onTurn = useLatest((step: number) => turn(paging, step));
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-12, 12])
        .failOffsetY([-24, 24])
        .onEnd(({ translationX }, isComplete) => {
          if (isComplete && Math.abs(translationX) > SWIPE_DISTANCE)
            onTurn(-Math.sign(translationX));
        }),
    [onTurn],
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.header,
    marginHorizontal: -space.s,
  },
  middle: { flex: 1, flexDirection: 'column' },
  count: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
