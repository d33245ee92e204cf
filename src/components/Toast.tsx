import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../lib/state/toast';
import { size, space, themedStyles } from '../lib/theme';
import { Text } from './Text';

/** At the top, where neither the keyboard nor a sheet can cover it. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const message = useToast((state) => state.message);
  const { top } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <View testID="toast" role="status" style={[styles.toast, { top: top + space.s }]}>
      <Text variant="action" tone="background" numberOfLines={3}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    borderRadius: size.radius,
    backgroundColor: color.text,
    pointerEvents: 'none',
  },
}));
