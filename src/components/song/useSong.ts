import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { stopPlayback } from '../../lib/audio/player';
import type { Progression } from '../../lib/model/schema';
import { momentOf } from '../../lib/model/song/route';
import { stepOf } from '../../lib/model/song/timeline';
import { stepsOf, type Step } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { enterSong, focusOf, useSession } from '../../lib/state/session';

/** An open song, which is the session's while its screen is in front. Leaving the screen stops the music. */
export function useSong(id: string): Progression | undefined {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    enterSong(id);
    return stopPlayback;
  }, [id, isFocused]);
  return useData((data) => data.opened[id]);
}

export type Cursor = {
  /** The step on the board. */
  position: number;
  /** The step that the player tapped, if any, and how far into it. */
  selected: Step | undefined;
  selectedBeat: number;
  isPlaying: boolean;
  /** The screen is on the selected step, and not following the music. */
  isHeld: boolean;
  soundingId: string | null;
  comingId: string | null;
  /** The step after the one on the board, while that follows the music. */
  coming: Step | undefined;
};

export function useCursor(song: Progression): Cursor {
  return useSession(
    useShallow((session) => {
      const { selected, showing } =
        session.songId === song.id ? session : useSession.getInitialState();
      const position = focusOf(song, { selected, showing, holds: session.holds });
      const [soundingId, comingId] = [showing?.soundingId ?? null, showing?.comingId ?? null];
      const moment = selected && momentOf(song, selected);
      return {
        ...{ position, soundingId, comingId },
        selected: moment && !session.isOnlyShown ? stepsOf(song)[moment.position] : undefined,
        selectedBeat: moment?.beat ?? 0,
        isPlaying: !!showing,
        isHeld: !!showing && session.holds > 0,
        coming: stepsOf(song)[position]?.id === soundingId ? stepOf(song, comingId) : undefined,
      };
    }),
  );
}
