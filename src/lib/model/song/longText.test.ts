import { HAND, entering, songOf } from '../../../../jest/songs';
import { readSheet, stepsOf } from '../../music';
import { readTyped, textOf } from './entry';

/** Counts patterns tried and items visited, which unlike a time is the same on every run. */
function workOf(run) {
  let work = 0;
  const { test } = RegExp.prototype;
  const { filter, find, findLast, flatMap, some } = Array.prototype;
  const scans = { filter, find, findLast, flatMap, some };
  const counting = (act) =>
    function (...given) {
      work++;
      return act.apply(this, given);
    };
  Object.assign(RegExp.prototype, { test: counting(test) });
  for (const [name, scan] of Object.entries(scans))
    Object.assign(Array.prototype, {
      [name](visit) {
        return scan.call(this, counting(visit));
      },
    });
  try {
    run();
  } finally {
    Object.assign(RegExp.prototype, { test });
    Object.assign(Array.prototype, scans);
  }
  return work;
}

const times = (count, line) => Array.from({ length: count }, (_, at) => line(at)).join('\n');

function ownHeadings(count) {
  const song = songOf('[Verse]\n[G]one');
  const { text: start, memory } = textOf(song);
  const text = start + times(count, (at) => `[Verse ${at}]\nla`);
  return () => readTyped(song, { purpose: { kind: 'rewrite' }, start, memory, text });
}

function throughout(count) {
  const song = songOf('| G | C |\n'.repeat(count));
  const purpose = { kind: 'replace', step: stepsOf(song)[0], isThroughout: true };
  return () => entering({ purpose, text: 'Em' })(song, HAND);
}

test.each([
  ['rules below a song', (count) => () => readSheet(`[G]a\n${'-----\nla\n'.repeat(count)}`)],
  ['"rit." under headings', (count) => () => readSheet(times(count, (at) => `[V${at}]\nrit.`))],
  ['headings in Edit as text', ownHeadings],
  ['chords to replace throughout', throughout],
])('twice as many %s take about twice the work', (_, task) => {
  expect(workOf(task(400)) / workOf(task(200))).toBeLessThan(2.2);
});
