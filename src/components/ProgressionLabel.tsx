import type { ReactElement } from 'react';
import { countChords, type Progression } from '../lib/model/progressions';
import { RowLabel } from './Row';

const EDITED = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export function ProgressionLabel({
  progression,
  remark,
}: {
  progression: Progression;
  remark?: string;
}): ReactElement {
  const { name, stepCount, updatedAt } = progression;
  return (
    <RowLabel
      label={name}
      detail={`${countChords(stepCount)} · ${remark ?? EDITED.format(updatedAt)}`}
    />
  );
}
