import { edited, HAND, pin, songOf } from '../../../../jest/songs';
import { formatShape, hardnessOf, hasWideBarre, stepsOf, STYLES } from '../../music';
import { namesOf } from './chordNames';
import { breaksPromise, simplifications, simplify } from './simplify';
import { restyle } from './solver';
import { beyondStyle, styleOffer } from './styleOffers';

const inStyle = (style, text, ...edits) => songOf(text, ...edits, restyle(style));
const offered = (song) =>
  simplifications(song, HAND).map(({ from, to }) => `${from.chordName} ${to.name}`);
const shapesOf = (song) => stepsOf(song).map(({ voicing }) => formatShape(voicing.frets));

test.each([
  ['G D/F# Em', ['D/F# D']],
  ['C F G C', ['F Fmaj7']],
  ['E A B E', ['B B7']],
  ['G Am E5 D', []],
])('in %s, Simplify offers %j', (text, offers) => {
  expect(offered(songOf(text))).toEqual(offers);
});

test.each(STYLES)(
  'in %s, each offer is easier, gives the shape shown, and plants no pin',
  (style) => {
    const songs = ['Fm7 Bbmaj7 Eb9 Ab Fm7', 'Cadd9 D/F# G C Bm F', 'Dm9 G13 Cmaj7 A7b9 C'].map(
      (text) => inStyle(style, text),
    );
    expect(songs.flatMap(offered)).not.toEqual([]);
    for (const song of songs) {
      const offers = simplifications(song, HAND);
      const steps = stepsOf(edited(song, simplify(offers)));
      expect(steps.filter(({ pinned }) => pinned)).toEqual([]);
      for (const { from, to } of offers) {
        const beyond = Number(breaksPromise(song, from.chordName, from.voicing));
        expect(hardnessOf(to.voicing)).toBeLessThan(hardnessOf(from.voicing) + beyond);
        expect(breaksPromise(song, to.name, to.voicing)).toBe(false);
        expect(steps[from.position]).toMatchObject({ chordName: to.name, voicing: to.voicing });
        if (style === 'barre' && hasWideBarre(from.voicing))
          expect(hasWideBarre(to.voicing)).toBe(true);
      }
    }
  },
);

test('in Barre, plain chords stay as they are', () => {
  expect(offered(inStyle('barre', 'C F G Bm B'))).toEqual([]);
});

test('a chord is not offered one whose pinned shape is harder', () => {
  expect(offered(songOf('D D/F# G', pin(0, 'x57775')))).not.toContain('D/F# D');
});

test.each([
  ['G C Em D', 'G Cadd9 Em7 Dsus4'],
  ['E B C#m A', 'E Bsus4 C#m7 Aadd9'],
  ['Em C G D B7', 'Em7 Cadd9 G Dsus4 B7'],
])('Ringing offers %s as %s', (text, names) => {
  expect(namesOf(styleOffer(inStyle('ringing', text), HAND).song).join(' ')).toBe(names);
});

test('the chords that ring share their top strings, and a pinned chord keeps its name', () => {
  const { song } = styleOffer(inStyle('ringing', 'G C Em D'), HAND);
  expect(shapesOf(song).map((frets) => frets.slice(-2))).toEqual(['33', '33', '33', '33']);
  expect(styleOffer(song, HAND)).toBeNull();
  const pinned = inStyle('ringing', 'G C Em D', pin(0, '320033'), pin(3, 'xx0232'));
  expect(namesOf(styleOffer(pinned, HAND).song)).toEqual(['G', 'Cadd9', 'Em7', 'D']);
});

test.each([
  ['first', 'G D/F# Em', 'D/F#', 'plainer'],
  ['easy', 'Db Ab13b9 Db', 'Ab13b9', 'plainer'],
  ['easy', 'Eb Ebm7b5', 'Ebm7b5', 'capo'],
])('%s has an offer for %s, where %s is beyond it', (style, text, name, kind) => {
  expect(styleOffer(inStyle(style, 'G C D'), HAND)).toBeNull();
  const song = inStyle(style, text);
  expect(beyondStyle(song, HAND).map(({ chordName }) => chordName)).toEqual([name]);
  const offer = styleOffer(song, HAND);
  expect([offer.kind, beyondStyle(offer.song, HAND)]).toEqual([kind, []]);
});

test.each(['first', 'easy'])('%s offers a capo where that gives open chords', (style) => {
  const offer = styleOffer(inStyle(style, 'Bb F Gm Eb'), HAND);
  expect([offer.song.capo, offer.names]).toEqual([3, ['G', 'D', 'Em', 'C']]);
  expect(styleOffer(inStyle(style, 'C G Am F'), HAND)).toBeNull();
});
