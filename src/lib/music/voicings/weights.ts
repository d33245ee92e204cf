/** The terms of a voicing's score, in tenths of a point so that sums are exact. Lower is better. */
export const WEIGHT = {
  // The hand
  /** Each fret up the neck. */
  position: 5,
  /** Each fret of span, then more for the third fret, and for each beyond it. */
  span: 7,
  thirdFretOfSpan: 2,
  widerSpan: 47,
  barre: 3,
  /** An index barre under other fingers, one of which reaches back over it for the bass. */
  barreBehindBass: 13,
  /** A barre by another finger that lies under further fingers. */
  buriedBarre: 25,
  /** The bass is two frets or more above the lowest finger. */
  farBass: 7,

  // Open strings
  openAtFourthFret: 17,
  openUpTheNeck: 61,
  /** The bass is at the lowest fret, where a barre shape would be plainer. */
  openBesideBass: 13,

  // Muted strings
  mute: 6,
  /** These four come on top of `mute`. */
  trebleMute: 11,
  topMuteOfSeventhChord: 7,
  innerMute: 68,
  /** The finger on the bass note mutes the next string by leaning on it. */
  muteAfterBass: 41,
  fewerThanFourStrings: 50,
  /** Keeps the shapes that every guitarist knows first on seven strings. */
  seventhString: 35,
  /** Power chords have their own: each muted bass string, and each string more or less than three. */
  powerBassMute: 10,
  powerSize: 8,

  // The notes
  fifthInBass: 46,
  otherInversion: 80,
  missingTone: 1,
  missingFifthOfTriad: 36,
  missingRoot: 29,
  /** An 11th that the name does not ask for, against a major third. */
  clash: 10,
  /** Each repeat of a tone other than root, third and fifth. */
  doubledColour: 6,
  /** Each repeat of a slash bass that is outside the chord. */
  doubledForeignBass: 25,
  /** A 2nd or 4th straight above the bass. */
  lowTension: 17,
  /** Each gap of more than a fifth between upper voices. */
  leap: 5,
};
