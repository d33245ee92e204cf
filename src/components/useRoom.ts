import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTROL_TEXT_SCALE, size } from '../lib/theme';

export type Room = {
  /** Inside the notch and the system's bars. */
  width: number;
  height: number;
  isLandscape: boolean;
  /** The narrowest phones, where some labels are shorter. */
  isNarrow: boolean;
  /** A phone on its side, where every row costs the board its height. */
  isSideways: boolean;
  /** A tablet, which has room for two panes. */
  isWide: boolean;
  /** A small phone, or one on its side. */
  isCramped: boolean;
};

/** Chooses among layouts. What is drawn in them is still measured. */
export function useRoom(): Room {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const width = Math.min(window.width - left - right, size.maxWidth);
  const height = window.height - top - bottom;
  // A keyboard can make an upright browser wider than it is tall.
  const isLandscape = width > height && width >= 520;
  const isSideways = isLandscape && height < 520;
  return {
    width,
    height,
    isLandscape,
    isNarrow: width < 360,
    isSideways,
    isWide: width >= 700 && !isSideways,
    isCramped: height < 620,
  };
}

/** How much larger than usual the text of controls is. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_CONTROL_TEXT_SCALE);
}
