import { useMemo } from 'react';
import { create } from 'zustand';
import { aboveCapo, withCapo } from '../model/capo';
import { RANGES, type LabelMode } from '../model/ranges';
import { familyFor, parseChord, type ChordSpec, type Filters, type Frets } from '../music';
import { currentTuning, useData } from './data';

/** The Chords tab, which lasts until the app closes. */
type Lookup = Omit<Filters, 'maxStretch'> & {
  text: string;
  error: string | null;
  /** What an ambiguous name may mean. */
  readings: string[];
  /** The last name that parsed, so that a typing slip leaves the board alone. */
  chord: ChordSpec | null;
  /** The voicing paged to. It is kept with its name, so that it returns once a slip is deleted. */
  page: { name: string; frets: Frets } | null;
  /** A shape tapped in here or on Identify, which is listed whatever the search finds. */
  own: { name: string; frets: Frets; pitches: readonly number[] } | null;
  /** Null follows the default in Settings. */
  labelMode: LabelMode | null;
  showGhosts: boolean;
  labelGhosts: boolean;
  /** Shared with Identify. */
  capo: number;
};

export const NO_FILTER = {
  minFret: 0,
  maxFret: RANGES.maxFret.max,
  rootInBass: false,
  strings: null,
  bass: null,
};

export const useLookup = create<Lookup>(() => ({
  text: '',
  error: null,
  readings: [],
  chord: null,
  page: null,
  own: null,
  labelMode: null,
  showGhosts: true,
  labelGhosts: false,
  capo: 0,
  family: null,
  ...NO_FILTER,
}));

export function lookUp(text: string): void {
  const parsed = parseChord(text);
  const typed = { text, error: null, readings: [] };
  if (parsed.ok) useLookup.setState({ ...typed, chord: parsed.chord });
  else if (text.trim())
    useLookup.setState({ text, error: parsed.error, readings: parsed.readings ?? [] });
  else useLookup.setState({ ...typed, chord: null, page: null, own: null });
}

/** Shows the player's own frets under the chord that is on screen. */
export function showShape(frets: Frets, pitches: readonly number[]): void {
  const name = useLookup.getState().chord?.display ?? '';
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

/** The filters in force: cut to the guitar, and without a family or bass that the chord cannot have. */
export function useFilters(): Filters {
  const neckLength = useNeckLength();
  const maxStretch = useData((data) => data.settings.maxStretch);
  const stringCount = useData((data) => data.settings.stringCount);
  const maxFret = useLookup((lookup) => Math.min(lookup.maxFret, neckLength));
  const minFret = useLookup((lookup) => Math.min(lookup.minFret, maxFret));
  const rootInBass = useLookup((lookup) => lookup.rootInBass);
  const strings = useLookup((lookup) =>
    lookup.strings && lookup.strings[1] < stringCount ? lookup.strings : null,
  );
  const family = useLookup(({ chord, family: own }) => familyFor(chord, own));
  const bass = useLookup(({ chord, bass: own }) =>
    chord?.bass === null && chord.tones.some(({ pitchClass }) => pitchClass === own) ? own : null,
  );
  return useMemo(
    () => ({ minFret, maxFret, maxStretch, rootInBass, family, strings, bass }),
    [minFret, maxFret, maxStretch, rootInBass, family, strings, bass],
  );
}
