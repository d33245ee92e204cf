import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Field } from '../../components/controls/Field';
import { KeepWarning } from '../../components/feedback/KeepWarning';
import { Notice } from '../../components/feedback/Notice';
import { Toast } from '../../components/feedback/Toast';
import { byId } from '../../components/layout/listKeys';
import { Footer, Page } from '../../components/layout/Screen';
import { useFound } from '../../components/song/useFound';
import { Text } from '../../components/text/Text';
import { capoLabel } from '../../lib/model/capo';
import type { Listing } from '../../lib/model/schema';
import type { SongFit } from '../../lib/model/search';
import type { SongFile } from '../../lib/model/songFile';
import { useData } from '../../lib/state/data';
import {
  createProgression,
  deleteProgression,
  duplicateProgression,
  exampleSongId,
  fittedCopyId,
} from '../../lib/state/progressionActions';
import { searchFor, useSearch } from '../../lib/state/search';
import { raiseShield } from '../../lib/state/shield';
import { showToast } from '../../lib/state/toast';
import { layout, space } from '../../lib/theme';
import { counted } from '../../lib/wording';
import { DeletedSongs } from './DeletedSongs';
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
  if (await duplicateProgression(id)) showToast(`Copied ${name}`);
}

function fitRemark(fit?: SongFit): string {
  if (!fit) return 'Found by its title or words';
  if (fit.isAsWritten) return 'Fits as written';
  const chords = [...new Set(fit.played)].join(' ');
  return `Opens a copy: ${chords}, ${fit.capo === 0 ? 'no capo' : capoLabel(fit.capo)}`;
}

export function SongList({
  onOpen,
}: {
  onOpen: (id: string, file?: SongFile) => void;
}): ReactElement {
  const listings = useListings();
  const tunings = useData((data) => data.tunings);
  const search = useSearch(({ text }) => text);
  const isByName = useSearch((state) => state.isByName);
  const { rows, fits, next, isReading } = useFound(listings, search);
  const open = useCallback(
    async (id: string) => {
      const fit = fits?.get(id);
      if (!fit || fit.isAsWritten) return onOpen(id);
      raiseShield('screen');
      const copyId = await fittedCopyId(id, fit);
      if (copyId) onOpen(copyId);
    },
    [fits, onOpen],
  );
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
            placeholder="Title, words, or chords you know"
            variant="body"
            returnKeyType="search"
            value={search}
            onChangeText={searchFor}
            error={null}
          >
            {search === '' ? (
              <Chip
                label="A–Z"
                aria-label="Sort A–Z"
                role="switch"
                aria-checked={isByName}
                isOn={isByName}
                onPress={() => useSearch.setState({ isByName: !isByName })}
              />
            ) : (
              <IconButton
                label="Clear search"
                icon="close"
                tone="muted"
                onPress={() => searchFor('')}
              />
            )}
          </Field>
          {fits && (
            <View style={styles.known}>
              <Text variant="caption" tone="muted">
                {`Enough for ${counted(fits.size, 'song')}`}
              </Text>
              {next && (
                <Chip
                  label={`Add ${next.name} for ${next.count} more`}
                  onPress={() => searchFor(`${search.trim()} ${next.name}`)}
                />
              )}
            </View>
          )}
        </View>
      )}
      {rows.length === 0 ? (
        <Page>
          {search && isReading ? (
            <Notice title="Searching" detail="Reading the words of your songs." />
          ) : search ? (
            <Notice title="No match" detail={fits ? 'Try more chords.' : 'Try fewer words.'} />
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
          keyExtractor={byId}
          extraData={canSwipe}
          renderItem={({ item }) => (
            <ProgressionRow
              listing={item}
              {...{ tunings, canSwipe }}
              remark={fits && fitRemark(fits.get(item.id))}
              onOpen={open}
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
      <DeletedSongs listings={listings} />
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
  known: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tip: { padding: space.l },
});
