import { isMeantAsChord } from './chordLine';
import { hasChords, type Heading, type LineContent } from './sheetLine';
import type { Tokenizer } from './tokens';

const SECTION_WORDS = [
  'intro|verse|chorus|pre[- ]?chorus|post[- ]?chorus|bridge|outro|solo|interlude|instrumental',
  'refrain|ending|coda|tag|break|riff|turnaround|hook',
  'strophe|sloka|refrén|strofa|ritornello|rit|couplet|estribillo|coro|refrão',
].join('|');
const SECTION = new RegExp(`^(?:${SECTION_WORDS})(?: ?\\d+)?(?![\\p{L}\\d'’])\\.?`, 'iu');
const LABEL = /^(?:\[([^[\]]{1,60})\]|([^\s:|[][^:|[]{0,29}):(?![|\d/]))/;
const AGAIN = /^[([]?(?:repeat|back to|to) (?:the )?([^()[\]:]{1,30})[)\]:]?$/i;
const TIMES = /\s\(?(?:[x×] ?(\d+)|(\d+)[x×])\)?$/i;
/** Lead sheets letter their sections, and OpenSong does. */
export const SECTION_LETTER = /^(?:\[([A-Z]\d?'?)\]|([A-F]):(?!\S))/;

export const isSectionName = (text: string): boolean => SECTION.test(text);

/** Equal for "Verse 1" and "VERSE 2". */
export const sectionKey = (name: string): string =>
  name.toLowerCase().replace(/[\d\s.:#-]/g, '') || name;

export function headingOf(label: string): Heading {
  const times = TIMES.exec(label);
  const name = label.slice(0, times?.index).replace(/:$/, '');
  return times ? { name, times: Number(times[1] ?? times[2]) } : { name };
}

/** A heading, with whatever follows it on its line. Null if the line only begins like one. */
export function readHeading(
  line: string,
  tokenize: Tokenizer,
  readRest: (text: string) => LineContent,
): LineContent | null {
  const again = AGAIN.exec(line)?.[1];
  if (again && isSectionName(again))
    return { kind: 'heading', heading: headingOf(again[0].toUpperCase() + again.slice(1)) };
  const plain = line.replace(/^\(([^()]{1,30})\)$/, (whole, name) =>
    isSectionName(name) ? name : whole,
  );
  const [whole = '', bracketed, beforeColon] = LABEL.exec(plain) ?? SECTION.exec(plain) ?? [];
  const label = (bracketed ?? beforeColon ?? whole).trim();
  if (!label) return null;
  const isKnown = isSectionName(label);
  const isChords = tokenize(label).every(
    (token) => token.kind !== 'unread' || isMeantAsChord(token),
  );
  if (!isKnown && (isChords || /^[*^]/.test(label))) return null;

  const heading = headingOf(label);
  const after = plain.slice(whole.length).trim();
  if (!after) return { kind: 'heading', heading, isDoubtful: !isKnown && !bracketed };
  const rest = readRest(after);
  const [first, ...others] = rest.tokens ?? [];
  if (first?.kind === 'times' && rest.kind === 'chords')
    return {
      ...rest,
      kind: 'heading',
      heading: { ...heading, times: first.count },
      tokens: others,
      isBare: false,
    };
  if (rest.kind === 'chords' && (isKnown || !after.includes('[')))
    return { ...rest, heading, isBare: false, isDoubtful: false };
  // Words that merely begin like a heading: "Break my heart", "He said: [G]go".
  const isRemark = /^\(.*\)$/.test(after);
  if (!isKnown || (!bracketed && !beforeColon && !isRemark)) return null;
  const isSung = rest.kind === 'words' && !isRemark && (!bracketed || hasChords(rest));
  return isSung ? { ...rest, heading } : { kind: 'heading', heading, note: after };
}
