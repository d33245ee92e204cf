import type { ReactElement } from 'react';
import { UndoBar } from '../../components/feedback/UndoBar';
import type { Listing } from '../../lib/model/schema';
import { useData } from '../../lib/state/data';
import { undoDelete } from '../../lib/state/progressionActions';
import { counted, someOf } from '../../lib/wording';

/** An Undo for each song that was just deleted, with the sets that it has left. */
export function DeletedSongs({ listings }: { listings: Listing[] }): ReactElement[] {
  const sets = useData((data) => data.sets);
  return listings
    .filter(({ deletedAt }) => deletedAt !== null)
    .map(({ id, name }) => {
      const left = sets.filter(({ entries }) => entries.some(({ songId }) => songId === id));
      return (
        <UndoBar
          key={id}
          message={`Deleted ${name}`}
          detail={
            left.length > 0
              ? `Taken out of ${counted(left.length, 'set')}: ${someOf(left)}`
              : undefined
          }
          undoLabel={`Undo deleting ${name}`}
          onUndo={() => undoDelete(id)}
        />
      );
    });
}
