import { useState } from 'react';
import { afterPaint } from '../../lib/device/afterPaint';
import { showToast } from '../../lib/state/toast';

/** Button props for work that takes a while. It runs once at a time, and `failure` says if it fails. */
export function useTask(
  work: () => unknown,
  failure: string,
): { busy: boolean; onPress: () => void } {
  const [busy, setBusy] = useState(false);
  async function onPress(): Promise<void> {
    if (busy) return;
    setBusy(true);
    // The spinner is drawn first, since the work may hold the JavaScript thread.
    await afterPaint();
    try {
      await work();
    } catch {
      showToast(failure);
    }
    setBusy(false);
  }
  return { busy, onPress };
}
