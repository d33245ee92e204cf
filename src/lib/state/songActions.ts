import { handOf } from '../model/hand';
import { changeSong, changeStep, withFields, type Edit } from '../model/progression/edit';
import { unpin } from '../model/progression/pins';
import { appendShown, substituteIn, type ShownChord } from '../model/progression/shownChord';
import { isHeldByPins, optimize } from '../model/progression/solver';
import { duplicateStep } from '../model/progression/stepEdits';
import { withTempo } from '../model/progression/tempo';
import type { Progression, Step } from '../model/schema';
import { counted } from '../wording';
import { currentTuning, openProgression, useData } from './data';
import { createProgression } from './progressionActions';
import { editSong } from './songEdits';
import { showToast } from './toast';

// What the editor's controls do to a song, where that is more than one plain edit.

export function renameSong(id: string, name: string): void {
  editSong(id, changeSong({ name }), 'rename');
}

export function setTempo(id: string, tempo: number): void {
  editSong(id, (song) => withTempo(song, tempo), 'tempo');
}

export function optimizeSong(id: string): void {
  const data = useData.getState();
  const [before, { song: after }] = [data.opened[id], editSong(id, optimize)];
  if (!before || !after) return;
  const changed = after.steps.filter((step, at) => step !== before.steps[at]).length;
  if (changed > 0) showToast(`Changed ${counted(changed, 'chord')}`);
  else if (isHeldByPins(after, handOf(data)))
    showToast('Nothing changed: unpin a chord to get smoother shapes');
  else showToast('Nothing changed: these are already the smoothest');
}

export function togglePin(id: string, step: Step): void {
  editSong(id, step.pinned ? unpin(step.id) : changeStep(step.id, { pinned: true }));
}

export function duplicateChord(id: string, stepId: string): void {
  const { refusal } = editSong(id, duplicateStep(stepId));
  if (refusal) showToast(refusal);
}

/** Makes the song a value that the player has previewed. */
export function acceptSong(song: Progression, kind?: string): void {
  editSong(song.id, () => song, kind);
}

/** Says that the song's tuning is as the player wants it, until they next change their own. */
export function withTuningAccepted(song: Progression): Progression {
  return withFields(song, { settledUnder: currentTuning(useData.getState()).pitches.join() });
}

/** Adds a chord from Chords or Identify, to a new song if there is no `id`, and says what was stored. */
export async function addShownChord(
  shown: ShownChord,
  { id, name }: { id?: string; name: string },
): Promise<void> {
  if (id && !(await openProgression(id))) return;
  const append: Edit = (song, hand) => appendShown(shown)({ ...song, name }, hand);
  const { song, refusal } = editSong(id ?? createProgression(), append);
  const substitute = song && substituteIn(song, shown, handOf(useData.getState()));
  showToast(
    refusal ??
      (substitute
        ? `Added ${shown.name} to ${name} as ${substitute}`
        : `Added ${shown.name} to ${name}`),
  );
}
