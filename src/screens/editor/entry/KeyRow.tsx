import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { useRoom } from '../../../components/useRoom';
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

/** The symbols that a phone's keyboard hides, and the song's own chords. */
export function KeyRow({ chords, onKey, onWord }: Props): ReactElement {
  const { isSideways } = useRoom();
  return (
    <View {...(KEEPS_FOCUS as object)} style={isSideways && [layout.row, layout.fill]}>
      {chords.length > 0 && (
        <View style={isSideways && layout.fill}>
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
      <View style={[layout.row, isSideways && chords.length === 0 && layout.grow, { gap: 4 }]}>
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
    </View>
  );
}
