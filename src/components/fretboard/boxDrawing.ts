import type { Voicing } from '../../lib/music';
import { fittingSize } from '../text/textWidth';
import { boxGeometry, windowFor } from './geometry';
import { circlePath, crossPath, fingerPath, numberPath } from './paths';

export const BOX = { width: 84, height: 80 };
const GRID = { width: 50, height: 52, left: 17, top: 13 };
const MIN_FRETS = 4;

/** A chord box as bare paths, with no colours, so that any medium can draw it. */
export type BoxDrawing = {
  viewBox: string;
  grid: string;
  /** Open and muted strings, to be stroked. */
  marks: string;
  /** The nut, fingertips and barres, to be filled. */
  solids: string;
  /** Numbers, to be stroked. */
  fingers: string;
  fret: string;
};

export function drawBox(
  { frets, fingers, barres, baseFret }: Voicing,
  leftHanded: boolean,
): BoxDrawing {
  const { firstFret, fretCount } = windowFor(frets, MIN_FRETS, Infinity);
  const window = { firstFret: firstFret === 1 ? 1 : baseFret, fretCount };
  const {
    x,
    y,
    toBass,
    fretHeight,
    frets: shown,
  } = boxGeometry(GRID, frets.length, window, leftHanded);
  const radius = Math.min(GRID.width / (frets.length - 1), fretHeight) * 0.44;

  const strings = frets.map((_, string) => `M${x(string)} 0V${GRID.height}`);
  const wires = [0, ...shown].map((_, wire) => `M0 ${wire * fretHeight}H${GRID.width}`);
  const drawing: BoxDrawing = {
    viewBox: `${-GRID.left} ${-GRID.top} ${BOX.width} ${BOX.height}`,
    grid: [...strings, ...wires].join(''),
    marks: '',
    solids: window.firstFret === 1 ? `M-0.5 -2V0.5H${GRID.width + 0.5}V-2z` : '',
    fingers: '',
    fret: window.firstFret > 1 ? numberPath(x(0) + 11 * toBass, y(baseFret), baseFret) : '',
  };

  frets.forEach((fret, string) => {
    if (fret === null) drawing.marks += crossPath(x(string), -8, 2.4);
    else if (fret === 0) drawing.marks += circlePath(x(string), -8, 2.8);
    else drawing.solids += circlePath(x(string), y(fret), radius);
    if (fingers[string]) drawing.fingers += fingerPath(x(string), GRID.height + 8, fingers[string]);
  });
  for (const { fret, fromString, toString } of barres) {
    // Wound the same way as the circles, or their overlaps would be left unfilled.
    const [left, right] = [x(fromString), x(toString)].sort((one, other) => one - other);
    drawing.solids += `M${left} ${y(fret) - radius}v${2 * radius}H${right}v${-2 * radius}z`;
  }
  return drawing;
}

export const NUMBER_STROKE = 1.3;

export const boxNameSize = (name: string): number => fittingSize(name, BOX.width, 15);
