import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { color } from '../../lib/theme';
import { BoardText } from './BoardText';
import type { Geometry } from './geometry';

const INLAID_FRETS = [3, 5, 7, 9, 12, 15, 17, 19, 21, 24];
const PLAIN_STRINGS = 2;

/** Block inlays, which cannot be taken for notes. The octave's is split in two. */
function inlayPath({ frets, x, fretWidth, height }: Geometry): string {
  const block = (fret: number, top: number, bottom: number): string =>
    `M${x(fret) - fretWidth / 4} ${top * height}h${fretWidth / 2}V${bottom * height}h${-fretWidth / 2}z`;
  return frets
    .filter((fret) => INLAID_FRETS.includes(fret))
    .map((fret) =>
      fret % 12 === 0 ? block(fret, 0.12, 0.45) + block(fret, 0.55, 0.88) : block(fret, 0.2, 0.8),
    )
    .join('');
}

/** The wood, inlays, frets, nut and strings. A small neck draws its strings alike. */
export const Neck = memo(function Neck({
  geometry,
  small,
}: {
  geometry: Geometry;
  small?: boolean;
}): ReactElement {
  const { frets, firstFret, strings, height, wireX, y } = geometry;
  const wood = geometry.across(firstFret, frets[frets.length - 1]);
  const wires = [firstFret - 1, ...frets].map((fret) => `M${wireX(fret)} 0V${height}`).join('');
  const lines = Array.from(
    { length: strings },
    (_, string) => `M${wood.x} ${y(string)}h${wood.width}`,
  );
  const nutWidth = small ? 2.5 : 6;
  return (
    <>
      <Rect {...wood} height={height} fill={color.ebony} />
      <Path d={inlayPath(geometry)} fill={color.inlay} />
      <Path d={wires} stroke={color.fretWire} strokeWidth={small ? 0.7 : 2} />
      {firstFret === 1 && (
        <Rect
          testID={small ? undefined : 'nut'}
          x={wireX(0) - nutWidth / 2}
          width={nutWidth}
          height={height}
          fill={color.pearl}
        />
      )}
      {small ? (
        <Path d={lines.join('')} stroke={color.fretWire} strokeWidth={0.6} />
      ) : (
        <>
          {lines.map((line, string) => (
            <Path
              key={string}
              testID="string"
              d={line}
              stroke={color.string}
              strokeWidth={0.9 + (strings - 1 - string) * 0.42}
            />
          ))}
          <Path
            d={lines.slice(0, -PLAIN_STRINGS).join('')}
            stroke={color.ebony}
            strokeOpacity={0.45}
            strokeWidth={4}
            strokeDasharray="0.8 1.6"
          />
        </>
      )}
    </>
  );
});

export const FRET_NUMBERS_HEIGHT = 22;

/** Numbers every fret when there is room, and otherwise the inlaid ones. */
export const FretNumbers = memo(function FretNumbers({
  geometry,
  size = 12,
}: {
  geometry: Geometry;
  size?: number;
}): ReactElement {
  const { frets, fretWidth, height, x } = geometry;
  const numbered = fretWidth > 30 ? frets : frets.filter((fret) => INLAID_FRETS.includes(fret));
  return (
    <>
      {numbered.map((fret, slot) => (
        <BoardText
          key={slot}
          testID="fret-number"
          x={x(fret)}
          y={height + size - 1}
          size={size}
          fill={color.faded}
        >
          {fret}
        </BoardText>
      ))}
    </>
  );
});
