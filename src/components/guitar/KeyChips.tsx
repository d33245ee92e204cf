import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chordOf } from '../../lib/model/song/chordNames';
import { keyName, type Key } from '../../lib/music';
import { Chip } from '../controls/Chip';

const TONICS = [...Array(12).keys()];

type Props = { isMinor: boolean; chosen: string | undefined; onChoose: (key: Key) => void };

/** The twelve major or minor keys. The chosen one keeps its spelling, such as Gb. */
export function KeyChips({ isMinor, chosen, onChoose }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Key" style={styles.keys}>
      {TONICS.map((tonic) => {
        const name =
          chosen && chordOf(chosen)?.root === tonic ? chosen : keyName({ tonic, isMinor });
        return (
          <Chip
            key={tonic}
            role="radio"
            label={name}
            aria-label={`Key of ${name}`}
            aria-checked={name === chosen}
            isOn={name === chosen}
            isTight
            repeats
            onPress={() => onChoose({ tonic, isMinor })}
            style={styles.key}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  key: { width: '15.5%' },
});
