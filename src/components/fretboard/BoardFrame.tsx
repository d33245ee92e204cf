import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../lib/model/ranges';
import { size, space } from '../../lib/theme';
import { useRoom } from '../useRoom';
import { useSize } from '../useSize';

const STRING_GAP = { min: 26, max: size.touch + 4, onTablet: 60 };
const GUTTER = size.touch + 4;
const WINDOW_FRETS = { upright: 7, turned: 12 };
/** A board that is wide enough shows as many more frets as there is this much room for. */
const ROOMY_FRET = 58;

export type BoardSize = {
  width: number;
  gutter: number;
  stringGap: number;
  minFrets: number;
  roomyFrets: number;
};

type Props = {
  strings: number;
  /** The height of all that is drawn below the strings. */
  below: number;
  /** Keeps the strings a thumb apart. */
  isInput?: boolean;
  children: (size: BoardSize) => ReactNode;
};

/** Runs edge to edge, takes the height that the screen has left, and sizes the board to it. */
export function BoardFrame({ strings, below, isInput, children }: Props): ReactElement {
  const room = useRoom();
  const [measured, onLayout] = useSize();
  const max = room.isWide ? STRING_GAP.onTablet : isInput ? size.touch : STRING_GAP.max;
  const gaps = { min: isInput && !room.isSideways ? size.touch : STRING_GAP.min, max };
  const [minHeight, maxHeight] = [gaps.min, gaps.max].map((gap) => strings * gap + below);
  // Drawn unseen at a likely size first, so that measuring only adjusts it.
  const { width, height } = measured ?? { width: room.width, height: maxHeight };
  const fitting = (fretWidth: number): number => Math.floor((width - GUTTER) / fretWidth);
  return (
    <View onLayout={onLayout} style={[styles.frame, { minHeight, maxHeight }]}>
      <View style={[styles.drawing, !measured && styles.unseen]}>
        {children({
          width,
          gutter: GUTTER,
          stringGap: clamp(Math.floor((height - below) / strings), gaps),
          minFrets: room.isLandscape
            ? WINDOW_FRETS.turned
            : Math.min(WINDOW_FRETS.upright, fitting(size.touch)),
          roomyFrets: fitting(ROOMY_FRET),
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
