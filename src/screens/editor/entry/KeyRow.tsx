import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/controls/Chip';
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
const KEEPS_FOCUS = Platform.select({
  web: { onMouseDown: (event: Event) => event.preventDefault() },
});

type Props = { chords: string[]; onKey: (text: string) => void; onWord: (word: string) => void };

/** The symbols that a phone's keyboard hides, and some chords. */
export function KeyRow({ chords, onKey, onWord }: Props): ReactElement {
  return (
    <>
      {chords.length > 0 && (
        <View testID="keys" {...(KEEPS_FOCUS as object)} style={styles.chords}>
          <ChipRow>
            {chords.map((name) => (
              <Chip
                key={name}
                label={name}
                aria-label={`Type ${name}`}
                repeats
                onPress={() => onWord(name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <View testID="keys" {...(KEEPS_FOCUS as object)} style={styles.keys}>
        {KEYS.map(([key, name]) => (
          <Chip
            key={key}
            label={key}
            aria-label={`Type ${name}`}
            repeats
            onPress={() => (key === '|' ? onWord(key) : onKey(key))}
            style={layout.grow}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chords: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minWidth: 0 },
  keys: { flexGrow: 1, flexBasis: 284, flexDirection: 'row', gap: 4 },
});
