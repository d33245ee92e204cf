import { LITTLE } from '../fingers';
import type { ChordSpec, Filters, Style } from '../types';
import { CHANGE_WEIGHT, SHAPE_WEIGHT, type ChangeWeights } from './changeWeights';
import { BARRE_LEADS, ONE_POWER_GRIP, RINGING_TOP, STRAIGHT_BARRE, type Idiom } from './idioms';
import { hasHighGap, isFarFromBarre, isKind, isStretched, KINDS, type Profile } from './profiles';

export type StyleRules = {
  /** `query` narrows the search, and `allows` filters its results. A chord with no match takes any shape. */
  query: Partial<Filters>;
  allows?: (profile: Profile) => boolean;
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

const USUAL = { query: {}, options: 6, shapeCost: scoreCost, change: CHANGE_WEIGHT, pull: 0.1 };

export const STYLE_RULES: Record<Style, StyleRules> = {
  familiar: {
    ...USUAL,
    idioms: [ONE_POWER_GRIP, BARRE_LEADS, STRAIGHT_BARRE],
    usesMine: true,
    followsPins: true,
    startsFromFirst: true,
  },
  easy: {
    ...USUAL,
    query: { family: 'easy' },
    // A child does best low on the neck, on the top strings, and without the little finger.
    shapeCost: (profile) =>
      scoreCost(profile) +
      0.6 * profile.voicing.baseFret +
      AWKWARD *
        (Number(profile.voicing.fingers.includes(LITTLE)) +
          Number(profile.voicing.frets.at(-2) === null)),
    keepsUsualFingers: true,
    usesMine: true,
  },
  ringing: {
    ...USUAL,
    idioms: [RINGING_TOP],
    shapeCost: (profile) =>
      scoreCost(profile) + AWKWARD * (2 * Number(isStretched(profile)) - profile.tones),
  },
  barre: {
    query: { family: 'movable', rootInBass: true },
    options: 8,
    // Players jump between the E and A shapes sooner than stay put in a C or G shape.
    shapeCost: (profile) =>
      0.5 * scoreCost(profile) -
      1.5 * Number(isKind(profile, 'fullBarre')) +
      AWKWARD * Number(isFarFromBarre(profile)),
    change: { shift: 0.18 },
    pull: 1,
  },
  jazz: {
    query: { family: 'movable', rootInBass: true },
    allows: (profile) => profile.voices <= 4 && lowestStringNumber(profile) >= 5,
    options: 8,
    shapeCost: (profile) =>
      0.5 * scoreCost(profile) +
      AWKWARD *
        (Number(isStretched(profile)) + Number(hasHighGap(profile)) + Number(profile.tones < 4)),
    change: { shift: 0.25 },
    pull: 1,
  },
  closest: {
    query: {},
    options: 24,
    shapeCost: (profile) => 0.02 * scoreCost(profile),
    change: { movement: 1 },
    pull: 1,
    leadsVoices: true,
  },
};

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
