import { memo, type ReactNode } from 'react';

/** While it `isFrozen` it goes on showing what it did, and costs nothing to draw. */
export const Frozen = memo(
  function Frozen({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, { isFrozen }) => isFrozen,
);
