import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../lib/theme';
import { LiveText } from './LiveText';

/** A standing message, with the button that deals with it. */
export function Banner({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <LiveText role="alert" variant="caption">
        {message}
      </LiveText>
      {children}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  banner: {
    gap: space.s,
    padding: space.m,
    borderLeftWidth: 2,
    borderColor: color.bass,
    backgroundColor: color.surface,
  },
}));
