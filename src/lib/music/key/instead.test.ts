import { chord, ROOTS } from '../../../../scripts/accuracy/cases';
import { chordKey, chordsInstead, pitchClass, transposeNames } from '..';

function offered(place) {
  const [name, next, key] = place.split(' ');
  const inKey = { tonic: chord(key).root, isMinor: key.endsWith('m') };
  return chordsInstead(chord(name), chord(next), inKey);
}

// A chord, the next one and the key.
const CASES = [
  ['Cmaj9 F C', 'plainer', 'C Cmaj7'],
  ['G7#5 C C', 'plainer', 'G G7'],
  ['G7b5 C C', 'plainer', 'G G7'],
  ['Cmaj7#5 F C', 'plainer', 'C Cmaj7'],
  ['Gaug C C', 'plainer', 'G'],
  ['D/F# G G', 'plainer', 'D'],
  ['G C C', 'richer', 'G7 Gadd9 G6'],
  ['Em F C', 'richer', 'Em7'],
  ['E7 Am Am', 'richer', 'E7b9'],
  ['C6 F C', 'richer', 'C6/9'],
  ['Dm6 G C', 'richer', 'Dm6/9'],
  ['G7sus4 C C', 'richer', 'G9sus4 G13sus4'],
  ['Ab Bb Eb', 'relative', 'Fm'],
  ['Am7 D7 G', 'relative', 'Cmaj7'],
  ['E Am Am', 'relative', ''],
  ['F G C', 'suspended', 'Fsus2'],
  ['G7 C C', 'suspended', 'G7sus4'],
  ['Ab Eb Eb', 'borrowed', 'Abm'],
  ['Em C G', 'borrowed', 'Eb'],
  ['Dm E Am', 'borrowed', 'D'],
  ['Fmaj7 C C', 'borrowed', 'Fm7'],
  ['Ab7 G7 Cm', 'passing bass', ''],
  ['G Bm G', 'secondary dominant', 'F#7'],
  ['C F C', 'secondary dominant', 'C7'],
  ['F C C', 'secondary dominant', ''],
  ['G7 C C', 'tritone', 'Db7'],
  ['Db7 C C', 'tritone', 'G7'],
  ['G7 Am C', 'tritone', ''],
  ['C Am C', 'passing bass', 'C/B'],
  ['Am F C', 'passing bass', 'Am/G'],
  ['D G G', 'passing bass', 'D/F#'],
  ['E5 A5 E', 'passing bass', ''],
];

test.each(CASES)('for %s, %s is "%s"', (place, reason, names) => {
  const found = offered(place).filter((offer) => offer.reason === reason);
  expect(found.map(({ name }) => name).join(' ')).toBe(names);
});

test('every key gets the same offers, moved', () => {
  const moved = ({ name, reason }, by) => {
    const { root, bass, ...rest } = chord(name);
    const at = { root: pitchClass(root + by), bass: bass === null ? null : pitchClass(bass + by) };
    return `${reason} ${chordKey({ ...rest, ...at })}`;
  };
  for (const [place] of CASES)
    for (const by of ROOTS.keys())
      expect(
        offered(transposeNames(place.split(' '), by).join(' ')).map((offer) => moved(offer, 0)),
      ).toEqual(offered(place).map((offer) => moved(offer, by)));
});
