import { HAND, songOf } from '../../../jest/songs';
import { entrySong } from './entryKey';

const SONG = {
  ...songOf('| G | C | D | G |\n{sot}\ne|--3--|\nB|--0--|\n{eot}'),
  notes: 'Key: G\nKey change after the solo',
};
const notesAt = (shift, capo, song = SONG) =>
  entrySong(song, { songId: song.id, shift, capo }, HAND).notes;

test('a note of the written key is shown only with that key', () => {
  expect(notesAt(0, null)).toBe(SONG.notes);
  expect(notesAt(2, 2)).toBe('Key change after the solo');
});

test('tablature that no longer goes with the shapes says so', () => {
  expect(notesAt(2, null)).toBe('Tablature is still in G\nKey change after the solo');
  expect(notesAt(0, 5)).toContain('Tablature is still in G');
  expect(notesAt(2, null, songOf('| G | C |'))).toBe('');
});
