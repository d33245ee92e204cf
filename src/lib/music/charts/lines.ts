import { DETAIL_NAMES } from './details';
import { readDirective } from './directives';
import { SECTION, type Line } from './line';
import type { ChartToken, Tokenizer } from './tokens';

const DETAIL = /^[-*([ ]*(?:(title|time)(?: signature)? ?:|(capo|tempo|bpm)\b ?[:=]?)(.*)$/i;
const OTHER_DETAIL =
  /^(?:\w+ )?(?:key|tuning|artist|author|album|book|flow|notes?|strumming|ccli|copyright)\b[^:]{0,12}:/i;
const LEGEND = /^\[?chords?\b(?: used| shapes)?\W*(?:$|[:(])/i;
const LABEL = /^(?:\[([^[\]]{1,60})\]|([^\s:|[][^:|[]{0,29}):(?![|\d/]))/;
const TABLATURE =
  /^\w{0,2} ?[|:[]+[-–—\d][-–—\dx]|\d[-–—]+\d+[-–—]+\d|^[a-g][#b]? ?[-–—]{2,}[-–—\d|]{2}[^A-G]*$|^[-–—\d]{4}/i;
/** "A = G", which says what a shape sounds as. */
const CAPO_TABLE = /^\S+ ?= ?\S+$/;
const TUNING = /\btun(?:ing|ed?)\b|^e\W+a\W+d\W+g\W+b\W+e$/i;
const DIAGRAM = /(?:^|[^\w#/])(?:[\dx]{6,7}|(?:[\dx]{1,2}[-. ]){5,6}[\dx]{1,2})(?!\w)/gi;
const BRACKETED = /\[([^[\]]*)\]/g;
const ON_SYLLABLE = /\[([A-G][^[\]]{0,15})\](?![x×]\d)[A-Za-z]/;
/** Chords that are also words. */
const WORDLIKE = /^(A|Am|[a-g].*)$/;
const CHORDLIKE = /^[A-H](?:[#b♭♯]?(?:m|maj|min|dim|aug|sus|add|M)?(?:[\d#+/(].*)?)$/;
const SMALL_CHORD = /^[a-g]/;

const MARKS: ChartToken['kind'][] = ['bar', 'open', 'close', 'times', 'hold', 'sameBar'];

const isMeantAsChord = ({ kind, text }: ChartToken): boolean =>
  kind === 'chord' || kind === 'silence' || (kind === 'unread' && CHORDLIKE.test(text));

const isTablature = (line: string): boolean =>
  (line.match(/[-–—]/g)?.length ?? 0) >= 4 && TABLATURE.test(line);

/** Whether chords outweigh words. "A" and "Am" alone are not enough, since they are words too. */
function isChordLine(tokens: ChartToken[]): boolean {
  let [chords, sure, words] = [0, 0, 0];
  for (const token of tokens) {
    if (isMeantAsChord(token)) {
      chords++;
      if (!WORDLIKE.test(token.text)) sure++;
    } else if (token.kind === 'unread') words++;
  }
  if (words === 0) return chords > 0 || tokens.every(({ kind }) => kind !== 'remark');
  const hasBars = tokens.some(({ kind }) => kind === 'bar');
  const opensWithChords =
    tokens.length > 1 &&
    tokens.slice(0, 2).every(({ kind, text }) => kind === 'chord' && !SMALL_CHORD.test(text));
  return sure > 0 && (hasBars || opensWithChords || chords > words || words === 1);
}

/** The chords of `[G]Amazing [C]grace`, with any bar lines and repeat marks between them. */
function bracketedTokens(line: string, tokenize: Tokenizer): ChartToken[] {
  // ChordPro has no lengths, so ours stand outside the brackets: `[G]:1.5`.
  return line
    .replace(/\](:\d+(?:\.5)?)(?![^ |])/g, '$1]')
    .split(BRACKETED)
    .flatMap((part, at) => {
      if (at % 2 === 1) return part.startsWith('*') ? [] : tokenize(part);
      const tokens = tokenize(part);
      const marks = tokens.filter(({ kind }) => MARKS.includes(kind));
      return marks.length === tokens.length ? marks : marks.filter(({ kind }) => kind !== 'hold');
    });
}

function readBody(line: string, tokenize: Tokenizer): Line {
  // A chord set against its syllable settles it, though the words look like chords: `[G]A-[D]men`.
  const syllable = ON_SYLLABLE.exec(line);
  if (syllable && tokenize(syllable[1]).some(isMeantAsChord))
    return { tokens: bracketedTokens(line, tokenize) };
  if (isTablature(line) || CAPO_TABLE.test(line)) return {};
  const outside = tokenize(line.replace(BRACKETED, ' '));
  // A legend has a diagram for each chord, where a chord line may only note one in passing.
  const diagrams = line.match(DIAGRAM)?.length ?? 0;
  const isLegend =
    diagrams > 0 && (!isChordLine(outside) || outside.filter(isMeantAsChord).length <= diagrams);
  if (isLegend && !line.includes('[')) return {};
  if (line.includes('[') && !(outside.some(isMeantAsChord) && isChordLine(outside))) {
    const inline = bracketedTokens(line, tokenize);
    if (inline.some(isMeantAsChord)) return { tokens: inline };
  }
  const tokens = line.includes('[') ? tokenize(line) : outside;
  return isChordLine(tokens) ? { tokens } : { isWords: true };
}

/** Sorts a line, which has no space at either end, by what it holds. */
export function readLine(line: string, tokenize: Tokenizer): Line {
  const directive = readDirective(line);
  if (directive) return directive;
  const detail = DETAIL.exec(line);
  if (detail)
    return { detail: [DETAIL_NAMES[(detail[1] ?? detail[2]).toLowerCase()], detail[3].trim()] };
  if (LEGEND.test(line)) return /: ?\S/.test(line) ? {} : { block: 'legend' };
  if (TUNING.test(line) && !line.includes('[')) return { isWords: true };
  if (line.startsWith('#') || OTHER_DETAIL.test(line)) return {};

  const [whole = '', bracketed, beforeColon] = LABEL.exec(line) ?? SECTION.exec(line) ?? [];
  const label = (bracketed ?? beforeColon ?? whole).trim();
  const isChords = (tokens: ChartToken[]): boolean =>
    tokens.every((token) => token.kind !== 'unread' || isMeantAsChord(token));
  if (!label || isChords(tokenize(label))) return readBody(line, tokenize);
  const rest = readBody(line.slice(whole.length).trim(), tokenize);
  // Words that merely begin like a heading: "Break my heart", "He said: [G]go".
  if (rest.isWords && !bracketed) return readBody(line, tokenize);
  if (!bracketed && !SECTION.test(label) && line.includes('[')) return readBody(line, tokenize);
  const times = /\s\(?([x×] ?\d+|\d+[x×])\)?$/i.exec(label);
  return {
    section: label.slice(0, times?.index),
    tokens: [...tokenize(times?.[1] ?? ''), ...(rest.tokens ?? [])],
  };
}

export const hasSmallRoot = ({ kind, text }: ChartToken): boolean =>
  kind === 'chord' && SMALL_CHORD.test(text);
