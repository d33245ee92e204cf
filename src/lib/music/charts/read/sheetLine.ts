import type { Playing } from '../chart';
import { squeezed } from './text';
import type { ChartToken } from './tokens';

export type DetailName =
  'title' | 'artist' | 'key' | 'capo' | 'tempo' | 'time' | 'tuning' | 'notation' | 'flow';
export type Detail = [name: DetailName, value: string];

/** What a line of a sheet was taken for. Page layout and other programs' blocks are left out. */
export type LineKind =
  | 'blank'
  | 'chords'
  | 'words'
  | 'heading'
  | 'title'
  | 'detail'
  | 'note'
  | 'cue'
  | 'tab'
  | 'leftOut'
  | 'unread';

/** What the player can say that a line is. */
export const OVERRULES = ['chords', 'words', 'heading', 'cue', 'tab', 'title', 'note'] as const;
export type Overrule = (typeof OVERRULES)[number];

/** Points for each kind that a line may be. */
export type Evidence = Partial<Record<LineKind, number>>;

export type Heading = {
  name: string;
  /** How often the section is played. */
  times?: number;
  /** ChordPro's kind of section, or the name that its `cc` gives, which `[^]` recalls by. */
  memory?: string;
  /** The chords that `cc` gives. */
  remembered?: ChartToken[];
  /** Not in the text, as for the verse that follows the end of a chorus. */
  isUnwritten?: boolean;
  /** It starts a section whatever follows, and takes nothing from an earlier one. */
  isNew?: boolean;
  /** `{chorus}`, which has no lines of its own, so a verse goes on after it. */
  isRecall?: boolean;
  /** Which of the sections with this name is played again, from 1. The latest is -1. */
  again?: number;
  /** It asks for the section again in words, as `Repeat Chorus` does. */
  isAgain?: boolean;
  /** The X of `[Repeat X]`, which may be the name of any section above. */
  asksFor?: string;
  /** How it is played this time: the "(softly)" of `[Repeat X] (softly)`, which is also its first cue. */
  remark?: string;
};

/** What a line holds. One line may hold several things, as `Intro: G D (softly)` does. */
export type LineContent = {
  kind: LineKind;
  heading?: Heading;
  tokens?: ChartToken[];
  details?: Detail[];
  playing?: Partial<Playing>;
  /** Text that is not sung. Inside the song it is a cue, unless it `isAside`. */
  note?: string;
  isAside?: boolean;
  error?: string;
  /** Its chords stand alone, so they may be over the next line's words. */
  isBare?: boolean;
  /** Only where it could be of more than one kind, as `A` or `And I said:` could. */
  evidence?: Evidence;
  /** The lines that follow belong to a block, until one ends it. */
  block?: 'leftOut' | 'tab' | 'grid' | 'text' | 'legend' | 'end';
  /** What follows `{define:`. */
  definition?: string;
  /** Semitones from here on. Null takes back the latest. */
  transpose?: number | null;
  /** The next line is sung whatever it looks like, and its chords have these lengths. */
  sungBeats?: number[];
  /** The top notes of the next chords, with NaN for one that has none. */
  tops?: number[];
  /** The labels of definitions that are not pinned, and of those whose fingers may change. */
  freeShapes?: string[];
  freeFingers?: string[];
  /** Names as they were typed, which the file spells in another way. */
  typedNames?: string[];
};

/** What lines were read as, by their text. */
export type LineMemory = Map<string, LineContent & Pick<SheetLine, 'isSettled'>>;

/** Lines count from 1. */
export type SheetLine = LineContent & {
  number: number;
  text: string;
  /** What else it may well be. */
  doubt?: Overrule;
  /** What the player said that it is. */
  overrule?: Overrule;
  /** The player or another line has said what it is. */
  isSettled?: boolean;
};

export const hasChords = ({ tokens = [] }: LineContent): boolean =>
  tokens.some(({ kind }) => kind === 'chord');

/** A line that is only a row of dashes or stars says nothing. */
export const asNote = (note: string): LineContent =>
  /[^\s\-–—~_*=#]/.test(note) ? { kind: 'note', note } : { kind: 'leftOut' };

/** A note about the song, wherever it stands. */
export const asAside = (note: string): LineContent => ({ ...asNote(note), isAside: true });

export const plain = ({ text }: SheetLine): string => squeezed(text).trim();

export const reread = ({ number, text }: SheetLine, reading: LineContent): SheetLine => ({
  number,
  text,
  ...reading,
});

export const isOnlyWords = (line?: SheetLine): boolean =>
  line?.kind === 'words' && !line.heading && !!line.tokens?.every(({ kind }) => kind === 'words');
