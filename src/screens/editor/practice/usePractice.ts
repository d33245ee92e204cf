import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useLatest } from '../../../components/useLatest';
import { play, stopPlayback } from '../../../lib/audio/player';
import { firstCue, type Spot } from '../../../lib/audio/practice';
import { keepAwake } from '../../../lib/keepAwake';
import { routeOf, type Loop } from '../../../lib/model/progression/route';
import { timelineOf } from '../../../lib/model/progression/timeline';
import type { Progression } from '../../../lib/model/schema';
import { useData } from '../../../lib/state/data';
import { NOTHING_SOUNDS, type Selection } from '../useSelection';

export type Playing = {
  isPlaying: boolean;
  loop: Loop;
  /** Counted from 1. Null if Play starts at the top of the song, or of its loop. */
  startBar: number | null;
  start: () => void;
  startFromTop: () => void;
  setLoop: (loop: Loop) => void;
};

export function usePractice(song: Progression, selection: Selection): Playing {
  const { position, chosen, startBeat, select, hold, follow, onShowing } = selection;
  const [isPlaying, setIsPlaying] = useState(false);
  const [loop, setLoop] = useState<Loop>('off');
  const route = useMemo(() => routeOf(song, loop, chosen), [song, loop, chosen]);
  const read = useLatest(() => ({ song, route, settings: useData.getState().settings }));
  useFocusEffect(useCallback(() => stopPlayback, []));

  const top = { position: route.first, beat: 0 };
  const spot = startBeat === null || route.isBarEach ? top : { position: chosen, beat: startBeat };
  const place = timelineOf(song).places.get(song.steps[spot.position]?.id);
  const isTop = spot.position === top.position && spot.beat === 0;

  function playFrom(start: Spot): void {
    const letSleep = keepAwake();
    void play({
      first: () => firstCue(read, start),
      onCue: ({ showing }) => onShowing(showing!),
      onEnd() {
        letSleep();
        onShowing(NOTHING_SOUNDS);
        setIsPlaying(false);
      },
    });
    setIsPlaying(true);
    follow();
  }

  return {
    isPlaying,
    loop,
    startBar:
      place && !isTop
        ? 1 + place.bar + Math.floor((place.beat + spot.beat) / song.beatsPerBar)
        : null,
    start: useLatest(() => playFrom(spot)),
    startFromTop: useLatest(() => {
      select(song.steps[top.position].id);
      playFrom(top);
    }),
    setLoop: useLatest((wanted: Loop) => {
      // While it plays, the loop is of what is on the board.
      if (isPlaying) {
        hold(song.steps[position].id);
        follow();
      }
      setLoop(wanted);
    }),
  };
}
