import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, TIGHT_TEXT_SCALE } from '../../lib/theme';
import { capitalised } from '../../lib/wording';
import { steady } from '../layout/steady';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

type Props<T> = {
  label: string;
  options: readonly T[];
  value: T;
  onChange: (value: T) => void;
  describe?: (value: T) => string;
};

export const Segmented = steady(function Segmented<T>({
  label,
  options,
  value,
  onChange,
  describe = capitalised,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={describe(option)}
          role="radio"
          repeats
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.chosen]}
        >
          <Text
            variant="action"
            tone={option === value ? 'accent' : 'muted'}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {describe(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = themedStyles((color) => ({
  group: { flexDirection: 'row', flexShrink: 0, minWidth: 0 },
  option: {
    flexGrow: 1,
    paddingHorizontal: 2,
    borderBottomWidth: 2,
    borderColor: color.divider,
  },
  chosen: { borderColor: color.accent },
}));
