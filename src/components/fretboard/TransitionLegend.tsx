import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '../Text';
import { FingerMark, type Look } from './TransitionBoard';

const ENTRIES: [Look, string][] = [
  ['held', 'Hold'],
  ['left', 'From'],
  ['arrived', 'To'],
  ['lifted', 'Lift'],
  ['placed', 'Place'],
];
const BOX = { x: 1, y: 1, width: 18, height: 18, rx: 9 };

export const TransitionLegend = memo(function TransitionLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.map(([look, word]) => (
        <View key={look} style={styles.entry}>
          <Svg width={20} height={20}>
            <FingerMark box={BOX} look={look} finger={1} />
          </Svg>
          <Text variant="caption" tone="muted" allowFontScaling={false}>
            {word}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: 8 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
