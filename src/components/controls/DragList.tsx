import { useState, type ReactElement } from 'react';
import { Animated, FlatList, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../lib/theme';
import { useFollow } from '../hooks/useFollow';
import { useSize } from '../hooks/useSize';
import { byId } from '../layout/listKeys';
import { useDrag } from './useDrag';

type Props<T> = {
  items: T[];
  itemSize: number;
  /** A column, which fills its room. Otherwise it is a row. */
  isVertical?: boolean;
  /** Scrolled into view when it changes. */
  focusIndex: number;
  renderItem: (item: T, index: number, isDragged: boolean) => ReactElement;
  onMove: (from: number, to: number) => void;
};

/** A line of items of one size. A swipe scrolls it, and a hold lifts an item to be dragged. */
export function DragList<T extends { id: string }>(props: Props<T>): ReactElement {
  const { items, itemSize, isVertical = false, focusIndex, renderItem, onMove } = props;
  const [size, onLayout] = useSize();
  const room = (isVertical ? size?.height : size?.width) ?? 0;
  const count = items.length;
  const [isHeld, setIsHeld] = useState(false);
  const { list, offset, onScroll } = useFollow<T>(
    // With the next item, since a change of chord is between two.
    { start: focusIndex * itemSize, length: 2 * itemSize },
    room,
    { isPaused: isHeld, viewKey: room },
  );
  const { drag, gesture, lifted } = useDrag({
    list,
    offset,
    room,
    isVertical,
    itemSize,
    count,
    onMove,
  });

  const moved = <By,>(by: By): { translateY: By } | { translateX: By } =>
    isVertical ? { translateY: by } : { translateX: by };

  if (isHeld !== !!drag) setIsHeld(!!drag);

  // Items slide aside, and the held one stays mounted: a browser ends a touch whose element moves or goes.
  function makeWay(index: number): ViewStyle | undefined {
    if (!drag) return undefined;
    const { from, to } = drag;
    if (index === from) return { opacity: 0 };
    const isPassed = index >= Math.min(from, to) && index <= Math.max(from, to);
    return isPassed ? { transform: [moved(Math.sign(from - to) * itemSize)] } : undefined;
  }
  const screensDragged = drag ? Math.floor((Math.abs(drag.to - drag.from) * itemSize) / room) : 0;

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} onLayout={onLayout} style={isVertical && layout.fill}>
        <FlatList
          ref={list}
          testID="cards"
          horizontal={!isVertical}
          data={items}
          keyExtractor={byId}
          renderItem={({ item, index }) => (
            <View style={makeWay(index)}>{renderItem(item, index, false)}</View>
          )}
          getItemLayout={(_, index) => ({ index, length: itemSize, offset: index * itemSize })}
          contentContainerStyle={{ [isVertical ? 'height' : 'width']: count * itemSize }}
          onScroll={onScroll}
          scrollEventThrottle={16}
          initialNumToRender={isVertical ? 10 : 5}
          windowSize={3 + 2 * screensDragged}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        />
        {drag && items[drag.from] && (
          <Animated.View
            aria-hidden
            style={[isVertical ? styles.liftedRow : styles.lifted, { transform: [moved(lifted)] }]}
          >
            {renderItem(items[drag.from], drag.to, true)}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  liftedRow: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  lifted: { position: 'absolute', top: -4, pointerEvents: 'none' },
});
