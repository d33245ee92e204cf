import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';
import { wordEms } from './textWidth';

const SAMPLE = 'And we sang of the morning, by a shady cove I know';
const SIZE = 20;
/** Some lines run wider than the sample. */
const MARGIN = 1.04;

/** How wide this device's typeface runs against `wordEms`, once a `TypefaceGauge` has been drawn. */
export const useTypeface = create(() => ({ breadth: 1 }));

/** Unseen words, drawn off the screen to be measured. */
export function TypefaceGauge(): ReactElement {
  return (
    <View aria-hidden style={styles.gauge}>
      <Text
        allowFontScaling={false}
        style={{ fontSize: SIZE }}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 &&
          useTypeface.setState({ breadth: (MARGIN * layout.width) / SIZE / wordEms(SAMPLE) })
        }
      >
        {SAMPLE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { position: 'absolute', right: '100%', width: 900, alignItems: 'flex-start', opacity: 0 },
});
