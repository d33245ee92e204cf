import { useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { aboveCapo, withCapo } from '../model/capo';
import { myShapes } from '../model/hand';
import { nameOfShape } from '../model/progression/steps';
import { RANGES, type LabelMode } from '../model/ranges';
import {
  familyFor,
  formatShape,
  identifyShape,
  parseChord,
  parseShape,
  voicingOf,
  type ChordSpec,
  type Filters,
  type Frets,
  type Voicing,
} from '../music';
import { currentTuning, useData, useHand } from './data';

/** What narrows the list. `strings` counts from the highest string, so a seventh shifts nothing. */
export type Narrowing = Pick<Filters, 'minFret' | 'maxFret' | 'rootInBass' | 'family' | 'bass'> & {
  strings: readonly [number, number] | null;
};

/** A shape that the player paged to or made. It is kept with its chord, so that it returns once a slip is deleted. */
type Chosen = {
  chord: string;
  pitches: readonly number[];
  voicing: Voicing;
  /** Tapped in, typed or fingered, and so shown whatever the search finds. */
  isOwn: boolean;
  ownFingers?: boolean;
};

/** The Chords tab, which lasts until the app closes. */
type Lookup = {
  text: string;
  error: string | null;
  /** What an ambiguous name may mean. */
  readings: string[];
  /** The last name that parsed, so that a typing slip leaves the board alone. */
  chord: ChordSpec | null;
  chosen: Chosen | null;
  narrowing: Narrowing;
  /** Null follows the default in Settings. */
  labelMode: LabelMode | null;
  showGhosts: boolean;
  labelGhosts: boolean;
  /** Shared with Identify. */
  capo: number;
};

export const NO_NARROWING: Narrowing = {
  minFret: 0,
  maxFret: RANGES.maxFret.max,
  rootInBass: false,
  family: null,
  strings: null,
  bass: null,
};

export const useLookup = create<Lookup>(() => ({
  text: '',
  error: null,
  readings: [],
  chord: null,
  chosen: null,
  narrowing: NO_NARROWING,
  labelMode: null,
  showGhosts: true,
  labelGhosts: false,
  capo: 0,
}));

const openStrings = (): number[] =>
  withCapo(currentTuning(useData.getState()).pitches, useLookup.getState().capo);

const ownVoicing = (frets: Frets): Voicing => voicingOf(frets, useData.getState().settings);

function show(text: string, chord: ChordSpec | null, frets?: Frets): void {
  useLookup.setState(({ chord: before, chosen, narrowing }) => ({
    text,
    error: null,
    readings: [],
    chord,
    chosen:
      frets && chord
        ? { chord: chord.display, pitches: openStrings(), voicing: ownVoicing(frets), isOwn: true }
        : chord && chosen,
    // A bass note is one of its chord's own, and means nothing to the next.
    narrowing:
      narrowing.bass === null || chord?.root === before?.root
        ? narrowing
        : { ...narrowing, bass: null },
  }));
}

const refuse = (text: string, error: string, readings: string[] = []): void =>
  useLookup.setState({ text, error, readings });

function lookUpFrets(text: string, frets: Frets): void {
  const pitches = openStrings();
  if (frets.length !== pitches.length)
    return refuse(text, `Give a fret or an x for each of the ${pitches.length} strings`);
  if (frets.some((fret) => fret! > RANGES.maxFret.max))
    return refuse(text, `The last fret is ${RANGES.maxFret.max}`);
  const [best] = identifyShape(frets, pitches);
  if (best) show(text, best.chord, frets);
  else refuse(text, 'These frets are no named chord');
}

/** Takes a name, or frets such as x54030. */
export function lookUp(text: string): void {
  const frets = parseShape(text);
  if (frets) return lookUpFrets(text, frets);
  const parsed = parseChord(text);
  if (parsed.ok || !text.trim()) show(text, parsed.ok ? parsed.chord : null);
  else refuse(text, parsed.error, parsed.readings);
}

export const lookUpShape = (chord: ChordSpec, frets: Frets): void =>
  show(chord.display, chord, frets);

/** The field takes the name of what the shape is, while the list and the ghosts stay the chord's. */
function choose(voicing: Voicing, how: Pick<Chosen, 'isOwn' | 'ownFingers'>): void {
  const { chord, chosen } = useLookup.getState();
  if (!chord) return;
  const pitches = openStrings();
  const named = nameOfShape(voicing.frets, pitches, chord);
  const isAsTyped = named === chord && !chosen?.isOwn;
  useLookup.setState({
    chosen: { chord: chord.display, pitches, voicing, ...how },
    ...(!isAsTyped && {
      text: named?.display ?? formatShape(voicing.frets),
      error: null,
      readings: [],
    }),
  });
}

export const pageTo = (voicing: Voicing): void => choose(voicing, { isOwn: false });
export const editShape = (frets: Frets): void => choose(ownVoicing(frets), { isOwn: true });
export const fingerShown = (voicing: Voicing): void =>
  choose(voicing, { isOwn: true, ownFingers: true });

/** A new filter is a wish for the list, so the player's own shape stays only if it is in it. */
export function narrow(change: Partial<Narrowing>): void {
  useLookup.setState(({ narrowing, chosen, chord, text }) => ({
    narrowing: { ...narrowing, ...change },
    chosen: chosen && !('family' in change) ? { ...chosen, isOwn: false } : null,
    text: chosen?.isOwn && chord ? chord.display : text,
  }));
}

export const setCapo = (capo: number): void => useLookup.setState({ capo });
export const setLabelMode = (labelMode: LabelMode | null): void =>
  useLookup.setState({ labelMode });
export const showGhosts = (isOn: boolean): void => useLookup.setState({ showGhosts: isOn });
export const labelGhosts = (isOn: boolean): void =>
  useLookup.setState({ showGhosts: true, labelGhosts: isOn });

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
  const { maxStretch, thumb, stars } = useHand();
  const { pitches } = useData(currentTuning);
  const neckLength = useNeckLength();
  const { narrowing, capo, family, bass } = useLookup(
    useShallow(({ chord, ...lookup }) => ({
      narrowing: lookup.narrowing,
      capo: lookup.capo,
      family: familyFor(chord, lookup.narrowing.family),
      bass:
        chord?.bass === null &&
        chord.tones.some((tone) => tone.pitchClass === lookup.narrowing.bass)
          ? lookup.narrowing.bass
          : null,
    })),
  );
  return useMemo(() => {
    const { rootInBass, strings } = narrowing;
    const maxFret = Math.min(narrowing.maxFret, neckLength);
    const count = pitches.length;
    return {
      ...{ maxFret, maxStretch, rootInBass, family, bass, thumb },
      minFret: Math.min(narrowing.minFret, maxFret),
      strings: strings && strings[1] <= count ? [count - strings[1], count - strings[0]] : null,
      mine: myShapes(stars, pitches, capo),
    };
  }, [narrowing, neckLength, maxStretch, family, bass, thumb, stars, pitches, capo]);
}
