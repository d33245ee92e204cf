import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '../lib/theme';
import { LiveText } from './LiveText';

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
      <LiveText role="alert" variant="caption">
        {message}
      </LiveText>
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
