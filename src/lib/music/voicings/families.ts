import { THUMB } from '../fingers';
import { bassOf } from '../names/chord';
import { MASK_SIZE, pitchMask } from '../notes';
import { soundingPitches, spanOf } from '../shapes';
import type { ChordSpec, Family, Filters, Frets, Voicing } from '../types';
import { requiredMask } from './position';

const OPEN_POSITION_FRETS = 4;
const [EASY_SPAN, EASY_FINGERS] = [2, 3];

/** The notes of a shape, lowest first, and the chord that they are to be. */
type Notes = { frets: Frets; rising: number[]; chord: ChordSpec };

type Rule = {
  /** How many strings sound, each with a different tone. */
  voices?: number;
  /** The part of the neck that holds every member. */
  narrow?: (filters: Filters) => Partial<Filters>;
  /** Whether the chord can have such shapes at all. */
  suits?: (chord: ChordSpec) => boolean;
  hasNotes: (notes: Notes) => boolean;
  hasFingers?: (voicing: Voicing) => boolean;
};

/** The root, 3rd and 7th (or 6th) as pitch classes, or 0 if the chord needs any other tone. */
function shellOf({ tones, root, required }: ChordSpec): number {
  const find = (degree: RegExp): number | undefined =>
    tones.find((tone) => degree.test(tone.degree))?.pitchClass;
  const [third, top] = [find(/^b?3$/), find(/7$/) ?? find(/^6$/)];
  const shell = third === undefined || top === undefined ? 0 : pitchMask([root, third, top]);
  return pitchMask(required, root) & ~shell ? 0 : shell;
}

/** A drop voicing: raise its bass an octave, to just above voice `over`, and all four notes fit in an octave. */
const dropped = (over: number): Rule => ({
  voices: 4,
  suits: (chord) =>
    MASK_SIZE[pitchMask(chord.intervals, chord.root) | requiredMask(chord)] >= 4 &&
    MASK_SIZE[requiredMask(chord)] <= 4,
  hasNotes: ({ rising }) =>
    rising[3] - rising[1] < 12 &&
    rising[over] < rising[0] + 12 &&
    rising[0] + 12 < rising[over + 1],
});

export const FAMILY_RULES: Record<Family, Rule> = {
  open: {
    narrow: ({ maxFret }) => ({ maxFret: Math.min(maxFret, OPEN_POSITION_FRETS) }),
    hasNotes: ({ frets }) =>
      frets.includes(0) && frets.every((fret) => (fret ?? 0) <= OPEN_POSITION_FRETS),
  },
  easy: {
    narrow: ({ maxStretch }) => ({ maxStretch: Math.min(maxStretch, EASY_SPAN) }),
    hasNotes({ frets, rising }) {
      const first = frets.findIndex((fret) => fret !== null);
      const isUnbroken = !frets.slice(first, first + rising.length).includes(null);
      return (
        isUnbroken && frets.filter(Boolean).length <= EASY_FINGERS && spanOf(frets) <= EASY_SPAN
      );
    },
    // A finger may lie flat on the top three strings, or where it plays every fretted note.
    hasFingers: ({ barres, fingers, frets }) =>
      barres.every(({ fromString }) => fromString >= frets.length - 3 || spanOf(frets) === 0) &&
      !fingers.includes(THUMB),
  },
  movable: {
    narrow: ({ minFret }) => ({ minFret: Math.max(minFret, 1) }),
    hasNotes: ({ frets }) => !frets.includes(0),
  },
  triad: {
    voices: 3,
    suits: ({ tones }) => tones.length === 3,
    hasNotes({ frets, rising, chord }) {
      const first = frets.findIndex((fret) => fret !== null);
      const isAdjacent = frets[first + 1] !== null && frets[first + 2] !== null;
      return (
        isAdjacent &&
        rising[2] - rising[0] < 12 &&
        pitchMask(rising) === pitchMask(chord.intervals, chord.root)
      );
    },
  },
  shell: {
    voices: 3,
    suits: (chord) =>
      shellOf(chord) !== 0 && chord.anyOf.length === 0 && bassOf(chord) === chord.root,
    hasNotes: ({ rising, chord }) =>
      rising[0] % 12 === chord.root && pitchMask(rising) === shellOf(chord),
  },
  drop2: dropped(2),
  drop3: dropped(1),
};

/** The part of a family's rule that needs no fingering. */
export function hasNotesOf(
  family: Family,
  frets: Frets,
  chord: ChordSpec,
  pitches: readonly number[],
): boolean {
  const { voices, hasNotes } = FAMILY_RULES[family];
  const rising = soundingPitches(frets, pitches).sort((one, other) => one - other);
  if (voices && (rising.length !== voices || MASK_SIZE[pitchMask(rising)] !== voices)) return false;
  return hasNotes({ frets, rising, chord });
}

export function isInFamily(
  family: Family,
  voicing: Voicing,
  chord: ChordSpec,
  pitches: readonly number[],
): boolean {
  return (
    hasNotesOf(family, voicing.frets, chord, pitches) &&
    (FAMILY_RULES[family].hasFingers?.(voicing) ?? true)
  );
}

export const FAMILIES = Object.keys(FAMILY_RULES) as Family[];

/** A chosen family applies only while the chord can have it: a triad has no shells. */
export function familyFor(chord: ChordSpec | null, chosen: Family | null): Family | null {
  return chord && chosen && (FAMILY_RULES[chosen].suits?.(chord) ?? true) ? chosen : null;
}
