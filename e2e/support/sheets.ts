const NAMES = 'G D/F# Em7 Cadd9 Am Bm7 D Dsus4 C G/B F E7'.split(' ');

/** Chords over words, three to a line, with a section every 24 chords. */
export function sheetOf(count) {
  const lines = Array.from({ length: Math.ceil(count / 3) }, (_, line) => {
    const chords = [0, 1, 2].map((slot) => 3 * line + slot).filter((step) => step < count);
    const heading = line % 8 === 0 ? `\n[Verse ${line / 8 + 1}]\n` : '';
    const names = chords.map((step) => NAMES[(step * 5 + line) % NAMES.length]);
    return `${heading}${names.join('          ')}\nHere are some words that go under the chords`;
  });
  return lines.join('\n');
}
