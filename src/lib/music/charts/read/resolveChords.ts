import { transposeNames } from '../../key/transpose';
import { pitchClass } from '../../notes';
import type { Body, Shape } from '../../song/body';
import { withFields } from '../../song/lines';
import { portable } from '../spellings';
import { hasSmallRoot } from './chordLine';
import type { Definitions } from './definitions';
import { sectionKey } from './headings';
import type { Notation } from './notation';
import { hasChords, type SheetLine } from './sheetLine';
import type { ChartToken } from './tokens';

/** For each line, how far `{transpose}` moves it. Each adds to the last, and an empty one takes that back. */
export function shiftsOf(lines: SheetLine[]): number[] {
  const shifts = [0];
  return lines.map(({ transpose }) => {
    if (transpose === null && shifts.length > 1) shifts.pop();
    else if (typeof transpose === 'number') shifts.push(pitchClass(shifts.at(-1)! + transpose));
    return shifts.at(-1)!;
  });
}

/** Puts a chord in place of each `[^]`: the one that the first section of its kind has there. */
function withRecalls(lines: SheetLine[]): SheetLine[] {
  if (!lines.some(({ tokens }) => tokens?.some(({ kind }) => kind === 'recall'))) return lines;
  const memories = new Map<string, ChartToken[]>();
  let [memory, place, isFirst] = [[] as ChartToken[], 0, true];
  memories.set('verse', memory);
  return lines.map((line) => {
    if (line.heading) {
      const { name, memory: kind = sectionKey(name), remembered } = line.heading;
      memory = remembered ?? memories.get(kind) ?? [];
      [place, isFirst] = [0, memory.length === 0];
      memories.set(kind, memory);
    }
    const tokens = line.tokens?.map((token): ChartToken => {
      if (token.kind === 'chord' && isFirst) memory.push(token);
      if (token.kind === 'chord' && !isFirst) place++;
      if (token.kind !== 'recall') return token;
      const chord = memory[place++];
      return chord?.kind === 'chord'
        ? { ...chord, implied: true }
        : { kind: 'unread', text: '[^]', error: 'There is no earlier chord to recall' };
    });
    return tokens ? { ...line, tokens } : line;
  });
}

/** "dm" is minor whichever way its small letter is meant. */
const SMALL_MINOR = /^.[#b]?m(?!aj)/;

function smallRootFault({ text }: ChartToken): string {
  const root = text[0].toUpperCase();
  return `A small letter among capitals can mean minor: type ${root} or ${root}m`;
}

/**
 * Gives each chord its last name and any shape, and takes out the tokens that cannot be played.
 * `refuse` is told of those. A name's first shape becomes the song's, unless `known` has one.
 */
export function resolveChords(
  written: SheetLine[],
  notation: Notation,
  definitions: Definitions,
  known: Body['shapes'],
  refuse: (line: SheetLine, error: string, token: string) => void,
): { lines: SheetLine[]; shapes: Body['shapes']; shifts: number[] } {
  const shapes = { ...known };
  const lines = withRecalls(written);
  const shifts = shiftsOf(lines);
  const chordsOf = ({ tokens = [] }: SheetLine): (ChartToken & { kind: 'chord' })[] =>
    tokens.filter((token) => token.kind === 'chord');
  const moved = new Map(
    [...new Set(shifts)].filter(Boolean).map((shift) => {
      const names = lines.flatMap((line, at) =>
        shifts[at] === shift ? chordsOf(line).map(({ name }) => name) : [],
      );
      return [shift, new Map(transposeNames(names, shift).map((name, at) => [names[at], name]))];
    }),
  );
  const typed = new Map(
    lines.flatMap(({ typedNames = [] }) => typedNames).map((name) => [portable(name), name]),
  );
  const mixesCase =
    notation === 'letters' && lines.some((line) => !chordsOf(line).every(hasSmallRoot));

  function ownShape(label: string, variant: string | undefined, name: string): Shape | undefined {
    const usual = definitions.shapeFor(label, name);
    if (usual) shapes[name] ??= usual;
    const own = variant && definitions.shapeFor(label + variant, name);
    return own || (usual === shapes[name] ? undefined : usual);
  }

  let tops: number[] = [];
  const resolved = lines.map((line, at) => {
    definitions.reach(written[at]);
    tops = line.tops ? [...line.tops].reverse() : tops;
    const tokens = line.tokens?.flatMap((token): ChartToken[] => {
      const error =
        token.kind === 'unread'
          ? token.error
          : mixesCase &&
            hasSmallRoot(token) &&
            !SMALL_MINOR.test(token.text) &&
            smallRootFault(token);
      if (error) refuse(line, error, token.text);
      // Among words it stays as a cue. A line of chords is kept whole.
      if (error) return line.kind === 'words' ? [{ kind: 'remark', text: token.text }] : [];
      const top = token.kind === 'chord' || token.kind === 'silence' ? tops.pop() : undefined;
      if (token.kind !== 'chord') return [token];
      const movedName = moved.get(shifts[at])?.get(token.name);
      const name = movedName ?? typed.get(token.name) ?? token.name;
      const shape = ownShape(movedName ?? token.text, token.variant, name);
      return [withFields(token, { name, shape, top: top || undefined })];
    });
    return tokens ? { ...line, tokens } : line;
  });
  const used = shifts.filter((_, at) => hasChords(lines[at]));
  return { lines: resolved, shapes, shifts: [...new Set(used)] };
}
