import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type Following<Item> = {
  list: RefObject<FlatList<Item> | null>;
  offset: RefObject<number>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/**
 * Scrolls a list to a stretch of it whenever that stretch changes and is out of view. It lands a
 * third of the way along, since what comes next matters more than what has gone. A new `viewKey`
 * says that the view was rearranged, as by turning the phone.
 */
export function useFollow<Item>(
  { start, length }: { start: number; length: number },
  viewLength: number,
  { isPaused = false, viewKey = 0 } = {},
): Following<Item> {
  const list = useRef<FlatList<Item>>(null);
  const offset = useRef(0);
  const followed = useRef('');
  const aim = `${start} ${viewKey}`;
  useEffect(() => {
    if (isPaused || viewLength === 0 || start < 0 || followed.current === aim) return;
    followed.current = aim;
    if (start >= offset.current && start + length <= offset.current + viewLength) return;
    list.current?.scrollToOffset({
      offset: Math.max(0, start - Math.max(0, viewLength - length) / 3),
      animated: Math.abs(start - offset.current) < 2 * viewLength,
    });
  }, [aim, start, length, viewLength, isPaused]);
  return {
    list,
    offset,
    onScroll({ nativeEvent: { contentOffset } }) {
      offset.current = contentOffset.x + contentOffset.y;
    },
  };
}
