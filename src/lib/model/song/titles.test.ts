import { blank, edited, rewriting, songOf, typing } from '../../../../jest/songs';

const LONG = 'The Ballad of the Harbour Lamps and of All the Boats That Came Home Late';
const named = { ...blank(), name: 'Mine' };

test.each([
  ['Harbour Lamps\n\n[G]la', 'Harbour Lamps'],
  ['Harbour Lamps\nGently\n\n[G]la', 'Harbour Lamps\nGently'],
  ['Mine\n\n[G]la', ''],
])('a named song keeps its name, and from %j takes the notes %j', (text, notes) => {
  expect(edited(named, typing(text))).toMatchObject({ name: 'Mine', notes });
});

test('a dated copy does not note the title that its name comes from', () => {
  const copy = { ...blank(), name: 'Blues (2027-01-05)' };
  expect(edited(copy, typing('{title: Blues}\n| A7 |')).notes).toBe('');
});

test('the title and artist of a sheet that joins a song go to its notes, once', () => {
  const add = typing('Title: Boats\nArtist: The Tide\n[C]la');
  expect(songOf('G', add, add).notes).toBe('Boats\nThe Tide');
});

test('a name that is too long is whole in the notes', () => {
  const songs = [
    songOf(`{title: ${LONG}}\n[G]la`),
    songOf('G', typing(`Title: ${LONG}`)),
    songOf(`{x_section: ${LONG}}\n[G]la`),
    edited(
      named,
      typing('G'),
      rewriting((text) => text.replace('Mine', LONG)),
    ),
  ];
  expect(songs.map(({ notes }) => notes)).toEqual([LONG, LONG, LONG, LONG]);
  expect(songs[0].name).toBe(`${LONG.slice(0, 59).trim()}…`);
});
