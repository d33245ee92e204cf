import { readStrum, STRUM_LABEL, writeStrum } from '../strum';
import type { Details } from './details';
import { isOurMark } from './looseText';
import { plain, reread, type SheetLine } from './sheetLine';

const isDirective = ({ text }: SheetLine): boolean => /^\s*\{/.test(text);
const isOpenNote = (line?: SheetLine): line is SheetLine =>
  line?.kind === 'note' && !line.overrule && !/^\s*\{x_/.test(line.text);

/**
 * Takes the first note that gives a bar of strokes as the song's strum. `joinsSong` if the text goes
 * on from a song, which takes a strum only from a text that is all details.
 */
export function takeStrum(
  lines: SheetLine[],
  { pattern, strum: stated }: Details,
  beatsPerBar: number,
  joinsSong: boolean,
): { lines: SheetLine[]; playing?: Details } {
  const asDetails = (taken: SheetLine[]): SheetLine[] =>
    lines.map((line) => (taken.includes(line) ? reread(line, { kind: 'detail' }) : line));
  const addsOnly = (taken: SheetLine[]): boolean =>
    lines.every(
      (line) => taken.includes(line) || (!line.note && /^(?:blank|detail)$/.test(line.kind)),
    );

  // Our own ChordPro repeats its strum in a comment for other programs. Its other comments are notes.
  const mark = lines.findIndex(isOurMark);
  const isOurs = mark >= 0;
  const echo = isOurs && pattern === 'own' && stated && writeStrum(stated, beatsPerBar);
  const echoes = lines.filter((line, at) => at > mark && line.note === echo).slice(0, 1);

  for (const [at, line] of lines.entries()) {
    if (!isOpenNote(line) || (isOurs && isDirective(line))) continue;
    // The strokes may stand on the line under their label, which then needs no colon.
    const next = lines[at + 1];
    const isSplit = /^[a-z ]+:?$/i.test(plain(line)) && isOpenNote(next);
    const text = isSplit ? `${line.note!.replace(/:$/, '')}: ${next.note}` : line.note!;
    if (!STRUM_LABEL.test(text)) continue;
    const taken = isSplit ? [line, next] : [line];
    const strum = readStrum(text, beatsPerBar);
    if (strum && (!joinsSong || addsOnly(taken)))
      return { lines: asDetails([...taken, ...echoes]), playing: { pattern: 'own', strum } };
    // Typed alone, it is about the whole song and not its last bar.
    if (addsOnly([line])) return { lines: lines.with(at, { ...line, isAside: true }) };
  }
  return { lines: asDetails(echoes) };
}
