import type { SheetLine } from './sheetLine';
import type { ChartToken } from './tokens';

type Piece = { chord?: string; text: string };

export type ListedLine = Pick<SheetLine, 'number' | 'text' | 'kind' | 'doubt'> & {
  /** Words that have chords, cut at each chord. */
  pieces?: Piece[];
};

function piecesIn(tokens: ChartToken[]): Piece[] | undefined {
  const pieces: Piece[] = [];
  for (const token of tokens) {
    if (token.kind === 'chord') pieces.push({ chord: token.name, text: '' });
    else if (token.kind === 'silence') pieces.push({ chord: 'N.C.', text: '' });
    else if (token.kind === 'words' && pieces.length > 0) pieces.at(-1)!.text += token.text;
    else if (token.kind === 'words') pieces.push({ text: token.text });
  }
  return pieces.some(({ chord }) => chord) ? pieces : undefined;
}

/** The lines that are not blank, as the player is shown them. `refused` holds the unread ones' numbers. */
export const listLines = (lines: SheetLine[], refused: Set<number>): ListedLine[] =>
  lines.flatMap(({ number, text, kind, doubt, tokens }, at) => {
    if (kind === 'blank') return [];
    // Words under bare chords have gone into that line's tokens.
    const pieces = kind === 'words' ? piecesIn(tokens ?? lines[at - 1].tokens!) : undefined;
    return { number, text, kind: refused.has(number) ? 'unread' : kind, doubt, pieces };
  });
