import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { disk } from '../../../jest/sqlite';
import { launch, state } from '../../../jest/stored';
import { withCapo } from '../../lib/model/capo';
import { chordOf } from '../../lib/model/song/chordNames';
import {
  BUILT_IN_TUNINGS,
  formatShape,
  identifyShape,
  parseShape,
  soundingPitches,
  soundsChord,
  stepsOf,
  transposeNames,
} from '../../lib/music';
import { currentTuning } from '../../lib/state/data';
import {
  keepOnBoard,
  lookUp,
  narrow,
  NO_NARROWING,
  setCapo,
  showFrets,
  useLookup,
} from '../../lib/state/lookup';
import { changeSettings } from '../../lib/state/settingsActions';
import { addShownChord } from '../../lib/state/songActions';
import { star, starrableOf, unstar } from '../../lib/state/stars';
import { useToast } from '../../lib/state/toast';
import { addTuning } from '../../lib/state/tuningActions';
import { useShownChord } from './useShownChord';

let hook;
const board = () => hook.result.current;
const frets = () => formatShape(board().voicing.frets);
const toast = useToast.getState;
const openStrings = () => withCapo(currentTuning(state()).pitches, useLookup.getState().capo);

/** Does each thing in turn, and waits for the list that follows it. */
async function after(...actions) {
  for (const action of actions) {
    await act(async () => void action());
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

const typing = (text) => () => lookUp(text);
const tapping = (string, fret) => () =>
  board().voicing && showFrets(board().voicing.frets.with(string, fret));
const starring = () => board().shown && star(starrableOf(board().shown), board().shown.capo);
function unstarring() {
  const { shown } = board();
  if (!shown) return;
  keepOnBoard(shown);
  unstar(starrableOf(shown));
}

async function start() {
  hook?.unmount();
  jest.useRealTimers();
  await disk.reset();
  jest.useFakeTimers();
  await launch();
  hook = renderHook(useShownChord);
}
beforeEach(start);

test('a lookup opens at voicing 1, whatever was tapped in before', async () => {
  await after(typing('D'), tapping(5, null));
  expect(board().text).toBe('D5');
  await after(typing('G'), typing('D'));
  expect([board().text, frets(), board().shown.name]).toEqual(['D', 'xx0232', 'D']);
});

test('a tapped shape gives way under a capo, with its name, and comes back without it', async () => {
  await after(typing('Am7'), tapping(3, null), () => setCapo(2));
  expect([board().text, board().shown.name]).toEqual(['Am7', 'Am7']);
  await after(() => setCapo(0));
  expect([board().text, frets()]).toEqual(['Am', 'x02x10']);
});

test('typed frets stay under a capo, and are renamed', async () => {
  await after(typing('x32010'), () => setCapo(2));
  expect([board().text, frets(), board().shown.name]).toEqual(['x32010', 'x32010', 'D']);
});

test('frets that are still being typed are no mistake', async () => {
  for (const text of ['x', '3', 'x5', 'x54', 'x5403', 'x-10-']) {
    await after(typing(text));
    expect(board().fault.isUnfinished).toBe(true);
  }
  await after(typing('x540300'));
  expect(board().fault.isUnfinished).toBe(false);
});

test('a slash chord sets "root in bass" aside', async () => {
  await after(() => narrow({ rootInBass: true }), typing('D/F#'));
  expect(board().filters.rootInBass).toBe(false);
  await after(typing('D'));
  expect(board().filters.rootInBass).toBe(true);
});

test('a star is said to lead only if it does', async () => {
  await after(typing('320033'), starring);
  expect(toast().message).toContain('it now comes first');
  for (const beyond of ['x-x-17-16-15-15', '3-x-x-x-8-7']) {
    await after(typing(beyond), starring);
    expect(toast().message).toContain('does not come first');
  }
});

const NAMES = ['C', 'D', 'Am7', 'D/F#', 'E5', 'Bb9', 'F#m7b5', 'E9+', 'Amx', ''];
const FRETS = ['x32010', 'x02010', 'x54030', '3x0x01', 'x3', 'xx02210', '7-3-1-6-3-0'];
const FILTERS = [{ minFret: 5 }, { maxFret: 3 }, { rootInBass: true }, { family: 'triad' }];
const MOVES = {
  type: [fc.constantFrom(...NAMES, ...FRETS), lookUp],
  tap: [
    fc.tuple(fc.nat(5), fc.option(fc.nat(5), { freq: 2 })),
    ([string, fret]) => tapping(string, fret)(),
  ],
  page: [fc.nat(4), (page) => board().paging.onChange(page)],
  filter: [fc.constantFrom(...FILTERS, { strings: [1, 4] }, { bass: 4 }, NO_NARROWING), narrow],
  stretch: [fc.constantFrom(3, 5), (maxStretch) => changeSettings({ maxStretch })],
  star: [fc.boolean(), (isOn) => (isOn ? starring : unstarring)()],
  capo: [fc.constantFrom(-1, 0, 2, 5), setCapo],
  tuning: [fc.constantFrom(...BUILT_IN_TUNINGS), ({ name, pitches }) => addTuning(name, pitches)],
  openInChords: [
    fc.tuple(fc.array(fc.option(fc.nat(4)), { minLength: 7, maxLength: 7 }), fc.nat(4)),
    ([tapped, rank]) => {
      const shape = tapped.slice(-openStrings().length);
      const match = identifyShape(shape, openStrings())[rank];
      if (match) showFrets(shape, match.chord);
    },
  ],
};
const move = fc.oneof(
  ...Object.entries(MOVES).map(([name, [values]]) => ({
    arbitrary: fc.tuple(fc.constant(name), values),
    weight: name === 'type' ? 3 : 1,
  })),
);

/** Returns whether there was a chord to add. */
async function expectOneChord() {
  const { text, fault, voicing, named, shown, paging, list } = board();
  if (fault) expect([chordOf(text), shown]).toEqual([null, null]);
  if (fault || !voicing) return false;
  const notes = soundingPitches(voicing.frets, openStrings());
  if (parseShape(text)) expect(voicing.frets).toEqual(parseShape(text));
  else expect(named.display).toBe(chordOf(text).display);
  if (paging.index >= 0) expect(list.voicings[paging.index].frets).toEqual(voicing.frets);
  expect(shown?.name).toBe(named?.display);
  if (!shown) return false;
  expect(soundsChord(notes, chordOf(shown.name))).toBe(true);

  await after(() => addShownChord(shown, { name: 'Song' }));
  const song = Object.values(state().opened).at(-1);
  const [steps, { pitches, capo }] = [stepsOf(song), song];
  expect(soundingPitches(steps[0].voicing.frets, withCapo(pitches, capo))).toEqual(notes);
  expect(steps[0].voicing.fingers).toEqual(voicing.fingers);
  expect(steps[0].chordName).toBe(transposeNames([shown.name], -capo)[0]);
  return true;
}

test('after any run of moves, the board sounds the name shown, and Add stores that', async () => {
  let added = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 8, maxLength: 20 }), async (moves) => {
      await start();
      for (const [name, value] of moves) {
        await after(() => MOVES[name][1](value));
        added += Number(await expectOneChord());
      }
    }),
    { numRuns: 60 },
  );
  expect(added).toBeGreaterThan(250);
});
