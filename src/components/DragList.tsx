import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItem } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { space } from '../lib/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// In a browser the list's own scroll gesture would take the touch from the drag.
const WEB_PROPS = Platform.select({ web: { enabled: false } });
const HANDLE_STYLE = Platform.select({ web: { touchAction: 'none' } as ViewStyle });
const WEB_HANDLE_PROPS = Platform.select({ web: { delayPressIn: 0 } });
/** A grab that began and ended within one frame would leave the list stuck in its drag. */
const GRAB_MS = 40;
const SETTLE = { duration: 150, dampingRatio: 1 };

type Props<T> = {
  items: T[];
  itemWidth: number;
  /** Kept in view. */
  focusIndex: number;
  renderItem: RenderItem<T>;
  onMove: (from: number, to: number) => void;
};

/** A row of equally wide items that can be dragged by a `DragHandle`. */
export function DragList<T extends { id: string }>({
  items,
  itemWidth,
  focusIndex,
  renderItem,
  onMove,
}: Props<T>): ReactElement {
  const list = useRef<FlatList<T>>(null);
  const [width, setWidth] = useState(0);
  const count = items.length;
  useEffect(() => {
    list.current?.scrollToOffset({
      offset: Math.max(0, (focusIndex + 0.5) * itemWidth - width / 2),
    });
  }, [focusIndex, itemWidth, width, count]);

  return (
    <DraggableFlatList
      ref={list}
      horizontal
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
      onDragEnd={({ from, to }) => onMove(from, to)}
      onContainerLayout={({ layout }) => setWidth(layout.width)}
      initialNumToRender={5}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      animationConfig={SETTLE}
      {...WEB_PROPS}
    />
  );
}

type HandleProps = { onGrab: () => void; onTap: () => void; children: ReactNode };

/** Hidden from screen readers, which get move actions on the item instead. */
export function DragHandle({ onGrab, onTap, children }: HandleProps): ReactElement {
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPress={onTap}
      onLongPress={onGrab}
      delayLongPress={GRAB_MS}
      {...WEB_HANDLE_PROPS}
      style={[styles.handle, HANDLE_STYLE]}
    >
      {children}
      <Icon name="grip" tone="faded" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { paddingLeft: space.xs + 2, paddingRight: 2 },
});
