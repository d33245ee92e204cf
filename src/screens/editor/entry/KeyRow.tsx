import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { steady } from '../../../components/layout/steady';
import { layout } from '../../../lib/theme';

const KEYS = [
  ['#', 'sharp'],
  ['b', 'flat'],
  ['m', 'minor'],
  ['7', '7'],
  ['/', 'slash'],
  ['|', 'bar line'],
];

/** In a browser, a press would otherwise take the focus, and with it the keyboard, from the field. */
export const KEEPS_FOCUS: object | undefined = Platform.select({
  web: { onMouseDown: (event: Event) => event.preventDefault() },
});

/** The symbols that a phone's keyboard hides. */
export const KeyRow = steady(function KeyRow({
  onKey,
}: {
  onKey: (key: string) => void;
}): ReactElement {
  return (
    <View testID="keys" {...KEEPS_FOCUS} style={styles.keys}>
      {KEYS.map(([key, name]) => (
        <Chip
          key={key}
          label={key}
          aria-label={`Type ${name}`}
          repeats
          onPress={() => onKey(key)}
          style={layout.grow}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keys: { flexGrow: 1, flexBasis: 284, flexDirection: 'row', gap: 4 },
});
