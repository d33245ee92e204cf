import { useEffect, useRef, useState } from 'react';
import { useAfterPaint } from '../../../components/hooks/useAfterPaint';
import { useLatest } from '../../../components/hooks/useLatest';
import type { Progression } from '../../../lib/model/schema';
import {
  isPaste,
  isPastedOver,
  isSheetText,
  movedOverrules,
  readTyped,
  textOf,
  type Purpose,
  type Typed,
} from '../../../lib/model/song/entry';
import { newProgression } from '../../../lib/model/song/newSong';
import type { SongFile } from '../../../lib/model/songFile';
import { hasDoubt, stepsOf, type Notation, type Overrule } from '../../../lib/music';
import { currentTuning, useData, useHand } from '../../../lib/state/data';
import { showStep } from '../../../lib/state/session';
import { acceptSong } from '../../../lib/state/songEdits';
import { soundShape } from '../../../lib/state/soundShape';
import { reviewOf, type Review } from './review';

export type Draft = Typed & {
  start: string;
  error: string | null;
  review: Review | null;
  /** The text whose lines `overrules` counts. */
  previewed?: string;
  /** Set when the text is a file that is read again: the empty song that it fills, and the name that it gave before. */
  redo?: { empty: Progression; name: string };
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
  /** With no kind, the lines are left to the reader again. */
  overrule: (lines: number[], kind?: Overrule) => void;
  submit: () => void;
  /** Puts one chord in the song at once, and sounds it. */
  add: (name: string) => void;
};

/** Whether the text, or its preview, needs the room that the song would take. */
export function fillsScreen({ purpose, text, review }: Draft): boolean {
  return purpose.kind === 'rewrite' || !!review || isSheetText(text);
}

/** Whether leaving would lose anything that the player did. */
export function isChanged({ text, start, notation, overrules = {} }: Draft): boolean {
  return text.trim() !== start.trim() || !!notation || Object.keys(overrules).length > 0;
}

function draftFor(purpose: Purpose, song: Progression): Draft {
  const { text, memory } =
    purpose.kind === 'rewrite' ? textOf(song) : { text: '', memory: undefined };
  return { purpose, start: text, text, memory, error: null, review: null };
}

/** A new sheet is always previewed, and anything else if something would be lost or may be misread. */
function needsPreview(draft: Draft, review: Review): boolean {
  const { lines, notation, warnings } = review;
  return (
    hasDoubt(review) ||
    warnings.length > 0 ||
    !!review.loweredCapo ||
    lines.some(({ kind }) => kind === 'leftOut') ||
    notation !== 'letters' ||
    !!draft.error ||
    Object.keys(draft.overrules ?? {}).length > 0 ||
    (draft.purpose.kind === 'rewrite' ? isPastedOver(draft) : isSheetText(draft.text))
  );
}

const PAUSE_MS = 500;

/** Text on its way into a song. */
export function useEntry(song: Progression, file?: SongFile): Entry {
  const hand = useHand();

  function read(current: Draft): Draft {
    const { text, previewed = text, redo } = current;
    const overrules = movedOverrules(current.overrules ?? {}, previewed, text);
    const typed = { ...current, overrules, previewed: text };
    const into = redo?.empty ?? song;
    const result = readTyped(into, typed);
    if (!result.ok) return { ...current, review: null, error: result.error };
    return { ...typed, error: null, review: reviewOf(into, typed, result, hand) };
  }

  /** Choices that leave nothing to preview go back to `fallback`, or there would be no way to undo them. */
  function readOr(wanted: Draft, fallback: Draft): Draft {
    const result = read(wanted);
    const other = result.review ? result : read(fallback);
    if (other === result || !other.review) return result;
    return { ...other, error: `${result.error}, so your choice was taken back.` };
  }

  const [draft, setDraft] = useState(() => {
    const blank = draftFor({ kind: 'append' }, song);
    if (file?.added?.updatedAt === song.updatedAt) {
      const fresh = newProgression(currentTuning(useData.getState()), 0, song.createdAt);
      const redo = { empty: { ...fresh, id: song.id }, name: file.added.name };
      return read({ ...blank, ...file, start: file.text, redo });
    }
    if (song.order.length > 0) return null;
    return file ? read({ ...blank, ...file }) : blank;
  });

  // The shapes are found while the player reads the preview.
  const shown = useAfterPaint(draft?.review);
  const prepare = useLatest(() => void shown?.resultFor(draft?.redo?.empty ?? song));
  useEffect(prepare, [shown, prepare]);

  const lastCheck = useRef<{ draft: Draft; song: Progression; checked: Draft }>(null);
  function check(typed: Draft): Draft {
    if (lastCheck.current?.draft !== typed || lastCheck.current.song !== song) {
      const checked = readOr(typed, { ...typed, overrules: {}, notation: undefined });
      lastCheck.current = { draft: typed, song, checked };
    }
    return lastCheck.current.checked;
  }

  // The song's text is read when the typing pauses, so that Apply has only to draw it.
  const readAhead = useLatest((typed: Draft) => void check(typed).review?.resultFor(song));
  useEffect(() => {
    if (draft?.purpose.kind !== 'rewrite' || draft.review || !isChanged(draft)) return undefined;
    const timer = setTimeout(readAhead, PAUSE_MS, draft);
    return () => clearTimeout(timer);
  }, [draft, readAhead]);

  function resultOf({ redo }: Draft, review: Review): Progression {
    const result = review.resultFor(redo?.empty ?? song);
    // A copy keeps its dated name, unless it now has another title.
    return result.name === redo?.name ? { ...result, name: song.name } : result;
  }

  function overrule(lines: number[], kind?: Overrule): void {
    if (!draft) return;
    const overrules = { ...draft.overrules };
    for (const line of lines)
      if (kind) overrules[line] = kind;
      else delete overrules[line];
    setDraft(readOr({ ...draft, overrules }, draft));
  }

  function type(text: string): void {
    if (!draft) return;
    const hasPaste = draft.hasPaste || isPaste(draft.text, text);
    // A new line at either end mends nothing, so the reason for a refusal stays.
    const error = text.trim() === draft.text.trim() ? draft.error : null;
    const typed = { ...draft, text, hasPaste, error, review: null };
    const isNewSheet =
      draft.purpose.kind !== 'rewrite' && !isSheetText(draft.text) && isSheetText(text);
    setDraft(isNewSheet ? read(typed) : typed);
  }

  function enter(typed: Draft | null, onEntered?: (after: Progression) => void): void {
    if (!typed || !(typed.redo || isChanged(typed))) return setDraft(null);
    const checked = typed.review ? typed : check(typed);
    const { purpose, text, title, review } = checked;
    if (!review || (!typed.review && needsPreview(checked, review))) return setDraft(checked);

    const { song: after = song, refusal } = acceptSong(resultOf(checked, review));
    if (refusal) return setDraft({ ...typed, review: null, error: refusal });
    onEntered?.(after);
    const staysOpen = purpose.kind === 'append' && !isSheetText(text) && title === undefined;
    const last = stepsOf(after).at(-1);
    if (staysOpen && last) showStep(last.id);
    setDraft(staysOpen ? draftFor(purpose, after) : null);
  }

  function soundNewChord(after: Progression): void {
    const old = stepsOf(song);
    const { voicing } =
      stepsOf(after).find(
        ({ id, chordName }, at) => id !== old[at]?.id || chordName !== old[at].chordName,
      ) ?? {};
    if (voicing) soundShape(after, voicing);
  }

  return {
    draft,
    open: (purpose) => setDraft(draftFor(purpose, song)),
    close: () => setDraft(null),
    type,
    revise: () => setDraft(draft && { ...draft, review: null, error: null }),
    readAs: (notation) => setDraft(draft && readOr({ ...draft, notation }, draft)),
    overrule,
    submit: () => enter(draft),
    add: (text) => enter(draft && { ...draft, text }, soundNewChord),
  };
}
