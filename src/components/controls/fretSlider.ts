import type { ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view a slider along the neck for a screen reader or a keyboard. `step` gets 1 for up the neck, or -1. */
export function fretSlider(leftHanded: boolean, step: (by: number) => void): ViewProps {
  const right = leftHanded ? -1 : 1;
  const steps: Record<string, number> = {
    ArrowUp: 1,
    ArrowDown: -1,
    ArrowRight: right,
    ArrowLeft: -right,
  };
  const keys = { onKeyDown: ({ key }: { key: string }) => key in steps && step(steps[key]) };
  return {
    accessible: true,
    // iOS does not know the role "slider".
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      step(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...(keys as object),
  };
}
