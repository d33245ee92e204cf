import {
  readSheet,
  type Chart,
  type ChartStep,
  type Notation,
  type SheetResult,
} from '../../music';
import type { Progression, Step } from '../schema';
import { isTuning } from '../tuningRules';
import { appendChart, rewriteChart, withNotes } from './chartEdits';
import type { Edit } from './edit';
import { toChart } from './progression';
import { inStyle } from './solver';
import { insertSteps, replaceStep } from './stepEdits';

/** What typed chords are for. */
export type Purpose =
  { kind: 'append' | 'rewrite' } | { kind: 'replace' | 'before' | 'after'; step: Step };

/** Text on its way into a song. `title` is for a sheet that gives none, and `section` was typed before it. */
export type Typed = {
  purpose: Purpose;
  text: string;
  title?: string;
  section?: string;
  notation?: Notation;
};

export const isSheetText = (text: string): boolean => /[\r\n]/.test(text.trim());

function stepsBefore(song: Progression, purpose: Purpose): ChartStep[] {
  if (!('step' in purpose)) return purpose.kind === 'append' ? toChart(song).steps : [];
  const at = song.steps.findIndex(({ id }) => id === purpose.step.id);
  return toChart(song).steps.slice(0, at + Number(purpose.kind === 'after'));
}

/** Reads text as going on from the song. Only an empty song, or its whole text, can take another tuning. */
export function readTyped(
  song: Progression,
  { purpose, text, title, section, notation }: Typed,
): SheetResult {
  const isWhole = song.steps.length === 0 || purpose.kind === 'rewrite';
  const before = stepsBefore(song, purpose);
  const { beatsPerBar, pitches } = song;
  const read = readSheet(text, {
    beatsPerBar,
    pitches,
    before,
    notation,
    takesTuning: (given) => (isWhole || !isSheetText(text)) && isTuning(given),
  });
  if (!read.ok) return read;
  if (read.chart.steps.length === 0 && (purpose.kind !== 'append' || title !== undefined))
    return { ok: false, error: 'No chords were found' };
  // A sheet or a file that names no capo has none, whatever the song began with.
  const isSheet =
    read.chart.steps.length > 0 && isWhole && (title !== undefined || isSheetText(text));
  const steps = read.chart.steps.map((step, at) =>
    at === 0 && section ? { section, ...step } : step,
  );
  return { ...read, chart: { title, ...(isSheet && { capo: 0 }), ...read.chart, steps } };
}

export function editFor({ purpose, text }: Typed, chart: Chart): Edit {
  if (!('step' in purpose))
    return inStyle(purpose.kind === 'append' ? appendChart(chart) : rewriteChart(chart));
  const { kind, step } = purpose;
  const edit = inStyle(
    kind === 'replace'
      ? replaceStep(step.id, chart.steps, /:\d/.test(text))
      : insertSteps(step.id, kind, chart.steps),
  );
  return (song, hand) => withNotes(edit(song, hand), chart.notes);
}
