import {
  bestVoicings,
  chordKey,
  identifyShape,
  parseChord,
  SILENCE,
  soundingPitches,
  soundsChord,
  type ChordSpec,
  type Filters,
  type Frets,
  type Voicing,
} from '../../music';
import type { Step } from '../schema';

const MAX_REMEMBERED = 2000;
/** A long song asks for the same few names at every edit. */
const names = new Map<string, { chord: ChordSpec | null; identity: string }>();

function readName(chordName: string): { chord: ChordSpec | null; identity: string } {
  if (!names.has(chordName)) {
    if (names.size === MAX_REMEMBERED) names.clear();
    const parsed = parseChord(chordName);
    const chord = parsed.ok ? parsed.chord : null;
    names.set(chordName, { chord, identity: chord ? chordKey(chord) : chordName });
  }
  return names.get(chordName)!;
}

/** Null for silence, and for a stored name that is damaged or is now refused. */
export const chordOf = (chordName: string | null): ChordSpec | null =>
  chordName === null ? null : readName(chordName).chord;

/** Equal for two spellings of one chord. */
export const identityOf = (chordName: string | null): string =>
  chordName === null ? SILENCE : readName(chordName).identity;

/** Whether the step's name is refused, or is not the name of its shape. */
export function isMisnamed({ chordName, voicing }: Step, pitches: readonly number[]): boolean {
  const chord = chordOf(chordName);
  if (!chord) return chordName !== null;
  return !!voicing && !soundsChord(soundingPitches(voicing.frets, pitches), chord);
}

/** What to call an edited shape: `usual` while it is that chord, or else its best exact name. */
export function nameOfShape(
  frets: Frets,
  pitches: readonly number[],
  usual: ChordSpec,
): ChordSpec | null {
  if (soundsChord(soundingPitches(frets, pitches), usual)) return usual;
  const best = identifyShape(frets, pitches, usual).at(0);
  return best && best.missing.length + best.extra.length === 0 ? best.chord : null;
}

/** The step's own name, unless that is not what it plays. */
export function playedName(step: Step, pitches: readonly number[]): string | null {
  const named =
    step.voicing && isMisnamed(step, pitches) && identifyShape(step.voicing.frets, pitches).at(0);
  return named ? named.display : step.chordName;
}

export function firstVoicing(
  chordName: string | null,
  pitches: readonly number[],
  filters?: Partial<Filters>,
): Voicing | null {
  const chord = chordOf(chordName);
  return (chord && bestVoicings(1, chord, pitches, filters).at(0)) ?? null;
}

export const holdsThroughout = ({ pinned, onlyHere }: Step): boolean => pinned && !onlyHere;

/** Gives each chord the shape that it has in `known`, where a pin for the whole song comes first, or else voicing 1. */
export function createVoicer(
  pitches: readonly number[],
  filters: Partial<Filters>,
  known: Step[] = [],
): (chordName: string | null) => Voicing | null {
  const shapes = new Map<string, Voicing | null>();
  return (chordName) => {
    const identity = identityOf(chordName);
    if (!shapes.has(identity)) {
      const models = known.filter(
        (step) =>
          identityOf(step.chordName) === identity && !step.onlyHere && !isMisnamed(step, pitches),
      );
      const model = models.findLast(holdsThroughout) ?? models.at(0);
      shapes.set(identity, model?.voicing ?? firstVoicing(chordName, pitches, filters));
    }
    return shapes.get(identity)!;
  };
}
