import { STANDARD_TUNING } from '../../notes';
import { isSameTuning } from '../../tunings';
import { withoutStandIns } from '../brackets';
import { MAX_STEPS, MAX_TEXT_LENGTH, type Chart, type ChartStep, type Unread } from '../chart';
import { createDefinitions, definesSixStrings } from './definitions';
import { gatherDetails } from './details';
import { writeForm } from './repeats';
import { foreignFault, guessNotation, NOTATIONS, type Guess, type Notation } from './notation';
import { resolveChords } from './resolveChords';
import { hasChords, type LineKind, type SheetLine } from './sheetLine';
import { sortLines } from './sortLines';
import { splitLines, splitSongs } from './text';
import { createTokenizer } from './tokens';

export type SheetOptions = {
  /** The length of a bar, unless the text gives one. */
  beatsPerBar?: number;
  /** The tuning, unless the text gives one that `takesTuning` accepts. */
  pitches?: readonly number[];
  takesTuning?: (pitches: readonly number[]) => boolean;
  /** The steps that the text goes on from. */
  before?: ChartStep[];
  /** The player's choice, in place of a guess. */
  notation?: Notation;
};

export type ListedLine = Pick<SheetLine, 'number' | 'text' | 'kind'>;

export type ReadSheet = Pick<Guess, 'notation' | 'isUnsure'> & {
  chart: Chart;
  unread: Unread[];
  /** Every line that is not blank, with what it was taken for. */
  lines: ListedLine[];
  /** A heading that ends the text, and so is for the chords that come next. */
  nextSection?: string;
};

type Refusal = { ok: false; error: string };
export type SheetResult = ({ ok: true } & ReadSheet) | Refusal;
export type ChartResult = { ok: true; chart: Chart; unread: Unread[] } | Refusal;

/** What a byte that is not UTF-8 is read as. */
const LOST_LETTER = '\ufffd';

const refusal = (error: string): Refusal => ({ ok: false, error });

function notesOf(lines: SheetLine[], idle: Set<number>): string {
  const notes = lines.flatMap(({ number, note, tokens = [], heading }) => [
    idle.has(number) && heading?.name,
    ...tokens.map(({ kind, text }) => kind === 'remark' && text),
    note,
  ]);
  return notes.flatMap((note) => (note && note.trim()) || []).join('\n');
}

function chooseNotation(texts: string[], chosen?: Notation): Guess {
  const guess = guessNotation(texts);
  const notation = chosen ?? NOTATIONS.find((name) => texts.includes(`{x_notation: ${name}}`));
  if (!notation) return guess;
  return {
    notation,
    isUnsure: false,
    solfegeCase: notation === 'solfege' ? guess.solfegeCase : undefined,
  };
}

/** Reads one song, and accounts for each of its lines. Never throws. */
export function readSheet(text: string, options: SheetOptions = {}): SheetResult {
  if (text.length > MAX_TEXT_LENGTH)
    return refusal(`The text is over the limit of ${MAX_TEXT_LENGTH / 1000} KB`);
  const { before = [], takesTuning = () => true } = options;
  const [song, ...otherSongs] = splitSongs(text);
  const texts = splitLines(withoutStandIns(song));
  const { notation, isUnsure, solfegeCase } = chooseNotation(texts, options.notation);
  const lines = sortLines(texts, createTokenizer(notation), solfegeCase);
  const foreign = foreignFault(texts, lines.filter(hasChords).length);
  if (foreign) return refusal(foreign);

  const unread: Unread[] = [];
  const refused = new Set<number>();
  function refuse({ number, text: whole }: SheetLine, error: string, token?: string): void {
    unread.push({ line: number, token: token ?? whole.trim(), error });
    if (!token) refused.add(number);
  }
  for (const line of lines) if (line.error) refuse(line, line.error);
  const garbled = lines.find((line) => line.text.includes(LOST_LETTER));
  if (garbled) refuse(garbled, 'A letter is lost: save the file as UTF-8', LOST_LETTER);
  if (otherSongs.length > 0)
    unread.push({
      line: texts.length,
      token: '{new_song}',
      error: 'Only the first song is read. Open the file to get them all',
    });

  const usualBeats = options.beatsPerBar ?? 4;
  const {
    pitches: written,
    beatsPerBar = usualBeats,
    ...details
  } = gatherDetails(lines, usualBeats, refuse);
  const usual = options.pitches ?? STANDARD_TUNING;
  const meant =
    written ??
    (definesSixStrings(lines) && !isSameTuning(usual, STANDARD_TUNING)
      ? STANDARD_TUNING
      : undefined);
  const pitches = meant && takesTuning(meant) ? meant : undefined;
  const isOtherTuning = !!written && !isSameTuning(written, pitches ?? usual);
  const definitions = createDefinitions(
    lines,
    pitches ?? usual,
    isOtherTuning ? 'It is for another tuning' : null,
    refuse,
  );
  const { steps, idle } = writeForm(
    resolveChords(lines, notation, definitions, refuse),
    beatsPerBar,
    before,
  );
  unread.sort((one, other) => one.line - other.line);

  if (steps.length > MAX_STEPS)
    return refusal(`A progression can have at most ${MAX_STEPS} chords, counting repeats`);
  if (steps.reduce((sum, { words = '' }) => sum + words.length, 0) > MAX_TEXT_LENGTH)
    return refusal(
      `The words are over the limit of ${MAX_TEXT_LENGTH / 1000} KB, counting repeats`,
    );
  const isSetting =
    unread.length === 0 &&
    lines.some(({ kind }) => kind !== 'blank') &&
    lines.every(({ kind }) => kind === 'blank' || kind === 'detail' || kind === 'heading');
  if (steps.every(({ name, implied }) => name === null && implied) && !isSetting)
    return refusal(unread[0]?.error ?? 'No chords were found');

  const nextSection = steps.length === 0 ? idle.pop()?.heading?.name : undefined;
  const idleLines = new Set(idle.map(({ number }) => number));
  const kindOf = ({ number, kind }: SheetLine): LineKind =>
    refused.has(number) ? 'unread' : idleLines.has(number) ? 'note' : kind;
  const given = Object.entries({
    ...details,
    pitches,
    notes: notesOf(lines, idleLines) || undefined,
  });
  return {
    ok: true,
    chart: {
      ...Object.fromEntries(given.filter(([, value]) => value !== undefined)),
      beatsPerBar,
      steps,
    },
    unread,
    lines: lines.flatMap((line) =>
      line.kind === 'blank' ? [] : { number: line.number, text: line.text, kind: kindOf(line) },
    ),
    notation,
    isUnsure,
    nextSection,
  };
}

/** Reads a chord, a line of them or a whole sheet: `'| Am7 D7 | G |'` is steps of 2, 2 and 4 beats. */
export function readChart(text: string): ChartResult {
  const result = readSheet(text);
  return result.ok ? { ok: true, chart: result.chart, unread: result.unread } : result;
}
