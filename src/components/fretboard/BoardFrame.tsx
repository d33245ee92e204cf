import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '../../lib/model/ranges';
import { size, space } from '../../lib/theme';
import { usePosture } from '../layout/Layout';
import { useSize } from '../hooks/useSize';
import { FRET_NUMBERS_HEIGHT } from './Neck';

export const STRING_GAP = { min: 26, thumb: size.touch, max: 52, onTablet: 68 };
const GUTTER = size.touch + 4;
const USUAL_FRETS = 7;
/** A wide board shows more frets, as long as each is at least this wide. */
const ROOMY_FRET = 58;
/** A phone on its side shows the octave, in frets no narrower than this. */
const SIDEWAYS = { frets: 12, fretWidth: 32 };
/** A window this tall has a tablet's room. */
const TALL = 560;
/** In a lower window, the extras would push the names of a tapped shape out of view. */
const ROOM_FOR_EXTRAS = 640;

export type BoardSize = {
  width: number;
  gutter: number;
  stringGap: number;
  minFrets: number;
  /** How many of the extras there is room for. */
  extras: number;
};

type Props = {
  strings: number;
  /** What may go below the board, most wanted first, and the least gap that each must leave the strings. */
  extras: { height: number; gap: number }[];
  /** Room below the board that is kept on any screen. */
  reserved?: number;
  /** Keeps the strings exactly a thumb apart, for a board that is there to be tapped. */
  isForTapping?: boolean;
  children: (size: BoardSize) => ReactNode;
};

/** Runs edge to edge, takes the height that the screen has left, and sizes the board to it. */
export function BoardFrame({
  strings,
  extras,
  reserved = 0,
  isForTapping,
  children,
}: Props): ReactElement {
  const window = useWindowDimensions();
  const [measured, onLayout] = useSize();
  const heightAt = (gap: number, count: number): number =>
    extras
      .slice(0, count)
      .reduce((sum, extra) => sum + extra.height, strings * gap + FRET_NUMBERS_HEIGHT + reserved);
  const isTablet = Math.min(window.width, window.height) > TALL;
  const max = isTablet ? STRING_GAP.onTablet : isForTapping ? STRING_GAP.thumb : STRING_GAP.max;
  const minHeight = isForTapping
    ? heightAt(STRING_GAP.thumb, window.height > ROOM_FOR_EXTRAS ? extras.length : 0)
    : heightAt(STRING_GAP.min, 0);
  const maxHeight = heightAt(max, extras.length);
  // Drawn unseen at a likely size first, so that measuring only adjusts it.
  const { width, height } = measured ?? { width: window.width, height: maxHeight };
  const count = extras.filter(({ gap }, at) => heightAt(gap, at + 1) <= height).length;
  const fitting = (fretWidth: number): number => Math.floor((width - GUTTER) / fretWidth);
  const usual =
    usePosture().posture === 'sideways'
      ? Math.min(SIDEWAYS.frets, fitting(SIDEWAYS.fretWidth))
      : Math.min(USUAL_FRETS, fitting(size.touch));
  return (
    <View onLayout={onLayout} style={[styles.frame, { minHeight, maxHeight }]}>
      <View style={[styles.drawing, !measured && styles.unseen]}>
        {children({
          width,
          gutter: GUTTER,
          stringGap: clamp(Math.floor((height - heightAt(0, count)) / strings), {
            min: STRING_GAP.min,
            max,
          }),
          minFrets: Math.max(usual, fitting(ROOMY_FRET)),
          extras: count,
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The board takes spare height first. Its neighbours grow only once it is at its largest.
  frame: { flexGrow: 1000, marginHorizontal: -space.l },
  drawing: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  unseen: { opacity: 0 },
});
