import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useColors } from '../../lib/theme';
import { BoardText } from './BoardText';
import type { Geometry } from './geometry';

const INLAID_FRETS = [3, 5, 7, 9, 12, 15, 17, 19, 21, 24];
const PLAIN_STRINGS = 2;
const GRAIN_LINES = 22;

/** The guitar's own number for a fret that counts from the capo. */
const onGuitar = ({ capo = 0 }: Geometry, fret: number): number => fret + Math.max(0, capo);

/** Diamonds between the strings, which cannot be taken for notes or barres. The octave has two. */
function inlayPath(geometry: Geometry): string {
  const { frets, x, y, strings, stringGap, fretWidth } = geometry;
  const [across, along] = [stringGap * 0.2, Math.min(stringGap * 0.32, fretWidth * 0.3)];
  const diamond = (fret: number, string: number): string =>
    `M${x(fret) - along} ${y(string)}l${along} ${-across}l${along} ${across}l${-along} ${across}z`;
  return frets
    .filter((fret) => INLAID_FRETS.includes(onGuitar(geometry, fret)))
    .map((fret) =>
      onGuitar(geometry, fret) % 12 === 0
        ? diamond(fret, 1.5) + diamond(fret, strings - 2.5)
        : diamond(fret, 2.5),
    )
    .join('');
}

/** Long, slightly wandering lines. They follow the frets, so the wood seems to slide with the window. */
function grainPath(
  { height, firstFret, toBridge }: Geometry,
  wood: { x: number; width: number },
): string {
  const [start, length] = [wood.x + (toBridge < 0 ? wood.width : 0), toBridge * wood.width];
  return Array.from({ length: GRAIN_LINES }, (_, line) => {
    const sway = (along: number): number => 3 * Math.sin(line * 2.4 + (firstFret + along) * 0.5);
    const y = 5 + ((height - 10) * (line + 0.4 * Math.sin(line * 7))) / (GRAIN_LINES - 1);
    return `M${start} ${y + sway(0)}c${length / 3} ${sway(2)} ${(2 * length) / 3} ${sway(5)} ${length} ${sway(7) - sway(0)}`;
  }).join('');
}

/** The wood, inlays, frets, nut and strings. A small neck draws its strings alike. */
export const Neck = memo(function Neck({
  geometry,
  small,
}: {
  geometry: Geometry;
  small?: boolean;
}): ReactElement {
  const color = useColors();
  const { frets, firstFret, strings, height, wireX, y } = geometry;
  const wood = geometry.across(firstFret, frets[frets.length - 1]);
  const wires = [firstFret - 1, ...frets].map((fret) => `M${wireX(fret)} 0V${height}`).join('');
  const lines = Array.from(
    { length: strings },
    (_, string) => `M${wood.x} ${y(string)}h${wood.width}`,
  );
  const hasCapo = onGuitar(geometry, 0) > 0;
  const nutWidth = (small ? 2.5 : 6) * (hasCapo ? 1.7 : 1);
  return (
    <>
      <Rect {...wood} height={height} fill={color.wood} />
      {!small && (
        <Path
          d={grainPath(geometry, wood)}
          fill="none"
          stroke={color.woodEdge}
          strokeWidth={1.4}
          strokeOpacity={0.7}
        />
      )}
      <Path d={inlayPath(geometry)} fill={color.inlay} />
      {/* The shadow at the foot of each wire makes it stand up from the wood. */}
      {!small && <Path d={wires} stroke={color.woodEdge} strokeWidth={7} />}
      <Path d={wires} stroke={color.fretWire} strokeWidth={small ? 0.7 : 3} />
      {firstFret === 1 && (
        <Rect
          testID={small ? undefined : hasCapo ? 'capo' : 'nut'}
          x={wireX(0) - nutWidth / 2}
          width={nutWidth}
          height={height}
          rx={hasCapo ? nutWidth / 2 : 0}
          fill={hasCapo ? color.capo : color.text}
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
              stroke={string < strings - PLAIN_STRINGS ? color.woundString : color.string}
              strokeWidth={0.9 + (strings - 1 - string) * 0.42}
            />
          ))}
          <Path
            d={lines.slice(0, -PLAIN_STRINGS).join('')}
            stroke={color.wood}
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
  const color = useColors();
  const { frets, fretWidth, height, x } = geometry;
  const numbered =
    fretWidth > 30
      ? frets
      : frets.filter((fret) => INLAID_FRETS.includes(onGuitar(geometry, fret)));
  return (
    <>
      {numbered.map((fret, slot) => (
        <BoardText
          key={slot}
          testID="fret-number"
          x={x(fret)}
          y={height + size - 1}
          size={size}
          fill={color.muted}
        >
          {fret}
        </BoardText>
      ))}
    </>
  );
});
