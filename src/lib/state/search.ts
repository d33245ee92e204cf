import { create } from 'zustand';
import type { Listing } from '../model/schema';
import { keepText, lacksText } from '../model/search';
import { inBatches } from '../storage';
import { readTexts } from './data';
import { showToast } from './toast';

/** Each call to the database has a wait of its own, but a larger batch would hold up a key or a scroll. */
const TEXTS_AT_ONCE = 125;

/** How the list of songs is searched and sorted, until the app closes. `reads` counts `readForSearch`'s. */
export const useSearch = create(() => ({ text: '', isByName: false, reads: 0 }));

export const searchFor = (text: string): void => useSearch.setState({ text });

/** Reads the words and notes of those that are new or edited since the last time. */
export async function readForSearch(listings: Listing[]): Promise<void> {
  const unread = listings.filter(lacksText);
  if (unread.length === 0) return;
  for (const some of inBatches(unread, TEXTS_AT_ONCE)) {
    // Another call may be reading the same songs.
    const batch = some.filter(lacksText);
    if (batch.length === 0) continue;
    const texts = await readTexts(batch).catch(() => showToast("Couldn't search the words"));
    batch.forEach((listing, at) => keepText(listing, texts?.[at] ?? ''));
  }
  useSearch.setState(({ reads }) => ({ reads: reads + 1 }));
}
