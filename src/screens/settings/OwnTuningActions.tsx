import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/layout/ConfirmDialog';
import { starsAfterRetuning } from '../../lib/model/retune';
import type { Tuning } from '../../lib/model/schema';
import { useData } from '../../lib/state/data';
import { deleteTuning } from '../../lib/state/tuningActions';
import { counted } from '../../lib/wording';

export function OwnTuningActions({
  tuning,
  onEdit,
}: {
  tuning: Tuning;
  onEdit: () => void;
}): ReactElement {
  const { name } = tuning;
  const lost = useData((data) => starsAfterRetuning(data, tuning).lost);
  const starWarning = lost > 0 ? `This also deletes its ${counted(lost, 'starred shape')}. ` : '';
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
        message={`${starWarning}Progressions made in this tuning keep their shapes.`}
        action="Delete tuning"
        visible={isAsking}
        onConfirm={() => deleteTuning(tuning)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
