import { memo, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/controls/Button';
import { TitleField } from '../../components/controls/TitleField';
import { Header } from '../../components/layout/Header';
import type { Purpose } from '../../lib/model/song/entry';
import { songActions } from '../../lib/state/songActions';
import { undoEdit, useHistory } from '../../lib/state/songEdits';

type Props = {
  id: string;
  name: string;
  /** What is being typed, if anything, and whether that hides the song. */
  purpose?: Purpose['kind'];
  isCovered: boolean;
  onBack: () => void;
  onDialog: (dialog: 'menu') => void;
};

/** Nothing here may change a song that is hidden, or the step or text that a field is for. */
export const EditorHeader = memo(function EditorHeader({
  id,
  name,
  purpose,
  isCovered,
  onBack,
  onDialog,
}: Props): ReactElement {
  const canUndo = useHistory((histories) => !!histories[id]?.undo.length);
  if (purpose === 'rewrite') return <Header title="Edit as text" onBack={onBack} />;
  const isUndoSafe = !purpose || (purpose === 'append' && !isCovered);
  return (
    <Header
      onBack={onBack}
      actions={
        <>
          <IconButton
            label="Undo"
            icon="undo"
            repeats
            disabled={!canUndo || !isUndoSafe}
            onPress={() => undoEdit(id)}
          />
          {!purpose && (
            <Button
              label="Song"
              aria-label="Song menu"
              icon="down"
              variant="plain"
              onPress={() => onDialog('menu')}
            />
          )}
        </>
      }
    >
      <TitleField
        label="Progression name"
        name={name}
        onRename={(typed) => songActions.rename(id, typed)}
      />
    </Header>
  );
});
