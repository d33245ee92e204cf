import { launch, state } from '../../../jest/stored';
import { disk } from '../../../jest/sqlite';
import { shape, STANDARD } from '../../../scripts/accuracy/cases';
import { myShapes } from '../model/hand';
import { starsAfterRetuning } from '../model/retune';
import { formatShape, voicingOf } from '../music';
import { addStar } from './stars';
import { addTuning, changeTuning, deleteTuning } from './tuningActions';

const LOW_C = [36, ...STANDARD.slice(1)];
const LOW_B = [35, ...STANDARD.slice(1)];
const starred = (pitches) =>
  myShapes(state().stars, pitches).map(({ voicing }) => formatShape(voicing.frets));

async function withStarsIn(pitches) {
  await disk.reset();
  await launch();
  await addTuning('Mine', pitches);
  addStar({ chordName: 'D', voicing: voicingOf(shape('xx0232')), pitches });
  addStar({ chordName: 'C', voicing: voicingOf(shape('032010')), pitches });
  return state().tunings[0];
}

beforeEach(() => jest.useFakeTimers());

test('a star follows an edit of its tuning, unless it uses a changed string', async () => {
  const tuning = await withStarsIn(LOW_C);
  expect(starsAfterRetuning(state(), tuning, LOW_B).lost).toBe(1);
  await changeTuning(tuning, 'Mine', LOW_B);
  await launch();
  expect([starred(LOW_B), state().stars.length]).toEqual([['xx0232'], 1]);
});

test('renaming a tuning leaves its stars, and deleting it leaves none behind', async () => {
  const tuning = await withStarsIn(LOW_C);
  await changeTuning(tuning, 'Low C', LOW_C);
  expect(starsAfterRetuning(state(), tuning).lost).toBe(2);
  await deleteTuning(tuning);
  expect((await launch()).stars).toEqual([]);
});

test('stars stay where another tuning has the same notes', async () => {
  const tuning = await withStarsIn(STANDARD);
  expect(starsAfterRetuning(state(), tuning).lost).toBe(0);
  await changeTuning(tuning, 'Mine', LOW_B);
  expect([starred(STANDARD), starred(LOW_B)]).toEqual([['032010', 'xx0232'], ['xx0232']]);
});
