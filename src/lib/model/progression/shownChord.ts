import { isSameShape, transposeNames, type HandLimits, type Voicing } from '../../music';
import { aboveCapo, withCapo } from '../capo';
import { newId } from '../ids';
import type { Listing, Step } from '../schema';
import type { Edit } from './stepEdits';
import { firstVoicing, slid } from './steps';

/** A chord on the Chords tab: the name that it sounds, and its shape over the capo. */
export type ShownChord = {
  name: string;
  voicing: Voicing;
  pitches: readonly number[];
  capo: number;
};

type Placed = Pick<Step, 'voicing' | 'pinned'> & { chordName: string; isSubstitute: boolean };

/** The chord that sounds the same in a song, on the same frets of the guitar if it can be. */
export function placeIn(
  song: Pick<Listing, 'pitches' | 'capo'>,
  shown: ShownChord,
  limits: HandLimits,
): Placed {
  const [chordName] = transposeNames([shown.name], -song.capo);
  const neck = aboveCapo(limits, song.capo);
  const first = firstVoicing(chordName, song.pitches, neck);
  const [from, to] = [shown, song].map(({ pitches, capo }) => withCapo(pitches, capo));
  const shift = from[0] - to[0];
  const isParallel =
    from.length === to.length && from.every((pitch, string) => pitch - to[string] === shift);
  const same = isParallel ? slid(shown.voicing, shift, neck.maxFret) : null;
  const voicing = same ?? first;
  return {
    chordName,
    voicing,
    pinned: !isSameShape(voicing?.frets, first?.frets),
    isSubstitute: !same,
  };
}

export const appendShown =
  (shown: ShownChord): Edit =>
  (song, limits) => {
    const { chordName, voicing, pinned } = placeIn(song, shown, limits);
    return {
      ...song,
      steps: [...song.steps, { id: newId(), chordName, beats: song.beatsPerBar, voicing, pinned }],
    };
  };
