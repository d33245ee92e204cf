/** Joiners and variation selectors are not here, because emoji and some scripts need them. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** No script piles up more accents than this, and composing a tall pile is slow. */
const PILED_MARKS = /(\p{M}{8})\p{M}+/gu;
const JOINERS = /\u200c|\u200d|\ufe0e|\ufe0f/g;

/** A name as it is kept: composed, with single plain spaces, and empty if it shows nothing. */
export function tidyName(typed: string): string {
  const name = typed
    .replace(INVISIBLE, '')
    .replace(PILED_MARKS, '$1')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
  return name.replace(JOINERS, '').trim() ? name : '';
}

/** Equal for names that a reader would call the same. */
export function nameKey(name: string): string {
  return tidyName(tidyName(name).replace(JOINERS, '').normalize('NFKC')).toLowerCase();
}

/** A message if a name is too long. An emoji counts as one character, not as its two halves. */
export function nameLengthFault(name: string, limit: number): string | null {
  const { length } = [...tidyName(name)];
  return length > limit ? `A name can have at most ${limit} characters. This has ${length}.` : null;
}

/** With its ending, still under the 255 bytes that file systems allow. */
const MAX_FILE_CHARACTERS = 60;

/** A name that is safe on any phone or computer, and stays one file in one folder. */
export function fileName(name: string, extension: string): string {
  const plain = tidyName(name.replace(/[<>:"/\\|?*%^`{}[\]\p{Cc}]/gu, ' '));
  const stem = [...plain]
    .slice(0, MAX_FILE_CHARACTERS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  const isReserved = /^(con|prn|aux|nul|com\d|lpt\d|)$/i.test(stem);
  return `${isReserved ? `${stem} song`.trim() : stem}.${extension}`;
}
