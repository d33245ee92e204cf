import { bodyOf, changeChords, shapeOf, type Body, type WrittenSong } from '../../music';
import type { Progression } from '../schema';
import { chordOf, playedName } from './chordNames';
import { USUAL } from './newSong';
import { tempoOf } from './tempo';
import { UNTITLED } from './titles';

/** A name that is refused goes out as what its shape plays, so that the text can be read again. */
function withReadableNames(song: Progression): Body {
  return changeChords(bodyOf(song), (chord) => {
    if (chord.name === null || chordOf(chord.name)) return false;
    const shape = shapeOf(chord, song);
    return {
      name: playedName({ chordName: chord.name, voicing: shape?.voicing ?? null }, song.pitches),
      shape,
    };
  });
}

/** The details that differ from a new song's. */
function detailsOf(song: Progression): Omit<WrittenSong, keyof Body> {
  const unusual = (
    ['artist', 'capo', 'key', 'style', 'pattern', 'strum', 'swing', 'scrollSpeed'] as const
  )
    .filter((field) => song[field] !== USUAL[field])
    .map((field) => [field, song[field]]);
  return {
    ...Object.fromEntries(unusual),
    title: song.name === UNTITLED ? undefined : song.name,
    tempo: tempoOf(song),
    beatsPerBar: song.beatsPerBar,
    notes: song.notes || undefined,
  };
}

/** For Edit as text, which leaves the tuning, shapes and top notes in the song. */
export function toChart(song: Progression): WrittenSong {
  const plain = changeChords(withReadableNames(song), () => ({ shape: undefined, top: undefined }));
  return { ...detailsOf(song), ...plain, shapes: {} };
}

/** All of the song, for a file. */
export const toShapedChart = (song: Progression): WrittenSong => ({
  ...detailsOf(song),
  ...withReadableNames(song),
  title: song.name,
  pitches: song.pitches,
});
