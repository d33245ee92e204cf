import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, FlatList, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDrag } from './useDrag';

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
  const list = useRef<FlatList<T>>(null);
  const offset = useRef(0);
  const [width, setWidth] = useState(0);
  const count = items.length;
  const { drag, gesture, left } = useDrag({ list, offset, width, itemWidth, count, onMove });

  const isDragging = !!drag;
  const focused = useRef(-1);
  useEffect(() => {
    if (isDragging || width === 0 || focused.current === focusIndex) return;
    focused.current = focusIndex;
    const start = focusIndex * itemWidth;
    if (start >= offset.current && start + itemWidth <= offset.current + width) return;
    const isNear = Math.abs(start - offset.current) < 2 * width;
    list.current?.scrollToOffset({
      offset: Math.max(0, start - (width - itemWidth) / 2),
      animated: isNear,
    });
  }, [focusIndex, itemWidth, width, isDragging]);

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
      <View collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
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
          onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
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
