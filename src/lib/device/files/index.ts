import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import {
  PAGE_MARGIN,
  pageRule,
  PAPER_SIZES,
  pickedText,
  type PickedText,
  type Printable,
} from './shared';

// The phone's printing, sharing and file picker. index.web.ts is a browser's.

const outbox = (): Directory => new Directory(Paths.cache, 'shared');

function outgoing(name: string): File {
  outbox().create({ idempotent: true });
  return new File(outbox(), name);
}

function layoutOf({ html, paper }: Printable): FilePrintOptions {
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  // Android takes its margins from the page, which it would scale by the font size. iOS takes
  // them from the options, and since 18.2 may add the page's to those.
  return Platform.OS === 'android'
    ? { html: `${html}<style>${pageRule(paper)}</style>`, ...PAPER_SIZES[paper], textZoom: 100 }
    : { html, ...PAPER_SIZES[paper], margins };
}

/** Android's print dialog chooses its own paper. */
export const printTakesPaper = Platform.OS !== 'android';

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

/**
 * Null where the share sheet can save a file, which Android's cannot. Resolves to whether it was
 * saved, as the player may cancel.
 */
export const saveToFolder =
  Platform.OS === 'android'
    ? async (name: string, text: string, mimeType: string): Promise<boolean> => {
        const folder = await Directory.pickDirectoryAsync().catch((error) => {
          if (error?.code !== 'ERR_PICKER_CANCELLED') throw error;
        });
        folder?.createFile(name, mimeType).write(text);
        return !!folder;
      }
    : null;

/** For launch, since another app may read a file long after it was shared. */
export async function forgetSharedFiles(): Promise<void> {
  if (outbox().exists) outbox().delete();
}

/** Any type can be picked, as phones know none for ChordPro. Empty if the player cancels. */
export async function pickTexts(maxBytes: number, count: 'one' | 'many'): Promise<PickedText[]> {
  // Android would copy a file of any size on its main thread. Uncopied, it is the player's own,
  // and so is never deleted. iOS always hands over a temporary copy, which it clears itself.
  const { assets } = await getDocumentAsync({
    multiple: count === 'many',
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ name, uri }) => pickedText(name, new File(uri), maxBytes));
}
