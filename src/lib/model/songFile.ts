import { hasDoubt, type ReadSheet } from '../music';
import { counted, dotted, someOf } from '../wording';
import { isBackup } from './backup/format';
import type { Hand } from './hand';
import type { Progression } from './schema';
import { applyEdit } from './song/applyEdit';
import { enterText, readTyped, type Typed } from './song/entry';

export type SongFile = {
  /** From the file's name, for a sheet that has none. */
  title: string;
  text: string;
  /** The song that it was added as, without a preview. Until that is edited, a preview may replace it. */
  added?: Pick<Progression, 'name' | 'updatedAt'>;
};

/** A file may hold many songs, each within the reader's own limit. */
export const MAX_FILE_BYTES = 5_000_000;

/** Why a file cannot hold a chord sheet, if that is plain before it is read. Null text is too large. */
export function songFileFault(text: string | null): string | null {
  if (text === null) return `This file is over the limit of ${MAX_FILE_BYTES / 1e6} MB`;
  if (isBackup(text)) return 'This is a backup. Restore it in Settings';
  return /^(%PDF|\{\\rtf)|\0/.test(text)
    ? 'This is not plain text. Save it as UTF-8 text, or copy its chords and paste them'
    : null;
}

/** What a player should look at in a song that was added without a preview. */
function doubtsOf({ lines, unread, isUnsure, notation }: ReadSheet): string {
  const { length: doubtful } = lines.filter(({ doubt }) => doubt);
  const tokens = unread.map(({ line, token }) => ({
    name: `${token.slice(0, 30)} (line ${line})`,
  }));
  const reading = notation === 'german' ? 'Bb' : 'B';
  return dotted(
    doubtful > 0 && `Unsure of ${counted(doubtful, 'line')}`,
    unread.length > 0 && `Not read: ${someOf(tokens)}`,
    isUnsure && `B could be either note, and was read as ${reading}`,
  );
}

type FileSong = { song: Progression; doubts: string | null; leftOut: number };

/** An empty song with a file's contents, or why it cannot have them. */
export function songFromFile(
  empty: Progression,
  file: SongFile,
  hand: Hand,
): FileSong | { song?: undefined; doubts: string } {
  const typed: Typed = { purpose: { kind: 'append' }, ...file };
  const sheet = readTyped(empty, typed);
  if (!sheet.ok) return { doubts: sheet.error };
  return {
    song: applyEdit(enterText(typed, sheet), empty, hand),
    doubts: hasDoubt(sheet) ? doubtsOf(sheet) : null,
    leftOut: sheet.lines.filter(({ kind }) => kind === 'leftOut').length,
  };
}
