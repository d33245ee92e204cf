import { getDocumentAsync } from 'expo-document-picker';
import { pickedText, type PickedText, type Printable } from './shared';

const FRAME_ID = 'printed';
/** Long enough for a browser to ask where a download should go. */
const LINK_MS = 60_000;

/** expo-print would print the app itself, so the page goes in a frame, which stays until the next. */
export async function print({ html }: Printable): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow!.print();
}

export const printTakesPaper = true;
export const sharePdf = null;
export const saveToFolder = null;

export async function shareText(name: string, text: string, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_MS);
}

export async function forgetSharedFiles(): Promise<void> {}

export async function pickTexts(maxBytes: number, count: 'one' | 'many'): Promise<PickedText[]> {
  const { assets } = await getDocumentAsync({ multiple: count === 'many', base64: false });
  return (assets ?? []).map(({ name, uri, file }) => {
    URL.revokeObjectURL(uri);
    return pickedText(name, file!, maxBytes);
  });
}
