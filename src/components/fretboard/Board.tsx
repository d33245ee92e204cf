import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useColors } from '../../lib/theme';
import { BoardText } from './BoardText';
import type { Geometry } from './geometry';
import { FRET_NUMBERS_HEIGHT, FretNumbers, Neck } from './Neck';

/** Leaves room for the ring of a bass note on the top string. */
export function dotRadius({ stringGap, fretWidth }: Geometry): number {
  return Math.max(11, Math.min(stringGap / 2 - 3, fretWidth / 2 - 4, Math.max(16, stringGap / 3)));
}

type Props = { geometry: Geometry; description: string; children: ReactNode };

/** The large neck, under whatever is drawn on it. */
export function Board({ geometry, description, children }: Props): ReactElement {
  const color = useColors();
  const { capo = 0, height, x } = geometry;
  return (
    <View accessible role="img" aria-label={description} testID="board">
      <Svg width={geometry.width} height={geometry.height + FRET_NUMBERS_HEIGHT}>
        <Neck geometry={geometry} />
        <FretNumbers geometry={geometry} />
        {capo > 0 && (
          <BoardText
            x={x(0)}
            y={height + 11}
            size={12}
            fill={color.capo}
            bold
          >{`capo ${capo}`}</BoardText>
        )}
        {children}
      </Svg>
    </View>
  );
}
