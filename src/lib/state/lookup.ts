import { useMemo } from 'react';
import { create } from 'zustand';
import { withCapo } from '../model/capo';
import {
  checkRequest,
  readTyped,
  type CheckedRequest,
  type Choice,
  type Guitar,
  type Narrowing,
  type Request,
} from '../model/lookup';
import { RANGES, type LabelMode } from '../model/ranges';
import { chordOf } from '../model/song/chordNames';
import type { ShownChord } from '../model/song/shownChord';
import {
  bestVoicings,
  familiesOf,
  parseShape,
  voicingOf,
  type ChordSpec,
  type Frets,
  type Voicing,
} from '../music';
import { currentTuning, useData } from './data';
import { hideToast, useToast } from './toast';

/** The Chords tab, which lasts until the app closes. */
type Lookup = {
  request: Request;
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
  top: null,
};

export const useLookup = create<Lookup>(() => ({
  request: { typed: '', chord: null, choice: null },
  narrowing: NO_NARROWING,
  labelMode: null,
  showGhosts: true,
  labelGhosts: false,
  capo: 0,
}));

const hand = (): { thumb: boolean } => useData.getState().settings;

const openStrings = (): number[] =>
  withCapo(currentTuning(useData.getState()).pitches, useLookup.getState().capo);

const currentRequest = (): CheckedRequest =>
  checkRequest(useLookup.getState().request, openStrings(), hand());

function setRequest(request: Request, before = currentRequest().chord): void {
  // Undo stands in for the star, which the next shape needs back.
  if (useToast.getState().undo) hideToast();
  // "E in the bass" was chosen for C, so it is dropped when the root changes.
  const keepsBass = request.chord?.root === before?.root;
  useLookup.setState(({ narrowing }) => ({
    request,
    narrowing: keepsBass || narrowing.bass === null ? narrowing : { ...narrowing, bass: null },
  }));
}

/** Takes a name, which opens at voicing 1, or frets such as x54030. */
export function lookUp(typed: string): void {
  const { chord, choice, fault } = currentRequest();
  const read = readTyped(typed, openStrings(), hand());
  // A slip leaves the board alone, and deleting the slip keeps the page.
  const keepsBoard =
    'message' in read ||
    (fault && !read.choice && !choice?.isOwn && read.chord?.display === chord?.display);
  setRequest(keepsBoard ? { typed, chord, choice } : { typed, ...read }, chord);
}

/** Searches build tables that later ones share. These are thrown away, and spare the first key that wait. */
export function prepareSearch(): void {
  const [chord, pitches, limits] = [chordOf('F#m7')!, openStrings(), { thumb: hand().thumb }];
  bestVoicings(1, chord, pitches, limits);
  familiesOf(chord, pitches, limits);
}

function choose(shape: Omit<Choice, 'openStrings'>, chord = currentRequest().chord): void {
  setRequest({ typed: null, chord, choice: { ...shape, openStrings: openStrings() } });
}

export const pageTo = (voicing: Voicing): void => choose({ voicing, isOwn: false });

/** Shows these frets. The list and the ghosts are those of `chord`, or stay as they are. */
export const showFrets = (frets: Frets, chord?: ChordSpec): void =>
  choose({ voicing: voicingOf(frets, hand()), isOwn: true }, chord);

export const setFingers = (voicing: Voicing): void =>
  choose({ voicing, isOwn: true, ownFingers: true });

/** Keeps a shape on the board when it is no longer first in the list. */
export const keepOnBoard = ({ voicing, ownFingers }: ShownChord): void =>
  choose({ voicing, isOwn: true, ownFingers });

/** After a change of filter, the player's own shape stays only if it fits. A family starts at its first. */
export function narrow(change: Partial<Narrowing>): void {
  const { typed, chord, choice, fault } = currentRequest();
  const showsFrets = !fault && !!parseShape(typed ?? '');
  useLookup.setState(({ narrowing }) => ({
    narrowing: { ...narrowing, ...change },
    request: {
      typed: showsFrets ? null : typed,
      chord,
      choice: choice && !('family' in change) ? { ...choice, isOwn: false } : null,
    },
  }));
}

export const setCapo = (capo: number): void => useLookup.setState({ capo });
export const setLabelMode = (labelMode: LabelMode | null): void =>
  useLookup.setState({ labelMode });
export const showGhosts = (isOn: boolean): void => useLookup.setState({ showGhosts: isOn });
export const labelGhosts = (isOn: boolean): void =>
  useLookup.setState({ showGhosts: true, labelGhosts: isOn });

/** The guitar of Chords and Identify. `openStrings` is what it sounds with the capo on. */
export function useGuitar(): Guitar & { openStrings: readonly number[] } {
  const { pitches } = useData(currentTuning);
  const capo = useLookup((lookup) => lookup.capo);
  return useMemo(() => ({ pitches, capo, openStrings: withCapo(pitches, capo) }), [pitches, capo]);
}
