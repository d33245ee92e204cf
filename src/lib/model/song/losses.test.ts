import { at, edited, pin, rewriting, songOf, typing } from '../../../../jest/songs';
import { stepsOf } from '../../music';
import {
  applySetup,
  moveChord,
  removeChord,
  repeatPass,
  setFingers,
  setScope,
  unpin,
} from './edits';
import { choicesLost, lossWords } from './losses';
import { setupOf } from './setup';

const ownFingers = (song, hand) =>
  at(0, (id) => setFingers(id, stepsOf(song)[0].voicing))(song, hand);
const shifted = (shift) => (song, hand) => applySetup({ ...setupOf(song), shift })(song, hand);
const song = songOf(
  '{x_top: - D5 G4 B4}\n| Dm7 | G7 | Cmaj7 | Cmaj7 |',
  pin(0, 'x57565'),
  ownFingers,
);

test.each([
  ['', typing('C6', 'replace', 2)],
  ['', shifted(2)],
  ['', moveChord(0, 3)],
  ['This takes 1 top note.', typing('C6', 'replace', 3)],
  ['This takes 1 pin and your fingers for 1 chord.', at(0, unpin)],
  ['This takes 1 pin, your fingers for 1 chord and 3 top notes.', rewriting(() => '| Ebm |')],
  ['The top note in bar 2 will not be on top.', typing('Dm7', 'replace', 1)],
  ['The top note in bar 3 will not be on top.', at(3, (id) => setScope(id, 'everywhere'))],
])('%j is said of edit %#', (words, edit) => {
  expect(lossWords(choicesLost(song, edited(song, edit)))).toBe(words);
});

test('a melody that has to change octave is told of', () => {
  const high = songOf('{x_top: C5 G5}\n| C | G7 |');
  expect(lossWords(choicesLost(high, edited(high, shifted(3))))).toBe(
    'The top notes move to another octave.',
  );
});

test('a chord that is played twice loses its top note once', () => {
  const twice = edited(song, (one) => repeatPass(one.order[0].id)(one));
  expect(choicesLost(twice, edited(twice, at(1, removeChord)))).toHaveLength(1);
});
