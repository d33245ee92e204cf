import { useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { Field } from '../../components/controls/Field';
import { ActionRow } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { byId } from '../../components/layout/listKeys';
import { useFound } from '../../components/song/useFound';
import type { SongSet } from '../../lib/model/schema';
import { plainEntry } from '../../lib/model/sets';
import { useData } from '../../lib/state/data';
import { addToSet } from '../../lib/state/setActions';

/** It stays open, as a set takes several. */
export function AddSongs({ set }: { set: SongSet }): ReactElement {
  const listings = useData((data) => data.listings);
  const [search, setSearch] = useState('');
  const { rows } = useFound(listings, search);
  const { height } = useWindowDimensions();
  return (
    <>
      <Field
        label="Search"
        placeholder="Title, artist, words or chords"
        variant="body"
        value={search}
        onChangeText={setSearch}
        error={null}
      />
      <FlatList
        data={rows}
        keyExtractor={byId}
        extraData={set}
        renderItem={({ item: { id, name } }) => {
          const count = set.entries.filter(({ songId }) => songId === id).length;
          const detail =
            count === 0 ? undefined : count === 1 ? 'In the set' : `In the set ${count} times`;
          return (
            <ActionRow
              label={name}
              detail={detail}
              icon={count > 0 ? 'check' : 'plus'}
              onPress={() => addToSet(set.id, plainEntry(id))}
            />
          );
        }}
        ListEmptyComponent={
          <Notice
            title="No songs"
            detail={search ? 'Try fewer words.' : 'Make or open some under Songs first.'}
          />
        }
        keyboardShouldPersistTaps="handled"
        // A fixed height keeps the rows still.
        style={{ height: 0.55 * height }}
      />
    </>
  );
}
