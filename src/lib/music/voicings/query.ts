import type { Filters } from '../types';

/** The filters, and what only the solver asks for. */
export type Query = Filters & {
  /** How many strings sound. */
  voices?: number;
  /** No tone may sound twice. */
  isUndoubled?: boolean;
  /** The frets of the highest strings. */
  heldFrets?: readonly number[];
};

export const DEFAULT_FILTERS: Filters = {
  minFret: 0,
  maxFret: 15,
  maxStretch: 4,
  rootInBass: false,
  family: null,
  strings: null,
  bass: null,
  top: null,
  thumb: false,
  mine: [],
};

export const queryOf = (asked: Partial<Query>): Query => ({ ...DEFAULT_FILTERS, ...asked });
