import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '../../lib/model/ranges';
import { size, space } from '../../lib/theme';
import { useSize } from '../useSize';

const STRING_GAP = { min: 28, max: size.touch + 4 };
const GUTTER = size.touch + 4;
const WINDOW_FRETS = 7;

export type BoardSize = { width: number; gutter: number; stringGap: number; minFrets: number };

type Props = {
  strings: number;
  /** The height of all that is drawn below the strings. */
  below: number;
  /** Fixes the strings a thumb apart. */
  isInput?: boolean;
  children: (size: BoardSize) => ReactNode;
};

/** Runs edge to edge, takes the height that the screen has left, and sizes the board to it. */
export function BoardFrame({ strings, below, isInput, children }: Props): ReactElement {
  const window = useWindowDimensions();
  const [measured, onLayout] = useSize();
  const gaps = isInput ? { min: size.touch, max: size.touch } : STRING_GAP;
  const [minHeight, maxHeight] = [gaps.min, gaps.max].map((gap) => strings * gap + below);
  // Drawn unseen at a likely size first, so that measuring only adjusts it.
  const { width, height } = measured ?? {
    width: Math.min(window.width, size.maxWidth),
    height: maxHeight,
  };
  return (
    <View onLayout={onLayout} style={[styles.frame, { minHeight, maxHeight }]}>
      <View style={[styles.drawing, !measured && styles.unseen]}>
        {children({
          width,
          gutter: GUTTER,
          stringGap: clamp(Math.floor((height - below) / strings), gaps),
          minFrets: Math.min(WINDOW_FRETS, Math.floor((width - GUTTER) / size.touch)),
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It grows ahead of its neighbours, which get what is left once it is at its largest.
  frame: { flexGrow: 1000, marginHorizontal: -space.l },
  drawing: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  unseen: { opacity: 0 },
});
