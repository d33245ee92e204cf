import { getDocumentAsync } from 'expo-document-picker';
import { isShielded } from '../../state/shield';
import { pageRule, pickedText, type PickedText, type Printable } from './shared';

const PAGE_ID = 'printed';
/** Long enough for a browser to ask where a download should go. */
const LINK_MS = 60_000;

/** A phone goes on reading the page after `afterprint`, so it stays until the player is back in the app. */
function removeOnReturn(page: HTMLElement): void {
  const listening = new AbortController();
  function remove(event: Event): void {
    // The second half of a double tap on Print comes before the phone has read the page.
    if (event instanceof MouseEvent && isShielded({ x: event.pageX, y: event.pageY })) return;
    page.remove();
    listening.abort();
  }
  for (const action of ['click', 'keydown', 'popstate'])
    addEventListener(action, remove, { capture: true, signal: listening.signal });
}

/**
 * expo-print would print the app itself, and so would a frame in Chrome on a phone. So the page
 * goes into the document, and index.html shows it, and nothing else, to the printer.
 */
export async function print({ html, paper, title }: Printable): Promise<void> {
  const page = Object.assign(document.createElement('div'), { id: PAGE_ID });
  // The shadow keeps its styles from the app, but cannot size the paper.
  page.attachShadow({ mode: 'open' }).innerHTML = html;
  page.innerHTML = `<style>${pageRule(paper)}</style>`;
  document.getElementById(PAGE_ID)?.remove();
  document.body.append(page);
  removeOnReturn(page);
  // A PDF is named after the document.
  const appTitle = document.title;
  addEventListener('afterprint', () => (document.title = appTitle), { once: true });
  document.title = title;
  window.print();
}

export const printTakesPaper = true;
export const sharePdf = null;
export const saveToFolder = null;

/** The share sheet fails with `NotAllowedError` if the player's tap was too long ago. */
export async function shareText(name: string, text: string, type: string): Promise<void> {
  const file = new File([text], name, { type });
  // On an iPhone's Home Screen a download saves nothing.
  if ('standalone' in navigator && navigator.standalone)
    return navigator.share({ files: [file] }).catch((error) => {
      // Cancel is reported as a failure.
      if (error?.name !== 'AbortError') throw error;
    });
  const href = URL.createObjectURL(file);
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
