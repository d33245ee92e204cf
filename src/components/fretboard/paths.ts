// Many marks of one colour are joined into one path: each svg element is a native view.

export function circlePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0 `;
  return `M${x} ${y}m${-radius} 0${arc}${2 * radius} 0${arc}${-2 * radius} 0`;
}

function roundedSquarePath(x: number, y: number, half: number): string {
  const round = half * 0.35;
  const side = 2 * (half - round);
  const arc = `a${round} ${round} 0 0 1 `;
  return (
    `M${x} ${y}m${round - half} ${-half}h${side}${arc}${round} ${round}v${side}${arc}${-round} ${round}` +
    `h${-side}${arc}${-round} ${-round}v${-side}${arc}${round} ${-round}z`
  );
}

/** The root is square and other tones are round. */
export function tonePath(x: number, y: number, radius: number, isRoot: boolean): string {
  return isRoot ? roundedSquarePath(x, y, radius * 0.92) : circlePath(x, y, radius);
}

export function crossPath(x: number, y: number, half: number): string {
  return `M${x - half} ${y - half}l${2 * half} ${2 * half}m0 ${-2 * half}l${-2 * half} ${2 * half}`;
}

type Point = { x: number; y: number };

/** How far the control point of an arrow lies off the straight line. */
const BOW = 30;

/** A bowed arrow, so that it does not lie along a string, stopping `clear` short of each end. */
export function arrowPath(from: Point, to: Point, clear: number, toBridge: number): string {
  const bend = BOW / Math.hypot(to.x - from.x, to.y - from.y);
  // It bows toward the top of the board either way, so a mirrored arrow is a true mirror image.
  const side = Math.sign(to.x - from.x) || toBridge;
  const control = {
    x: (from.x + to.x) / 2 + (to.y - from.y) * bend * side,
    y: (from.y + to.y) / 2 - (to.x - from.x) * bend * side,
  };
  const toward = (point: Point, distance: number, turn = 0): Point => {
    const angle = Math.atan2(control.y - point.y, control.x - point.x) + turn;
    return { x: point.x + distance * Math.cos(angle), y: point.y + distance * Math.sin(angle) };
  };
  const at = ({ x, y }: Point): string => `${x} ${y}`;
  const tip = toward(to, clear);
  return `M${at(toward(from, clear))}Q${at(control)} ${at(tip)}M${at(toward(tip, 8, 0.5))}L${at(tip)}L${at(toward(tip, 8, -0.5))}`;
}
