import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { layout } from '../../../lib/theme';

const KEYS = [
  ['#', 'sharp'],
  ['b', 'flat'],
  ['m', 'minor'],
  ['7', 'seven'],
  ['/', 'slash'],
  ['|', 'bar line'],
];

/** In a browser, a press would otherwise take the focus, and with it the keyboard, from the field. */
const KEEPS_FOCUS = Platform.select({
  web: { onMouseDown: (event: Event) => event.preventDefault() },
});

type Props = { chords: string[]; onKey: (text: string) => void; onWord: (word: string) => void };

/** The symbols that a phone's keyboard hides, and the song's own chords. */
export function KeyRow({ chords, onKey, onWord }: Props): ReactElement {
  return (
    <View {...(KEEPS_FOCUS as object)}>
      {chords.length > 0 && (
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
      )}
      <View style={[layout.row, { gap: 4 }]}>
        {KEYS.map(([key, name]) => (
          <Chip
            key={key}
            label={key}
            aria-label={`Type ${name}`}
            repeats
            onPress={() => (key === '|' ? onWord(key) : onKey(key))}
            style={layout.fill}
          />
        ))}
      </View>
    </View>
  );
}
