import { memo, useRef, type ReactElement } from 'react';
import { RectButton } from 'react-native-gesture-handler';
import { stringName } from '../../lib/model/tuningRules';
import type { ChordSpec, Frets } from '../../lib/music';
import { raiseShield } from '../../lib/state/shield';
import { useColors } from '../../lib/theme';
import { useAfterPaint } from '../hooks/useAfterPaint';
import type { Geometry } from './geometry';
import { hasTone } from './marks';

const HOLD_MS = 450;
const ACTIONS = [{ name: 'finger', label: 'Set its finger' }];

type Props = {
  geometry: Geometry;
  pitches: readonly number[];
  /** With a chord, only places that sound one of its tones can be tapped. */
  only: ChordSpec | null;
  /** The shape's dots. These can always be tapped or held, even if they are outside the chord. */
  frets?: Frets;
  onPress: (string: number, fret: number) => void;
  onHold?: () => void;
};

type PlaceProps = Pick<Props, 'geometry' | 'onPress' | 'onHold'> & { string: number; fret: number };

const Place = memo(function Place({
  geometry,
  string,
  fret,
  onPress,
  onHold,
}: PlaceProps): ReactElement {
  const color = useColors();
  const isHolding = useRef(false);
  function startHold(): void {
    isHolding.current = true;
    onHold?.();
  }
  // After a hold, a browser can treat lifting the finger as a tap on the dialog that just opened.
  function endHold(): void {
    if (isHolding.current) raiseShield('screen');
    isHolding.current = false;
  }
  const { strings, stringGap: height, x, y } = geometry;
  const width = fret === 0 ? geometry.gutter : geometry.fretWidth;
  return (
    <RectButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={`${stringName(string, strings)}, ${fret === 0 ? 'nut' : `fret ${fret}`}`}
      underlayColor={color.text}
      rippleColor={color.outline}
      onPress={() => onPress(string, fret)}
      onLongPress={onHold && startHold}
      onActiveStateChange={endHold}
      delayLongPress={HOLD_MS}
      accessibilityActions={onHold && ACTIONS}
      onAccessibilityAction={onHold}
      style={{
        position: 'absolute',
        left: x(fret) - width / 2,
        top: y(string) - height / 2,
        width,
        height,
      }}
    />
  );
});

/** A button over each string at the nut and at each fret, so that screen readers can tap too. */
export const TapGrid = memo(function TapGrid(props: Props): ReactElement[] | null {
  // The buttons are invisible and slow to set up, so the board is drawn first.
  const painted = useAfterPaint(props);
  if (!painted) return null;
  const { geometry, pitches, only, frets, onPress, onHold } = painted;
  return pitches.flatMap((open, string) =>
    [0, ...geometry.frets].flatMap((fret, column) =>
      !only || hasTone(only, open + fret) || fret === frets?.[string] ? (
        <Place
          key={`${string} ${column}`}
          {...{ geometry, string, fret, onPress }}
          onHold={fret > 0 && fret === frets?.[string] ? onHold : undefined}
        />
      ) : (
        []
      ),
    ),
  );
});
