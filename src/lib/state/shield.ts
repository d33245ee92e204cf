import { create } from 'zustand';

const SHIELD_MS = 450;
export const SHIELD_RADIUS = 28;

export type Point = { x: number; y: number };

/**
 * After a press, its spot takes no touch for a moment. The second half of a double tap would
 * otherwise act again, or land on whatever took the control's place.
 */
export const useShield = create<{ over: Point | 'screen' | null }>(() => ({ over: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function raiseShield(over: Point | 'screen'): void {
  useShield.setState({ over });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ over: null }), SHIELD_MS);
}

/** For a touch that was aimed before the shield could be drawn. */
export function isShielded({ x, y }: Point): boolean {
  const { over } = useShield.getState();
  return over === 'screen' || (!!over && Math.hypot(x - over.x, y - over.y) < SHIELD_RADIUS);
}
