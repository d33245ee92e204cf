import { AppState } from 'react-native';
import { isRingerSilenced } from '../haptics';
import { showToast } from '../state/toast';
import { restAudio, startTake, type Take } from './guitar';
import type { Bar } from './patterns';

/** Time to build the first notes before they are due. */
const LEAD_SECONDS = 0.05;
/** Bars go onto the audio clock this far ahead, so that a busy screen cannot make them late. */
const LOOKAHEAD_SECONDS = 1;
const TICK_MS = 40;

export type Performance = {
  /** Asked shortly before each bar is due. Null ends the performance. */
  barAt: (index: number) => Bar | null;
  onBar?: (index: number) => void;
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
  const take = await startTake();
  const { barAt, onBar } = playback.performance;
  playback.take = take;

  const starts: number[] = [];
  let nextStart = take.now() + LEAD_SECONDS;
  let begun = 0;
  while (current === playback) {
    const now = take.now();
    const bar = nextStart < now + LOOKAHEAD_SECONDS && barAt(starts.length);
    if (bar) {
      const start = Math.max(nextStart, now);
      bar.notes.forEach((note) => take.pluck(note, start));
      starts.push(start);
      nextStart = start + bar.seconds;
    }
    if (now >= nextStart) return;
    if (starts[begun] <= now) onBar?.(begun++);
    await new Promise((resolve) => setTimeout(resolve, TICK_MS));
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
  return play({ barAt: (index) => (index === 0 ? bar : null) });
}

AppState.addEventListener('change', (state) => {
  if (state !== 'background') return;
  stopPlayback();
  restAudio();
});
