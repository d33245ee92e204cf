import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from '../text/Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & {
  children: string;
  /** What to say in place of the text. */
  spoken?: string;
};

/**
 * Text that screen readers say when it changes, and an alert also when it appears. iOS has no live
 * regions, so VoiceOver is told directly.
 */
export function LiveText({ children, spoken = children, ...rest }: Props): ReactElement {
  const said = useRef(rest.role === 'alert' ? '' : spoken);
  useEffect(() => {
    if (Platform.OS === 'ios' && spoken && spoken !== said.current)
      AccessibilityInfo.announceForAccessibility(spoken);
    said.current = spoken;
  }, [spoken]);
  return (
    <Text aria-live="polite" {...rest}>
      {children}
    </Text>
  );
}
