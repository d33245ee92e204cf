import { EMPTY_BODY } from '../../music';
import { newId } from '../ids';
import type { Progression, Tuning } from '../schema';
import { UNTITLED } from './titles';

/** What a progression has until it is told otherwise. */
export const USUAL = {
  name: UNTITLED,
  artist: '',
  capo: 0,
  tempoBpm: 80,
  beatsPerBar: 4,
  style: 'familiar',
  pattern: 'chord',
  strum: '',
  key: '',
  swing: false,
  scrollSpeed: 5,
  acceptedUnder: '',
} as const;

export function newProgression(tuning: Tuning, capo: number, now: number): Progression {
  const times = { createdAt: now, updatedAt: now };
  return {
    ...USUAL,
    id: newId(),
    tuningId: tuning.id,
    pitches: tuning.pitches,
    capo,
    acceptedUnder: tuning.pitches.join(),
    ...times,
    notes: '',
    ...EMPTY_BODY,
  };
}
