import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { ChordSpec, Voicing } from '../../lib/music';
import { color } from '../../lib/theme';
import { BoardText } from './BoardText';
import { SmallDots } from './Dots';
import { neckGeometry, windowFor } from './geometry';
import { markShape } from './marks';
import { Neck } from './Neck';

export const DIAGRAM = { width: 76, height: 64 };
const NUMBER_HEIGHT = 14;
const MIN_FRETS = 4;

type Props = {
  voicing: Voicing;
  chord: ChordSpec | null;
  pitches: readonly number[];
  leftHanded: boolean;
};

/** A voicing at the size of a card. */
export const ChordDiagram = memo(function ChordDiagram({
  voicing,
  chord,
  pitches,
  leftHanded,
}: Props): ReactElement {
  const strings = pitches.length;
  const stringGap = (DIAGRAM.height - NUMBER_HEIGHT) / strings;
  const window = windowFor(voicing.frets, MIN_FRETS, Infinity);
  const geometry = neckGeometry({
    width: DIAGRAM.width,
    gutter: 12,
    strings,
    stringGap,
    leftHanded,
    ...window,
  });
  return (
    <Svg {...DIAGRAM}>
      <Neck geometry={geometry} small />
      <SmallDots
        geometry={geometry}
        radius={stringGap / 2 - 0.3}
        marks={markShape(voicing, pitches, chord, 'notes')}
        barres={voicing.barres}
      />
      {window.firstFret > 1 && (
        <BoardText
          x={geometry.x(voicing.baseFret)}
          y={geometry.height + 8}
          size={11}
          fill={color.faded}
        >
          {voicing.baseFret}
        </BoardText>
      )}
    </Svg>
  );
});
