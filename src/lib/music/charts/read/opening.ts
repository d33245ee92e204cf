import { detailOf } from './details';
import { CREDIT, isLoose, isMenu, isOfSong, PAGE_TALK } from './looseText';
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

// The text above a song: its title, its artist and its notes.

const MAX_TITLE_LENGTH = 60;
/** A capital "By" is part of a title, unless a bracket or "Chords" comes before it. */
const CREDITED = /^(.+)(?:(?: (?:[Cc]hords|CHORDS|[Tt]abs?)| ?[-,]) [Bb][Yy]| \([Bb]y| by) (.+)$/;
/** So "Stand by Me" and "Down by the River" have no artist. */
const NO_ARTIST = /^(?:\p{Ll}|(?:Me|You|Us|Night)$|(?:My|Your) )/u;
const SHEET_WORD = / (?:(?:guitar|ukulele) )?(?:chords|tabs?)$/i;
/** A web page names its sheet so, below its menus. */
const PAGE_TITLE = /\S (?:chords|tabs?) by \S/i;
/** The headings that seldom open a song. */
const LATER_PART = /chorus|refrain|bridge|outro|\b[2-9]\b/i;

const isChordless = (lines: SheetLine[]): boolean =>
  !lines.some((line) => hasChords(line) || (line.kind === 'tab' && !line.overrule));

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
export function withOneTitle(lines: SheetLine[]): SheetLine[] {
  const titled = lines.filter((line) => detailOf(line, 'title'));
  const chosen = titled.find(({ overrule }) => overrule) ?? titled[0];
  return lines.map((line) => {
    const title = detailOf(line, 'title');
    if (!title) return line;
    if (line === chosen) return line.overrule ? { ...line, ...readTitle(title) } : line;
    return title === detailOf(chosen, 'title') ? line : reread(line, asAside(title));
  });
}

/** With no chords anywhere, four lines together are a verse, and so are two that lead to a later part. */
function verseAbove(lines: SheetLine[], first: number): number {
  if (!isChordless(lines)) return -1;
  const heading = lines.find((line) => line.heading);
  const run = heading && LATER_PART.test(heading.text) ? [0, 1] : [0, 1, 2, 3];
  const isWords = (at: number): boolean => !!lines[at]?.tokens && isOnlyWords(lines[at]);
  return lines.findIndex((_, at) => at < first && run.every((next) => isWords(at + next)));
}

/** The first line that may be a title. A web page has its menus above that. */
function topOf(lines: SheetLine[], first: number): number {
  const above = lines.slice(0, first).map(plain);
  const named = above.findIndex((text) => PAGE_TITLE.test(text));
  if (named > 0 && above.slice(0, named).some((text) => PAGE_TALK.test(text))) return named;
  return lines.findIndex(
    ({ kind, text }, at) =>
      kind !== 'blank' && kind !== 'leftOut' && !text.startsWith('#') && !isMenu(above[at]),
  );
}

/** Whether the text is a whole sheet: it has details, or notes or a title apart from its music. */
function hasHeader(lines: SheetLine[], first: number): boolean {
  const above = lines.slice(0, first).filter(({ text, overrule }) => text && !overrule);
  const isApart = !!lines[first].heading || lines[first - 1]?.kind === 'blank';
  return (
    above.some(({ kind, details }) => details || (isApart && kind === 'note')) ||
    (above.length === 1 && !!lines[first].heading && lines[first - 1].kind === 'blank')
  );
}

/** Text that joins a song stays above its music: as words if it runs on into words, or else as a cue. */
function markLeadIn(lines: SheetLine[], first: number): SheetLine[] {
  const isSung = (at: number): boolean => lines[at]?.kind === 'words';
  return lines.map((line, at) => {
    const isRemark = line.kind === 'note' && !line.isAside && !line.note!.includes(':');
    if (at < first && isRemark) return { ...line, kind: 'cue' };
    if (at >= first || !isLoose(lines, at)) return line;
    return isSung(at - 1) || isSung(at + 1)
      ? { ...line, doubt: lines[first].overrule ? line.doubt : 'cue' }
      : { ...reread(line, { kind: 'cue', note: plain(line) }), doubt: 'words' };
  });
}

/** Text above the song is its title and notes, but for the start of a first verse. */
export function markOpening(
  lines: SheetLine[],
  takesTitle: boolean,
  joinsSong: boolean,
): SheetLine[] {
  const first = lines.findIndex(isOfSong);
  if (joinsSong && !hasHeader(lines, first)) return markLeadIn(lines, first);
  let start = first;
  while (!lines[first].heading && isLoose(lines, start - 1)) start--;
  const top = topOf(lines, first);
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
  const hasNoChords = isChordless(lines);

  return lines.map((line, at) => {
    if (at >= end || !isLoose(lines, at)) return line;
    // Text that runs straight into the words may be their first line, and so may a stanza.
    const isStanza = hasNoChords && (isLoose(lines, at - 1) || isLoose(lines, at + 1));
    const doubt = isStanza || (isSungNext && at >= start) ? 'words' : line.doubt;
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
