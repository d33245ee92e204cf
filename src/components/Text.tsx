import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { color, type } from '../lib/theme';

type Props = TextProps & { variant?: keyof typeof type; tone?: keyof typeof color };

export function Text({ variant = 'body', tone = 'pearl', style, ...rest }: Props): ReactElement {
  return <NativeText {...rest} style={[type[variant], { color: color[tone] }, style]} />;
}
