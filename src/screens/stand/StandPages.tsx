import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { Touchable } from '../../components/controls/Touchable';
import { ChordBox } from '../../components/fretboard/ChordBox';
import { useSize } from '../../components/hooks/useSize';
import { SongLines } from '../../components/song/SongLines';
import { songRows, stretchOf } from '../../components/song/songRows';
import type { StepLook } from '../../components/song/stepLooks';
import { WORD_SIZE } from '../../components/song/wrapWords';
import type { Progression } from '../../lib/model/schema';
import { labelOf } from '../../lib/model/song/chordNames';
import { stepOf } from '../../lib/model/song/timeline';
import { formatShape } from '../../lib/music';
import { useSetting } from '../../lib/state/data';
import { playingIdOf, useSession } from '../../lib/state/session';
import { layout, size, space, themedStyles } from '../../lib/theme';
import { useStandScroll } from './useStandScroll';

/** A stand this wide, and wider than it is tall, has two columns. */
const TWO_COLUMNS = { width: 900, height: 450 };
/** A tap on this top share of the page turns it back. */
const BACK_SHARE = 0.25;

type Props = {
  song: Progression;
  isScrolling: boolean;
  ending: ReactElement;
  onScrolledOut: () => void;
};

export function StandPages({ song, isScrolling, ending, onScrolledOut }: Props): ReactElement {
  const styles = useStyles();
  const { beatsPerBar, scrollSpeed: speed } = song;
  const window = useWindowDimensions();
  const [measured, onLayout] = useSize();
  const { width: whole, height: room } = measured ?? window;
  const columns = whole >= TWO_COLUMNS.width && room >= TWO_COLUMNS.height && whole > room ? 2 : 1;
  const [showsWords, scale] = [useSetting('showsWords'), useSetting('standTextSize') / WORD_SIZE];
  const width = whole / columns - 2 * space.l;
  const rows = useMemo(
    () => songRows(song, { width, scale, showsWords }),
    [song, width, scale, showsWords],
  );
  const { lists, onScroll, turnPage, reveal } = useStandScroll({
    room,
    columns,
    scale,
    speed,
    isScrolling,
    onScrolledOut,
  });

  const [playingId, soundingId, bar] = useSession(
    useShallow(
      (session) =>
        [
          playingIdOf(session),
          session.showing?.soundingId,
          Math.floor((session.showing?.stepBeat ?? 0) / beatsPerBar),
        ] as const,
    ),
  );
  useEffect(
    () => reveal(stretchOf(rows, stepOf(song, playingId), true, bar * beatsPerBar)),
    [song, rows, playingId, bar, beatsPerBar, reveal],
  );

  const [boxedId, setBoxedId] = useState<string | null>(null);
  const boxed = stepOf(song, boxedId);
  const onSelect = useCallback((id: string) => setBoxedId((last) => (last === id ? null : id)), []);
  const lookOf = (id: string): StepLook =>
    id === soundingId ? 'sounding' : id === boxedId ? 'selected' : undefined;
  const { top } = useSafeAreaInsets();

  function tap({ nativeEvent: { pageY } }: GestureResponderEvent): void {
    if (boxed) setBoxedId(null);
    else turnPage(pageY < top + size.header + BACK_SHARE * room ? -1 : 1);
  }

  return (
    <View onLayout={onLayout} style={styles.columns}>
      {lists.map((list, column) => (
        <View key={column} style={[layout.fill, column > 0 && styles.second]}>
          <SongLines
            {...{ rows, scale, list, room, lookOf, onSelect }}
            onScroll={column === 0 ? onScroll : undefined}
            scrollEnabled={column === 0}
            onPressBeside={tap}
            // The second column needs room to go on past the end.
            ListFooterComponent={<View style={{ paddingBottom: column * 2 * room }}>{ending}</View>}
          />
        </View>
      ))}
      {boxed && (
        <Touchable
          testID="stand-box"
          aria-label={`${labelOf(boxed)}, ${formatShape(boxed.voicing?.frets ?? [])}. Close`}
          onPress={() => setBoxedId(null)}
          style={styles.box}
        >
          <ChordBox name={labelOf(boxed)} voicing={boxed.voicing} blank="No voicing" scale={2} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  columns: { flex: 1, flexDirection: 'row' },
  second: { borderLeftWidth: 1, borderColor: color.divider },
  box: {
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
