import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Hears a keyboard. `onKey` returns whether the key was one of its own. */
export function useKeys(isOn: boolean, onKey: (key: string, isRepeat: boolean) => boolean): void {
  const [presses, setPresses] = useState(0);
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, repeat }) => {
      if (!isOn) return;
      onKey(key, !!repeat);
      // On Android a key may also move the focus to a button. Listening afresh takes it back.
      if (Platform.OS === 'android') setPresses((count) => count + 1);
    },
    { listenOnMount: false, captureModifiers: true, preventReload: true },
  );
  useEffect(() => {
    if (!isOn) return undefined;
    startListening();
    return () => stopListening();
  }, [isOn, presses, startListening, stopListening]);
}
