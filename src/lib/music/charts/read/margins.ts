import { detailOf } from './details';
import {
  asAside,
  asNote,
  hasChords,
  isOnlyWords,
  plain,
  reread,
  type LineContent,
  type SheetLine,
} from './sheetLine';

// The text round a song, which is not sung: its title, and the notes above and below it.

const MAX_TITLE_LENGTH = 60;
const MAX_LICENCE_LINES = 8;
/** A capital "By" is part of a title, unless a bracket or "Chords" comes before it. */
const CREDITED = /^(.+)(?:(?: (?:[Cc]hords|CHORDS|[Tt]abs?)| ?[-,]) [Bb][Yy]| \([Bb]y| by) (.+)$/;
/** So "Stand by Me" and "Down by the River" have no artist. */
const NO_ARTIST = /^(?:\p{Ll}|(?:Me|You|Us|Night)$|(?:My|Your) )/u;
const SHEET_WORD = / (?:(?:guitar|ukulele) )?(?:chords|tabs?)$/i;
const CREDIT = /\bccli\b|©|^\(c\)|^copyright\b|https?:|\bwww\.|\w@\w+\./i;
const FAREWELL = /^(?:have fun|enjoy|good luck|cheers|thanks)\b\W*\w?$/i;
const GUITAR_TALK = /\b(?:(?<!da |il |a )capo|chords|tabs?|tabbed|transcribed|tuning|strumming)\b/i;

/** Whether words would be taken for a note, if they stood below the song. */
export const mayBeUnsung = (text: string): boolean =>
  [CREDIT, FAREWELL, GUITAR_TALK].some((pattern) => pattern.test(text));

/** Words with no chords, which neither the player nor a directive has said are sung. */
const isLoose = (lines: SheetLine[], at: number): boolean =>
  !!lines[at]?.tokens && isOnlyWords(lines[at]) && !lines[at].overrule && !lines[at - 1]?.sungBeats;

const isOfSong = (line: SheetLine, at: number, lines: SheetLine[]): boolean =>
  !!line.heading ||
  line.kind === 'tab' ||
  hasChords(line) ||
  (line.kind === 'words' && !isLoose(lines, at));

function readTitle(text: string): LineContent {
  const [, name = '', credit = ''] = CREDITED.exec(text) ?? [];
  const isCredited = name && !NO_ARTIST.test(credit) && credit !== name;
  const title = (isCredited ? name : text).replace(SHEET_WORD, '').replace(/^"(.+)"$/, '$1');
  const artist = credit.includes('(') ? credit : credit.replace(/\)$/, '');
  return {
    kind: 'title',
    details: [['title', title], ...(isCredited ? [['artist', artist] as ['artist', string]] : [])],
  };
}

/** A song has one title: the player's choice, or else the first. Any other is a note. */
function withOneTitle(lines: SheetLine[]): SheetLine[] {
  const titled = lines.filter((line) => detailOf(line, 'title'));
  const chosen = titled.find(({ overrule }) => overrule) ?? titled[0];
  return lines.map((line) => {
    const title = detailOf(line, 'title');
    if (!title) return line;
    if (line === chosen) return line.overrule ? { ...line, ...readTitle(title) } : line;
    return title === detailOf(chosen, 'title') ? line : reread(line, asAside(title));
  });
}

/** With no chords anywhere, four lines together are a verse, and so are two that lead to a chorus. */
function verseAbove(lines: SheetLine[], first: number): number {
  if (!lines[first].heading || lines.some((line) => hasChords(line) || line.kind === 'tab'))
    return -1;
  const run = /chorus|refrain/i.test(lines[first].text) ? [0, 1] : [0, 1, 2, 3];
  return lines.findIndex((_, at) => at < first && run.every((next) => isLoose(lines, at + next)));
}

/** Text above the song is its title and notes, but for the start of a first verse. */
function markOpening(lines: SheetLine[], takesTitle: boolean): SheetLine[] {
  const first = lines.findIndex(isOfSong);
  if (first < 0) return lines;
  let start = first;
  while (!lines[first].heading && isLoose(lines, start - 1)) start--;
  const top = lines.findIndex(
    ({ kind, text }) => kind !== 'blank' && kind !== 'leftOut' && !text.startsWith('#'),
  );
  const isSungNext = lines[first].kind === 'words' && start < first;
  const isVerse = isSungNext && start > top && lines[start - 1].kind === 'blank';
  const verse = verseAbove(lines, first);
  const end = verse >= 0 ? verse : isVerse ? start : first;

  const topText = plain(lines[top]);
  const title = readTitle(topText.slice(0, 2 * MAX_TITLE_LENGTH + 1));
  const hasTitle =
    takesTitle &&
    top < end &&
    isLoose(lines, top) &&
    topText.length <= 2 * MAX_TITLE_LENGTH &&
    title.details![0][1].length <= MAX_TITLE_LENGTH &&
    ![CREDIT, /^by |^\(.*\)$|: |\[/].some((pattern) => pattern.test(topText)) &&
    !lines.some((line) => detailOf(line, 'title'));
  const takesArtist = hasTitle && !lines.some((line) => detailOf(line, 'artist'));

  return lines.map((line, at) => {
    if (at >= end || !isLoose(lines, at)) return line;
    // Text that runs straight into the words may be their first line.
    const doubt = isSungNext && at >= start ? 'words' : line.doubt;
    if (hasTitle && at === top) return { ...reread(line, title), doubt };
    const text = plain(line);
    // OnSong has the artist between the title and the details.
    const isOnSong = /^(?:key|tempo|time):/i.test(lines[at + 1].text) && !text.includes(':');
    const isArtist =
      takesArtist &&
      at === top + 1 &&
      title.details!.length === 1 &&
      (isOnSong || /^by /i.test(text));
    if (isArtist)
      return reread(line, { kind: 'detail', details: [['artist', text.replace(/^by /i, '')]] });
    return { ...reread(line, asNote(text)), doubt };
  });
}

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

/** Credits and sign-offs below the song are notes, with all that follows them. */
function markClosing(lines: SheetLine[]): SheetLine[] {
  const last = lines.findLastIndex(isOfSong);
  const isText = (at: number): boolean =>
    isLoose(lines, at) || (lines[at].kind === 'note' && !/^\s*[{#]/.test(lines[at].text));
  const start = lines.findIndex((line, at) => {
    if (last < 0 || at <= last || !isText(at)) return false;
    const isApart = lines[at - 1].kind === 'blank' || lines[at - 1].kind === 'leftOut';
    const isListed = line.kind === 'note' && /[:=]|[\dx]{6}/.test(line.text);
    return CREDIT.test(plain(line)) || (isApart && (isListed || mayBeUnsung(plain(line))));
  });
  if (start < 0) return lines;
  // A verse may mention chords or a tab too.
  const mayBeSung =
    isLoose(lines, start) &&
    !CREDIT.test(plain(lines[start])) &&
    (isLoose(lines, start + 1) || GUITAR_TALK.test(plain(lines[start])));
  return lines.map((line, at) => {
    if (at < start || !isText(at)) return line;
    const note = reread(line, asAside(plain(line)));
    return at === start && mayBeSung ? { ...note, doubt: 'words' } : note;
  });
}

/** `takesTitle` unless the text joins a song, or is a song's own. */
export const markMargins = (lines: SheetLine[], takesTitle: boolean): SheetLine[] =>
  markClosing(markOpening(markLicence(withOneTitle(lines)), takesTitle));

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
