import type { ReactElement } from 'react';
import { useAfterPaint } from '../../../components/hooks/useAfterPaint';

type Props = { isBehind: boolean; children: ReactElement };

/** While it is behind a dialog, it changes a frame late, so that the dialog answers a tap first. */
export function Behind({ isBehind, children }: Props): ReactElement {
  const painted = useAfterPaint(isBehind ? children : null);
  return (isBehind && painted) || children;
}
