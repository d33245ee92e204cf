import { at, edited, entering, pin, rewriting, songOf, typing, HAND } from '../../../../jest/songs';
import { STANDARD } from '../../../../scripts/accuracy/cases';
import { formatShape, moveKey, stepsOf, topOf } from '../../music';
import { namesOf } from './chordNames';
import { applySetup, setFingers, simplify } from './edits';
import { setupOf, soundingKey, withKey } from './setup';
import { simplifications } from './simplify';

const tops = (song) => stepsOf(song).map(({ top }) => top);
const heard = (song) => stepsOf(song).map(({ voicing }) => topOf(voicing, song.pitches));
const pins = (song) =>
  stepsOf(song).flatMap(({ pinned, voicing }) => (pinned ? formatShape(voicing.frets) : []));
const keyUp = (by) => (song, hand) =>
  applySetup(withKey(setupOf(song), moveKey(soundingKey(song), by), by))(song, hand);
const tunedTo = (pitches) => (song, hand) =>
  applySetup({ ...setupOf(song), tuning: { id: '', pitches } })(song, hand);

describe('a renamed chord', () => {
  const song = songOf('{x_top: G4 B4}\n| Cmaj7 | Cmaj7 |');
  const simpler = { from: stepsOf(song)[0], to: { name: 'C', voicing: null } };

  test.each([
    ['typing', [typing('C6', 'replace', 0), typing('C6', 'replace', 1)]],
    ['Edit as text', [rewriting((text) => text.replaceAll('Cmaj7', 'C6'))]],
    ['Simplify', [simplify([simpler])]],
  ])('keeps only a top note that it has, through %s', (_, edits) => {
    expect(tops(edited(song, ...edits))).toEqual([67, undefined]);
  });
});

describe('a melody', () => {
  const song = songOf('{x_top: A4 C5 D5 B4}\n| Fmaj7 | Am7 | Dm7 | G7 |');

  test('that would leave the neck goes an octave away as a whole', () => {
    const high = songOf('{x_top: C5 E5 F5 G5}\n| Cmaj7 | Am7 | Dm7 | G7 |');
    expect(heard(edited(high, keyUp(3)))).toEqual([63, 67, 68, 70]);
  });

  test.each([1, 2, 3, 4, 5, 7, 8, 9, 10, 11])('comes back from %i semitones up', (by) => {
    expect(heard(edited(song, keyUp(by), keyUp(-by)))).toEqual(tops(song));
  });

  test.each([6, 7, 11])('and a pin come back from %i semitones up', (by) => {
    const low = songOf('{x_top: - Bb4}\n| Fm7 | Eb |', pin(0, '1x111x'));
    const back = edited(low, keyUp(by), keyUp(-by));
    expect([pins(back), tops(back)]).toEqual([['1x111x'], tops(low)]);
  });

  test('and a pin follow a {transpose} in the text', () => {
    const pinned = edited(song, pin(2, '10-12-10-10-10-10'));
    const moved = edited(
      pinned,
      rewriting((text) => `{transpose: 2}\n${text}`),
    );
    expect([heard(moved), pins(moved)]).toEqual([[71, 74, 76, 73], ['12-14-12-12-12-12']]);
  });
});

test('a pin and its fingers go to seven strings and back, unless it needs the seventh', () => {
  const song = songOf('| Bm | D |', pin(0, 'x24432'));
  const own = edited(
    song,
    at(0, (id) => setFingers(id, stepsOf(song)[0].voicing)),
  );
  const seven = edited(own, tunedTo([35, ...STANDARD]));
  expect(pins(seven)).toEqual(['xx24432']);
  expect(stepsOf(seven)[0].voicing.barres).toEqual([{ fret: 2, fromString: 2, toString: 6 }]);
  expect(stepsOf(edited(seven, tunedTo(STANDARD)))[0]).toEqual(stepsOf(own)[0]);
  expect(pins(edited(seven, pin(0, '0224432'), tunedTo(STANDARD)))).toEqual([]);
});

test('Simplify judges a chord by a place where no top note shapes it', () => {
  const song = songOf('{x_top: D5 - -}\n| D/F# | G | D/F# |');
  const [offer] = simplifications(song, HAND);
  const after = edited(song, simplify([offer]));
  expect(formatShape(offer.to.voicing.frets)).toBe('xx0232');
  expect([stepsOf(after)[2].voicing, heard(after)[0]]).toEqual([offer.to.voicing, 74]);
});

test.each([
  ['Em7 A7', [2, 2, 4]],
  ['| Em7 | A7 |', [4, 4, 4]],
  ['Em7:4 A7:4', [4, 4, 4]],
])('%s, typed over a whole bar, leaves the beats %j', (text, beats) => {
  const song = songOf('| C | G |', typing(text, 'replace'));
  expect(stepsOf(song).map((step) => step.beats)).toEqual(beats);
});

test('typed chords can replace a chord throughout', () => {
  const song = songOf('| G | C G | G |');
  const purpose = { kind: 'replace', step: stepsOf(song)[2], isThroughout: true };
  const after = edited(song, entering({ purpose, text: 'Dm7 G7' }));
  expect(namesOf(after).join(' ')).toBe('Dm7 G7 C Dm7 G7 Dm7 G7');
  expect(new Set(stepsOf(after).map(({ id }) => id)).size).toBe(7);
});

test.each([
  ['| C | G |', '| F | C |'],
  ['| C | F# |', '| F# | C |'],
  ['| C | E | Ab |', '| E | Ab | C |'],
])('%s changed to %s is not transposed', (old, now) => {
  const song = songOf(
    old,
    pin(0, 'x35553'),
    rewriting((text) => text.replace(old, now)),
  );
  expect(pins(song).filter((frets) => frets !== 'x35553')).toEqual([]);
});

test.each(['| C |', '| C | G |'])('{transpose} slides a pin in %s', (text) => {
  const song = songOf(
    text,
    pin(0, 'x35553'),
    rewriting((own) => `{transpose: 2}\n${own}`),
  );
  expect(pins(song)).toEqual(['x57775']);
});

test.each(['Em', 'Gmaj', 'N.C.'])('%s throughout is the same as at each place', (text) => {
  const song = songOf('{x_top: G4 - D5}\n| G | C G |\n[G:3]Lamps [D]lit', pin(0, '355433'));
  const purpose = { kind: 'replace', step: stepsOf(song)[0], isThroughout: true };
  const each = (before, hand) =>
    [0, 2, 3].reduce((now, place) => typing(text, 'replace', place)(now, hand), before);
  expect(edited(song, entering({ purpose, text }))).toEqual(edited(song, each));
});

test.each([
  ['{transpose}', (text) => text.replace('[Verse]', '{transpose: 2}\n[Verse]')],
  ['hand', (text) => text.replace('G | C | D | Em | C | D', 'A | D | E | F#m | D | E')],
])('a key change by %s after the intro leaves the intro alone', (_, change) => {
  const text = 'Key: G\n[Intro]\n{x_top: G4 -}\n| G | C |\n[Verse]\n| G | C | D | Em | C | D |';
  const song = songOf(text, pin(1, 'x32010'));
  const after = edited(song, rewriting(change));
  expect([namesOf(after).at(-1), after.notes]).toEqual(['E', 'Key: G']);
  expect(stepsOf(after).slice(0, 2)).toMatchObject([{ top: 67 }, { pinned: true }]);
});

test('{transpose} right above the first chord transposes the song', () => {
  const change = (text) => text.replace('| Am', '{transpose: 2}\n| Am');
  const song = songOf('Key: Am\n| Am | G |', pin(0, '577555'), rewriting(change));
  expect([pins(song), song.notes]).toEqual([['799777'], 'Key: Bm']);
});

test('a repeat with a remark has the pins and top notes of its section', () => {
  const song = songOf(
    '[Chorus]\n{x_top: - C5}\n[G]Lamps are [C]lit\n[Verse]\n[Em]Morning\n[Repeat Chorus]',
    rewriting((text) => text.replace('[Repeat Chorus]', '$& (softly)')),
  );
  const [, first, , , again] = stepsOf(song);
  expect([again.top, again.voicing]).toEqual([72, first.voicing]);
});

test("a sheet whose {transpose} brings it to the song's key moves nothing", () => {
  const sheet = () => '{transpose: 7}\n| C | F | G | C | F | G |';
  const song = songOf('Key: G\n| G | C | D | G | C | D |', pin(0, '320033'), rewriting(sheet));
  expect([pins(song)[0], song.notes]).toEqual(['320033', 'Key: G']);
});
