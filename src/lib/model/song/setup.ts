import {
  changeChords,
  isSameTuning,
  pitchClass,
  slid,
  soundsSameIn,
  stepsOf,
  transposeNames,
  withFields,
  type Body,
  type Shape,
  type Voicing,
} from '../../music';
import { filtersFor } from '../hand';
import { RANGES } from '../ranges';
import type { Progression, Tuning } from '../schema';
import { playedName } from './chordNames';
import type { Edit } from './edit';
import { setBeatsPerBar } from './metre';
import { firstVoicing, isSameVoicing, withEveryShape } from './shapes';
import { optimize, takesFirstVoicings } from './solver';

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

/** New shapes for another tuning. A pin stays only if its frets still sound the same notes. */
export const revoice =
  ({ id: tuningId, pitches }: Pick<Tuning, 'id' | 'pitches'>): Edit =>
  (song, hand) => {
    if (isSameTuning(pitches, song.pitches)) return song;
    const filters = filtersFor({ ...song, pitches }, hand);
    const moved = reshaped(song, (name, shape) => {
      const { pinned, voicing } = shape;
      if (pinned && voicing && soundsSameIn(voicing.frets, song.pitches, pitches))
        return { name, shape };
      // The solver leaves a misnamed shape alone, so it is voiced here as what it plays.
      const played = playedName({ chordName: name, voicing }, song.pitches);
      return {
        name,
        shape: played === name ? undefined : { voicing: firstVoicing(played, pitches, filters) },
      };
    });
    return optimize()(withEveryShape({ ...moved, tuningId, pitches }, hand).song, hand);
  };

/** The same note in the nearest octave that the guitar has. */
function onNeck(pitch: number, song: Progression): number {
  if (pitch < Math.min(...song.pitches)) return onNeck(pitch + 12, song);
  return pitch > Math.max(...song.pitches) + RANGES.maxFret.max ? onNeck(pitch - 12, song) : pitch;
}

/** Renames every chord. A pinned shape with no open string slides along, an octave away if it must. */
export const transpose =
  (semitones: number): Edit =>
  (song, hand) => {
    const up = pitchClass(semitones);
    if (up === 0) return song;
    const filters = filtersFor(song, hand);
    const played = stepsOf(song).flatMap((step) => playedName(step, song.pitches) ?? []);
    const names = new Map(transposeNames(played, up).map((name, at) => [played[at], name]));
    const ways = semitones > 0 ? [up, up - 12] : [up - 12, up];
    const slide = (voicing: Voicing | null, maxFret: number): Voicing | null =>
      voicing && (slid(voicing, ways[0], maxFret) ?? slid(voicing, ways[1], maxFret));
    const moved = reshaped(song, (old, shape) => {
      const from = playedName({ chordName: old, voicing: shape.voicing }, song.pitches)!;
      const name = names.get(from) ?? transposeNames([from], up)[0];
      const kept = shape.pinned && slide(shape.voicing, filters.maxFret);
      if (kept) return { name, shape: { ...shape, voicing: kept } };
      if (shape !== song.shapes[old]) return { name, shape: undefined };
      const voicing =
        firstVoicing(name, song.pitches, filters) ?? slide(shape.voicing, RANGES.maxFret.max);
      return { name, shape: { voicing } };
    });
    const { song: whole } = withEveryShape(
      {
        ...changeChords(
          moved,
          ({ top }) => top !== undefined && { top: onNeck(top + ways[0], song) },
        ),
        key: song.key && transposeNames([song.key], up)[0],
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
  beatsPerBar: number;
};

export const setupOf = ({ tuningId: id, pitches, capo, beatsPerBar }: Progression): Setup => ({
  tuning: { id, pitches },
  capo,
  shift: 0,
  beatsPerBar,
});

export type CapoKeeps = 'sound' | 'shapes';

export const withCapoAt = (setup: Setup, capo: number, keeps: CapoKeeps): Setup => ({
  ...setup,
  capo,
  shift: setup.shift + (keeps === 'sound' ? setup.capo - capo : 0),
});

/** All in one step from the song as it was, so that going there and back loses nothing. */
export const applySetup =
  ({ tuning, capo, shift, beatsPerBar }: Setup): Edit =>
  (song, hand) =>
    [transpose(shift), revoice(tuning), setBeatsPerBar(beatsPerBar)].reduce(
      (edited, edit) => edit(edited, hand),
      withFields(song, { capo }),
    );

/** Whether the player has changed their tuning, to one that is not this song's, since they last accepted it. */
export const isOutOfTune = (
  { pitches, acceptedUnder }: Progression,
  mine: readonly number[],
): boolean => !isSameTuning(pitches, mine) && acceptedUnder !== mine.join();
