import { useMemo } from 'react';
import {
  bestVoicings,
  findVoicings,
  isSameShape,
  type ChordSpec,
  type Filters,
  type Voicing,
} from '../../lib/music';
import type { Paging } from '../controls/Pager';
import { useAfterPaint } from '../hooks/useAfterPaint';

export type VoicingList = {
  /** Null for the frame in which the first shape is drawn. */
  voicings: Voicing[] | null;
  first: Voicing | undefined;
  /** The pages, with `shown` among them if it is. */
  pagingFor: (shown: Voicing | null | undefined, onChoose: (voicing: Voicing) => void) => Paging;
};

function lazyList(
  chord: ChordSpec | null,
  pitches: readonly number[],
  filters: Partial<Filters>,
): () => Voicing[] {
  let voicings: Voicing[] | undefined;
  return () => (voicings ??= chord ? findVoicings(chord, pitches, filters) : []);
}

/** A chord's voicings. The first is found at once, and the rest after it has been drawn. */
export function useVoicingList(
  chord: ChordSpec | null,
  pitches: readonly number[],
  filters: Partial<Filters>,
): VoicingList {
  const all = useMemo(() => lazyList(chord, pitches, filters), [chord, pitches, filters]);
  // A family runs up the neck, so its best shape is not its first.
  const first = useMemo(
    () => (chord && !filters.family ? bestVoicings(1, chord, pitches, filters) : all()).at(0),
    [chord, pitches, filters, all],
  );
  const voicings = useAfterPaint(all) === all ? all() : null;
  return useMemo(
    () => ({
      voicings,
      first,
      pagingFor: (shown, onChoose) => ({
        index: (voicings ?? (first ? [first] : [])).findIndex(({ frets }) =>
          isSameShape(frets, shown?.frets),
        ),
        count: voicings && voicings.length,
        onChange: (page) => all()[page] && onChoose(all()[page]),
      }),
    }),
    [voicings, first, all],
  );
}
