import { create } from 'zustand';
import type { Walk } from '../model/backup/format';

/** Work holds the thread for no longer than this before the screen may draw. */
const SLICE_MS = 100;

/** Long work on all the data. `share` runs from 0 to 1. */
export const useProgress = create<{ label: string | null; share: number }>(() => ({
  label: null,
  share: 0,
}));

export function reportProgress(share: number): void {
  useProgress.setState({ share });
}

export async function withProgress<Result>(
  label: string,
  work: () => Promise<Result>,
): Promise<Result> {
  useProgress.setState({ label, share: 0 });
  try {
    return await work();
  } finally {
    useProgress.setState({ label: null });
  }
}

export const walk: Walk = async (items, work) => {
  const results = [];
  let pausedAt = Date.now();
  for (const item of items) {
    results.push(await work(item));
    if (Date.now() - pausedAt < SLICE_MS) continue;
    reportProgress(results.length / items.length);
    await new Promise((resolve) => setTimeout(resolve));
    pausedAt = Date.now();
  }
  return results;
};
