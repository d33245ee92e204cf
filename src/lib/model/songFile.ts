import { MAX_TEXT_LENGTH } from '../music';
import { isBackup } from './backup/format';

/** `title` comes from the file's name, for a sheet that has none. */
export type SongFile = { title: string; text: string };

export const MAX_SONG_BYTES = MAX_TEXT_LENGTH;

/** Why a file cannot hold a chord sheet, if that is plain before it is read. Null text is too large. */
export function songFileFault(text: string | null): string | null {
  if (text === null) return `This file is over the limit of ${MAX_SONG_BYTES / 1000} KB for a song`;
  if (isBackup(text)) return 'This is a backup. Restore it in Settings';
  return /^(%PDF|\{\\rtf)|\0/.test(text)
    ? 'This is not plain text. Save it as UTF-8 text, or copy its chords and paste them'
    : null;
}
