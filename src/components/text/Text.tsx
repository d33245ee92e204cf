import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { MAX_TEXT_SCALE, space, themedStyles, type, type Role } from '../../lib/theme';

type Props = TextProps & { variant?: keyof typeof type; tone?: Role };

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[variants[variant], tones[tone], style]}
    />
  );
}

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="section" tone="muted" style={styles.heading}>
      {children}
    </Text>
  );
}

// A browser works out a plain style object at every drawing, but a style sheet only once.
const variants = StyleSheet.create(type);
const useTones = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
const styles = StyleSheet.create({ heading: { marginTop: space.m } });
