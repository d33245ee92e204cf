import { useCallback, useState } from 'react';
import type { Showing } from '../../lib/audio/schedule';
import type { Step } from '../../lib/model/schema';

export const NOTHING_SOUNDS: Showing = { soundingId: null, comingId: null };

export type Selection = Showing & {
  /** The step on the board, which is the one that edits act on. */
  position: number;
  /** The step that the player chose, which the board leaves to follow playback. */
  chosen: number;
  /** How far into the chosen step Play starts. Null if it starts from the top. */
  startBeat: number | null;
  /** The step that follows the one on the board, while that is following playback. */
  coming: Step | undefined;
  /** Chooses a step, and starts Play there. Also stops the board from following playback. */
  select: (id: string, beat?: number) => void;
  /** The same for a step that is only being edited, which does not move where Play starts. */
  hold: (id: string) => void;
  follow: () => void;
  onShowing: (showing: Showing) => void;
};

type Choice = { id: string; startBeat: number | null; isFollowing: boolean };

/** The board follows playback until the player chooses a step, and then stays on that. */
export function useSelection(steps: Step[]): Selection {
  const [choice, setChoice] = useState<Choice>({ id: '', startBeat: null, isFollowing: false });
  const [soundingId, setSoundingId] = useState<string | null>(null);
  const [comingId, setComingId] = useState<string | null>(null);
  const positionOf = (wanted: string | null): number => steps.findIndex(({ id }) => id === wanted);
  const found = positionOf(choice.id);
  // When the step goes, its neighbour takes over.
  const [lastFound, setLastFound] = useState(0);
  if (found >= 0 && found !== lastFound) setLastFound(found);
  const chosen = found >= 0 ? found : Math.min(lastFound, steps.length - 1);
  const followed = choice.isFollowing ? positionOf(soundingId ?? comingId) : -1;
  const { startBeat } = choice;
  return {
    position: followed >= 0 ? followed : chosen,
    chosen,
    startBeat:
      found < 0 || startBeat === null ? null : startBeat < steps[found].beats ? startBeat : 0,
    soundingId,
    comingId,
    coming: followed >= 0 && soundingId ? steps[positionOf(comingId)] : undefined,
    select: useCallback(
      (id, beat = 0) => setChoice({ id, startBeat: beat, isFollowing: false }),
      [],
    ),
    hold: useCallback(
      (id) =>
        setChoice((last) => ({
          id,
          startBeat: last.id === id ? last.startBeat : null,
          isFollowing: false,
        })),
      [],
    ),
    follow: useCallback(() => setChoice((last) => ({ ...last, isFollowing: true })), []),
    onShowing: useCallback((showing) => {
      setSoundingId(showing.soundingId);
      setComingId(showing.comingId);
    }, []),
  };
}
