import { useLayoutEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useLatest } from '../../components/hooks/useLatest';
import { rowOfStep, type SongRow } from '../../components/song/songRows';
import type { Progression } from '../../lib/model/schema';
import { stepOf } from '../../lib/model/song/timeline';
import { stepsOf } from '../../lib/music';
import { useSession } from '../../lib/state/session';
import { followed, leadingRow, placeOf, rowAt, turned, type LinePlace, type Pages } from './paging';

/** The row at the top of the page, and a way to move it. It follows the music during Play. */
export function useStandPlace(
  song: Progression,
  pages: Pages & { rows: SongRow[] },
  opensAtEnd: boolean,
): [start: number, moveTo: (row: number) => void] {
  const { rows } = pages;
  const [place, setPlace] = useState<LinePlace | 'end' | null>(opensAtEnd ? 'end' : null);
  const start = place === 'end' ? turned(pages, rows.length, -1)! : rowAt(rows, place);
  const moveTo = useLatest((row: number) => row !== start && setPlace(placeOf(rows, row)));

  const [lead, to] = useSession(
    useShallow(({ showing }) => {
      const step = stepOf(song, showing?.soundingId ?? null);
      if (!showing || (!step && !showing.comingId)) return [-1, -1];
      // The count-in is the time for whatever stands above the first chord.
      const [beat, beats] = step
        ? [Math.floor(showing.stepBeat), step.beats]
        : [(showing.count ?? 1) - 1, song.beatsPerBar];
      const from = step ? rowOfStep(rows, step, beat) : 0;
      if (from < 0) return [-1, -1];
      // A long chord fills several rows of bars, and moves on as each runs out.
      if (step && rowOfStep(rows, step, beats - 1) > from) {
        const isRowsEnd = rowOfStep(rows, step, beat + 1) > from;
        return [leadingRow(pages, from, from + 1, isRowsEnd ? 1 : 0), from + 1];
      }
      const coming = rowOfStep(rows, stepsOf(song)[step ? step.position + 1 : 0]);
      const to = coming < 0 ? rows.length - 1 : Math.max(from, coming);
      return [leadingRow(pages, from, to, beat + 1 >= beats ? 1 : beat / (beats - 1)), to];
    }),
  );
  const follow = useLatest(() => lead >= 0 && moveTo(followed(pages, start, lead, to)));
  useLayoutEffect(() => void follow(), [follow, lead, to, pages]);
  return [start, moveTo];
}
