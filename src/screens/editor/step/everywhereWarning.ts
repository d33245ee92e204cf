import type { Hand } from '../../../lib/model/hand';
import type { Progression } from '../../../lib/model/schema';
import { applyEdit } from '../../../lib/model/song/applyEdit';
import { choicesLost, hasChoices, lossWords } from '../../../lib/model/song/losses';
import { setScope } from '../../../lib/model/song/pins';
import type { Step } from '../../../lib/music';

/** What pinning a step's shape everywhere would take from other chords. Empty if nothing. */
export function everywhereWarning(song: Progression, step: Step, hand: Hand): string {
  if (!hasChoices(song)) return '';
  const pinned = applyEdit(setScope(step.id, 'everywhere'), song, hand);
  // The new pin is meant to replace the old one.
  const words = lossWords(choicesLost(song, pinned).filter(({ kind }) => kind !== 'pin'));
  return words && `If you pin it everywhere: ${words}`;
}
