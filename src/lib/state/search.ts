import { create } from 'zustand';
import type { Listing } from '../model/schema';
import { keepText, lacksText } from '../model/search';
import { inBatches } from '../storage';
import { readTexts } from './data';
import { showToast } from './toast';

/** How the list of songs is searched and sorted, until the app closes. `reads` counts `readForSearch`'s. */
export const useSearch = create(() => ({ text: '', isByName: false, reads: 0 }));

export const searchFor = (text: string): void => useSearch.setState({ text });

/** Reads the words and notes of those that are new or edited since the last time. */
export async function readForSearch(listings: Listing[]): Promise<void> {
  const unread = listings.filter(lacksText);
  if (unread.length === 0) return;
  for (const batch of inBatches(unread)) {
    const texts = await readTexts(batch).catch(() => showToast("Couldn't search the words"));
    batch.forEach((listing, at) => keepText(listing, texts?.[at] ?? ''));
  }
  useSearch.setState(({ reads }) => ({ reads: reads + 1 }));
}
