import { useEffect, useState } from 'react';
import { afterPaint } from '../../lib/device/afterPaint';

/** The value as it was when the screen was last drawn, so that slow work on it comes a frame later. */
export function useAfterPaint<Value>(value: Value): Value | undefined {
  const [painted, setPainted] = useState<{ value: Value }>();
  useEffect(() => {
    let isCurrent = true;
    void afterPaint().then(() => isCurrent && setPainted({ value }));
    return () => void (isCurrent = false);
  }, [value]);
  return painted?.value;
}
