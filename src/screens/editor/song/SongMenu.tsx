import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionRow } from '../../../components/Row';
import type { Purpose } from '../../../lib/model/progression/entry';
import type { Progression } from '../../../lib/model/schema';
import { redoEdit, useHistory } from '../../../lib/state/songEdits';
import type { EditorSheet } from '../EditorSheets';
import { STYLE_WORDS } from './StyleForm';

type Props = {
  song: Progression;
  onSheet: (sheet: EditorSheet) => void;
  onType: (purpose: Purpose) => void;
  onSettings: () => void;
  onDone: () => void;
};

export function SongMenu({ song, onSheet, onType, onSettings, onDone }: Props): ReactElement {
  const redoCount = useHistory((histories) => histories[song.id]?.redo.length ?? 0);
  const disabled = song.steps.length === 0;
  function openSettings(): void {
    onDone();
    onSettings();
  }
  return (
    <ScrollView>
      <ActionRow label="Edit as text" icon="text" onPress={() => onType({ kind: 'rewrite' })} />
      <ActionRow
        label={`Style: ${STYLE_WORDS[song.style][0]}`}
        icon="right"
        disabled={disabled}
        onPress={() => onSheet('style')}
      />
      <ActionRow
        label="Simplify"
        icon="right"
        disabled={disabled}
        onPress={() => onSheet('simplify')}
      />
      <ActionRow
        label="Print or share"
        icon="share"
        disabled={disabled}
        onPress={() => onSheet('share')}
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
