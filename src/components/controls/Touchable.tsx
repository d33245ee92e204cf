import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isShielded, raiseShield, spotAround } from '../../lib/state/shield';
import { opacity, size } from '../../lib/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** For a control that stays put and is meant to be tapped quickly. Others ignore a double tap. */
  repeats?: boolean;
};

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, repeats, onPress, ...rest }: TouchableProps): ReactElement {
  function press(event: GestureResponderEvent): void {
    // A press from a keyboard or a screen reader has no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x && isShielded({ x, y })) return;
    const spot = x && !repeats && spotAround({ x, y }, event.currentTarget.getBoundingClientRect());
    onPress?.(event);
    if (spot) raiseShield(spot);
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
