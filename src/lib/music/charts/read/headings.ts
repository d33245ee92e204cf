import { isMeantAsChord } from './chordLine';
import {
  hasChords,
  type Evidence,
  type Heading,
  type LineContent,
  type SheetLine,
} from './sheetLine';
import type { Tokenizer } from './tokens';
import { isOnlyTuning } from './tuningLine';
import { REPEAT_WORDS, SECTION_WORDS } from './vocabulary';

const ROMAN = 'I{1,3}|I?V|VI{1,3}';
/** "Verse", "VERSE-1", "Verse II" and "1. Strophe". */
const SECTION = new RegExp(
  `^(?:\\d\\. ?)?(?:${SECTION_WORDS})(?:[ -]?\\d+| (?:${ROMAN}))?(?![\\p{L}\\d'’])\\.?`,
  'iu',
);
const NUMBER = new RegExp(` (?:${ROMAN})$|[\\d\\s.:#-]`, 'gi');
const LABEL = /^(?:\[([^[\]]{1,60})\]|([^\s:|[][^:|[]{0,29}):(?![|\d/]))/;
const RECALLED = '([^()[\\]:]{1,30})';
/** Up to three remarks in round brackets, without the `)`, `]` or `:` that closes their line. */
const REMARKS = '((?: \\([^()]*(?:\\([^()]*\\)[^()]*)?(?:\\)[^()[\\]:]*|$)){0,3})';
/** "Repeat the chorus", or "Refrain wiederholen", and then anything in round brackets. */
const AGAIN = new RegExp(
  `^[([]?(?:(?:${REPEAT_WORDS}|back to|to) (?:(?:the|il|el|le|o|het) )?${RECALLED}|${RECALLED} wiederholen)${REMARKS}[)\\]:]?$`,
  'iu',
);
/** With more in brackets, as in "To the bridge (oh yeah)", this is a lyric. */
const SUNG_TO = /^\(?(?:back )?to [^(]*\(/i;
const REPEAT = /^\[repeat ([^[\]]+)\]/i;
/** Where a remark starts, as in "Repeat Chorus and fade" and "Repeat Chorus x2 - softly". */
const REMARK = /(?:,|(?<=[x×]\d|\d[x×]) -| (?:and|&|then|to|until|till|with)) /i;
const COUNT = '(?:[x×] ?\\d+|\\d+(?:[x×]| times)|twice)';
const TIMES = new RegExp(`\\s\\(?${COUNT}\\)?$`, 'i');
/** A count before a remark, or after one in brackets. That of "last line x2" is not the section's. */
const COUNT_BY_REMARK = new RegExp(
  `(?:^|(?<=\\)) )(?:${COUNT}|\\(${COUNT}\\))(?:\\.?$|, | (?=\\(|and |then ))`,
  'i',
);
/** A count that shares its brackets: "(x2, softly)" and "(play 3 times)". */
const COUNT_IN_REMARK = new RegExp(`^\\((?:play )?(${COUNT})(?:\\)$|(?:,| [-–]) )`, 'i');
/** "Chorus x3 - a cappella" and "Chorus (x2, softly)", as a label. */
const COUNT_IN_LABEL = new RegExp(`^([^(]+) \\(?(${COUNT})(?:,| [-–]) ([^()]+)\\)?$`, 'i');
/** "[Repeat Chorus (softly)] x2", which is read with its count inside. */
const COUNT_OUTSIDE = new RegExp(`^(\\[repeat [^[\\]]+\\))\\]( \\(?${COUNT}\\)?)$`, 'i');
const BRACKETED_REMARK = /^\(.*\)$/;
/** Lead sheets letter their sections, and OpenSong does. */
export const SECTION_LETTER = /^(?:\[([A-Z]\d?'?)\]|([A-F]):(?!\S))/;

export const isSectionName = (text: string): boolean => SECTION.test(text);

/** Equal for "Verse 1" and "VERSE 2". */
export const sectionKey = (name: string): string => name.toLowerCase().replace(NUMBER, '') || name;

const timesIn = (count: string): number => Number(/\d+/.exec(count) ?? 2);

export function headingOf(label: string): Heading {
  const times = TIMES.exec(label);
  const name = label.slice(0, times?.index).replace(/:$/, '');
  return times ? { name, times: timesIn(times[0]) } : { name };
}

const recallOf = (label: string): Heading => ({
  ...headingOf(label[0].toUpperCase() + label.slice(1)),
  isAgain: true,
});

/** A heading with the count and the remark that follow it, in either order. */
function withRemark(heading: Heading, written: string): LineContent {
  const after = written.replace(COUNT_IN_REMARK, (whole, times) =>
    whole.endsWith(')') ? times : `${times} (`,
  );
  const count = COUNT_BY_REMARK.exec(after);
  const note = after.replace(COUNT_BY_REMARK, ' ').trim() || undefined;
  const remark = heading.isAgain && note && BRACKETED_REMARK.test(note) ? note : undefined;
  return {
    kind: 'heading',
    heading: { ...heading, ...(count && { times: timesIn(count[0]) }), ...(remark && { remark }) },
    note,
  };
}

function readRecall(text: string, bracketed: string, asksFor?: string): LineContent {
  const [name, ...others] = text.replace(/\.$/, '').split(REMARK);
  const after = `${text.slice(name.length).replace(/^(?:,| -)? |^\.$/, '')}${bracketed}`.trim();
  const recall = withRemark({ ...recallOf(name), asksFor }, after);
  return {
    ...recall,
    // The brackets of `[Repeat Chorus (final)]` may be part of a name, so their cue has to wait.
    note: asksFor === `${headingOf(name).name} ${recall.heading!.remark}` ? undefined : recall.note,
    error: others.some(isSectionName)
      ? 'Only the first of these sections is played again. Give each a line of its own'
      : undefined,
  };
}

/** `[Repeat My bit]` may name any section that has a heading above it. */
export function withRepeatsOfAny(lines: SheetLine[]): SheetLine[] {
  const names = new Map<string | undefined, string>();
  return lines.map((line) => {
    const { heading } = line;
    if (!heading) return line;
    const name = names.get(heading.asksFor?.toLowerCase());
    if (name)
      return { ...line, heading: { ...heading, name, remark: line.note && heading.remark } };
    names.set(heading.name.toLowerCase(), heading.name);
    return heading.remark ? { ...line, note: heading.remark } : line;
  });
}

/** "Solo", "Break" and "Back to the bridge" are also sung. */
const MAY_BE_SUNG: Evidence = { heading: 4, words: 0 };

/** "Rit." is an Italian chorus, and in small letters it more often says to slow down. */
export const RIT = /^\(?rit\.\)?$/;

const STATEMENT: Evidence = { chords: 3, cue: 4 };

/** Any words before a colon may name a section, but seldom a sentence such as "And I said:". */
const labelEvidence = (label: string): Evidence => ({
  heading: 3,
  words: /^\p{Ll}| .* /u.test(label) ? 5 : 1,
});

/** A heading, with whatever follows it on its line. Null if the line only begins like one. */
export function readHeading(
  line: string,
  tokenize: Tokenizer,
  readRest: (text: string) => LineContent,
): LineContent | null {
  const repeated = REPEAT.exec(line)?.[1].trim();
  const asksFor = repeated && headingOf(repeated).name;
  const [, nameLast, nameFirst, bracketedRemark = ''] =
    AGAIN.exec(line.replace(COUNT_OUTSIDE, '$1$2]')) ?? [];
  const again = nameLast ?? nameFirst;
  if (again && isSectionName(again) && !SUNG_TO.test(line))
    return {
      ...readRecall(again, bracketedRemark, asksFor),
      evidence: /^\p{L}/u.test(line) ? MAY_BE_SUNG : undefined,
    };
  const plain = line.replace(/^\(([^()]{1,30})\)$/, (whole, name) =>
    isSectionName(name) ? name : whole,
  );
  const [whole = '', bracketed, beforeColon] = LABEL.exec(plain) ?? SECTION.exec(plain) ?? [];
  const label = (bracketed ?? beforeColon ?? whole).trim();
  // The colon of "(Key: G)" or of a smiley ends no label.
  if (!label || /\([^)]*$/.test(beforeColon ?? '') || /^[^:]* :[DP]$/.test(plain)) return null;
  const isKnown = isSectionName(repeated || label);
  const isChords = tokenize(label).every(
    (token) => token.kind !== 'unread' || isMeantAsChord(token),
  );
  if (!isKnown && (isChords || /^[*^]/.test(label))) return null;

  // `[Repeat last line]` keeps its whole name, unless a section is called "last line".
  const heading = repeated
    ? { ...recallOf(isKnown ? repeated : label), asksFor }
    : headingOf(label);
  const after = plain.slice(whole.length).trim();
  if (RIT.test(line)) return { kind: 'heading', heading, evidence: { heading: 3, cue: 4 } };
  const counted = !after && isKnown && !repeated && COUNT_IN_LABEL.exec(label);
  if (counted && !isSectionName(counted[3])) {
    const [, name, count, said] = counted;
    const note = `(${said})`;
    return { kind: 'heading', heading: { name, times: timesIn(count), remark: note }, note };
  }
  if (!after) {
    const evidence = isKnown
      ? /^\p{L}+$/u.test(line)
        ? MAY_BE_SUNG
        : undefined
      : labelEvidence(label);
    return { kind: 'heading', heading, evidence: bracketed ? undefined : evidence };
  }
  const rest = readRest(after);
  const [first, ...others] = rest.tokens ?? [];
  if (first?.kind === 'times' && rest.kind === 'chords')
    return {
      ...rest,
      kind: 'heading',
      heading: { ...heading, times: first.count },
      tokens: others,
      evidence: undefined,
      isBare: false,
    };
  if (rest.kind === 'chords' && (isKnown || !after.includes('['))) {
    // "Original: F#m" gives a key, and six bare notes may be a tuning.
    const isStated = !isKnown && !bracketed && (rest.tokens!.length === 1 || isOnlyTuning(after));
    return { ...rest, heading, isBare: false, evidence: isStated ? STATEMENT : undefined };
  }
  // Words that merely begin like a heading: "Break my heart", "He said: [G]go".
  const remarked = withRemark(heading, after);
  const isRemark = remarked.note
    ? BRACKETED_REMARK.test(remarked.note)
    : !!bracketed || after[0] === '(';
  const isHeading = isKnown ? bracketed || beforeColon || isRemark : repeated && isRemark;
  if (!isHeading) return null;
  const isSung = rest.kind === 'words' && !isRemark && (!bracketed || hasChords(rest));
  return isSung ? { ...rest, heading, evidence: undefined } : remarked;
}
