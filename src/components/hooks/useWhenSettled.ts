import { useEffect } from 'react';

/** Long enough for a screen to be drawn, and too short for the player to have aimed a tap. */
const SETTLE_MS = 300;

/** Does `work` just after the screen appears, so that a later tap or key need not wait for it. */
export function useWhenSettled(work: () => unknown): void {
  useEffect(() => {
    const timer = setTimeout(work, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [work]);
}
