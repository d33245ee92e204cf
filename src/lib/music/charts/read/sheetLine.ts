import type { ChartToken } from './tokens';

export type DetailName = 'title' | 'key' | 'capo' | 'tempo' | 'time' | 'tuning' | 'notation';
export type Detail = [name: DetailName, value: string];

/** What a line of a sheet was taken for. Tablature and other programs' blocks are left out. */
export type LineKind =
  'blank' | 'chords' | 'words' | 'heading' | 'detail' | 'note' | 'leftOut' | 'unread';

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
};

/** What a line holds. One line may hold several things, as `Intro: G D (softly)` does. */
export type LineContent = {
  kind: LineKind;
  heading?: Heading;
  tokens?: ChartToken[];
  details?: Detail[];
  note?: string;
  error?: string;
  /** Its chords stand alone, so they may be over the next line's words. */
  isBare?: boolean;
  /** It could as well be words, as `A` or `And I said:` could. The lines around it decide. */
  isDoubtful?: boolean;
  /** The lines that follow belong to a block, until one ends it. */
  block?: 'leftOut' | 'grid' | 'legend' | 'end';
  /** What follows `{define:`. */
  definition?: string;
  /** Semitones from here on. Null takes back the latest. */
  transpose?: number | null;
  /** `{chorus}`, after which a verse goes on. */
  isChorusAgain?: boolean;
  /** The next line is sung whatever it looks like, and its chords have these lengths. */
  sungBeats?: number[];
};

/** Lines count from 1. */
export type SheetLine = LineContent & { number: number; text: string };

export const hasChords = ({ tokens = [] }: LineContent): boolean =>
  tokens.some(({ kind }) => kind === 'chord');

/** A line that is only a row of dashes or stars says nothing. */
export const asNote = (note: string): LineContent =>
  /[^\s\-–—~_*=#]/.test(note) ? { kind: 'note', note } : { kind: 'leftOut' };
