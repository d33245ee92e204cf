import { useState, type ReactElement } from 'react';
import { Animated, FlatList, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDrag } from './useDrag';
import { useFollow } from './useFollow';
import { useSize } from './useSize';

type Props<T> = {
  items: T[];
  itemWidth: number;
  /** Scrolled into view when it changes. */
  focusIndex: number;
  renderItem: (item: T, index: number, isDragged: boolean) => ReactElement;
  onMove: (from: number, to: number) => void;
};

/** A row of equally wide items. A swipe scrolls it, and a hold lifts an item to be dragged. */
export function DragList<T extends { id: string }>(props: Props<T>): ReactElement {
  const { items, itemWidth, focusIndex, renderItem, onMove } = props;
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const count = items.length;
  const [isHeld, setIsHeld] = useState(false);
  const { list, offset, onScroll } = useFollow<T>(
    { start: focusIndex * itemWidth, length: itemWidth },
    width,
    { isPaused: isHeld, viewKey: width },
  );
  const { drag, gesture, left } = useDrag({ list, offset, width, itemWidth, count, onMove });

  if (isHeld !== !!drag) setIsHeld(!!drag);

  // Items slide aside, and the held one stays mounted: a browser ends a touch whose element moves or goes.
  function makeWay(index: number): ViewStyle | undefined {
    if (!drag) return undefined;
    const { from, to } = drag;
    if (index === from) return { opacity: 0 };
    const isPassed = index >= Math.min(from, to) && index <= Math.max(from, to);
    return isPassed ? { transform: [{ translateX: Math.sign(from - to) * itemWidth }] } : undefined;
  }
  const screensDragged = drag ? Math.floor((Math.abs(drag.to - drag.from) * itemWidth) / width) : 0;

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} onLayout={onLayout}>
        <FlatList
          ref={list}
          testID="cards"
          horizontal
          data={items}
          renderItem={({ item, index }) => (
            <View style={makeWay(index)}>{renderItem(item, index, false)}</View>
          )}
          getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
          contentContainerStyle={{ width: count * itemWidth }}
          onScroll={onScroll}
          scrollEventThrottle={16}
          initialNumToRender={5}
          windowSize={3 + 2 * screensDragged}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        />
        {drag && items[drag.from] && (
          <Animated.View aria-hidden style={[styles.lifted, { transform: [{ translateX: left }] }]}>
            {renderItem(items[drag.from], drag.to, true)}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute', top: -4, pointerEvents: 'none' },
});
