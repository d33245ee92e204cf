import { getDocumentAsync } from 'expo-document-picker';
import { readPicked, type PickedText, type Printable } from './shared';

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

export const sharePdf = null;

export async function shareText(name: string, text: string, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_MS);
}

export async function forgetSharedFiles(): Promise<void> {}

export async function pickText(maxBytes: number): Promise<PickedText | null> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.at(0);
  if (!picked) return null;
  URL.revokeObjectURL(picked.uri);
  return readPicked(picked.name, picked.file!, maxBytes);
}
