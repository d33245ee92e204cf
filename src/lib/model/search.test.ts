import { HAND, pin, songOf } from '../../../jest/songs';
import { fitToKnown, formatShape, stepsOf } from '../music';
import { listingOf } from './listings';
import { byName, findSongs, keepText } from './search';
import { fitted } from './song/fitted';

const listing = (name, chords, text = '', artist = '') => {
  const made = { ...listingOf(songOf(chords)), id: name, name, artist };
  keepText(made, text);
  return made;
};
const SONGS = [
  listing('Søng 10', 'Db7 Gb', 'I am a rover\nin the Café'),
  listing('song 9', 'E B7', 'slowly (live)', 'Beyoncé'),
  listing('Amazing', 'A D/F# Esus4 F#m7'),
  listing('Rover', 'G C D Em Am'),
];
const names = (rows) => rows.map(({ name }) => name);

test.each([
  ['B7', ['song 9']],
  ['C#7', ['Søng 10']],
  ['BEYONCE (live', ['song 9']],
  ['song cafe', ['Søng 10']],
  ['rover', ['Rover', 'Søng 10']],
  ['Am', ['Amazing', 'Søng 10', 'Rover']],
  ['am a', ['Amazing', 'Søng 10']],
  ['G, C, D, Em', ['Søng 10', 'song 9', 'Amazing']],
])('%s finds %j', (search, found) => {
  expect(names(findSongs(SONGS, search).rows)).toEqual(found);
});

test('names sort as people count', () => {
  expect(names(byName(SONGS.slice(1)))).toEqual(['Amazing', 'Rover', 'song 9']);
});

test('the chord to add opens as many songs as it says', () => {
  const { fits, next } = findSongs(SONGS, 'G C D Em');
  expect(next).toEqual({ name: 'Am', count: 1 });
  expect(findSongs(SONGS, 'G C D Em Am').fits.size).toBe(fits.size + 1);
});

test.each([
  ['Ab Db Eb7', 0, 'G C D', 1, []],
  ['G C D', 3, 'G C D A E', 3, []],
  ['G C D', -1, 'G C D', -1, []],
  ['E A B7', 0, 'E A B7', 0, []],
  ['C Dsus4 G F C', 0, 'C D F G', 0, ['Dm']],
])('%s with capo %i, for %s', (song, own, known, capo, lacks) => {
  expect(fitToKnown(song.split(' '), own, known.split(' '))).toEqual({ capo, lacks });
});

test('a fitted song has the capo and open shapes, whatever was pinned', () => {
  const song = { ...songOf('A D/F# Esus4 F#m7', pin(0, '577655')), key: 'A' };
  const copy = fitted(song, findSongs([listingOf(song)], 'g c d em').fits.get(song.id), HAND);
  expect(copy).toMatchObject({ capo: 2, key: 'G' });
  expect(stepsOf(copy).map(({ chordName }) => chordName)).toEqual(['G', 'C', 'D', 'Em']);
  expect(formatShape(stepsOf(copy)[1].voicing.frets)).toBe('x32010');
  expect(stepsOf(copy)[0].voicing.frets).toContain(0);
});

test('a fitted song says that its tablature is for the old capo', () => {
  const song = songOf('| A | D | E | A |\n{sot}\ne|--5--|\nB|--2--|\n{eot}');
  const copy = fitted(song, findSongs([listingOf(song)], 'G C D').fits.get(song.id), HAND);
  expect(copy.sections[0].lines[1]).toEqual({
    kind: 'cue',
    text: 'Tablature for A shapes, no capo',
  });
});

test.each(['G C D Em and Am', 'G, C, D, Em & Am', 'G + C + D + Em + Am'])(
  '%s is a list of chords',
  (search) => expect(findSongs(SONGS, search).fits).toEqual(findSongs(SONGS, 'G C D Em Am').fits),
);
