import { pitchName } from '../notes';
import { beatsIn, intoBars, shareBeats, type Cell } from '../song/bars';
import type { BarsLine, Chord, Line, SungLine } from '../song/body';
import { chordsIn, piecesOf } from '../song/lines';
import { mayBeUnsung } from './read/margins';
import type { LineContent, LineMemory } from './read/sheetLine';
import { readVerbatim } from './read/sungLine';
import { isBoxRow } from './read/tablature';
import type { Tokenizer } from './read/tokens';
import { isOnlyTuning } from './read/tuningLine';
import { OPEN_REPEAT } from './read/writeOut';
import { readStrum } from './strum';

/** Escaped, since other readers end a directive at its first `}`. */
export function writeDirective(name: string, value: string | number): string {
  return `{${name}: ${String(value).replace(/[\\}]/g, '\\$&')}}`;
}

export type LineStyle = {
  beatsPerBar: number;
  /** The chord's name, or its variant's. */
  labelOf: (chord: Chord) => string;
  /** Other programs know chords only in brackets, and no lengths there. */
  isChordPro: boolean;
  tokenize: Tokenizer;
  /** Reads a line back, to see whether it needs a mark. */
  read: (text: string) => LineContent;
  /** Set for Edit as text, whose reader is told what each line is and so needs few marks. */
  memory?: LineMemory;
};

/** The shortest way to write a bar: `Am F G`, else `C / / G`, else `C:1.5 G:1`. */
function writeBar(cells: Cell[], { beatsPerBar, labelOf, isChordPro }: LineStyle): string {
  const names = cells.map(({ chord, offset }) =>
    offset > 0 ? '/' : isChordPro ? `[${labelOf(chord)}]` : labelOf(chord),
  );
  const lengths = cells.map(({ beats }) => beats);
  if (lengths.join() === shareBeats(beatsPerBar, cells.length).join()) return names.join(' ');
  const hasSlashes = beatsIn(cells) === beatsPerBar && lengths.every(Number.isInteger);
  return names
    .map((name, at) =>
      hasSlashes ? name + ' /'.repeat(lengths[at] - 1) : `${name}:${lengths[at]}`,
    )
    .join(' ');
}

function writeBars({ bars }: BarsLine, style: LineStyle): string {
  const drawn = bars.flatMap((run) => intoBars(run, style.beatsPerBar));
  const text = `| ${drawn.map((cells) => writeBar(cells, style)).join(' | ')} |`;
  // So that Edit as text knows this line again.
  style.read(text);
  return text;
}

/** A line of words. One that would be read as something else is marked as sung, by a line above it. */
function writeSung(line: SungLine, isExposed: boolean, style: LineStyle): string[] {
  const { beatsPerBar, labelOf, isChordPro, tokenize, read, memory } = style;
  const lengths = line.chords.map(({ beats }) => beats);
  const bracketed = (chord: Chord): string =>
    `[${labelOf(chord)}${isChordPro || chord.beats === beatsPerBar ? '' : `:${chord.beats}`}]`;
  const text = piecesOf(line)
    .map(({ chord, text }) => (chord ? bracketed(chord) : '') + text.replace(/[\\[\]{}]/g, '\\$&'))
    .join('')
    .replace(/^#/, '\\#');
  if (isChordPro && lengths.some((beats) => beats !== beatsPerBar))
    return [writeDirective('x_sung', lengths.join(' ')), text];
  const { kind, heading, tokens, evidence } = read(text);
  const verbatim = readVerbatim(text, [], tokenize);
  // Bar lines and "x2" in the words would be obeyed as soon as the line was edited.
  const hasMarks =
    kind === 'words' && !heading
      ? JSON.stringify(tokens) !== JSON.stringify(verbatim.tokens)
      : text.includes('|');
  if (hasMarks || isBoxRow(text) || isOnlyTuning(text)) return ['{x_sung}', text];
  memory?.set(text, { ...verbatim, isSettled: true });
  const isPlain = kind === 'words' && !heading && !evidence;
  const isSafe = isPlain && !(lengths.length === 0 && (isExposed || mayBeUnsung(text)));
  return memory || isSafe ? [text] : ['{x_sung}', text];
}

/** A comment, unless that would be read as a heading or a detail. Then it is the directive given. */
export function writeComment(text: string, otherwise: string, style: LineStyle): string {
  const comment = writeDirective('comment', text);
  const { kind, note } = style.read(comment);
  const setsStrum = !style.isChordPro && readStrum(text, style.beatsPerBar);
  return kind === 'note' && note === text && !setsStrum ? comment : writeDirective(otherwise, text);
}

function writeTops(line: Line): string[] {
  const tops = chordsIn(line).map(({ top }) => (top === undefined ? '-' : pitchName(top)));
  return tops.some((top) => top !== '-') ? [writeDirective('x_top', tops.join(' '))] : [];
}

/** One line of text for each line. Words with no chord would be taken for notes if they are `atTop`. */
export function writeLines(lines: Line[], atTop: boolean, style: LineStyle): string[] {
  return lines.flatMap((line, at): string | string[] => {
    const [before, after] = [lines[at - 1]?.kind, lines[at + 1]?.kind];
    switch (line.kind) {
      case 'gap':
        return '';
      case 'cue':
        return line.text === OPEN_REPEAT ? line.text : writeComment(line.text, 'x_cue', style);
      case 'tab':
        return [
          ...(before === 'tab' ? [] : ['{start_of_tab}']),
          line.text,
          ...(after === 'tab' ? [] : ['{end_of_tab}']),
        ];
      case 'bars':
        return [...writeTops(line), writeBars(line, style)];
      case 'sung': {
        // Under bare chords they would be taken for those chords' own.
        const isExposed = (atTop && at === 0) || (before === 'bars' && !style.isChordPro);
        return [...writeTops(line), ...writeSung(line, isExposed, style)];
      }
    }
  });
}
