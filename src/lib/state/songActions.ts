import { handOf } from '../model/hand';
import type { Progression } from '../model/schema';
import { applyEdit } from '../model/song/applyEdit';
import type { Edit } from '../model/song/edit';
import * as edits from '../model/song/edits';
import { choicesLost, lossWords, type LossKind } from '../model/song/losses';
import { isSameVoicing } from '../model/song/shapes';
import { substituteIn, type ShownChord } from '../model/song/shownChord';
import { pinsAgainstStyle } from '../model/song/solver';
import { stepsOf } from '../music';
import { counted } from '../wording';
import { currentTuning, openProgression, useData } from './data';
import { createProgression } from './progressionActions';
import { acceptSong, markSong, undoEdit, type Outcome } from './songEdits';
import { showToast } from './toast';

type Edits = typeof edits;
type Actions = {
  [Name in keyof Edits]: (songId: string, ...given: Parameters<Edits[Name]>) => Outcome;
};

/** These come in runs, as with typing or a stepper. A run on one thing is undone as one. */
const RUNS: Partial<Record<keyof Edits, 'song' | 'part'>> = {
  rename: 'song',
  setTempo: 'song',
  setPattern: 'song',
  setStrum: 'song',
  setScrollSpeed: 'song',
  setBeats: 'part',
  chooseShape: 'part',
  setFingers: 'part',
  nameSectionAt: 'part',
  renameSection: 'part',
};

/** What the player means these edits to change, or is told of in another way. */
const MEANT: Partial<Record<keyof Edits, LossKind[]>> = {
  // A banner under the board says when a chosen shape hides the chord's top note.
  chooseShape: ['pin', 'hidden'],
  // Its warning stands beside the choice.
  setScope: ['pin', 'fingers', 'hidden'],
  unpin: ['pin'],
  setFingers: ['fingers'],
  setTop: ['top', 'hidden', 'octave'],
};

function act(name: keyof Edits, songId: string, given: unknown[]): Outcome {
  const data = useData.getState();
  const song = data.opened[songId];
  if (!song) return {};
  const change = (edits[name] as (...given: unknown[]) => Edit)(...given);
  const run = RUNS[name] && (RUNS[name] === 'part' ? `${name} ${given[0]}` : name);
  const outcome = acceptSong(applyEdit(change, song, handOf(data)), run);
  const lost = choicesLost(song, outcome.song!).filter(({ kind }) => !MEANT[name]?.includes(kind));
  const taken = lossWords(lost, 'That took');
  if (outcome.refusal) showToast(outcome.refusal);
  else if (taken) showToast(taken, { label: 'Undo that edit', act: () => undoEdit(songId) });
  return { ...outcome, hasLoss: lost.length > 0 };
}

/** Each edit as an action on an open song: `songActions.removeChord(songId, stepId)`. */
export const songActions = Object.fromEntries(
  (Object.keys(edits) as (keyof Edits)[]).map((name) => [
    name,
    (songId: string, ...given: unknown[]) => act(name, songId, given),
  ]),
) as Actions;

export function optimizeSong(id: string): void {
  const data = useData.getState();
  const [before, { song: after, hasLoss }] = [data.opened[id], songActions.optimize(id)];
  // A toast already says which pins or top notes were lost, and another would replace it.
  if (!before || !after || hasLoss) return;
  const was = stepsOf(before);
  const changed = stepsOf(after).filter(
    ({ voicing }, at) => !isSameVoicing(voicing, was[at].voicing),
  );
  if (changed.length > 0) showToast(`Changed ${counted(changed.length, 'chord')}`);
  else if (pinsAgainstStyle(after, handOf(data)) > 0)
    showToast('Nothing changed: unpin a chord to get smoother shapes');
  else showToast('Nothing changed: these are already the smoothest');
}

/** Says that a song's tuning is as the player wants it, until they next change their own. */
export const tuningAccepted = (): Pick<Progression, 'acceptedUnder'> => ({
  acceptedUnder: currentTuning(useData.getState()).pitches.join(),
});

export const dismissRevoicing = (id: string): void => markSong(id, tuningAccepted());

/** Adds a chord from Chords or Identify, to a new song if there is no `id`, and says what was stored. */
export async function addShownChord(
  shown: ShownChord,
  { id, name }: { id?: string; name: string },
): Promise<void> {
  if (id && !(await openProgression(id))) return;
  const { song, refusal } = songActions.appendShown(id ?? createProgression(name), shown);
  if (!song || refusal) return;
  const substitute = substituteIn(song, shown, handOf(useData.getState()));
  showToast(`Added ${shown.name} to ${name}${substitute ? ` as ${substitute}` : ''}`);
}
