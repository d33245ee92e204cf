import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { Paper } from '../../model/ranges';

/** In points, as is the margin. */
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
export const PAGE_MARGIN = 40;

export const pageRule = (paper: Paper): string =>
  `@page { size: ${PAPER_SIZES[paper].width}pt ${PAPER_SIZES[paper].height}pt; margin: ${PAGE_MARGIN}pt }`;

export type Printable = { title: string; html: string; paper: Paper };

/** The encodings that older files are in, by their alphabets. */
const ENCODINGS = {
  Western: 'windows-1252',
  'Central European': 'windows-1250',
  Cyrillic: 'windows-1251',
};
export type Alphabet = keyof typeof ENCODINGS;
export const ALPHABETS = Object.keys(ENCODINGS) as Alphabet[];

export type PickedText = {
  name: string;
  /** Null, without reading, if the file is over the limit. It is Unicode unless an alphabet is given. */
  read: (alphabet?: Alphabet) => Promise<string | null>;
  isUnicode: () => Promise<boolean>;
};

function isUnicode(bytes: Uint8Array): boolean {
  try {
    new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return true;
  } catch {
    return !!getBOMEncoding(bytes);
  }
}

export function pickedText(
  name: string,
  file: Pick<Blob, 'size' | 'arrayBuffer'>,
  maxBytes: number,
): PickedText {
  return {
    name,
    read: async (alphabet) =>
      file.size > maxBytes
        ? null
        : legacyHookDecode(await file.arrayBuffer(), alphabet && ENCODINGS[alphabet]),
    isUnicode: async () => isUnicode(new Uint8Array(await file.arrayBuffer())),
  };
}
