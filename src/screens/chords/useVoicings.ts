import { useMemo } from 'react';
import type { Paging } from '../../components/Pager';
import { nameOfShape } from '../../lib/model/progression/steps';
import { isSameTuning } from '../../lib/model/tunings';
import {
  findVoicings,
  isSameShape,
  voicingOf,
  type ChordSpec,
  type Voicing,
} from '../../lib/music';
import { useFilters, useLookup } from '../../lib/state/lookup';

type Listing = {
  voicings: Voicing[];
  voicing: Voicing | undefined;
  named: ChordSpec | null;
  paging: Paging;
};

/** The pages of the chord on screen. The player's own shape, if the search lacks it, is on none of them. */
export function useVoicings(pitches: readonly number[]): Listing {
  const { chord, page, own } = useLookup();
  const filters = useFilters();
  const name = chord?.display ?? '';
  const voicings = useMemo(
    () => (chord ? findVoicings(chord, pitches, filters) : []),
    [chord, pitches, filters],
  );

  const paged = page?.name === name ? page.frets : undefined;
  const found = voicings.findIndex(({ frets }) => isSameShape(frets, paged));
  const isOwn =
    found < 0 &&
    own?.name === name &&
    isSameShape(own.frets, paged) &&
    isSameTuning(own.pitches, pitches);
  const index = isOwn ? -1 : Math.max(0, found);
  const onChange = (to: number): void =>
    useLookup.setState({ page: { name, frets: voicings[to].frets } });
  return {
    voicings,
    voicing: isOwn ? voicingOf(own.frets) : voicings.at(index),
    named: isOwn && chord ? nameOfShape(own.frets, pitches, chord) : chord,
    paging: { index, count: voicings.length, onChange },
  };
}
