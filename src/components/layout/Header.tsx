import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_TEXT_SCALE, size, space } from '../../lib/theme';
import { IconButton } from '../controls/Button';
import { Text } from '../text/Text';

type Props = {
  title?: string;
  onBack?: () => void;
  onSettings?: () => void;
  children?: ReactNode;
  /** Controls before the gear. */
  actions?: ReactNode;
};

export function Header({ title, onBack, onSettings, children, actions }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton label="Back" icon="left" onPress={onBack} style={styles.button} />}
      <View style={[styles.title, !onBack && styles.flush, !!(onBack || children) && styles.fluid]}>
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
      {actions && <View style={styles.actions}>{actions}</View>}
      {onSettings && (
        <IconButton
          label="Settings"
          icon="settings"
          tone="muted"
          onPress={onSettings}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: space.xs },
  actions: {
    flexShrink: 1,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    height: size.header,
  },
  title: { flexGrow: 1, flexShrink: 0, minHeight: size.header, justifyContent: 'center' },
  fluid: { flex: 1, flexBasis: 0 },
  flush: { paddingLeft: space.m, paddingRight: space.s },
  button: { height: size.header },
});
