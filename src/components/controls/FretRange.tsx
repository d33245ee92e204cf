import { memo, useContext, useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { clamp, type Range } from '../../lib/model/ranges';
import { size, themedStyles } from '../../lib/theme';
import { LeftHanded } from '../fretboard/orientation';
import { Text } from '../text/Text';
import { fretSlider } from './fretSlider';

type Props = {
  lastFret: number;
  value: Range;
  onChange: (range: Range) => void;
};

const Fret = memo(function Fret({ label, isIn }: { label: string; isIn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.fret, isIn && styles.chosen]}>
      <Text tone={isIn ? 'accent' : 'muted'} allowFontScaling={false} style={styles.number}>
        {label}
      </Text>
    </View>
  );
});

/** The frets in a line. A drag across them sets both ends, and a tap moves the nearer one. */
export function FretRange({ lastFret, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const leftHanded = useContext(LeftHanded);
  const width = useRef(1);
  const start = useRef({ left: 0, fret: 0, isDrag: false });
  const frets = Array.from({ length: lastFret + 1 }, (_, fret) => fret);

  function fretAt(x: number): number {
    const place = clamp(Math.floor((x / width.current) * frets.length), {
      min: 0,
      max: lastFret,
    });
    return leftHanded ? lastFret - place : place;
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const ends = [start.current.fret, fretAt(nativeEvent.pageX - start.current.left)];
    const [min, max] = [Math.min(...ends), Math.max(...ends)];
    if (min === max) return;
    start.current.isDrag = true;
    if (min !== value.min || max !== value.max) onChange({ min, max });
  }

  function release(event: GestureResponderEvent): void {
    follow(event);
    const { fret, isDrag } = start.current;
    const isLow = fret < value.min || 2 * fret < value.min + value.max;
    if (!isDrag) onChange({ ...value, [isLow ? 'min' : 'max']: fret });
  }

  /** Each end is a slider to a screen reader or a keyboard. */
  function slider(end: 'min' | 'max', label: string, range: Range): ReactElement {
    const step = (by: number): void => onChange({ ...value, [end]: clamp(value[end] + by, range) });
    return (
      <View
        {...fretSlider(leftHanded, step)}
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value[end]}
        aria-valuetext={`Fret ${value[end]}`}
        style={[styles.end, end === (leftHanded ? 'min' : 'max') && styles.rightEnd]}
      />
    );
  }

  return (
    <View
      testID="fret-range"
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        start.current = { left: pageX - locationX, fret: fretAt(locationX), isDrag: false };
      }}
      onResponderMove={follow}
      onResponderRelease={release}
      style={[styles.line, leftHanded && styles.mirrored]}
    >
      {frets.map((fret) => (
        <Fret
          key={fret}
          isIn={fret >= value.min && fret <= value.max}
          label={lastFret > 17 && fret % 2 ? '' : String(fret)}
        />
      ))}
      {slider('min', 'Lowest fret', { min: 0, max: value.max })}
      {slider('max', 'Highest fret', { min: value.min, max: lastFret })}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  line: { flexDirection: 'row', gap: 1, height: size.touch, userSelect: 'none' },
  mirrored: { flexDirection: 'row-reverse' },
  fret: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.wood,
    pointerEvents: 'none',
  },
  end: { position: 'absolute', left: 0, width: '50%', height: '100%', pointerEvents: 'none' },
  rightEnd: { left: '50%' },
  chosen: { backgroundColor: color.accentWash },
  number: { fontSize: 11 },
}));
