import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN, PAPER_SIZES, readPicked, type PickedText, type Printable } from './shared';

// The phone's printing, sharing and file picker. index.web.ts is a browser's.

const outbox = (): Directory => new Directory(Paths.cache, 'shared');

function outgoing(name: string): File {
  outbox().create({ idempotent: true });
  return new File(outbox(), name);
}

function layoutOf({ html, paper }: Printable): FilePrintOptions {
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  // iOS takes its margins from here, and Android from the page, which it would scale by the font size.
  return { html, ...PAPER_SIZES[paper], margins, textZoom: 100 };
}

export async function print(page: Printable): Promise<void> {
  await printAsync(layoutOf(page)).catch((error) => {
    // iOS reports Cancel as a failure.
    if (error?.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Null where only the print dialog can make a PDF. */
export const sharePdf: ((name: string, page: Printable) => Promise<void>) | null = async (
  name,
  page,
) => {
  const { uri } = await printToFileAsync(layoutOf(page));
  const file = outgoing(name);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
};

export async function shareText(name: string, text: string, mimeType: string): Promise<void> {
  const file = outgoing(name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** For launch, since another app may read a file long after it was shared. */
export async function forgetSharedFiles(): Promise<void> {
  if (outbox().exists) outbox().delete();
}

/** Any type can be picked, as phones know none for ChordPro. Null if the player cancels. */
export async function pickText(maxBytes: number): Promise<PickedText | null> {
  const picked = (await getDocumentAsync()).assets?.at(0);
  if (!picked) return null;
  const copy = new File(picked.uri);
  return readPicked(picked.name, copy, maxBytes).finally(() => copy.delete());
}
