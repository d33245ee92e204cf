const MINOR = '(?:m|[mM][iI][nN]?|-)';

/** Qualities that are in real use for two different chords, with a plain spelling of each. */
const TWO_READINGS: [RegExp, ...string[]][] = [
  [new RegExp(`^${MINOR}(?:7\\+(?!\\d)|\\+7)`), 'm7#5', 'm(maj7)'],
  [new RegExp(`^${MINOR}\\+9`), 'm9#5', 'madd9'],
  [/^(9|11)\+(?!\d)/, '$1#5', '7#$1'],
  [/^(?:maj|M)(9|11)\+(?!\d)/, 'maj$1#5', 'maj7#$1'],
  [/^(7?)(?:sus)?4\+(?!\d)/i, '$1sus4#5', '$1sus#4'],
  [
    new RegExp(`^${MINOR}(6|7|9|)(?:sus4?|SUS4?|/?4|\\(4\\)|\\(sus4?\\))(?![\\d#+-])`),
    '$1sus4',
    'm$1add11',
  ],
  [new RegExp(`^${MINOR}(6|7|)(?:sus2|SUS2|\\(sus2\\))`), '$1sus2', 'm$1add9'],
];

/** The chords that writers mean by a name, if they differ: `E9+` is E9#5 or E7#9. */
export function readingsOf(root: string, quality: string): string[] {
  // Do is C in much of the world.
  if (root === 'D' && /^o$/i.test(quality)) return ['C', 'Ddim'];
  const [pattern, ...spellings] = TWO_READINGS.find(([known]) => known.test(quality)) ?? [];
  return pattern ? spellings.map((spelling) => root + quality.replace(pattern, spelling)) : [];
}
