import { pitchName } from '../notes';
import { intoBars, shareBeats, type ChartBar } from './bars';
import { BARS_A_LINE, SILENCE, timeLabel, type Chart, type ChartStep } from './chart';
import { intoPassages, type Piece } from './passages';
import { guessNotation } from './read/notation';
import { readLine } from './read/readLine';
import { readVerbatim } from './read/sungLine';
import { squeezed } from './read/text';
import { createTokenizer, type Tokenizer } from './read/tokens';

/** The shortest way to write a bar: `Am F G`, else `C / / G`, else `C:1.5 G:1`. */
function writeBar({ cells }: ChartBar<ChartStep>, beatsPerBar: number): string {
  const names = cells.map(({ step, isStart }) => (isStart ? (step.name ?? SILENCE) : '/'));
  const lengths = cells.map(({ beats }) => beats);
  if (lengths.join() === shareBeats(beatsPerBar, cells.length).join()) return names.join(' ');
  const isFull = lengths.reduce((sum, beats) => sum + beats) === beatsPerBar;
  const hasSlashes = isFull && lengths.every(Number.isInteger);
  return names
    .map((name, at) =>
      hasSlashes ? name + ' /'.repeat(lengths[at] - 1) : `${name}:${lengths[at]}`,
    )
    .join(' ');
}

function writeBars(steps: ChartStep[], beatsPerBar: number): string[] {
  const bars = intoBars(steps, beatsPerBar).map((bar) => writeBar(bar, beatsPerBar));
  return bars.flatMap((_, at) =>
    at % BARS_A_LINE ? [] : `| ${bars.slice(at, at + BARS_A_LINE).join(' | ')} |`,
  );
}

/** Escaped, since other readers end a directive at its first `}`. */
export function writeDirective(name: string, value: string | number): string {
  return `{${name}: ${String(value).replace(/[\\}]/g, '\\$&')}}`;
}

/** How one kind of text differs from the other. */
export type Dialect = {
  /** The chord's name, or its variant's. */
  labelOf: (step: ChartStep) => string;
  /** Other programs know chords only in brackets, and no lengths there. */
  isChordPro: boolean;
  writeSection: (name: string, lines: string[]) => string[];
};

/** A line of words. One that would be read as something else is marked as sung, by a line above it. */
function writeSung(
  pieces: Piece<ChartStep>[],
  beatsPerBar: number,
  { labelOf, isChordPro }: Dialect,
  isExposed: boolean,
  tokenize: Tokenizer,
): string[] {
  const lengths = pieces.flatMap(({ step, hasChord }) => (hasChord ? step.beats : []));
  const chordOf = (step: ChartStep): string =>
    `[${labelOf(step)}${isChordPro || step.beats === beatsPerBar ? '' : `:${step.beats}`}]`;
  const line = squeezed(
    pieces
      .map(
        ({ step, hasChord, text }) =>
          (hasChord ? chordOf(step) : '') + text.replace(/[\\[\]{}]/g, '\\$&'),
      )
      .join(''),
  )
    .trim()
    .replace(/^#/, '\\#');
  if (isChordPro && lengths.some((beats) => beats !== beatsPerBar))
    return [writeDirective('x_sung', lengths.join(' ')), line];
  const { kind, heading, tokens } = readLine(line, tokenize);
  const readsBack =
    kind === 'words' &&
    !heading &&
    JSON.stringify(tokens) === JSON.stringify(readVerbatim(line, [], tokenize).tokens);
  const isSafe =
    readsBack && !/tuning\W*$/i.test(line.slice(-12)) && !(isExposed && lengths.length === 0);
  return isSafe ? [line] : ['{x_sung}', line];
}

function writeBody({ steps, beatsPerBar }: Chart, dialect: Dialect): string[][] {
  const tokenize = createTokenizer();
  const sections: { name?: string; lines: string[] }[] = [];
  // Words with no chord would be taken for notes above the song, and for a chord line's own below one.
  let isExposed = true;
  for (const passage of intoPassages(steps)) {
    if (passage.section || sections.length === 0)
      sections.push({ name: passage.section, lines: [] });
    const { name, lines } = sections[sections.length - 1];
    if (passage.followsGap) lines.push('');
    if ('pieces' in passage) {
      lines.push(
        ...writeSung(
          passage.pieces,
          beatsPerBar,
          dialect,
          isExposed && !(name && lines.length === 0),
          tokenize,
        ),
      );
    } else {
      const nameOf = (step: ChartStep): string =>
        dialect.isChordPro ? `[${dialect.labelOf(step)}]` : dialect.labelOf(step);
      lines.push(
        ...writeBars(
          passage.steps.map((step) => ({ ...step, name: nameOf(step) })),
          beatsPerBar,
        ),
      );
    }
    isExposed = !('pieces' in passage) && !dialect.isChordPro;
  }
  return sections.map(({ name, lines }) => (name ? dialect.writeSection(name, lines) : lines));
}

function writeNote(note: string, tokenize: Tokenizer): string {
  const comment = writeDirective('comment', note);
  const { kind, note: read } = readLine(comment, tokenize);
  return kind === 'note' && read === note ? comment : writeDirective('x_note', note);
}

/** The text of a chart in either dialect. `extras` follow its details. */
export function writeText(chart: Chart, dialect: Dialect, extras: string[] = []): string {
  const { title, capo, tempo, beatsPerBar, pitches, notes } = chart;
  const time = timeLabel(beatsPerBar);
  const meta = pitches && `tuning ${pitches.map(pitchName).join(' ')}`;
  const details = Object.entries({ title, capo, tempo, time, meta }).flatMap(([name, value]) =>
    value === undefined ? [] : writeDirective(name, value),
  );
  const tokenize = createTokenizer();
  const remarks = (notes?.match(/.+/g) ?? []).map((note) => writeNote(note, tokenize));
  const body = writeBody(chart, dialect);
  const { notation, isUnsure } = guessNotation(body.flat());
  if (notation !== 'letters' || isUnsure) details.push(writeDirective('x_notation', 'letters'));
  const blocks = [[...details, ...remarks], extras, ...body].filter(({ length }) => length > 0);
  return `${blocks.map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
