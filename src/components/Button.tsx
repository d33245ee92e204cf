import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { color, MAX_CONTROL_TEXT_SCALE, size, space } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  filled: 'ground',
  outlined: 'pearl',
  active: 'abalone',
  plain: 'abalone',
  danger: 'coral',
} as const;

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof TONES;
  busy?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'outlined',
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const tone = TONES[variant];
  return (
    <Touchable aria-busy={busy} {...rest} style={[styles.button, styles[variant], style]}>
      {busy ? (
        <ActivityIndicator size={18} color={color[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text
        variant="action"
        tone={tone}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type IconProps = TouchableProps & { label: string; icon: IconName; tone?: keyof typeof color };

export function IconButton({ label, icon, tone, ...rest }: IconProps): ReactElement {
  return (
    <Touchable aria-label={label} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: 6, paddingHorizontal: space.s - 2, borderWidth: 1, borderRadius: size.radius },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: color.abalone, borderColor: color.abalone },
  outlined: { borderColor: color.outline },
  active: { backgroundColor: color.abaloneWash, borderColor: color.abalone },
  plain: { borderColor: 'transparent' },
  danger: { borderColor: color.coral },
});
