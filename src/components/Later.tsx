import type { ReactElement } from 'react';
import { useAfterPaint } from './useAfterPaint';

/** Draws each change a frame after the rest of the screen, which matters more. */
export function Later({ children }: { children: ReactElement }): ReactElement {
  return useAfterPaint(children) ?? children;
}
