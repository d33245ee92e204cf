import fc from 'fast-check';
import { speaker } from '../../../jest/audio';
import { at, pin, rewriting, typing } from '../../../jest/songs';
import { disk } from '../../../jest/sqlite';
import { launch, state } from '../../../jest/stored';
import { shape, STANDARD } from '../../../scripts/accuracy/cases';
import { discardAudio } from '../audio/guitar';
import { stopPlayback } from '../audio/player';
import { handOf, starId } from '../model/hand';
import { chordOf } from '../model/song/chordNames';
import { applyEdit } from '../model/song/applyEdit';
import { duplicateChord, moveChord, removeChord, setBeats, setScope } from '../model/song/edits';
import { chooseShape, unpin } from '../model/song/pins';
import { LOOP_KINDS, routeOf, startOf } from '../model/song/route';
import { optimize, restyle } from '../model/song/solver';
import { bestVoicings, formatShape, stepsOf, voicingOf } from '../music';
import { useData } from './data';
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
import { songActions } from './songActions';
import { acceptSong, undoEdit } from './songEdits';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const session = useSession.getState;
const song = () => state().opened[session().songId];
const edit = (change) => acceptSong(applyEdit(change, song(), handOf(state())));
const idAt = (position) => stepsOf(song())[position % stepsOf(song()).length].id;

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
  const steps = stepsOf(song());
  const route = routeOf(song(), session().loop);
  const pins = steps.filter(({ pinned }) => pinned);
  return {
    pins: new Map(pins.map(({ id, voicing }) => [id, voicing.frets])),
    kind: route.kind,
    looped: steps.filter((_, position) => route.has(position)).map(({ id }) => id),
    start: steps[startOf(song(), routeOf(song(), { kind: 'off' }), session().start).position].id,
  };
}

function followersOf(id) {
  const following = stepsOf(song()).filter(({ pinned, onlyHere }) => pinned && !onlyHere);
  const name = following.find((step) => step.id === id)?.chordName;
  return following.flatMap((step) => (step.chordName === name ? step.id : []));
}

const choose = (page) => (id) => (before, hand) => {
  const { chordName } = stepsOf(before).find((step) => step.id === id);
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
  coach: [(position) => coach(position % stepsOf(song()).length)],
  tempo: [(position) => songActions.setTempo(song().id, 190 - position)],
  optimize: [() => edit(optimize())],
  restyle: [(position) => edit(restyle(position % 2 ? 'barre' : 'closest'))],
  add: [() => edit(typing('F'))],
  insert: [(position) => edit(typing('E7', position % 2 ? 'before' : 'after', position))],
  duplicate: [(position) => edit(at(position, duplicateChord))],
  lengthen: [(position) => edit(at(position, (id) => setBeats(id, 8)))],
  retype: [() => edit(rewriting((text) => `${text}\n[Coda]\n| B7 |`))],
  undoAnAddition: [() => [edit(typing('F')), undoEdit(song().id)]],
  choose: [(position) => edit(at(position, choose(position % 4))), 'pin'],
  unpin: [(position) => edit(at(position, unpin)), 'pin'],
  replace: [(position) => edit(typing('Bm', 'replace', position)), 'pin'],
  remove: [(position) => edit(at(position, removeChord)), 'step'],
  move: [(position) => edit(moveChord(position % stepsOf(song()).length, 2)), 'step'],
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
      const [before, target, old] = [
        choices(),
        idAt(position),
        stepsOf(song()).map(({ id }) => id),
      ];
      const followers = followersOf(target);
      await act(position);
      await wait(50);
      const after = choices();
      // A choice for the whole song is taken back from every chord that follows it.
      const isReached = (id) => id === target || (name === 'unpin' && followers.includes(id));
      const isSpared = (id) => old.includes(id) && !(aim === 'step' && id === target);

      for (const [id, frets] of before.pins)
        if (isSpared(id) && !(aim === 'pin' && isReached(id)))
          expect(after.pins.get(id)).toEqual(frets);
      const planted = [...after.pins.keys()].filter(
        (id) => isSpared(id) && id !== target && !before.pins.has(id),
      );
      expect(planted).toEqual([]);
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
    { numRuns: 150, seed: 1 },
  );
}, 30_000);

describe('Edit as text', () => {
  const [verse, chorus] = ['[Verse]\n| Am | Em |\n', '[Chorus]\n| C | F | G |\n'];

  test('leaves a pin in the last chorus when a verse moves and another chord changes', () => {
    open(verse + chorus + chorus);
    edit(pin(5, 'x35553'));
    const { pins } = choices();
    edit(typing(chorus.replace('G', 'G7') + verse + chorus, 'rewrite'));
    expect([choices().pins, [...pins.keys()]]).toEqual([pins, [idAt(5)]]);
  });

  test('leaves the loop and the start on a chord that is renamed', () => {
    open(verse + chorus + chorus);
    playFrom(idAt(7), 0);
    stopPlayback();
    selectStep(idAt(6));
    setLoop('change');
    const before = choices();
    edit(rewriting((text) => text.replace(/G \|\n$/, 'G7 |')));
    expect([choices(), routeOf(song(), session().loop).label]).toEqual([before, 'F to G7']);
    expect([before.looped, before.start]).toEqual([[idAt(6), idAt(7)], idAt(7)]);
  });
});

test('a shape that is chosen during playback can be made the choice everywhere later', async () => {
  open('Tempo: 200\nC G C Am C F');
  startPlaying();
  edit(pin(0, 'x35553'));
  await wait(3000);
  edit(at(0, (id) => setScope(id, 'everywhere')));
  expect([...choices().pins.keys()]).toEqual([0, 2, 4].map(idAt));
});

test('the actions voice a chord with its starred shape', () => {
  const voicing = voicingOf(shape('3x0003'));
  const id = starId('G', voicing.frets, STANDARD);
  useData.setState({ stars: [{ id, chordName: 'G', pitches: STANDARD, voicing }] });
  open('C G');
  songActions.optimize(song().id);
  expect(formatShape(stepsOf(song())[1].voicing.frets)).toBe('3x0003');
});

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
