import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hideToast, useToast } from '../../lib/state/toast';
import { layout, MAX_CONTROL_TEXT_SCALE, space, themedStyles } from '../../lib/theme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

const TEXT = {
  variant: 'action',
  tone: 'background',
  maxFontSizeMultiplier: MAX_CONTROL_TEXT_SCALE,
} as const;

/** A passing message. It takes its room from the part that scrolls, so it covers nothing. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const { message, undo } = useToast();
  if (!useIsFocused() || !message) return null;
  return (
    <View testID="toast" role="status" style={[layout.row, styles.toast]}>
      <Text {...TEXT} style={styles.message}>
        {message}
      </Text>
      {undo && (
        <Touchable
          aria-label={undo.label}
          onPress={() => {
            hideToast();
            undo.act();
          }}
        >
          <Text {...TEXT} style={styles.undo}>
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  toast: { paddingHorizontal: space.l, backgroundColor: color.text },
  message: { flex: 1, paddingVertical: 6 },
  undo: { textDecorationLine: 'underline' },
}));
