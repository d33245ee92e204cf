import { useEffect, useRef, type RefObject } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { SongRow } from '../../components/song/songRows';
import { useLatest } from '../../components/hooks/useLatest';
import { clamp } from '../../lib/model/ranges';

/** At speed 5, a line of words with its chords passes in about five seconds, whatever the text size. */
const POINTS_A_SECOND = 1.8;
/** Of a page, how much stays in view after a turn. */
const OVERLAP = 0.15;

type Options = {
  room: number;
  columns: number;
  scale: number;
  speed: number;
  isScrolling: boolean;
  onScrolledOut: () => void;
};

type StandScroll = {
  lists: RefObject<FlatList<SongRow> | null>[];
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  turnPage: (direction: number) => void;
  /** Brings a stretch near the top, unless it is in view. */
  reveal: (stretch: { start: number; length: number }) => void;
};

/** Moves the stand's columns. The second shows what follows the first. `room` is the height of one. */
export function useStandScroll({
  room,
  columns,
  scale,
  speed,
  isScrolling,
  onScrolledOut,
}: Options): StandScroll {
  const [first, second] = [useRef<FlatList<SongRow>>(null), useRef<FlatList<SongRow>>(null)];
  const place = useRef({ offset: 0, end: Infinity });

  const moveTo = useLatest((offset: number, animated: boolean) => {
    first.current?.scrollToOffset({
      offset: clamp(offset, { min: 0, max: place.current.end }),
      animated,
    });
  });
  useEffect(
    () => second.current?.scrollToOffset({ offset: place.current.offset + room, animated: false }),
    [room, columns, second],
  );

  useEffect(() => {
    if (!isScrolling) return undefined;
    let [at, last] = [place.current.offset, Date.now()];
    let frame = requestAnimationFrame(function glide() {
      const now = Date.now();
      // The list rounds its offset, so the exact one is kept here, until the player moves it.
      if (Math.abs(place.current.offset - at) > 12) at = place.current.offset;
      at += ((now - last) / 1000) * POINTS_A_SECOND * speed * scale;
      last = now;
      if (at >= place.current.end) return onScrolledOut();
      if (Math.abs(at - place.current.offset) >= 0.5) moveTo(at, false);
      frame = requestAnimationFrame(glide);
    });
    return () => cancelAnimationFrame(frame);
  }, [isScrolling, speed, scale, moveTo, onScrolledOut]);

  return {
    lists: [first, second].slice(0, columns),
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      place.current = {
        offset: contentOffset.y,
        end: contentSize.height - layoutMeasurement.height,
      };
      second.current?.scrollToOffset({ offset: contentOffset.y + room, animated: false });
    },
    turnPage: useLatest((direction) =>
      moveTo(place.current.offset + direction * room * (columns - OVERLAP), !isScrolling),
    ),
    reveal: useLatest(({ start, length }) => {
      const { offset } = place.current;
      if (start >= 0 && (start < offset || start + length > offset + room * columns))
        moveTo(start - Math.min(room * OVERLAP, Math.max(0, room - length)), true);
    }),
  };
}
