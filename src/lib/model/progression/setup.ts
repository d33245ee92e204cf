import {
  isSameTuning,
  pitchClass,
  slid,
  soundsSameIn,
  transposeNames,
  type Voicing,
} from '../../music';
import { filtersFor } from '../hand';
import { RANGES } from '../ranges';
import type { Progression, Tuning } from '../schema';
import { changeSong, changeSteps, type Edit } from './edit';
import { UNPINNED } from './pins';
import { optimize, takesFirstVoicings } from './solver';
import { setBeatsPerBar } from './stepEdits';
import { createVoicer, playedName } from './steps';

/** New shapes for another tuning. A pin stays only if its frets still sound the same notes. */
export const revoice =
  ({ id: tuningId, pitches }: Pick<Tuning, 'id' | 'pitches'>): Edit =>
  (song, hand) => {
    if (isSameTuning(pitches, song.pitches)) return song;
    const steps = song.steps.map((step) =>
      step.pinned && step.voicing && soundsSameIn(step.voicing.frets, song.pitches, pitches)
        ? step
        : { ...step, ...UNPINNED, chordName: playedName(step, song.pitches), voicing: null },
    );
    const voiced = optimize({ ...song, tuningId, pitches, steps }, hand);
    return changeSteps(voiced, (_, at) => ({ chordName: song.steps[at].chordName }));
  };

/** Renames every chord. A pinned shape with no open string slides along, an octave away if it must. */
export const transpose =
  (semitones: number): Edit =>
  (song, hand) => {
    const up = pitchClass(semitones);
    if (up === 0) return song;
    const filters = filtersFor(song, hand);
    const voice = createVoicer(song.pitches, filters);
    const names = transposeNames(
      song.steps.map((step) => playedName(step, song.pitches) ?? ''),
      up,
    );
    const ways = semitones > 0 ? [up, up - 12] : [up - 12, up];
    const slide = (voicing: Voicing | null, maxFret: number): Voicing | null =>
      voicing && (slid(voicing, ways[0], maxFret) ?? slid(voicing, ways[1], maxFret));
    const moved = changeSteps(song, ({ chordName, pinned, voicing }, at) => {
      const kept = pinned && slide(voicing, filters.maxFret);
      if (kept) return { chordName: names[at], voicing: kept };
      const usual = voice(names[at] || null) ?? slide(voicing, RANGES.maxFret.max);
      return chordName !== null && { ...UNPINNED, chordName: names[at], voicing: usual };
    });
    return takesFirstVoicings(moved) ? moved : optimize(moved, hand);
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
    [changeSong({ capo }), transpose(shift), revoice(tuning), setBeatsPerBar(beatsPerBar)].reduce(
      (edited, edit) => edit(edited, hand),
      song,
    );

/** Whether the player has changed their tuning, to one that is not this song's, since they last accepted it. */
export const isOutOfTune = (
  { pitches, settledUnder }: Progression,
  mine: readonly number[],
): boolean => !isSameTuning(pitches, mine) && settledUnder !== mine.join();
