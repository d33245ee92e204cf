import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MAX_CONTROL_TEXT_SCALE, space, themedStyles } from '../../lib/theme';
import { steady } from '../layout/steady';
import { Text } from '../text/Text';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & {
  label: string;
  /** Follows the label, and is never cut short as a long label is. */
  ending?: string;
  isOn?: boolean;
  opensDialog?: boolean;
  /** For a chip whose width is set from outside. */
  isTight?: boolean;
};

/** A small control, drawn lighter than the thumb-sized target that it is. */
export const Chip = steady(function Chip({
  label,
  ending,
  isOn,
  opensDialog,
  isTight,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const text = {
    variant: 'action',
    tone: isOn ? 'accent' : 'text',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CONTROL_TEXT_SCALE,
  } as const;
  return (
    <Touchable {...rest} style={[styles.target, style]}>
      <View style={[styles.chip, isOn && styles.on, isTight && styles.tight]}>
        <Text {...text} style={styles.label}>
          {label}
        </Text>
        {ending && (
          <Text {...text} style={styles.ending}>
            {ending}
          </Text>
        )}
        {opensDialog && <Icon name="down" tone="muted" size={14} />}
      </View>
    </Touchable>
  );
});

/** Chips in one line, which scrolls if they do not fit. */
export function ChipRow({
  role,
  label,
  children,
}: {
  role?: 'radiogroup';
  label?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** Chips on as many lines as they need. */
export function ChipWrap({ role, label, children }: ComponentProps<typeof ChipRow>): ReactElement {
  return (
    <View role={role} aria-label={label} style={useStyles().wrapped}>
      {children}
    </View>
  );
}

type ChoiceProps<T> = {
  label: string;
  options: readonly T[];
  value?: T;
  describe: (option: T) => string;
  speak?: (option: T) => string;
  /** False if a choice moves the chips, so that a double tap does not land on something else. */
  repeats?: boolean;
  onChange: (option: T) => void;
};

/** Chips to choose one from. */
export const ChipChoice = steady(function ChipChoice<T>({
  label,
  options,
  value,
  describe,
  speak,
  repeats = true,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <ChipWrap role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={describe(option)}
          label={describe(option)}
          aria-label={speak?.(option)}
          role="radio"
          aria-checked={option === value}
          isOn={option === value}
          repeats={repeats}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipWrap>
  );
});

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
  tight: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  ending: { flexShrink: 0 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
