import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/layout/ConfirmDialog';
import { DragList } from '../../components/controls/DragList';
import { Header } from '../../components/layout/Header';
import { Notice } from '../../components/feedback/Notice';
import { Footer } from '../../components/layout/Screen';
import { Dialogs, useDialogs } from '../../components/layout/Dialogs';
import { TitleField } from '../../components/controls/TitleField';
import { Toast } from '../../components/feedback/Toast';
import { UndoBar } from '../../components/feedback/UndoBar';
import { useLatest } from '../../components/hooks/useLatest';
import { entriesOf, type SetPlace } from '../../lib/model/sets';
import { useData } from '../../lib/state/data';
import {
  addToSet,
  deleteSet,
  moveInSet,
  removeFromSet,
  renameSet,
} from '../../lib/state/setActions';
import { layout } from '../../lib/theme';
import type { ProgressionScreen } from '../../navigation/routes';
import { AddSongs } from './AddSongs';
import { EntryForm } from './EntryForm';
import { SET_ROW_HEIGHT, SetRow } from './SetRow';
import { SetShare } from './SetShare';

export function SetScreen({ navigation, route }: ProgressionScreen<'Set'>): ReactElement | null {
  const { id } = route.params;
  const set = useData(({ sets }) => sets.find((other) => other.id === id));
  const listings = useData((data) => data.listings);
  const dialog = useDialogs<'add' | 'share' | 'key'>();
  const [keyed, setKeyed] = useState(0);
  const [isAsking, setIsAsking] = useState(false);
  const [removed, setRemoved] = useState<SetPlace | null>(null);
  const isGone = !set;
  useEffect(() => {
    if (isGone) navigation.popToTop();
  }, [isGone, navigation]);

  const entries = useMemo(() => (set ? entriesOf(set, listings) : []), [set, listings]);
  const onOpen = useLatest((index: number) => navigation.navigate('Stand', { setId: id, index }));
  const onMove = useLatest((from: number, to: number) => {
    if (from === to || !entries[to]) return;
    moveInSet(id, entries[from].slot, entries[to].slot);
    setRemoved(null);
  });
  const onRemove = useLatest((index: number) => {
    removeFromSet(id, entries[index].slot);
    setRemoved(entries[index]);
  });
  const onKey = useLatest((index: number) => {
    setKeyed(index);
    dialog.open('key');
  });
  function putBack({ entry, slot }: SetPlace): void {
    addToSet(id, entry, slot);
    setRemoved(null);
  }
  if (!set) return null;

  return (
    <View style={layout.column}>
      <Header
        onBack={navigation.goBack}
        actions={
          <>
            <IconButton
              label="Print or share"
              icon="share"
              disabled={entries.length === 0}
              onPress={() => dialog.open('share')}
            />
            <IconButton
              label="Delete the set"
              icon="trash"
              tone="muted"
              onPress={() => setIsAsking(true)}
            />
          </>
        }
      >
        <TitleField label="Set name" name={set.name} onRename={(name) => renameSet(id, name)} />
      </Header>
      {entries.length === 0 ? (
        <Notice title="No songs yet" detail="Add some, then hold one and drag it into place." />
      ) : (
        <DragList
          isVertical
          items={entries}
          itemSize={SET_ROW_HEIGHT}
          focusIndex={-1}
          onMove={onMove}
          renderItem={({ listing, entry }, index, isDragged) => (
            <SetRow {...{ listing, entry, index, isDragged, onOpen, onKey, onMove, onRemove }} />
          )}
        />
      )}
      <Toast />
      {removed && (
        <UndoBar
          message={`Took out ${removed.listing.name}`}
          undoLabel={`Undo taking out ${removed.listing.name}`}
          onUndo={() => putBack(removed)}
        />
      )}
      <Footer>
        <Button
          label="Add songs"
          icon="plus"
          onPress={() => dialog.open('add')}
          style={layout.fill}
        />
        <Button
          label="Stand"
          icon="stand"
          variant="filled"
          disabled={entries.length === 0}
          onPress={() => onOpen(0)}
          style={layout.fill}
        />
      </Footer>
      <Dialogs
        state={dialog}
        dialogs={{
          add: ['Add songs', <AddSongs set={set} />],
          share: ['Print or share', <SetShare name={set.name} places={entries} />],
          key: ['Key and capo', entries[keyed] && <EntryForm setId={id} place={entries[keyed]} />],
        }}
      />
      <ConfirmDialog
        title={`Delete ${set.name}?`}
        message="Its songs stay."
        action="Delete set"
        visible={isAsking}
        onConfirm={() => deleteSet(id)}
        onClose={() => setIsAsking(false)}
      />
    </View>
  );
}
