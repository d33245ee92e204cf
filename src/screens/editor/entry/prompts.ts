import type { Progression } from '../../../lib/model/schema';
import { labelOf } from '../../../lib/model/song/chordNames';
import type { Purpose } from '../../../lib/model/song/entry';
import { counted } from '../../../lib/wording';

export function promptFor(purpose: Purpose, song: Progression): string {
  if (purpose.kind === 'rewrite' && song.order.length > song.sections.length)
    return 'Editing a repeated section changes every time through. Sections has Only this time';
  if (!('step' in purpose))
    return purpose.kind === 'append'
      ? 'Tap a chord, type a line, or paste a sheet'
      : 'Unchanged chords keep their shapes, pins and top notes';
  const verb = purpose.kind === 'replace' ? 'Replace' : `Insert ${purpose.kind}`;
  return `${verb} ${purpose.isThroughout ? 'every ' : ''}${labelOf(purpose.step)}`;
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
  return !count || kind === 'replace' ? VERBS[kind] : `${VERBS[kind]} ${counted(count, 'chord')}`;
}
