import { MASK_SIZE, pitchMask } from '../notes';
import { hasWideBarre, soundingPitches, spanOf } from '../shapes';
import type { ChordSpec, Family, Filters, Frets, Voicing } from '../types';

const OPEN_POSITION_FRETS = 4;
const EASY_SPAN = 2;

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
  hasGrip?: (voicing: Voicing) => boolean;
};

/** The root, 3rd and 7th (or 6th) as pitch classes, or 0 if the chord needs any other tone. */
function shellOf({ tones, root, required }: ChordSpec): number {
  const find = (degree: RegExp): number | undefined =>
    tones.find((tone) => degree.test(tone.degree))?.pitchClass;
  const [third, top] = [find(/^b?3$/), find(/7$/) ?? find(/^6$/)];
  const shell = third === undefined || top === undefined ? 0 : pitchMask([root, third, top]);
  return pitchMask(required, root) & ~shell ? 0 : shell;
}

/** Raised an octave, the bass lands just above voice `over` of a chord in close order. */
const dropped = (over: number): Rule => ({
  voices: 4,
  suits: ({ tones, required }) => tones.length >= 4 && required.length <= 4,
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
    hasNotes: ({ frets }) => spanOf(frets) <= EASY_SPAN,
    hasGrip: (voicing) => !hasWideBarre(voicing),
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
    suits: (chord) => shellOf(chord) !== 0,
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
    (FAMILY_RULES[family].hasGrip?.(voicing) ?? true)
  );
}

/** The families that a chord can have: a triad has no shells. */
export function familiesOf(chord: ChordSpec): Family[] {
  return (Object.keys(FAMILY_RULES) as Family[]).filter(
    (family) => FAMILY_RULES[family].suits?.(chord) ?? true,
  );
}

/** A chosen family applies only while the chord can have it. */
export function familyFor(chord: ChordSpec | null, chosen: Family | null): Family | null {
  return chord && chosen && familiesOf(chord).includes(chosen) ? chosen : null;
}
