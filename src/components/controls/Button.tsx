import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  layout,
  MAX_CONTROL_TEXT_SCALE,
  size,
  space,
  themedStyles,
  TIGHT_TEXT_SCALE,
  useColors,
  type Role,
} from '../../lib/theme';
import { steady } from '../layout/steady';
import { Icon, type IconName } from './Icon';
import { Text } from '../text/Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  filled: 'background',
  outlined: 'text',
  active: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof TONES;
  busy?: boolean;
  /** It shares a row with several others, so its label keeps to one line. */
  isTight?: boolean;
};

export const Button = steady(function Button({
  label,
  icon,
  variant = 'outlined',
  busy,
  isTight,
  style,
  ...rest
}: Props): ReactElement {
  const color = useColors();
  const styles = useStyles();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-busy={busy}
      {...rest}
      style={[styles.button, styles[variant], isTight && layout.grow, style]}
    >
      {busy ? (
        <ActivityIndicator size={18} color={color[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text
        variant="action"
        tone={tone}
        maxFontSizeMultiplier={isTight ? TIGHT_TEXT_SCALE : MAX_CONTROL_TEXT_SCALE}
        numberOfLines={isTight ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

type IconProps = TouchableProps & { label: string; icon: IconName; tone?: Role };

export const IconButton = steady(function IconButton({
  label,
  icon,
  tone,
  ...rest
}: IconProps): ReactElement {
  return (
    <Touchable aria-label={label} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
});

const useStyles = themedStyles((color) => ({
  button: { gap: 6, paddingHorizontal: space.s - 2, borderWidth: 1, borderRadius: size.radius },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
  filled: { backgroundColor: color.accent, borderColor: color.accent },
  outlined: { borderColor: color.outline },
  active: { backgroundColor: color.accentWash, borderColor: color.accent },
  plain: { borderColor: 'transparent' },
  danger: { borderColor: color.danger },
}));
