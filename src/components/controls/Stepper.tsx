import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isWithin, type Range } from '../../lib/model/ranges';
import { MAX_CONTROL_TEXT_SCALE, size } from '../../lib/theme';
import { IconButton } from './Button';
import { LiveText } from '../feedback/LiveText';

const REPEAT_MS = 60;
const VALUE_WIDTH = 28;
export const STEPPER_WIDTH = VALUE_WIDTH + 2 * size.touch;

type Props = {
  label: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
  text?: string;
};

/** Minus and plus around a value. Holding either repeats it. */
export function Stepper({
  label,
  value,
  range,
  onChange,
  text = String(value),
}: Props): ReactElement {
  const [held, setHeld] = useState(0);
  const next = (direction: number): number => value + direction * (range.step ?? 1);
  const canStep = (direction: number): boolean => isWithin(next(direction), range);
  const repeat = useEffectEvent(() => (canStep(held) ? onChange(next(held)) : setHeld(0)));

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(repeat, REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  const button = (direction: number): ReactElement => (
    <IconButton
      label={`${direction < 0 ? 'Decrease' : 'Increase'} ${label}`}
      icon={direction < 0 ? 'minus' : 'plus'}
      tone="accent"
      repeats
      disabled={!canStep(direction)}
      onPress={() => onChange(next(direction))}
      onLongPress={() => setHeld(direction)}
      onPressOut={() => setHeld(0)}
    />
  );

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      {button(-1)}
      <LiveText
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={[styles.value, text.length > 3 && styles.wide]}
      >
        {text}
      </LiveText>
      {button(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: VALUE_WIDTH, textAlign: 'center', fontVariant: ['tabular-nums'] },
  wide: { minWidth: 64 },
});
