import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { MAX_TEXT_SCALE, space, type, useColors, type Role } from '../../lib/theme';

type Props = TextProps & { variant?: keyof typeof type; tone?: Role };

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const color = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[type[variant], { color: color[tone] }, style]}
    />
  );
}

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="section" tone="muted" style={{ marginTop: space.m }}>
      {children}
    </Text>
  );
}
