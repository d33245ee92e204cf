import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, MAX_CONTROL_TEXT_SCALE, space } from '../lib/theme';
import { Text } from './Text';
import { useRoom } from './useRoom';

type Props = { title: string; detail: string };

/** Stands where there is nothing to show yet, and says what to do next. */
export function Notice({ title, detail }: Props): ReactElement {
  const { isCramped } = useRoom();
  return (
    <View style={styles.notice}>
      <Text
        variant={isCramped ? 'action' : 'title'}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={layout.centred}
      >
        {title}
      </Text>
      <Text
        variant={isCramped ? 'caption' : 'body'}
        tone="muted"
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={layout.centred}
      >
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
    gap: space.xs,
    paddingVertical: space.xs,
  },
});
