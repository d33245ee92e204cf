import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToast } from '../../lib/state/toast';
import { MAX_CONTROL_TEXT_SCALE, space, themedStyles } from '../../lib/theme';
import { Text } from '../text/Text';

/** A passing message. It takes its room from the part that scrolls, so it covers nothing. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const message = useToast((state) => state.message);
  if (!useIsFocused() || !message) return null;
  return (
    <View testID="toast" role="status" style={styles.toast}>
      <Text variant="action" tone="background" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  toast: { paddingVertical: 6, paddingHorizontal: space.l, backgroundColor: color.text },
}));
