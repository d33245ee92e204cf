import {
  changeChords,
  FIRST_KEY,
  isSameTuning,
  keyName,
  moveKey,
  pitchClass,
  slid,
  stepsOf,
  transposeNames,
  withFields,
  type Body,
  type Key,
  type Shape,
  type Voicing,
} from '../../music';
import { filtersFor } from '../hand';
import { RANGES } from '../ranges';
import type { Progression, Tuning } from '../schema';
import { playedName } from './chordNames';
import type { Edit } from './edit';
import { keyOf } from './keys';
import { setBeatsPerBar } from './metre';
import { notesInKey } from './movedNotes';
import { firstVoicing, isSameVoicing, withEveryShape } from './shapes';
import { optimize, takesFirstVoicings } from './solver';
import { withTablatureCues } from './tablature';
import { withLineMoved } from './tops';

type Reshape = (name: string, shape: Shape) => { name: string; shape: Shape | undefined };

/** Puts every shape, the song's and the chords' own, through `change`, which may also rename its chord. */
function reshaped(song: Progression, change: Reshape): Progression {
  const usual = new Map(
    Object.entries(song.shapes).map(([name, shape]) => [name, change(name, shape)]),
  );
  const shapes: Body['shapes'] = {};
  // Where two names become one, a pin wins.
  for (const { name, shape } of usual.values())
    if (shape && !shapes[name]?.pinned) shapes[name] = shape;
  const renamed = changeChords(song, ({ name, shape }) => {
    if (name === null) return false;
    if (shape) return change(name, shape);
    const wanted = usual.get(name)!;
    const isOusted =
      wanted.shape?.pinned && !isSameVoicing(wanted.shape.voicing, shapes[wanted.name].voicing);
    return { name: wanted.name, shape: isOusted ? wanted.shape : undefined };
  });
  return { ...renamed, shapes };
}

/** The same notes on another tuning's strings, if it has them. Strings come and go on the bass side. */
function restrung(
  voicing: Voicing,
  from: readonly number[],
  to: readonly number[],
): Voicing | null {
  const added = to.length - from.length;
  const aligned = <Value>(strings: readonly Value[]): (Value | null)[] =>
    to.map((_, string) => strings[string - added] ?? null);
  const isHeld = (fret: number | null, string: number): boolean =>
    fret === null || from[string] === to[string + added];
  if (!voicing.frets.every(isHeld)) return null;
  const barres = voicing.barres.map(({ fret, fromString, toString }) => ({
    fret,
    fromString: fromString + added,
    toString: toString + added,
  }));
  return { ...voicing, frets: aligned(voicing.frets), fingers: aligned(voicing.fingers), barres };
}

/** New shapes for another tuning. A pin stays only if its frets still sound the same notes. */
export const revoice =
  ({ id: tuningId, pitches }: Pick<Tuning, 'id' | 'pitches'>): Edit =>
  (song, hand) => {
    if (isSameTuning(pitches, song.pitches)) return song;
    const filters = filtersFor({ ...song, pitches }, hand);
    const moved = reshaped(song, (name, shape) => {
      const { pinned, voicing } = shape;
      const kept = pinned && voicing && restrung(voicing, song.pitches, pitches);
      if (kept) return { name, shape: { ...shape, voicing: kept } };
      // The solver leaves a misnamed shape alone, so it is voiced here as what it plays.
      const played = playedName({ chordName: name, voicing }, song.pitches);
      return {
        name,
        shape: played === name ? undefined : { voicing: firstVoicing(played, pitches, filters) },
      };
    });
    const retuned = withLineMoved(song, 0, () => ({ ...moved, tuningId, pitches }), hand);
    return optimize()(withEveryShape(retuned, hand).song, hand);
  };

/** Renames every chord. A pinned shape with no open string slides as far as the top notes, or an octave from there. */
export const transpose =
  (semitones: number): Edit =>
  (song, hand) => {
    const up = pitchClass(semitones);
    if (up === 0) return song;
    const filters = filtersFor(song, hand);
    const played = stepsOf(song).flatMap((step) => playedName(step, song.pitches) ?? []);
    const chosen = song.key ? keyOf(song) : null;
    const names = new Map(transposeNames(played, up, chosen).map((name, at) => [played[at], name]));
    const underTops = new Set(stepsOf(song).flatMap(({ top, voicing }) => (top ? [voicing] : [])));
    function movedBy(distance: number): Progression {
      function slide(voicing: Voicing | null, maxFret: number): Voicing | null {
        if (!voicing) return null;
        const ways = [distance, distance - 12 * Math.sign(distance)];
        // A shape that would pass fret 12 drops an octave. So one that went down a semitone from
        // fret 1, and jumped to fret 12, is back at fret 1 after a semitone up.
        const wraps = voicing.baseFret <= 12 && voicing.baseFret + distance > 12;
        if (wraps && !underTops.has(voicing)) ways.reverse();
        return slid(voicing, ways[0], maxFret) ?? slid(voicing, ways[1], maxFret);
      }
      return reshaped(song, (old, shape) => {
        const from = playedName({ chordName: old, voicing: shape.voicing }, song.pitches)!;
        const name = names.get(from) ?? transposeNames([from], up, chosen)[0];
        const kept = shape.pinned && slide(shape.voicing, filters.maxFret);
        if (kept) return { name, shape: { ...shape, voicing: kept } };
        if (shape !== song.shapes[old]) return { name, shape: undefined };
        const voicing =
          firstVoicing(name, song.pitches, filters) ?? slide(shape.voicing, RANGES.maxFret.max);
        return { name, shape: { voicing } };
      });
    }
    const { song: whole } = withEveryShape(
      {
        ...withLineMoved(song, semitones % 12, movedBy, hand),
        key: chosen ? keyName(moveKey(chosen, up)) : '',
      },
      hand,
    );
    return takesFirstVoicings(whole) ? whole : optimize()(whole, hand);
  };

/** A song's guitar and time. `shift` is how far its names are moved from those that it had. */
export type Setup = {
  tuning: Pick<Tuning, 'id' | 'pitches'>;
  capo: number;
  shift: number;
  /** The chosen key of its shapes, before the shift. */
  key: string;
  beatsPerBar: number;
};

export const setupOf = ({ tuningId: id, pitches, capo, key, beatsPerBar }: Progression): Setup => ({
  tuning: { id, pitches },
  capo,
  shift: 0,
  key,
  beatsPerBar,
});

export type CapoKeeps = 'sound' | 'shapes';

export const withCapoAt = (setup: Setup, capo: number, keeps: CapoKeeps): Setup => ({
  ...setup,
  capo,
  shift: setup.shift + (keeps === 'sound' ? setup.capo - capo : 0),
});

/** The key that a song sounds in, or would be offered chords in. */
export const soundingKey = (song: Progression): Key => moveKey(keyOf(song) ?? FIRST_KEY, song.capo);

/** So 10 semitones up is 2 down. */
export const nearestShift = (semitones: number): number => pitchClass(semitones + 5) - 5;

/** Says that the song sounds in `key`, once its chords are moved by `semitones`. */
export function withKey(setup: Setup, key: Key, semitones: number): Setup {
  // The nearer way round, so that pinned shapes and top notes move least.
  const nearest = nearestShift(setup.shift + semitones);
  // Six up is as near as six down. C to F# goes up and F# to C goes down, so the two cancel out.
  const shift = nearest === 6 && key.tonic < 6 ? -6 : nearest;
  return { ...setup, shift, key: keyName(moveKey(key, -setup.capo - shift)) };
}

/** All in one step from the song as it was, so that going there and back loses nothing. */
export const applySetup =
  ({ tuning, capo, shift, key, beatsPerBar }: Setup): Edit =>
  (song, hand) => {
    const set = [transpose(shift), revoice(tuning), setBeatsPerBar(beatsPerBar)].reduce(
      (edited, edit) => edit(edited, hand),
      withFields(song, { capo, key, notes: notesInKey(song, shift, capo) }),
    );
    return pitchClass(shift) === 0 ? set : withTablatureCues(set, song);
  };

/** Whether the player has changed their tuning, to one that is not this song's, since they last accepted it. */
export const isOutOfTune = (
  { pitches, acceptedUnder }: Progression,
  mine: readonly number[],
): boolean => !isSameTuning(pitches, mine) && acceptedUnder !== mine.join();
