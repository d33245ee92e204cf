import { edited, entering, rewriting, songOf } from '../../../../jest/songs';
import { namesOf } from './chordNames';
import { textOf } from './entry';

const pastedOver = (song, text) => {
  const { text: start, memory } = textOf(song);
  const typed = { purpose: { kind: 'rewrite' }, text, start, memory, hasPaste: true };
  return edited(song, entering(typed));
};

test.each([
  ['words under bars', songOf('[Intro]\n| G | C |\n{x_sung}\nLamps are lit along the quay')],
  [
    'a verse with no chords',
    songOf(
      '[Verse 1]\n[G]Lamps are [C]lit\n[Verse 2]\n[G]Morning comes',
      rewriting((text) => text.replace('[G]Morning', 'Morning')),
    ),
  ],
  [
    'a note that comes twice',
    songOf('{c: twice through}\n{c: gently}\n{c: twice through}\n[Verse]\n[G]Lamps are [C]lit'),
  ],
  ['words above the first chord', songOf('{x_sung}\nOne for the road\n[G]Lamps are [C]lit')],
  ['words with a bar line', songOf('[Verse]\n| G | C |\n{x_sung}\nLamps\n{x_sung}\nG | C x2')],
  [
    'tablature, a cue and a repeat',
    songOf('[Riff]\n{sot}\ne|--3--|\nB|--0--|\n{eot}\n[Verse]\n| G |\n{c: softly}\n[Repeat Riff]'),
  ],
])('the text of a song with %s gives the same song in another', (_, song) => {
  const { text } = textOf(song);
  const copies = [songOf(text), songOf(text.trim().replaceAll('\n', '\r\n'))];
  for (const copy of [...copies, pastedOver(songOf('[F]Some other [Bb]song'), text)])
    expect(textOf(copy).text).toBe(text);
});

test('a sheet that only starts as our text does still lends its chords to a verse', () => {
  const sheet = '[Verse 1]\nG         C\nLamps are lit\n\n[Verse 2]\nMorning has come';
  expect(namesOf(songOf(`{tempo: 80}\n{time: 4/4}\n\n${sheet}`))).toEqual(['G', 'C', 'G', 'C']);
});

test.each(['G C\nLamps are lit', 'G\nLamps are [C]lit', 'Capo 2\n| G | C |', 'Intro: [G] [C]'])(
  '%j under a tempo and a time is read as in any other sheet',
  (sheet) => {
    const details = '{tempo: 90}\n{time: 4/4}\n';
    const [ours, other] = [details, '{time: 4/4}\n{tempo: 90}\n'].map(
      (top) => textOf(songOf(`${top}\n${sheet}`)).text,
    );
    expect(ours).toBe(other);
  },
);

test('a direction in a sheet that only starts as our text does is still a cue', () => {
  const song = songOf('{tempo: 80}\n{time: 4/4}\n\n[Verse]\n[G]Lamps are\n(softly)\n[C]lit');
  expect(song.sections[0].lines.map(({ kind }) => kind)).toEqual(['sung', 'cue', 'sung']);
});
