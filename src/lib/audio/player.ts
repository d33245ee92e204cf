import { AppState } from 'react-native';
import { afterPaint } from '../device/afterPaint';
import { isRingerSilenced } from '../device/haptics';
import { showToast } from '../state/toast';
import { discardAudio, onHeadphonesLost, restAudio, startTake } from './guitar';
import type { Phrase } from './phrases';
import { createSchedule, type Cue } from './schedule';
import type { Take } from './take';

const TICK_MS = 40;
/** A call or an alarm freezes the audio clock on iOS. Wait 1.5 s to be sure, as some outputs take 1 s to start. */
const STALLED_TICKS = 1500 / TICK_MS;

export type Performance = {
  /** Null if there is nothing to play. */
  first: () => Cue | null;
  /** Called as each cue begins to sound. */
  onCue?: (cue: Cue) => void;
  /** Called once, however it ends. */
  onEnd?: () => void;
  /** The user did not press Play, so a failure shows no message. */
  isUnasked?: boolean;
};

type Playback = { performance: Performance; take?: Take };

let current: Playback | null = null;

export function stopPlayback(): void {
  const ending = current;
  current = null;
  ending?.performance.onEnd?.();
  ending?.take?.damp();
}

function excuse({ performance }: Playback, message: string): void {
  if (!performance.isUnasked) showToast(message);
}

async function perform(playback: Playback): Promise<void> {
  if (await isRingerSilenced()) return excuse(playback, 'Your phone is on silent');
  const take = (playback.take = await startTake());
  if (current !== playback) return take.damp();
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
  await perform(playback).catch(() => excuse(playback, 'Audio unavailable'));
  if (current === playback) stopPlayback();
}

const inTurn = ([phrase, ...later]: Phrase[]): Cue | null =>
  phrase ? { phrase, next: () => inTurn(later) } : null;

export function playPhrase(phrase: Phrase): Promise<void> {
  return play({ first: () => inTurn([phrase]) });
}

/** Sounds shapes in turn as they are chosen, unless that would stop a song. */
export function audition(...phrases: Phrase[]): void {
  // The shape is drawn first, as the first sound has to start the audio.
  void afterPaint().then(() =>
    current?.performance.onCue
      ? undefined
      : play({ first: () => inTurn(phrases), isUnasked: true }),
  );
}

onHeadphonesLost(stopPlayback);

AppState.addEventListener('change', (state) => {
  if (state !== 'background') return;
  stopPlayback();
  restAudio();
});
