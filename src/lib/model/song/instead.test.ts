import { edited, HAND, songOf } from '../../../../jest/songs';
import { stepsOf, topOf } from '../../music';
import { setTop } from './edits';
import { songWith } from './instead';
import { loopAt, NO_LOOP, reaches, routeOf } from './route';

const plain = songOf('| Am7 | D7 | G | D7 |');
const steps = stepsOf(plain);
const song = edited(plain, setTop(steps[1].id, 72), setTop(steps[3].id, 66));

// The two D7 have C5 and F#4 on top.
test.each([
  ['D9', false, [72, 66]],
  ['D', false, [undefined, 66]],
  ['D7sus4', true, [72, undefined]],
  ['Ab7', true, [72, 66]],
])('%s keeps each top note that it has (throughout: %s)', (name, isThroughout, tops) => {
  const tried = stepsOf(songWith(song, HAND, stepsOf(song)[1], name, isThroughout));
  expect([tried[1].top, tried[3].top]).toEqual(tops);
  for (const { top, voicing } of tried) if (top) expect(topOf(voicing, song.pitches)).toBe(top);
});

test('the music reaches what is ahead of it or in its loop', () => {
  const reached = (loop) => steps.map(({ position }) => reaches(routeOf(plain, loop), 2, position));
  expect(reached(NO_LOOP)).toEqual([false, false, true, true]);
  expect(reached(loopAt(plain, 'song', 2))).toEqual([true, true, true, true]);
  expect(reached(loopAt(plain, 'change', 2))).toEqual([false, false, true, true]);
});
