import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '../lib/theme';
import { Text } from './Text';

/** A standing message, with the button that deals with it. */
export function Banner({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.banner}>
      <Text variant="caption" aria-live="polite">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: space.s,
    padding: space.m,
    borderLeftWidth: 2,
    borderColor: color.violet,
    backgroundColor: color.raised,
  },
});
