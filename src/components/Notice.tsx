import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../lib/theme';
import { Text } from './Text';

type Props = { title: string; detail: string };

/** Stands where there is nothing to show yet, and says what to do next. */
export function Notice({ title, detail }: Props): ReactElement {
  return (
    <View style={styles.notice}>
      <Text variant="title" style={layout.centred}>
        {title}
      </Text>
      <Text tone="muted" style={layout.centred}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.l,
  },
});
