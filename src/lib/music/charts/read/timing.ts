import { barsIn, cutAtBarLines, intoBars, shareBeats, type Cell } from '../../song/bars';
import type { Chord, Line } from '../../song/body';
import { BEATS_RANGE, MAX_STEPS } from '../../song/limits';
import { sungLineOf, type Piece } from '../../song/lines';
import type { ChordMaker } from './chordMaker';
import type { ChartToken } from './tokens';

export const takesTime = ({ kind }: ChartToken): boolean =>
  kind === 'chord' || kind === 'silence' || kind === 'hold' || kind === 'sameBars';

/** The length of each token of a bar. Those that state none share what is left. */
function lengthsIn(bar: ChartToken[], beatsPerBar: number): number[] {
  if (bar.length === 1) return [bar[0].beats ?? beatsPerBar];
  const stated = bar.reduce((sum, { beats = 0 }) => sum + beats, 0);
  const cells: ChartToken[][] = [];
  for (const token of bar.filter(({ beats }) => !beats)) {
    if (token.isTied && cells.length > 0) cells.at(-1)!.push(token);
    else cells.push([token]);
  }
  const shares = shareBeats(Math.max(beatsPerBar - stated, 0), cells.length)
    .flatMap((beats, at) => shareBeats(beats, cells[at].length))
    .reverse();
  return bar.map(({ beats }) => beats ?? shares.pop()!);
}

const tokenOf = ({ chord: { name, shape }, beats }: Cell): ChartToken =>
  name ? { kind: 'chord', text: name, name, shape, beats } : { kind: 'silence', text: '', beats };

/**
 * Makes a line from tokens that have no repeat marks. Without `hasBars`, each chord is a bar.
 * `start` holds the bars that it goes on from, whose last chord a `/` may lengthen.
 */
export type LineTimer = (tokens: ChartToken[], hasBars: boolean, start?: Chord[][]) => Line | null;

/** `before` holds the lines that `%` and `/` may reach back into. */
export function createLineTimer(beatsPerBar: number, before: Line[], maker: ChordMaker): LineTimer {
  const earlier = barsIn(before, beatsPerBar);
  const written = earlier
    .slice(-2)
    .flatMap((run) => intoBars(run, beatsPerBar).map((cells) => cells.map(tokenOf)));
  let last = earlier.at(-1)?.at(-1);
  let blankBars = 0;

  return (tokens, hasBars, start = []) => {
    const runs = start.map((run) => run.map((chord) => ({ ...chord })));
    const made = new Map<ChartToken, Chord[]>();
    let count = 0;

    function addChord(token: ChartToken, beats: number, isImplied: boolean): Chord {
      const {
        name = null,
        shape,
        top,
      } = (token.kind === 'hold' ? last : token.kind === 'chord' ? token : null) ?? {};
      const id = maker.newId();
      last = { id, name, beats, ...(shape && { shape }), ...(top && { top }) };
      if (isImplied || (token.kind === 'chord' && token.implied)) maker.implied.add(id);
      if (!hasBars && !token.beats) maker.untimed.add(id);
      count++;
      return last;
    }

    /** `source` is the `%` that this bar stands for. */
    function addBar(bar: ChartToken[], source?: ChartToken): void {
      const [first] = bar;
      if (!first || count > MAX_STEPS) return;
      if (first.kind === 'sameBars') {
        for (const again of written.slice(-first.count)) addBar(again, first);
        blankBars = first.count - 1;
        return addBar(bar.slice(1).filter(({ kind }) => kind === 'chord'));
      }
      // In a grid, the bar after `%%` is left blank.
      if (blankBars-- > 0 && !source && bar.every(({ kind }) => kind === 'hold')) return;
      if (runs.length === 0 || (hasBars && first.kind !== 'hold')) runs.push([]);
      const run = runs[runs.length - 1];
      lengthsIn(bar, beatsPerBar).forEach((beats, at) => {
        const [token, held] = [bar[at], run.at(-1)];
        const holds = token.kind === 'hold' || token.kind === 'sameBars';
        if (holds && held && held.beats + beats <= BEATS_RANGE.max) return (held.beats += beats);
        const chord = addChord(holds ? { ...token, kind: 'hold' } : token, beats, !!source);
        made.set(source ?? token, [...(made.get(source ?? token) ?? []), chord]);
        run.push(chord);
      });
      written.push(bar);
    }

    // The tokenizer gives one object for each time that a word comes.
    const own = tokens.map((token) => (takesTime(token) ? { ...token } : token));
    let bar: ChartToken[] = [];
    for (const token of own) {
      if (takesTime(token) && hasBars) bar.push(token);
      else if (takesTime(token) && token.kind !== 'hold') addBar([token]);
      if (token.kind !== 'bar') continue;
      addBar(bar);
      bar = [];
    }
    addBar(bar);

    const sung = sungLineOf(
      own.flatMap((token): Piece[] =>
        token.kind === 'words'
          ? [{ text: token.text }]
          : (made.get(token) ?? []).map((chord) => ({ chord, text: '' })),
      ),
    );
    if (sung.words) return sung;
    const bars = runs.flatMap((run) => cutAtBarLines(run, beatsPerBar));
    return bars.length > 0 ? { kind: 'bars', bars } : null;
  };
}
