import { useState } from 'react';
import { readFor } from '../../../lib/model/progression/chartEdits';
import { toChart } from '../../../lib/model/progression/progression';
import { inStyle } from '../../../lib/model/progression/shapeEdits';
import type { Progression } from '../../../lib/model/schema';
import type { SongFile } from '../../../lib/model/songFile';
import { writeChart, type Chart, type Unread } from '../../../lib/music';
import { useData } from '../../../lib/state/data';
import { editSong } from '../../../lib/state/songEdits';
import { editFor, type Purpose } from './purposes';

type Draft = {
  purpose: Purpose;
  start: string;
  text: string;
  /** For a sheet that gives none. */
  title?: string;
  error: string | null;
  review: { chart: Chart; unread: Unread[] } | null;
};

export type Entry = {
  /** Null while nothing is being typed. */
  draft: Draft | null;
  open: (purpose: Purpose) => void;
  close: () => void;
  type: (text: string) => void;
  /** Leaves the preview for the text. */
  revise: () => void;
  submit: () => void;
};

const isSheet = (text: string): boolean => /[\r\n]/.test(text.trim());

/** Whether the text, or its preview, needs the room that the song would take. */
export function fillsScreen({ purpose, text, review }: Draft): boolean {
  return purpose.kind === 'rewrite' || !!review || isSheet(text);
}

function draftFor(purpose: Purpose, song: Progression): Draft {
  const start = purpose.kind === 'rewrite' ? writeChart(toChart(song)) : '';
  return { purpose, start, text: start, error: null, review: null };
}

/** Text on its way into a song. A sheet, or anything with a part left unread, is previewed first. */
export function useEntry(
  song: Progression,
  onAdded: (stepId: string) => void,
  file?: SongFile,
): Entry {
  function read(current: Draft): Draft {
    const result = readFor(song, current.text);
    if (!result.ok) return { ...current, error: result.error };
    return { ...current, review: { ...result, chart: { title: current.title, ...result.chart } } };
  }

  const [draft, setDraft] = useState(() => {
    if (song.steps.length > 0) return null;
    const blank = draftFor({ kind: 'append' }, song);
    return file ? read({ ...blank, ...file }) : blank;
  });

  function type(text: string): void {
    if (!draft) return;
    const typed = { ...draft, text, error: null, review: null };
    const isPaste = draft.purpose.kind !== 'rewrite' && !isSheet(draft.text) && isSheet(text);
    setDraft(isPaste ? read(typed) : typed);
  }

  function submit(): void {
    if (!draft || draft.text.trim() === draft.start.trim()) return setDraft(null);
    const { purpose, text } = draft;
    const checked = draft.review ? draft : read(draft);
    const isPlain = purpose.kind === 'rewrite' || !isSheet(text);
    if (!checked.review || (!draft.review && (checked.review.unread.length > 0 || !isPlain)))
      return setDraft(checked);

    const error = editSong(song.id, inStyle(editFor(purpose, checked.review.chart)));
    if (error) return setDraft({ ...draft, review: null, error });
    const staysOpen = purpose.kind === 'append' && isPlain && !draft.title;
    const known = new Set(song.steps.map(({ id }) => id));
    const added = useData.getState().opened[song.id]!.steps.filter(({ id }) => !known.has(id));
    if (added.length > 0) onAdded(added.at(staysOpen ? -1 : 0)!.id);
    setDraft(staysOpen ? draftFor(purpose, song) : null);
  }

  return {
    draft,
    open: (purpose) => setDraft(draftFor(purpose, song)),
    close: () => setDraft(null),
    type,
    revise: () => setDraft(draft && { ...draft, review: null }),
    submit,
  };
}
