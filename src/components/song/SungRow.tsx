import { type ReactElement } from 'react';
import { Pressable, Text as NativeText, View, type GestureResponderEvent } from 'react-native';
import { stepIdOf } from '../../lib/music';
import { layout, size, themedStyles } from '../../lib/theme';
import { steady } from '../layout/steady';
import { INDENT, type SungContent } from './lineLayout';
import { HEIGHTS } from './songRows';
import { nameOf, spokenChord, useLooks, type OnWord, type RowMarks } from './stepLooks';
import { hard, indexAcross, WORD_SIZE } from './wrapWords';

type Props = RowMarks & {
  passId: string;
  content: SungContent;
  scale: number;
  rowKey: string;
  onWord?: OnWord;
};

const GAP = hard('  ');

/** Of a piece's height. A screen reader taps the very middle, which must be the chord's. */
const NAME_SHARE = 0.55;

/** The room after a line's words. A screen reader has this in place of a stop at each word. */
const LineEnd = steady(function LineEnd({
  words,
  onPress,
}: {
  words: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Place chords on ${words}`}
      onPress={onPress}
      style={layout.fill}
    />
  );
});

/** Each chord and its words are one text of two lines, so the chord cannot leave its syllable. */
export function SungRow({
  passId,
  content,
  scale,
  lookOf,
  onSelect,
  chordsOnly,
  rowKey,
  onWord,
}: Props): ReactElement {
  const [styles, looks] = [useStyles(), useLooks()];
  const { pieces, hasChords, isIndented, isRightToLeft } = content;
  const fontSize = WORD_SIZE * scale;
  const type = {
    fontSize,
    lineHeight: Math.floor(HEIGHTS.line * scale),
    textAlign: isRightToLeft ? 'right' : 'left',
  } as const;
  const textUpTo = (slot?: number): string =>
    pieces
      .slice(0, slot)
      .map(({ text }) => text)
      .join('');
  return (
    <View
      style={{
        flexDirection: isRightToLeft ? 'row-reverse' : 'row',
        [isRightToLeft ? 'paddingRight' : 'paddingLeft']: isIndented ? INDENT * fontSize : 0,
      }}
    >
      {pieces.map(({ chord, text, mark, hyphen }, slot) => {
        const look = chord && lookOf(stepIdOf(passId, chord));
        // The word is found from where the tap lands, since a text for each word would slow every edit.
        function press({ nativeEvent, currentTarget }: GestureResponderEvent): void {
          const id = chord && stepIdOf(passId, chord);
          if (!onWord || !text || !nativeEvent.pageX) return id ? onSelect(id, 0) : undefined;
          const { left, top, width, height } = currentTarget.getBoundingClientRect();
          if (id && nativeEvent.pageY - top < NAME_SHARE * height) return onSelect(id, 0);
          const share = (nativeEvent.pageX - left) / width;
          const at = indexAcross(
            text,
            chord ? nameOf(chord) : '',
            isRightToLeft ? 1 - share : share,
          );
          onWord(rowKey, textUpTo(slot).length + at, id);
        }
        const button = chord && {
          role: 'button',
          'aria-label': spokenChord(chord, mark, look, true, text.trim()),
          onPress: press,
        };
        const name = chord && (
          <NativeText testID="chart-chord" style={[styles.chord, look && looks[look]]}>
            {nameOf(chord) + mark}
          </NativeText>
        );
        return (
          <NativeText
            key={slot}
            onPress={onWord && press}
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
            {(hasChords ? `${chord && chordsOnly ? '' : GAP}\n` : '') + hard(text + hyphen || ' ')}
          </NativeText>
        );
      })}
      {onWord && !isIndented && (
        <LineEnd words={textUpTo().trim()} onPress={() => onWord(rowKey, 0)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  words: { flexShrink: 0, color: color.text, borderRadius: size.radius },
  chord: { fontWeight: '700', color: color.accent },
}));
