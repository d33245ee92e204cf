import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { size, space, useColors } from '../../lib/theme';
import { Text } from '../text/Text';
import { tonePath } from './paths';

export const LEGEND_ROOM = { height: 22, gap: size.touch };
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

/** What the board's square, ring and ghosts mean. */
export const Legend = memo(function Legend(): ReactElement {
  const color = useColors();
  const mark = (radius: number, isRoot = false): string =>
    tonePath(MIDDLE + 1, MIDDLE + 1, radius, isRoot);
  return (
    <LegendLine>
      <LegendEntry word="Root">
        <Path d={mark(7, true)} fill={color.accent} />
      </LegendEntry>
      <LegendEntry word="Lowest note">
        <Path d={mark(8)} fill="none" stroke={color.bass} strokeWidth={1.5} />
        <Path d={mark(5.5)} fill={color.text} />
      </LegendEntry>
      <LegendEntry word="Other chord tones">
        <Path d={mark(6)} fill="none" stroke={color.ghost} strokeWidth={1.5} />
      </LegendEntry>
    </LegendLine>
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
