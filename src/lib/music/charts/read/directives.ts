import { headingOf, isSectionName } from './headings';
import { readOwnDirective } from './ownDirectives';
import { asAside, asNote, type DetailName, type Heading, type LineContent } from './sheetLine';
import { unescaped } from './text';
import type { Tokenizer } from './tokens';

// ChordPro's lines in braces.

const OPENING = /^\{\s*([a-z_]+)(?:-([\w-]+)(!?))?(?:\s*(:)|(?=[\s}]))/i;
const LONG_NAMES = new Map([
  ['soc', 'start_of_chorus'],
  ['sov', 'start_of_verse'],
  ['sob', 'start_of_bridge'],
  ['sot', 'start_of_tab'],
  ['sog', 'start_of_grid'],
  ['eoc', 'end_of_chorus'],
  ['t', 'title'],
  ['bpm', 'tempo'],
  ['chord', 'define'],
  ['x_notation', 'notation'],
]);
const DETAILS = /^(?:title|artist|key|capo|tempo|time|tuning|notation|flow)$/;
const COMMENTS = /^(?:c|ci|cb|gc|comment\w*|guitar_comment|highlight)$/;
const TEXTS = /^(?:title|st|subtitle|meta|chorus|start_of_\w+|x_(?:note|cue|section))$/;
/** Blocks that are for another program to draw. */
const FOREIGN_BLOCKS = /^(?:abc|ly|svg|grille|strum)$/;
const LAYOUT =
  /^(?:x_\w+|\w*(?:font|size|colou?r)|n[gp]|npp|g|col[bs]?|columns?|column_break|new_\w*page|(?:no_)?grid|diagrams|titles|pagetype|image)$/;

const MARKUP = /<\/?(?:b|i|u|big|small|span)\b[^<>]*>/g;

const capitalised = (word: string): string => word[0].toUpperCase() + word.slice(1);
const attribute = (value: string, name: string): string | undefined =>
  new RegExp(`(?:^| )${name}=(?:"([^"]*)"|'([^']*)')`).exec(value)?.slice(1).join('');
const labelIn = (value: string): string =>
  (attribute(value, 'label') ?? (/^(?:cc|shape)=/.test(value) ? '' : value)).replace(MARKUP, '');

type Context = { tokenize: Tokenizer; readText: (text: string) => LineContent };

function readBlock(kind: string, value: string, { tokenize }: Context): LineContent {
  if (FOREIGN_BLOCKS.test(kind)) return { kind: 'leftOut', block: 'leftOut' };
  if (kind === 'tab') return { kind: 'detail', block: 'tab', note: labelIn(value) || undefined };
  if (kind === 'textblock') return { kind: 'detail', block: 'text' };
  const isGrid = kind === 'grid';
  // A grid may give its size before its name: `1+4x2+4 Intro`.
  const name = isGrid
    ? labelIn(value.replace(/^[\d+x]+(?: |$)/, ''))
    : labelIn(value) || capitalised(kind);
  const cc = attribute(value, 'cc') ?? '';
  const [, named, chords] = /^(?:([^: ]+):)?(.*)$/.exec(cc)!;
  const remembered = tokenize(chords);
  const isList = remembered.length > 0 && remembered.every((token) => token.kind === 'chord');
  const memory = named ?? (isList ? kind : cc || kind);
  return {
    kind: name ? 'heading' : 'detail',
    heading: name ? { name, memory, remembered: isList ? remembered : undefined } : undefined,
    block: isGrid ? 'grid' : 'end',
  };
}

/** A comment may be a heading or a detail, or hold a line of chords in brackets. */
function readComment(value: string, { readText }: Context): LineContent {
  const reading = readText(value);
  const isChords = reading.kind === 'chords' && value.includes('[');
  const isHeading =
    reading.heading && isSectionName(reading.heading.name) && reading.kind !== 'words';
  if (reading.details || isChords || isHeading) return { ...reading, isBare: false };
  return isSectionName(value) && value.length <= 30
    ? { kind: 'heading', heading: headingOf(value) }
    : asNote(value);
}

function read(name: string, value: string, context: Context): LineContent | null {
  if (DETAILS.test(name)) return { kind: 'detail', details: [[name as DetailName, value]] };
  if (COMMENTS.test(name)) return readComment(value, context);
  if (name.startsWith('start_of_'))
    return readBlock(name.slice('start_of_'.length), value, context);
  // What ChordPro leaves outside any part is a verse.
  if (name === 'end_of_chorus') return { kind: 'detail', block: 'end', heading: UNWRITTEN_VERSE };
  if (/^(?:end_of_\w+|eo[vbtg])$/.test(name)) return { kind: 'detail', block: 'end' };
  switch (name) {
    case 'meta': {
      const [, item = 'meta', rest = ''] = /^(\w+):? ?(.*)$/.exec(value) ?? [];
      return DETAILS.test(item.toLowerCase())
        ? read(item.toLowerCase(), rest, context)
        : asAside(rest ? `${capitalised(item)}: ${rest}` : value);
    }
    case 'define':
      return { kind: 'detail', definition: value.includes(' ') ? value : undefined };
    case 'chorus':
      return {
        kind: 'heading',
        heading: { ...headingOf(labelIn(value) || 'Chorus'), memory: 'chorus', isRecall: true },
      };
    case 'transpose':
      return /^(?:[+-]?\d{1,2}[sfk]?)?$/.test(value)
        ? { kind: 'detail', transpose: value ? parseInt(value) : null }
        : { kind: 'unread', error: 'A transposition must be a number of semitones' };
    case 'st':
    case 'subtitle':
      return { kind: 'note', note: value, isAside: true };
  }
  return LAYOUT.test(name) ? { kind: 'leftOut' } : null;
}

export const UNWRITTEN_VERSE: Heading = { name: 'Verse', isUnwritten: true };

/** Null if the line is not a directive. */
export function readDirective(line: string, context: Context): LineContent | null {
  const parts = partsOf(line);
  if (!parts) return null;
  const { name, value, selector, negation, colon } = parts;
  // A selector keeps a directive for one instrument, or with "!" for all the others.
  if (selector && (selector.toLowerCase() === 'guitar') === !!negation)
    return { kind: 'leftOut', block: name.startsWith('start_of_') ? 'leftOut' : undefined };
  const known = readOwnDirective(name, value) ?? read(name, value, context);
  if (known || !colon) return known;
  return value ? asAside(`${capitalised(name)}: ${value}`) : { kind: 'leftOut' };
}

type Parts = Record<'name' | 'value', string> &
  Partial<Record<'selector' | 'negation' | 'colon', string>>;

/** The parts of a line that is a directive. */
function partsOf(line: string): Parts | undefined {
  const [opening, written, selector, negation, colon] =
    (line.endsWith('}') && OPENING.exec(line)) || [];
  if (!opening) return undefined;
  const name = LONG_NAMES.get(written.toLowerCase()) ?? written.toLowerCase();
  const value = unescaped(line.slice(opening.length, -1).trim());
  return { name, value, selector, negation, colon };
}

/** What a line says, if it is a comment. */
export function commentIn(line: string): string | undefined {
  const { name = '', value } = partsOf(line) ?? {};
  return COMMENTS.test(name) ? value : undefined;
}

/** A directive as plain text. One that is not text already needs its name: "Tempo: 240". */
export function spelledOut(line: string): string {
  const { name = '', value } = partsOf(line) ?? {};
  if (!value) return line;
  return COMMENTS.test(name) || TEXTS.test(name) ? value : `${capitalised(name)}: ${value}`;
}

/** Some files put several directives, or a sung line between two, on one line. */
export function splitAtDirectives(line: string): string[] {
  if (!line.includes('{')) return [line];
  const parts: string[] = [];
  let rest = line.trimStart();
  while (parts.length < 4 && OPENING.test(rest)) {
    const end = rest.search(/[^\\]\}/) + 2;
    if (end < 2 || !/^\s*\{|\[/.test(rest.slice(end))) break;
    parts.push(rest.slice(0, end));
    rest = rest.slice(end).trimStart();
  }
  const closing = rest.search(/(?<=[^\\])\{(?:eo[cvb]|end_of_\w{1,20})\}$/i);
  if (closing > 0) return [...parts, rest.slice(0, closing), rest.slice(closing)];
  return parts.length > 0 ? [...parts, rest] : [line];
}
