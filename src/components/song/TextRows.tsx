import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { monoFont } from '../../lib/theme';
import { Text } from '../text/Text';
import { TEXT_SIZES } from './lineLayout';
import { HEIGHTS } from './songRows';
import { hard } from './wrapWords';

/** The layout has wrapped and scaled these already. */
const ONE_LINE = { numberOfLines: 1, allowFontScaling: false };

type Props = { kind: 'cue' | 'note'; text: string; scale: number };

export function QuietRow({ kind, text, scale }: Props): ReactElement {
  const type = {
    fontSize: TEXT_SIZES[kind] * scale,
    lineHeight: Math.floor(HEIGHTS[kind] * scale),
  };
  return (
    <Text
      testID={`chart-${kind}`}
      tone="muted"
      {...ONE_LINE}
      style={[type, kind === 'cue' && styles.cue]}
    >
      {text}
    </Text>
  );
}

export function StaffRow({ staff, scale }: { staff: string[]; scale: number }): ReactElement {
  const type = { fontSize: TEXT_SIZES.tab * scale, lineHeight: Math.floor(HEIGHTS.string * scale) };
  return (
    <View testID="chart-staff" style={{ marginBottom: (HEIGHTS.gap / 2) * scale }}>
      {staff.map((row, at) => (
        <Text key={at} {...ONE_LINE} ellipsizeMode="clip" style={[styles.string, type]}>
          {hard(row || ' ')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { fontStyle: 'italic', fontWeight: '400' },
  string: { fontFamily: monoFont, fontWeight: '400', textAlign: 'left', writingDirection: 'ltr' },
});
