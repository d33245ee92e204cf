import { useContext, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { placeOf, type Barre, type Finger, type Transition, type Voicing } from '../../lib/music';
import { useColors } from '../../lib/theme';
import { usePosture } from '../layout/Layout';
import { SwipeToPage, type Paging } from '../controls/Pager';
import { Board, dotRadius } from './Board';
import { BoardFrame, type BoardSize } from './BoardFrame';
import { fingerBox } from './Dots';
import { FingerMark, TransitionLegend, type Look } from './FingerMark';
import { neckGeometry, windowFor, type Geometry } from './geometry';
import { LEGEND_ROOM } from './Legend';
import { LeftHanded } from './orientation';
import { arrowPath, circlePath, crossPath } from './paths';

const MIN_FRETS = 5;

type PlacedFinger = { look: Look; finger: Finger; span: Barre; isOld: boolean };

function placeFingers(
  from: Voicing,
  to: Voicing,
  { held, moved, lifted, placed }: Transition,
): PlacedFinger[] {
  const movers = moved.map(({ finger }) => finger);
  const place = (look: Look, fingers: Finger[], isOld: boolean): PlacedFinger[] =>
    fingers.map((finger) => ({ look, finger, isOld, span: placeOf(isOld ? from : to, finger)! }));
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
  { span, isOld }: PlacedFinger,
  all: PlacedFinger[],
): ReturnType<typeof fingerBox> {
  const isCrowded = all.some(
    (other) =>
      other.isOld !== isOld &&
      other.span.fret === span.fret &&
      other.span.fromString <= span.toString &&
      span.fromString <= other.span.toString,
  );
  const radius = Math.min(dotRadius(geometry) - 1, geometry.fretWidth / (isCrowded ? 4 : 2) - 1);
  const box = fingerBox(geometry, span, radius);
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
  capo: number;
  paging: Paging;
};

function SizedTransition({
  from,
  to,
  transition,
  description,
  capo,
  paging,
  width,
  gutter,
  stringGap,
  minFrets,
  extras,
}: Props & BoardSize): ReactElement {
  const color = useColors();
  const strings = from.frets.length;
  const leftHanded = useContext(LeftHanded);
  // Upright, it shows fewer frets than other boards, to leave room for two fingers on each.
  const fretCount =
    usePosture().posture === 'sideways' ? minFrets : Math.max(MIN_FRETS, minFrets - 2);
  const window = windowFor([...from.frets, ...to.frets], fretCount, Infinity);
  const geometry = neckGeometry({ width, gutter, strings, stringGap, leftHanded, capo, ...window });
  const fingers = placeFingers(from, to, transition);
  const marks = fingers.map((placed) => ({ ...placed, box: boxOf(geometry, placed, fingers) }));
  const arrows = transition.moved
    .filter(({ reshape }) => !reshape)
    .map(({ finger }) => {
      const ends = marks.filter((mark) => mark.finger === finger).map(({ box }) => box);
      const [start, end] = ends.map(({ x, y, height, rx }) => ({ x: x + rx, y: y + height - rx }));
      return arrowPath(start, end, Math.max(ends[0].rx, ends[1].rx) + 2, geometry.toBridge);
    })
    .join('');

  return (
    <>
      <SwipeToPage paging={paging}>
        <Board geometry={geometry} description={description}>
          <Path
            d={nutMarks(geometry, from, -10)}
            fill="none"
            stroke={color.bass}
            strokeWidth={1.5}
          />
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
      {extras > 0 && <TransitionLegend />}
    </>
  );
}

/** Two chords overlaid, the first in violet. The window widens until both are in view. */
export function TransitionBoard(props: Props): ReactElement {
  return (
    <BoardFrame strings={props.from.frets.length} extras={[LEGEND_ROOM]}>
      {(size) => <SizedTransition {...props} {...size} />}
    </BoardFrame>
  );
}
