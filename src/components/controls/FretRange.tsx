import { useContext, useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { clamp, type Range } from '../../lib/model/ranges';
import { size, themedStyles } from '../../lib/theme';
import { LeftHanded } from '../fretboard/orientation';
import { Text } from '../text/Text';
import { useSize } from '../hooks/useSize';

type Props = {
  lastFret: number;
  value: Range;
  onChange: (range: Range) => void;
};

/** The frets in a line. One drag across them sets both ends. Screen readers have steppers instead. */
export function FretRange({ lastFret, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const leftHanded = useContext(LeftHanded);
  const [measured, onLayout] = useSize();
  const start = useRef({ left: 0, fret: 0 });
  const frets = Array.from({ length: lastFret + 1 }, (_, fret) => fret);

  function fretAt(x: number): number {
    const place = clamp(Math.floor((x / (measured?.width ?? 1)) * frets.length), {
      min: 0,
      max: lastFret,
    });
    return leftHanded ? lastFret - place : place;
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const ends = [start.current.fret, fretAt(nativeEvent.pageX - start.current.left)];
    const [min, max] = [Math.min(...ends), Math.max(...ends)];
    if (min !== max && (min !== value.min || max !== value.max)) onChange({ min, max });
  }

  return (
    <View
      aria-hidden
      testID="fret-range"
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        start.current = { left: pageX - locationX, fret: fretAt(locationX) };
      }}
      onResponderMove={follow}
      onResponderRelease={follow}
      style={[styles.line, leftHanded && styles.mirrored]}
    >
      {frets.map((fret) => {
        const isIn = fret >= value.min && fret <= value.max;
        return (
          <View key={fret} style={[styles.fret, isIn && styles.chosen]}>
            <Text tone={isIn ? 'accent' : 'muted'} allowFontScaling={false} style={styles.number}>
              {lastFret > 17 && fret % 2 ? '' : fret}
            </Text>
          </View>
        );
      })}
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
  chosen: { backgroundColor: color.accentWash },
  number: { fontSize: 11 },
}));
