import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Paper } from '../../model/ranges';

/** In points, as is the margin. */
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
export const PAGE_MARGIN = 40;

export const pageRule = (paper: Paper): string =>
  `@page { size: ${PAPER_SIZES[paper].width}pt ${PAPER_SIZES[paper].height}pt; margin: ${PAGE_MARGIN}pt }`;

export type Printable = { title: string; html: string; paper: Paper };

/** `read` gives null, without reading, if the file is over the limit. */
export type PickedText = { name: string; read: () => Promise<string | null> };

export function pickedText(
  name: string,
  file: Pick<Blob, 'size' | 'arrayBuffer'>,
  maxBytes: number,
): PickedText {
  return {
    name,
    read: async () => (file.size > maxBytes ? null : legacyHookDecode(await file.arrayBuffer())),
  };
}
