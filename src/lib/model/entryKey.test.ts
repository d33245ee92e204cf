import { HAND, songOf } from '../../../jest/songs';
import { entryListing, entrySong } from './entryKey';
import { listingOf } from './listings';
import { songKeys } from './song/keys';
import { notesUnderKey, withoutTablature } from './song/movedNotes';

const SONG = {
  ...songOf('| G | C | D | G |\n{sot}\ne|--3--|\nB|--0--|\n{eot}'),
  notes: 'Key: G\nKey change after the solo',
};
const moved = (shift, capo, song = SONG) => entrySong(song, { songId: song.id, shift, capo }, HAND);
const cues = ({ sections }) =>
  sections.flatMap(({ lines }) =>
    lines.filter(({ kind }) => kind === 'cue').map(({ text }) => text),
  );

test('a note of the key is left out under a heading that gives the key', () => {
  expect(notesUnderKey(moved(0, null))).toBe('Key change after the solo');
  expect(notesUnderKey(moved(2, 2))).toBe('Key change after the solo');
});

test('tablature that no longer goes with the shapes says what it is for', () => {
  expect(cues(moved(2, null))).toEqual(['Tablature for G shapes, no capo']);
  expect(cues(moved(-2, 3, { ...SONG, capo: 2 }))).toEqual(['Tablature for G shapes, capo 2']);
  expect(cues(moved(2, 2))).toEqual([]);
  expect(cues(moved(2, null, withoutTablature(SONG)))).toEqual([]);
});

test.each([
  ['Db Gb Ab Db', 5, null, 'F#'],
  ['Gb Cb Db Gb', 2, 2, 'Gb'],
])(
  '%s, up %d at capo %s, has shapes in %s in the set and on the stand',
  (chords, shift, capo, key) => {
    const song = songOf(chords);
    const listing = entryListing(listingOf(song), { songId: song.id, shift, capo });
    expect([listing, moved(shift, capo, song)].map((one) => songKeys(one).written)).toEqual([
      key,
      key,
    ]);
  },
);
