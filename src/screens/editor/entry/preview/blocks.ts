import type { ListedLine, Unread } from '../../../../lib/music';

const MAX_STAFF_ROWS = 12;

/** One row of the preview: a line, a line of chords with its words, or a staff of tablature. */
export type Block = { lines: ListedLine[]; unread: Unread[] };

export const lastOf = ({ lines }: Block): ListedLine => lines[lines.length - 1];
export const numbersOf = (lines: ListedLine[]): number[] => lines.map(({ number }) => number);
export const needsLook = (block: Block): boolean =>
  block.unread.length > 0 || !!lastOf(block).doubt;

/** Whether all that a line of chords says is drawn over these words. */
function isDrawnOver(chords: ListedLine, { text, pieces }: ListedLine): boolean {
  if (chords.kind !== 'chords' || chords.doubt || !pieces || /\[\S+\]/.test(text)) return false;
  // OpenSong starts a line of chords with a dot.
  const written = chords.text.match(/[^\s.]\S*/g) ?? [];
  return written.length === pieces.filter(({ chord }) => chord).length;
}

function continues(block: Block, line: ListedLine): boolean {
  const last = lastOf(block);
  if (last.kind !== 'tab') return block.lines.length === 1 && isDrawnOver(last, line);
  const isNextString = line.kind === 'tab' && line.number === last.number + 1;
  return isNextString && line.doubt === last.doubt && block.lines.length < MAX_STAFF_ROWS;
}

export function blocksOf(lines: ListedLine[], unread: Unread[]): Block[] {
  const blocks: Block[] = [];
  const byLine = new Map<number, Block>();
  for (const line of lines) {
    const last = blocks.at(-1);
    if (last && continues(last, line)) last.lines.push(line);
    else blocks.push({ lines: [line], unread: [] });
    byLine.set(line.number, blocks[blocks.length - 1]);
  }
  for (const part of unread) byLine.get(part.line)?.unread.push(part);
  return blocks;
}
