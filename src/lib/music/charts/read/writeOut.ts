import type { Line } from '../../song/body';
import { countFault, lengthOf } from '../../song/limits';
import { chordsIn, hasChord } from '../../song/lines';
import { BARS_A_LINE } from '../chart';
import type { ChordMaker } from './chordMaker';
import { UNWRITTEN_VERSE } from './directives';
import { hasChords, type Heading, type SheetLine } from './sheetLine';
import { createLineTimer, takesTime } from './timing';
import type { ChartToken } from './tokens';

/** A `|:` that is not closed yet stays as a cue, so that a line which is typed later can close it. */
export const OPEN_REPEAT = '|:';

/** A line of the song or a heading, with the line of text that it came from. */
export type Item = { from?: SheetLine } & ({ line: Line } | { line?: undefined; heading: Heading });

/** `mark` is its `|:`, `body` is the part before the first ending, and `times` is set within an ending. */
type Repeat = { start: number; mark?: Item; body?: Item[]; times?: number };

const REPEAT_MARKS: ChartToken['kind'][] = ['open', 'close', 'ending', 'times'];

/** ChordPro files write repeat marks as annotations: `[*|:]`. */
function asRepeatMark(token: ChartToken): ChartToken {
  if (token.kind !== 'remark') return token;
  const kind = /^\|+:$/.test(token.text) ? 'open' : /^:\|+$/.test(token.text) ? 'close' : null;
  return kind ? { kind, text: token.text } : token;
}

/** How many passes an ending is for: "1.2.3." and "1.-3." are both three. */
const passesIn = (label: string): number =>
  [...label.matchAll(/(\d)(?:\.?[-–](\d))?/g)].reduce(
    (sum, [, first, last = first]) => sum + Math.abs(Number(last) - Number(first)) + 1,
    0,
  );

/** Repeat marks cut a line of bars into parts. These join again while a line has room. */
function withPartsJoined(items: Item[]): Item[] {
  const joined: Item[] = [];
  for (const item of items) {
    const [{ from, line }, last] = [item, joined.at(-1)];
    const bars =
      line?.kind === 'bars' && last?.line?.kind === 'bars' && from && last.from === from
        ? [...last.line.bars, ...line.bars]
        : null;
    if (bars && bars.length <= BARS_A_LINE)
      joined[joined.length - 1] = { from, line: { kind: 'bars', bars } };
    else joined.push(item);
  }
  return joined;
}

/**
 * Turns a sheet's lines into the song's, with repeats and endings written out. It goes on from the
 * lines `before`, whose items come first and have no `from`. If the song grows too long, it says why.
 */
export function writeOut(
  lines: SheetLine[],
  before: Line[],
  beatsPerBar: number,
  maker: ChordMaker,
): Item[] | string {
  const time = createLineTimer(beatsPerBar, before, maker);
  const items: Item[] = before.map((line) => ({ line }));
  const closed = new Set<Item | undefined>();
  const mark = items.findLast(({ line }) => line?.kind === 'cue' && line.text === OPEN_REPEAT);
  let repeat: Repeat = { start: mark ? items.indexOf(mark) + 1 : 0, mark };
  let lineStart = Math.max(
    0,
    before.findLastIndex((line) => hasChord([line])),
  );
  let [chords, length] = [0, 0];
  const isFull = (): boolean => !!countFault(chords, length);

  function push(item: Item): void {
    chords += item.line ? chordsIn(item.line).length : 0;
    length += item.line ? lengthOf(item.line) : 1;
    items.push(item);
  }

  /** With the heading that they come under, if they go on into another section. */
  function itemsFrom(start: number): Item[] {
    const spansSections = items.slice(start).some(({ line }) => !line);
    const isUnderHeading = items[start - 1 - Number(items[start - 1] === repeat.mark)];
    const heading = spansSections && isUnderHeading && !isUnderHeading.line ? [isUnderHeading] : [];
    return [...heading, ...items.slice(start).filter((item) => !closed.has(item))];
  }

  function replay(passage: Item[], times: number, source: SheetLine): void {
    for (let pass = 0; pass < times && passage.length > 0 && !isFull(); pass++)
      for (const item of passage)
        push(item.line ? { from: item.from ?? { ...source }, line: maker.copy(item.line) } : item);
  }

  function addPart(tokens: ChartToken[], hasBars: boolean, from: SheetLine): void {
    // A line of bars that opens with `/` takes the bar that it goes on from, as their chord is one.
    const last = items.at(-1);
    const held =
      hasBars &&
      tokens.find(takesTime)?.kind === 'hold' &&
      tokens.every(({ kind }) => kind !== 'words') &&
      items.length > repeat.start &&
      last?.from &&
      last.line?.kind === 'bars' &&
      last.line.bars;
    if (held) {
      items.pop();
      chords -= held.flat().length;
      if (held.length > 1) push({ ...last, line: { kind: 'bars', bars: held.slice(0, -1) } });
      lineStart = Math.min(lineStart, items.length);
    }
    const line = time(tokens, hasBars, held ? held.slice(-1) : []);
    if (line) push({ from, line });
  }

  function follow(token: ChartToken, [previous, next]: ChartToken[], from: SheetLine): void {
    if (token.kind === 'open') {
      push({ from, line: { kind: 'cue', text: OPEN_REPEAT } });
      repeat = { start: items.length, mark: items.at(-1) };
    } else if (token.kind === 'close') {
      const times = next?.kind === 'times' ? next.count : (repeat.times ?? 2);
      closed.add(repeat.mark);
      replay(itemsFrom(repeat.start), times - (repeat.times ? 2 : 1), from);
      if (repeat.times) replay(repeat.body!, 1, from);
      repeat = { start: items.length, body: repeat.body };
    } else if (token.kind === 'ending') {
      repeat.body ??= itemsFrom(repeat.start);
      // An ending marked "1, 2" is played twice, and then the next.
      repeat.times = passesIn(token.text) + 1;
    } else if (token.kind === 'times' && previous?.kind !== 'close') {
      const last = items.at(-1);
      if (last && !last.line) last.heading = { ...last.heading, times: token.count };
      else replay(itemsFrom(lineStart), token.count - 1, from);
      lineStart = items.length;
    }
  }

  function addTokens(tokens: ChartToken[], from: SheetLine): void {
    const hasWords = tokens.some(({ kind }) => kind === 'words');
    const hasBars = tokens.some(
      ({ kind }) =>
        kind === 'bar' || (!hasWords && kind !== 'times' && REPEAT_MARKS.includes(kind)),
    );
    if (hasChords(from)) lineStart = items.length;
    let start = 0;
    tokens.forEach((token, at) => {
      if (isFull() || !REPEAT_MARKS.includes(token.kind)) return;
      addPart(tokens.slice(start, at), hasBars, from);
      follow(token, [tokens[at - 1], tokens[at + 1]], from);
      start = at + 1;
    });
    if (!isFull()) addPart(tokens.slice(start), hasBars, from);
  }

  function open(heading: Heading, from: SheetLine): void {
    push({ from, heading });
    lineStart = items.length;
    if (!repeat.mark) repeat = { start: items.length };
  }

  for (const from of lines) {
    if (isFull()) break;
    const { heading, kind, text, note } = from;
    const tokens = from.tokens?.map(asRepeatMark) ?? [];
    const addCue = (cue: string): unknown =>
      cue.trim() && push({ from, line: { kind: 'cue', text: cue.trim() } });
    if (heading) open(heading, from);
    if (heading?.isRecall) open(UNWRITTEN_VERSE, from);
    if (kind === 'blank') push({ from, line: { kind: 'gap' } });
    if (kind === 'tab') push({ from, line: { kind, text } });
    // A remark that opens its line goes above it, and any other below.
    const lead = Math.max(
      0,
      tokens.findIndex((token) => token.kind !== 'remark'),
    );
    tokens.slice(0, lead).forEach((token) => addCue(token.text));
    addTokens(tokens, from);
    tokens.slice(lead).forEach((token) => token.kind === 'remark' && addCue(token.text));
    if (note) addCue(note);
  }
  return countFault(chords, length) ?? withPartsJoined(items.filter((item) => !closed.has(item)));
}
