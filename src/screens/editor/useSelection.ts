import { useCallback, useState } from 'react';
import type { Step } from '../../lib/model/schema';

type Selection = {
  /** The step on the board, which is the one that edits act on. */
  position: number;
  soundingId: string | null;
  /** Also stops the board from following playback. */
  select: (id: string) => void;
  onPlay: () => void;
  onSounding: (id: string | null) => void;
};

/** The board follows playback until the player chooses a step, and then stays on that. */
export function useSelection(steps: Step[]): Selection {
  const [chosen, setChosen] = useState({ id: '', isFollowing: false });
  const [soundingId, onSounding] = useState<string | null>(null);
  const shownId = (chosen.isFollowing && soundingId) || chosen.id;
  const found = steps.findIndex(({ id }) => id === shownId);
  // When the step goes, its neighbour takes over.
  const [lastFound, setLastFound] = useState(0);
  if (found >= 0 && found !== lastFound) setLastFound(found);
  return {
    position: found >= 0 ? found : Math.min(lastFound, steps.length - 1),
    soundingId,
    select: useCallback((id) => setChosen({ id, isFollowing: false }), []),
    onPlay: useCallback(() => setChosen(({ id }) => ({ id, isFollowing: true })), []),
    onSounding,
  };
}
