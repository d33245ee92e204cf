import { edited, songOf, typing } from '../../../jest/songs';
import { DEFAULT_SETTINGS } from '../model/appData';
import { moveChord, removeChord } from '../model/song/edits';
import { loopAt, routeOf } from '../model/song/route';
import { EMPTY_BODY, PATTERNS, stepsOf } from '../music';
import { strokesOf } from './patterns';
import { CLICK } from './phrases';
import { firstCue } from './practice';

function practise(
  text,
  { loop = 'off', chosen = 0, start, pattern = 'chord', swing = false, isCoached, ...choices } = {},
) {
  const settings = { ...DEFAULT_SETTINGS, ...choices };
  const run = { song: { ...songOf(text), pattern, swing } };
  const looped = loopAt(run.song, loop, chosen);
  function read() {
    const route = routeOf(run.song, looped);
    return {
      song: run.song,
      route,
      settings,
      isCoached,
      start: start ?? { position: route.first, beat: 0 },
    };
  }
  let next = () => firstCue(read);
  run.hear = (beats) => {
    const cues = [];
    for (let cue; cues.length < 2 * beats && (cue = next()); next = cue.next) cues.push(cue);
    return cues;
  };
  const nameOf = (id) => stepsOf(run.song).find((step) => step.id === id)?.chordName ?? '-';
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
  [{ loop: 'change', chosen: 5 }, 'EEEECCCCEEEECCCC'],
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

test.each([
  ['| G | C D |', 'D.DU.UDUD.DU.UDU'],
  ['Tempo: 240\n| G |', 'D.DU.UDU'],
  ['Time: 3/4\n| G |', 'D.DU.U'],
  ['Time: 6/8\nTempo: 140\n| G |', 'D.DU.UDUD.DU'],
])('in %j, a strum of your own is shown and played as %s', (text, strokes) => {
  for (const swing of [false, true]) {
    const run = practise(text, { pattern: 'own', swing });
    run.song = { ...run.song, strum: 'D.DU.UDU' };
    const cues = run.hear(99);
    const shown = cues.map(({ showing }) => showing.strokes[2 * showing.beat]).join('');
    expect([written(cues), shown]).toEqual([strokes, strokes]);
  }
});

test('a strum that is edited while it plays is heard from the next half beat', () => {
  const run = practise('| G |', { pattern: 'own' });
  expect(written(run.hear(2))).toBe('D.DU');
  run.song = { ...run.song, strum: '....UD.D' };
  expect(written(run.hear(2))).toBe('UD.D');
});

test('every pattern fills a bar of any length', () => {
  for (const pattern of PATTERNS)
    for (let beats = 2; beats <= 12; beats++)
      expect(strokesOf({ ...songOf('G'), pattern, beatsPerBar: beats })).toHaveLength(2 * beats);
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
  const run = practise('[C:2]one [G:2]two [A:2]three [D:2]four', { loop: 'song' });
  expect(run.names(3)).toBe('CCG');
  run.song = moveChord(0, 3)(run.song);
  expect(run.names(6)).toBe('GAADDC');
  run.song = removeChord(stepsOf(run.song)[3].id)(run.song);
  expect(run.names(3)).toBe('GGA');
  run.song = { ...run.song, ...EMPTY_BODY };
  expect(run.hear(1)).toEqual([]);
});

test('a change is looped between different shapes', () => {
  expect(practise('G G G Am', { loop: 'change' }).names(9)).toBe('GGGGAmAmAmAmG');
});

test.each([
  ['its first chord moves', moveChord(1, 3), 'DDDDCCCCD'],
  ['its second chord moves', moveChord(2, 3), 'DDDDFFFFD'],
  ['a chord comes between', typing('E', 'after', 1), 'DDDDEEEED'],
  ['its first chord comes twice', typing('D', 'after', 1), 'DDDDAAAAD'],
])('a looped change is one that the song has after %s', (_, edit, names) => {
  const run = practise('| G | D | A | F | C |', { loop: 'change', chosen: 1 });
  run.song = edited(run.song, edit);
  expect(run.names(9)).toBe(names);
});

test("a strum's middle is on its beat, and it quickens with the tempo", () => {
  const [slow, fast] = [60, 120].map((tempo) =>
    practise(`Tempo: ${tempo}\n| G |`)
      .hear(1)[0]
      .phrase.notes.map(({ at }) => Math.round(1000 * at)),
  );
  expect(slow).toEqual([-75, -45, -15, 15, 45, 75]);
  expect(fast[5] - fast[0]).toBe(75);
});

test('swung half beats fall at two thirds, and the bar line is the loudest stroke', () => {
  const phrases = practise('Tempo: 60\n| G |', { pattern: 'beat', swing: true })
    .hear(4)
    .map(({ phrase }) => phrase);
  expect(phrases.map(({ seconds }) => 3 * seconds)).toEqual([2, 1, 2, 1, 2, 1, 2, 1]);
  const [one, two, three] = phrases.flatMap(({ notes }) => notes[0]?.level ?? []);
  expect([one > three, three > two]).toEqual([true, true]);
});

test.each([
  ['none', "!.'.'.'."],
  ['bass', "!0.'.'0.'."],
])('with the guitar part %s, a bar is %s', (guitarPart, strokes) => {
  expect(written(practise('| G |', { guitarPart, pattern: 'downUp' }).hear(4))).toBe(strokes);
});

test('in 6/8 the tempo counts dotted quarters, and so does the count-in', () => {
  const cues = practise('Time: 6/8\nTempo: 60\n| G |', { countIn: true }).hear(6);
  expect(cues.reduce((sum, { phrase }) => sum + phrase.seconds, 0)).toBeCloseTo(2);
  expect(cues.map(({ showing }) => showing.count).join('')).toBe('111111222222');
});

test("the coach speeds up every few rounds, as far as the song's tempo", () => {
  const cues = practise('Tempo: 100\n| G | C |', { loop: 'change', isCoached: true }).hear(
    4 + 8 * 30,
  );
  const rounds = cues
    .slice(8)
    .filter((_, at) => at % 16 === 0)
    .map(({ phrase }) => Math.round(30 / phrase.seconds));
  expect(rounds.slice(0, 7)).toEqual([60, 60, 60, 65, 65, 65, 70]);
  expect([rounds[23], rounds[24], rounds[29]]).toEqual([95, 100, 100]);
});

test.each([
  ['Tempo: 40', 24],
  ['Tempo: 60', 36],
  ['Time: 6/8\nTempo: 20', 12],
])('the coach starts %j at %d, though no song may be that slow', (details, tempo) => {
  const [cue] = practise(`${details}\n| G | C |`, { loop: 'change', isCoached: true }).hear(1);
  expect(cue.showing.tempo).toBe(tempo);
  expect(cue.phrase.seconds).toBeCloseTo(30 / tempo / (details.includes('6/8') ? 3 : 1));
});

test.each([
  [105, false, 'D.DUDUD.DUDU'],
  [106, false, 'D.D.D.D.D.D.'],
  [140, true, 'D.DUDUD.DUDU'],
])('in 6/8 at %d (coached: %s) the strokes shown and played are %s', (tempo, isCoached, bar) => {
  const cues = practise(`Time: 6/8\nTempo: ${tempo}\n| G | C |`, {
    pattern: 'downUp',
    loop: 'change',
    countIn: true,
    isCoached,
  })
    .hear(12)
    .slice(12);
  expect([written(cues), cues[0].showing.strokes]).toEqual([bar, bar]);
});

test('swing adds a soft click at two thirds of each beat, but not in 6/8', () => {
  const options = { swing: true, guitarPart: 'none' };
  const cues = practise('Tempo: 60\n| G |', options).hear(4);
  expect(written(cues)).toBe("!'''''''");
  const [onBeat, between] = cues.slice(2).map(({ phrase }) => phrase);
  expect(onBeat.seconds).toBeCloseTo(2 / 3);
  expect(between.notes[0].level).toBeLessThan(onBeat.notes[0].level);
  expect(written(practise('Time: 6/8\n| G |', options).hear(6))).toBe("!.'.'.'.'.'.");
});
