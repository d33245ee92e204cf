import fc from 'fast-check';
import { fixture, launch } from '../../../jest/stored';
import { chord, STANDARD } from '../../../scripts/accuracy/cases';
import { readSong, wholeSong } from '../model/backup/song';
import { fingerprint } from '../model/song/sameSong';
import { findVoicings, passesOf, stepsOf, withFingers } from '../music';

const SHAPES = Object.fromEntries(
  ['C', 'Am', 'Cmaj7', 'CM7', 'G/B'].map((name) => {
    const [first, second] = findVoicings(chord(name), STANDARD);
    const reversed = first.fingers.map((finger) => finger && 5 - finger);
    return [name, [first, second, withFingers(first.frets, reversed), null]];
  }),
);

const sometimes = (value) => fc.oneof(fc.constant(undefined), value);
const words = fc
  .array(fc.constantFrom('la', 'é🎸', ' ', ' ', '\n', '\n\n', '[x]'), {
    minLength: 1,
    maxLength: 4,
  })
  .map((parts) => parts.join(''));

const oldStep = fc
  .record({
    chordName: fc.constantFrom(null, ...Object.keys(SHAPES)),
    beats: fc.constantFrom(0.5, 1, 2, 3, 4, 4, 6, 64),
    shape: fc.nat(3),
    pin: fc.constantFrom(
      {},
      {},
      { pinned: true },
      { pinned: true, onlyHere: true },
      { pinned: true, ownFingers: true },
    ),
    section: sometimes(sometimes(fc.constantFrom('Verse', 'Chorus'))),
    words: sometimes(words),
    lead: sometimes(sometimes(words)),
  })
  .map(({ shape, pin, lead = '', words = '', ...step }) => ({
    ...step,
    voicing: SHAPES[step.chordName]?.[shape] ?? null,
    pinned: false,
    ...(step.chordName && pin),
    words: lead + words || undefined,
    pickup: lead.length || undefined,
  }));

/** The words of each line, with a mark where each chord stands and without spaces. */
const marked = (text) =>
  text
    .replace(/ /g, '')
    .split('\n')
    .filter((line) => /[^^]/.test(line));

const oldWords = (steps) =>
  steps
    .map(
      ({ section, words = '', pickup = 0 }) =>
        `${section ? '\n' : ''}${words.slice(0, pickup)}^${words.slice(pickup)}`,
    )
    .join('');

const newWords = (song) =>
  song.sections
    .flatMap(({ lines }) => lines.filter(({ kind }) => kind === 'sung'))
    .map((line) =>
      line.chords.reduceRight(
        (text, { at }) => `${text.slice(0, at)}^${text.slice(at)}`,
        line.words,
      ),
    )
    .join('\n');

const played = ({ chordName, beats, voicing }) => [
  chordName,
  beats,
  voicing?.frets,
  voicing?.fingers,
];
const quoted = (text) => `'${text.replace(/'/g, "''")}'`;

test('a format 3 song keeps every name, beat, shape, finger, pin, word and note', () => {
  jest.useFakeTimers();
  return fc.assert(
    fc.asyncProperty(
      fc.array(oldStep, { maxLength: 40, size: 'max' }),
      fc.integer({ min: 2, max: 12 }),
      words,
      async (made, beatsPerBar, notes) => {
        const steps = made.map((step, at) => ({ ...step, id: `step ${at}` }));
        const { songs } = await launch(
          fixture(3),
          `UPDATE progressions SET steps = ${quoted(JSON.stringify(steps))}, notes = ${quoted(notes)},
             beatsPerBar = ${beatsPerBar} WHERE name = 'Harbour'`,
        );
        const song = wholeSong(songs[3]);
        const found = stepsOf(song);
        expect([song.notes, found.map(played)]).toEqual([notes, steps.map(played)]);
        steps.forEach(({ pinned, onlyHere, ownFingers }, at) =>
          expect(found[at]).toMatchObject({
            ...(pinned && { pinned }),
            ...(onlyHere && { onlyHere }),
            ...(ownFingers && { ownFingers }),
          }),
        );
        expect(found.some(({ pinned }) => pinned)).toBe(steps.some(({ pinned }) => pinned));
        expect(marked(newWords(song))).toEqual(marked(oldWords(steps)));
        const headings = passesOf(song).flatMap(({ id, section }) =>
          section.name ? [[section.name, found.findIndex(({ passId }) => passId === id)]] : [],
        );
        expect(headings).toEqual(
          steps.flatMap(({ section }, at) => (section ? [[section, at]] : [])),
        );
        expect(fingerprint(readSong(JSON.parse(JSON.stringify(song))))).toBe(fingerprint(song));
      },
    ),
    { seed: 4, numRuns: 150 },
  );
});
