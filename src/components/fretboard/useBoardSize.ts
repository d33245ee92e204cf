import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../../lib/model/settings';
import { size } from '../../lib/theme';

const STRING_GAP = { min: 28, max: size.touch };
const WINDOW_FRETS = 7;

/**
 * The large board runs edge to edge, with frets wide enough to tap. Its strings take the height
 * that the rest of the screen, `reservedHeight`, leaves.
 */
export function useBoardSize(
  strings: number,
  reservedHeight: number,
): { width: number; gutter: number; stringGap: number; minFrets: number } {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(window.width, size.maxWidth);
  const gutter = size.touch + 4;
  const room = window.height - top - bottom - reservedHeight;
  return {
    width,
    gutter,
    stringGap: clamp(Math.floor(room / strings), STRING_GAP),
    minFrets: Math.min(WINDOW_FRETS, Math.floor((width - gutter) / size.touch)),
  };
}
