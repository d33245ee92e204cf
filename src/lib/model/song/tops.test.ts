import { edited, HAND, songOf } from '../../../../jest/songs';
import { stepsOf, topOf } from '../../music';
import { applySetup, optimize, pin, restyle, setTop, unpin } from './edits';
import { setupOf, withCapoAt } from './setup';
import { soundingName, topObstacle } from './tops';

const plain = songOf('| Am7 | D7 | G | D7 |');
const { id } = stepsOf(plain)[1];
const song = edited(plain, setTop(id, 72));
const stepIn = (one) => stepsOf(one)[1];
const heard = (one) =>
  soundingName(stepIn(one).chordName, topOf(stepIn(one).voicing, one.pitches), one.capo);
const fretsOf = (one) => stepsOf(one).map(({ voicing }) => voicing.frets);

test('a top note voices one chord at once, with no pin, and clearing it goes back', () => {
  expect([heard(song), stepIn(song).pinned]).toEqual(['C5', false]);
  expect(fretsOf(song).toSpliced(1, 1)).toEqual(fretsOf(plain).toSpliced(1, 1));
  expect(fretsOf(edited(song, setTop(id, undefined)))).toEqual(fretsOf(plain));
});

test('a note outside the chord renames only that chord', () => {
  const named = edited(plain, setTop(id, 71, 'D13'));
  expect(stepsOf(named).map(({ chordName }) => chordName)).toEqual(['Am7', 'D13', 'G', 'D7']);
  expect(heard(named)).toBe('B4');
});

test.each([
  ['Optimize', optimize(), 'C5'],
  ['Jazz', restyle('jazz'), 'C5'],
  ['Closest', restyle('closest'), 'C5'],
  ['a transposition', applySetup({ ...setupOf(song), shift: 1 }), 'Db5'],
  ['a transposition off the neck', applySetup({ ...setupOf(song), shift: 9 }), 'A4'],
  ['a capo that keeps the sound', applySetup(withCapoAt(setupOf(song), 2, 'sound')), 'C5'],
  ['a capo that keeps the shapes', applySetup(withCapoAt(setupOf(song), 2, 'shapes')), 'D5'],
  [
    'DADGAD',
    applySetup({ ...setupOf(song), tuning: { id: 'dadgad', pitches: [38, 45, 50, 55, 57, 62] } }),
    'C5',
  ],
])('it holds through %s', (_, edit, note) => {
  expect(heard(edited(song, edit))).toBe(note);
});

test('what keeps it from holding is known, and it comes back when that goes', () => {
  const obstacle = (one) => topObstacle(one, stepIn(one), HAND);
  const pinned = edited(plain, pin(id), setTop(id, 72));
  const first = edited(song, restyle('first'));
  expect([song, pinned, first, edited(plain, setTop(id, 71))].map(obstacle)).toEqual([
    null,
    'pin',
    'style',
    'chord',
  ]);
  expect([edited(pinned, unpin(id)), edited(first, restyle('familiar'))].map(heard)).toEqual([
    'C5',
    'C5',
  ]);
});
