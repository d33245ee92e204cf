import { memo, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { Field } from '../../components/controls/Field';
import { ActionRow } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { byId } from '../../components/layout/listKeys';
import { ReadingSongs } from '../../components/song/ReadingSongs';
import { useFound } from '../../components/song/useFound';
import type { SongSet } from '../../lib/model/schema';
import { plainEntry } from '../../lib/model/sets';
import { useData } from '../../lib/state/data';
import { addToSet } from '../../lib/state/setActions';

type RowProps = { id: string; name: string; setId: string; count: number };

const SongRow = memo(function SongRow({ id, name, setId, count }: RowProps): ReactElement {
  const detail = count === 0 ? undefined : count === 1 ? 'In the set' : `In the set ${count} times`;
  return (
    <ActionRow
      label={name}
      detail={detail}
      icon={count > 0 ? 'check' : 'plus'}
      onPress={() => addToSet(setId, plainEntry(id))}
    />
  );
});

/** It stays open, as a set takes several. */
export function AddSongs({ set }: { set: SongSet }): ReactElement {
  const listings = useData((data) => data.listings);
  const [search, setSearch] = useState('');
  const { rows, isReading } = useFound(listings, search);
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
        renderItem={({ item: { id, name } }) => (
          <SongRow
            {...{ id, name }}
            setId={set.id}
            count={set.entries.filter(({ songId }) => songId === id).length}
          />
        )}
        ListEmptyComponent={
          isReading ? (
            <ReadingSongs />
          ) : (
            <Notice
              title="No songs"
              detail={search ? 'Try fewer words.' : 'Make or open some under Songs first.'}
            />
          )
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        // A fixed height keeps the rows still.
        style={{ height: 0.55 * height }}
      />
    </>
  );
}
