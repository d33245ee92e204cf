import { useMemo, useState, type ReactElement } from 'react';
import type { LabelMode } from '../../lib/model/ranges';
import type { ChordSpec } from '../../lib/music';
import { SwipeToPage, type Paging } from '../Pager';
import { Board, dotRadius } from './Board';
import { BoardFrame, type BoardSize } from './BoardFrame';
import { Dots } from './Dots';
import { neckGeometry, windowAround, windowFor } from './geometry';
import { GhostMap } from './GhostMap';
import { describeMarks, markShape, type Shape } from './marks';
import { FRET_NUMBERS_HEIGHT } from './Neck';
import { NeckStrip, stripHeight } from './NeckStrip';
import { TapGrid } from './TapGrid';

type Props = {
  pitches: readonly number[];
  leftHanded: boolean;
  maxFret: number;
  /** Null draws no marks. */
  shape: Shape | null;
  chord: ChordSpec | null;
  labelMode: LabelMode;
  showGhosts?: boolean;
  /** Frets count from it. */
  capo: number;
  paging?: Paging;
  /** Makes the board an input. Its window then stays put instead of following the shape. */
  onPressFret?: (string: number, fret: number) => void;
};

function SizedFretboard(props: Props & BoardSize): ReactElement {
  const { pitches, leftHanded, shape, chord, labelMode, capo, onPressFret } = props;
  const strings = pitches.length;
  const { width, gutter, stringGap, minFrets } = props;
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
    () =>
      neckGeometry({ width, gutter, strings, stringGap, firstFret, fretCount, leftHanded, capo }),
    [width, gutter, strings, stringGap, firstFret, fretCount, leftHanded, capo],
  );
  const marks = shape ? markShape(shape, pitches, chord, labelMode) : [];
  const ghostChord = props.showGhosts ? chord : null;
  const drawn = { marks, barres: shape?.barres };

  return (
    <>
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
    </>
  );
}

/** A window of about seven frets over a strip of the whole neck. */
export function Fretboard(props: Props): ReactElement {
  const strings = props.pitches.length;
  return (
    <BoardFrame
      strings={strings}
      below={FRET_NUMBERS_HEIGHT + stripHeight(strings)}
      isInput={!!props.onPressFret}
    >
      {(size) => <SizedFretboard {...props} {...size} />}
    </BoardFrame>
  );
}
