import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Voicing } from '../../lib/music';
import { useColors, type Role } from '../../lib/theme';
import { Text } from '../Text';
import { BoardText } from './BoardText';
import { BOX, drawBox } from './boxDrawing';

const NAME_HEIGHT = 20;
/** The characters that fit across the box at the full size of type. */
const ROOMY_NAME = 8;

export const CHORD_BOX = { width: BOX.width, height: NAME_HEIGHT + BOX.height };

type Props = {
  name: string;
  tone?: Role;
  /** The name is only a remark, as when every box is the same chord. */
  isNote?: boolean;
  voicing: Voicing | null;
  blank?: string;
  leftHanded: boolean;
};

/** The upright diagram that songbooks use. `blank` stands in for a voicing that is missing. */
export const ChordBox = memo(function ChordBox({
  name,
  tone,
  isNote,
  voicing,
  blank,
  leftHanded,
}: Props): ReactElement {
  const color = useColors();
  const drawing = voicing && drawBox(voicing, leftHanded);
  const fontSize = 15 * Math.min(1, ROOMY_NAME / name.length);
  return (
    <View style={CHORD_BOX}>
      <Text
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, isNote ? styles.note : { fontSize }]}
      >
        {name}
      </Text>
      {drawing ? (
        <Svg {...BOX} viewBox={drawing.viewBox}>
          <Path d={drawing.grid} stroke={color.outline} strokeWidth={0.9} />
          <Path d={drawing.marks} fill="none" stroke={color.text} strokeWidth={1.1} />
          <Path d={drawing.solids} fill={color.text} />
          {drawing.labels.map(({ x, y, text, isFret }, slot) => (
            <BoardText
              key={slot}
              {...{ x, y }}
              size={10.5}
              fill={isFret ? color.accent : color.muted}
              bold={isFret}
            >
              {text}
            </BoardText>
          ))}
        </Svg>
      ) : (
        <Text variant="caption" tone="muted" allowFontScaling={false} style={styles.blank}>
          {blank}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  name: { height: NAME_HEIGHT, lineHeight: NAME_HEIGHT, fontWeight: '600', textAlign: 'center' },
  note: { fontSize: 12, fontWeight: '400' },
  blank: { lineHeight: BOX.height - NAME_HEIGHT, textAlign: 'center' },
});
