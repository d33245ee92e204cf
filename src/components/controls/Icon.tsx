import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors, type Role } from '../../lib/theme';
import { circlePath } from '../fretboard/paths';

function cog(): string {
  const corners = Array.from({ length: 32 }, (_, corner) => {
    const angle = ((corner - 0.5) * Math.PI) / 16;
    const radius = corner % 4 < 2 ? 9.8 : 7.2;
    return `${(12 + radius * Math.cos(angle)).toFixed(1)} ${(12 + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z${circlePath(12, 12, 3)}`;
}

const STAR = 'M12 3l2.7 6 6.5.6-4.9 4.3 1.4 6.4L12 17l-5.7 3.3 1.4-6.4-4.9-4.3L9.3 9z';

const PATHS = {
  chords: `M3 5v14M3 6h18M3 12h8M16 12h5M3 18h18M8 6v12M19 6v12${circlePath(13.5, 12, 2.5)}`,
  progressions: `${circlePath(4.5, 16, 2.5)}${circlePath(12, 8, 2.5)}${circlePath(19.5, 14, 2.5)}M6.3 14.1l4-4.2M14 9.6l3.5 2.8`,
  identify: `${circlePath(10.5, 10.5, 6.5)}${circlePath(10.5, 10.5, 1.5)}M15.5 15.5L21 21`,
  settings: cog(),
  left: 'M15 5l-7 7 7 7',
  right: 'M9 5l7 7-7 7',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  play: 'M7 4.5v15L19.5 12z',
  stop: 'M6 6h12v12H6z',
  arpeggio: `${circlePath(4.5, 17, 2)}${circlePath(12, 7, 2)}${circlePath(19.5, 17, 2)}M6.5 14l3.5-4.5M14 9.5l3.5 4.5`,
  pin: 'M8 3h8M9.5 3v6L6 14h12l-3.5-5V3M12 14v7',
  undo: 'M9 5L4 10l5 5M4 10h10a5 5 0 0 1 0 10h-3',
  redo: 'M15 5l5 5-5 5M20 10H10a5 5 0 0 0 0 10h3',
  more: `${circlePath(5, 12, 1)}${circlePath(12, 12, 1)}${circlePath(19, 12, 1)}`,
  up: 'M6 15l6-6 6 6',
  down: 'M6 9l6 6 6-6',
  copy: 'M9 9h11v11H9zM15 9V4H4v11h5',
  edit: 'M4 20l1-4L16.5 4.5l3 3L8 19zM14 7l3 3',
  text: 'M4 6h16M4 10h10M4 14h16M4 18h10',
  grid: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h6v6h-6z',
  metronome: 'M9.5 3h5L19 21H5zM6.3 16h11.4M12 16l7.5-10',
  loop: 'M4 12a5 5 0 0 1 5-5h11M16.5 3.5L20 7l-3.5 3.5M20 12a5 5 0 0 1-5 5H4M7.5 13.5L4 17l3.5 3.5',
  share: 'M12 15V3M8 6.5L12 3l4 3.5M8 10H5v11h14V10h-3',
  file: 'M6 3h8l4 4v14H6zM14 3v4h4',
  print: 'M7 8V3h10v5M7 17H3V8h18v9h-4M7 13h10v8H7z',
  star: STAR,
  starred: STAR,
  stand: 'M4 4h16v10H4zM12 14v7M8 21h8M8 8h8M8 11h5',
  scroll: 'M6 6l6 6 6-6M6 13l6 6 6-6',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13',
};

export type IconName = keyof typeof PATHS;

type Props = { name: IconName; tone?: Role; size?: number };

export const Icon = memo(function Icon({ name, tone = 'text', size = 22 }: Props): ReactElement {
  const color = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        fill={name === 'starred' ? color[tone] : 'none'}
        stroke={color[tone]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
