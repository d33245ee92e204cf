import {
  chordKey,
  identifyShape,
  parseChord,
  SILENCE,
  soundingPitches,
  soundsChord,
  stepsOf,
  type ChordSpec,
  type Frets,
  type Step,
  type Timed,
} from '../../music';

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

type Named = Pick<Step, 'chordName' | 'voicing'>;

/** Whether the step's name is refused, or is not the name of its shape. */
export function isMisnamed({ chordName, voicing }: Named, pitches: readonly number[]): boolean {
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
export function playedName(step: Named, pitches: readonly number[]): string | null {
  const named =
    step.voicing && isMisnamed(step, pitches) && identifyShape(step.voicing.frets, pitches).at(0);
  return named ? named.display : step.chordName;
}

/** The name of every chord, in playing order. */
export const namesOf = (song: Timed): string[] =>
  stepsOf(song).flatMap(({ chordName }) => chordName ?? []);

export function labelOf({ chordName }: Pick<Step, 'chordName'>): string {
  return chordName ?? SILENCE;
}
