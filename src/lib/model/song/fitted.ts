import { changeChords, keyName, moveKey } from '../../music';
import type { Hand } from '../hand';
import type { Progression } from '../schema';
import type { SongFit } from '../search';
import { keyOf } from './keys';
import { withoutKeyNote } from './movedNotes';
import { withEveryShape } from './shapes';
import { optimize } from './solver';
import { withTablatureCues } from './tablature';

/** The song with a fit's capo and chords. Pins and top notes go, as they would ask for other shapes. */
export function fitted(
  song: Progression,
  { capo, names, played }: SongFit,
  hand: Hand,
): Progression {
  const renamed = changeChords(
    song,
    ({ name }) => !!name && { name: played[names.indexOf(name)], shape: undefined, top: undefined },
  );
  const key = song.key && keyName(moveKey(keyOf(song)!, song.capo - capo));
  const moved =
    capo === song.capo
      ? renamed
      : { ...withTablatureCues(renamed, song), notes: withoutKeyNote(song.notes) };
  const plain: Progression = { ...moved, capo, key, style: 'easy', shapes: {} };
  return optimize()(withEveryShape(plain, hand).song, hand);
}
