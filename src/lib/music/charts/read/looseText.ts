import { hasChords, isOnlyWords, type SheetLine } from './sheetLine';
import { PAGE_WORDS } from './vocabulary';

// What tells a song's own lines from the text round it.

export const CREDIT = /\bccli\b|©|^\(c\)|^copyright\b|https?:|\bwww\.|\w@\w+\./i;
export const PAGE_TALK = new RegExp(`\\b(?:${PAGE_WORDS})\\b`, 'i');

/** A line that is only a web page's word, such as "Print". */
export const isMenu = (text = ''): boolean => PAGE_TALK.exec(text)?.[0] === text;

/** The line that opens our own ChordPro. */
export const isOurMark = ({ text }: SheetLine): boolean =>
  text.startsWith('{x_guitar_chord_finder');

/** Words with no chords, which neither the player nor a directive has said are sung. */
export const isLoose = (lines: SheetLine[], at: number): boolean =>
  !!lines[at]?.tokens && isOnlyWords(lines[at]) && !lines[at].overrule && !lines[at - 1]?.sungBeats;

export const isOfSong = (line: SheetLine, at: number, lines: SheetLine[]): boolean =>
  !!line.heading ||
  line.kind === 'tab' ||
  hasChords(line) ||
  (line.kind === 'words' && !isLoose(lines, at));
