import fc from 'fast-check';
import { at, edited, pin, songOf } from '../../../../jest/songs';
import { stepsOf } from '../../music';
import { moveChord } from './chordEdits';
import { repeatPass } from './sectionEdits';
import { syllablesOf } from './syllables';
import { setTop } from './tops';
import { moveToSyllable, namesBefore, placeChord } from './wordEdits';

const cut = (words) =>
  syllablesOf({ kind: 'sung', words, chords: [] })
    .slice(0, -1)
    .map(({ text }) => text);
const placeIn = (song, line, index, pass = 0) => ({ passId: song.order[pass].id, line, at: index });
const timing = (song) => stepsOf(song).map(({ chordName, beats }) => `${chordName}:${beats}`);

test.each([
  'A|ma|zing |grace, |you |saved |no|thing',
  "you're |be|yond |the |well-|known |ta|ble",
  'co|ra|zo\u0301n |de |no|che',
  'a|mo|re |mio',
  "Some|one's |eve|ning",
  'Strum|ming |some|thing |lone|ly, |care|ful |and |hope|less',
  'eve|ry|one |is |go|ing |some|where, |cry|ing |fare|well',
  'I |re|mem|ber |the |e|le|ment |of |mi|se|ry, |re|ne|wing',
  'i |te|le|fo|ni |ve|ra|men|te',
  'my |jsme |to |mu|se|ly |říct',
  'до|ро|га',
  '我|爱|你，|さ|く|ら|𠮷',
  '👨‍👩‍👧 |so🇫🇷|lo👍🏽',
  'שָׁלוֹם |עולם',
])('syllables: %s', (marked) => expect(cut(marked.replaceAll('|', '')).join('|')).toBe(marked));

test('syllables join up to the words, and none starts inside a character', () => {
  const parts = [...'aeyltbr- ,é我か', 'e\u0301', 'か\u3099', '👨‍👩‍👧', '🇫🇷', '1️⃣', 'İ', 'שָׁ', '𠮷'];
  const check = (drawn) => {
    const words = drawn.join('');
    const starts = [...new Intl.Segmenter().segment(words)].map(({ index }) => index);
    const syllables = syllablesOf({ kind: 'sung', words, chords: [] }).slice(0, -1);
    expect(cut(words).join('')).toBe(words);
    expect(starts).toEqual(expect.arrayContaining(syllables.map((syllable) => syllable.at)));
  };
  fc.assert(fc.property(fc.array(fc.constantFrom(...parts)), check), { numRuns: 1000, seed: 1 });
});

test.each([
  'Down by the water\nUnder the moon\nOver the hill\nHome again soon',
  'Down by the water\nUnder the moon\n\n[Chorus]\nOver the hill\nHome again soon',
  'Down by the water\nUnder the moon\nOver the hill\nHome again soon\n\n[Bridge]\nAnd then',
])('words alone are all sung: %j', (text) => {
  const { name, notes, sections } = songOf(text);
  expect([name, notes]).toEqual(['Untitled', '']);
  expect(sections.flatMap(({ lines }) => lines.map(({ words }) => words))).toEqual(
    text.match(/^\w.*/gm),
  );
});

test.each(['Go away', 'go home', 'Go on!', 'A day', 'Am I a fool'])('%j alone is sung', (words) => {
  expect(songOf(words).sections[0].lines).toMatchObject([{ kind: 'sung', words, chords: [] }]);
});

test.each(['Am Xyz', 'c g amm f', 'am dsuss', 'A minor', 'Go'])('%j alone is chords', (text) => {
  expect(timing(songOf(text))).not.toEqual([]);
});

test('a title above words alone is still a title', () => {
  expect(songOf('Water\n\nDown by the water\nUnder the moon\n[Chorus]\nHome').name).toBe('Water');
  expect(songOf('Water\nby Ann Lee\n\n[Verse]\nDown by the water').name).toBe('Water');
});

test('a new chord lasts a bar, or takes its beats from a shared one', () => {
  const song = songOf('[C:2]Down by the [G:2]water\n[F]Under the moon');
  const placed = (line, index) =>
    timing(edited(song, placeChord(placeIn(song, line, index), 'Am')));
  expect(placed(0, 5)).toEqual(['C:1', 'Am:1', 'G:2', 'F:4']);
  expect(placed(0, 14)).toEqual(['C:2', 'G:2', 'Am:4', 'F:4']);
});

test('offers follow what is played before a syllable, in earlier passes too', () => {
  const once = songOf('[Verse]\n[C]Down by the [G]water');
  const song = edited(once, repeatPass(once.order[0].id));
  expect(namesBefore(song, placeIn(song, 0, 12, 1))).toEqual(['C', 'G', 'C']);
});

test('a chord moves to another line with its id, pin, top note and beats', () => {
  const song = songOf(
    '[C:3]Down by the [G]water\n[F]Under moon',
    pin(0, 'x35553'),
    at(0, (id) => setTop(id, 67)),
  );
  const [first] = song.sections[0].lines[0].chords;
  const [step] = stepsOf(song);
  const moved = edited(song, moveToSyllable(step.id, placeIn(song, 1, 2)));
  expect(timing(moved)).toEqual(['G:4', 'F:4', 'C:3']);
  expect(moved.sections[0].lines[1].chords[1]).toEqual({ ...first, at: 2 });
  expect(stepsOf(moved)[2]).toMatchObject({
    id: step.id,
    top: 67,
    pinned: true,
    voicing: step.voicing,
  });
});

test('a chord that moves onto another keeps both, in their order', () => {
  const song = songOf('[C]Down by the [G]water');
  const [first, second] = stepsOf(song);
  for (const move of [
    moveToSyllable(first.id, placeIn(song, 0, 12)),
    moveToSyllable(second.id, placeIn(song, 0, 0)),
  ])
    expect(timing(edited(song, move))).toEqual(['C:4', 'G:4']);
});

describe('a chord that moves to a syllable leaves the other bars as they were', () => {
  const song = songOf(
    'Oh [C:2]down by the [G:2]water\n[F]Under the moon\nAnd [Am]over the [D:2]hill [E:2]top\nla la\n[Em]Home',
  );
  test.each([
    ['along its own words', 1, 0, 8, 'C:2 G:2 F:4 Am:4 D:2 E:2 Em:4'],
    ['inside its bar', 1, 0, 0, 'G:2 C:2 F:4 Am:4 D:2 E:2 Em:4'],
    ['after a chord that has a bar', 1, 1, 10, 'C:4 F:2 G:2 Am:4 D:2 E:2 Em:4'],
    ['to the start of a line', 1, 2, 0, 'C:4 F:4 G:2 Am:2 D:2 E:2 Em:4'],
    ['back', 4, 1, 10, 'C:2 G:2 F:2 D:2 Am:4 E:4 Em:4'],
    ['into a shared bar', 1, 2, 15, 'C:4 F:4 Am:4 D:1 G:1 E:2 Em:4'],
    ['to a line with no chords', 1, 3, 0, 'C:4 F:4 Am:4 D:2 E:2 G:4 Em:4'],
    ['with its whole bar', 2, 2, 9, 'C:2 G:2 Am:4 F:4 D:2 E:2 Em:4'],
    ['from a whole bar into a shared one', 2, 0, 8, 'C:1 F:1 G:2 Am:4 D:2 E:2 Em:4'],
  ])('%s', (_, position, line, index, expected) => {
    const move = at(position, (id) => moveToSyllable(id, placeIn(song, line, index)));
    expect(timing(edited(song, move)).join(' ')).toBe(expected);
  });

  test('in both sections', () => {
    const two = songOf('[Verse]\n[C:2]Down [G:2]by [D]me\n[Chorus]\n[F]Under the [Am]moon');
    const move = at(1, (id) => moveToSyllable(id, placeIn(two, 0, 6, 1)));
    expect(timing(edited(two, move)).join(' ')).toBe('C:4 D:4 F:2 G:2 Am:4');
  });
});

test('a short bar that is dragged over words fills a bar there', () => {
  const song = songOf('[Intro]\n| C | G:2 |\n[Verse]\n[F]Under the [Am]moon', moveChord(1, 2));
  expect(timing(song).join(' ')).toBe('C:4 F:4 G:4 Am:4');
});
