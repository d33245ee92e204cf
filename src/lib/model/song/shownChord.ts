import {
  formatShape,
  isSameShape,
  leadsVoices,
  slid,
  transposeNames,
  type Shape,
  type Step,
  type Voicing,
} from '../../music';
import { withCapo } from '../capo';
import { filtersFor, type Hand } from '../hand';
import { newPartId } from '../ids';
import type { Listing } from '../schema';
import { withBarsAppended } from './append';
import type { Edit } from './edit';
import { firstVoicing, isSameVoicing, spellingsOf, withSongShape } from './shapes';

/** A chord on the Chords tab: the name that it sounds, and its shape over the capo. */
export type ShownChord = {
  name: string;
  voicing: Voicing;
  pitches: readonly number[];
  capo: number;
  /** The player paged to the shape or tapped it in, and did not just type its name. */
  isChosen: boolean;
  ownFingers: boolean;
};

type Placed = Pick<Step, 'voicing' | 'pinned' | 'ownFingers'> & {
  chordName: string;
  isSubstitute: boolean;
};

/** The chord that sounds the same in a song, on the same frets of the guitar if it can be. */
export function placeIn(
  song: Pick<Listing, 'pitches' | 'capo'>,
  shown: ShownChord,
  hand: Hand,
): Placed {
  const [chordName] = transposeNames([shown.name], -song.capo);
  const neck = filtersFor(song, hand);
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
    pinned: !!same && (shown.isChosen || !isSameShape(same.frets, first?.frets)),
    ownFingers: !!same && shown.ownFingers,
    isSubstitute: !same,
  };
}

export const appendShown =
  (shown: ShownChord): Edit =>
  (song, hand) => {
    const { chordName: name, voicing, pinned, ownFingers } = placeIn(song, shown, hand);
    const shape: Shape = {
      voicing,
      ...(pinned && { pinned }),
      ...(ownFingers && { pinned: true, ownFingers }),
    };
    const usual = song.shapes[spellingsOf(song, name)[0]];
    // Closest would lead a chord that follows the song's shape somewhere else.
    const follows =
      !usual ||
      (isSameVoicing(usual.voicing, voicing) &&
        (usual.pinned || (!shape.pinned && !leadsVoices(song.style))));
    const chord = { id: newPartId(), name, beats: song.beatsPerBar, ...(!follows && { shape }) };
    return withBarsAppended(usual ? song : withSongShape(song, name, shape), [[chord]]);
  };

/** What a song gets, if that is not the name and shape on screen: "C, x32010". */
export function substituteIn(
  song: Pick<Listing, 'pitches' | 'capo'>,
  shown: ShownChord,
  hand: Hand,
): string | null {
  const { chordName, voicing, isSubstitute } = placeIn(song, shown, hand);
  if (chordName === shown.name && !isSubstitute && isSameShape(voicing?.frets, shown.voicing.frets))
    return null;
  return `${chordName}, ${voicing ? formatShape(voicing.frets) : 'with no shape'}`;
}
