import { findProgression, type AppData } from '../model/appData';
import { newId, tidyName } from '../model/names';
import {
  firstVoicing,
  MAX_STEPS,
  revoiceSteps,
  smoothSteps,
  UNTITLED,
  type Progression,
  type Step,
} from '../model/progressions';
import { isSameShape, type ChordSpec, type HandLimits, type Voicing } from '../music';
import { currentTuning, edit, useData } from './data';

export const UNDO_MS = 5000;

const purgeTimers = new Map<string, ReturnType<typeof setTimeout>>();

function patched(
  data: AppData,
  id: string,
  change: Partial<Progression>,
): Pick<AppData, 'progressions'> {
  return {
    progressions: data.progressions.map((own) =>
      own.id === id ? { ...own, isDraft: undefined, ...change } : own,
    ),
  };
}

/** Does nothing unless the progression exists and its steps are loaded. */
function editSteps(
  id: string,
  change: (steps: Step[], progression: Progression) => Step[],
  details: Partial<Progression> = {},
): Promise<boolean> {
  return edit((data) => {
    const progression = findProgression(data, id);
    const before = data.steps[id];
    if (!progression || !before) return {};
    const steps = change(before, progression);
    if (steps === before) return {};
    return {
      ...patched(data, id, { ...details, stepCount: steps.length, updatedAt: Date.now() }),
      steps: { ...data.steps, [id]: steps },
    };
  });
}

/** The saved neck length and stretch. The Chords tab's fret range does not bind a progression. */
export function handLimits(): HandLimits {
  const { maxFret, maxStretch } = useData.getState().settings;
  return { maxFret, maxStretch };
}

export function createProgression(): Progression {
  const { id: tuningId, pitches } = currentTuning(useData.getState());
  const id = newId();
  const times = { createdAt: Date.now(), updatedAt: Date.now(), deletedAt: null };
  const progression = {
    id,
    name: UNTITLED,
    tuningId,
    pitches,
    stepCount: 0,
    isDraft: true,
    ...times,
  };
  useData.setState((data) => ({
    progressions: [...data.progressions, progression],
    steps: { ...data.steps, [id]: [] },
  }));
  return progression;
}

/** Forgets a progression that was created and never edited. */
export function discardDraft(id: string): Promise<boolean> {
  return edit(({ progressions }) => ({
    progressions: progressions.filter((own) => own.id !== id || !own.isDraft),
  }));
}

export function renameProgression(id: string, name: string): Promise<boolean> {
  return edit((data) =>
    patched(data, id, { name: tidyName(name) || UNTITLED, updatedAt: Date.now() }),
  );
}

export function deleteProgression(id: string): Promise<boolean> {
  const purge = (): void =>
    void edit(({ progressions }) => ({
      progressions: progressions.filter((own) => own.id !== id),
    }));
  clearTimeout(purgeTimers.get(id));
  purgeTimers.set(id, setTimeout(purge, UNDO_MS));
  return edit((data) => patched(data, id, { deletedAt: Date.now() }));
}

export function undoDelete(id: string): Promise<boolean> {
  clearTimeout(purgeTimers.get(id));
  return edit((data) => patched(data, id, { deletedAt: null }));
}

/** Appends a chord, or returns why it cannot. A `chosen` shape is pinned unless it is voicing 1. */
export function addStep(id: string, chord: ChordSpec, chosen?: Voicing): string | null {
  if ((useData.getState().steps[id]?.length ?? 0) >= MAX_STEPS)
    return `A progression can have at most ${MAX_STEPS} chords`;
  void editSteps(id, (steps, { pitches }) => {
    const first = firstVoicing(chord, pitches, handLimits());
    const voicing = chosen ?? first;
    const pinned = !isSameShape(voicing?.frets, first?.frets);
    return [...steps, { id: newId(), chordName: chord.display, voicing, pinned }];
  });
  return null;
}

export function changeStep(
  id: string,
  stepId: string,
  change: Partial<Pick<Step, 'voicing' | 'pinned'>>,
): Promise<boolean> {
  return editSteps(id, (steps) =>
    steps.map((step) => (step.id === stepId ? { ...step, ...change } : step)),
  );
}

export function removeStep(id: string, stepId: string): Promise<boolean> {
  return editSteps(id, (steps) => steps.filter((step) => step.id !== stepId));
}

export function restoreStep(id: string, step: Step, position: number): Promise<boolean> {
  return editSteps(id, (steps) =>
    steps.length < MAX_STEPS
      ? [...steps.slice(0, position), step, ...steps.slice(position)]
      : steps,
  );
}

export function moveStep(id: string, from: number, to: number): Promise<boolean> {
  return editSteps(id, (steps) => {
    if (from === to || !steps[from] || !steps[to]) return steps;
    const moved = steps.filter((_, position) => position !== from);
    moved.splice(to, 0, steps[from]);
    return moved;
  });
}

/** Returns how many steps got a new voicing, or 'pins' if none did but some would without them. */
export function optimizeProgression(id: string): number | 'pins' {
  let outcome: number | 'pins' = 0;
  void editSteps(id, (steps, { pitches }) => {
    const smooth = smoothSteps(steps, pitches, handLimits());
    outcome = smooth.filter((step, position) => step !== steps[position]).length;
    if (outcome > 0) return smooth;
    const free = steps.map((step) => ({ ...step, pinned: false }));
    if (smoothSteps(free, pitches, handLimits()).some((step, at) => step !== free[at]))
      outcome = 'pins';
    return steps;
  });
  return outcome;
}

/** Moves a progression to the current tuning. The pins go, since their frets no longer fit. */
export function revoiceProgression(id: string): Promise<boolean> {
  const { id: tuningId, pitches } = currentTuning(useData.getState());
  return editSteps(id, (steps, from) => revoiceSteps(steps, from.pitches, pitches, handLimits()), {
    tuningId,
    pitches,
  });
}
