import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { size, space, useColors } from '../../lib/theme';
import { Text } from '../text/Text';
import { crossPath, tonePath } from './paths';

export const LEGEND_ROOM = { height: 20, gap: size.touch };
const MIDDLE = 9;

export function LegendEntry({
  word,
  children,
}: {
  word: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.entry}>
      <Svg width={2 * MIDDLE + 2} height={2 * MIDDLE + 2}>
        {children}
      </Svg>
      <Text variant="caption" tone="muted" allowFontScaling={false}>
        {word}
      </Text>
    </View>
  );
}

export const LegendLine = ({ children }: { children: ReactNode }): ReactElement => (
  <View aria-hidden testID="legend" style={styles.legend}>
    {children}
  </View>
);

export const KEY_HEIGHT = 2 * LEGEND_ROOM.height;

/** The board's key: how to play each string, then what the notes are. */
export const Legend = memo(function Legend(): ReactElement {
  const color = useColors();
  const mark = (radius: number, isRoot = false): string =>
    tonePath(MIDDLE + 1, MIDDLE + 1, radius, isRoot);
  return (
    <>
      <LegendLine>
        <LegendEntry word="Don't play">
          <Path
            d={crossPath(MIDDLE + 1, MIDDLE + 1, 4.5)}
            stroke={color.text}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </LegendEntry>
        <LegendEntry word="Play open">
          <Path d={mark(6.5)} fill="none" stroke={color.text} strokeWidth={2} />
        </LegendEntry>
        <LegendEntry word="One flat finger">
          <Rect x={6} y={1} width={8} height={18} rx={4} fill={color.barre} />
        </LegendEntry>
      </LegendLine>
      <LegendLine>
        <LegendEntry word="Root">
          <Path d={mark(7, true)} fill={color.accent} />
        </LegendEntry>
        <LegendEntry word="Lowest note">
          <Path d={mark(8)} fill="none" stroke={color.bass} strokeWidth={1.5} />
          <Path d={mark(5.5)} fill={color.text} />
        </LegendEntry>
        <LegendEntry word="Other chord tones">
          <Path d={mark(4.5)} fill={color.ghost} />
        </LegendEntry>
      </LegendLine>
    </>
  );
});

const styles = StyleSheet.create({
  legend: {
    minHeight: LEGEND_ROOM.height,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.s,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
