import { useMemo } from 'react';
import { create } from 'zustand';
import { aboveCapo, withCapo } from '../model/capo';
import { RANGES, type LabelMode } from '../model/ranges';
import { parseChord, type ChordSpec, type Filters, type Frets } from '../music';
import { currentTuning, useData } from './data';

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
  /** Shared with Identify. */
  capo: number;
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
  capo: 0,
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

/** What the open strings sound, with the capo on. */
export function useOpenStrings(): readonly number[] {
  const { pitches } = useData(currentTuning);
  const capo = useLookup((lookup) => lookup.capo);
  return useMemo(() => withCapo(pitches, capo), [pitches, capo]);
}

/** The frets that lie above the capo. */
export function useNeckLength(): number {
  const capo = useLookup((lookup) => lookup.capo);
  return useData(({ settings }) => aboveCapo(settings, capo).maxFret);
}

/** The Filter sheet's values, with the fret range cut to the neck. */
export function useFilters(): Filters {
  const neckLength = useNeckLength();
  const maxStretch = useData((data) => data.settings.maxStretch);
  const maxFret = useLookup((lookup) => Math.min(lookup.maxFret, neckLength));
  const minFret = useLookup((lookup) => Math.min(lookup.minFret, maxFret));
  const rootInBass = useLookup((lookup) => lookup.rootInBass);
  return useMemo(
    () => ({ minFret, maxFret, maxStretch, rootInBass }),
    [minFret, maxFret, maxStretch, rootInBass],
  );
}
