import { memo, type ReactElement, type ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { fingerName, type Barre } from '../../lib/music';
import { useColors } from '../../lib/theme';
import { BoardText } from './BoardText';
import type { Geometry } from './geometry';
import type { Drawn, Mark } from './marks';
import { circlePath, crossPath, tonePath } from './paths';

type Sized = { geometry: Geometry; radius: number };

/** The outline of a finger that lies on one fret, over one string or several. */
export function fingerBox(
  { x, y }: Geometry,
  { fret, fromString, toString }: Barre,
  radius: number,
): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> {
  return {
    x: x(fret) - radius,
    y: y(toString) - radius,
    width: 2 * radius,
    height: y(fromString) - y(toString) + 2 * radius,
    rx: radius,
  };
}

function Barres({ geometry, radius, barres = [] }: Sized & { barres?: Barre[] }): ReactElement {
  const color = useColors();
  return (
    <>
      {barres
        .filter(({ fret }) => geometry.shows(fret))
        .map((barre, slot) => (
          <Rect
            key={slot}
            testID="barre"
            {...fingerBox(geometry, barre, radius)}
            fill={color.barre}
          />
        ))}
    </>
  );
}

const Dot = memo(function Dot({ geometry, radius, ...mark }: Sized & Mark): ReactElement {
  const color = useColors();
  const { string, fret, label, isRoot, isBass } = mark;
  const y = geometry.y(string);
  if (fret === null) {
    return (
      <Path
        testID={`muted-${string}`}
        d={crossPath(geometry.x(0) - 9 * geometry.toBridge, y, 5.5)}
        stroke={color.text}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    );
  }
  // Hides the ghost that an open string has by the nut.
  const cover = (
    <Rect x={geometry.x(0) - 18.5} y={y - 12} width={37} height={24} fill={color.background} />
  );
  // A finger outside the window leaves its fret number by the nut.
  if (!geometry.shows(fret)) {
    return (
      <>
        {cover}
        <BoardText x={geometry.x(0)} y={y} size={12} fill={color.muted}>{`fr ${fret}`}</BoardText>
      </>
    );
  }
  const x = geometry.x(fret);
  const tint = isRoot ? color.accent : color.text;
  const isOpen = fret === 0;
  return (
    <G testID={`dot-${string}`}>
      {isOpen && cover}
      {isBass && (
        <Path
          d={tonePath(x, y, radius + 3, isRoot)}
          fill={color.background}
          stroke={color.bass}
          strokeWidth={2}
        />
      )}
      <Path
        d={tonePath(x, y, isOpen ? radius - 1.5 : radius, isRoot)}
        fill={isOpen ? color.background : tint}
        stroke={isOpen ? tint : color.background}
        strokeWidth={isOpen ? 2.5 : 1.5}
      />
      <BoardText
        x={x}
        y={y}
        size={radius * (label.length > 2 ? 0.78 : 1)}
        fill={isOpen ? tint : color.background}
        bold
      >
        {label}
      </BoardText>
    </G>
  );
});

type Props = Sized & { marks: Mark[]; barres?: Barre[] };

/** A shape with labelled dots. `children` go over its barres and under its dots. */
export function Dots({
  marks,
  barres,
  children,
  ...drawn
}: Props & { children?: ReactNode }): ReactElement {
  return (
    <>
      <Barres geometry={drawn.geometry} radius={drawn.radius - 2} barres={barres} />
      {children}
      {marks.map((mark) => (
        <Dot key={mark.string} {...drawn} {...mark} />
      ))}
    </>
  );
}

/** Outlines of the next shape. Where a finger does not move, the outline surrounds its dot. */
export function ComingDots({ geometry, radius, shape }: Sized & { shape: Drawn }): ReactElement {
  const color = useColors();
  const places = shape.frets.flatMap((fret, string) =>
    fret ? [{ x: geometry.x(fret), y: geometry.y(string), finger: shape.fingers?.[string] }] : [],
  );
  return (
    <G testID="coming-shape">
      <Path
        d={places.map(({ x, y }) => circlePath(x, y, radius + 2.5)).join('')}
        fill={color.wood}
        stroke={color.text}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      {places.map(({ x, y, finger }, slot) => (
        <BoardText key={slot} {...{ x, y }} size={radius} fill={color.text}>
          {finger ? fingerName(finger) : ''}
        </BoardText>
      ))}
    </G>
  );
}

/** A shape too small for labels. */
export function SmallDots({ marks, barres, geometry, radius }: Props): ReactElement {
  const color = useColors();
  const paths = { root: '', other: '', outline: '' };
  for (const { string, fret, isRoot } of marks) {
    const [x, y] = [geometry.x(fret ?? 0), geometry.y(string)];
    if (fret === null) paths.outline += crossPath(x, y, radius * 0.55);
    else if (fret === 0) paths.outline += tonePath(x, y, radius * 0.72, isRoot);
    else paths[isRoot ? 'root' : 'other'] += tonePath(x, y, radius, isRoot);
  }
  return (
    <>
      <Barres geometry={geometry} radius={radius} barres={barres} />
      <Path d={paths.outline} fill="none" stroke={color.text} strokeWidth={1} />
      <Path d={paths.other} fill={color.text} />
      <Path d={paths.root} fill={color.accent} />
    </>
  );
}
