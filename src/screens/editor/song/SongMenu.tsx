import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionRow } from '../../../components/controls/Row';
import type { Progression } from '../../../lib/model/schema';
import type { Purpose } from '../../../lib/model/song/entry';
import { stepsOf } from '../../../lib/music';
import { redoEdit, useHistory } from '../../../lib/state/songEdits';
import type { EditorDialog } from '../parts';
import { STYLE_WORDS } from './StyleForm';

type Props = {
  song: Progression;
  onDialog: (dialog: EditorDialog) => void;
  onType: (purpose: Purpose) => void;
  onSettings: () => void;
  onDone: () => void;
};

export function SongMenu({ song, onDialog, onType, onSettings, onDone }: Props): ReactElement {
  const redoCount = useHistory((histories) => histories[song.id]?.redo.length ?? 0);
  const disabled = stepsOf(song).length === 0;
  const isEmpty = song.order.length === 0;
  function openSettings(): void {
    onDone();
    onSettings();
  }
  return (
    <ScrollView>
      <ActionRow label="Edit as text" icon="text" onPress={() => onType({ kind: 'rewrite' })} />
      <ActionRow
        label="Sections"
        icon="right"
        disabled={isEmpty}
        onPress={() => onDialog('sections')}
      />
      <ActionRow
        label={`Style: ${STYLE_WORDS[song.style][0]}`}
        icon="right"
        disabled={disabled}
        onPress={() => onDialog('style')}
      />
      <ActionRow
        label="Simplify"
        icon="right"
        disabled={disabled}
        onPress={() => onDialog('simplify')}
      />
      <ActionRow
        label="Print or share"
        icon="share"
        disabled={isEmpty}
        onPress={() => onDialog('share')}
      />
      <ActionRow
        label="Redo"
        icon="redo"
        repeats
        disabled={redoCount === 0}
        onPress={() => redoEdit(song.id)}
      />
      <ActionRow label="Settings" icon="settings" onPress={openSettings} />
    </ScrollView>
  );
}
