import { create } from 'zustand';

/** What is typed over the list of progressions, until the app closes. */
export const useSearch = create<{ text: string }>(() => ({ text: '' }));

export const searchFor = (text: string): void => useSearch.setState({ text });
