import { memo, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { fingerName, type Finger } from '../../lib/music';
import { useColors } from '../../lib/theme';
import { BoardText } from './BoardText';
import { fingerBox } from './Dots';
import { LegendEntry, LegendLine } from './Legend';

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
        {badge + fingerName(finger)}
      </BoardText>
    </>
  );
}

const ENTRIES: [Look, string][] = [
  ['held', 'Hold'],
  ['left', 'From'],
  ['arrived', 'To'],
  ['lifted', 'Lift'],
  ['placed', 'Place'],
];
const BOX = { x: 1, y: 1, width: 18, height: 18, rx: 9 };

export const TransitionLegend = memo(function TransitionLegend(): ReactElement {
  return (
    <LegendLine>
      {ENTRIES.map(([look, word]) => (
        <LegendEntry key={look} word={word}>
          <FingerMark box={BOX} look={look} finger={1} />
        </LegendEntry>
      ))}
    </LegendLine>
  );
});
