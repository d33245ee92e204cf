import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Footer, Page } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Toast } from '../../components/Toast';
import { UndoBar } from '../../components/UndoBar';
import { useTask } from '../../components/useTask';
import { listed } from '../../lib/model/listings';
import type { Listing } from '../../lib/model/schema';
import type { SongFile } from '../../lib/model/songFile';
import { openProgression, useData } from '../../lib/state/data';
import {
  createProgression,
  deleteProgression,
  duplicateProgression,
  pickSong,
  undoDelete,
} from '../../lib/state/progressionActions';
import { raiseShield } from '../../lib/state/shield';
import { showToast } from '../../lib/state/toast';
import { layout, space } from '../../lib/theme';
import type { ProgressionScreen } from '../../navigation/routes';
import { ProgressionRow } from './ProgressionRow';

/** Holds still behind the editor, whose every edit would otherwise redraw the list. */
function useListings(): Listing[] {
  const [listings, setListings] = useState(() => useData.getState().listings);
  useFocusEffect(
    useCallback(() => {
      setListings(useData.getState().listings);
      return useData.subscribe((data) => setListings(data.listings));
    }, []),
  );
  return listings;
}

async function duplicate({ id, name }: Listing): Promise<void> {
  if (await duplicateProgression(id)) showToast(`Copied ${name} to the top of the list`);
}

export function ProgressionsScreen({
  navigation,
}: ProgressionScreen<'ProgressionList'>): ReactElement {
  const listings = useListings();
  const tunings = useData((data) => data.tunings);
  const [search, setSearch] = useState('');
  const rows = useMemo(() => listed(listings, search), [listings, search]);
  const undoable = listings.filter(({ deletedAt }) => deletedAt !== null);
  // Setting up each row's gestures takes longer than drawing it, so the list is drawn first.
  const canSwipe = useDeferredValue(true, false);
  const open = useCallback(
    async (id: string, file?: SongFile) => {
      raiseShield('screen');
      if (await openProgression(id)) navigation.navigate('ProgressionEditor', { id, file });
    },
    [navigation],
  );

  const openFile = useTask(async () => {
    const file = await pickSong();
    if (file) await open(createProgression(), file);
  }, "Couldn't read the file");

  return (
    <View style={layout.column}>
      <Header title="Progressions" onSettings={() => navigation.navigate('Settings')} />
      {(rows.length > 0 || search !== '') && (
        <View style={styles.search}>
          <Field
            label="Search"
            placeholder="Search names and chords"
            variant="body"
            returnKeyType="search"
            value={search}
            onChangeText={setSearch}
            error={null}
          >
            {search !== '' && (
              <IconButton
                label="Clear search"
                icon="close"
                tone="muted"
                onPress={() => setSearch('')}
              />
            )}
          </Field>
        </View>
      )}
      {rows.length === 0 ? (
        <Page>
          <Notice
            title={search ? 'No match' : 'No progressions yet'}
            detail={
              search
                ? 'Try fewer words.'
                : 'Paste a chord sheet, open a file or type a few chords, and get a chart with its shapes.'
            }
          />
        </Page>
      ) : (
        <FlatList
          data={rows}
          extraData={canSwipe}
          renderItem={({ item }) => (
            <ProgressionRow
              listing={item}
              tunings={tunings}
              onDuplicate={duplicate}
              canSwipe={canSwipe}
              onOpen={open}
              onDelete={deleteProgression}
            />
          )}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          ListFooterComponent={
            <Text variant="caption" tone="muted" style={styles.tip}>
              Swipe a row left to delete it.
            </Text>
          }
        />
      )}
      <Toast />
      {undoable.map(({ id, name }) => (
        <UndoBar
          key={id}
          message={`Deleted ${name}`}
          undoLabel={`Undo deleting ${name}`}
          onUndo={() => undoDelete(id)}
        />
      ))}
      <Footer>
        <Button label="Open a file" icon="file" {...openFile} style={layout.fill} />
        <Button
          label="Create"
          icon="plus"
          variant="filled"
          onPress={() => open(createProgression())}
          style={layout.fill}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.l },
  tip: { padding: space.l },
});
