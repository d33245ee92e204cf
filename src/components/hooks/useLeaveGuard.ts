import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeUnload } from '../../lib/device/history';

/** While there is unsaved work, Back calls `ask` instead, and a browser asks before it reloads. */
export function useLeaveGuard(isUnsaved: boolean, ask: () => void): void {
  usePreventRemove(isUnsaved, ask);
  useEffect(() => (isUnsaved ? askBeforeUnload() : undefined), [isUnsaved]);
}
