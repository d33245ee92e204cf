import { intoBars } from '../bars';
import { BEATS_RANGE, MAX_STEPS, type ChartStep } from '../chart';
import { lengthsIn, takesTime, withWords, type ReadStep, type Timed } from './timing';
import type { ChartToken } from './tokens';

export type BarWriter = {
  drafts: ReadStep[];
  /** Whether it has gone past the limit, after which nothing more is written. */
  isFull: () => boolean;
  /** The next step opens this section. */
  open: (section: string | undefined) => void;
  /** The words that are waiting for the section's first chord. They are given only once. */
  takeWaiting: () => string;
  addLine: (tokens: ChartToken[]) => void;
  addGap: () => void;
  /** Plays steps again, so many times more. */
  replay: (passage: ReadStep[], times?: number) => void;
};

/** `body` is the part before the first ending, and `times` is set within an ending. */
type Repeat = { start: number; isOpen?: boolean; body?: ReadStep[]; times?: number };

/** The last two bars of the steps that a line is typed after. */
const lastBarsOf = (before: ChartStep[], beatsPerBar: number): Timed[][] =>
  intoBars(before, beatsPerBar)
    .slice(-2)
    .map(({ cells }) =>
      cells.map(({ step: { name }, beats }): Timed =>
        name ? { kind: 'chord', text: name, name, beats } : { kind: 'silence', text: '', beats },
      ),
    );

/** Turns lines into timed steps, with repeats and endings written out. It goes on from `before`. */
export function createBarWriter(beatsPerBar: number, before: ChartStep[]): BarWriter {
  const drafts: ReadStep[] = before.map((step) => ({ ...step }));
  const bars = lastBarsOf(before, beatsPerBar);
  const lastSection = Math.max(
    0,
    before.findLastIndex(({ section }) => section),
  );
  let opening: { section?: string; at: number } = { at: drafts.length };
  let [waiting, lineStart, blankBars] = ['', lastSection, 0];
  let repeat: Repeat = { start: lastSection };
  /** The line ends that the words so far finish with. */
  let lineEnds = 0;

  const isFull = (): boolean => drafts.length - before.length > MAX_STEPS;
  const isAtOpening = (): boolean => drafts.length === opening.at;

  function push(draft: ReadStep): void {
    const step = { ...draft, section: isAtOpening() ? opening.section : draft.section };
    const lead = takeWaiting();
    if (lead)
      Object.assign(step, {
        words: lead + (step.words ?? ''),
        pickup: lead.length + (step.pickup ?? 0),
        opensSungLine: true,
      });
    lineEnds = /\n{0,2}$/.exec(step.words?.slice(-2) ?? '')![0].length;
    drafts.push(step);
  }

  function takeWaiting(): string {
    const words = waiting;
    waiting = '';
    return words;
  }

  function addWords(line: string): void {
    const last = drafts[drafts.length - 1];
    if (isAtOpening()) waiting += line;
    else last.words = (last.words ?? '') + (lineEnds > 0 ? '' : '\n') + line;
    lineEnds = line === '\n' ? 2 : 1;
  }

  function replay(passage: ReadStep[], times = 1): void {
    const hasSections = passage.some(({ section }, at) => section && at > 0);
    for (let pass = 0; pass < times && passage.length > 0 && !isFull(); pass++)
      for (const step of passage)
        push({ ...step, section: hasSections ? step.section : undefined, implied: true });
  }

  function addBar(tokens: Timed[], implied?: boolean): void {
    const [first] = tokens;
    if (!first || isFull()) return;
    if (first.kind === 'sameBars') {
      for (const bar of bars.slice(-first.count))
        addBar(
          bar.map((token) => ({ ...token, words: undefined, pickup: 0, opensSungLine: false })),
          true,
        );
      blankBars = first.count - 1;
      return;
    }
    // In a grid, the bar after `%%` is left blank.
    if (blankBars-- > 0 && !implied && tokens.every(({ kind }) => kind === 'hold')) return;
    const lengths = lengthsIn(tokens, beatsPerBar);
    tokens.forEach((token, at) => {
      const [beats, last] = [lengths[at], drafts.at(-1)];
      const { words, pickup, opensSungLine } = token;
      const sung = { beats, words, pickup, opensSungLine };
      if (token.kind === 'chord')
        push({
          name: token.name,
          ...sung,
          shape: token.shape,
          ownFingers: token.ownFingers,
          implied: implied ?? token.implied,
        });
      else if (token.kind === 'silence' || !last) push({ name: null, ...sung, implied });
      else if (isAtOpening() || last.beats + beats > BEATS_RANGE.max)
        push({ name: last.name, beats, shape: last.shape, ownFingers: last.ownFingers });
      else last.beats += beats;
    });
    bars.push(tokens);
  }

  function closeRepeat(times: number): void {
    const { start, body, times: isInEnding } = repeat;
    replay(drafts.slice(start), times - (isInEnding ? 2 : 1));
    if (isInEnding) replay(body!);
    repeat = { start: drafts.length, body };
  }

  function addLine(written: ChartToken[]): void {
    const { tokens, alone } = withWords(written);
    const isSung = written.some(({ kind }) => kind === 'words');
    const hasBars = tokens.some(
      ({ kind }) =>
        kind === 'bar' || (!isSung && (kind === 'close' || kind === 'open' || kind === 'ending')),
    );
    if (tokens.some(({ kind }) => kind === 'chord')) lineStart = drafts.length;
    if (alone) addWords(`${alone}\n`);
    let bar: Timed[] = [];
    tokens.forEach((token, at) => {
      const { kind } = token;
      if (isFull()) return;
      if (takesTime(token)) {
        if (hasBars) bar.push(token);
        else if (kind !== 'hold') addBar([token]);
        return;
      }
      addBar(bar);
      bar = [];
      const next = tokens[at + 1];
      if (kind === 'open') repeat = { start: drafts.length, isOpen: true };
      if (kind === 'close') closeRepeat(next?.kind === 'times' ? next.count : (repeat.times ?? 2));
      if (kind === 'ending') {
        repeat.body ??= drafts.slice(repeat.start).map((step) => ({ ...step }));
        // An ending marked "1, 2" is played twice, and then the next.
        repeat.times = token.text.match(/\d/g)!.length + 1;
      }
      if (token.kind === 'times' && tokens[at - 1]?.kind !== 'close') {
        replay(drafts.slice(lineStart), token.count - 1);
        lineStart = drafts.length;
      }
    });
    addBar(bar);
  }

  return {
    drafts,
    isFull,
    takeWaiting,
    addLine,
    replay,
    addGap: () => lineEnds === 1 && addWords('\n'),
    open(section) {
      opening = { section, at: drafts.length };
      [lineStart, lineEnds] = [drafts.length, 0];
      if (!repeat.isOpen) repeat = { start: drafts.length };
    },
  };
}
