import { useContext, useMemo, useState, type ReactElement } from 'react';
import { tapFeedback } from '../../lib/device/haptics';
import type { LabelMode } from '../../lib/model/ranges';
import { isSameShape, type ChordSpec, type Frets } from '../../lib/music';
import { Frozen } from '../layout/Frozen';
import { SwipeToPage, type Paging } from '../controls/Pager';
import { useLatest } from '../hooks/useLatest';
import { Board, dotRadius } from './Board';
import { BoardFrame, STRING_GAP, type BoardSize } from './BoardFrame';
import { ComingDots, Dots } from './Dots';
import { neckGeometry, windowAround, windowFor } from './geometry';
import { GhostMap } from './GhostMap';
import { KEY_HEIGHT, Legend } from './Legend';
import { describeMarks, markShape, type Drawn } from './marks';
import { NeckStrip, stripHeight } from './NeckStrip';
import { LeftHanded } from './orientation';
import { TapGrid } from './TapGrid';

/** How many frets a swipe moves a board that has no pages. */
const SWIPE_FRETS = 4;
const FEWEST_FRETS = 5;
const GHOST = { radius: 5, labelledRadius: 10, openShift: 8 };

/** Where the player moved the window, with the shape and the number of frets that it then showed. */
type Place = { frets: Frets; centre: number; minFrets: number };
export type PlaceState = [Place | undefined, (place: Place) => void];

export const useBoardPlace = (): PlaceState => useState<Place>();

type Props = {
  pitches: readonly number[];
  maxFret: number;
  /** The shape's frets count from the capo. */
  capo: number;
  /** Null draws no marks. */
  shape: Drawn | null;
  /** The next shape of a song that is playing, drawn in outline. */
  coming?: Drawn | null;
  /** Names the dots. */
  chord: ChordSpec | null;
  labelMode: LabelMode;
  /** The chord whose tones can be tapped. Without one, any fret can. */
  tones?: ChordSpec | null;
  ghosts?: 'plain' | 'labelled';
  /** Explains the marks under the board. */
  hasLegend?: boolean;
  /** Where the board is scrolled to. The screen holds it, because turning the phone remounts the board. */
  place?: PlaceState;
  /** Hides the strip if it would leave the strings less than a thumb apart. */
  stripYields?: boolean;
  /** Without pages, a swipe moves the board along the neck. */
  paging?: Paging;
  /** Makes the board an editor: a tap mutes a dot's string, or moves the string's note there. */
  onEdit?: (frets: Frets) => void;
  /** A dot was held, to set its finger. */
  onHold?: () => void;
};

function SizedFretboard(props: Props & BoardSize): ReactElement {
  const { pitches, shape, coming, chord, labelMode, capo, tones = null, ghosts, onEdit } = props;
  const { width, gutter, stringGap } = props;
  const leftHanded = useContext(LeftHanded);
  const minFrets = Math.min(props.minFrets, Math.max(props.maxFret, FEWEST_FRETS));
  const strings = pitches.length;
  const frets = shape?.frets ?? pitches.map(() => null);
  const inView = [...frets, ...(coming?.frets ?? [])];
  // A stored voicing may lie beyond a neck that was shortened since.
  const lastFret = Math.max(props.maxFret, minFrets, ...inView.map((fret) => fret ?? 0));

  // The window follows each new shape, but stays where the player put it through their own edits.
  const ownPlace = useBoardPlace();
  const [held, setHeld] = props.place ?? ownPlace;
  const isHeld =
    held &&
    !coming &&
    (!props.paging || isSameShape(held.frets, frets)) &&
    // Turning the phone changes how many frets fit, and could leave the shape outside them.
    (held.minFrets === minFrets || !frets.some(Boolean));
  const { firstFret, fretCount } = isHeld
    ? { firstFret: windowAround(held.centre, minFrets, lastFret), fretCount: minFrets }
    : windowFor(inView, minFrets, lastFret);
  const centre = firstFret + (fretCount - 1) / 2;
  const centreOn = (fret: number): void => setHeld({ frets, centre: fret, minFrets });
  const toBridge = leftHanded ? -1 : 1;
  const paging = props.paging ?? {
    index: 1,
    count: 3,
    onChange: (page: number) => centreOn(centre + (page - 1) * toBridge * SWIPE_FRETS),
  };

  const geometry = useMemo(
    () =>
      neckGeometry({ width, gutter, strings, stringGap, firstFret, fretCount, leftHanded, capo }),
    [width, gutter, strings, stringGap, firstFret, fretCount, leftHanded, capo],
  );
  const press = useLatest((string: number, fret: number) => {
    const edited = frets.map((old, at) => (at !== string ? old : old === fret ? null : fret));
    if (tones && edited.every((left) => left === null)) return;
    tapFeedback();
    setHeld({ frets: edited, centre, minFrets });
    onEdit?.(edited);
  });
  const onCentre = useLatest((fret: number) => (!isHeld || fret !== held.centre) && centreOn(fret));
  const hold = useLatest(() => {
    tapFeedback();
    props.onHold?.();
  });
  const marks = useMemo(
    () => (shape ? markShape(shape, pitches, chord, labelMode) : []),
    [shape, pitches, chord, labelMode],
  );
  const ghostChord = ghosts ? tones : null;
  const isLabelled = ghosts === 'labelled';
  const barres = shape?.barres;
  const board = useMemo(
    () => (
      <Board
        geometry={geometry}
        description={`${chord?.display ?? 'Fretboard'}. ${describeMarks(marks)}`}
      >
        <Dots geometry={geometry} radius={dotRadius(geometry)} {...{ marks, barres }}>
          {coming && <ComingDots geometry={geometry} radius={dotRadius(geometry)} shape={coming} />}
          {ghostChord && (
            <GhostMap
              {...{ geometry, pitches }}
              chord={ghostChord}
              radius={isLabelled ? GHOST.labelledRadius : GHOST.radius}
              openShift={GHOST.openShift}
              label={isLabelled ? (labelMode === 'degrees' ? 'degree' : 'note') : undefined}
            />
          )}
        </Dots>
      </Board>
    ),
    [geometry, pitches, chord, marks, barres, coming, ghostChord, isLabelled, labelMode],
  );

  return (
    <>
      <SwipeToPage paging={paging}>
        {board}
        {onEdit && (
          <TapGrid
            {...{ geometry, pitches }}
            only={tones}
            frets={tones ? shape?.frets : undefined}
            onPress={press}
            onHold={props.onHold && hold}
          />
        )}
      </SwipeToPage>
      {props.extras > 0 && (
        <Frozen isFrozen={paging.count === null}>
          <NeckStrip
            window={geometry}
            {...{ lastFret, pitches, ghostChord, marks, barres }}
            onCentre={onCentre}
          />
        </Frozen>
      )}
      {props.hasLegend && <Legend />}
    </>
  );
}

/** A window on the neck, over a strip of all of it where there is room. */
export function Fretboard(props: Props): ReactElement {
  const strings = props.pitches.length;
  const strip = {
    height: stripHeight(strings),
    gap: props.stripYields || !props.paging ? STRING_GAP.thumb : STRING_GAP.min,
  };
  return (
    <BoardFrame
      strings={strings}
      extras={[strip]}
      reserved={props.hasLegend ? KEY_HEIGHT : 0}
      isForTapping={!props.paging}
    >
      {(size) => <SizedFretboard {...props} {...size} />}
    </BoardFrame>
  );
}
