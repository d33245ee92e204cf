import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/layout/ConfirmDialog';
import type { Tuning } from '../../lib/model/schema';
import { deleteTuning } from '../../lib/state/settingsActions';

export function OwnTuningActions({
  tuning: { id, name },
  onEdit,
}: {
  tuning: Tuning;
  onEdit: () => void;
}): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton label={`Edit ${name}`} icon="edit" tone="muted" onPress={onEdit} />
      <IconButton
        label={`Delete ${name}`}
        icon="trash"
        tone="muted"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        title={`Delete ${name}?`}
        message="Progressions made in this tuning keep their shapes."
        action="Delete tuning"
        visible={isAsking}
        onConfirm={() => deleteTuning(id)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
