import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { SetupChip } from './SetupChip';

export function EmptySong(props: ComponentProps<typeof SetupChip>): ReactElement {
  return (
    <Notice
      title="No chords yet"
      detail={'Tap chords, paste a sheet, or type words or bars:\n| Am7 D7 | Gmaj7 | % |'}
    >
      <SetupChip {...props} />
    </Notice>
  );
}
