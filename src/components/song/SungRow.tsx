import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { stepIdOf } from '../../lib/music';
import { size, themedStyles } from '../../lib/theme';
import { INDENT, type SungContent } from './lineLayout';
import { HEIGHTS } from './songRows';
import { nameOf, spokenChord, useLooks, type RowMarks } from './stepLooks';
import { hard, WORD_SIZE } from './wrapWords';

type Props = RowMarks & { passId: string; content: SungContent; scale: number };

const GAP = hard('  ');

/** Each chord and its words are one text of two lines, so the chord cannot leave its syllable. */
export function SungRow({
  passId,
  content,
  scale,
  lookOf,
  onSelect,
  chordsOnly,
}: Props): ReactElement {
  const [styles, looks] = [useStyles(), useLooks()];
  const { pieces, hasChords, isIndented, isRightToLeft } = content;
  const fontSize = WORD_SIZE * scale;
  const type = {
    fontSize,
    lineHeight: Math.floor(HEIGHTS.line * scale),
    textAlign: isRightToLeft ? 'right' : 'left',
  } as const;
  return (
    <View
      style={{
        flexDirection: isRightToLeft ? 'row-reverse' : 'row',
        [isRightToLeft ? 'paddingRight' : 'paddingLeft']: isIndented ? INDENT * fontSize : 0,
      }}
    >
      {pieces.map(({ chord, text }, slot) => {
        const look = chord && lookOf(stepIdOf(passId, chord));
        const button = chord && {
          role: 'button',
          'aria-label': spokenChord(chord, look, true, text.trim()),
          onPress: () => onSelect(stepIdOf(passId, chord), 0),
        };
        const name = chord && (
          <NativeText testID="chart-chord" style={[styles.chord, look && looks[look]]}>
            {nameOf(chord)}
          </NativeText>
        );
        return (
          <NativeText
            key={slot}
            {...(!chordsOnly && (button as object))}
            allowFontScaling={false}
            style={[styles.words, type, look === 'selected' && looks.selected]}
          >
            {chord && chordsOnly ? (
              <NativeText {...(button as object)}>
                {name}
                {GAP}
              </NativeText>
            ) : (
              name
            )}
            {(hasChords ? `${chord && chordsOnly ? '' : GAP}\n` : '') + hard(text || ' ')}
          </NativeText>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  words: { flexShrink: 0, color: color.text, borderRadius: size.radius },
  chord: { fontWeight: '700', color: color.accent },
}));
