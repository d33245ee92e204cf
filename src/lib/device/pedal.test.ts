import { renderHook, act } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { Platform } from 'react-native';
import { usePedal } from './pedal';

test('a pedal turns once a press, and on Android is listened to afresh each time', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listener = { startListening: jest.fn(), stopListening: jest.fn() };
  const hook = jest.mocked(useKeyEventListener).mockReturnValue(listener);
  const press = (key, repeat = false) =>
    act(() => hook.mock.lastCall[0]({ key, repeat, eventType: 'press' }));
  const onTurn = jest.fn();
  const { rerender } = renderHook((isOn: boolean) => usePedal(isOn, onTurn), {
    initialProps: true,
  });
  press('ArrowDown');
  expect(listener.startListening).toHaveBeenCalledTimes(2);
  press('ArrowDown', true);
  press('KeyA');
  press('PageUp');
  rerender(false);
  press('Space');
  expect(onTurn.mock.calls).toEqual([[1], [-1]]);
  expect(listener.stopListening).toHaveBeenCalledTimes(listener.startListening.mock.calls.length);
});
