import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { stopPlayback } from '../../lib/audio/player';
import type { Progression } from '../../lib/model/schema';
import { momentOf } from '../../lib/model/song/route';
import { stepOf } from '../../lib/model/song/timeline';
import { stepsOf, type Step } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { enterSong, focusOf, useSession, type Session } from '../../lib/state/session';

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

/** A song that is not the session's has nothing selected or playing. */
const sessionFor = (song: Progression, session: Session): Session =>
  session.songId === song.id ? session : useSession.getInitialState();

export function useCursor(song: Progression): Cursor {
  const position = useSession((session) => focusOf(song, sessionFor(song, session)));
  // Steps are looked up outside the selector. An edit makes them anew, which would draw the screen twice.
  const marks = useSession(
    useShallow((session) => {
      const { selected, isOnlyShown, showing, holds } = sessionFor(song, session);
      return {
        bookmark: selected,
        isOnlyShown,
        soundingId: showing?.soundingId ?? null,
        comingId: showing?.comingId ?? null,
        isPlaying: !!showing,
        isHeld: !!showing && holds > 0,
      };
    }),
  );
  return useMemo(() => {
    const { bookmark, isOnlyShown, ...playback } = marks;
    const steps = stepsOf(song);
    const moment = bookmark && momentOf(song, bookmark);
    return {
      ...playback,
      position,
      selected: moment && !isOnlyShown ? steps[moment.position] : undefined,
      selectedBeat: moment?.beat ?? 0,
      coming:
        steps[position]?.id === playback.soundingId ? stepOf(song, playback.comingId) : undefined,
    };
  }, [song, position, marks]);
}
