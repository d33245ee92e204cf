import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/controls/Button';
import { ActionRow } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { Toast } from '../../components/feedback/Toast';
import { byId } from '../../components/layout/listKeys';
import { Footer, Page } from '../../components/layout/Screen';
import { entriesOf } from '../../lib/model/sets';
import { UNTITLED } from '../../lib/model/song/titles';
import { useData } from '../../lib/state/data';
import { createSet } from '../../lib/state/setActions';
import { layout, space } from '../../lib/theme';
import { counted, dotted, someOf } from '../../lib/wording';
import { DeletedSongs } from '../progressions/DeletedSongs';

export function SetList({ onOpen }: { onOpen: (id: string) => void }): ReactElement {
  const { sets, listings } = useData(useShallow(({ sets, listings }) => ({ sets, listings })));
  return (
    <>
      {sets.length === 0 ? (
        <Page>
          <Notice
            title="No sets yet"
            detail="A set is songs in your own order, to play through from the stand or print as one."
          />
        </Page>
      ) : (
        <FlatList
          data={[...sets].reverse()}
          keyExtractor={byId}
          renderItem={({ item }) => {
            const songs = entriesOf(item, listings).map(({ listing }) => listing);
            return (
              <ActionRow
                label={item.name}
                detail={dotted(counted(songs.length, 'song'), someOf(songs))}
                icon="right"
                onPress={() => onOpen(item.id)}
              />
            );
          }}
          contentContainerStyle={{ paddingHorizontal: space.l }}
        />
      )}
      <Toast />
      <DeletedSongs listings={listings} />
      <Footer>
        <Button
          label="New set"
          icon="plus"
          variant="filled"
          onPress={() => onOpen(createSet(UNTITLED))}
          style={layout.fill}
        />
      </Footer>
    </>
  );
}
