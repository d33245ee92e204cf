import { LITTLE, RING } from '../fingers';
import { hasWideBarre } from '../shapes';
import type { ChordSpec, Filters, Style, Voicing } from '../types';
import { fitsFilters } from '../voicings/mine';
import { queryOf } from '../voicings/query';
import { CHANGE_WEIGHT, SHAPE_WEIGHT, type ChangeWeights } from './changeWeights';
import {
  crowdsFingertips,
  hasCrossedVoices,
  hasNinthInBass,
  hasStrayMinorNinth,
  isBrokenBarre,
  isMuddy,
  reachesForBass,
} from './faults';
import {
  BARRE_LEADS,
  isPower,
  ONE_POWER_GRIP,
  OPEN_STRINGS,
  RINGING_TOP,
  STRAIGHT_BARRE,
  type Idiom,
  type Variant,
} from './idioms';
import { hasHighGap, isKind, isStretched, KINDS, profileOf, type Profile } from './profiles';

export type StyleRules = {
  /** `query` narrows the search, and `allows` filters its results. A chord with no match takes any shape. */
  query: Partial<Filters>;
  allows?: (profile: Profile) => boolean;
  /** The style that a chord with no match tries next. */
  otherwise?: Style;
  /** The shapes that such a chord tries before it takes any. */
  nextBest?: Variant;
  /** For a top note that the style's shapes lack, or reach only over two muted strings. */
  underTop?: Variant;
  /** How many shapes of each chord it weighs. */
  options: number;
  shapeCost: (profile: Profile) => number;
  change: Partial<ChangeWeights>;
  /** The weight of a change's cost against the shapes' own. Too much picks odd shapes just because they are alike. */
  pull: number;
  /** Habits that the style keeps through a whole song. */
  idioms?: Idiom[];
  /** A chord takes its starred shape, if it has one. */
  usesMine?: boolean;
  /** Each shape has the fingers that it is first taught with, whatever comes next. */
  keepsUsualFingers?: boolean;
  /** Its limits are those of a beginner's hand, so a top note that would break them gives way. */
  outranksTop?: boolean;
  /** Unpinned chords prefer shapes that resemble the pinned ones. */
  followsPins?: boolean;
  /** All chords have the same number of voices, on adjacent strings. A repeated chord may take a new shape. */
  leadsVoices?: boolean;
  /** With no pins, every chord keeps voicing 1 if the solver's choice would move the hand more. */
  startsFromFirst?: boolean;
};

const scoreCost = ({ voicing }: Profile): number => voicing.score * SHAPE_WEIGHT.perPointOfScore;

/** A shape's own cost when it follows a pin. */
export function costAfterPin(profile: Profile): number {
  return KINDS.reduce(
    (sum, kind, bit) => sum + ((profile.kinds >> bit) & 1) * SHAPE_WEIGHT[`${kind}Alone`],
    scoreCost(profile),
  );
}

/** Counted from the highest, as guitarists do: 6 is the low E. */
const lowestStringNumber = ({ voicing, low }: Profile): number => voicing.frets.length - low;

/** The cost of an awkward shape, high enough that moving the hand is cheaper. */
const AWKWARD = 2.5;

/** The top three strings, and the next one too if it is open and gives the bass or a missing tone. */
function isOnTopThree(profile: Profile): boolean {
  const { voicing, voices, tones } = profile;
  const string = lowestStringNumber(profile);
  const isUseful = !isKind(profile, 'inverted') || voices === tones;
  return (
    (voices === 2 || !isKind(profile, 'trimmed')) &&
    (string <= 3 || (string === 4 && voicing.frets.at(-4) === 0 && isUseful))
  );
}

/** Beginners stay below the crowded frets, and leave open strings behind when they move up. */
const isWithinReach = (profile: Profile): boolean =>
  profile.voicing.frets.every((fret) => (fret ?? 0) <= 7) && !isKind(profile, 'ringing');

/** A hand that reaches for the lowest string cannot easily mute the top one too. */
const mutesAcrossNeck = (profile: Profile): boolean =>
  isKind(profile, 'trimmed') && lowestStringNumber(profile) >= 6;

/** Four neighbouring strings, as in `xx1111`, are still easier than a full barre. */
const SMALL_GRIP: Variant = {
  query: { voices: 4, maxStretch: 2 },
  allows: (profile) =>
    isWithinReach(profile) &&
    !isKind(profile, 'innerMute') &&
    lowestStringNumber(profile) <= (isKind(profile, 'inverted') ? 4 : 5),
};

/** No muddy low inversion. Power chords aside, it reaches the top three strings, and lies flat only there. */
function isClearEasyShape(profile: Profile): boolean {
  const { frets, barres } = profile.voicing;
  const third = frets.length - 3;
  return (
    (lowestStringNumber(profile) < 5 || !isKind(profile, 'inverted')) &&
    (isPower(profile.chord) ||
      (isWithinReach(profile) &&
        !mutesAcrossNeck(profile) &&
        profile.top >= third &&
        barres.every(({ fromString }) => fromString >= third)))
  );
}

/**
 * An E or A shape that books print: the index alone lies from the root to the top string, the chord has
 * a plain 5th, and the little finger does not reach back over the ring finger, as in `132211`.
 * Only a barre that sounds the top string too may have a stretch above it.
 */
function isBookBarre(profile: Profile): boolean {
  const { voicing, chord, low, voices } = profile;
  const { frets, fingers, baseFret } = voicing;
  return (
    isKind(profile, 'fullBarre') &&
    low + voices === frets.length &&
    frets[low] === baseFret &&
    (frets.at(-1) === baseFret || !isStretched(profile)) &&
    voicing.barres.length === 1 &&
    chord.bass === null &&
    chord.intervals.includes(7) &&
    !fingers.slice(0, Math.max(0, fingers.indexOf(RING))).includes(LITTLE)
  );
}

/** A stretch with no barre to steady the hand, or a place so high that the frets are cramped. */
const strainOf = (profile: Profile): number =>
  Number(isStretched(profile) && !hasWideBarre(profile.voicing)) +
  Number(profile.voicing.baseFret > 10);

/** A chord that leaves out both top strings sounds dull, as Fm7b5 does as `1211xx`. */
const isDull = ({ top, voicing, chord }: Profile): boolean =>
  top < voicing.frets.length - 2 && !isPower(chord);

/** A child does best low on the neck, strumming through the top string, and without the little finger. */
function beginnerCost(profile: Profile): number {
  const { baseFret, barres, fingers, frets } = profile.voicing;
  const mutesTop = isKind(profile, 'trimmed') && profile.tones > 2;
  const faults = [
    fingers.includes(LITTLE),
    mutesTop && frets.at(-2) === null,
    // A finger that lies flat cannot easily mute the top string too.
    mutesTop && barres.length > 0,
  ];
  return 0.6 * baseFret + Number(mutesTop) + AWKWARD * faults.filter(Boolean).length;
}

/** A full open shape of a larger chord does not miss its 5th, as C7 `x32310` shows. */
const sparesFifth = (profile: Profile): boolean =>
  isKind(profile, 'openPosition') &&
  profile.voices >= 5 &&
  !hasCrossedVoices(profile) &&
  profile.chord.tones.length > 3 &&
  profile.notes.every((note) => note % 12 !== (profile.chord.root + 7) % 12);

const USUAL = { query: {}, options: 6, shapeCost: scoreCost, change: CHANGE_WEIGHT, pull: 0.1 };

export const STYLE_RULES: Record<Style, StyleRules> = {
  familiar: {
    ...USUAL,
    idioms: [ONE_POWER_GRIP, BARRE_LEADS, OPEN_STRINGS, STRAIGHT_BARRE],
    usesMine: true,
    followsPins: true,
    startsFromFirst: true,
  },
  first: {
    ...USUAL,
    query: { family: 'easy', maxFret: 7 },
    allows: (profile) => isOnTopThree(profile) && isWithinReach(profile),
    otherwise: 'easy',
    options: 12,
    shapeCost: (profile) =>
      profile.voicing.frets.filter(Boolean).length +
      0.1 * profile.voices -
      Math.min(profile.tones, 3) +
      beginnerCost(profile),
    pull: 0,
    outranksTop: true,
    keepsUsualFingers: true,
  },
  easy: {
    ...USUAL,
    query: { family: 'easy' },
    allows: isClearEasyShape,
    nextBest: SMALL_GRIP,
    outranksTop: true,
    options: 8,
    idioms: [ONE_POWER_GRIP, OPEN_STRINGS],
    shapeCost: (profile) => scoreCost(profile) + beginnerCost(profile),
    keepsUsualFingers: true,
    usesMine: true,
  },
  ringing: {
    ...USUAL,
    idioms: [OPEN_STRINGS, STRAIGHT_BARRE, RINGING_TOP],
    shapeCost: (profile) =>
      scoreCost(profile) +
      2 * AWKWARD * Number(isBrokenBarre(profile)) +
      AWKWARD *
        (2 * Number(isStretched(profile) && !isKind(profile, 'movable')) +
          Number(isKind(profile, 'inverted')) +
          Number(isKind(profile, 'thin') && !isPower(profile.chord)) -
          Math.min(profile.tones + Number(sparesFifth(profile)), 4)),
  },
  barre: {
    query: { family: 'movable', rootInBass: true, maxStretch: 3 },
    options: 8,
    // Where books print no E or A shape, a compact four-note grip from string 5 or 6 is next best.
    shapeCost: (profile) =>
      0.5 * scoreCost(profile) +
      AWKWARD *
        (isBookBarre(profile)
          ? -1
          : strainOf(profile) +
            2 * Number(isMuddy(profile)) +
            Number(isDull(profile)) +
            Number(reachesForBass(profile)) +
            Number(hasHighGap(profile)) +
            0.5 * (Number(profile.voices > 4) + Number(isStretched(profile))) +
            0.7 * Number(lowestStringNumber(profile) < 5)),
    change: { shift: 0.18 },
    pull: 1,
  },
  jazz: {
    query: { family: 'movable', rootInBass: true, maxStretch: 3 },
    allows: (profile) =>
      profile.voices <= 4 && lowestStringNumber(profile) >= 4 && !isMuddy(profile),
    underTop: {
      query: { family: 'movable', voices: 4, maxStretch: 3 },
      allows: (profile) =>
        profile.top - profile.low <= 4 && !isMuddy(profile) && !hasStrayMinorNinth(profile),
    },
    otherwise: 'barre',
    options: 8,
    // The usual grip has its root on string 5 or 6, and its top note on string 2.
    shapeCost: (profile) =>
      0.5 * scoreCost(profile) +
      AWKWARD *
        (Number(isStretched(profile)) +
          strainOf(profile) +
          2 * Number(hasHighGap(profile)) +
          Number(lowestStringNumber(profile) === 4) +
          2 * Number(isDull(profile)) +
          Number(reachesForBass(profile)) +
          Number(profile.tones < 4)),
    change: { shift: 0.25 },
    pull: 1,
  },
  closest: {
    query: { maxStretch: 3 },
    allows: (profile) =>
      !hasStrayMinorNinth(profile) &&
      !hasCrossedVoices(profile) &&
      !crowdsFingertips(profile.voicing) &&
      !isMuddy(profile),
    options: 16,
    // Without its root a chord can sound like another: Cmaj9 would be Em7.
    shapeCost: (profile) =>
      0.25 * scoreCost(profile) +
      AWKWARD *
        (0.5 * Number(isStretched(profile)) +
          2 * strainOf(profile) +
          Number(reachesForBass(profile)) +
          3 * Number(hasNinthInBass(profile)) +
          Number(isKind(profile, 'ringing')) +
          2 * Number(profile.notes.every((note) => note % 12 !== profile.chord.root))),
    change: { movement: 1 },
    pull: 1,
    leadsVoices: true,
  },
};

/** Whether a shape keeps the style's promise. A chord with no such shape is given one that does not. */
export function fitsStyle(
  style: Style,
  voicing: Voicing,
  chord: ChordSpec,
  pitches: readonly number[],
): boolean {
  const { query, allows } = STYLE_RULES[style];
  return (
    fitsFilters(
      voicing,
      chord,
      pitches,
      queryOf({ maxFret: Infinity, maxStretch: Infinity, ...query }),
    ) &&
    (allows?.(profileOf(voicing, chord, pitches)) ?? true)
  );
}

/** Whether a chord that is added to a song with no pins can simply take voicing 1. */
export function startsFromFirst(
  style: Style,
  chords: ChordSpec[],
  pitches: readonly number[],
): boolean {
  const { startsFromFirst: starts, idioms = [] } = STYLE_RULES[style];
  return (
    !!starts && idioms.every((idiom) => idiom.variants({ chords, pitches, pins: [] }).length === 0)
  );
}

/** Whether a chord's shape depends on its neighbours, and so may differ each time that it comes. */
export const leadsVoices = (style: Style): boolean => !!STYLE_RULES[style].leadsVoices;
