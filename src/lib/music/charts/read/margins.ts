import { detailOf } from './details';
import { CREDIT, isLoose, isMenu, isOfSong, isOurMark, PAGE_TALK } from './looseText';
import { markOpening, withOneTitle } from './opening';
import { asAside, isOnlyWords, plain, reread, type SheetLine } from './sheetLine';

// The text round a song, which is not sung: its title, and the notes above and below it.

const MAX_LICENCE_LINES = 8;
const FAREWELL = /^(?:have fun|enjoy|good luck|cheers|thanks)\b\W*\w?$/i;
const GUITAR_TALK = /\b(?:(?<!da |il |a )capo|chords|tabs?|tabbed|transcribed|tuning|strumming)\b/i;

const isSignOff = (text: string): boolean =>
  [CREDIT, FAREWELL, GUITAR_TALK].some((pattern) => pattern.test(text));

/** Whether words would be taken for a note, if they stood below the song. */
export const mayBeUnsung = (text: string): boolean => isSignOff(text) || PAGE_TALK.test(text);

/**
 * A text with no chords, headings or tablature has no title or notes: every line is sung. Marking
 * one of its lines as words does not change that.
 */
const hasMargins = (lines: SheetLine[]): boolean =>
  lines.some((line, at) => isOfSong(line, at, lines) && !(line.overrule && isOnlyWords(line)));

const isBreak = ({ kind }: SheetLine): boolean => kind === 'blank' || kind === 'leftOut';

/** A footer's names may look like chords, as "A. Writer | B. Writer" does. */
function markLicence(lines: SheetLine[]): SheetLine[] {
  const start = lines.findLastIndex(
    (line, at) => /^ccli song/i.test(plain(line)) && !lines[at - 1]?.sungBeats,
  );
  const end = lines.findIndex((line, at) => at > start && /^ccli licen/i.test(plain(line)));
  const footer = start < 0 ? [] : lines.slice(start, end + 1);
  if (
    footer.length === 0 ||
    footer.length > MAX_LICENCE_LINES ||
    footer.some(({ heading, overrule }) => heading || overrule)
  )
    return lines;
  return lines.map((line) =>
    footer.includes(line) && line.text ? reread(line, asAside(plain(line))) : line,
  );
}

/**
 * Whether over a third of the lines, from here to the next blank one or rule, are a web page's own.
 * A lyric may say "print" or "sign up" once, so it takes two such words, or a line with nothing else.
 */
function isFooter(lines: SheetLine[], start: number): boolean {
  let end = start;
  while (lines[end] && !isBreak(lines[end])) end++;
  const talk = lines
    .slice(start, end)
    .map(plain)
    .filter((text) => PAGE_TALK.test(text));
  const isSure =
    talk.length > 1 || talk.some((text) => isMenu(text) || text.split(PAGE_TALK).length > 2);
  return isSure && 3 * talk.length > end - start;
}

/** Text that stands apart from a last, repeated heading may not be its words. */
function withStrayInDoubt(lines: SheetLine[], last: number): SheetLine[] {
  const { heading, text } = lines[last];
  const own = lines.findIndex((line) => line.text === text);
  const next = lines.findIndex((line, at) => at > last && line.kind !== 'blank');
  const isRepeated = heading && !text.includes('{') && own < last && lines[own + 1].text;
  return isRepeated && next > last + 1 && isLoose(lines, next)
    ? lines.with(next, { ...lines[next], doubt: 'note' })
    : lines;
}

/** Credits, sign-offs and a page's footer below the song are notes, with all that follows them. */
function markClosing(lines: SheetLine[]): SheetLine[] {
  const last = lines.findLastIndex(isOfSong);
  const isText = (at: number): boolean =>
    isLoose(lines, at) || (lines[at].kind === 'note' && !/^\s*[{#]/.test(lines[at].text));
  const isOurs = lines.some(isOurMark);
  const start = lines.findIndex((line, at) => {
    if (at <= last || !isText(at)) return false;
    const isApart = isBreak(lines[at - 1]);
    const isListed = line.kind === 'note' && /[:=]|[\dx]{6}/.test(line.text);
    const text = plain(line);
    if (line.overrule) return isApart;
    return (
      CREDIT.test(text) ||
      (isApart && (isListed || isSignOff(text) || (!isOurs && isFooter(lines, at))))
    );
  });
  if (start < 0) return withStrayInDoubt(lines, last);
  // A verse may mention chords or a tab too.
  const mayBeSung =
    isLoose(lines, start) &&
    !CREDIT.test(plain(lines[start])) &&
    (isLoose(lines, start + 1) || GUITAR_TALK.test(plain(lines[start])) || isFooter(lines, start));
  const isGuess = (at: number): boolean => at >= start && isText(at) && !lines[at].overrule;
  const doubted = mayBeSung || lines[start].overrule ? lines.findIndex((_, at) => isGuess(at)) : -1;
  return lines.map((line, at) => {
    if (!isGuess(at)) return line;
    const note = reread(line, asAside(plain(line)));
    return at === doubted ? { ...note, doubt: 'words' } : note;
  });
}

/** `takesTitle` unless the text joins a song, or is a song's own. */
export function markMargins(
  sorted: SheetLine[],
  takesTitle: boolean,
  joinsSong: boolean,
): SheetLine[] {
  const lines = markLicence(withOneTitle(sorted));
  return hasMargins(lines) ? markClosing(markOpening(lines, takesTitle, joinsSong)) : lines;
}

/** Text above the song is its notes, and inside it is a cue. `isInside` if the text goes on from a song. */
export function withoutNotes(
  lines: SheetLine[],
  isInside: boolean,
  isInserted = false,
): { lines: SheetLine[]; notes: string } {
  const first = lines.findIndex(
    ({ kind, heading, tokens }) => heading || tokens || kind === 'tab' || kind === 'cue',
  );
  const start = isInserted ? 0 : first >= 0 ? first : isInside ? 0 : lines.length;
  const notes: string[] = [];
  const kept = lines.map((line, at): SheetLine => {
    // A song's key is found from its chords, so a stated one is kept as text.
    const key = detailOf(line, 'key');
    const note = line.note ?? (key && `Key: ${key}`);
    if (!note) return line;
    if (at >= start && !line.isAside)
      return { ...line, note, kind: line.kind === 'note' ? 'cue' : line.kind };
    notes.push(note.trim());
    return { ...line, note: undefined };
  });
  return { lines: kept, notes: notes.filter(Boolean).join('\n') };
}
