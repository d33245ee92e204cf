import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { KeepWarning } from '../../components/feedback/KeepWarning';
import { Notice } from '../../components/feedback/Notice';
import { Footer, Page } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { Toast } from '../../components/feedback/Toast';
import { UndoBar } from '../../components/feedback/UndoBar';
import { listed } from '../../lib/model/listings';
import type { Listing } from '../../lib/model/schema';
import type { SongFile } from '../../lib/model/songFile';
import { useData } from '../../lib/state/data';
import {
  createProgression,
  deleteProgression,
  duplicateProgression,
  exampleSongId,
  undoDelete,
} from '../../lib/state/progressionActions';
import { searchFor, useSearch } from '../../lib/state/search';
import { showToast } from '../../lib/state/toast';
import { layout, space } from '../../lib/theme';
import { OpenFiles } from './OpenFiles';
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

export function SongList({
  onOpen,
}: {
  onOpen: (id: string, file?: SongFile) => void;
}): ReactElement {
  const listings = useListings();
  const tunings = useData((data) => data.tunings);
  const search = useSearch(({ text }) => text);
  const rows = useMemo(() => listed(listings, search), [listings, search]);
  const undoable = listings.filter(({ deletedAt }) => deletedAt !== null);
  // Setting up each row's gestures takes longer than drawing it, so the list is drawn first.
  const canSwipe = useDeferredValue(true, false);
  const example = (
    <Button label="Try an example song" variant="plain" onPress={() => onOpen(exampleSongId())} />
  );

  return (
    <>
      {(rows.length > 0 || search !== '') && (
        <View style={styles.search}>
          <Field
            label="Search"
            placeholder="Search names and chords"
            variant="body"
            returnKeyType="search"
            value={search}
            onChangeText={searchFor}
            error={null}
          >
            {search !== '' && (
              <IconButton
                label="Clear search"
                icon="close"
                tone="muted"
                onPress={() => searchFor('')}
              />
            )}
          </Field>
        </View>
      )}
      {rows.length === 0 ? (
        <Page>
          {search ? (
            <Notice title="No match" detail="Try fewer words." />
          ) : (
            <Notice
              title="No progressions yet"
              detail="Paste a chord sheet, open files or type a few chords, and get a chart with its shapes."
            >
              {example}
            </Notice>
          )}
        </Page>
      ) : (
        <FlatList
          data={rows}
          extraData={canSwipe}
          renderItem={({ item }) => (
            <ProgressionRow
              listing={item}
              {...{ tunings, canSwipe, onOpen }}
              onDuplicate={duplicate}
              onDelete={deleteProgression}
            />
          )}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          ListFooterComponent={
            <View style={styles.tip}>
              <KeepWarning />
              <Text variant="caption" tone="muted">
                Swipe a row left to delete it.
              </Text>
              {search === '' && example}
            </View>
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
        <OpenFiles onOpen={onOpen} />
        <Button
          label="Create"
          icon="plus"
          variant="filled"
          onPress={() => onOpen(createProgression())}
          style={layout.fill}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.l },
  tip: { padding: space.l },
});
