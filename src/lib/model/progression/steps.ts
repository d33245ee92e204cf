import {
  bestVoicings,
  chordKey,
  identifyShape,
  parseChord,
  soundingPitches,
  soundsChord,
  type ChordSpec,
  type Frets,
  type HandLimits,
  type Voicing,
} from '../../music';
import type { Step } from '../schema';

const MAX_REMEMBERED = 2000;
/** A long song asks for the same few names at every edit. */
const chords = new Map<string, ChordSpec | null>();

/** Null for silence, and for a stored name that is damaged or is now refused. */
export function chordOf(chordName: string | null): ChordSpec | null {
  if (chordName === null) return null;
  if (!chords.has(chordName)) {
    if (chords.size === MAX_REMEMBERED) chords.clear();
    const parsed = parseChord(chordName);
    chords.set(chordName, parsed.ok ? parsed.chord : null);
  }
  return chords.get(chordName)!;
}

/** Equal for two spellings of one chord. */
export function identityOf(chordName: string | null): string {
  const chord = chordOf(chordName);
  return chord ? chordKey(chord) : String(chordName);
}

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
  const best = identifyShape(frets, pitches).at(0);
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
  limits?: HandLimits,
): Voicing | null {
  const chord = chordOf(chordName);
  return (chord && bestVoicings(1, chord, pitches, limits).at(0)) ?? null;
}

/** Gives each chord the shape that it has in an unpinned step of `known`, or else voicing 1. */
export function createVoicer(
  pitches: readonly number[],
  limits: HandLimits,
  known: Step[] = [],
): (chordName: string | null) => Voicing | null {
  const shapes = new Map<string | null, Voicing | null>();
  return (chordName) => {
    if (!shapes.has(chordName)) {
      const model = known.find(
        (step) => step.chordName === chordName && !step.pinned && !isMisnamed(step, pitches),
      );
      shapes.set(chordName, model?.voicing ?? firstVoicing(chordName, pitches, limits));
    }
    return shapes.get(chordName)!;
  };
}

/** The same grip further along the neck. Null if it has an open string, or would leave the neck. */
export function slid(voicing: Voicing, by: number, maxFret: number): Voicing | null {
  if (by === 0) return voicing;
  const frets: Frets = voicing.frets.map((fret) => fret && fret + by);
  if (frets.some((fret) => fret !== null && (fret < 1 || fret > maxFret))) return null;
  const barres = voicing.barres.map((barre) => ({ ...barre, fret: barre.fret + by }));
  return { ...voicing, frets, barres, baseFret: voicing.baseFret + by };
}
