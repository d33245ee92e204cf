import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Animated, Platform, type FlatList } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { tapFeedback } from '../../lib/device/haptics';
import { clamp } from '../../lib/model/ranges';

const HOLD_MS = 300;
/** A finger this near an end of the row scrolls it. */
const EDGE = 24;
const SCROLL = { everyMs: 30, step: 14 };

type Drag = { from: number; to: number };

type Row = {
  list: RefObject<Pick<FlatList, 'scrollToOffset' | 'getScrollableNode'> | null>;
  offset: RefObject<number>;
  room: number;
  isVertical: boolean;
  itemSize: number;
  count: number;
  onMove: (from: number, to: number) => void;
};

/** Follows a held item of a `DragList`. `lifted` is where to draw it. */
export function useDrag({ list, offset, room, isVertical, itemSize, count, onMove }: Row): {
  drag: Drag | null;
  gesture: PanGesture;
  lifted: Animated.Value;
} {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [lifted] = useState(() => new Animated.Value(0));
  // Gesture events can outrun rendering, so they keep their own record.
  const touch = useRef<(Drag & { along: number; inset: number }) | null>(null);

  function follow(along: number): void {
    const held = touch.current;
    if (!held) return;
    const place = Math.round((offset.current + along - held.inset) / itemSize);
    const to = clamp(place, { min: 0, max: count - 1 });
    if (to !== held.to) setDrag({ from: held.from, to });
    touch.current = { ...held, to, along };
    lifted.setValue(along - held.inset);
  }

  function lift(along: number): void {
    const from = Math.floor((offset.current + along) / itemSize);
    if (from >= count) return;
    touch.current = { from, to: -1, along, inset: offset.current + along - from * itemSize };
    tapFeedback();
    follow(along);
  }

  function drop(_: unknown, isComplete: boolean): void {
    if (touch.current && isComplete) onMove(touch.current.from, touch.current.to);
    touch.current = null;
    setDrag(null);
  }

  const scrollAtEdge = useEffectEvent(() => {
    const along = touch.current?.along ?? EDGE;
    const direction = along < EDGE ? -1 : along > room - EDGE ? 1 : 0;
    if (direction) {
      const next = Math.max(0, offset.current + direction * SCROLL.step);
      const end = Math.max(0, count * itemSize - room);
      list.current?.scrollToOffset({ offset: Math.min(next, end), animated: false });
    }
    follow(along);
  });
  const isDragging = !!drag;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(scrollAtEdge, SCROLL.everyMs);
    return () => clearInterval(timer);
  }, [isDragging]);

  // A browser would start to scroll, and take the touch, unless each of its moves is refused.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const node: HTMLElement = list.current?.getScrollableNode();
    const refuse = (event: Event): unknown => touch.current && event.preventDefault();
    node.addEventListener('touchmove', refuse, { passive: false });
    return () => node.removeEventListener('touchmove', refuse);
  }, [list]);

  /* eslint-disable react-hooks/refs -- the builder only stores these callbacks */
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x, y }) => lift(isVertical ? y : x))
    .onUpdate(({ x, y }) => follow(isVertical ? y : x))
    .onFinalize(drop);
  /* eslint-enable react-hooks/refs */
  return { drag, gesture, lifted };
}
