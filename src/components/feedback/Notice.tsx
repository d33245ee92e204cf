import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, MAX_CONTROL_TEXT_SCALE, space } from '../../lib/theme';
import { Text } from '../text/Text';

type Props = { title: string; detail: string; children?: ReactNode };

/** Stands where there is nothing to show yet, and says what to do next. */
export function Notice({ title, detail, children }: Props): ReactElement {
  return (
    <View style={styles.notice}>
      <Text variant="title" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE} style={layout.centred}>
        {title}
      </Text>
      <Text tone="muted" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE} style={layout.centred}>
        {detail}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
});
