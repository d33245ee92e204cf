import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes but always runs the latest code, so that memoised children stay put. */
export function useLatest<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
