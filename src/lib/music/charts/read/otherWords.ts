import { cutAtBarLines } from '../../song/bars';
import type { Line, SungLine } from '../../song/body';
import { hasChord, unplaced } from '../../song/lines';

/** Puts each chord of `model` at the start of the word that is as far along `words` as it was along its own. */
function under(model: SungLine, words: string): SungLine {
  const starts = [...[...words.matchAll(/\S+/g)].map(({ index }) => index), words.length];
  let word = 0;
  const chords = model.chords.map((chord) => {
    const wanted = (chord.at / model.words.length) * words.length;
    while (word < starts.length - 1 && starts[word + 1] - wanted < wanted - starts[word]) word++;
    return { ...chord, at: starts[word] };
  });
  return { kind: 'sung', words, chords };
}

/** A section's chords over the words of another verse, line by line. Lines left over follow the last. */
export function withOtherWords(model: Line[], verse: Line[], beatsPerBar: number): Line[] {
  const waiting = [...verse].reverse();
  let sungLeft = verse.filter(({ kind }) => kind === 'sung').length;
  let chordLinesLeft = model.filter((line) => line.kind === 'sung' && hasChord([line])).length;
  const lines: Line[] = [];
  for (const line of model) {
    if (line.kind === 'bars') lines.push(line);
    if (line.kind !== 'sung') continue;
    const hasOwn = line.chords.length > 0;
    // A line that had no chords takes words only while there are more than the chords need.
    if (!hasOwn && sungLeft <= Math.min(1, chordLinesLeft)) continue;
    chordLinesLeft -= Number(hasOwn);
    while (sungLeft > 0 && waiting.at(-1)!.kind !== 'sung') lines.push(waiting.pop()!);
    lines.push(
      sungLeft-- > 0
        ? under(line, (waiting.pop() as SungLine).words)
        : { kind: 'bars', bars: cutAtBarLines(line.chords.map(unplaced), beatsPerBar) },
    );
  }
  return [...lines, ...waiting.reverse()];
}
