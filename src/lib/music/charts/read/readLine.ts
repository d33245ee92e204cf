import {
  hasSmallRoot,
  isAboutChords,
  isChordLine,
  isSureChord,
  readChordLine,
  wordsEvidence,
} from './chordLine';
import { readDetailLine } from './details';
import { readDirective } from './directives';
import { withEndingMark } from './endings';
import { readHeading, SECTION_LETTER } from './headings';
import { asAside, asNote, type Evidence, type LineContent } from './sheetLine';
import { readBracketed, readWords, withoutBrackets } from './sungLine';
import { isRule, isTablature } from './tablature';
import { JUMP, type Tokenizer } from './tokens';
import { CUE_WORDS, DIRECTION_FILLERS, DIRECTION_WORDS } from './vocabulary';

const LABELLED_NOTE =
  /^(?:\w+ )?(?:key|artist|author|album|book|flow|notes?|strum\w*|pattern|picking|difficulty|ccli|copyright)\b[^:]{0,12}:|^strum(?:ming)?(?: pattern)?$/i;
const LEGEND = /^(?:\[?|\((?=chords used))chords?\b(?: used| shapes)?\W{0,9}(?:$|[:(])/i;
/** Sections by their initials, as in "I V1 C V2 B C". */
const INITIALS = /^(?=.*V)(?=.*[BC])(?:(?:[IVCBOTE]|PC)\d?(?:,? |$)){4,}$/;
const ON_SYLLABLE = /\[([^[\]]{1,16})\](?![x×]\d)\p{L}/u;

const CUE = new RegExp(`^[(*[]?(?:${CUE_WORDS})(?!\\p{L})`, 'iu');
const DIRECTION = new RegExp(
  `^\\((?:(?:${DIRECTION_FILLERS}) ){0,3}(?:${DIRECTION_WORDS})(?:,? (?:${DIRECTION_FILLERS}|${DIRECTION_WORDS})){0,4}[.!]?\\)$`,
  'i',
);

/** A direction such as "Repeat and fade" is the surer for being in brackets. */
function cueEvidence(line: string): Evidence | undefined {
  if (CUE.test(line)) return { words: 4, cue: /^\p{L}/u.test(line) ? 3 : 9 };
  if (DIRECTION.test(line)) return { words: 3, cue: 7 };
  return /^\([^()]+\)$/.test(line) ? { words: 3, cue: 0 } : undefined;
}

/** A line with no heading or directive. */
function readBody(line: string, tokenize: Tokenizer): LineContent {
  const hasBrackets = line.includes('[');
  // A chord set against its syllable settles it, though the words look like chords: `[G]A-[D]men`.
  const isOnSyllable = hasBrackets && ON_SYLLABLE.test(line);
  const sung = isOnSyllable && readBracketed(line, tokenize);
  if (sung) return sung;
  if (!isOnSyllable && isTablature(line)) return { kind: 'tab' };
  if (isRule(line)) return { kind: 'leftOut' };
  const outside = tokenize(hasBrackets ? withoutBrackets(line) : line);
  if (!hasBrackets && isAboutChords(line, outside)) return asNote(line);
  const isMostlyBare = !isOnSyllable && outside.some(isSureChord) && isChordLine(outside);
  const bracketed = hasBrackets && !isMostlyBare && readBracketed(line, tokenize);
  const content = bracketed || (readChordLine(line, tokenize) ?? readWords(line, tokenize));
  if (content.kind !== 'words' || isOnSyllable) return content;
  // Words that name a chord beside one in brackets may be talking about them.
  const talk = outside.some(isSureChord) ? { words: 3, cue: 2 } : undefined;
  // A small letter in brackets, as in "by Kim [a]", may be only a mark.
  const isMark = content.tokens!.every((token) => token.kind === 'words' || hasSmallRoot(token));
  const evidence = bracketed
    ? (wordsEvidence(outside) ?? talk ?? (isMark ? { words: 3, note: 0 } : undefined))
    : (cueEvidence(line) ?? wordsEvidence(outside));
  return { ...content, evidence };
}

function readText(line: string, tokenize: Tokenizer): LineContent {
  const isSung = ON_SYLLABLE.test(line);
  const detail = !isSung && readDetailLine(line);
  if (detail) return detail;
  if (!isSung && LEGEND.test(line))
    return { ...asNote(line), block: /: ?\S/.test(line) ? undefined : 'legend' };
  if (LABELLED_NOTE.test(line)) return asNote(line);
  if (INITIALS.test(line))
    return { ...asNote(line), error: 'This looks like a playing order. Put "Flow:" before it' };
  const jump = !isSung && JUMP.exec(line);
  if (jump) return { kind: 'cue', note: line, tokens: tokenize(jump[0]) };
  const readRest = (rest: string): LineContent => readBody(rest, tokenize);
  const letter = SECTION_LETTER.exec(line);
  const bars = letter && line.includes('|') && readRest(line.slice(letter[0].length).trim());
  if (bars && bars.isBare)
    return { ...bars, heading: { name: letter[1] ?? letter[2] }, isBare: false };
  if (letter?.[0] === line && letter[1])
    return { ...readRest(line), evidence: { chords: 3, heading: 1 } };
  return readHeading(line, tokenize, readRest) ?? readRest(line);
}

/** What a line holds, as far as it can tell alone. It has single spaces, and none at either end. */
export function readLine(line: string, tokenize: Tokenizer): LineContent {
  if (!line) return { kind: 'blank' };
  if (line.startsWith('#')) return asAside(line);
  if (line === '[]') return { kind: 'heading', heading: { name: '' } };
  const context = { tokenize, readText: (text: string) => readText(text, tokenize) };
  return readDirective(line, context) ?? readText(withEndingMark(line, tokenize), tokenize);
}
