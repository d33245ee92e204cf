import { STANDARD_TUNING } from '../../notes';
import { EMPTY_BODY, passesOf, type Body } from '../../song/body';
import { MAX_TEXT_LENGTH, sizeFault } from '../../song/limits';
import { hasMusic } from '../../song/lines';
import { isSameTuning } from '../../tunings';
import { withoutStandIns } from '../brackets';
import type { Chart, Unread, WrittenSong } from '../chart';
import { chartSteps, renumbered } from '../chartSteps';
import { arrange } from './arrange';
import { createChordMaker, type ChordMaker } from './chordMaker';
import { createDefinitions, definesSixStrings } from './definitions';
import { gatherDetails, type LoweredCapo } from './details';
import { withRepeatsOfAny } from './headings';
import { listLines, type ListedLine } from './listLines';
import { markMargins, withoutNotes } from './margins';
import { foreignFault, guessNotation, NOTATIONS, type Guess, type Notation } from './notation';
import { asSheet, withImplied } from './openSong';
import { markOwnText, type OwnText } from './ownText';
import { readLine } from './readLine';
import { resolveChords } from './resolveChords';
import { hasChords, type LineMemory, type Overrule, type SheetLine } from './sheetLine';
import { sortLines } from './sortLines';
import { takeStrum } from './strumLine';
import { strayBracket } from './sungLine';
import { splitLines, splitSongs, squeezed } from './text';
import { createTokenizer } from './tokens';
import { writeOut } from './writeOut';

export type SheetOptions = {
  /** The length of a bar, unless the text gives one. */
  beatsPerBar?: number;
  /** The bars have that length whatever the text says, as they join a song. */
  keepsTime?: boolean;
  /** The tuning, unless the text gives one that `takesTuning` accepts. */
  pitches?: readonly number[];
  takesTuning?: (pitches: readonly number[]) => boolean;
  /** The song that the text goes on from. What is read then includes it. */
  before?: Body;
  /** The text goes in at a chord, so none of it is above the song. */
  isInserted?: boolean;
  /** From `writeChart`: these lines are not read again. */
  memory?: LineMemory;
  /** The text is an edit of what `writeChart` wrote with that memory. */
  own?: OwnText;
  newId?: () => string;
  /** The player's choice, in place of a guess. */
  notation?: Notation;
  /** What the player says that lines are, by their numbers. The rest is read around them. */
  overrules?: Record<number, Overrule>;
};

export type ReadSheet = Pick<Guess, 'notation' | 'isUnsure'> &
  Pick<ChordMaker, 'implied' | 'untimed'> & {
    chart: WrittenSong;
    unread: Unread[];
    /** Every line that is not blank, with what it was taken for. */
    lines: ListedLine[];
    loweredCapo?: LoweredCapo;
    /** The different distances that `{transpose}` moved chords up by, with 0 for those that it left. */
    shifts: number[];
  };

type Refusal = { ok: false; error: string };
export type SheetResult = ({ ok: true } & ReadSheet) | Refusal;
export type ChartResult = { ok: true; chart: Chart; unread: Unread[] } | Refusal;

/** What a byte that is not UTF-8 is read as. */
const LOST_LETTER = '\ufffd';

const refusal = (error: string): Refusal => ({ ok: false, error });

/** Sorts the lines in the sheet's notation, of which only lines that may hold chords are evidence. */
function sortInNotation(texts: string[], options: SheetOptions): Guess & { sorted: SheetLine[] } {
  const { memory, overrules = {} } = options;
  const chosen =
    options.notation ?? NOTATIONS.find((name) => texts.includes(`{x_notation: ${name}}`));
  function guessWithout(tabs: Set<number>): Guess {
    const isEvidence = (text: string, at: number): boolean =>
      !memory?.has(text) && !tabs.has(at + 1) && (overrules[at + 1] ?? 'chords') === 'chords';
    const guess = guessNotation(texts.filter(isEvidence));
    const solfegeCase = chosen === 'solfege' ? guess.solfegeCase : undefined;
    return chosen ? { notation: chosen, isUnsure: false, solfegeCase } : guess;
  }
  const sort = ({ notation, solfegeCase }: Guess): SheetLine[] =>
    sortLines(texts, createTokenizer(notation), { solfegeCase, memory, overrules });

  const first = guessWithout(new Set());
  const sorted = sort(first);
  // Tablature is known only now, and the H of a hammer-on is not a German B.
  const tabs = new Set(sorted.flatMap(({ kind, number }) => (kind === 'tab' ? number : [])));
  const isPlain = first.notation === 'letters' && !first.isUnsure;
  const guess = tabs.size > 0 && !isPlain ? guessWithout(tabs) : first;
  return { ...guess, sorted: guess.notation === first.notation ? sorted : sort(guess) };
}

/** Reads one song, and accounts for each of its lines. Never throws. */
export function readSheet(text: string, options: SheetOptions = {}): SheetResult {
  if (text.length > MAX_TEXT_LENGTH)
    return refusal(`The text is over the limit of ${MAX_TEXT_LENGTH / 1000} KB`);
  const { before = EMPTY_BODY, memory, own, takesTuning = () => true } = options;
  const source = asSheet(text);
  if ('error' in source) return refusal(source.error);
  const [song, ...otherSongs] = splitSongs(source.sheet);
  const texts = splitLines(withoutStandIns(song));
  const { notation, isUnsure, sorted } = sortInNotation(texts, options);
  const isNewSong = before.order.length === 0 && !options.isInserted;
  const headed = withRepeatsOfAny(withImplied(sorted, source.implied));
  const lines =
    own && memory
      ? markOwnText(headed, own, memory, createTokenizer(notation))
      : markMargins(headed, isNewSong, before.order.length > 0);
  const foreign = foreignFault(texts, lines.filter(hasChords).length);
  if (foreign) return refusal(foreign);

  const unread: Unread[] = [];
  const refused = new Set<number>();
  function refuse({ number, text: whole }: SheetLine, error: string, token?: string): void {
    unread.push({ line: number, token: token ?? whole.trim(), error });
    if (!token) refused.add(number);
  }
  for (const line of lines) {
    if (line.error) refuse(line, line.error);
    const stray = !memory?.has(line.text) && strayBracket(line, !!memory);
    if (stray) refuse(line, 'This is not a chord in brackets, so it is kept as words', stray);
  }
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
    beatsPerBar: writtenBeats,
    loweredCapo,
    ...details
  } = gatherDetails(lines, usualBeats, refuse);
  const beatsPerBar = (!options.keepsTime && writtenBeats) || usualBeats;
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
  const strummed = options.isInserted
    ? { lines }
    : takeStrum(lines, details, beatsPerBar, before.order.length > 0);
  const resolved = resolveChords(strummed.lines, notation, definitions, before.shapes, refuse);
  const { lines: placed, notes } = withoutNotes(
    resolved.lines,
    before.order.length > 0,
    options.isInserted,
  );
  const maker = createChordMaker(options.newId);
  const items = writeOut(placed, passesOf(before).at(-1)?.section.lines ?? [], beatsPerBar, maker);
  if (typeof items === 'string') return refusal(items);
  const given = Object.entries({
    ...details,
    ...strummed.playing,
    pitches,
    notes: notes || undefined,
  });
  const chart = {
    ...Object.fromEntries(given.filter(([, value]) => value !== undefined)),
    beatsPerBar,
    ...arrange(items, before, beatsPerBar, maker, { lines, refuse }),
    shapes: resolved.shapes,
  };
  unread.sort((one, other) => one.line - other.line);

  const tooLong = sizeFault(chart);
  if (tooLong) return refusal(tooLong);
  const added = items.flatMap(({ from, line }) => (from && line) || []);
  const saysSomething =
    added.some(({ kind }) => kind === 'cue') ||
    placed.some(({ kind }) => kind === 'detail' || kind === 'heading' || kind === 'note');
  if (!hasMusic(added) && (unread.length > 0 || !saysSomething))
    return refusal(unread[0]?.error ?? 'No chords were found');

  return {
    ok: true,
    chart,
    unread,
    lines: listLines(placed, refused),
    notation,
    isUnsure,
    loweredCapo,
    shifts: resolved.shifts,
    implied: maker.implied,
    untimed: maker.untimed,
  };
}

/** Whether a chord that is typed into this line needs brackets to be one. */
export function needsBrackets(line: string): boolean {
  const { kind, heading, isBare, note } = readLine(squeezed(line).trim(), createTokenizer());
  if (kind === 'words') return true;
  return !heading && !line.startsWith('{') && (kind === 'chords' ? !isBare : !!note);
}

/** Whether the player should look at how it was read. */
export const hasDoubt = ({ lines, unread, isUnsure }: ReadSheet): boolean =>
  isUnsure || unread.length > 0 || lines.some(({ doubt }) => doubt);

/** Reads a chord, a line of them or a whole sheet: `'| Am7 D7 | G |'` is steps of 2, 2 and 4 beats. */
export function readChart(text: string): ChartResult {
  const result = readSheet(text);
  if (!result.ok) return result;
  const { chart, implied, unread } = result;
  return { ok: true, chart: { ...renumbered(chart), steps: chartSteps(chart, implied) }, unread };
}
