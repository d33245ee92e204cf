import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout, MAX_CONTROL_TEXT_SCALE, size, space, themedStyles } from '../../lib/theme';
import { IconButton } from '../controls/Button';
import { LiveText } from './LiveText';

/** A standing message, with the button that deals with it. */
export function Banner({
  message,
  children,
  onDismiss,
}: {
  message: string;
  children?: ReactNode;
  onDismiss?: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <LiveText
        role="alert"
        variant="caption"
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={layout.fill}
      >
        {message}
      </LiveText>
      {children && <View style={styles.action}>{children}</View>}
      {onDismiss && <IconButton label="Dismiss" icon="close" tone="muted" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  action: { maxWidth: '45%' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: size.touch,
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderLeftWidth: 2,
    borderColor: color.bass,
    backgroundColor: color.surface,
  },
}));
