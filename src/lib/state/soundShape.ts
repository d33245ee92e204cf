import { strum } from '../audio/phrases';
import { audition } from '../audio/player';
import { withCapo } from '../model/capo';
import type { Progression } from '../model/schema';
import { soundingPitches, type Voicing } from '../music';
import { useData } from './data';

/** Strums a shape in a song's tuning and with its capo, as it is added. */
export function soundShape({ pitches, capo }: Progression, { frets }: Voicing): void {
  const { strumMs } = useData.getState().settings;
  audition(strum(soundingPitches(frets, withCapo(pitches, capo)), strumMs));
}
