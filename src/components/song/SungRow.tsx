import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { labelOf } from '../../lib/model/progression/progression';
import { size, themedStyles } from '../../lib/theme';
import { HEIGHTS, INDENT, type SongRow } from './songRows';
import { spokenStep, useLooks, type RowMarks } from './stepLooks';
import { WORD_SIZE } from './wrapWords';

type Props = RowMarks & { row: Extract<SongRow, { pieces: unknown }>; scale: number };

/** Spaces that neither break a line nor vanish at its end. */
const hard = (text: string): string => text.replace(/ /g, '\u00a0');
const GAP = hard('  ');

/** Each chord and its words are one text of two lines, so the chord cannot leave its syllable. */
export function SungRow({ row, scale, lookOf, onSelect, chordsOnly }: Props): ReactElement {
  const [styles, looks] = [useStyles(), useLooks()];
  const { pieces, hasChords, isIndented, isRightToLeft } = row;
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
      {pieces.map(({ step, hasChord, text }, slot) => {
        const look = hasChord ? lookOf(step) : undefined;
        const button = hasChord && {
          role: 'button',
          'aria-label': spokenStep(step, look, true, text.trim()),
          onPress: () => onSelect(step.id, 0),
        };
        const chord = hasChord && (
          <NativeText testID="chart-chord" style={[styles.chord, look && looks[look]]}>
            {labelOf(step)}
          </NativeText>
        );
        return (
          <NativeText
            key={slot}
            {...(!chordsOnly && (button as object))}
            allowFontScaling={false}
            style={[styles.words, type, look === 'selected' && looks.selected]}
          >
            {hasChord && chordsOnly ? (
              <NativeText {...(button as object)}>
                {chord}
                {GAP}
              </NativeText>
            ) : (
              chord
            )}
            {(hasChords ? `${hasChord && chordsOnly ? '' : GAP}\n` : '') + hard(text || ' ')}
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
