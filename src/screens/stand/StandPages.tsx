import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  Animated,
  Easing,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../../components/controls/Touchable';
import { ChordBox } from '../../components/fretboard/ChordBox';
import { useLatest } from '../../components/hooks/useLatest';
import { useSize } from '../../components/hooks/useSize';
import { markerOf, shapeMarks } from '../../components/song/shapeMarks';
import { SongLine } from '../../components/song/SongLines';
import { songRows } from '../../components/song/songRows';
import type { StepLook } from '../../components/song/stepLooks';
import { WORD_SIZE } from '../../components/song/wrapWords';
import { useTextScale } from '../../components/text/textWidth';
import { useTypeface } from '../../components/text/useTypeface';
import type { Progression } from '../../lib/model/schema';
import { labelOf } from '../../lib/model/song/chordNames';
import { notesUnderKey } from '../../lib/model/song/movedNotes';
import { shapeKey } from '../../lib/model/song/shapes';
import { stepOf } from '../../lib/model/song/timeline';
import { formatShape } from '../../lib/music';
import { useSetting } from '../../lib/state/data';
import { useSession } from '../../lib/state/session';
import { layout, size, space, themedStyles } from '../../lib/theme';
import { pageFrom, turned } from './paging';
import { ENDING, standRows } from './standRows';
import { useStandPlace } from './useStandPlace';

/** A stand this wide, and wider than it is tall, has two columns. */
const TWO_COLUMNS = { width: 900, height: 450 };
/** A tap on this top share of the page turns it back. */
const BACK_SHARE = 0.25;
/** A finger that moves this far up or down is swiping. */
const SWIPE = 30;
/** At speed 5, a line of words with its chords passes in about five seconds, whatever the text size. */
const POINTS_A_SECOND = 1.8;
/** Holds the Next button at its tallest, which is four lines. */
const ENDING_HEIGHT = 96;

type Props = {
  song: Progression;
  isScrolling: boolean;
  /** The directions of the pedal's presses that have yet to turn a page. */
  presses: number[];
  onPressTaken: () => void;
  opensAtEnd: boolean;
  ending: ReactElement | null;
  onScrolledOut: () => void;
  /** The pedal was pressed with no page left that way. */
  onPast: (direction: number) => void;
};

/** Draws one page of whole lines. It has no scroll view, which on iOS would take taps while it moved. */
export function StandPages({
  song,
  isScrolling,
  presses,
  onPressTaken,
  opensAtEnd,
  ending,
  onScrolledOut,
  onPast,
}: Props): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [measured, onLayout] = useSize();
  const { width: whole, height: room } = measured ?? window;
  const columns = whole >= TWO_COLUMNS.width && room >= TWO_COLUMNS.height && whole > room ? 2 : 1;
  const [showsWords, scale] = [useSetting('showsWords'), useSetting('standTextSize') / WORD_SIZE];
  const { breadth } = useTypeface();
  const width = whole / columns - 2 * space.l;
  const endingHeight = useTextScale() * (ending ? ENDING_HEIGHT : 0);
  const marks = useMemo(() => shapeMarks(song), [song]);
  const laidOut = useMemo(
    () =>
      songRows(
        { ...song, notes: notesUnderKey(song) },
        { width, scale, breadth, showsWords, markOf: markerOf(song, marks) },
      ),
    [song, marks, width, scale, breadth, showsWords],
  );
  const pages = useMemo(
    () => ({ rows: standRows(laidOut, room, endingHeight), room, columns }),
    [laidOut, room, columns, endingHeight],
  );
  const { rows } = pages;
  const [start, moveTo] = useStandPlace(song, pages, opensAtEnd);
  const edges = pageFrom(pages, start);
  const isLast = edges[columns] === rows.length;

  // Scroll passes a row at a time. One column glides there, and two step, so that neither cuts a line.
  const [offset] = useState(() => new Animated.Value(0));
  const glides = isScrolling && columns === 1;
  const { top: from, height: distance } = rows[start];
  const duration = (1000 * distance) / (POINTS_A_SECOND * song.scrollSpeed * scale);
  useLayoutEffect(() => {
    if (!isScrolling) return undefined;
    if (isLast) return onScrolledOut();
    offset.setValue(-from);
    const glide = Animated.timing(offset, {
      toValue: -from - distance,
      duration,
      easing: Easing.linear,
      useNativeDriver: false,
      isInteraction: false,
    });
    glide.start(({ finished }) => finished && moveTo(start + 1));
    return () => glide.stop();
  }, [isScrolling, isLast, start, from, distance, duration, offset, moveTo, onScrolledOut]);

  const soundingId = useSession(({ showing }) => showing?.soundingId);
  const [boxedId, setBoxedId] = useState<string | null>(null);
  const boxed = stepOf(song, boxedId);
  const boxName = boxed && labelOf(boxed) + (marks.get(shapeKey(boxed)) ?? '');
  const onSelect = useLatest((id: string) => setBoxedId(id === boxedId ? null : id));
  const lookOf = (id: string): StepLook =>
    id === soundingId ? 'sounding' : id === boxedId ? 'selected' : undefined;
  const { top } = useSafeAreaInsets();

  function turn(direction: number): boolean {
    const to = turned(pages, start, direction);
    setBoxedId(null);
    if (to !== null) moveTo(to);
    return to !== null;
  }
  const takePress = useLatest((direction: number) => {
    onPressTaken();
    if (!turn(direction)) onPast(direction);
  });
  // Until it is measured, the page is taken to be the whole window, and a turn would skip lines.
  const isMeasured = !!measured;
  useLayoutEffect(() => {
    if (isMeasured && presses.length > 0) takePress(presses[0]);
  }, [isMeasured, presses, takePress]);

  const touch = useRef({ y: 0, hasSwiped: false });
  function swipe({ nativeEvent: { touches } }: GestureResponderEvent): void {
    const moved = touch.current.y - touches[0].pageY;
    if (touch.current.hasSwiped || Math.abs(moved) < SWIPE) return;
    touch.current.hasSwiped = true;
    turn(moved);
  }
  function tap(direction: number): void {
    if (touch.current.hasSwiped) touch.current.hasSwiped = false;
    else if (boxed) setBoxedId(null);
    else turn(direction);
  }

  return (
    <View
      onLayout={onLayout}
      onTouchStart={({ nativeEvent: { touches } }) => {
        touch.current = { y: touches[0].pageY, hasSwiped: false };
      }}
      onTouchMove={swipe}
      style={styles.page}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={({ nativeEvent: { pageY } }) =>
          tap(pageY < top + size.header + BACK_SHARE * room ? -1 : 1)
        }
        style={[StyleSheet.absoluteFill, styles.columns]}
      >
        {edges.slice(0, columns).map((first, column) => {
          const end = glides
            ? rows.findLastIndex((row) => row.top < from + distance + room) + 1
            : edges[column + 1];
          const above = glides ? from : 0;
          return (
            <View key={column} testID="chart" style={[layout.fill, column > 0 && styles.second]}>
              <Animated.View
                style={[
                  styles.lines,
                  { top: above, transform: [{ translateY: glides ? offset : 0 }] },
                ]}
              >
                {rows.slice(first, end).map((row) =>
                  row.key === ENDING ? (
                    <View key={row.key} style={[styles.ending, { height: row.height }]}>
                      {ending}
                    </View>
                  ) : (
                    <SongLine
                      key={row.key}
                      {...{ row, lookOf, onSelect }}
                      scale={scale * row.shrink}
                      chordsOnly
                    />
                  ),
                )}
              </Animated.View>
            </View>
          );
        })}
      </Pressable>
      {/* For a screen reader. A finger lands on the page that covers them. */}
      <Pressable
        role="button"
        testID="stand-turn"
        aria-label="Previous page"
        onPress={() => turn(-1)}
        style={{ flex: BACK_SHARE }}
      />
      <Pressable
        role="button"
        testID="stand-turn"
        aria-label="Next page"
        onPress={() => turn(1)}
        style={{ flex: 1 - BACK_SHARE }}
      />
      {boxed && (
        <Touchable
          testID="stand-box"
          aria-label={`${boxName}, ${formatShape(boxed.voicing?.frets ?? [])}. Close`}
          onPress={() => setBoxedId(null)}
          style={styles.box}
        >
          <ChordBox name={boxName} voicing={boxed.voicing} blank="No voicing" scale={2} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  // Without `touchAction`, a browser takes a swipe to the right for Back.
  page: { flex: 1, overflow: 'hidden', touchAction: 'pinch-zoom' },
  columns: { zIndex: 1, flexDirection: 'row', outlineWidth: 0 },
  lines: { paddingHorizontal: space.l },
  ending: { justifyContent: 'center' },
  second: { borderLeftWidth: 1, borderColor: color.divider },
  box: {
    zIndex: 1,
    position: 'absolute',
    bottom: space.s,
    right: space.s,
    padding: space.s,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: color.outline,
    backgroundColor: color.surface,
  },
}));
