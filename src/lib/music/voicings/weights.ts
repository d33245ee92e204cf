/**
 * The terms of a voicing's score, in tenths of a point so that sums are exact. Lower is better.
 * `npm run fit:voicings` rewrites the numbers.
 */
export const WEIGHT = {
  // The hand
  /** Each fret up the neck, and more for each above the ninth. */
  position: 3,
  highPosition: 7,
  /** Each fret of span, then more for the third fret, and for each beyond it. */
  span: 1,
  thirdFretOfSpan: 11,
  widerSpan: 14,
  /** For each ten of the fingering's effort. */
  effort: 9,
  /** A barre under no other finger. */
  flatBarre: 9,
  fullBarre: 11,
  /** An index barre under other fingers, one of which reaches back over it for the bass. */
  barreBehindBass: 18,
  /** An open string must ring between a barre and a bass two frets and four strings from it, as in `303211`. */
  reachOverOpen: 15,
  /** A barre by another finger that lies under further fingers. */
  buriedBarre: 24,
  /** A barre shape of five strings or more, with a finger three frets up on a bass string: the C and G shapes. */
  farFromBarre: 12,
  /** The bass is two frets or more above the lowest finger. */
  farBass: 4,

  // Open strings
  /** The hand reaches the fourth fret, and then more if it goes beyond. */
  openAtFourthFret: 9,
  openUpTheNeck: 7,
  /** The bass is at the lowest fret, where a barre shape would be plainer. */
  openBesideBass: 13,
  /** Each run of open strings between fingers, after the first. */
  openGap: 5,
  /** The lowest fret is played on both sides of an open string, with other fingers two frets up. */
  splitBarre: 7,
  littleFingerWithOpen: 6,

  // Muted strings
  lowestMute: 0,
  bassMute: 13,
  topMute: 22,
  topMuteOfSeventhChord: 15,
  trebleMute: 23,
  innerMute: 46,
  /** The finger on the bass note mutes the next string by leaning on it. */
  muteAfterBass: 37,
  /** The same with the bass on the sixth string: in a triad, and in a larger chord. */
  muteAfterSixthString: 17,
  jazzMute: 13,
  /** The top string of a larger chord that has such a mute, as the grip of `3x343x` leaves it. */
  jazzTopMute: 0,
  fewerThanFourStrings: 10,
  /** Power chords have their own: each muted string from the fifth, and each more or less than three. */
  powerBassMute: 23,
  powerSize: 26,

  // The notes
  fifthInBass: 35,
  otherInversion: 52,
  /** More for a sixth or an added tone, as such a chord inverted sounds like another. */
  invertedAddedTone: 8,
  /** A slash bass on one of the top three strings, too high to be heard as a bass. */
  highSlashBass: 8,
  missingTone: 1,
  missingFifthOfTriad: 19,
  missingRoot: 28,
  /** Each lower extension that the name does not ask for, such as the 11th of a 13 chord. */
  unaskedTone: 3,
  /** Each repeat of a tone other than root, third and fifth. */
  doubledColour: 7,
  /** Each repeat of the root in a major seventh chord, where it rubs against the seventh. */
  doubledRootOverSeventh: 2,
  /** Each repeat of a slash bass that is outside the chord. */
  doubledForeignBass: 248,
  /** A 2nd or 4th straight above the bass. */
  lowTension: 13,
  /** Each string that sounds no higher than the one below it. */
  crossing: 28,
  /** Each gap of more than a fifth between upper voices. */
  leap: 8,
};

export type Weights = typeof WEIGHT;
