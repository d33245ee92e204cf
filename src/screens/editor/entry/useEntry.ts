import { useEffect, useState } from 'react';
import { useAfterPaint } from '../../../components/hooks/useAfterPaint';
import { useLatest } from '../../../components/hooks/useLatest';
import type { Progression } from '../../../lib/model/schema';
import {
  isPastedOver,
  isSheetText,
  readTyped,
  textOf,
  type Purpose,
  type Typed,
} from '../../../lib/model/song/entry';
import type { SongFile } from '../../../lib/model/songFile';
import { stepsOf, type Notation } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { showStep } from '../../../lib/state/session';
import { acceptSong } from '../../../lib/state/songEdits';
import { reviewOf, type Review } from './review';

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
  const { text, memory } =
    purpose.kind === 'rewrite' ? textOf(song) : { text: '', memory: undefined };
  return { purpose, start: text, text, memory, error: null, review: null };
}

/** A new sheet is always previewed, and anything else if something would be lost or may be misread. */
function needsPreview(
  draft: Draft,
  { unread, lines, notation, isUnsure, warnings }: Review,
): boolean {
  const losesSomething =
    unread.length > 0 || warnings.length > 0 || lines.some(({ kind }) => kind === 'leftOut');
  return (
    losesSomething ||
    isUnsure ||
    notation !== 'letters' ||
    (draft.purpose.kind === 'rewrite' ? isPastedOver(draft) : isSheetText(draft.text))
  );
}

/** Text on its way into a song. */
export function useEntry(song: Progression, file?: SongFile): Entry {
  const hand = useHand();

  function read(current: Draft): Draft {
    const result = readTyped(song, current);
    if (!result.ok) return { ...current, review: null, error: result.error };
    return { ...current, error: null, review: reviewOf(song, current, result, hand) };
  }

  const [draft, setDraft] = useState(() => {
    if (song.order.length > 0) return null;
    const blank = draftFor({ kind: 'append' }, song);
    return file ? read({ ...blank, ...file }) : blank;
  });

  // The shapes are found while the player reads the preview.
  const previewed = useAfterPaint(draft?.review);
  const prepare = useLatest(() => void previewed?.resultFor(song));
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

    const { song: after = song, refusal } = acceptSong(review.resultFor(song));
    if (refusal) return setDraft({ ...draft, review: null, error: refusal });
    const staysOpen = purpose.kind === 'append' && !isSheetText(text) && title === undefined;
    const last = stepsOf(after).at(-1);
    if (staysOpen && last) showStep(last.id);
    setDraft(staysOpen ? draftFor(purpose, after) : null);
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
