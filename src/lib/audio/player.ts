import { AppState } from 'react-native';
import { isRingerSilenced } from '../haptics';
import { showToast } from '../state/toast';
import { discardAudio, onHeadphonesLost, restAudio, startTake, type Take } from './guitar';
import type { Bar } from './patterns';
import { createSchedule, type Cue } from './schedule';

const TICK_MS = 40;
/** A call or an alarm freezes the audio clock on iOS. Slow outputs take up to a second to start it. */
const STALLED_TICKS = 1500 / TICK_MS;

export type Performance = {
  /** Null if there is nothing to play. */
  first: () => Cue | null;
  /** Called as each cue begins to sound. */
  onCue?: (id: string) => void;
  /** Called once, however it ends. */
  onEnd?: () => void;
};

type Playback = { performance: Performance; take?: Take };

let current: Playback | null = null;

export function stopPlayback(): void {
  const ending = current;
  current = null;
  ending?.performance.onEnd?.();
  ending?.take?.damp();
}

async function perform(playback: Playback): Promise<void> {
  if (await isRingerSilenced()) return showToast('Your phone is on silent');
  const take = (playback.take = await startTake());
  const { first, onCue } = playback.performance;
  const advance = createSchedule(take, first, onCue);

  let stillTicks = 0;
  while (current === playback && advance()) {
    const before = take.now();
    await new Promise((resolve) => setTimeout(resolve, TICK_MS));
    stillTicks = take.now() === before ? stillTicks + 1 : 0;
    if (current === playback && stillTicks > STALLED_TICKS) {
      stopPlayback();
      discardAudio();
    }
  }
}

/** Damps whatever is sounding and plays. A failure shows a toast and never throws. */
export async function play(performance: Performance): Promise<void> {
  stopPlayback();
  const playback = (current = { performance });
  await perform(playback).catch(() => showToast('Audio unavailable'));
  if (current === playback) stopPlayback();
}

export function playBar(bar: Bar): Promise<void> {
  return play({ first: () => ({ id: '', bar, next: () => null }) });
}

onHeadphonesLost(stopPlayback);

AppState.addEventListener('change', (state) => {
  if (state !== 'background') return;
  stopPlayback();
  restAudio();
});
