import { blank, edited, songOf, typing } from '../../../../jest/songs';
import { stepsOf, writeChart, writeChordPro } from '../../music';
import { setPattern, setStrum } from './edits';
import { enterText, readTyped } from './entry';
import { setBeatsPerBar } from './metre';
import { toChart, toShapedChart } from './toChart';

const FOLK = 'D.DU.UDU';
const chordPro = (song) => writeChordPro(toShapedChart(song));
const strumOf = ({ pattern, strum, notes }) => [pattern, strum, notes];
function applied(song, more = '') {
  const start = writeChart(toChart(song));
  const typed = { purpose: { kind: 'rewrite' }, text: start + more, start };
  return edited(song, enterText(typed, readTyped(song, typed)));
}

test.each([
  ['Strum: D DU UDU', 4, FOLK],
  ['Strum: D-DU-UDU', 4, FOLK],
  ['Strum: D D U U D U', 4, FOLK],
  ['strumming: d-d-u-u-d-u', 4, FOLK],
  ['Strumming pattern: ↓ ↓↑ ↑↓↑', 4, FOLK],
  ['Strumming Pattern:\nD DU UDU', 4, FOLK],
  ['Strum:\n↓ ↓↑ ↑↓↑', 4, FOLK],
  ['Strum: Down, down-up, up-down-up', 4, FOLK],
  ['{c: Strum: D DU UDU}', 4, FOLK],
  ['Strum: D D D D', 4, 'D.D.D.D.'],
  ['Strum: D DU DU DU.', 4, 'D.DUDUDU'],
  ['Strum: DDDDDDDD', 4, 'DDDDDDDD'],
  ['Strum: | D--U--D- |', 4, 'D..U..D.'],
  ['Strum: D DU DU', 3, 'D.DUDU'],
  ['Strum: D D U D D U', 6, 'D.D.U.D.D.U.'],
  ['Strum: D DU DU D DU DU', 6, 'D.DUDUD.DUDU'],
])('%j in %i beats is %s, in a sheet or alone', (line, beats, strum) => {
  const song = songOf(`{time: ${beats}}\n| G | C |`);
  for (const set of [songOf(`${line}\n{time: ${beats}}\n| G | C |`), edited(song, typing(line))])
    expect([...strumOf(set), stepsOf(set).length]).toEqual(['own', strum, '', 2]);
});

test.each([
  ['Strum: D DU UDU', 3],
  ['Strum: D DU', 4],
  ['Strum: D DU UDU D DU UDU', 4],
  ['Strum: D DU UDU, softly', 4],
  ['Strum: D DU xUDU', 4],
])('%j in %i beats is kept as a note', (line, beats) => {
  const song = songOf(`{time: ${beats}}\n| G |`);
  for (const set of [songOf(`${line}\n{time: ${beats}}\n| G |`), edited(song, typing(line))])
    expect(strumOf(set)).toEqual(['chord', '', line]);
});

test('a second strum, or one in a sheet that joins a song, stays as text', () => {
  const two = songOf('Strum: D DU UDU\n| G |\nStrum: D D D D\n| C |');
  const joined = edited(songOf('| G |'), typing('Strum: D D D D\n| C |'));
  expect([two.strum, joined.strum]).toEqual([FOLK, '']);
  expect(two.sections[0].lines).toContainEqual({ kind: 'cue', text: 'Strum: D D D D' });
  expect(joined.notes).toBe('Strum: D D D D');
  for (const song of [two, joined]) expect(applied(song)).toEqual(song);
});

test('any other detail typed alone is taken by a song that has chords', () => {
  expect(songOf('| G |', typing('Capo 2')).capo).toBe(2);
});

test.each(['Strum: D DU UDU', 'Strum:\nD DU UDU', 'Strum: D-DU-UDU'])(
  'the note %j stays a note through text and ChordPro',
  (notes) => {
    const plain = { ...songOf('| G |'), notes };
    for (const song of [plain, edited(plain, setStrum(FOLK))]) {
      expect(strumOf(applied(song))).toEqual(strumOf(song));
      expect(strumOf(edited(blank(), typing(chordPro(song))))).toEqual(strumOf(song));
    }
  },
);

test('a strum outlasts another pattern or metre, and a new line in the text replaces it', () => {
  const song = edited(songOf('| G |'), setStrum(FOLK));
  expect(chordPro(song)).toContain('{comment: Strum: D-DU-UDU}');
  for (const other of [setPattern('beat'), setBeatsPerBar(3)].map((edit) => edited(song, edit)))
    for (const read of [applied(other), edited(blank(), typing(chordPro(other)))])
      expect(strumOf(read)).toEqual([other.pattern, FOLK, '']);
  expect(strumOf(applied(song, '\nStrum: D D D DU'))).toEqual(['own', 'D.D.D.DU', '']);
});
