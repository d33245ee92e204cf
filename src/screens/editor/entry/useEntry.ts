import { useEffect, useState } from 'react';
import { useAfterPaint } from '../../../components/hooks/useAfterPaint';
import { useLatest } from '../../../components/hooks/useLatest';
import { remembered, type Edit } from '../../../lib/model/progression/edit';
import {
  editFor,
  isSheetText,
  readTyped,
  type Purpose,
  type Typed,
} from '../../../lib/model/progression/entry';
import { pinsLost } from '../../../lib/model/progression/pins';
import { toChart } from '../../../lib/model/progression/progression';
import type { Progression } from '../../../lib/model/schema';
import type { SongFile } from '../../../lib/model/songFile';
import { writeChart, type Notation, type ReadSheet } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { showStep } from '../../../lib/state/session';
import { editSong } from '../../../lib/state/songEdits';

/** What was read, the edit that applies it, and how many pins that would cost. */
export type Review = ReadSheet & { edit: Edit; lostPins: number };

export type Draft = Typed & {
  start: string;
  error: string | null;
  review: Review | null;
};

export type Entry = {
  /** Null while nothing is being typed. */
  draft: Draft | null;
  open: (purpose: Purpose) => void;
  close: () => void;
  type: (text: string) => void;
  /** Leaves the preview for the text. */
  revise: () => void;
  readAs: (notation: Notation) => void;
  submit: () => void;
};

/** Whether the text, or its preview, needs the room that the song would take. */
export function fillsScreen({ purpose, text, review }: Draft): boolean {
  return purpose.kind === 'rewrite' || !!review || isSheetText(text);
}

function draftFor(purpose: Purpose, song: Progression): Draft {
  const start = purpose.kind === 'rewrite' ? writeChart(toChart(song)) : '';
  return { purpose, start, text: start, error: null, review: null };
}

/** A sheet is always previewed, and anything else if some of it would be lost or may be misread. */
function needsPreview(
  { purpose, text }: Draft,
  { unread, lines, notation, isUnsure, lostPins }: Review,
): boolean {
  const losesSomething =
    unread.length > 0 || lostPins > 0 || lines.some(({ kind }) => kind === 'leftOut');
  return (
    losesSomething ||
    isUnsure ||
    notation !== 'letters' ||
    (purpose.kind !== 'rewrite' && isSheetText(text))
  );
}

/** Text on its way into a song. */
export function useEntry(song: Progression, file?: SongFile): Entry {
  const hand = useHand();

  function read(current: Draft): Draft {
    const result = readTyped(song, current);
    if (!result.ok) return { ...current, review: null, error: result.error };
    // Replacing one chord is aimed at its pin, and adding chords takes none.
    const mayLosePins =
      song.steps.some(({ pinned }) => pinned) &&
      (current.purpose.kind === 'rewrite' || result.chart.steps.length === 0);
    const edit = remembered(editFor(current, result.chart));
    const lostPins = mayLosePins ? pinsLost(song, edit(song, hand)) : 0;
    return { ...current, error: null, review: { ...result, edit, lostPins } };
  }

  const [draft, setDraft] = useState(() => {
    if (song.steps.length > 0) return null;
    const blank = draftFor({ kind: 'append' }, song);
    return file ? read({ ...blank, ...file }) : blank;
  });

  // The shapes are found while the player reads the preview.
  const previewed = useAfterPaint(draft?.review);
  const prepare = useLatest(() => void previewed?.edit(song, hand));
  useEffect(prepare, [previewed, prepare]);

  function type(text: string): void {
    if (!draft) return;
    const typed = { ...draft, text, error: null, review: null };
    const isPaste =
      draft.purpose.kind !== 'rewrite' && !isSheetText(draft.text) && isSheetText(text);
    setDraft(isPaste ? read(typed) : typed);
  }

  function submit(): void {
    if (!draft || draft.text.trim() === draft.start.trim()) return setDraft(null);
    const checked = draft.review ? draft : read(draft);
    const { purpose, text, title, review } = checked;
    if (!review || (!draft.review && needsPreview(draft, review))) return setDraft(checked);

    const { song: after = song, refusal } = editSong(song.id, review.edit);
    if (refusal) return setDraft({ ...draft, review: null, error: refusal });
    const staysOpen = purpose.kind === 'append' && !isSheetText(text) && title === undefined;
    const section =
      review.chart.steps.length === 0 ? (review.nextSection ?? draft.section) : undefined;
    const last = after.steps.at(-1);
    if (staysOpen && last) showStep(last.id);
    setDraft(staysOpen ? { ...draftFor(purpose, after), section } : null);
  }

  return {
    draft,
    open: (purpose) => setDraft(draftFor(purpose, song)),
    close: () => setDraft(null),
    type,
    revise: () => setDraft(draft && { ...draft, review: null }),
    readAs: (notation) => setDraft(draft && read({ ...draft, notation })),
    submit,
  };
}
