import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Progression } from '../../lib/model/schema';
import { OptimizeButton } from './SolverControls';
import { SongSetup } from './SongSetup';
import { StyleChoice } from './StyleChoice';

/** What acts on the whole song: its key and capo, Optimize, and its style. */
export function SongControls({ song }: { song: Progression }): ReactElement {
  return (
    <View style={styles.controls}>
      <SongSetup song={song} />
      <View style={styles.optimize}>
        <OptimizeButton id={song.id} disabled={song.steps.length === 0} />
        <StyleChoice song={song} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexShrink: 1, flexDirection: 'row', justifyContent: 'space-between' },
  optimize: { flexDirection: 'row' },
});
