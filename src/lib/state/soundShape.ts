import { strum } from '../audio/phrases';
import { audition } from '../audio/player';
import { afterPaint } from '../device/afterPaint';
import { withCapo } from '../model/capo';
import type { Progression } from '../model/schema';
import { soundingPitches, type Voicing } from '../music';
import { useData } from './data';

/** Strums a shape in a song's tuning and with its capo, once the edit that brought it is drawn. */
export function soundShape({ pitches, capo }: Progression, { frets }: Voicing): void {
  const { strumMs } = useData.getState().settings;
  // The first sound starts the audio, which is slow.
  void afterPaint().then(() =>
    audition(strum(soundingPitches(frets, withCapo(pitches, capo)), strumMs)),
  );
}
