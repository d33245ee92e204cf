import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type Following<Item> = {
  list: RefObject<FlatList<Item> | null>;
  offset: RefObject<number>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/**
 * Scrolls a list to a stretch of it whenever that stretch changes and is out of view. It lands a
 * third of the way along, since what comes next matters more than what has gone.
 */
export function useFollow<Item>(
  { start, length }: { start: number; length: number },
  viewLength: number,
  isPaused = false,
): Following<Item> {
  const list = useRef<FlatList<Item>>(null);
  const offset = useRef(0);
  const followed = useRef(-1);
  useEffect(() => {
    if (isPaused || viewLength === 0 || start < 0 || followed.current === start) return;
    followed.current = start;
    if (start >= offset.current && start + length <= offset.current + viewLength) return;
    list.current?.scrollToOffset({
      offset: Math.max(0, start - Math.max(0, viewLength - length) / 3),
      animated: Math.abs(start - offset.current) < 2 * viewLength,
    });
  }, [start, length, viewLength, isPaused]);
  return {
    list,
    offset,
    onScroll({ nativeEvent: { contentOffset } }) {
      offset.current = contentOffset.x + contentOffset.y;
    },
  };
}
