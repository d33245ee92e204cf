import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LiveText } from './LiveText';
import { useProgress } from '../../lib/state/progress';
import { layout, space, themedStyles } from '../../lib/theme';

export function Progress(): ReactElement | null {
  const styles = useStyles();
  const { label, share } = useProgress();
  if (!label) return null;
  const percent = Math.round(100 * share);
  return (
    <View style={[layout.stack, styles.progress]}>
      <LiveText role="alert">{`${label}…`}</LiveText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  progress: { paddingVertical: space.l },
  track: { height: 6, backgroundColor: color.divider },
  done: { height: 6, backgroundColor: color.accent },
}));
