import {
  allChords,
  asCopied,
  needsBrackets,
  readSheet,
  writeChart,
  type LineMemory,
  type Notation,
  type Overrule,
  type ReadSheet,
  type SheetResult,
  type Step,
} from '../../music';
import { newPartId } from '../ids';
import type { Progression } from '../schema';
import { isTuning } from '../tuningRules';
import type { Edit } from './edit';
import { withKeyOfSheet } from './keys';
import { keyInNotes, withNotedKey, withoutUntrueKeyNote } from './movedNotes';
import { pairEqual } from './pairing';
import { syllablesOf } from './syllables';
import { rewriteText } from './rewriteText';
import { appendText, insertText } from './textEdits';
import { toChart } from './toChart';

/** What typed chords are for. */
export type Purpose =
  | { kind: 'append' | 'rewrite' }
  | { kind: 'replace' | 'before' | 'after'; step: Step; isThroughout?: boolean };

/** What the player says that lines are, by their numbers. */
export type Overrules = Record<number, Overrule>;

/** Text on its way into a song. `title` is for a sheet that gives none, and `memory` is from `textOf`. */
export type Typed = {
  purpose: Purpose;
  text: string;
  /** What the field held when it opened. */
  start?: string;
  /** Whether anything was pasted since, which may have replaced text unseen. */
  hasPaste?: boolean;
  title?: string;
  notation?: Notation;
  overrules?: Overrules;
  memory?: LineMemory;
};

export const isSheetText = (text: string): boolean => /[\r\n]/.test(text.trim());

/** The song for Edit as text, and what its lines read as, so that only changed ones are read again. */
export function textOf(song: Progression): { text: string; memory: LineMemory } {
  const memory: LineMemory = new Map();
  return { text: writeChart(toChart(song), memory), memory };
}

/** Whether one change of a field is more than typing: it brings several characters, and adds or replaces lines. */
export function isPaste(before: string, after: string): boolean {
  const shorter = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shorter && before[head] === after[head]) head++;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  const [gone, come] = [before, after].map((text) => text.slice(head, text.length - tail));
  return come.trim().length > 1 && /\n/.test(gone + come.trim());
}

const linesOf = (text: string): string[] => text.match(/.+/g) ?? [];

/** A heading leaves nothing, and a line of bars leaves its bar lines. */
const withoutChords = (line: string): string =>
  line.replace(line.startsWith('|') ? /[^|]/g : /\[[^[\]]*\]/g, '');

/** Whether half of the lines below the details remain, with their chords or with others. */
function keepsBody(start: string, text: string): boolean {
  const old = start.split('\n\n').slice(1).flatMap(linesOf).filter(withoutChords);
  const now = linesOf(text);
  // A much longer sheet is likely to have a line with as many bars by chance.
  const isLong = now.length > 2 * linesOf(start).length;
  const compared = (line: string): string =>
    isLong && line.startsWith('|') ? line : withoutChords(line);
  const has = new Set(now.map(compared));
  return old.length > 0 && old.filter((line) => has.has(compared(line))).length >= old.length / 2;
}

/** Whether the song's text was replaced, and not edited: its tempo and time are gone, or most of its lines. */
export function isPastedOver({ purpose, text, start = '', hasPaste }: Typed): boolean {
  if (purpose.kind !== 'rewrite') return false;
  if (!/^\{(?:time|tempo): /m.test(text)) return true;
  if (hasPaste) return !keepsBody(start, text);
  const [old, now] = [start, text].map((whole) => new Set(linesOf(whole)));
  return [...old].filter((line) => now.has(line)).length < old.size / 2;
}

/** The overrules of the lines that an edit of the text left as they were, under their new numbers. */
export function movedOverrules(overrules: Overrules, before: string, after: string): Overrules {
  if (before === after || Object.keys(overrules).length === 0) return overrules;
  const [old, fresh] = [before, after].map((whole) =>
    whole.split(/\r\n?|\n/).map((text, at) => ({ text, number: at + 1 })),
  );
  const pairs = new Map<(typeof old)[number], (typeof old)[number]>();
  pairEqual(old, fresh, pairs, ({ text }) => text);
  return Object.fromEntries(
    [...pairs].flatMap(([now, was]) =>
      overrules[was.number] ? [[now.number, overrules[was.number]]] : [],
    ),
  );
}

/** A chord or a bar line, with the spaces that keep it apart from the text before it and after it. */
export const apart = (piece: string, before: string): string =>
  `${/\S$/.test(before) ? ' ' : ''}${piece} `;

/** What a tap on an offered chord types, between the text before the caret and the text after it. */
export function offerAt(name: string, before: string, after: string): string {
  const lead = before.slice(before.lastIndexOf('\n') + 1);
  if (/\[[^\]]*$/.test(lead)) return name;
  return needsBrackets(lead + after.split('\n', 1)[0]) ? `[${name}]` : apart(name, lead);
}

const syllablesIn = (words: string): number[] =>
  syllablesOf({ kind: 'sung', words, chords: [] })
    .map(({ at }) => at)
    .slice(0, -1);

/** Reads text for its purpose. Only an empty song, or its whole text, can take another tuning. */
export function readTyped(song: Progression, typed: Typed): SheetResult {
  const { purpose, text, start, hasPaste, title, notation, overrules, memory } = typed;
  const isOwn = memory && start && !(hasPaste && isPastedOver(typed));
  const isEmpty = song.order.length === 0;
  const { beatsPerBar, pitches } = song;
  const before = purpose.kind === 'append' ? song : undefined;
  const isWhole = purpose.kind === 'rewrite' || (!!before && isEmpty);
  const read = readSheet(text, {
    ...{ beatsPerBar, pitches, notation, overrules, memory, before },
    own: isOwn ? { start, hasPaste, syllablesIn } : undefined,
    ...(isWhole && !isOwn && !notation && asCopied(text, syllablesIn)),
    newId: newPartId,
    isInserted: 'step' in purpose,
    keepsTime: 'step' in purpose || (!isEmpty && !!before && isSheetText(text)),
    takesTuning: (given) =>
      (isEmpty || purpose.kind === 'rewrite' || !isSheetText(text)) && isTuning(given),
  });
  if (!read.ok) return read;
  const { sections } = read.chart;
  const mayBeEmpty = purpose.kind === 'append' ? title === undefined : isEmpty;
  if (sections.length === 0 && !mayBeEmpty)
    return { ok: false, error: 'No chords or words were found' };
  if ('step' in purpose && (sections.length > 1 || sections[0].name))
    return { ok: false, error: 'A section cannot go inside another. Use Add, or Edit as text' };
  // A new sheet or file that names no capo has none, whatever the song began with. Words alone leave it.
  const isNewSheet =
    isEmpty && (title !== undefined || (isSheetText(text) && allChords(read.chart).length > 0));
  return { ...read, chart: { title, ...(isNewSheet && { capo: 0 }), ...read.chart } };
}

/** The edit that text makes, once `readTyped` has read it for this song. */
export function enterText(typed: Typed, read: ReadSheet): Edit {
  const { purpose, text } = typed;
  const { chart } = read;
  if ('step' in purpose)
    return insertText(purpose.step.id, purpose.kind, read, {
      givesLength: /:\d/.test(text),
      isThroughout: purpose.isThroughout,
    });
  const isPasted = isPastedOver(typed);
  const edit =
    purpose.kind === 'append' ? appendText(chart, !isSheetText(text)) : rewriteText(read, isPasted);
  return (song, hand) => {
    const bringsKey =
      !chart.key && (isPasted || (isSheetText(text) && allChords(song).length === 0));
    const edited = edit(song, hand);
    if (!bringsKey) return edited;
    const keyed = withNotedKey(song, withKeyOfSheet(song, edited), chart.notes);
    return isPasted && !keyInNotes(chart.notes) ? withoutUntrueKeyNote(song, keyed) : keyed;
  };
}
