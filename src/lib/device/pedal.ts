import { useKeys } from './pedalKeys';

const TURNS: Record<string, 1 | -1 | undefined> = {
  ArrowDown: 1,
  ArrowRight: 1,
  PageDown: 1,
  Space: 1,
  Enter: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
  PageUp: -1,
};

/** A page-turning pedal is a keyboard. One that is held down turns once. */
export function usePedal(isOn: boolean, onTurn: (direction: 1 | -1) => void): void {
  useKeys(isOn, (key, isRepeat) => {
    const direction = TURNS[key];
    if (direction && !isRepeat) onTurn(direction);
    return !!direction;
  });
}
