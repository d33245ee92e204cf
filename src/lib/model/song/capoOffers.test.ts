import { edited, HAND, pin, songOf } from '../../../../jest/songs';
import { barresUnder } from './capoOffers';
import { applySetup, setupOf, withCapoAt } from './setup';
import { restyle } from './solver';

function counts(base, capos, setup = setupOf(base)) {
  const result = edited(base, applySetup(setup));
  return capos.map((capo) => barresUnder(capo, { base, setup, result }, HAND));
}

test.each([
  ['the usual shapes', songOf('Eb Bb Cm Ab'), [1, 1, 0]],
  ['a pinned barre, which the others follow', songOf('Eb Bb Cm Ab', pin(1, '688766')), [4, 4, 0]],
])('an offer counts the barres that the song would get, with %s', (_, song, expected) => {
  expect(counts(song, [1, 3, 8])).toEqual(expected);
});

test('the way back to the first capo counts the shapes that come back', () => {
  const song = songOf('C G Am F', pin(3, 'x03211'));
  expect(counts(song, [0], withCapoAt(setupOf(song), 3, 'sound'))).toEqual([0]);
});

test("in another style, or with a top note, only the song's own capo is counted", () => {
  expect(counts(songOf('{x_top: C5 -}\n| Ab | Eb |'), [1, 3])).toEqual([null, null]);
  expect(counts(songOf('C G Am F', restyle('easy')), [0, 3, 5])).toEqual([0, null, null]);
});
