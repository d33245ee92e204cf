import fc from 'fast-check';
import { speaker } from '../../../jest/audio';
import { at, typing } from '../../../jest/songs';
import { disk } from '../../../jest/sqlite';
import { launch, state } from '../../../jest/stored';
import { discardAudio } from '../audio/guitar';
import { stopPlayback } from '../audio/player';
import { changeStep } from '../model/progression/edit';
import { chooseShape, unpin } from '../model/progression/pins';
import { toChart } from '../model/progression/progression';
import { LOOP_KINDS, routeOf, startOf } from '../model/progression/route';
import { optimize, restyle } from '../model/progression/solver';
import { duplicateStep, moveStep, removeStep } from '../model/progression/stepEdits';
import { chordOf } from '../model/progression/steps';
import { bestVoicings, writeChart } from '../music';
import { createProgression } from './progressionActions';
import {
  coach,
  enterSong,
  focusOf,
  playFrom,
  selectStep,
  setLoop,
  startPlaying,
  useSession,
} from './session';
import { setTempo } from './songActions';
import { editSong, undoEdit } from './songEdits';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const session = useSession.getState;
const song = () => state().opened[session().songId];
const edit = (change) => editSong(song().id, change);
const idAt = (position) => song().steps[position % song().steps.length].id;

function open(text) {
  enterSong(createProgression());
  edit(typing(text));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  discardAudio();
  speaker.reset();
  await disk.reset();
  await launch();
});
afterEach(stopPlayback);

/** What the player has chosen, by the ids of the steps. */
function choices() {
  const { steps } = song();
  const route = routeOf(song(), session().loop);
  const pins = steps.filter(({ pinned }) => pinned);
  return {
    pins: new Map(pins.map(({ id, voicing }) => [id, voicing.frets])),
    kind: route.kind,
    looped: steps.filter((_, position) => route.has(position)).map(({ id }) => id),
    start: steps[startOf(song(), routeOf(song(), { kind: 'off' }), session().start).position].id,
  };
}

const choose = (page) => (id) => (before, hand) => {
  const { chordName } = before.steps.find((step) => step.id === id);
  return chooseShape(
    id,
    chordName,
    bestVoicings(4, chordOf(chordName), before.pitches)[page],
  )(before, hand);
};

// Each gets a position, and says what it is aimed at: that step's pin, the step itself, the loop or the start.
const ACTIONS = {
  select: [(position) => selectStep(idAt(position))],
  play: [startPlaying],
  stop: [stopPlayback],
  listen: [(position) => wait(500 * position)],
  coach: [(position) => coach(position % song().steps.length)],
  tempo: [(position) => setTempo(song().id, 190 - position)],
  optimize: [() => edit(optimize)],
  restyle: [(position) => edit(restyle(position % 2 ? 'barre' : 'closest'))],
  add: [() => edit(typing('F'))],
  insert: [(position) => edit(typing('E7', position % 2 ? 'before' : 'after', position))],
  duplicate: [(position) => edit(at(position, duplicateStep))],
  lengthen: [(position) => edit(at(position, (id) => changeStep(id, { beats: 8 })))],
  retype: [() => edit(typing(`${writeChart(toChart(song()))}\n[Coda]\n| B7 |`, 'rewrite'))],
  undoAnAddition: [() => [edit(typing('F')), undoEdit(song().id)]],
  choose: [(position) => edit(at(position, choose(position % 4))), 'pin'],
  unpin: [(position) => edit(at(position, unpin)), 'pin'],
  replace: [(position) => edit(typing('Bm', 'replace', position)), 'pin'],
  remove: [(position) => edit(at(position, removeStep)), 'step'],
  move: [(position) => edit(moveStep(position % song().steps.length, 2)), 'step'],
  loop: [(position) => setLoop(LOOP_KINDS[position % 4]), 'loop'],
  playFrom: [(position) => playFrom(idAt(position), 0), 'start'],
};

test('a pin, the loop and the start change only when an action is aimed at them', async () => {
  const anyAction = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(11));
  async function check(isPlaying, loop, actions) {
    open(
      'Tempo: 200\n[Verse]\n| G | D | Em | C |\n[Chorus]\n| C | G | Am | G |\n[Bridge]\n| Am | D | Am | D |',
    );
    edit(at(5, choose(1)));
    selectStep(idAt(5));
    setLoop(loop);
    playFrom(idAt(6), 0);
    if (!isPlaying) stopPlayback();
    for (const [name, position] of actions) {
      const [act, aim] = ACTIONS[name];
      const [before, target, old] = [choices(), idAt(position), song().steps.map(({ id }) => id)];
      await act(position);
      await wait(50);
      const after = choices();
      const isSpared = (id) => old.includes(id) && !(aim === 'step' && id === target);

      for (const [id, frets] of before.pins)
        if (isSpared(id) && !(aim === 'pin' && id === target))
          expect(after.pins.get(id)).toEqual(frets);
      // A pin for the whole song passes on when its step goes or becomes another chord.
      const planted = [...after.pins.keys()].filter(
        (id) => isSpared(id) && id !== target && !before.pins.has(id),
      );
      expect(planted.length).toBeLessThanOrEqual(
        Number(['remove', 'replace'].includes(name) && before.pins.has(target)),
      );
      if (
        aim !== 'loop' &&
        !(aim === 'step' && before.looped.includes(target)) &&
        !(name === 'move' && before.kind === 'off')
      )
        expect([after.kind, after.looped.filter(isSpared)]).toEqual([
          before.kind,
          before.looped.filter(isSpared),
        ]);
      if (aim !== 'start' && isSpared(before.start)) expect(after.start).toBe(before.start);
    }
    stopPlayback();
  }
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.constantFrom(...LOOP_KINDS),
      fc.array(anyAction, { maxLength: 8 }),
      check,
    ),
    { numRuns: 150 },
  );
}, 30_000);

test('the screen follows the music again a little after an edit', async () => {
  open('Tempo: 60\nG D Em C');
  startPlaying();
  await wait(500);
  selectStep(idAt(3));
  expect(focusOf(song(), session())).toBe(3);
  await wait(4500);
  expect(focusOf(song(), session())).toBe(1);
});

test('ten minutes of the coach hold no more memory than one, and leave the tempo alone', async () => {
  open('Tempo: 140\nG C');
  edit((before) => ({ ...before, pattern: 'downUp' }));
  coach(0);
  const peaks = [];
  for (let minute = 0; minute < 10; minute++) {
    peaks.push(0);
    for (let second = 0; second < 60; second += 3) {
      await wait(3000);
      peaks[minute] = Math.max(peaks[minute], speaker.copiesHeld());
    }
  }
  expect(speaker.sources.length).toBeGreaterThan(5000);
  // The first minute is slower, so its notes are a little fewer.
  expect(peaks[9]).toBeLessThanOrEqual(Math.min(1.25 * peaks[0], 60));
  expect([session().showing.tempo ?? 140, song().tempoBpm, speaker.stranded()]).toEqual([
    140, 140, 0,
  ]);
}, 30_000);
