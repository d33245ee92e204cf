import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { toneAt, type ChordSpec } from '../../lib/music';
import { useColors } from '../../lib/theme';
import { BoardText } from './BoardText';
import type { Geometry } from './geometry';
import { hasTone } from './marks';
import { tonePath } from './paths';

type Props = {
  geometry: Geometry;
  chord: ChordSpec;
  pitches: readonly number[];
  radius: number;
  /** How far toward the nut an open string's ghost sits, to leave room for a cross. */
  openShift?: number;
  label?: 'note' | 'degree';
};

/** Every place in view where a tone of the chord sits, each in a faint shade of its own colour. */
export const GhostMap = memo(function GhostMap({
  geometry,
  chord,
  pitches,
  radius,
  openShift = 0,
  label,
}: Props): ReactElement {
  const color = useColors();
  const paths = { tones: '', root: '', slash: '' };
  const labels: ReactElement[] = [];
  for (const fret of [0, ...geometry.frets]) {
    pitches.forEach((open, string) => {
      const note = (open + fret) % 12;
      if (!hasTone(chord, note)) return;
      const [x, y] = [
        geometry.x(fret) + (fret === 0 ? openShift * geometry.toBridge : 0),
        geometry.y(string),
      ];
      const isRoot = note === chord.root;
      paths[isRoot ? 'root' : note === chord.bass ? 'slash' : 'tones'] += tonePath(
        x,
        y,
        radius,
        isRoot,
      );
      if (!label) return;
      const text = toneAt(chord, note)[label];
      labels.push(
        <BoardText
          key={labels.length}
          testID="ghost-label"
          {...{ x, y }}
          size={text.length > 2 ? 8.5 : 11}
          fill={color.background}
        >
          {text}
        </BoardText>,
      );
    });
  }
  // Solid, because a ring means an open string.
  return (
    <>
      <Path testID="ghost-tones" d={paths.tones} fill={color.ghost} />
      <Path testID="ghost-root" d={paths.root} fill={color.ghostRoot} />
      <Path testID="ghost-bass" d={paths.slash} fill={color.ghostBass} />
      {labels}
    </>
  );
});
