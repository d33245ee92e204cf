import { Note, Scale } from 'tonal';
import { blank, edited, rewriting, songOf, typing } from '../../../../jest/songs';
import { everydayNote } from '../../music/notes';
import { listingOf } from '../listings';
import { keyOf, offersAfter, songKeys } from './keys';
import { chordOf, namesOf } from './chordNames';
import { applySetup, setupOf, transpose, withKey } from './setup';

test('the chosen key overrules the found one, in the list and in spelling', () => {
  const found = songOf('| E | A | B | E |');
  const chosen = { ...found, key: 'B' };
  expect(songKeys(listingOf(chosen)).sounding).toBe('B');
  expect(namesOf(edited(found, transpose(2)))).toEqual(['F#', 'B', 'C#', 'F#']);
  expect(namesOf(edited(chosen, transpose(2)))).toEqual(['Gb', 'B', 'Db', 'Gb']);
});

test.each([
  ['Gb Ebm Cb Db', 'Gb'],
  ['F# D#m B C#', 'F#'],
  ['D#m G#m A#7 D#m', 'D#m'],
  ['C# F# G# C#', 'C#'],
  ['Abm Dbm Eb7 Abm', 'Abm'],
  // No key has nine sharps.
  ['D# G# A# D#', 'Eb'],
])('%s is in %s, found or chosen', (chords, key) => {
  const song = songOf(chords);
  const { tonic, isMinor } = keyOf(song);
  const chosen = edited(song, applySetup(withKey(setupOf(song), { tonic, isMinor }, 0)));
  for (const one of [song, chosen, listingOf(chosen)])
    expect(songKeys(one)).toEqual({ written: key, sounding: key });
});

test('a song in Gb is offered flats', () => {
  const song = songOf('Gb Db Gb');
  const names = offersAfter(song, namesOf(song)).map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(['Ebm', 'Bbm', 'Abm']));
});

test("in every key, an offer's name is the note that its numeral counts to", () => {
  const numerals = 'I II III IV V VI VII'.split(' ');
  const wrong = [...'CDEFGAB']
    .flatMap((letter) => ['', 'm', '#', '#m', 'b', 'bm'].map((rest) => letter + rest))
    .flatMap((key) => {
      const empty = { ...blank(), key };
      const [, tonic, minor] = /^(.[#b]?)(m?)$/.exec(songKeys(empty).written);
      const scale = Scale.get(`${tonic} ${minor ? 'minor' : 'major'}`).notes;
      const first = offersAfter(empty, []);
      const later = first.flatMap(({ name }) => offersAfter(empty, [name]));
      return [...first, ...later].flatMap(({ name, numeral }) => {
        const [, sign, roman] = /^([#b]?)(\w+)/.exec(numeral);
        const by = { '': '1P', '#': '1A', b: '-1A' }[sign];
        const note = Note.transpose(scale[numerals.indexOf(roman.toUpperCase())], by);
        // Charts write B for Cb.
        const root = chordOf(name).tones[0].note;
        return root === everydayNote(note) ? [] : `${key}: ${name} as ${numeral}`;
      });
    });
  expect([...new Set(wrong)]).toEqual([]);
});

test('under a capo, the key that is chosen is the one that sounds', () => {
  const song = { ...songOf('| G | C | D | G |'), capo: 2 };
  const moved = edited(song, applySetup(withKey(setupOf(song), { tonic: 2, isMinor: false }, -7)));
  expect([songKeys(moved), namesOf(moved)[0]]).toEqual([{ written: 'C', sounding: 'D' }, 'C']);
  expect(keyOf(moved)).toEqual({ tonic: 0, isMinor: false });
});

test("the last chord and the key's borrowed ones are always among the first 18 offers", () => {
  const song = songOf('| Eb | Cm7 | Ab | Bb |');
  const names = offersAfter(song, namesOf(song)).map(({ name }) => name);
  expect(names.slice(0, 18)).toEqual(expect.arrayContaining(['Bb', 'Abm', 'Db', 'Gb']));
});

test('a sheet in another key brings its own, to a song with no chords or over the old ones', () => {
  const inEb = { ...blank(), key: 'Eb' };
  const sheet = 'G C\nD G';
  for (const edits of [
    [typing(sheet)],
    [typing('Down by the water'), typing(sheet)],
    [typing('Eb Ab Bb'), rewriting(() => sheet)],
  ])
    expect(songKeys(edited(inEb, ...edits)).written).toBe('G');
});

test.each([
  ['a typed line', [typing('Gb Db')]],
  ['a sheet of its own chords', [typing('Ab Bb\nCm Ab')]],
  ['a sheet that borrows a chord', [typing('Eb Ab\nAbm Eb')]],
  ['words alone', [typing('Down by the water\nUnder the moon')]],
  ['a second sheet', [typing('Eb'), typing('G C\nD G')]],
  ['words pasted over the same chords', [typing('G C'), rewriting(() => '[G]Down by [C]me')]],
])('the chosen key outlasts %s', (_, edits) => {
  expect(edited({ ...blank(), key: 'Eb' }, ...edits).key).toBe('Eb');
});

test('words alone leave the capo that was chosen for them', () => {
  const song = edited(
    { ...blank(), capo: 2, key: 'G' },
    typing('Down by the water\nUnder the moon'),
  );
  expect(songKeys(song).sounding).toBe('A');
});

test.each([
  [0, { shift: 2 }, 'Key: G', 'Key: A'],
  [0, { shift: -2, capo: 2 }, 'Key: G', 'Key: G'],
  [0, { capo: 3 }, 'Gently\nkey Em', 'Gently\nkey Gm'],
  [2, { shift: 2, capo: 0 }, 'Key: G', 'Key: A'],
  [2, { shift: -2, capo: 4 }, 'Key: G', 'Key: F'],
  [2, { capo: 0 }, 'Key: G', 'Key: G'],
  [2, { shift: 2 }, 'Key: G', 'Key: A'],
  [0, { shift: 4 }, 'Key: A Minor', 'Key: C# Minor'],
  [2, { shift: 2, capo: 0 }, 'Key: A', 'Key: A'],
])('at capo %s, after %j, the note %j is %j', (capo, change, notes, wanted) => {
  const song = { ...songOf('| G | C | D | G |'), capo, notes };
  expect(edited(song, applySetup({ ...setupOf(song), ...change })).notes).toBe(wanted);
});

test.each([
  ['Key: Cm', 'Cm'],
  ['Key: C Minor', 'Cm'],
  ['Key: Dm\nCapo 2', 'Cm'],
  ['Key: A', 'Eb'],
])('a sheet in three flats that says %j is in %s', (top, key) => {
  const song = edited(blank(), typing(`${top}\n| Ebmaj7 | Abmaj7 | Fm7 Bb7 | Ebmaj7 |`));
  expect(songKeys(song).written).toBe(key);
});

test.each([
  ['[Am]a [Dm]b [E7]c [Am]d', 'Key: C\n', 'Key: C'],
  ['[C]e [F]f [G]g [Am]h [C]i', 'Key: C\n', 'Key: C'],
  ['[Am]a [Dm]b [E7]c [Am]d', '', 'Key: Am'],
])('over "Key: Am" and %s, a sheet in C that says %j is in C', (old, top, notes) => {
  const sheet = () => `${top}[C]a [F]b [G]c [C]d`;
  const song = edited(blank(), typing(`Key: Am\n${old}`), rewriting(sheet));
  expect([songKeys(song).written, song.notes]).toEqual(['C', notes]);
});

describe('a song that is transposed in its text', () => {
  const song = { ...songOf('| G | C | D |'), key: 'G', notes: 'Gently\nKey: G' };
  const inA = (text) => text.replace('G | C | D', 'A | D | E');

  test.each([
    ['its chords', inA, 'A', 'A'],
    ['{transpose}', (text) => `{transpose: 2}\n${text}`, 'A', 'A'],
    [
      '{transpose} and an edit',
      (text) => `{transpose: 2}\n${text.replace('| G', '| G7')}`,
      'A',
      'A',
    ],
    ['its chords and one more', (text) => inA(text).replace('| A', '| F#m | A'), 'A', 'A'],
    ['its chords and key', (text) => inA(text).replace('x_key: G', 'x_key: E'), 'E', 'A'],
    ['its chords and note', (text) => inA(text).replace('Key: G', 'Key: E'), 'A', 'E'],
    ['a sheet', () => 'A D E', 'A', 'A'],
  ])('by %s takes along what the text left alone', (_, change, key, noted) => {
    expect(edited(song, rewriting(change))).toMatchObject({ key, notes: `Gently\nKey: ${noted}` });
  });
});

test('a key note moves though the line of the capo is deleted', () => {
  const change = (text) => text.replace('{capo: 2}', '{transpose: 2}');
  expect(songOf('Key: G\nCapo 2\n| G | C | D | G |', rewriting(change)).notes).toBe('Key: A');
});
