import { hasWideBarre, spanOf } from '../shapes';
import type { Filters, Style } from '../types';
import { CHANGE_WEIGHT, SHAPE_WEIGHT, type ChangeWeights } from './changeWeights';
import { isKind, KINDS, type Grip } from './grips';

export type StyleRules = {
  /** The search for its shapes, and a test of each. A chord that has none takes any shape. */
  query: Partial<Filters>;
  allows?: (grip: Grip) => boolean;
  /** How many shapes of each chord it weighs. */
  options: number;
  shapeCost: (grip: Grip) => number;
  change: Partial<ChangeWeights>;
  /** How much a change between two free shapes counts. At full weight a song sticks in one odd kind. */
  pull: number;
  /** Every chord has as many voices, on adjacent strings, and may take a new shape each time. */
  leadsVoices?: boolean;
};

const scoreCost = ({ voicing }: Grip): number => voicing.score * SHAPE_WEIGHT.perPointOfScore;

/** A shape's own cost when it follows a pin. */
export function costAfterPin(grip: Grip): number {
  return KINDS.reduce(
    (sum, kind, bit) => sum + ((grip.kinds >> bit) & 1) * SHAPE_WEIGHT[`${kind}Alone`],
    scoreCost(grip),
  );
}

/** Counted from the highest, as guitarists do: 6 is the low E. */
const bassString = ({ voicing, low }: Grip): number => voicing.frets.length - low;

/** A barre with the bass three frets above it, as in the C and G shapes. */
const isFarFromBarre = ({ voicing, low }: Grip): boolean =>
  voicing.frets[low]! - voicing.baseFret >= 3 && hasWideBarre(voicing);

/** A muted string that the finger on the bass note cannot damp, as in `x54x35`. */
const hasHighGap = ({ voicing, low, top }: Grip): boolean =>
  voicing.frets.slice(low + 2, top).includes(null);

export const STYLE_RULES: Record<Style, StyleRules> = {
  familiar: { query: {}, options: 6, shapeCost: scoreCost, change: CHANGE_WEIGHT, pull: 0.1 },
  easy: {
    query: { family: 'easy' },
    options: 6,
    shapeCost: (grip) =>
      scoreCost(grip) + 0.3 * grip.voicing.baseFret + 0.6 * Number(isKind(grip, 'innerMute')),
    change: { movement: 0.05, commonNote: -0.2 },
    pull: 0.5,
  },
  barre: {
    query: { family: 'movable', rootInBass: true },
    options: 8,
    // Players jump between the E and A shapes sooner than stay put in a C or G shape.
    shapeCost: (grip) =>
      0.5 * scoreCost(grip) -
      1.5 * Number(isKind(grip, 'fullBarre')) +
      2.5 * Number(isFarFromBarre(grip)),
    change: { shift: 0.18, movement: 0.02 },
    pull: 1,
  },
  jazz: {
    query: { family: 'movable', rootInBass: true },
    allows: (grip) => grip.voices <= 4 && bassString(grip) >= 5,
    options: 8,
    // A comping player shifts sooner than stretch over four frets.
    shapeCost: (grip) =>
      0.5 * scoreCost(grip) +
      2.5 * Number(spanOf(grip.voicing.frets) > 2) +
      1.5 * Number(hasHighGap(grip)),
    change: { shift: 0.25, movement: 0.04, commonNote: -0.15 },
    pull: 1,
  },
  closest: {
    query: {},
    options: 24,
    shapeCost: (grip) => 0.02 * scoreCost(grip),
    change: { movement: 1 },
    pull: 1,
    leadsVoices: true,
  },
};
