import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MAX_CONTROL_TEXT_SCALE, space, themedStyles } from '../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & {
  label: string;
  /** Follows the label, and is never cut short as a long label is. */
  ending?: string;
  isOn?: boolean;
  opensSheet?: boolean;
};

/** A small control, drawn lighter than the thumb-sized target that it is. */
export function Chip({ label, ending, isOn, opensSheet, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const text = {
    variant: 'action',
    tone: isOn ? 'accent' : 'text',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CONTROL_TEXT_SCALE,
  } as const;
  return (
    <Touchable {...rest} style={[styles.target, style]}>
      <View style={[styles.chip, isOn && styles.on]}>
        <Text {...text} style={styles.label}>
          {label}
        </Text>
        {ending && (
          <Text {...text} style={styles.ending}>
            {ending}
          </Text>
        )}
        {opensSheet && <Icon name="down" tone="muted" size={14} />}
      </View>
    </Touchable>
  );
}

/** Chips in one line, which scrolls if they do not fit. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((color) => ({
  target: { flexShrink: 1 },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.m - 2,
    borderWidth: 1,
    borderRadius: 17,
    borderColor: color.divider,
    backgroundColor: color.surface,
  },
  on: { borderColor: color.accent, backgroundColor: color.accentWash },
  label: { flexShrink: 1 },
  ending: { flexShrink: 0 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6 },
}));
