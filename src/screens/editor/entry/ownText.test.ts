import fc from 'fast-check';
import { edited, HAND, songOf } from '../../../../jest/songs';
import { detachPass } from '../../../lib/model/song/edits';
import { isPastedOver, offerAt, readTyped, textOf } from '../../../lib/model/song/entry';
import { hasDoubt, passesOf, piecesOf, stepsOf } from '../../../lib/music';
import { reviewOf } from './review';

const BASE = `[Verse 1]
[G]Lamps are [C]lit
[Chorus]
[C:2]Stay [D:2]with [G]me
[Am]Stay till [D]three
[Verse 2]
[G]Morning [C]comes
[Chorus]`;
const VERSE = 'Verse 1: [G]Lamps are [C]lit';
const CHORUS = 'Chorus: [C]Stay [D]with [G]me / [Am]Stay till [D]three';
const SECOND = 'Verse 2: [G]Morning [C]comes';

function shown(line) {
  if (line.kind === 'bars')
    return `| ${line.bars.map((bar) => bar.map(({ name }) => name).join(' ')).join(' | ')} |`;
  if (line.kind !== 'sung') return line.kind === 'gap' ? '' : `<${line.text}>`;
  return piecesOf(line)
    .map(({ chord, text }) => (chord ? `[${chord.name}]` : '') + text)
    .join('');
}
const played = (song) =>
  passesOf(song).map(({ section }) => `${section.name}: ${section.lines.map(shown).join(' / ')}`);

function applied(song, change, more = {}) {
  const { text: start, memory } = textOf(song);
  const typed = { purpose: { kind: 'rewrite' }, start, memory, text: change(start), ...more };
  const review = reviewOf(song, typed, readTyped(song, typed), HAND);
  const warns = hasDoubt(review) || review.warnings.length > 0;
  return { ...review, warns, isPasted: isPastedOver(typed), after: review.resultFor(song) };
}
const result = (text, change, more) => played(applied(songOf(text), change, more).after);

describe('sections', () => {
  test.each(['Stay with me tonight', '[G]Stay with me tonight', '| G | C |'])(
    '%j under a repeat comes after it',
    (line) => {
      expect(result(BASE, (text) => text + line)).toEqual([
        ...[VERSE, CHORUS, SECOND, CHORUS],
        `: ${line}`,
      ]);
    },
  );

  test.each(['', 'Morning comes'])('a verse that is cut down to %j stays so', (line) => {
    const change = (text) => text.replace('[G]Morning [C]comes', line);
    expect(result(BASE, change)).toEqual([VERSE, CHORUS, `Verse 2: ${line}`, CHORUS]);
  });

  test('an emptied section stays empty beside another of its name', () => {
    const change = (text) => text.replace('[D]two', '');
    expect(result('[Verse]\n[G]one\n[Verse]\n[D]two', change)).toEqual([
      'Verse: [G]one',
      'Verse: ',
    ]);
  });

  test('chords typed into a section leave its copy alone', () => {
    const song = songOf('[Chorus]\nStay with me\n[Verse]\nLamps are lit\n[Chorus]');
    const { after } = applied(edited(song, detachPass(song.order[2].id)), (text) =>
      text.replace('Stay', '[G]Stay'),
    );
    expect([played(after)[0], played(after)[2]]).toEqual([
      'Chorus: [G]Stay with me',
      'Chorus: Stay with me',
    ]);
  });

  test.each(['[Chorus]', '[Repeat Chorus]', '{chorus}', '{x_again: 1 Chorus}'])(
    '%s plays the chorus again',
    (line) => {
      const { after, warns } = applied(songOf(BASE), (text) => text + line);
      expect([after.order.length, after.sections.length, warns]).toEqual([5, 3, false]);
    },
  );

  test('a cue under a numbered repeat is kept', () => {
    const change = (text) => `${text}{x_again: 1 Chorus}\n{comment: slower}`;
    expect(result(BASE, change).at(-1)).toBe(': <slower>');
  });

  test('a heading under a mark that has lost its line is still a heading', () => {
    const change = (text) => text.replace('[G]la x2\n\n', '');
    expect(result('[Verse]\n{x_sung}\n[G]la x2\n[Chorus]\n[C]lo', change)).toEqual([
      'Verse: ',
      'Chorus: [C]lo',
    ]);
  });

  test('a repeat of a section that is gone says so', () => {
    const { unread } = applied(songOf(BASE), (text) => text.replace('Chorus', 'Refrain'));
    expect(unread).toMatchObject([{ error: expect.stringContaining('No section above') }]);
  });

  test('a sheet that is pasted over the text is still read as a sheet', () => {
    const sheet = () => '[Verse 1]\n[G]one\n[Verse 2]\ntwo';
    expect(result(BASE, sheet, { hasPaste: true })[1]).toBe('Verse 2: [G]two');
  });
});

describe('after a paste', () => {
  const LAMPS = 'Lamps by Kim\n\n[Verse 1]\n[G]one';

  test.each([
    [LAMPS, 'Lamps'],
    ['Lamps at Night\n\n[Verse 1]\n[A]two', 'Lamps at Night'],
  ])('the first line of %j is the title, though the song has that heading', (sheet, name) => {
    const { after } = applied(songOf(LAMPS), () => sheet, { hasPaste: true });
    expect([after.name, after.notes]).toEqual([name, '']);
  });

  test('the same song in another key is still its own text', () => {
    const song = (g, c) =>
      `[Verse 1]\n[${g}]one\n[${c}]two\n[${g}]three\n[${c}]four\n[${g}]five\n[${c}]six\n[${g}]seven\n[${c}]eight\n` +
      `{x_section: Verse 2}\nnot yet set\n[Outro]\n| ${g} | ${c} |\n{x_sung}\nspoken here`;
    const inA = () => textOf(songOf(song('A', 'D'))).text;
    expect(result(song('G', 'C'), inA, { hasPaste: true })).toEqual(played(songOf(song('A', 'D'))));
  });

  test.each([
    ['G C', ''],
    ['G C', '| D | G |\n'],
    ['[Verse]\n[G]one', ''],
    ['{tempo: 90}', ''],
  ])('a sheet under the details of %j, with the bars %j, is a sheet', (old, bars) => {
    const sheet = `Lamps\nby Kim\n\n[Verse]\n${bars}G     C\nLamps are lit\n\nTabbed by Kim`;
    const change = (text) => `${text.split('\n\n')[0]}\n\n${sheet}`;
    const { after, isPasted } = applied(songOf(old), change, { hasPaste: true });
    const words = after.sections.flatMap(({ lines }) => lines.flatMap((line) => line.words ?? []));
    expect([words, isPasted]).toEqual([['Lamps are lit'], true]);
  });
});

describe.each([
  ['Edit as text', (text, line) => result(text, (own) => own + line)],
  ['a sheet', (text, line) => played(songOf(`${text}\n${line}`))],
])('a repeat in %s', (_, withLine) => {
  const [chorus, soft, bit] = ['Chorus: [C]two', 'Chorus (softly): [C]two', 'My bit: [D]three'];
  test.each([
    ['[Repeat Chorus] (softly)', [soft]],
    ['[Repeat Chorus] (softly)\n[Repeat Chorus]', [soft, chorus]],
    ['[Repeat Chorus] (softly)\n(hold)', [soft, ': <(hold)>']],
    ['[Repeat Chorus] x2 (softly)', [soft, soft]],
    ['[Repeat Chorus] (softly) x2', [soft, soft]],
    ['Repeat Chorus x2 (softly)', [soft, soft]],
    ['Repeat Chorus (softly) (x2)', [soft, soft]],
    ['Repeat Chorus (x2)', [chorus, chorus]],
    ['Repeat Chorus x2, fade', [chorus, chorus, ': <fade>']],
    ['[Repeat Chorus] x2, fade', [chorus, chorus, ': <fade>']],
    ['Repeat chorus twice', [chorus, chorus]],
    ['Repeat chorus twice.', [chorus, chorus]],
    ['Repeat chorus, twice', [chorus, chorus]],
    ['[Repeat chorus] twice', [chorus, chorus]],
    ['[Repeat My bit] twice', [bit, bit]],
    ['Repeat Chorus, last line twice', [chorus, ': <last line twice>']],
    ['[Repeat Chorus] x2', [chorus, chorus]],
    ['[repeat chorus] x2', [chorus, chorus]],
    ['[Repeat My bit x2]', [bit, bit]],
    ['[Repeat My bit] x2', [bit, bit]],
    ['[Repeat My bit] (softly)', ['My bit (softly): [D]three']],
    ['[Repeat my bit]', [bit]],
    ['[REPEAT MY BIT]', [bit]],
    ['[Repeat last line]', ['Repeat last line: ']],
  ])('%s adds %j', (line, added) => {
    const song = '[Chorus]\n[C]two\n[My bit]\n[D]three\n[Verse]\n[G]one';
    expect(withLine(song, line).slice(3)).toEqual(added);
  });
});

describe('a line typed inside a section', () => {
  const inChorus = (line) => (text) => text.replace('[Am]', `${line}\n[Am]`);

  test.each(['#1 in my heart', 'Capo on the second fret, she said', 'Key: under the mat', '...'])(
    '%j is words, and stays so',
    (line) => {
      const { after, warns } = applied(songOf(BASE), inChorus(line));
      expect([after.sections[1].lines[1].words, after.capo, after.notes, warns]).toEqual([
        line,
        0,
        '',
        false,
      ]);
      expect(applied(after, (text) => text).after).toBe(after);
    },
  );

  test.each(['A B C, easy as that', 'Capo 2', 'Title: none', 'She said:', '# hush', 'Solo'])(
    '%j is words, or has that doubt',
    (line) => {
      const { kind, doubt } = applied(songOf(BASE), inChorus(line)).lines.find(
        ({ text }) => text === line,
      );
      expect([kind, doubt]).toContain('words');
    },
  );

  test.each(['Break', 'Chorus', 'rit.', 'Capo 2'])(
    'the comment %j is a cue, and stays so',
    (text) => {
      const { after, warns } = applied(songOf(BASE), inChorus(`{comment: ${text}}`));
      expect([after.sections[1].lines[1], after.capo, warns]).toEqual([
        { kind: 'cue', text },
        0,
        false,
      ]);
      expect(applied(after, (own) => own).after).toBe(after);
    },
  );

  test('a comment that was pasted may be a heading', () => {
    const { lines } = applied(songOf(BASE), inChorus('{c: Bridge}'), { hasPaste: true });
    expect(lines.filter(({ doubt }) => doubt)).toMatchObject([{ kind: 'cue', doubt: 'heading' }]);
  });

  test.each(['| G | C |', 'Gm7 C7', '[Bridge]', 'Verse 3', '(softly)', '{comment: hush}'])(
    '%j is what it looks like',
    (line) => {
      const { lines, warns } = applied(songOf(BASE), inChorus(line));
      expect([lines.find(({ text }) => text === line).kind === 'words', warns]).toEqual([
        false,
        false,
      ]);
    },
  );
});

describe('words under bars', () => {
  test.each([
    ['Windows full of yellow evening light', '[Em]Windows [C]full of [G]yellow [D]evening light'],
    ['Amazing grace', '[Em]A[C]ma[G]zing [D]grace'],
    ['Go on', '[Em]Go [C]on[G][D]'],
  ])('%j takes their chords, with their beats', (words, sung) => {
    const song = songOf('| Em C | G | D |');
    const { after } = applied(song, (text) => text + words);
    expect([played(after), stepsOf(after)]).toEqual([[`: ${sung}`], stepsOf(song)]);
  });

  test('chords that are set out in columns keep them', () => {
    const change = (text) => `${text}\n| G    | C\nLamps are lit`;
    expect(result('| D |', change)).toEqual([': | D | /  / La[G]mps are[C] lit']);
  });

  test('that stood apart stay apart when both are changed', () => {
    const change = (text) => text.replace('| G |', '| D |').replace('lit', 'out');
    expect(result('| C | G |\n{x_sung}\nLamps are lit', change)).toEqual([
      ': | C | D | / Lamps are out',
    ]);
  });
});

const AWKWARD = `{x_sung}
Have fun
[Intro]
| G | C |
{x_sung}
Capo 2 is where we met
[Verse]
[G]Lamps are [C]lit
{comment: softly}

with no chord here
[My bit]
| Am F |
[Chorus]
[C]Stay with [G]me
[Chorus]
{x_section: Verse}
only some words
{x_section: Chorus}
Stay till three
[My bit]
{x_section: Verse 3}`;

test('the text has no marks among its words, and reads back the same', () => {
  const song = songOf(AWKWARD);
  expect(textOf(song).text).not.toContain('{x_');
  expect(applied(song, (text) => text)).toMatchObject({ warns: false, after: song });
});

test.each([
  ['[C]comes ^in [D]grey', '[Am]'],
  ['| C |\nMorn^ing comes\n| G |', '[Am]'],
  ['[G]^', '[Am]'],
  ['comes [^]in', 'Am'],
  ['words\n| C |^', ' Am '],
  ['words\n^', 'Am '],
  ['[Intro]^', ' Am '],
])('an offer at the mark in %j types %j', (text, typed) => {
  expect(offerAt('Am', ...text.split('^'))).toBe(typed);
});

const LYRICS = [
  ...['Stay with me tonight', '[Dm]Open [E7]roads', '#1 in my heart', 'Key: under the mat'],
  ...['Capo on the second fret, she said', 'A B C, easy as that', 'Time: after time', '...'],
  ...['Back to the bridge', 'She said:', 'Thanks', 'Tuning my guitar', 'www.home of mine'],
  ...['Artist: unknown', 'Chords', 'Break', 'Am I blue', '---', 'Flow: gently', 'Do re mi'],
];

test('after any edit of its lines the song is what its text says, unless a preview warns', () => {
  const songs = [BASE, AWKWARD, 'Lamps are lit\nall along\n\nthe lane'].map((text) => songOf(text));
  const bare = (text) => text.replace(/\[[^\]]*\]/g, '');
  const isWords = (text) => !/^[{|]/.test(text) && bare(text) !== '';
  const changes = {
    insert: (line, lyric) => [lyric, line],
    replace: (_, lyric) => [lyric],
    remove: () => [],
    unchord: (line) => [isWords(line) ? bare(line) : line],
    double: (line) => (isWords(line) ? [line, line] : [line]),
  };
  const anyEdit = fc.tuple(
    fc.constantFrom(...Object.values(changes)),
    fc.nat(),
    fc.constantFrom(...LYRICS),
  );
  let quiet = 0;
  function check(song, edits) {
    const old = textOf(song).text.split('\n');
    const top = old.indexOf('') + 1;
    const lines = edits.reduce((all, [change, place, lyric]) => {
      const at = top + (place % (all.length - top));
      return all.toSpliced(at, 1, ...change(all[at], lyric));
    }, old);
    fc.pre(lines.slice(top).some(isWords));
    const { after, warns } = applied(song, () => lines.join('\n'));
    if (warns) return;
    quiet++;
    const now = after.sections.flatMap((section) => section.lines);
    const chordsOf = (texts) => texts.join('\n').match(/(?<=\[|\| |Am )[A-G][m7]?\b/g) ?? [];
    const written = lines.slice(top).map((line) => line.replace(/:2|\\/g, ''));
    expect(now.flatMap(({ words }) => words ?? [])).toEqual(written.filter(isWords).map(bare));
    expect(chordsOf(now.map(shown))).toEqual(chordsOf(written));
    // Only a line of bars and new words under it become one.
    const isJoined = (at) => /^\|/.test(written[at]) && isWords(written[at + 1] ?? '');
    written.forEach((line, at) => {
      if (!/^[^{]/.test(line) || !bare(line) || isJoined(at) || isJoined(at - 1)) return;
      expect(now.map(shown)).toContain(line);
    });
    const repeats = written.filter((line) => line.startsWith('[Repeat'));
    expect(after.order.length - after.sections.length).toBe(repeats.length);
    expect({ ...after, sections: 0, order: 0, shapes: 0, updatedAt: 0 }).toEqual({
      ...song,
      ...{ sections: 0, order: 0, shapes: 0, updatedAt: 0 },
    });
  }
  const anyEdits = fc.array(anyEdit, { minLength: 1, maxLength: 3 });
  fc.assert(fc.property(fc.constantFrom(...songs), anyEdits, check), { numRuns: 300, seed: 1 });
  expect(quiet).toBeGreaterThan(150);
});
