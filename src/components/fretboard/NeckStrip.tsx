import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';
import type { Barre, ChordSpec } from '../../lib/music';
import { space, useColors } from '../../lib/theme';
import { fretSlider } from '../controls/fretSlider';
import { SmallDots } from './Dots';
import { neckGeometry, type Geometry } from './geometry';
import { GhostMap } from './GhostMap';
import type { Mark } from './marks';
import { FretNumbers, Neck } from './Neck';

const STRING_GAP = 7;
const MARGIN = 2;
const NUMBERS_HEIGHT = 16;
/** A key moves the window this many frets. */
const STEP = 3;

export const stripHeight = (strings: number): number =>
  strings * STRING_GAP + MARGIN + NUMBERS_HEIGHT;

type Props = {
  /** The large board that this strip steers. */
  window: Geometry;
  lastFret: number;
  pitches: readonly number[];
  ghostChord: ChordSpec | null;
  marks: Mark[];
  barres?: Barre[];
  onCentre: (fret: number) => void;
};

/** The whole neck, with the window's outline. Touching it moves the window. */
export const NeckStrip = memo(function NeckStrip({
  window,
  lastFret,
  pitches,
  ghostChord,
  marks,
  barres,
  onCentre,
}: Props): ReactElement {
  const color = useColors();
  const { strings, leftHanded, firstFret, fretCount, capo } = window;
  const width = window.width - 2 * space.l;
  const geometry = useMemo(
    () =>
      neckGeometry({
        width,
        strings,
        leftHanded,
        stringGap: STRING_GAP,
        firstFret: 1,
        fretCount: lastFret,
        gutter: 14,
        capo,
      }),
    [width, strings, leftHanded, lastFret, capo],
  );
  const windowEnd = firstFret + fretCount - 1;
  const touch = useMemo(() => {
    const follow = ({ x }: { x: number }): void => onCentre(geometry.fretAt(x - MARGIN));
    return Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onBegin(follow).onUpdate(follow);
  }, [geometry, onCentre]);
  const box = { width: width + 2 * MARGIN, height: stripHeight(strings) };

  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View
        {...fretSlider(leftHanded, (by) => onCentre((firstFret + windowEnd) / 2 + STEP * by))}
        aria-label="Whole neck"
        aria-valuemin={1}
        aria-valuemax={lastFret - fretCount + 1}
        aria-valuenow={firstFret}
        aria-valuetext={`Frets ${firstFret} to ${windowEnd}`}
      >
        <Svg {...box} viewBox={`${-MARGIN} ${-MARGIN} ${box.width} ${box.height}`}>
          <Neck geometry={geometry} small />
          <FretNumbers geometry={geometry} size={10} />
          {ghostChord && (
            <GhostMap geometry={geometry} chord={ghostChord} pitches={pitches} radius={2.3} />
          )}
          <SmallDots geometry={geometry} radius={3.5} marks={marks} barres={barres} />
          <Rect
            {...geometry.across(firstFret, windowEnd)}
            y={-1}
            height={geometry.height + 2}
            rx={2}
            fill="none"
            stroke={color.accent}
            strokeWidth={1.2}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
});
