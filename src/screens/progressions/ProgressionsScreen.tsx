import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UndoBar } from '../../components/UndoBar';
import { listed } from '../../lib/model/progressions';
import { loadSteps, useData } from '../../lib/state/data';
import {
  createProgression,
  deleteProgression,
  undoDelete,
} from '../../lib/state/progressionActions';
import { raiseShield } from '../../lib/state/shield';
import { layout, space } from '../../lib/theme';
import type { ProgressionScreen } from '../../navigation/routes';
import { ProgressionRow } from './ProgressionRow';

export function ProgressionsScreen({
  navigation,
}: ProgressionScreen<'ProgressionList'>): ReactElement {
  const progressions = useData((data) => data.progressions);
  const rows = useMemo(() => listed(progressions), [progressions]);
  const undoable = progressions.filter(({ deletedAt }) => deletedAt !== null);
  // Setting up each row's gestures takes longer than drawing it, so the list is drawn first.
  const canSwipe = useDeferredValue(true, false);
  const open = useCallback(
    async (id: string) => {
      raiseShield('screen');
      if (await loadSteps(id)) navigation.navigate('ProgressionEditor', { id });
    },
    [navigation],
  );

  return (
    <View style={layout.fill}>
      <Header title="Progressions" onSettings={() => navigation.navigate('Settings')} />
      {rows.length === 0 ? (
        <Notice
          title="No progressions yet"
          detail="Enter a song's chords and get shapes that flow from one to the next."
        />
      ) : (
        <FlatList
          data={rows}
          extraData={canSwipe}
          renderItem={({ item }) => (
            <ProgressionRow
              progression={item}
              canSwipe={canSwipe}
              onOpen={open}
              onDelete={deleteProgression}
            />
          )}
          windowSize={5}
          indicatorStyle="white"
          ListFooterComponent={
            <Text variant="caption" tone="faded" style={styles.tip}>
              Swipe a row left to delete it.
            </Text>
          }
        />
      )}
      {undoable.map(({ id, name }) => (
        <UndoBar
          key={id}
          message={`Deleted ${name}`}
          undoLabel={`Undo deleting ${name}`}
          onUndo={() => undoDelete(id)}
        />
      ))}
      <Footer>
        <Button
          label="Create"
          icon="plus"
          variant="filled"
          onPress={() => open(createProgression().id)}
          style={layout.fill}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  tip: { padding: space.l },
});
