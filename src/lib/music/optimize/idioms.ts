import { pitchMask } from '../notes';
import { soundingPitches } from '../shapes';
import type { ChordSpec } from '../types';
import { queryOf, type Query } from '../voicings/query';
import { searchAll } from '../voicings/search';
import { isBrokenBarre } from './faults';
import { isChosenKind, isKind, isStretched, type Profile } from './profiles';

/** A song's different chords, and the pinned shapes that the others should resemble. */
export type SongFacts = { chords: ChordSpec[]; pitches: readonly number[]; pins: Profile[] };

/** One way to play an idiom: `query` narrows the search, and `allows` filters its results. */
export type Variant = { query: Partial<Query>; allows?: (profile: Profile) => boolean };

/**
 * A habit that runs through a song, such as playing every power chord on the same strings. The song
 * takes the variant that suits it best, and a chord that does not fit that variant is voiced as usual.
 */
export type Idiom = {
  binds: (chord: ChordSpec, pitches: readonly number[]) => boolean;
  /** The idiom is dropped if it worsens the average score by more than this. With no `worth`, it is always kept. */
  worth?: (pitches: readonly number[]) => number;
  /** Empty if the idiom does not apply to this song. */
  variants: (facts: SongFacts) => Variant[];
};

export const isPower = ({ intervals, bass }: ChordSpec): boolean =>
  intervals.join() === '0,7' && bass === null;
const isMajor = ({ intervals, bass }: ChordSpec): boolean =>
  intervals.join() === '0,4,7' && bass === null;

/** Power chords keep one grip, and slide it along one string. */
export const ONE_POWER_GRIP: Idiom = {
  binds: isPower,
  // Where the next string takes the same grip, players cross to it sooner than leap far along the neck.
  worth: ([lowest, second, third]) => (second - lowest === third - second ? 0.7 : Infinity),
  variants({ chords, pitches, pins }) {
    if (chords.filter(isPower).length < 2) return [];
    const pin = pins.find((profile) => profile.tones === 2 && !isKind(profile, 'inverted'));
    const runs = pin
      ? [[pin.low, pin.top]]
      : [...Array(pitches.length - 4).keys()].map((low) => [low, low + 2]);
    return runs.map(([low, top]) => ({
      query: { strings: [low, top], voices: top - low + 1, rootInBass: true },
    }));
  },
};

/** The E and A shapes and their like, and not the C and G shapes or a fragment. */
const isPlainBarre = (profile: Profile): boolean =>
  profile.voices >= 4 && !isStretched(profile) && !isKind(profile, 'inverted');

/** If the player pins a barre for a chord that is usually open, the other chords take movable shapes too. */
export const BARRE_LEADS: Idiom = {
  binds: (chord) => !isPower(chord) && chord.bass === null,
  variants: ({ pins }) =>
    pins.some(
      (pin) => isChosenKind(pin, 'movable') && isKind(pin, 'fullBarre') && !isKind(pin, 'inverted'),
    )
      ? [{ query: { family: 'movable' }, allows: isPlainBarre }]
      : [],
};

function isOpenTuning(pitches: readonly number[]): boolean {
  const notes = pitchMask(pitches);
  return pitches.some((root) => notes === pitchMask([0, 4, 7], root));
}

/** In an open tuning, the chord of the open strings is played with no fingers. */
export const OPEN_STRINGS: Idiom = {
  binds: ({ intervals, root }, pitches) => pitchMask(intervals, root) === pitchMask(pitches),
  variants: ({ pitches }) => (isOpenTuning(pitches) ? [{ query: { maxFret: 0 } }] : []),
};

/** In an open tuning, a major chord with no easy open shape is one finger across the neck. */
export const STRAIGHT_BARRE: Idiom = {
  binds(chord, pitches) {
    const easy =
      isMajor(chord) &&
      searchAll(
        1,
        chord,
        pitches,
        queryOf({ family: 'easy', maxFret: 4, rootInBass: true }),
        ({ frets }) => frets.includes(0) && soundingPitches(frets, pitches).length >= 5,
      );
    return easy && easy.length === 0;
  },
  variants: ({ pitches }) =>
    isOpenTuning(pitches)
      ? [{ query: { maxStretch: 0, minFret: 1 }, allows: ({ voices }) => voices >= 5 }]
      : [],
};

/** The frets at which the top two strings can be held while the other fingers move. */
const TOP_FRETS = [0, 1, 2, 3];
const TOPS_TRIED = 4;

/** Holding the top is not worth a barre shape, or a string that is hard to mute. */
function ringsEasily(profile: Profile): boolean {
  const mutesEasily = profile.voicing.frets[0] && !isKind(profile, 'ringing');
  return (
    !isKind(profile, 'movable') &&
    !isBrokenBarre(profile) &&
    (!isKind(profile, 'innerMute') || !!mutesEasily)
  );
}

/** The top two strings stay the same through as many chords as they can. */
export const RINGING_TOP: Idiom = {
  binds: (chord) => !isPower(chord),
  variants({ chords, pitches, pins }) {
    const strings = pitches.slice(-2);
    const pinned = pins
      .map(({ voicing }) => voicing.frets.slice(-2))
      .find((top) => !top.includes(null));
    const tops = pinned
      ? [pinned as number[]]
      : TOP_FRETS.flatMap((second) => TOP_FRETS.map((first) => [second, first]));
    const fitting = (top: number[]): number =>
      chords.filter(
        ({ intervals, root }) =>
          !(pitchMask(soundingPitches(top, strings)) & ~pitchMask(intervals, root)),
      ).length;
    return tops
      .sort((one, other) => fitting(other) - fitting(one))
      .slice(0, TOPS_TRIED)
      .map((top) => ({
        query: { heldFrets: top, rootInBass: true, maxStretch: 2 },
        allows: ringsEasily,
      }));
  },
};
