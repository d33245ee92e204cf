import { hasSmallRoot, isSureChord } from './chordLine';
import { commentIn } from './directives';
import { RIT, SECTION_LETTER } from './headings';
import { caseOf } from './notation';
import { readAs } from './readAs';
import {
  asNote,
  hasChords,
  isOnlyWords,
  OVERRULES,
  plain,
  reread,
  type Evidence,
  type LineKind,
  type Overrule,
  type SheetLine,
} from './sheetLine';
import { isBoxRow, isRule, isStaffMarks } from './tablature';
import type { Tokenizer } from './tokens';

// A line scores points for each kind that it may be: its own `evidence`, and then the clues of its
// neighbours and of the whole sheet. The most points win, and a close second is a doubt.

/** The points of a line that alone could be nothing else. */
const PLAIN = 5;
/** A lead of this much or less is a doubt. */
const CLOSE = 1;

type Sheet = {
  /** Its chords are in brackets among the words. */
  isBracketed: boolean;
  hasCapitals: boolean;
  solfegeCase?: string;
  /** The headings so far, as they are written. */
  headings: Set<string>;
  /** One of them is "Rit." or "Strofa". */
  isItalian?: boolean;
};

/** `before` is already decided. `next` is the first line below that is not blank. */
type Place = {
  sheet: Sheet;
  line: SheetLine;
  text: string;
  before?: SheetLine;
  after?: SheetLine;
  next?: SheetLine;
};

type Clue = [kind: Overrule, points: number, holds: (place: Place) => unknown];

const isBareChords = (line?: SheetLine): boolean => !!line?.isBare && hasChords(line);
const isTab = (line?: SheetLine): boolean => line?.kind === 'tab';
const isByTab = ({ before, after }: Place): boolean => isTab(before) || isTab(after);
const isOverWords = ({ after }: Place): boolean => isOnlyWords(after);
/** Chords in bars are not waiting for words. */
const isUnderChords = ({ before }: Place): boolean =>
  isBareChords(before) && !before!.text.includes('|');
const isUnderBars = ({ before }: Place): boolean =>
  before?.kind === 'chords' && before.text.includes('|');
const isLetter = ({ text }: Place): boolean => SECTION_LETTER.exec(text)?.[0] === text;

const isSungSolfege = ({ line, sheet: { solfegeCase } }: Place): unknown =>
  solfegeCase &&
  line.tokens!.some(
    ({ kind, text }) =>
      kind === 'chord' && /^\p{L}{2,3}$/u.test(text) && caseOf(text) !== solfegeCase,
  );

/** The last word of the line above again, as "am" is under "Here I am". */
const isEcho = ({ before, text }: Place): boolean =>
  isOnlyWords(before) && /^[a-z]+$/.test(text) && ` ${before!.text}`.endsWith(` ${text}`);

/** Clues that only add to a kind for which the line has some evidence of its own. */
const SUPPORT: Clue[] = [
  ['chords', 2, (place) => isOverWords(place) && !isUnderChords(place)],
  ['chords', 2, ({ after }) => isTab(after)],
  ['chords', 1, ({ line }) => /\S {3,}\S|^ {9}/.test(line.text)],
  ['words', 3, (place) => isUnderChords(place) && !isOverWords(place)],
  ['words', 1, (place) => isUnderChords(place) && isOverWords(place)],
  ['words', 3, ({ line, sheet }) => sheet.isBracketed && line.isBare],
  ['words', 2, ({ line, sheet }) => sheet.hasCapitals && line.tokens?.some(hasSmallRoot)],
  [
    'words',
    3,
    ({ line, before }) => line.heading && before?.kind === 'words' && line.evidence!.words,
  ],
  [
    'heading',
    4,
    (place) => isLetter(place) && !place.sheet.isBracketed && isBareChords(place.next),
  ],
  ['heading', 4, (place) => isLetter(place) && place.sheet.headings.has(place.text)],
  ['heading', 4, ({ text, sheet }) => RIT.test(text) && (sheet.solfegeCase || sheet.isItalian)],
  ['words', 4, isEcho],
  ['note', 6, ({ sheet }) => sheet.hasCapitals && !sheet.isBracketed && sheet.headings.size === 0],
  ['cue', 4, (place) => isUnderBars(place) && /^\(.*\)$/.test(place.text)],
  ['cue', 2, ({ before, after }) => before?.kind === 'heading' && after?.kind !== 'words'],
];

/** Clues that are strong enough to outweigh what a line looks like. */
const OVERTURNING: Clue[] = [
  ['words', 9, (place) => place.line.isBare && isSungSolfege(place)],
  ['tab', 9, ({ before, after, text }) => isTab(before) && isTab(after) && /--|==/.test(text)],
  [
    'tab',
    9,
    (place) =>
      isByTab(place) && /-{12}/.test(place.text) && (isTab(place.before) || !hasChords(place.line)),
  ],
  ['tab', 7, (place) => isByTab(place) && isStaffMarks(place.text)],
  [
    'tab',
    9,
    (place) => isRule(place.text) && (isByTab(place) || isRule(place.after?.text.trim() ?? '')),
  ],
  [
    'tab',
    9,
    ({ text, after }) => isBoxRow(text) || (after && !hasChords(after) && isBoxRow(plain(after))),
  ],
];

/** The kinds that a line may be with their points, best first. Its own reading wins a tie. */
function ranked(place: Place): [LineKind, number][] {
  const { kind: own, evidence } = place.line;
  const points: Evidence = { [own]: PLAIN, ...evidence };
  for (const [kind, more, holds] of evidence ? SUPPORT : [])
    if (kind in points && holds(place)) points[kind]! += more;
  for (const [kind, more, holds] of OVERTURNING)
    if (holds(place)) points[kind] = (points[kind] ?? 0) + more;
  return (Object.entries(points) as [LineKind, number][]).sort(([, one], [, other]) => other - one);
}

/** Reads each line as the kind that has the most evidence. `solfegeCase` is that of its chords. */
export function weighLines(
  lines: SheetLine[],
  tokenize: Tokenizer,
  solfegeCase?: string,
): SheetLine[] {
  const sheet: Sheet = {
    isBracketed: lines.some(
      (line) => line.kind === 'words' && hasChords(line) && line.evidence?.note === undefined,
    ),
    hasCapitals: lines.some(({ tokens }) => tokens?.some(isSureChord)),
    solfegeCase,
    headings: new Set(),
  };
  let before: SheetLine | undefined;

  function decide(line: SheetLine, at: number): SheetLine {
    if (line.kind === 'blank' || line.isSettled) return line;
    // A directive says what it is, but for `{comment: rit.}`.
    const isMarked = /^\s*[{#]/.test(line.text);
    if (isMarked && !line.evidence) return line;
    const text = isMarked ? (commentIn(plain(line)) ?? '') : plain(line);
    if (isMarked && !RIT.test(text)) return line;
    const after = lines[at + 1];
    const next = after?.kind === 'blank' ? lines[at + 2] : after;
    const [[kind, best], second] = ranked({ line, text, before, after, next, sheet });
    // A cue is read as a note, since its place above or inside the song is not known yet.
    const decided =
      kind === line.kind
        ? line
        : reread(line, kind === 'cue' ? asNote(text) : readAs(kind as Overrule, line, tokenize));
    if (kind === 'heading') {
      sheet.headings.add(text);
      sheet.isItalian ||= /^\W?(?:rit|strofa)/i.test(text);
    }
    const doubt = second && best - second[1] <= CLOSE && OVERRULES.find((one) => one === second[0]);
    return doubt ? { ...decided, doubt } : decided;
  }
  return lines.map((line, at) => (before = decide(line, at)));
}
