import { launch, state } from '../../../jest/stored';
import { shape, STANDARD } from '../../../scripts/accuracy/cases';
import { starId } from '../model/hand';
import { voicingOf } from '../music';
import { useData } from './data';
import { addStar, findStar, removeStar } from './stars';

const A2 = { chordName: 'A2', pitches: STANDARD, voicing: voicingOf(shape('x02420')) };
// Until its third became optional, A2 had the id of Aadd9.
const OLD_STAR = { ...A2, id: starId('Aadd9', A2.voicing.frets, STANDARD) };

beforeEach(async () => {
  await launch();
  useData.setState({ stars: [OLD_STAR] });
});

test('a star stored under an older id is found, and can be removed', () => {
  expect(findStar(A2)?.star).toBe(OLD_STAR);
  removeStar(A2);
  expect(state().stars).toEqual([]);
});

test('a new star with that id does not replace it', () => {
  addStar({ ...A2, chordName: 'Aadd9' });
  expect(state().stars.map(({ chordName }) => chordName)).toEqual(['A2', 'Aadd9']);
  expect(new Set(state().stars.map(({ id }) => id)).size).toBe(2);
});
