import { useMemo } from 'react';
import type { Paging } from '../../components/Pager';
import { isSameTuning } from '../../lib/model/tunings';
import { findVoicings, isSameShape, voicingOf, type Voicing } from '../../lib/music';
import { useFilters, useLookup } from '../../lib/state/lookup';

type Listing = { voicing: Voicing | undefined; paging: Paging; remark?: string };

/** The pages of the chord on screen, with the player's own shape first if the search lacks it. */
export function useVoicings(pitches: readonly number[]): Listing {
  const { chord, page, own } = useLookup();
  const filters = useFilters();
  const name = chord?.display ?? '';
  const found = useMemo(
    () => (chord ? findVoicings(chord, pitches, filters) : []),
    [chord, pitches, filters],
  );
  const extra = useMemo(() => {
    const applies = own?.name === name && isSameTuning(own.pitches, pitches);
    const isMissing = applies && !found.some(({ frets }) => isSameShape(frets, own.frets));
    return isMissing ? voicingOf(own.frets) : undefined;
  }, [own, name, pitches, found]);

  const voicings = extra ? [extra, ...found] : found;
  const paged = page?.name === name ? page.frets : undefined;
  const index = Math.max(
    0,
    voicings.findIndex(({ frets }) => isSameShape(frets, paged)),
  );
  const onChange = (to: number): void =>
    useLookup.setState({ page: { name, frets: voicings[to].frets } });
  return {
    voicing: voicings.at(index),
    paging: { index, count: voicings.length, onChange },
    remark: extra && index === 0 ? 'your shape' : undefined,
  };
}
