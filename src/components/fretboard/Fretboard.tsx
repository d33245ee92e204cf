import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import type { LabelMode } from '../../lib/model/ranges';
import { tapFeedback } from '../../lib/haptics';
import { isSameShape, type ChordSpec, type Frets } from '../../lib/music';
import { useLatest } from '../useLatest';
import { useRoom } from '../useRoom';
import { SwipeToPage, type Paging } from '../Pager';
import { Board, dotRadius } from './Board';
import { BoardFrame, type BoardSize } from './BoardFrame';
import { ComingDots, Dots } from './Dots';
import { neckGeometry, windowAround, windowFor } from './geometry';
import { GhostMap } from './GhostMap';
import { describeMarks, markShape, type Shape } from './marks';
import { FRET_NUMBERS_HEIGHT } from './Neck';
import { NeckStrip, stripHeight } from './NeckStrip';
import { TapGrid } from './TapGrid';

/** How many frets a swipe moves a board that has no pages. */
const SWIPE_FRETS = 4;
const GHOST = { radius: 5.5, labelledRadius: 10, openShift: 7 };

type Props = {
  pitches: readonly number[];
  leftHanded: boolean;
  maxFret: number;
  /** Frets count from it. */
  capo: number;
  /** Null draws no marks. */
  shape: Shape | null;
  /** The next shape of a song that is playing, drawn in outline. */
  coming?: Shape | null;
  /** Names the dots. */
  chord: ChordSpec | null;
  labelMode: LabelMode;
  /** The chord whose tones can be tapped. Without one, any fret can. */
  tones?: ChordSpec | null;
  ghosts?: 'plain' | 'labelled';
  /** The screen has so much else that a small phone has no room for the strip. */
  isCrowded?: boolean;
  /** Without pages, a swipe moves the board along the neck. */
  paging?: Paging;
  /** Makes the board an editor: a tap mutes a dot's string, or moves the string's note there. */
  onEdit?: (frets: Frets) => void;
};

function SizedFretboard(props: Props & BoardSize & { hasStrip: boolean }): ReactElement {
  const {
    pitches,
    leftHanded,
    shape,
    coming,
    chord,
    labelMode,
    capo,
    tones = null,
    ghosts,
    onEdit,
  } = props;
  const { width, gutter, stringGap } = props;
  const minFrets = Math.max(props.minFrets, Math.min(props.roomyFrets, props.maxFret));
  const strings = pitches.length;
  const frets = shape?.frets ?? pitches.map(() => null);
  const inView = [...frets, ...(coming?.frets ?? [])];
  // A stored voicing may lie beyond a neck that was shortened since.
  const lastFret = Math.max(props.maxFret, minFrets, ...inView.map((fret) => fret ?? 0));

  // The window follows each new shape, but stays where the player put it through their own edits.
  const [held, setHeld] = useState<{ frets: Frets; centre: number }>();
  const isHeld = held && !coming && (!props.paging || isSameShape(held.frets, frets));
  const followed = windowFor(isHeld || !props.paging ? [] : inView, minFrets, lastFret);
  const { fretCount } = followed;
  const firstFret = isHeld ? windowAround(held.centre, fretCount, lastFret) : followed.firstFret;
  const centre = firstFret + (fretCount - 1) / 2;
  const centreOn = (fret: number): void => setHeld({ frets, centre: fret });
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
    const edited = frets.map((own, at) => (at !== string ? own : own === fret ? null : fret));
    if (tones && edited.every((own) => own === null)) return;
    tapFeedback();
    setHeld({ frets: edited, centre });
    onEdit?.(edited);
  });
  // The buttons are unseen and dear to set up, so the board is drawn first.
  const isEditor = !!onEdit;
  const targets = useDeferredValue(
    useMemo(
      () => isEditor && { geometry, pitches, only: tones },
      [isEditor, geometry, pitches, tones],
    ),
  );
  const marks = shape ? markShape(shape, pitches, chord, labelMode) : [];
  const ghostChord = ghosts ? tones : null;
  const isLabelled = ghosts === 'labelled';
  const drawn = { marks, barres: shape?.barres };

  return (
    <>
      <SwipeToPage paging={paging}>
        <Board
          geometry={geometry}
          description={`${chord?.display ?? 'Fretboard'}. ${describeMarks(marks)}`}
        >
          <Dots geometry={geometry} radius={dotRadius(geometry)} {...drawn}>
            {coming && (
              <ComingDots geometry={geometry} radius={dotRadius(geometry)} shape={coming} />
            )}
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
        {targets && <TapGrid {...targets} onPress={press} />}
      </SwipeToPage>
      {props.hasStrip && (
        <NeckStrip
          window={geometry}
          {...{ lastFret, pitches, ghostChord, ...drawn }}
          onCentre={(fret) => (!isHeld || fret !== held.centre) && centreOn(fret)}
        />
      )}
    </>
  );
}

/** A window on the neck, over a strip of all of it where there is room. */
export function Fretboard(props: Props): ReactElement {
  const strings = props.pitches.length;
  const { isCramped, isSideways } = useRoom();
  const hasStrip = !isCramped || !(isSideways || props.isCrowded || strings > 6);
  return (
    <BoardFrame
      strings={strings}
      below={FRET_NUMBERS_HEIGHT + (hasStrip ? stripHeight(strings) : 0)}
      isInput={!props.paging}
    >
      {(size) => <SizedFretboard {...props} {...size} hasStrip={hasStrip} />}
    </BoardFrame>
  );
}
