import { STRUM_LABEL } from '../strum';
import { detailOf } from './details';
import { commentIn } from './directives';
import { isSectionName, sectionKey } from './headings';
import { isOurMark } from './looseText';
import { markMargins } from './margins';
import {
  asNote,
  hasChords,
  isOnlyWords,
  plain,
  reread,
  type LineMemory,
  type SheetLine,
} from './sheetLine';
import { readVerbatim, spreadOver } from './sungLine';
import { splitLines } from './text';
import type { Tokenizer } from './tokens';

// A stranger's sheet leaves things for the reader to fill in. A song's own text does not, so after an
// edit it means what it says, and a line that may be misread gets a doubt.

export type OwnText = {
  /** The text before the edit. */
  start: string;
  /** Pasted chords stand in their columns, even with single spaces. */
  hasPaste?: boolean;
  /** Where each syllable of a line starts. */
  syllablesIn: (words: string) => number[];
};

const asWords = (line: SheetLine, tokenize: Tokenizer): SheetLine =>
  reread(line, readVerbatim(plain(line), [], tokenize));

/** Where the details and notes end: at the blank line under them, or else at the song itself. */
function songStart(lines: SheetLine[], memory: LineMemory): number {
  const first = lines.findIndex(
    (line) =>
      line.heading ||
      hasChords(line) ||
      line.kind === 'tab' ||
      memory.get(line.text)?.kind === 'words',
  );
  const above = first < 0 ? lines : lines.slice(0, first);
  const detail = above.findLastIndex(({ text }) => /^\{(?:time|tempo):/.test(text));
  const blank = above.findIndex(({ kind }, at) => at > detail && kind === 'blank');
  return detail < 0 ? 0 : blank < 0 ? above.length : blank;
}

/** A line that was typed inside the song is words, or is plainly something else, or has a doubt. */
function readTypedLine(line: SheetLine, tokenize: Tokenizer): SheetLine {
  const { kind, heading, note, evidence } = line;
  const text = plain(line);
  const doubted: SheetLine = { ...line, doubt: line.doubt ?? 'words' };
  if (kind === 'blank' || kind === 'words') return line;
  if (/^[.…?_ ]+$/.test(text)) return asWords(line, tokenize);
  if (kind === 'leftOut' || line.block || /^# /.test(text) || STRUM_LABEL.test(text))
    return doubted;
  const isBracketed = /^[[(*]/.test(text);
  if (line.details || (kind === 'note' && !isBracketed))
    return note && !isBracketed && !line.doubt ? asWords(line, tokenize) : doubted;
  const isPlain = heading ? isSectionName(heading.name) : kind === 'chords';
  return isBracketed || text.startsWith('|') || (isPlain && !note && !evidence) ? line : doubted;
}

function tally(counts: Map<string, number>, key: string, more: number): void {
  counts.set(key, (counts.get(key) ?? 0) + more);
}

/** No heading borrows from an earlier one. Only a repeat, or a new heading over nothing, plays one again. */
function withOwnHeadings(lines: SheetLine[], old: string[]): SheetLine[] {
  const added = new Map<string, number>();
  for (const { text } of lines) tally(added, text, 1);
  for (const text of old) tally(added, text, -1);
  // The sections so far: how many have each name, and the latest of each name and kind.
  const counts = new Map<string, number>();
  const [byName, byKind] = [new Map<string, string>(), new Map<string, string>()];
  function nameAbove(name: string, isTyped: boolean): string | undefined {
    const same = byName.get(name.toLowerCase());
    // A typed "Chorus" will do for "Chorus 1".
    return same || !isTyped || /\d/.test(name) ? same : byKind.get(sectionKey(name));
  }
  function isBare(at: number): boolean {
    for (let next = at; lines[next] && (next === at || !lines[next].heading); next++)
      if (lines[next].kind === 'tab' || lines[next].tokens?.length) return false;
    return true;
  }

  return lines.map((line, at) => {
    const { heading, text } = line;
    if (!heading?.name || heading.isUnwritten) return line;
    if (heading.again && (counts.get(heading.name) ?? 0) >= heading.again) return line;
    const isAsked = heading.again || heading.isAgain || heading.isRecall;
    const isAdded = added.get(text)! > 0;
    const name =
      (isAsked || (isAdded && !heading.isNew && isBare(at))) && nameAbove(heading.name, isAdded);
    if (name) return { ...line, heading: { ...heading, name, again: -1 } };
    tally(counts, heading.name, 1);
    byName.set(heading.name.toLowerCase(), heading.name);
    byKind.set(sectionKey(heading.name), heading.name);
    const error = isAsked ? 'No section above has this name, so it is not played again' : undefined;
    return { ...line, heading: { ...heading, isNew: true }, error: line.error ?? error };
  });
}

/** Words that were typed under bars share out their chords. Words that stood there before stay apart. */
function withOwnWords(
  lines: SheetLine[],
  old: string[],
  { hasPaste, syllablesIn }: OwnText,
  memory: LineMemory,
  tokenize: Tokenizer,
): SheetLine[] {
  const now = new Set(lines.map(({ text }) => text));
  const became = (was: string, { text }: SheetLine): boolean => was === text || !now.has(was);
  const stoodApart = (bars: SheetLine, words: SheetLine): boolean =>
    (memory.has(bars.text) && memory.has(words.text)) ||
    old.some(
      (was, at) =>
        was.startsWith('|') &&
        memory.get(old[at + 1])?.kind === 'words' &&
        became(was, bars) &&
        became(old[at + 1], words),
    );
  const placed = [...lines];
  lines.forEach((under, at) => {
    // Words that went under the line above have no tokens of their own.
    if (under.kind !== 'words' || under.tokens) return;
    const over = lines[at - 1];
    const hasBars = over.text.includes('|');
    const chords = over.tokens!.filter(({ kind }) => kind !== 'words');
    const words = asWords(under, tokenize);
    const sung = words.tokens!.map(({ text }) => text).join('');
    if (hasBars && (stoodApart(over, under) || !/\p{L}/u.test(sung)))
      placed.splice(at - 1, 2, { ...over, tokens: chords }, { ...under, ...words });
    else if (!/^ | {2}/.test(over.text) && (hasBars || !hasPaste))
      placed[at - 1] = { ...over, tokens: spreadOver(chords, sung, syllablesIn(sung)) };
  });
  return placed;
}

/** Takes the place of `markMargins` for a song's own text. `memory` holds its lines before the edit. */
export function markOwnText(
  sorted: SheetLine[],
  own: OwnText,
  memory: LineMemory,
  tokenize: Tokenizer,
): SheetLine[] {
  const old = splitLines(own.start);
  const start = songStart(sorted, memory);
  // Our ChordPro gives the tuning and the strum in comments, and marks any cue that could be misread.
  const isChordPro = sorted.some(isOurMark);
  const titled = markMargins(sorted, false, false);
  const lines = sorted.map((written, at): SheetLine => {
    const line = detailOf(written, 'title') ? titled[at] : written;
    // Our ChordPro puts `{comment: Chorus}` under `{x_again: 1 Chorus}`, so the reader skips a
    // comment there. One that says something else was typed by the player, and is kept as a cue.
    const repeat = sorted[at - 1]?.heading;
    const comment = repeat?.again && /^\{comment: (.*)\}$/.exec(line.text)?.[1];
    if (comment && comment !== repeat.name) return reread(line, asNote(comment));
    // A mark whose own line was deleted says nothing about the next.
    const known = sorted[at - 1]?.sungBeats && memory.get(line.text);
    if (known && !own.start.includes(`{x_sung}\n${line.text}\n`)) return reread(line, known);
    // Inside the song a comment is a cue, though other sheets use one for a heading or a detail.
    const cue =
      at >= start && !isChordPro && !line.isSettled && !hasChords(line) && commentIn(plain(line));
    if (cue) {
      const mayBeHeading = own.hasPaste && line.heading;
      return { ...reread(line, asNote(cue)), doubt: mayBeHeading ? 'heading' : undefined };
    }
    if (line.isSettled || memory.has(line.text) || /^\s*\{.*\}$/.test(line.text)) return line;
    if (at >= start) return readTypedLine(line, tokenize);
    return isOnlyWords(line) ? { ...reread(line, asNote(plain(line))), doubt: 'words' } : line;
  });
  return withOwnHeadings(withOwnWords(lines, old, own, memory, tokenize), old);
}
