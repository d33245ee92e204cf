import { THUMB } from '../../lib/music';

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

/** The digits as strokes, 4 wide and 7 high. */
const DIGITS = [
  'm2 0c-2.7 0-2.7 7 0 7s2.7-7 0-7',
  'm0.6 1.5l1.9-1.5v7',
  'm0.1 1.8c0-2.4 3.8-2.4 3.8 0c0 1.7-2 2.8-3.9 5.2h4.1',
  'm0.2 1.2c0.8-2 3.6-1.3 3.5 0.5c0 1.1-0.9 1.6-1.9 1.6c1.2 0 2.2 0.6 2.2 1.8c0 2.2-3.3 2.6-4 0.5',
  'm3.1 7v-7l-3.3 4.9h4.6',
  'm3.7 0h-3.1l-0.4 3.2c1.3-1 3.8-0.7 3.8 1.5c0 2.7-3.2 2.9-4 1.1',
  'm3.6 0.7c-1.8-1.8-3.6 0-3.6 3.3c0 4.1 4 3.8 4 0.8c0-2.7-3.4-2.8-4-0.3',
  'm0 0h4l-2.6 7',
  'm2 3.2c-2.3 0-2.3-3.2 0-3.2s2.3 3.2 0 3.2c-2.7 0-2.7 3.8 0 3.8s2.7-3.8 0-3.8',
  'm0.4 6.3c1.8 1.8 3.6 0 3.6-3.3c0-4.1-4-3.8-4-0.8c0 2.7 3.4 2.8 4 0.3',
];
const DIGIT_STEP = 5.6;

const LETTER_T = 'm-0.4 0h4.8m-2.4 0v7';

/** A finger's number, or T for the thumb. */
export const fingerPath = (x: number, y: number, finger: number): string =>
  finger === THUMB ? `M${x - 2} ${y - 3.5}${LETTER_T}` : numberPath(x, y, finger);

/** A small number centred on a point, to be stroked. */
export function numberPath(x: number, y: number, number: number): string {
  const digits = [...String(number)];
  const left = x - 2 - ((digits.length - 1) * DIGIT_STEP) / 2;
  return digits
    .map((digit, at) => `M${left + at * DIGIT_STEP} ${y - 3.5}${DIGITS[Number(digit)]}`)
    .join('');
}
