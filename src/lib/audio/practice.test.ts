import { STANDARD } from '../../../scripts/accuracy/cases';
import { DEFAULT_SETTINGS } from '../model/appData';
import { appendChart } from '../model/progression/chartEdits';
import { newProgression } from '../model/progression/progression';
import { routeOf } from '../model/progression/route';
import { moveStep, removeStep } from '../model/progression/stepEdits';
import { PATTERNS } from '../model/ranges';
import { readChart } from '../music';
import { strokesOf } from './patterns';
import { CLICK } from './phrases';
import { firstCue } from './practice';

function practise(text, { loop = 'off', chosen = 0, start, pattern = 'chord', ...own } = {}) {
  const empty = newProgression({ id: 'standard', pitches: STANDARD }, 0, 0);
  const settings = { ...DEFAULT_SETTINGS, ...own };
  const run = { song: { ...appendChart(readChart(text).chart)(empty, settings), pattern } };
  const read = () => ({ song: run.song, route: routeOf(run.song, loop, chosen), settings });
  let next = () => firstCue(read, start ?? { position: read().route.first, beat: 0 });
  run.hear = (beats) => {
    const cues = [];
    for (let cue; cues.length < 2 * beats && (cue = next()); next = cue.next) cues.push(cue);
    return cues;
  };
  const nameOf = (id) => run.song.steps.find((step) => step.id === id)?.chordName ?? '-';
  run.names = (beats, which = 'soundingId') =>
    run
      .hear(beats)
      .flatMap(({ showing }, at) => (at % 2 ? [] : nameOf(showing[which])))
      .join('');
  return run;
}

/** D and U for strokes, a voice's number for one note, and ! or ' for a high or low click. */
const written = (cues) =>
  cues
    .map(({ phrase: { notes } }) => {
      const [first, second] = notes.filter(({ voice }) => voice !== CLICK);
      const tick = notes.find(({ voice }) => voice === CLICK);
      const stroke = second ? (second.voice > first.voice ? 'D' : 'U') : first?.voice;
      return (tick ? (tick.pitch > 90 ? '!' : "'") : '') + (stroke ?? '') || '.';
    })
    .join('');

const SONG = '[Verse]\n| C G |\n[Chorus]\n| A N.C. | D:1 E:3 |';

test.each([
  [{}, 'CCGGAA--DEEE'],
  [{ start: { position: 5, beat: 1 } }, 'EE'],
  [{ loop: 'song', start: { position: 4, beat: 0 } }, 'DEEECCGGAA--DEEE'],
  [{ loop: 'section', chosen: 1 }, 'CCGGCCGGCCGGCCGG'],
  [{ loop: 'section', chosen: 4 }, 'AA--DEEEAA--DEEE'],
  [{ loop: 'change', chosen: 2 }, 'AAAADDDDAAAADDDD'],
  [{ loop: 'change', chosen: 5 }, 'DDDDEEEEDDDDEEEE'],
])('%j plays %s', (options, names) => {
  expect(practise(SONG, options).names(16)).toBe(names);
});

test('the chord that is coming is the first again at the end of a loop', () => {
  expect(practise('| C G |', { loop: 'song' }).names(6, 'comingId')).toBe('GGCCGG');
  expect(practise('| C G |').names(6, 'comingId')).toBe('GG--');
});

test.each([
  ['| G | C D |', 'chord', 'D.......D...D...'],
  ['| G | N.C. D |', 'beat', 'D.D.D.D.....D.D.'],
  ['| G | C D |', 'downUp', 'D.DU.UDUD.DUDUDU'],
  ['Time: 3/4\n| G |', 'downUp', 'D.DUDU'],
  ['Time: 6/8\n| G |', 'picking', '034543034543'],
  ['| G D |', 'picking', '03430121'],
])('%j in the pattern %s is %s', (text, pattern, strokes) => {
  expect(written(practise(text, { pattern }).hear(99))).toBe(strokes);
});

test('every pattern fills a bar of any length', () => {
  for (const pattern of PATTERNS)
    for (let beats = 2; beats <= 12; beats++)
      expect(strokesOf(pattern, beats)).toHaveLength(2 * beats);
});

test('the slowest strum at the fastest tempo ends before the next stroke', () => {
  const cues = practise('Tempo: 200\n| G |', { pattern: 'downUp', strumMs: 80 }).hear(4);
  for (const { notes, seconds } of cues.map(({ phrase }) => phrase))
    expect(Math.max(...notes.map(({ at }) => at))).toBeLessThan(seconds);
});

test('a count-in is one bar, and it and the click mark the bar line', () => {
  const start = { position: 1, beat: 0 };
  expect(written(practise('| C G | D |', { countIn: true, start }).hear(8))).toBe(
    "'.'.!.'.D...D...",
  );
  expect(written(practise('Time: 3/4\n| C | / |', { click: true }).hear(9))).toBe("!D.'.'.!.'.'.");
});

test('a held chord is struck when playback starts inside it', () => {
  const start = { position: 0, beat: 4 };
  expect(written(practise('| C | / |', { start }).hear(9))).toBe('D.......');
});

test('a new tempo is heard within the chord that is sounding', () => {
  const run = practise('Tempo: 60\n| C | / |');
  expect(run.hear(1)[1].phrase.seconds).toBe(0.5);
  run.song = { ...run.song, tempoBpm: 120 };
  expect(run.hear(1)[0].phrase.seconds).toBe(0.25);
});

test('playback keeps its place when steps move or go', () => {
  const run = practise('| C G | A D |', { loop: 'song' });
  expect(run.names(3)).toBe('CCG');
  run.song = moveStep(0, 3)(run.song);
  expect(run.names(6)).toBe('GAADDC');
  run.song = removeStep(run.song.steps[3].id)(run.song);
  expect(run.names(3)).toBe('GGA');
  run.song = { ...run.song, steps: [] };
  expect(run.hear(1)).toEqual([]);
});
