import { create } from 'zustand';

const SHIELD_MS = 450;
/** How far from a press its shield goes: `most` inside the pressed control, and `least` past its edge. */
const REACH = { least: 12, most: 28 };

type Point = { x: number; y: number };
type Area = Record<'left' | 'top' | 'right' | 'bottom', number>;

/**
 * After a press, its spot takes no touch for a moment. The second half of a double tap would
 * otherwise act again, or land on whatever took the control's place.
 */
export const useShield = create<{ over: Area | 'screen' | null }>(() => ({ over: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Where the second half of a double tap may land. A tap clear of the control is meant for another. */
export function spotAround({ x, y }: Point, control: Area): Area {
  const reach = (toEdge: number): number => Math.min(REACH.most, Math.max(REACH.least, toEdge));
  return {
    left: x - reach(x - control.left),
    top: y - reach(y - control.top),
    right: x + reach(control.right - x),
    bottom: y + reach(control.bottom - y),
  };
}

export function raiseShield(over: Area | 'screen'): void {
  useShield.setState({ over });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ over: null }), SHIELD_MS);
}

/** For a touch that was aimed before the shield could be drawn. */
export function isShielded({ x, y }: Point): boolean {
  const { over } = useShield.getState();
  if (!over || over === 'screen') return !!over;
  // A browser rounds a click's place, which can put a tap that missed the shield just inside it.
  return Math.min(x - over.left, over.right - x, y - over.top, over.bottom - y) >= 1;
}
