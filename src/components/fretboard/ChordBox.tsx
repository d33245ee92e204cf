import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Voicing } from '../../lib/music';
import { useColors, type Role } from '../../lib/theme';
import { Text } from '../text/Text';
import { BOX, boxNameSize, drawBox, NUMBER_STROKE } from './boxDrawing';
import { LeftHanded } from './orientation';

const NAME_HEIGHT = 20;
const NUMBERS = {
  fill: 'none',
  strokeWidth: NUMBER_STROKE,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const CHORD_BOX = { width: BOX.width, height: NAME_HEIGHT + BOX.height };

type Props = {
  /** Left out where the name stands beside the box. */
  name?: string;
  tone?: Role;
  /** Draws the name as a small caption, for a grid in which every box is the same chord. */
  isNote?: boolean;
  voicing: Voicing | null;
  blank?: string;
  /** Draws it so many times larger. */
  scale?: number;
};

export function ChordName({
  name,
  tone,
  isNote,
}: Pick<Props, 'tone' | 'isNote'> & { name: string }): ReactElement {
  const fontSize = boxNameSize(name);
  return (
    <Text
      tone={tone}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.name, isNote ? styles.note : { fontSize }]}
    >
      {name}
    </Text>
  );
}

/** The upright diagram that songbooks use. `blank` stands in for a voicing that is missing. */
export const ChordBox = memo(function ChordBox({
  name,
  tone,
  isNote,
  voicing,
  blank,
  scale = 1,
}: Props): ReactElement {
  const color = useColors();
  const leftHanded = useContext(LeftHanded);
  const drawing = voicing && drawBox(voicing, leftHanded);
  const nameHeight = name === undefined ? 0 : NAME_HEIGHT;
  return (
    <View style={{ width: scale * BOX.width, height: nameHeight + scale * BOX.height }}>
      {name !== undefined && <ChordName {...{ name, tone, isNote }} />}
      {drawing ? (
        <Svg width={scale * BOX.width} height={scale * BOX.height} viewBox={drawing.viewBox}>
          <Path d={drawing.grid} stroke={color.outline} strokeWidth={0.9} />
          <Path d={drawing.marks} fill="none" stroke={color.text} strokeWidth={1.1} />
          <Path d={drawing.solids} fill={color.text} />
          <Path d={drawing.fingers} stroke={color.muted} {...NUMBERS} />
          {drawing.fret !== '' && <Path d={drawing.fret} stroke={color.accent} {...NUMBERS} />}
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
  name: { height: NAME_HEIGHT, lineHeight: NAME_HEIGHT, fontWeight: '700', textAlign: 'center' },
  note: { fontSize: 12, fontWeight: '500' },
  blank: { lineHeight: BOX.height - NAME_HEIGHT, textAlign: 'center' },
});
