import { appendChart, rewriteChart } from '../../../lib/model/progression/chartEdits';
import { labelOf } from '../../../lib/model/progression/progression';
import { insertSteps, replaceStep, type Edit } from '../../../lib/model/progression/stepEdits';
import type { Step } from '../../../lib/model/schema';
import type { Chart } from '../../../lib/music';
import { counted } from '../../../lib/wording';

/** What the typed chords are for. */
export type Purpose =
  { kind: 'append' | 'rewrite' } | { kind: 'replace' | 'before' | 'after'; step: Step };

export function editFor(purpose: Purpose, chart: Chart): Edit {
  if (!('step' in purpose))
    return purpose.kind === 'append' ? appendChart(chart) : rewriteChart(chart);
  const { kind, step } = purpose;
  return kind === 'replace'
    ? replaceStep(step.id, chart.steps)
    : insertSteps(step.id, kind, chart.steps);
}

export function promptFor(purpose: Purpose): string {
  if (!('step' in purpose))
    return purpose.kind === 'append'
      ? 'Type a chord or a line, or paste a whole sheet'
      : 'Unchanged chords keep their shapes and pins';
  const verb = purpose.kind === 'replace' ? 'Replace' : `Insert ${purpose.kind}`;
  return `${verb} ${labelOf(purpose.step)}`;
}

const VERBS = {
  append: 'Add',
  rewrite: 'Apply',
  replace: 'Replace',
  before: 'Insert',
  after: 'Insert',
};

/** "Add", or "Add 48 chords" once they have been counted. */
export function actionFor({ kind }: Purpose, count?: number): string {
  return count === undefined || kind === 'replace'
    ? VERBS[kind]
    : `${VERBS[kind]} ${counted(count, 'chord')}`;
}
