import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { color } from '../lib/theme';
import { circlePath } from './fretboard/paths';

function cog(): string {
  const corners = Array.from({ length: 32 }, (_, corner) => {
    const angle = ((corner - 0.5) * Math.PI) / 16;
    const radius = corner % 4 < 2 ? 9.8 : 7.2;
    return `${(12 + radius * Math.cos(angle)).toFixed(1)} ${(12 + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z${circlePath(12, 12, 3)}`;
}

const PATHS = {
  chords: `M3 5v14M3 6h18M3 12h8M16 12h5M3 18h18M8 6v12M19 6v12${circlePath(13.5, 12, 2.5)}`,
  progressions: `${circlePath(4.5, 16, 2.5)}${circlePath(12, 8, 2.5)}${circlePath(19.5, 14, 2.5)}M6.3 14.1l4-4.2M14 9.6l3.5 2.8`,
  identify: `${circlePath(10.5, 10.5, 6.5)}${circlePath(10.5, 10.5, 1.5)}M15.5 15.5L21 21`,
  settings: cog(),
  filter: `M3 8h10M17 8h4M3 16h4M11 16h10${circlePath(15, 8, 2)}${circlePath(9, 16, 2)}`,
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
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13',
};

export type IconName = keyof typeof PATHS;

type Props = { name: IconName; tone?: keyof typeof color; size?: number };

export const Icon = memo(function Icon({ name, tone = 'pearl', size = 22 }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={color[tone]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
