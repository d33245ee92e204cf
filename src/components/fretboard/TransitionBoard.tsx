import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { gripOf, type Finger, type Transition, type Voicing } from '../../lib/music';
import { useColors } from '../../lib/theme';
import { SwipeToPage, type Paging } from '../Pager';
import { Board, dotRadius } from './Board';
import { BoardFrame, type BoardSize } from './BoardFrame';
import { BoardText } from './BoardText';
import { fingerBox } from './Dots';
import { neckGeometry, windowFor, type Geometry } from './geometry';
import { FRET_NUMBERS_HEIGHT } from './Neck';
import { arrowPath, circlePath, crossPath } from './paths';

const MIN_FRETS = 5;

const LOOKS = {
  held: { fill: 'accent', stroke: 'background', label: 'background', badge: '' },
  left: { fill: 'background', stroke: 'bass', label: 'bass', badge: '' },
  lifted: { fill: 'background', stroke: 'bass', label: 'bass', badge: '–' },
  arrived: { fill: 'text', stroke: 'background', label: 'background', badge: '' },
  placed: { fill: 'text', stroke: 'background', label: 'background', badge: '+' },
} as const;

type FingerProps = {
  geometry: Geometry;
  voicing: Voicing;
  finger: Finger;
  role: keyof typeof LOOKS;
  other?: Voicing;
};

function FingerMark({ geometry, voicing, finger, role, other }: FingerProps): ReactElement {
  const color = useColors();
  const grip = gripOf(voicing, finger)!;
  const look = LOOKS[role];
  const radius = dotRadius(geometry) - 2;
  const [x, y] = [geometry.x(grip.fret), geometry.y(grip.fromString)];
  // Where the next chord puts a finger on the same spot, the old one peeps out from behind it.
  const isCovered = other?.frets[grip.fromString] === grip.fret;
  const [labelX, labelY] = isCovered
    ? [x - geometry.toBridge * (radius + 8), y - radius + 4]
    : [x, y];
  return (
    <G testID={`${role}-${finger}`}>
      {role === 'held' && (
        <Rect
          {...fingerBox(geometry, grip, radius + 3.5)}
          fill={color.background}
          stroke={color.accent}
          strokeWidth={1.5}
        />
      )}
      <Rect
        {...fingerBox(geometry, grip, isCovered ? radius + 3.5 : radius)}
        fill={color[look.fill]}
        stroke={color[look.stroke]}
        strokeWidth={1.5}
        strokeDasharray={role === 'lifted' ? '3 3' : undefined}
      />
      <BoardText
        x={labelX}
        y={labelY}
        size={isCovered ? 11 : radius + 1}
        fill={color[look.label]}
        bold
      >
        {look.badge + finger}
      </BoardText>
    </G>
  );
}

function nutMarks({ x, y, toBridge }: Geometry, { frets }: Voicing, shift: number): string {
  const centre = x(0) + shift * toBridge;
  return frets
    .map((fret, string) =>
      fret === null
        ? crossPath(centre, y(string), 4.5)
        : fret === 0
          ? circlePath(centre, y(string), 5.5)
          : '',
    )
    .join('');
}

type Props = {
  from: Voicing;
  to: Voicing;
  transition: Transition;
  description: string;
  leftHanded: boolean;
  capo: number;
  paging: Paging;
};

function SizedTransition({
  from,
  to,
  transition,
  description,
  leftHanded,
  capo,
  paging,
  width,
  gutter,
  stringGap,
}: Props & BoardSize): ReactElement {
  const color = useColors();
  const strings = from.frets.length;
  const window = windowFor([...from.frets, ...to.frets], MIN_FRETS, Infinity);
  const geometry = neckGeometry({ width, gutter, strings, stringGap, leftHanded, capo, ...window });
  const { held, moved, lifted, placed } = transition;
  const movers = moved.map(({ finger }) => finger);
  const spot = (string: number, fret: number): { x: number; y: number } => ({
    x: geometry.x(fret),
    y: geometry.y(string),
  });
  // A fingertip that becomes a barre is drawn on top of it, where it can still be seen.
  const grown = moved
    .filter(({ reshape }) => reshape === 'flatten' || reshape === 'extend')
    .map(({ finger }) => finger);
  const arrows = moved
    .filter(({ reshape }) => !reshape)
    .map((move) =>
      arrowPath(
        spot(move.fromString, move.fromFret),
        spot(move.toString, move.toFret),
        dotRadius(geometry),
        geometry.toBridge,
      ),
    )
    .join('');
  const draw = (
    role: FingerProps['role'],
    fingers: Finger[],
    voicing: Voicing,
    other?: Voicing,
  ): ReactElement[] =>
    fingers.map((finger) => (
      <FingerMark key={finger} {...{ geometry, voicing, finger, role, other }} />
    ));

  return (
    <SwipeToPage paging={paging}>
      <Board geometry={geometry} description={description}>
        <Path d={nutMarks(geometry, from, -10)} fill="none" stroke={color.bass} strokeWidth={1.5} />
        <Path d={nutMarks(geometry, to, 8)} fill="none" stroke={color.text} strokeWidth={1.5} />
        {draw('lifted', lifted, from, to)}
        {draw(
          'left',
          movers.filter((finger) => !grown.includes(finger)),
          from,
          to,
        )}
        {draw('held', held, to)}
        {draw('arrived', movers, to)}
        {draw('left', grown, from)}
        {draw('placed', placed, to)}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {/* The dark casing keeps an arrow clear where it crosses a barre. */}
          <Path d={arrows} stroke={color.background} strokeWidth={4.5} />
          <Path testID="arrows" d={arrows} stroke={color.bass} strokeWidth={2} />
        </G>
      </Board>
    </SwipeToPage>
  );
}

/** Two chords overlaid, the first in violet. The window widens until both are in view. */
export function TransitionBoard(props: Props): ReactElement {
  return (
    <BoardFrame strings={props.from.frets.length} below={FRET_NUMBERS_HEIGHT}>
      {(size) => <SizedTransition {...props} {...size} />}
    </BoardFrame>
  );
}
