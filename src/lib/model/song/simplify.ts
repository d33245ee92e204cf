import {
  changeChords,
  fitsStyle,
  HARDNESS,
  hardnessOf,
  hasWideBarre,
  leadsVoices,
  standIns,
  stepsOf,
  type Step,
  type Voicing,
} from '../../music';
import type { Hand } from '../hand';
import type { Progression } from '../schema';
import { applyEdit } from './applyEdit';
import { chordOf, identityOf } from './chordNames';
import { changeChord, type Edit } from './edit';
import { keyOf } from './keys';
import { spellingsOf, withSongShape } from './shapes';
import { topAs } from './tops';

export type Renaming = { from: Step; to: { name: string } };
export type Simplification = { from: Step; to: { name: string; voicing: Voicing } };

/** The first step of each different chord. */
export const differentChords = (steps: Step[]): Step[] =>
  [
    ...new Map([...steps].reverse().map((step) => [identityOf(step.chordName), step])).values(),
  ].sort((one, other) => one.position - other.position);

/** Easy and First promise a beginner a kind of shape, which some chords do not have. */
export function breaksPromise(
  { style, pitches }: Progression,
  name: string | null,
  voicing: Voicing | null,
): boolean {
  const chord = chordOf(name);
  if (!chord || (style !== 'easy' && style !== 'first')) return false;
  return !voicing || !fitsStyle(style, voicing, chord, pitches);
}

export function renameChords(song: Progression, renamings: Renaming[]): Progression {
  const names = new Map(renamings.map(({ from, to }) => [identityOf(from.chordName), to.name]));
  return changeChords(song, (chord) => {
    const name = names.get(identityOf(chord.name));
    return !!name && { name, shape: undefined, top: topAs(chord, name) };
  });
}

/** For each different chord of a song, or only for one step's, what is easier in the song's style, easiest first. */
export function simplifications(song: Progression, hand: Hand, only?: Step): Simplification[] {
  const key = keyOf(song);
  if (!key) return [];
  const voicings = new Map<string, Voicing | null>();
  /** Tries the change. Two chords that become one get one shape. */
  function voicingAs(from: Step, name: string): Voicing | null {
    const identity = `${identityOf(name)} ${from.top}`;
    if (!voicings.has(identity)) {
      const tried = applyEdit(() => renameChords(song, [{ from, to: { name } }]), song, hand);
      voicings.set(identity, stepsOf(tried)[from.position].voicing);
    }
    return voicings.get(identity)!;
  }

  // A shape that was made for a top note is not the one that the chord has elsewhere.
  const usual = (first: Step): Step =>
    stepsOf(song).find(
      ({ chordName, top }) =>
        top === undefined && identityOf(chordName) === identityOf(first.chordName),
    ) ?? first;
  return (only ? [only] : differentChords(stepsOf(song)).map(usual)).flatMap((from) => {
    const chord = chordOf(from.chordName);
    const keepsBarre = song.style === 'barre' && !!from.voicing && hasWideBarre(from.voicing);
    const isBeyond = breaksPromise(song, from.chordName, from.voicing);
    return (chord ? standIns(chord, key) : [])
      .filter(({ isPlainer }) => isPlainer || song.style !== 'barre')
      .flatMap(({ name, isPlainer }) => {
        const voicing = voicingAs(from, name);
        if (!voicing || breaksPromise(song, name, voicing)) return [];
        if (keepsBarre && !hasWideBarre(voicing)) return [];
        const gain = hardnessOf(from.voicing) - hardnessOf(voicing);
        // A shape beyond the style loses a tie. Otherwise, a note is added only to be rid of a barre.
        const needed = isBeyond ? 0 : isPlainer ? 1 : HARDNESS.barre;
        return gain >= needed ? { from, to: { name, voicing } } : [];
      })
      .sort((one, other) => hardnessOf(one.to.voicing) - hardnessOf(other.to.voicing))
      .slice(0, only ? undefined : 1);
  });
}

/** Changes each chord throughout the song, to the shape that was shown, and plants no pin. */
export const simplify =
  (chosen: Simplification[]): Edit =>
  (song) =>
    chosen.reduce(
      (edited, { from, to: { name, voicing } }) => {
        const [had] = spellingsOf(song, name);
        if (!had) return withSongShape(edited, name, { voicing });
        // Closest would lead the chord afresh, away from the shape that was shown.
        return leadsVoices(song.style) && !song.shapes[had].pinned
          ? changeChord(edited, from, { shape: { voicing } })
          : edited;
      },
      renameChords(song, chosen),
    );
