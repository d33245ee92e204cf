import { useEffect, useState, type ReactElement } from 'react';
import { askToKeepData } from '../../lib/device/browser';
import { space } from '../../lib/theme';
import { Text } from '../text/Text';

/** Asks a browser to keep the data, and says so if it will not. Firefox asks the player, so it is not done at launch. */
export function KeepWarning(): ReactElement | null {
  const [isKept, setIsKept] = useState(true);
  useEffect(() => void askToKeepData().then(setIsKept), []);
  return isKept ? null : (
    <Text variant="caption" tone="capo" style={{ paddingBottom: space.m }}>
      This browser may clear your songs if it runs short of room, or if you stay away for a week.
      Add the app to your home screen, and keep a backup.
    </Text>
  );
}
