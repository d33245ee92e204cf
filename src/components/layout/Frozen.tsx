import { memo, type ReactNode } from 'react';

/** While `isFrozen`, it keeps showing its last children and does not redraw. */
export const Frozen = memo(
  function Frozen({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, { isFrozen }) => isFrozen,
);
