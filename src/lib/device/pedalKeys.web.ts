import { useEffectEvent, useLayoutEffect } from 'react';

export function useKeys(isOn: boolean, onKey: (key: string, isRepeat: boolean) => boolean): void {
  const hear = useEffectEvent(onKey);
  useLayoutEffect(() => {
    if (!isOn) return undefined;
    // Straight after Tab, Space and Enter belong to the button that it reached.
    let isTabbing = false;
    function press(event: KeyboardEvent): void {
      const key = event.key === ' ' ? 'Space' : event.key;
      const isForButton = isTabbing && (key === 'Space' || key === 'Enter');
      isTabbing = key === 'Tab';
      if (isForButton || event.altKey || event.ctrlKey || event.metaKey) return;
      if (!hear(key, event.repeat)) return;
      event.preventDefault();
      event.stopPropagation();
    }
    window.addEventListener('keydown', press, true);
    return () => window.removeEventListener('keydown', press, true);
  }, [isOn]);
}
