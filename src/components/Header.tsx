import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_TEXT_SCALE, space } from '../lib/theme';
import { IconButton } from './Button';
import { Text } from './Text';

const HEIGHT = 52;

type Props = { title?: string; onBack?: () => void; onSettings?: () => void; children?: ReactNode };

export function Header({ title, onBack, onSettings, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton label="Back" icon="left" onPress={onBack} style={styles.button} />}
      <View style={[styles.title, !onBack && styles.flush]}>
        {children ?? (
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {onSettings && (
        <IconButton
          label="Settings"
          icon="settings"
          tone="faded"
          onPress={onSettings}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: space.xs },
  title: { flex: 1, minHeight: HEIGHT, justifyContent: 'center' },
  flush: { paddingLeft: space.m },
  button: { height: HEIGHT },
});
