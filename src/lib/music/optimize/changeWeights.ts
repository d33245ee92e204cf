// `npm run fit:changes` rewrites these numbers. They are log odds: a cost of 1 makes a shape e times
// less likely to be the one that a player takes next.

/** What a change costs a player. */
export const CHANGE_WEIGHT = {
  // Both shapes are of this kind
  innerMute: -1.69,
  inverted: -2.07,
  thin: -1.73,
  /** `full` is when every string sounds, and `trimmed` when the top string is muted. */
  full: 0.39,
  trimmed: -1.71,
  ringing: -1.26,
  fullBarre: -0.79,
  movable: 0.16,
  triad: -1.59,
  twoNotes: -2.86,
  openPosition: -0.63,

  /** Each point of the transition's cost, and each fret that the hand shifts. */
  movement: 0.11,
  shift: 0.11,
  /** The same form, slid along the neck. */
  sameForm: -1.27,
  /** The same lowest string, the same top string, and both. */
  sameLow: 0.12,
  sameTop: 0.11,
  sameStrings: 0.18,
  /** For each of a pin's `chosenKinds` that the next shape shares. */
  chosenKind: -0.23,
  sameVoices: -0.46,
  /** The highest note stays. */
  sameTopNote: -0.21,
  /** Each string that starts or stops sounding. */
  muteChange: 0.45,
  /** Each fretted note that both shapes have. */
  commonNote: 0.17,
};

export type ChangeWeights = typeof CHANGE_WEIGHT;

/** What a shape costs by itself, apart from any change. */
export const SHAPE_WEIGHT = {
  perPointOfScore: 0.73,
  /** Without these, the reward for sharing a kind would give whole songs an odd kind, such as inversions. */
  innerMuteAlone: 0.68,
  invertedAlone: 0.78,
  thinAlone: 0.7,
  fullAlone: -0.89,
  trimmedAlone: 0.6,
  ringingAlone: 0.03,
  fullBarreAlone: 0.24,
  movableAlone: -0.28,
  triadAlone: 0.24,
  twoNotesAlone: 0.89,
  openPositionAlone: 0.11,
};
