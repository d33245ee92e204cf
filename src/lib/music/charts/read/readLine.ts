import { isAboutChords, isChordLine, isSureChord, isTablature, readChordLine } from './chordLine';
import { readDetailLine } from './details';
import { readDirective } from './directives';
import { readHeading, SECTION_LETTER } from './headings';
import { asAside, asNote, type LineContent } from './sheetLine';
import { readBracketed, readWords, withoutBrackets } from './sungLine';
import type { Tokenizer } from './tokens';

const LABELLED_NOTE =
  /^(?:\w+ )?(?:key|artist|author|album|book|flow|notes?|strum\w*|pattern|picking|difficulty|ccli|copyright)\b[^:]{0,12}:/i;
const LEGEND = /^\[?chords?\b(?: used| shapes)?\W{0,9}(?:$|[:(])/i;
const ON_SYLLABLE = /\[([^[\]]{1,16})\](?![x×]\d)\p{L}/u;

/** A line with no heading or directive. */
function readBody(line: string, tokenize: Tokenizer): LineContent {
  const hasBrackets = line.includes('[');
  // A chord set against its syllable settles it, though the words look like chords: `[G]A-[D]men`.
  const isOnSyllable = hasBrackets && ON_SYLLABLE.test(line);
  if (!isOnSyllable && isTablature(line)) return { kind: 'tab' };
  const outside = tokenize(hasBrackets ? withoutBrackets(line) : line);
  if (!hasBrackets && isAboutChords(line, outside)) return asNote(line);
  const isMostlyBare = !isOnSyllable && outside.some(isSureChord) && isChordLine(outside);
  const bracketed = hasBrackets && !isMostlyBare && readBracketed(line, tokenize);
  return bracketed || (readChordLine(line, tokenize) ?? readWords(line, tokenize));
}

function readText(line: string, tokenize: Tokenizer): LineContent {
  const isSung = ON_SYLLABLE.test(line);
  const detail = !isSung && readDetailLine(line);
  if (detail) return detail;
  if (!isSung && LEGEND.test(line))
    return { ...asNote(line), block: /: ?\S/.test(line) ? undefined : 'legend' };
  if (LABELLED_NOTE.test(line)) return asNote(line);
  const readRest = (rest: string): LineContent => readBody(rest, tokenize);
  const letter = SECTION_LETTER.exec(line);
  const bars = letter && line.includes('|') && readRest(line.slice(letter[0].length).trim());
  if (bars && bars.isBare)
    return { ...bars, heading: { name: letter[1] ?? letter[2] }, isBare: false };
  return readHeading(line, tokenize, readRest) ?? readRest(line);
}

/** What a line holds, as far as it can tell alone. It has single spaces, and none at either end. */
export function readLine(line: string, tokenize: Tokenizer): LineContent {
  if (!line) return { kind: 'blank' };
  if (line.startsWith('#')) return asAside(line.replace(/^#+ ?/, ''));
  if (line === '[]') return { kind: 'heading', heading: { name: '' } };
  const context = { tokenize, readText: (text: string) => readText(text, tokenize) };
  return readDirective(line, context) ?? readText(line, tokenize);
}
