import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { boardFont } from '../../lib/theme';

type Props = {
  x: number;
  y: number;
  size: number;
  fill: string;
  bold?: boolean;
  testID?: string;
  children: string | number;
};

/** Text centred on a point. The baseline is moved by hand, as the phones align it differently. */
export function BoardText({ y, size, bold, ...rest }: Props): ReactElement {
  return (
    <Text
      y={y + size * 0.35}
      fontSize={size}
      fontFamily={boardFont}
      fontWeight={bold ? '700' : '500'}
      textAnchor="middle"
      {...rest}
    />
  );
}
