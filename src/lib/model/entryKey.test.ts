import { edited, HAND, rewriting, songOf } from '../../../jest/songs';
import { entryListing, entrySong } from './entryKey';
import { listingOf } from './listings';
import { songKeys } from './song/keys';
import { notesUnderKey } from './song/movedNotes';
import { applySetup, setupOf } from './song/setup';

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
  expect(cues(moved(2, null, songOf('| G | C |')))).toEqual([]);
});

test('a song that is transposed says once what its tablature is for', () => {
  const up = (song) => edited(song, applySetup({ ...setupOf(song), shift: 2 }));
  const inText = rewriting((text) => `{transpose: 2}\n${text}`);
  for (const song of [up(SONG), up(up(SONG)), moved(3, 1, up(SONG)), edited(SONG, inText)])
    expect(cues(song)).toEqual(['Tablature for G shapes, no capo']);
});

test('a pasted sheet in another key has tablature of its own, which needs no cue', () => {
  const sheet = () => '| A | D | E | A |\n{sot}\ne|--5--|\nB|--2--|\n{eot}';
  expect(cues(edited(SONG, rewriting(sheet)))).toEqual([]);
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

test('the cue goes when the song comes back to the shapes of its tablature', () => {
  const by = (shift) => (song, hand) => applySetup({ ...setupOf(song), shift })(song, hand);
  expect(cues(edited(SONG, by(2), by(-2)))).toEqual([]);
});

test("a player's own cue about tablature is not taken for ours", () => {
  const song = songOf('| G |\n{x_cue: Tablature for the intro}\n{sot}\ne|--3--|\nB|--0--|\n{eot}');
  expect(cues(moved(2, null, song))).toHaveLength(2);
});
