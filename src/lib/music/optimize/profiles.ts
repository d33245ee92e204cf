import { formOf } from '../form';
import { bassOf } from '../names/chord';
import { MASK_SIZE, pitchMask } from '../notes';
import { soundingPitches, spanOf } from '../shapes';
import { transitionCost } from '../transition';
import type { ChordSpec, Voicing } from '../types';
import { hasNotesOf } from '../voicings/families';
import { bestVoicings } from '../voicings/findVoicings';
import type { ChangeWeights } from './changeWeights';

/** The kinds of shape that players keep to. Each is a bit of `Profile.kinds`, in this order. */
export const KINDS = [
  'innerMute',
  'inverted',
  'thin',
  'ringing',
  'fullBarre',
  'movable',
  'triad',
  'twoNotes',
  'openPosition',
  'full',
  'trimmed',
] as const;

/** A voicing, with what the solver compares it by. */
export type Profile = {
  voicing: Voicing;
  chord: ChordSpec;
  /** The pitches that it sounds, in string order. */
  notes: number[];
  kinds: number;
  /** The kinds that a pin has and its chord's voicing 1 lacks. A barre pinned for an open G has `movable`. */
  chosenKinds: number;
  /** The lowest and highest strings that sound. */
  low: number;
  top: number;
  voices: number;
  /** How many different notes it sounds. */
  tones: number;
  /** A bit for each string that sounds. */
  strings: number;
  /** Equal for one form at different frets. */
  form: number;
};

export function profileOf(voicing: Voicing, chord: ChordSpec, pitches: readonly number[]): Profile {
  const { frets, baseFret, barres } = voicing;
  let [low, top, voices, strings, topFret, bass] = [-1, 0, 0, 0, 0, Infinity];
  frets.forEach((fret, string) => {
    if (fret === null) return;
    if (low < 0) low = string;
    top = string;
    voices++;
    strings |= 1 << string;
    if (fret > topFret) topFret = fret;
    if (pitches[string] + fret < bass) bass = pitches[string] + fret;
  });
  const hasOpen = frets.includes(0);
  const is: Record<(typeof KINDS)[number], boolean> = {
    innerMute: top - low + 1 > voices,
    inverted: bass % 12 !== bassOf(chord),
    thin: voices <= 3,
    ringing: hasOpen && topFret > 4,
    fullBarre: !hasOpen && voices >= 5 && barres.length > 0,
    movable: !hasOpen,
    triad: voices === 3 && hasNotesOf('triad', frets, chord, pitches),
    full: voices === frets.length,
    trimmed: top < frets.length - 1,
    twoNotes: voices === 2,
    openPosition: hasOpen && topFret <= 4,
  };
  const kinds = KINDS.reduce((bits, kind, bit) => bits | (Number(is[kind]) << bit), 0);
  const notes = soundingPitches(frets, pitches);
  return {
    voicing,
    chord,
    notes,
    kinds,
    chosenKinds: 0,
    low,
    top,
    voices,
    strings,
    tones: MASK_SIZE[pitchMask(notes)],
    form: formOf(frets, baseFret),
  };
}

export function pinFor(voicing: Voicing, chord: ChordSpec, pitches: readonly number[]): Profile {
  const profile = profileOf(voicing, chord, pitches);
  const usual = bestVoicings(1, chord, pitches).at(0);
  return usual
    ? { ...profile, chosenKinds: profile.kinds & ~profileOf(usual, chord, pitches).kinds }
    : profile;
}

export const isKind = ({ kinds }: Profile, kind: (typeof KINDS)[number]): boolean =>
  !!(kinds & (1 << KINDS.indexOf(kind)));

export const isChosenKind = (pin: Profile, kind: (typeof KINDS)[number]): boolean =>
  isKind({ ...pin, kinds: pin.chosenKinds }, kind);

/** Makes the cost of a change. A weight that is left out is 0, and one below 0 is a reward. */
export function changeCoster(
  weight: Partial<ChangeWeights>,
): (from: Profile, to: Profile) => number {
  const {
    movement = 0,
    shift = 0,
    sameForm = 0,
    sameLow = 0,
    sameTop = 0,
    sameStrings = 0,
    commonNote = 0,
    sameVoices = 0,
    sameTopNote = 0,
    muteChange = 0,
    chosenKind = 0,
  } = weight;
  const shared = [0];
  for (const kind of KINDS) shared.push(...shared.map((sum) => sum + (weight[kind] ?? 0)));

  return (from, to) => {
    const [before, after] = [from.voicing, to.voicing];
    let cost =
      shared[from.kinds & to.kinds] +
      movement * transitionCost(before, after) +
      shift * Math.abs(before.baseFret - after.baseFret);
    if (from.form === to.form) cost += sameForm;
    if (from.low === to.low) cost += from.top === to.top ? sameLow + sameStrings : sameLow;
    if (from.top === to.top)
      cost += before.frets[from.top] === after.frets[to.top] ? sameTop + sameTopNote : sameTop;
    if (from.voices === to.voices) cost += sameVoices;
    cost +=
      chosenKind * MASK_SIZE[from.chosenKinds & to.kinds] +
      muteChange * MASK_SIZE[from.strings ^ to.strings];
    for (let string = from.low; commonNote && string <= from.top; string++) {
      if (before.frets[string] && before.frets[string] === after.frets[string]) cost += commonNote;
    }
    return cost;
  };
}

/** A muted string that the finger on the bass note cannot damp, as in `x54x35`. */
export const hasHighGap = ({ voicing, low, top }: Profile): boolean =>
  voicing.frets.slice(low + 2, top).includes(null);

export const isStretched = ({ voicing }: Profile): boolean => spanOf(voicing.frets) > 2;
