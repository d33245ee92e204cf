import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabelMode } from '../../lib/model/settings';
import type { ChordSpec } from '../../lib/music';
import { space } from '../../lib/theme';
import { SwipeToPage, type Paging } from '../Pager';
import { Board, dotRadius } from './Board';
import { Dots } from './Dots';
import { neckGeometry, windowAround, windowFor } from './geometry';
import { GhostMap } from './GhostMap';
import { describeMarks, markShape, type Shape } from './marks';
import { NeckStrip } from './NeckStrip';
import { TapGrid } from './TapGrid';
import { useBoardSize } from './useBoardSize';

type Props = {
  pitches: readonly number[];
  leftHanded: boolean;
  maxFret: number;
  /** Null draws no marks. */
  shape: Shape | null;
  chord: ChordSpec | null;
  labelMode: LabelMode;
  showGhosts?: boolean;
  /** The height that the rest of the screen needs. */
  reservedHeight?: number;
  paging?: Paging;
  /** Makes the board an input. Its window then stays put instead of following the shape. */
  onPressFret?: (string: number, fret: number) => void;
};

/** A window of about seven frets over a strip of the whole neck. */
export function Fretboard(props: Props): ReactElement {
  const { pitches, leftHanded, shape, chord, labelMode, onPressFret } = props;
  const strings = pitches.length;
  const { width, gutter, stringGap, minFrets } = useBoardSize(strings, props.reservedHeight ?? 0);
  const followed = onPressFret ? null : shape;
  // A stored voicing may lie beyond a neck that was shortened since.
  const lastFret = Math.max(props.maxFret, ...(shape?.frets ?? []).map((fret) => fret ?? 0));
  const { firstFret: ownFirstFret, fretCount } = windowFor(
    followed?.frets ?? [],
    minFrets,
    lastFret,
  );

  const [moved, setMoved] = useState<{ from: Shape | null; centre: number }>();
  if (moved && moved.from !== followed) setMoved(undefined);
  const firstFret = moved ? windowAround(moved.centre, fretCount, lastFret) : ownFirstFret;

  const geometry = useMemo(
    () => neckGeometry({ width, gutter, strings, stringGap, firstFret, fretCount, leftHanded }),
    [width, gutter, strings, stringGap, firstFret, fretCount, leftHanded],
  );
  const marks = shape ? markShape(shape, pitches, chord, labelMode) : [];
  const ghostChord = props.showGhosts ? chord : null;
  const drawn = { marks, barres: shape?.barres };

  return (
    <View style={styles.fretboard}>
      <SwipeToPage paging={props.paging}>
        <Board
          geometry={geometry}
          description={`${chord?.display ?? 'Fretboard'}. ${describeMarks(marks)}`}
        >
          {ghostChord && (
            <GhostMap geometry={geometry} chord={ghostChord} pitches={pitches} radius={5.5} />
          )}
          <Dots geometry={geometry} radius={dotRadius(geometry)} {...drawn} />
        </Board>
        {onPressFret && <TapGrid geometry={geometry} onPress={onPressFret} />}
      </SwipeToPage>
      <NeckStrip
        window={geometry}
        lastFret={lastFret}
        pitches={pitches}
        ghostChord={ghostChord}
        {...drawn}
        onCentre={(centre) => centre !== moved?.centre && setMoved({ from: followed, centre })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fretboard: { alignItems: 'center', gap: space.xs, marginHorizontal: -space.l },
});
