import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { gripOf, type Barre, type Finger, type Transition, type Voicing } from '../../lib/music';
import { useColors } from '../../lib/theme';
import { SwipeToPage, type Paging } from '../Pager';
import { useRoom } from '../useRoom';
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

export type Look = keyof typeof LOOKS;

/** One finger, as an outline with its number at the foot. */
export function FingerMark({
  box,
  look,
  finger,
}: {
  box: ReturnType<typeof fingerBox>;
  look: Look;
  finger: Finger;
}): ReactElement {
  const color = useColors();
  const { fill, stroke, label, badge } = LOOKS[look];
  return (
    <>
      <Rect
        {...box}
        fill={color[fill]}
        stroke={color[stroke]}
        strokeWidth={1.5}
        strokeDasharray={look === 'lifted' ? '3 3' : undefined}
      />
      {look === 'held' && (
        <Rect
          x={box.x + 2.5}
          y={box.y + 2.5}
          width={box.width - 5}
          height={box.height - 5}
          rx={box.rx - 2.5}
          fill="none"
          stroke={color[stroke]}
        />
      )}
      <BoardText
        x={box.x + box.rx}
        y={box.y + box.height - box.rx}
        size={box.rx + (badge || look === 'held' ? 0 : 2)}
        fill={color[label]}
        bold
      >
        {badge + finger}
      </BoardText>
    </>
  );
}

type Placed = { look: Look; finger: Finger; grip: Barre; isOld: boolean };

function placeFingers(
  from: Voicing,
  to: Voicing,
  { held, moved, lifted, placed }: Transition,
): Placed[] {
  const movers = moved.map(({ finger }) => finger);
  const place = (look: Look, fingers: Finger[], isOld: boolean): Placed[] =>
    fingers.map((finger) => ({ look, finger, isOld, grip: gripOf(isOld ? from : to, finger)! }));
  return [
    ...place('lifted', lifted, true),
    ...place('left', movers, true),
    ...place('held', held, false),
    ...place('arrived', movers, false),
    ...place('placed', placed, false),
  ];
}

/** Where an old and a new finger would cover each other, they share their fret side by side. */
function boxOf(
  geometry: Geometry,
  { grip, isOld }: Placed,
  all: Placed[],
): ReturnType<typeof fingerBox> {
  const isCrowded = all.some(
    (other) =>
      other.isOld !== isOld &&
      other.grip.fret === grip.fret &&
      other.grip.fromString <= grip.toString &&
      grip.fromString <= other.grip.toString,
  );
  const radius = Math.min(dotRadius(geometry) - 1, geometry.fretWidth / (isCrowded ? 4 : 2) - 1);
  const box = fingerBox(geometry, grip, radius);
  return isCrowded
    ? { ...box, x: box.x + (isOld ? -1 : 1) * geometry.toBridge * (radius + 1) }
    : box;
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
  minFrets,
  roomyFrets,
}: Props & BoardSize): ReactElement {
  const color = useColors();
  const strings = from.frets.length;
  // Upright, it shows fewer frets than other boards, to leave room for two fingers on each.
  const fretCount = useRoom().isLandscape ? minFrets : Math.max(MIN_FRETS, roomyFrets - 2);
  const window = windowFor([...from.frets, ...to.frets], fretCount, Infinity);
  const geometry = neckGeometry({ width, gutter, strings, stringGap, leftHanded, capo, ...window });
  const fingers = placeFingers(from, to, transition);
  const marks = fingers.map((own) => ({ ...own, box: boxOf(geometry, own, fingers) }));
  const arrows = transition.moved
    .filter(({ reshape }) => !reshape)
    .map(({ finger }) => {
      const ends = marks.filter((mark) => mark.finger === finger).map(({ box }) => box);
      const [start, end] = ends.map(({ x, y, height, rx }) => ({ x: x + rx, y: y + height - rx }));
      return arrowPath(start, end, Math.max(ends[0].rx, ends[1].rx) + 2, geometry.toBridge);
    })
    .join('');

  return (
    <SwipeToPage paging={paging}>
      <Board geometry={geometry} description={description}>
        <Path d={nutMarks(geometry, from, -10)} fill="none" stroke={color.bass} strokeWidth={1.5} />
        <Path d={nutMarks(geometry, to, 8)} fill="none" stroke={color.text} strokeWidth={1.5} />
        {/* Arrows go under the fingers, so that they cross no number. */}
        <Path
          testID="arrows"
          d={arrows}
          fill="none"
          stroke={color.bass}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {marks.map(({ look, finger, box }) => (
          <G key={`${look}-${finger}`} testID={`${look}-${finger}`}>
            <FingerMark {...{ look, finger, box }} />
          </G>
        ))}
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
