import type { OwnText } from './read/ownText';
import { readLine } from './read/readLine';
import { readSheet } from './read/readSheet';
import type { LineContent, LineMemory } from './read/sheetLine';
import { readVerbatim } from './read/sungLine';
import { splitLines } from './read/text';
import { createTokenizer } from './read/tokens';
import { OPEN_REPEAT } from './read/writeOut';
import { writeChart } from './writeChart';

/** Edit as text always has these two lines. Our ChordPro has its tuning under them. */
const DETAILS = /^\{tempo: .*\n\{time: .*\n(?!\{meta)/m;
/** Tablature, and a line that is marked as sung, need no memory. */
const MARKED = /^\{start_of_tab\}$[^]*?^\{end_of_tab\}$|(?<=^\{x_sung\}\n).*/gm;

/** Someone who wrote `G C`, `Solo` or `(softly)` by hand did not mean words, and the text cannot say who wrote it. */
const looksUnsung = (line: string, { kind, heading, evidence = {} }: LineContent): boolean =>
  !!heading ||
  (!line.includes('[') &&
    (kind !== 'words' || !!evidence.chords || (evidence.cue ?? 0) > (evidence.words ?? 0)));

/**
 * Edit as text leaves out the marks that its memory makes needless. This gives that memory for a text
 * that was copied out of it, and nothing unless the song that is read would have this very text.
 */
export function asCopied(
  pasted: string,
  syllablesIn: OwnText['syllablesIn'],
): { memory: LineMemory; own: OwnText } | undefined {
  const start = splitLines(pasted).join('\n').trim();
  if (!DETAILS.test(start)) return undefined;
  const tokenize = createTokenizer();
  const memory: LineMemory = new Map();
  for (const line of start.replace(MARKED, '').match(/.+/g) ?? []) {
    const content = readLine(line, tokenize);
    const isHeading = content.kind === 'heading' && /^\[[^\]]*\]$/.test(line);
    const isSung = !isHeading && !/^[{#|]/.test(line) && line !== OPEN_REPEAT;
    if (isSung && looksUnsung(line, content)) return undefined;
    memory.set(line, isSung ? { ...readVerbatim(line, [], tokenize), isSettled: true } : content);
  }
  const copied = { memory, own: { start, syllablesIn } };
  const read = readSheet(start, copied);
  return read.ok && writeChart(read.chart, new Map()).trim() === start ? copied : undefined;
}
