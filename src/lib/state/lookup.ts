import { useMemo } from 'react';
import { create } from 'zustand';
import { RANGES, type LabelMode } from '../model/settings';
import { parseChord, type ChordSpec, type Filters, type Frets } from '../music';
import { useData } from './data';

/** The Chords tab, which lasts until the app closes. */
type Lookup = {
  text: string;
  error: string | null;
  /** The last name that parsed, so that a typing slip leaves the board alone. */
  chord: ChordSpec | null;
  /** The voicing paged to. It is kept with its name, so that it returns once a slip is deleted. */
  page: { name: string; frets: Frets } | null;
  /** A shape brought from Identify, which is listed whatever the search finds. */
  own: { name: string; frets: Frets; pitches: readonly number[] } | null;
  /** Null follows the default in Settings. */
  labelMode: LabelMode | null;
  showGhosts: boolean;
  minFret: number;
  maxFret: number;
  rootInBass: boolean;
};

export const WHOLE_NECK = { minFret: 0, maxFret: RANGES.maxFret.max, rootInBass: false };

export const useLookup = create<Lookup>(() => ({
  text: '',
  error: null,
  chord: null,
  page: null,
  own: null,
  labelMode: null,
  showGhosts: true,
  ...WHOLE_NECK,
}));

export function lookUp(text: string): void {
  const parsed = parseChord(text);
  if (parsed.ok) useLookup.setState({ text, error: null, chord: parsed.chord });
  else if (text.trim()) useLookup.setState({ text, error: parsed.error });
  else useLookup.setState({ text, error: null, chord: null, page: null, own: null });
}

export function lookUpShape(name: string, frets: Frets, pitches: readonly number[]): void {
  lookUp(name);
  useLookup.setState({ page: { name, frets }, own: { name, frets, pitches } });
}

/** The Filter sheet's values, with the fret range cut to the saved neck length. */
export function useFilters(): Filters {
  const neckLength = useData((data) => data.settings.maxFret);
  const maxStretch = useData((data) => data.settings.maxStretch);
  const maxFret = useLookup((lookup) => Math.min(lookup.maxFret, neckLength));
  const minFret = useLookup((lookup) => Math.min(lookup.minFret, maxFret));
  const rootInBass = useLookup((lookup) => lookup.rootInBass);
  return useMemo(
    () => ({ minFret, maxFret, maxStretch, rootInBass }),
    [minFret, maxFret, maxStretch, rootInBass],
  );
}
